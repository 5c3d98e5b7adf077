import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { gzipSync } from 'node:zlib';
import { CHANGE_HEADERS } from '@homeed/shared/api/records';
import sharp from 'sharp';
import type { TestFamily } from '../support/client';
import { makePhoto } from '../support/mediaFiles';
import { startTestServer, type TestServer } from '../support/server';
import { editMoment, logMoment, upload, writtenUp } from '../support/writeUps';

let server: TestServer;
let family: TestFamily;
beforeAll(async () => {
  server = await startTestServer();
  family = await server.createFamily();
});
afterAll(() => server.stop());

describe.each(['moments', 'media'])('a body too large for /%s', (path) => {
  it.each([
    ['by its stated length', { 'content-length': 5e9 }, 1],
    ['with no stated length', {}, 17e6],
  ])('is refused %s, before it ends', async (_name, headers, bytes) => {
    const sending = request(`${server.url}/${path}/${randomUUID()}`, {
      method: 'PUT',
      headers: { ...headers, authorization: `Bearer ${family.token}` },
    });
    sending.on('error', () => {}).write(Buffer.alloc(bytes, ' '));
    try {
      const [reply] = await once(sending, 'response', { signal: AbortSignal.timeout(20_000) });
      expect(reply.statusCode).toBe(413);
    } finally {
      sending.destroy();
    }
  });

  it('is refused when it is sent compressed', async () => {
    const body = gzipSync(Buffer.alloc(20e6, ' '));
    const headers = { 'content-encoding': 'gzip' };
    expect(
      (await family.api.request('PUT', `/${path}/${randomUUID()}`, body, headers)).status,
    ).toBe(413);
  });
});

it('refuses a photo of billions of pixels from its header alone', async () => {
  const body = await makePhoto();
  const frame = body.indexOf(Buffer.from([0xff, 0xc0]));
  for (const offset of [5, 7]) body.writeUInt16BE(60_000, frame + offset);
  const reply = await family.api.request('PUT', `/media/${randomUUID()}`, body);
  expect([reply.status, reply.body.error.message]).toEqual([
    413,
    expect.stringContaining('megapixels'),
  ]);
});

const SECRET = Buffer.from('12 Acacia Avenue');
const withSegment = (marker: number) => (photo: Buffer) =>
  Buffer.concat([
    photo.subarray(0, 2),
    Buffer.from([0xff, marker, 0, SECRET.length + 2]),
    SECRET,
    photo.subarray(2),
  ]);

it.each<[string, (photo: Buffer) => Buffer | Promise<Buffer>]>([
  ['a comment', withSegment(0xfe)],
  ['a maker’s own segment', withSegment(0xe5)],
  ['bytes after the end', (photo) => Buffer.concat([photo, SECRET, photo.subarray(-2)])],
  [
    'bytes after a PNG',
    async (photo) => Buffer.concat([await sharp(photo).png().toBuffer(), SECRET]),
  ],
])('stores a photo without %s', async (_name, addSecret) => {
  const key = await upload(family, await addSecret(await makePhoto()));
  const { bytes } = await family.api.request('GET', `/media/${key}`);
  expect([bytes.includes(SECRET), (await sharp(bytes).metadata()).width]).toEqual([false, 320]);
});

it('names a moment after a place within 150 m, unless the parent says otherwise', async () => {
  await family.api.request('PUT', `/places/${randomUUID()}`, {
    name: 'Home',
    lat: 53.8,
    lng: -1.5,
  });
  const log = (lat: number, fields = {}) =>
    logMoment(family, { text: 'Counted', lat, lng: -1.5, ...fields });
  const near = await log(53.801);
  expect(near.placeName).toBe('Home');
  expect((await log(53.802)).placeName).toBeNull();
  expect((await log(53.801, { placeName: 'Shed' })).placeName).toBe('Shed');
  expect((await editMoment(family, near.id, { placeName: null })).placeName).toBeNull();

  const { id } = await logMoment(family, { text: 'Counted' });
  expect((await editMoment(family, id, { lat: 53.8, lng: -1.5 })).placeName).toBe('Home');
});

it('counts nothing that a phone’s queue sends against a rate limit, however long the queue', async () => {
  const before = await server.db.rateLimit.findMany();
  const mediaKey = await upload(family, await makePhoto());
  const id = randomUUID();
  const moment = { childIds: [family.child.id], kind: 'text', capturedAt: new Date(), mediaKey };
  const headers = { [CHANGE_HEADERS.changeId]: randomUUID(), 'x-forwarded-for': '203.0.113.9' };
  expect((await family.api.request('PUT', `/moments/${id}`, moment, headers)).status).toBe(200);
  await writtenUp(family, id);
  expect((await family.api.request('POST', `/moments/${id}/ai`, {}, headers)).status).toBe(202);
  expect((await family.api.request('GET', '/sync', undefined, headers)).status).toBe(200);
  expect(await server.db.rateLimit.findMany()).toEqual(before);
});
