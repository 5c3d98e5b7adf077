import { execFileSync } from 'node:child_process';

const poppler = (program: string, args: string[], pdf: Uint8Array) =>
  execFileSync(program, args, { input: pdf, encoding: 'utf8', maxBuffer: 1e8, stdio: 'pipe' });

/** The PDF's text on one line, less the direction marks that pdftotext adds. */
export const textOf = (pdf: Uint8Array) =>
  poppler('pdftotext', ['-', '-'], pdf)
    .replace(/[\u202A-\u202E]/g, '')
    .replace(/\s+/g, ' ');

export const infoOf = (pdf: Uint8Array) => poppler('pdfinfo', ['-'], pdf);

export const pageCount = (pdf: Uint8Array) => Number(/Pages:\s+(\d+)/.exec(infoOf(pdf))?.[1]);

/** Each embedded picture's size in pixels. */
export const imagesIn = (pdf: Uint8Array) =>
  [...poppler('pdfimages', ['-list', '-'], pdf).matchAll(/ image +(\d+) +(\d+)/g)].map(
    ([, width, height]) => ({ width: Number(width), height: Number(height) }),
  );

/** The box round all the text of all the pages, in millimetres from the top left. */
export function textBounds(pdf: Uint8Array) {
  const words = poppler('pdftotext', ['-bbox', '-', '-'], pdf);
  const edges = (name: string) =>
    [...words.matchAll(new RegExp(`${name}="(.*?)"`, 'g'))].map((m) => (Number(m[1]) * 25.4) / 72);
  return {
    left: Math.min(...edges('xMin')),
    right: Math.max(...edges('xMax')),
    bottom: Math.max(...edges('yMax')),
  };
}
