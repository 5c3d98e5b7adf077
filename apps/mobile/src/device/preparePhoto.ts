import { MAX_PHOTO_BYTES } from '@homeed/shared/records/moment';
import { t } from '@/locales';
import { encodeJpeg, type JpegSettings } from './photoCodec';

/** The first suits nearly every photo and keeps print readable; even noise fits at the last. */
const ATTEMPTS: JpegSettings[] = [
  { longEdge: 2048, quality: 0.8 },
  { longEdge: 1600, quality: 0.7 },
  { longEdge: 1024, quality: 0.6 },
];

/** Re-encodes a picture as an upright JPEG with no EXIF, small enough to keep, and returns its URI. */
export async function preparePhoto(uri: string): Promise<string> {
  for (const settings of ATTEMPTS) {
    const jpeg = await encodeJpeg(uri, settings).catch((cause: unknown) => {
      throw new Error(t('moments.photo.unreadable'), { cause });
    });
    if (jpeg.bytes <= MAX_PHOTO_BYTES) return jpeg.uri;
  }
  throw new Error(t('moments.photo.tooLarge'));
}
