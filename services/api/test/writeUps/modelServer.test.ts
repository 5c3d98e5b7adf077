import sharp from 'sharp';
import { printedSheet } from '../../../ai/test/support/media';
import {
  GOOD_REPLY,
  startHeldModelServer,
  type HeldModelServer,
} from '../../../ai/test/support/modelServer';
import type { TestFamily } from '../support/client';
import { startTestServer, type TestServer } from '../support/server';
import {
  askForWriteUp,
  editMoment,
  getMoment,
  logMoment,
  upload,
  writtenUp,
} from '../support/writeUps';

let model: HeldModelServer;
let server: TestServer;
let family: TestFamily;

beforeAll(async () => {
  model = await startHeldModelServer();
  server = await startTestServer({ AI_PROVIDER: 'model-server', AI_SERVER_URL: model.url });
});
beforeEach(async () => {
  family = await server.createFamily({
    child: { name: 'Ada Lovelace', dateOfBirth: '2018-12-10' },
  });
});
afterAll(async () => {
  await model.stop();
  await server.stop();
});

const HISTORY = [{ subject: 'history' as const, confidence: 1 }];

describe('while a write-up is on its way', () => {
  test("a parent's wording stands", async () => {
    const { id } = await logMoment(family, { text: 'drew a leaf' });
    const request = await model.next();
    expect((await getMoment(family, id)).aiState).toBe('processing');
    await editMoment(family, id, { narrative: 'My own words.' });
    request.answer();
    expect(await writtenUp(family, id)).toMatchObject({
      narrative: 'My own words.',
      accountLength: null,
      subjects: [{ subject: 'science' }],
    });
  });

  test("a parent's subjects stand, and the draft is made again for them", async () => {
    const { id } = await logMoment(family, { text: 'drew a leaf' });
    const request = await model.next();
    await editMoment(family, id, { subjects: HISTORY });
    request.answer();
    const again = await model.next();
    expect(JSON.parse(again.body.messages[1].content).chosenSubjects).toEqual(['history']);
    again.answer();
    expect(await writtenUp(family, id)).toMatchObject({ subjects: HISTORY, narrativeBy: 'ai' });
  });

  test('an approved moment gains no words that the parent has not seen', async () => {
    const { id } = await logMoment(family, { text: 'drew a leaf' });
    const request = await model.next();
    await editMoment(family, id, { subjects: HISTORY, approved: true });
    request.answer();
    expect(await writtenUp(family, id)).toMatchObject({ approved: true, narrative: null });
  });

  test('a changed note throws the old result away', async () => {
    const { id } = await logMoment(family, { text: 'drew a leaf' });
    const request = await model.next();
    await editMoment(family, id, { text: 'drew a fern' });
    request.answer();
    const again = await model.next();
    expect(again.raw).toContain('drew a fern');
    expect((await getMoment(family, id)).narrative).toBeNull();
    again.answer({ ...GOOD_REPLY, account: GOOD_REPLY.account.replace('leaf', 'fern') });
    expect((await writtenUp(family, id)).narrative).toContain('fern');
  });

  test('a deleted moment stays deleted', async () => {
    const { id } = await logMoment(family, { text: 'drew a leaf' });
    const request = await model.next();
    await family.api.request('DELETE', `/moments/${id}`);
    request.answer();
    const next = await logMoment(family, { text: 'drew a fern' });
    (await model.next()).answer();
    await writtenUp(family, next.id);
    expect((await family.api.request('GET', `/moments/${id}`)).status).toBe(404);
  });
});

test('a model server that breaks off fails the write-up, and a retry succeeds', async () => {
  const { id } = await logMoment(family, { text: 'drew a leaf' });
  (await model.next()).res.destroy();
  expect((await writtenUp(family, id)).aiState).toBe('failed');
  await askForWriteUp(family, id);
  (await model.next()).answer();
  expect(await writtenUp(family, id)).toMatchObject({ aiState: 'done', aiRetries: 1 });
});

describe('what the model server is sent', () => {
  async function sentFor(fields: Parameters<typeof logMoment>[1], from = family) {
    const { id } = await logMoment(from, fields);
    const request = await model.next();
    request.answer();
    await writtenUp(from, id);
    return request;
  }

  test('a first name and an age, and no surname, birth date or place', async () => {
    const { body } = await sentFor({
      text: 'Ada Lovelace, born 10th December 2018, wrote LOVELACE in the sand',
      capturedAt: '2026-12-09T12:00:00Z',
      lat: 50.7192,
      lng: -1.8808,
      placeName: 'Boscombe beach',
    });
    const { content } = body.messages[1];
    expect(JSON.parse(content)).toMatchObject({
      children: [{ firstName: 'Ada', age: 7 }],
      note: 'Ada wrote [surname] in the sand',
    });
    expect(content).not.toMatch(/lovelace|2018|december|50\.7|boscombe/i);
  });

  test("the family's own corrections, through the gate, and nobody else's", async () => {
    await logMoment(family, {
      text: 'Woodies with Mrs Lovelace',
      subjects: HISTORY,
      approved: true,
    });
    const { raw } = await sentFor({ text: 'another note' });
    expect(raw).toContain('Woodies');
    expect(raw).not.toContain('Lovelace');
    expect((await sentFor({ text: 'a note' }, await server.createFamily())).raw).not.toContain(
      'Woodies',
    );
  });

  test('the photo, with the note and its printed text', async () => {
    const mediaKey = await upload(family, await printedSheet(['Parts of a flowering plant']));
    const { body } = await sentFor({ kind: 'photo', mediaKey, text: 'labelled it' });
    const [words, image] = body.messages[1].content;
    expect(words.text).toMatch(/labelled it.*Parts of a flowering plant/);
    const photo = Buffer.from(image.image_url.url.split(',')[1], 'base64');
    expect((await sharp(photo).metadata()).format).toBe('jpeg');
  });

  test.each([
    ['a surname', ['Swimming certificate', 'Awarded to Ada Lovelace'], 0],
    ['a birth date, lying on its side', ['Swimming certificate', 'Date of birth 10/12/2018'], 90],
  ])('no photo that shows %s', async (_, lines, degrees) => {
    const mediaKey = await upload(family, await printedSheet(lines, degrees));
    const { raw } = await sentFor({ kind: 'photo', mediaKey, text: 'her first badge' });
    expect(raw).not.toMatch(/image_url|Lovelace|2018/);
  });
});
