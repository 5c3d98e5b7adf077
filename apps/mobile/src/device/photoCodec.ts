import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';

export interface JpegSettings {
  longEdge: number;
  quality: number;
}

export interface Jpeg {
  uri: string;
  bytes: number;
}

export async function exifOf(
  asset: ImagePickerAsset,
): Promise<Record<string, unknown> | undefined> {
  return asset.exif ?? undefined;
}

/** The manipulator decodes by content (HEIC too), turns the picture upright and writes no EXIF. */
export async function encodeJpeg(uri: string, { longEdge, quality }: JpegSettings): Promise<Jpeg> {
  const context = ImageManipulator.manipulate(uri);
  const images = [];
  try {
    let image = await context.renderAsync();
    images.push(image);
    if (Math.max(image.width, image.height) > longEdge) {
      context.resize(image.width > image.height ? { width: longEdge } : { height: longEdge });
      image = await context.renderAsync();
      images.push(image);
    }
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return { uri: saved.uri, bytes: new File(saved.uri).size };
  } finally {
    // A decoded photo takes tens of megabytes that the garbage collector cannot see.
    for (const held of [...images, context]) held.release();
  }
}
