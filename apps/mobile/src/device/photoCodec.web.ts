import { parse } from 'exifr/dist/lite.esm.js';
import type { ImagePickerAsset } from 'expo-image-picker';
import type { Jpeg, JpegSettings } from './photoCodec';

export async function exifOf({
  file,
}: ImagePickerAsset): Promise<Record<string, unknown> | undefined> {
  // A PNG or a damaged file has no date to give.
  return file && parse(file, { reviveValues: false, gps: false }).catch(() => undefined);
}

async function decode(file: Blob): Promise<ImageBitmap> {
  try {
    return await createImageBitmap(file);
  } catch (error) {
    // Only Safari opens an iPhone's HEIC. The decoder is large, so it is fetched when first needed.
    const { heicTo, isHeic } = await import('heic-to/csp');
    if (!(await isHeic(file as File))) throw error;
    return heicTo({ blob: file, type: 'bitmap' });
  }
}

/** Decoding turns the picture upright, and a canvas writes no EXIF. */
export async function encodeJpeg(uri: string, { longEdge, quality }: JpegSettings): Promise<Jpeg> {
  const picture = await decode(await (await fetch(uri)).blob());
  const scale = Math.min(1, longEdge / Math.max(picture.width, picture.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(picture.width * scale),
    Math.ceil(picture.height * scale),
  );
  const pen = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  // What was transparent would otherwise turn black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(picture, 0, 0, canvas.width, canvas.height);
  picture.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return { uri: URL.createObjectURL(jpeg), bytes: jpeg.size };
}
