import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro bundles it as an asset
const decoder = require('zxing-wasm/reader/zxing_reader.wasm') as number;
const overrides = { locateFile: (): string => Asset.fromModule(decoder).uri };

/** Left alone, expo-camera would fetch its decoder from a CDN. */
export function prepareDecoder(): void {
  prepareZXingModule({ overrides });
}
