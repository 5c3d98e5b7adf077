import sharp from 'sharp';

/** A JPEG whose stored pixels are red in the top left quarter and blue elsewhere. */
export async function makePhoto({
  width = 320,
  height = 240,
  orientation,
}: { width?: number; height?: number; orientation?: number } = {}): Promise<Buffer> {
  const block = (scale: number, background: string) => ({
    create: {
      width: Math.ceil(width * scale),
      height: Math.ceil(height * scale),
      channels: 3 as const,
      background,
    },
  });
  const photo = sharp(block(1, 'blue')).composite([{ input: block(0.5, 'red'), left: 0, top: 0 }]);
  if (orientation) {
    photo.withMetadata({ orientation }).withExifMerge({ IFD0: { Artist: 'Anne Lovelace' } });
  }
  return photo.jpeg().toBuffer();
}

/** Silence, as 16 kHz mono. */
export function makeWav(seconds = 1): Buffer {
  const rate = 16_000;
  const size = Math.round(seconds * rate) * 2;
  const wav = Buffer.alloc(44 + size);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(36 + size, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16);
  wav.writeUInt16LE(1, 20);
  wav.writeUInt16LE(1, 22);
  wav.writeUInt32LE(rate, 24);
  wav.writeUInt32LE(rate * 2, 28);
  wav.writeUInt16LE(2, 32);
  wav.writeUInt16LE(16, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(size, 40);
  return wav;
}
