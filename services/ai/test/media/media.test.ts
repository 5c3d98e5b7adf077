import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { describeWith } from '../../../../packages/report/test/support/programs';
import { createAiService } from '../../src/service';
import { cutAtPauses } from '../../src/speech/cutAtPauses';
import { SAMPLE_RATE } from '../../src/speech/decodeAudio';
import { printedSheet, record, speak } from '../support/media';

const folder = mkdtempSync(join(tmpdir(), 'homeed-media-'));
const ai = createAiService({ provider: { name: 'canned' }, allowPackagedFfmpeg: false });
afterAll(async () => {
  await ai.close();
  rmSync(folder, { recursive: true });
});

function saved(name: string, bytes: Buffer | string): string {
  writeFileSync(join(folder, name), bytes);
  return join(folder, name);
}

test('unbroken talk is cut at its quietest points into pieces of at most 15 s, losing nothing', () => {
  const samples = Float32Array.from({ length: 60 * SAMPLE_RATE }, (_, n) =>
    (n / SAMPLE_RATE) % 2 < 1.6 ? 0.3 * Math.sin(n / 3) : 0,
  );
  const pieces = cutAtPauses(samples);
  const energy = (piece: Float32Array) => piece.reduce((sum, sample) => sum + sample ** 2, 0);
  expect(Math.max(...pieces.map(({ length }) => length))).toBeLessThanOrEqual(15 * SAMPLE_RATE);
  expect(pieces.map((piece) => piece.at(-1))).toEqual(pieces.map(() => 0));
  expect(pieces.reduce((sum, piece) => sum + energy(piece), 0)).toBeCloseTo(energy(samples), 0);
});

describeWith('ffmpeg', 'espeak-ng')('speech', () => {
  const made = (source: string) => record(folder, 'm4a', ['-f', 'lavfi', '-i', source]);

  test.each(['m4a', 'webm'] as const)('is heard in %s', async (format) => {
    const spoken = speak(folder, 'Today we went to the library and counted the coins.');
    expect(await ai.transcribe(record(folder, format, ['-i', spoken]))).toMatch(
      /library.*counted/i,
    );
  });

  test.each([
    ['silence', 'anullsrc=d=5'],
    ['steady noise', 'anoisesrc=d=5:a=0.3:c=pink:seed=1'],
    ['clapping', "aevalsrc='(random(0)-.5)*exp(-12*mod(t,0.7))':d=6"],
  ])('%s gives no words', async (_, source) => {
    expect(await ai.transcribe(made(source))).toBe('');
  });

  test('with no ffmpeg on PATH, only a try-out uses the packaged one', async () => {
    const file = made('sine=d=1');
    const script = `const { decodeAudio } = await import(process.argv[1]);
      for (const allowed of [false, true])
        console.log(await decodeAudio(process.argv[2], allowed).then((s) => s.length > 0, (e) => e.message));`;
    const decoder = new URL('../../src/speech/decodeAudio.ts', import.meta.url).href;
    const args = ['--import', 'tsx', '--input-type=module', '-e', script, decoder, file];
    expect(execFileSync(process.execPath, args, { env: { PATH: folder }, encoding: 'utf8' })).toBe(
      'Voice notes need ffmpeg installed on the server.\ntrue\n',
    );
  });

  test('a recording well over five minutes is refused', async () => {
    await expect(ai.transcribe(made('anullsrc=r=8000:cl=mono:d=330'))).rejects.toMatchObject({
      reason: 'bad_media',
      message: 'The recording is over 5 minutes.',
    });
  });

  test('a cut-off file is refused, and so is a playlist that names another', async () => {
    const whole = made('sine=d=2');
    const cutOff = saved('cut', readFileSync(whole).subarray(0, 2000));
    const playlist = saved('list', `ffconcat version 1.0\nfile ${whole.split('/').at(-1)}\n`);
    for (const file of [cutOff, playlist]) {
      await expect(ai.transcribe(file)).rejects.toMatchObject({ reason: 'bad_media' });
    }
  });
});

describe('print in a photo', () => {
  test('is read from a slightly crooked worksheet', async () => {
    const sheet = await printedSheet(['Adding fractions', 'Colour one half of each shape.'], 3);
    expect(await ai.readPhoto(saved('sheet', sheet))).toBe(
      'Adding fractions\nColour one half of each shape.',
    );
  });

  test('is not found in a texture', async () => {
    const pixels = Buffer.from(
      Array.from({ length: 120 * 90 }, (_, n) => Math.abs(Math.sin(n * n)) * 255),
    );
    const texture = sharp(pixels, { raw: { width: 120, height: 90, channels: 1 } }).resize(720);
    expect(await ai.readPhoto(saved('texture', await texture.jpeg().toBuffer()))).toBe('');
  });

  test('a damaged photo is refused', async () => {
    await expect(ai.readPhoto(saved('broken', 'not a photo'))).rejects.toMatchObject({
      reason: 'bad_media',
    });
  });
});
