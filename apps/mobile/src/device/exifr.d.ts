// The package's main build reaches for Node's modules, and only it has types.
declare module 'exifr/dist/lite.esm.js' {
  export { parse } from 'exifr';
}
