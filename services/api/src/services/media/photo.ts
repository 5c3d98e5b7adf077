import sharp from 'sharp';
import { invalid, Refusal, tooLarge } from '../../refusal';
import { isBareJpeg } from './bareJpeg';
import type { MediaContent } from './store';

/** 2 MB, whichever way a caller counts it. */
const MAX_UPLOAD_BYTES = 2 * 1024 * 1024;
const MAX_MEGAPIXELS = 26;
const LONGEST_SIDE = 2560;

// Each photo is read once, so a cache would only hold memory.
sharp.cache(false);

async function clean(bytes: Buffer, contentType: string): Promise<MediaContent> {
  const { width, height } = await sharp(bytes, { limitInputPixels: false }).metadata();
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw tooLarge(`A photo can be at most ${MAX_MEGAPIXELS} megapixels.`);
  }
  const photo = sharp(bytes, { failOn: 'error' });
  if (isBareJpeg(bytes)) {
    // Decoded only to prove that it is whole; encoding it again would cost quality.
    await photo.resize(16, 16, { fit: 'fill' }).raw().toBuffer();
    return { bytes, contentType, width, height };
  }
  const { data, info } = await photo
    .autoOrient()
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .toBuffer({ resolveWithObject: true });
  return { bytes: data, contentType, width: info.width, height: info.height };
}

/** The photo, upright and without the metadata that says where and by whom it was taken. */
export async function preparePhoto(bytes: Buffer, contentType: string): Promise<MediaContent> {
  if (bytes.length > MAX_UPLOAD_BYTES) throw tooLarge('A photo can be at most 2 MB.');
  try {
    return await clean(bytes, contentType);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw invalid('That photo is damaged or incomplete.', 'bad_media');
  }
}
