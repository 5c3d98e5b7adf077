import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { downloadMedia, MAX_MEDIA_BYTES, uploadMedia } from '@homeed/shared/api/media';
import sharp from 'sharp';
import type { TestFamily } from './support/client';
import { makePhoto, makeWav } from './support/mediaFiles';
import { startTestServer, type TestServer } from './support/server';

let server: TestServer;
let family: TestFamily;
beforeAll(async () => {
  server = await startTestServer();
  family = await server.createFamily();
});
afterAll(() => server.stop());

const put = (key: string, body: Buffer, { api } = family, headers = {}) =>
  api.try(uploadMedia, { params: { key }, body, headers });
const get = (key: string, { api } = family, headers = {}) =>
  api.try(downloadMedia, { params: { key }, headers });

async function roundTrip(bytes: Buffer) {
  const key = randomUUID();
  expect((await put(key, bytes)).status).toBe(204);
  return get(key);
}

const isoMedia = (brand: string) =>
  Buffer.concat([
    Buffer.from(`\0\0\0\x18ftyp${brand}\0\0\0\0${brand}isom`, 'latin1'),
    Buffer.alloc(200),
  ]);
const WEBM = Buffer.from(
  '1a45dfa39f4286810142f7810142f2810442f381084282847765626d428781044285810218538067',
  'hex',
);
const blank = (side: number) =>
  sharp({ create: { width: side, height: side, channels: 3, background: 'white' } });

it('keeps a photo with no metadata byte for byte', async () => {
  const photo = await makePhoto();
  const { bytes, headers } = await roundTrip(photo);
  expect(bytes.equals(photo)).toBe(true);
  expect(headers.get('content-type')).toBe('image/jpeg');
});

it.each([
  [1, 320, 'top left'],
  [3, 320, 'bottom right'],
  [6, 240, 'top right'],
  [8, 240, 'bottom left'],
])('stores orientation %i upright and without EXIF', async (orientation, width, redCorner) => {
  const photo = await makePhoto({ orientation });
  expect(photo.includes('Lovelace')).toBe(true);
  const { bytes } = await roundTrip(photo);
  expect(bytes.includes('Lovelace')).toBe(false);
  const metadata = await sharp(bytes).metadata();
  expect([metadata.width, metadata.exif, metadata.orientation]).toEqual([
    width,
    undefined,
    undefined,
  ]);
  const reds = await sharp(bytes)
    .resize(2, 2, { fit: 'fill' })
    .extractChannel('red')
    .raw()
    .toBuffer();
  const corners = ['top left', 'top right', 'bottom left', 'bottom right'];
  expect(corners.filter((_, index) => reds[index]! > 128)).toEqual([redCorner]);
});

it.each([
  ['audio/mp4', isoMedia('M4A ')],
  ['audio/mp4', isoMedia('mp42')],
  ['audio/webm', WEBM],
  ['audio/wav', makeWav()],
])('serves a recording as %s', async (type, recording) => {
  const { bytes, headers } = await roundTrip(recording);
  expect(headers.get('content-type')).toBe(type);
  expect(bytes.equals(recording)).toBe(true);
});

it('serves part of a file, for seeking', async () => {
  const key = randomUUID();
  await put(key, makeWav());
  expect((await get(key, family, { range: 'bytes=8-11' })).bytes.toString()).toBe('WAVE');
  expect((await get(key, family, { range: 'bytes=999999-' })).status).toBe(416);
});

it.each<[string, () => Promise<Buffer> | Buffer, number, string]>([
  ['HEIC', () => isoMedia('heic'), 422, 'HEIC'],
  ['nothing', () => Buffer.alloc(0), 422, 'empty'],
  ['SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), 422, 'not a photo'],
  ['half a photo', async () => (await makePhoto()).subarray(0, 600), 422, 'damaged'],
  [
    'a photo over 2 MB',
    async () => Buffer.concat([await makePhoto(), Buffer.alloc(2_200_000)]),
    413,
    '2 MB',
  ],
  ['a small file of many pixels', () => blank(5200).png().toBuffer(), 413, 'megapixels'],
  ['an over-large recording', () => makeWav(MAX_MEDIA_BYTES / 32_000), 413, '16 MB'],
])('refuses %s, saying why, and stores nothing', async (_name, make, expected, words) => {
  const key = randomUUID();
  const { status, body } = await put(key, await make(), family, { 'content-type': 'image/jpeg' });
  expect([status, body.error.message]).toEqual([expected, expect.stringContaining(words)]);
  expect((await get(key)).status).toBe(404);
});

it('takes the same photo again, as sent or as stored, but never replaces it', async () => {
  const key = randomUUID();
  const photo = await makePhoto({ orientation: 6 });
  await put(key, photo);
  const { bytes: stored } = await get(key);
  expect((await put(key, photo)).status).toBe(204);
  expect((await put(key, stored)).status).toBe(204);
  expect((await put(key, makeWav())).status).toBe(409);
  expect((await get(key)).bytes.equals(stored)).toBe(true);
});

it('keeps the one upload that it acknowledged, when several race for a key', async () => {
  const key = randomUUID();
  const rivals = [1, 2, 3, 4].map((seconds) => makeWav(seconds));
  const statuses = (await Promise.all(rivals.map((bytes) => put(key, bytes)))).map(
    ({ status }) => status,
  );
  expect([...statuses].sort()).toEqual([204, 409, 409, 409]);
  expect((await get(key)).bytes.equals(rivals[statuses.indexOf(204)]!)).toBe(true);
  expect(readdirSync(join(server.ctx.media.folder, 'incoming'))).toEqual([]);
});

it('treats another family’s key as not found, and a path as no key at all', async () => {
  const key = randomUUID();
  await put(key, makeWav());
  const other = await server.createFamily();
  expect([(await get(key, other)).status, (await put(key, makeWav(), other)).status]).toEqual([
    404, 404,
  ]);
  expect((await get(`../${family.family.id}/${key}`, other)).status).toBe(400);
});

it('takes from a lapsed family only what was queued before the lapse', async () => {
  const lapsed = await server.createFamily();
  await server.lapse(lapsed, new Date(Date.now() - 60_000));
  const queued = (agoMs: number) => ({ 'X-Queued-At': new Date(Date.now() - agoMs).toISOString() });
  const key = randomUUID();
  expect((await put(key, makeWav(), lapsed)).status).toBe(402);
  expect((await put(key, makeWav(), lapsed, queued(0))).status).toBe(402);
  expect((await put(key, makeWav(), lapsed, queued(3_600_000))).status).toBe(204);
  expect((await get(key, lapsed)).status).toBe(200);
});
