import { endSessionsOf } from '../../src/services/accounts/sessions';
import { changeRecords } from '../../src/services/records/changeRecords';
import { TIMING } from '../../../../apps/mobile/src/sync/syncEngine';
import { startTestServer, type TestServer } from '../support/server';
import { waitFor } from '../support/waitFor';
import { addMoment, DRAFT, household, photo, writeUpsFinished } from './household';
import { CLEAR, CUT, type Network } from './phone';

let server: TestServer;
let home: Awaited<ReturnType<typeof household>>;
beforeAll(async () => {
  server = await startTestServer();
  Object.assign(TIMING, { backoffMs: [5, 10, 20], quickPollMs: 20, slowPollMs: 3_600_000 });
});
beforeEach(async () => void (home = await household(server)));
afterEach(() => Promise.all([home.anne.session.close(), home.will.session.close()]));
afterAll(() => server.stop());

const onServer = async (id: string) =>
  (await home.family.api.request('GET', `/moments/${id}`)).body;
const stateOf = async (id: string) => (await home.anne.records.get('moments', id))?.syncState;
const answer =
  (status: number, type: string, data: string): Network =>
  async (_send, config) => ({
    status,
    statusText: '',
    headers: { 'content-type': type },
    data,
    config,
  });

async function writtenUpMoment(): Promise<string> {
  const id = await addMoment(server, home.family);
  await Promise.all([home.anne.sync(), home.will.sync()]);
  return id;
}

test('create, edit, quit, reopen, reconnect: it arrives with the edit', async () => {
  const { anne } = home;
  const { id } = await anne.note('Counted coins');
  await anne.records.update('moments', id, { text: 'Counted 40 coins', starred: true });
  await anne.restart();
  expect(await anne.records.get('moments', id)).toMatchObject({
    text: 'Counted 40 coins',
    syncState: 'local',
  });
  expect(anne.session.sync.status.getState().unsent).toBe(1);

  anne.session.sync.setConnected(true);
  await waitFor(async () => (await anne.records.get('moments', id))?.aiState === 'done');
  expect(await onServer(id)).toMatchObject({ text: 'Counted 40 coins', starred: true });
  expect(await stateOf(id)).toBe('synced');
});

test('an edit made while a write-up is on its way stands, whichever lands first', async () => {
  const { anne, family } = home;
  const own = {
    narrative: 'Ada sorted her coins.',
    subjects: [{ subject: 'history' as const, confidence: 1 }],
  };
  const early = await anne.note('Counted coins', own);
  const late = await anne.note('Counted coins');
  await anne.sync();
  await anne.records.update('moments', late.id, own);
  await writeUpsFinished(server, family);
  await anne.sync();
  for (const { id } of [early, late]) {
    expect(await onServer(id)).toMatchObject({
      ...own,
      narrativeBy: 'parent',
      displacedNarrative: null,
    });
  }
});

test('changes left unsent when the session expires go up after signing in again', async () => {
  const { anne, family } = home;
  const { id } = await anne.note('Counted coins');
  await endSessionsOf(server.db, family.user.id);
  await expect(anne.sync()).rejects.toMatchObject({ status: 401 });
  expect(anne.ended[0]).toBe('expired');
  await anne.signInAgain();
  expect(await anne.sync()).toEqual({ unsent: 0 });
  expect(await server.db.moment.count({ where: { id } })).toBe(1);
});

test('a removed partner’s phone is told, and can erase every trace', async () => {
  const { will, family, partner } = home;
  await will.note('A private note', { mediaKey: await will.keep(await photo()) });
  await changeRecords(server.ctx, family.family.id, (records) =>
    records.remove('users', partner.userId),
  );
  await will.session.sync.retry();
  expect(will.ended[0]).toBe('revoked');
  await will.session.close({ erase: true });
  expect(will.files.size).toBe(0);
  expect(Buffer.from(will.disk.export()).toString('latin1')).not.toMatch(/private note|Lovelace/i);
});

test('a failed call is retried 3 times, shows an error, holds up nothing else, and goes on a tap', async () => {
  const { anne } = home;
  const [bad, good] = [await anne.note('First'), await anne.note('Second')];
  let tries = 0;
  anne.network = (send, request) =>
    request.url!.includes(bad.id) && ++tries ? CUT(send, request) : send();
  anne.session.sync.setConnected(true);
  await waitFor(async () => (await stateOf(bad.id)) === 'error');
  expect(tries).toBe(4);
  expect(await stateOf(good.id)).toBe('synced');

  anne.network = CLEAR;
  await anne.session.sync.retry();
  expect(await stateOf(bad.id)).toBe('synced');
});

test.each([
  ['a café’s sign-in page', answer(200, 'text/html', '<h1>Free wi-fi</h1>')],
  ['a proxy’s 404', answer(404, 'text/plain', 'Not found')],
])('%s is taken for no answer at all', async (_, network) => {
  const { anne } = home;
  const mediaKey = await anne.keep(await photo());
  await anne.note('A tower', { kind: 'photo', mediaKey });
  anne.network = network;
  await expect(anne.sync()).rejects.toMatchObject({ unreachable: true });
  anne.network = CLEAR;
  await anne.sync();
  expect(await server.ctx.media.find(home.family.family.id, mediaKey)).not.toBeNull();
});

