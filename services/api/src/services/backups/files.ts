import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { flushToDisk } from '@homeed/database/disk';

export const isMissing = (error: unknown): boolean =>
  (error as NodeJS.ErrnoException).code === 'ENOENT';

/** Null if there is no such file. */
export async function checksumOf(path: string): Promise<string | null> {
  const hash = createHash('sha256');
  try {
    for await (const chunk of createReadStream(path)) hash.update(chunk as Buffer);
  } catch (error) {
    if (isMissing(error)) return null;
    throw error;
  }
  return hash.digest('hex');
}

/** Some versions of readline end a line at these, which JSON may hold unescaped. */
const escapeSeparators = (json: string): string =>
  json.replaceAll('\u2028', '\\u2028').replaceAll('\u2029', '\\u2029');

/** Writes gzipped JSON lines, and returns how many. */
export async function writeJsonLines(path: string, lines: AsyncIterable<string>): Promise<number> {
  let count = 0;
  async function* inChunks(): AsyncGenerator<string> {
    let chunk = '';
    for await (const line of lines) {
      chunk += `${escapeSeparators(line)}\n`;
      if (++count % 500 > 0) continue;
      yield chunk;
      chunk = '';
    }
    yield chunk;
  }
  await pipeline(inChunks, createGzip(), createWriteStream(path, { mode: 0o600 }));
  await flushToDisk(path);
  return count;
}

export async function* readJsonLines(path: string): AsyncGenerator<string> {
  const text = createGunzip();
  const file = createReadStream(path).on('error', (error) => text.destroy(error));
  try {
    yield* createInterface({ input: file.pipe(text), crlfDelay: Infinity });
  } finally {
    file.destroy();
  }
}
