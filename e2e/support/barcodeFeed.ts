import { writeFile } from 'node:fs/promises';

const [WIDTH, HEIGHT, BAR_WIDTH] = [640, 480, 4];
const ODD_CODES = [13, 25, 19, 61, 35, 49, 47, 59, 55, 11].map((code) =>
  code.toString(2).padStart(7, '0'),
);
/** The first digit is told by which of the next six are mirrored. */
const MIRRORED = [0, 11, 13, 14, 19, 25, 28, 21, 22, 26];

function ean13Bars(digits: string): string {
  const [first = 0, ...rest] = [...digits].map(Number);
  const codes = rest.map((digit, at) => {
    const inverted = [...ODD_CODES[digit]!].map((bit) => 1 - Number(bit));
    if (at >= 6) return inverted.join('');
    return (MIRRORED[first]! >> (5 - at)) & 1 ? inverted.reverse().join('') : ODD_CODES[digit];
  });
  return `101${codes.slice(0, 6).join('')}01010${codes.slice(6).join('')}101`;
}

function drawFrame(digits: string): Buffer {
  const bars = ean13Bars(digits);
  const left = (WIDTH - bars.length * BAR_WIDTH) / 2;
  const light = Buffer.alloc(WIDTH * HEIGHT, 230);
  for (let y = 170; y < 310; y++) {
    for (const [at, bar] of [...bars].entries()) {
      const start = y * WIDTH + left + at * BAR_WIDTH;
      if (bar === '1') light.fill(20, start, start + BAR_WIDTH);
    }
  }
  return Buffer.concat([Buffer.from('FRAME\n'), light, Buffer.alloc((WIDTH * HEIGHT) / 2, 128)]);
}

/** A looping video for Chromium's fake camera, which holds up each barcode in turn. */
export async function writeBarcodeFeed(
  path: string,
  codes: string[],
  secondsEach = 4,
): Promise<void> {
  const frames = codes.flatMap((code) => Array<Buffer>(secondsEach * 2).fill(drawFrame(code)));
  await writeFile(path, [
    Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F2:1 Ip A1:1 C420jpeg\n`),
    ...frames,
  ]);
}
