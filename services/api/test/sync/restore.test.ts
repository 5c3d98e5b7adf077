import { KINDS } from '@homeed/shared/sync/kinds';
import { startNewEpoch } from '../../src/services/records/epoch';
import { tableOf } from '../../src/services/records/rows';
import { startTestServer, type TestServer } from '../support/server';
import { addMoment, addMoments, DRAFT, household, photo, writeUpsFinished } from './household';
import { CLEAR, CUT, serverContents } from './phone';

let server: TestServer;
let home: Awaited<ReturnType<typeof household>>;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => void (home = await household(server)));
afterAll(() => server.stop());

/** Copies the family's rows, and returns a function that puts the server back as it was. */
async function backUp(): Promise<(options?: { byHand: boolean }) => Promise<void>> {
  const { db, ctx } = server;
  const familyId = home.family.family.id;
  const where = { familyId };
  const kinds = KINDS.filter((kind) => kind !== 'families' && kind !== 'users');
  const tables: any[] = [...kinds.map((kind) => tableOf(db, kind)), db.tombstone, db.appliedChange];
  const rows = await Promise.all(tables.map((table) => table.findMany({ where })));
  const family = await db.family.findUniqueOrThrow({ where: { id: familyId } });
  const keys = (await ctx.media.list(familyId)).map(({ key }) => key);
  return async (options) => {
    for (const [index, table] of tables.entries()) {
      await table.deleteMany({ where });
      await table.createMany({ data: rows[index] });
    }
    await db.family.update({ where: { id: familyId }, data: family });
    const now = (await ctx.media.list(familyId)).map(({ key }) => key);
    await ctx.media.remove(
      familyId,
      now.filter((key) => !keys.includes(key)),
    );
    if (!options?.byHand) await startNewEpoch(db, familyId);
  };
}

async function syncBoth() {
  for (const phone of [home.anne, home.will, home.anne])
    expect(await phone.sync()).toEqual({ unsent: 0 });
}

async function agreed(): Promise<Record<string, any>> {
  await syncBoth();
  const contents = await serverContents(home.family.api);
  expect(await home.anne.contents()).toEqual(contents);
  expect(await home.will.contents()).toEqual(contents);
  return contents;
}

const withoutVersions = (contents: object) =>
  Object.fromEntries(
    Object.entries(contents).map(([key, { version, ...record }]) => [key, record]),
  );

test.each([false, true])(
  'phones put back records, edits, deletions and files (restored by hand: %s)',
  async (byHand) => {
    const { anne, family } = home;
    const [edited, deleted] = await addMoments(server, family, [{}, {}, {}]);
    await syncBoth();
    const restore = await backUp();

    const byron = await anne.records.create('children', {
      name: 'Byron',
      dateOfBirth: '2020-01-01',
      readingLevel: 'early',
    });
    const coverKey = await anne.keep(await photo());
    await anne.records.create('books', { childId: byron.id, title: 'Matilda', coverKey });
    await anne.note('Built a den', { childIds: [byron.id] });
    await anne.records.update('moments', edited!, { narrative: 'Our own words.', approved: true });
    await anne.records.remove('moments', deleted!);
    await anne.sync();
    await writeUpsFinished(server, family);
    const before = await agreed();

    await restore({ byHand });
    expect(withoutVersions(await agreed())).toEqual(withoutVersions(before));
    expect(await server.ctx.media.find(family.family.id, coverKey)).not.toBeNull();
  },
);

test('an unsent edit lands on top of a record that the server lost', async () => {
  const restore = await backUp();
  const { id } = await home.anne.records.create('tasks', { title: 'Library' });
  await home.anne.sync();
  await home.anne.records.update('tasks', id, { done: true });
  await restore();
  expect((await agreed())[`tasks/${id}`]).toMatchObject({ title: 'Library', done: true });
});

test('the newest copy wins, and none undoes an edit made since the restore', async () => {
  const { anne, will, family } = home;
  const id = await addMoment(server, family);
  const restore = await backUp();
  await anne.sync();
  await anne.records.update('moments', id, { placeName: 'Park' });
  await syncBoth();
  await anne.records.update('moments', id, {
    placeName: 'Woods',
    narrative: 'Anne’s words.',
    lat: 51,
    lng: 0,
  });
  await anne.sync();

  await restore();
  await will.sync();
  await will.records.update('moments', id, { narrative: 'Will’s words.', lat: 52 });
  await will.sync();
  expect((await agreed())[`moments/${id}`]).toMatchObject({
    placeName: 'Woods',
    lat: 52,
    narrative: 'Will’s words.',
    displacedNarrative: 'Anne’s words.',
  });
});

test('a phone that is behind the backup does not send its stale copy', async () => {
  const { anne, will, family } = home;
  const id = await addMoment(server, family);
  await syncBoth();
  await anne.records.update('moments', id, { starred: true });
  await anne.sync();
  await (
    await backUp()
  )();
  await will.sync();
  expect((await agreed())[`moments/${id}`]).toMatchObject({
    starred: true,
    narrative: DRAFT.narrative,
  });
});

test('a comparison that is cut off part-way goes on after a restart', async () => {
  const { anne, family } = home;
  await addMoments(server, family, Array(1100).fill({}));
  const restore = await backUp();
  const lost = await addMoment(server, family, { approved: true });
  await anne.sync();
  await restore();

  let pages = 0;
  anne.network = (send, request) => (++pages > 1 ? CUT(send, request) : send());
  await anne.session.sync.retry();
  await anne.restart();
  anne.network = CLEAR;
  await anne.sync();
  expect(await server.db.moment.findUnique({ where: { id: lost } })).toMatchObject({
    approved: true,
  });
  expect(await anne.records.count('moments')).toBe(1101);
});

test('a copy is refused by a server that was never restored, and for account records', async () => {
  const { api, child, family } = home.family;
  const send = (kind: string, record: object) =>
    api.request('POST', '/sync/restore', { kind, record });
  expect((await send('children', { ...child, version: 99, adaptiveScore: 100 })).status).toBe(409);
  await (
    await backUp()
  )();
  expect(
    (await send('families', { ...family, version: 99, subscriptionState: 'active' })).status,
  ).toBe(403);
});
