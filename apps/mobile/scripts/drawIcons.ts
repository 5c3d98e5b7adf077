// Redraws the app's icons and splash picture: npx tsx apps/mobile/scripts/drawIcons.ts
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';

const FOLDER = join(__dirname, '../assets');

/** A seedling growing from an open book, scaled about the middle of a 1024 square. */
const mark = (scale: number, page = '#FFFFFF', leaf = '#C9F7A8'): string => `
  <g transform="translate(512 512) scale(${scale}) translate(-512 -512)" stroke-linejoin="round" stroke-width="28">
    <g fill="${page}" stroke="${page}">
      <path d="M486 588c-66-52-156-70-250-60v204c94-10 184 8 250 60z"/>
      <path d="M538 588c66-52 156-70 250-60v204c-94-10-184 8-250 60z"/>
    </g>
    <g fill="${leaf}" stroke="${leaf}">
      <path d="M512 530V420" stroke-linecap="round"/>
      <path d="M516 412c-4-104 60-168 176-172c0 112-66 174-176 172z"/>
      <path d="M506 456c-92 2-144-46-148-134c92 0 146 48 148 134z"/>
    </g>
  </g>`;

const ground = (radius: number): string => `
  <linearGradient id="violet" x2="1" y2="1"><stop stop-color="#8A6CFF"/><stop offset="1" stop-color="#5A3BD6"/></linearGradient>
  <rect width="1024" height="1024" rx="${radius}" fill="url(#violet)"/>`;

const draw = (content: string): ReturnType<typeof sharp> =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${content}</svg>`,
    ),
  );

mkdirSync(FOLDER, { recursive: true });
void Promise.all([
  // The App Store refuses an icon with an alpha channel.
  draw(ground(0) + mark(1.05))
    .removeAlpha()
    .toFile(join(FOLDER, 'icon.png')),
  // Android crops to a circle about three fifths as wide.
  draw(mark(0.72)).toFile(join(FOLDER, 'adaptive-icon.png')),
  draw(ground(512) + mark(0.95))
    .resize(512)
    .toFile(join(FOLDER, 'splash.png')),
  draw(ground(224) + mark(1.2))
    .resize(96)
    .toFile(join(FOLDER, 'favicon.png')),
]);
