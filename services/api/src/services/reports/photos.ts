import { photoPixels, type Photo } from '@homeed/report/input';
import sharp from 'sharp';
import type { Context } from '../../context';
import { describeError } from '../../log';

/** sharp shares Node's four file threads with every other request. */
const AT_ONCE = 2;

/** Sizes these photos for the page. One that is missing or unreadable is left out. */
export async function photosForPage(
  ctx: Context,
  familyId: string,
  keys: string[],
): Promise<Map<string, Photo>> {
  const photos = new Map<string, Photo>();
  if (keys.length === 0) return photos;
  const side = photoPixels(keys.length);
  const waiting = await ctx.media.list(familyId, keys);

  async function work(): Promise<void> {
    for (let file = waiting.pop(); file; file = waiting.pop()) {
      try {
        const { data, info } = await sharp(file.path)
          .resize(side, side, { fit: 'inside', withoutEnlargement: true })
          .flatten({ background: 'white' })
          .jpeg({ quality: 72 })
          .toBuffer({ resolveWithObject: true });
        photos.set(file.key, { bytes: data, width: info.width, height: info.height });
      } catch (error) {
        ctx.log.warn('A photo was left out of a report', {
          key: file.key,
          ...describeError(error),
        });
      }
    }
  }
  await Promise.all(Array.from({ length: AT_ONCE }, work));
  return photos;
}
