import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import sharp from 'sharp';

const FONT = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf',
);

/** A photo of a printed sheet. The font is a packaged one, since a bare machine has none. */
export async function printedSheet(lines: string[], degrees = 0): Promise<Buffer> {
  const print = await sharp({
    text: { text: lines.join('\n'), font: 'Noto Sans 14', fontfile: FONT, dpi: 220, spacing: 20 },
  })
    .negate()
    .extend({ top: 90, bottom: 300, left: 90, right: 200, background: 'black' })
    .png()
    .toBuffer();
  return sharp(print).rotate(degrees, { background: 'white' }).jpeg().toBuffer();
}

const CODECS = { m4a: ['-c:a', 'aac', '-ar', '44100'], webm: ['-c:a', 'libopus'] };

/** Encodes ffmpeg's `input` as a phone (m4a) or a browser (webm) would. */
export function record(folder: string, format: keyof typeof CODECS, input: string[]): string {
  const file = join(folder, `${randomUUID()}.${format}`);
  execFileSync('ffmpeg', ['-v', 'error', ...input, ...CODECS[format], '-b:a', '48k', file]);
  return file;
}

/** A WAV file of the words, spoken by espeak-ng. */
export function speak(folder: string, words: string): string {
  const file = join(folder, `${randomUUID()}.wav`);
  execFileSync('espeak-ng', ['-v', 'en-us', '-s', '145', '-w', file, words]);
  return file;
}
