import sharp, { type Sharp } from 'sharp';

const MOST_PIXELS = 50_000_000;

/** Upright and no larger than `side`. Whatever sharp writes from it carries no metadata. */
export function openPhoto(file: string, side: number): Sharp {
  return sharp(file, { limitInputPixels: MOST_PIXELS, autoOrient: true })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' });
}