test('a file that the server refuses shows its words, and the moment is kept', async () => {
  const { anne } = home;
  const mediaKey = await anne.keep(Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'));
  const { id } = await anne.note('A tower', { kind: 'photo', mediaKey });
  expect(await anne.sync()).toEqual({ unsent: 1 });
  expect((await onServer(id)).text).toBe('A tower');
  expect(await stateOf(id)).toBe('error');
  expect(await anne.records.problems()).toEqual([
    { kind: 'moments', recordId: id, refused: true, message: expect.stringContaining('HEIC') },
  ]);
});

test('a refused moment stays, and editing it mends it', async () => {
  const { anne, will, family } = home;
  const byron = await will.records.create('children', {
    name: 'Byron',
    dateOfBirth: '2020-01-01',
    readingLevel: 'early',
  });
  await will.sync();
  await anne.sync();
  const { id } = await anne.note('Built a den', { childIds: [byron.id] });
  await will.records.remove('children', byron.id);
  await will.sync();
  await anne.sync();
  expect((await anne.records.problems())[0]!.message).toContain('removed');

  await anne.records.update('moments', id, { childIds: [family.child.id] });
  expect(await anne.sync()).toEqual({ unsent: 0 });
  expect(await onServer(id)).toMatchObject({ text: 'Built a den', childIds: [family.child.id] });
});

test('deleting a child waits for a moment that is being moved to a sibling', async () => {
  const { anne, family } = home;
  const id = await writtenUpMoment();
  const byron = await anne.records.create('children', {
    name: 'Byron',
    dateOfBirth: '2020-01-01',
    readingLevel: 'early',
  });
  await anne.records.update('moments', id, { childIds: [byron.id] });
  await anne.records.remove('children', family.child.id);
  anne.network = (send, request) => (request.url!.includes(id) ? CUT(send, request) : send());
  await anne.sync();
  anne.network = CLEAR;
  expect(await anne.sync()).toEqual({ unsent: 0 });
  expect((await onServer(id)).childIds).toEqual([byron.id]);
});

test('after a lapse, earlier changes go up, and later ones wait or can be given up', async () => {
  const { anne, family } = home;
  const task = await anne.records.create('tasks', { title: 'Before' });
  const lapsedAt = new Date(Date.now() + 1);
  await server.lapse(family, lapsedAt);
  await waitFor(() => Date.now() > lapsedAt.getTime());
  await anne.records.update('tasks', task.id, { title: 'After' });
  expect(await anne.sync()).toEqual({ unsent: 1 });
  expect((await anne.records.get('tasks', task.id))!.title).toBe('After');
  await anne.records.discard('tasks', task.id);
  expect((await anne.records.get('tasks', task.id))!.title).toBe('Before');
});

test('of two narratives edited at once, the later stands and the other stays visible', async () => {
  const { anne, will } = home;
  const id = await writtenUpMoment();
  await anne.records.update('moments', id, { narrative: 'Anne’s first try.' });
  await anne.records.update('moments', id, { narrative: 'Anne’s words.' });
  await will.records.update('moments', id, { narrative: 'Will’s words.' });
  await anne.sync();
  expect((await onServer(id)).displacedNarrative).toBeNull();
  await will.sync();
  expect(await onServer(id)).toMatchObject({
    narrative: 'Will’s words.',
    displacedNarrative: 'Anne’s words.',
  });
});

test('an approval covers only the words that were on the screen', async () => {
  const { anne, family } = home;
  const id = await writtenUpMoment();
  const shown = (await anne.records.get('moments', id))!;
  await anne.records.update('moments', id, { approved: true }, shown);
  await changeRecords(server.ctx, family.family.id, (records) =>
    records.update('moments', id, { narrative: `${DRAFT.narrative} And more.` }),
  );
  await anne.sync();
  expect((await anne.records.update('moments', id, { approved: true }, shown)).approved).toBe(
    false,
  );
  await anne.records.update('moments', id, { approved: true });
  expect((await onServer(id)).approved).toBe(false);
  await anne.sync();
  expect((await onServer(id)).approved).toBe(true);
});

test('photos open after the app’s folder moves, and on the other phone once fetched', async () => {
  const { anne, will } = home;
  const mediaKey = await anne.keep(await photo());
  const { id } = await anne.note('A tower', { kind: 'photo', mediaKey });
  anne.folder = 'file:///after-update';
  await anne.restart();
  expect(await anne.session.media.uri(mediaKey)).toBe(`file:///after-update/${mediaKey}`);
  expect(JSON.stringify(anne.disk.exec('SELECT * FROM records, outbox'))).not.toContain('file:');

  await anne.sync();
  await writeUpsFinished(server, home.family);
  await will.sync();
  await will.session.media.uri(mediaKey);
  will.network = CUT;
  await will.session.media.uri(mediaKey);
  expect([...will.files.get(mediaKey)!.subarray(0, 2)]).toEqual([0xff, 0xd8]);

  will.network = CLEAR;
  await anne.records.remove('moments', id);
  await anne.sync();
  await will.sync();
  expect([anne.files.size, will.files.size]).toEqual([0, 0]);
});
