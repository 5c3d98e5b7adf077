import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { recordEndpoints } from '@homeed/shared/api/records';
import { accountOf, needsSubject } from '@homeed/shared/records/moment';
import { describeWith } from '../../../../packages/report/test/support/programs';
import { printedSheet, record, speak } from '../../../ai/test/support/media';
import type { TestFamily } from '../support/client';
import { makePhoto, makeWav } from '../support/mediaFiles';
import { startTestServer, type TestServer } from '../support/server';
import { waitFor } from '../support/waitFor';
import { editMoment, getMoment, logMoment, upload, writeUp, writtenUp } from '../support/writeUps';

let server: TestServer;
let family: TestFamily;
beforeAll(async () => (server = await startTestServer({ AI_PROVIDER: 'built-in' })));
beforeEach(async () => (family = await server.createFamily()));
afterAll(() => server.stop());

test('a note about counting coins becomes a maths write-up, by first name', async () => {
  const moment = await writeUp(family, {
    text: 'Ada Lovelace counted 14 coins from her piggy bank',
  });
  expect(moment.subjects[0]).toMatchObject({ subject: 'maths', why: expect.any(Array) });
  expect(accountOf(moment)).toBe('Ada counted 14 coins from her piggy bank.');
  expect(moment.narrative!.split(' ').length).toBeGreaterThanOrEqual(40);
  expect(moment.text).toContain('Lovelace');
});

test('a note with nothing to go on is done, and needs a subject', async () => {
  const moment = await writeUp(family, { text: 'asdf' });
  expect(moment.aiState).toBe('done');
  expect(needsSubject(moment)).toBe(true);
});

test("a correction teaches this family's later tags, and no other's", async () => {
  const { id } = await writeUp(family, { text: 'Woodies this morning' });
  await editMoment(family, id, { subjects: [{ subject: 'citizenship', confidence: 1 }] });
  const taught = await writeUp(family, { text: 'Woodies again' });
  const untaught = await writeUp(await server.createFamily(), { text: 'Woodies again' });
  expect(taught.subjects[0]!.subject).toBe('citizenship');
  expect(taught.subjects[0]!.confidence).toBeGreaterThan(untaught.subjects[0]!.confidence);
});

test('print in a photo is read, and sorted', async () => {
  const sheet = await printedSheet(['Equivalent fractions', 'Colour one half of each shape.']);
  const moment = await writeUp(family, { kind: 'photo', mediaKey: await upload(family, sheet) });
  expect(moment.photoText).toContain('Equivalent fractions');
  expect(moment.subjects[0]!.subject).toBe('maths');
});

test('a wordless photo takes its subject from a calendar item only while that is under way', async () => {
  await family.api.call(recordEndpoints.calendarItems.put, {
    params: { id: randomUUID() },
    body: {
      title: 'Swimming lesson',
      childIds: [family.child.id],
      startAt: '2026-03-02T10:00:00Z',
      durationMin: 45,
      rrule: 'FREQ=WEEKLY;BYDAY=MO',
    },
  });
  const photo = { kind: 'photo' as const, mediaKey: await upload(family, await makePhoto()) };
  const during = await writeUp(family, { ...photo, capturedAt: '2026-06-01T10:20:00+01:00' });
  const after = await writeUp(family, { ...photo, capturedAt: '2026-06-01T11:20:00+01:00' });
  expect(during.subjects[0]!.subject).toBe('pe');
  expect(accountOf(during)).toContain('Swimming lesson');
  expect(needsSubject(after)).toBe(true);
});

describeWith('ffmpeg', 'espeak-ng')('a voice note', () => {
  const WORDS = 'Today we counted the coins and added up the money.';
  const recorded = (...options: string[]) =>
    upload(
      family,
      readFileSync(record(server.dataDir, 'm4a', [...options, '-i', speak(server.dataDir, WORDS)])),
    );

  test('is transcribed, and a corrected transcript redoes the write-up and its approval', async () => {
    const heard = await writeUp(family, { kind: 'voice', mediaKey: await recorded() });
    expect(heard.transcript).toMatch(/counted/);
    expect(heard.subjects[0]!.subject).toBe('maths');

    await editMoment(family, heard.id, { approved: true });
    await editMoment(family, heard.id, { transcript: 'We made a model of a Viking longship.' });
    expect(await writtenUp(family, heard.id)).toMatchObject({
      transcript: 'We made a model of a Viking longship.',
      narrative: expect.stringContaining('Viking longship'),
      approved: false,
    });
  });

  test('of silence gives no words and claims nothing', async () => {
    const moment = await writeUp(family, {
      kind: 'voice',
      mediaKey: await upload(family, makeWav(3)),
    });
    expect(moment).toMatchObject({ aiState: 'done', transcript: '' });
    expect(moment.narrative).toContain('no speech was heard');
  });

  test('that is long does not hold up a text note', async () => {
    const long = await logMoment(family, {
      kind: 'voice',
      mediaKey: await recorded('-stream_loop', '80'),
    });
    await waitFor(async () => (await getMoment(family, long.id)).aiState === 'processing');
    expect((await writeUp(family, { text: 'drew a map' })).aiState).toBe('done');
    expect((await getMoment(family, long.id)).aiState).toBe('processing');
  });
});
