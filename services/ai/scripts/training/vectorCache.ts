import { createHash } from 'node:crypto';
import { appendFileSync, mkdirSync, readFileSync } from 'node:fs';
import { loadEmbedder, VECTOR_SIZE, type Embed } from '../../src/sorting/sentenceVectors';

const CACHE_FILE = new URL('../../../../.cache/sentence-vectors.bin', import.meta.url);
const KEY_BYTES = 32;
const RECORD_BYTES = KEY_BYTES + VECTOR_SIZE * Float32Array.BYTES_PER_ELEMENT;

/** Encoding takes most of a first training run, so each vector is kept under its text's hash. */
export async function loadCachedEmbedder(): Promise<Embed> {
  mkdirSync(new URL('.', CACHE_FILE), { recursive: true });
  const stored = readFileSync(CACHE_FILE, { flag: 'a+' });
  const vectors = new Map<string, Float32Array>();
  for (let at = 0; at + RECORD_BYTES <= stored.length; at += RECORD_BYTES) {
    const bytes = Uint8Array.from(stored.subarray(at + KEY_BYTES, at + RECORD_BYTES));
    vectors.set(stored.toString('hex', at, at + KEY_BYTES), new Float32Array(bytes.buffer));
  }

  const embed = await loadEmbedder();
  return async (text) => {
    const key = createHash('sha256').update(text).digest();
    const cached = vectors.get(key.toString('hex'));
    if (cached) return cached;
    const vector = await embed(text);
    vectors.set(key.toString('hex'), vector);
    appendFileSync(CACHE_FILE, Buffer.concat([key, Buffer.from(vector.buffer)]));
    return vector;
  };
}
