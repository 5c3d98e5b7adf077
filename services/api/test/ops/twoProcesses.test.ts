import { randomUUID } from 'node:crypto';
import { signIn, signOut } from '@homeed/shared/api/accounts';
import { joinGroup } from '@homeed/shared/api/community';
import { PIN_TRIES } from '@homeed/shared/lessons/pinLock';
import { ACCOUNT_LIMITS } from '../../src/services/accounts/limits';
import { addGroup, connectChat } from '../support/chat';
import type { TestFamily } from '../support/client';
import { createPostgresDatabase } from '../support/database';
import { makePhoto } from '../support/mediaFiles';
import { startServerProcess, type ServerProcess } from '../support/serverProcess';
import { waitFor } from '../support/waitFor';
import { logMoment, upload, writtenUp } from '../support/writeUps';
import { serverContents } from '../sync/phone';
import { scratchFolders } from './support';

const onPostgres = process.env.TEST_DATABASE_URL ? describe : describe.skip;

onPostgres('two servers on one database (needs TEST_DATABASE_URL)', () => {
  let scratch: ReturnType<typeof scratchFolders>;
  let database: Awaited<ReturnType<typeof createPostgresDatabase>>;
  let dataDir: string;
  let one: ServerProcess;
  let two: ServerProcess;

  const start = () => startServerProcess(dataDir, { DATABASE_URL: database.url });
  const either = (index: number) => (index % 2 ? one : two);
  const via = (server: ServerProcess, family: TestFamily) => ({
    ...family,
    api: server.as(family.token),
  });
  const atOnce = <T>(count: number, make: (index: number) => Promise<T>) =>
    Promise.all(Array.from({ length: count }, (_, index) => make(index)));
  const countOf = (status: number, replies: { status: number }[]) =>
    replies.filter((reply) => reply.status === status).length;

  beforeAll(async () => {
    scratch = scratchFolders();
    dataDir = scratch.folder();
    database = await createPostgresDatabase();
    // At once, so that both race to migrate the empty database.
    [one, two] = await Promise.all([start(), start()]);
  });
  afterAll(async () => {
    await Promise.all([one?.stop(), two?.stop()]);
    await database.drop();
    scratch.removeFolders();
  });

  it('share sessions and media', async () => {
    const family = await one.createFamily();
    const key = await upload(family, await makePhoto());
    const there = two.as(family.token);
    expect((await there.request('GET', `/media/${key}`)).status).toBe(200);
    await there.call(signOut);
    expect((await family.api.request('GET', '/sync')).body.error.code).toBe('session_expired');
  });

  it('give each change its own version', async () => {
    const family = await one.createFamily();
    const saves = await atOnce(40, (index) =>
      either(index).as(family.token).request('PUT', `/tasks/${randomUUID()}`, { title: 'Task' }),
    );
    expect(new Set(saves.map(({ body }) => body.version)).size).toBe(40);
    const synced = Object.keys(await serverContents(two.as(family.token)));
    expect(synced.filter((key) => key.startsWith('tasks/'))).toHaveLength(40);
  });

  it('share a rate limit', async () => {
    const { email } = await one.createFamily();
    const { tries } = ACCOUNT_LIMITS.password;
    const body = { email, password: 'not the password' };
    const replies = await atOnce(tries + 4, (index) => either(index).api.try(signIn, { body }));
    expect([countOf(401, replies), countOf(429, replies)]).toEqual([tries, 4]);
  });

  it('carry chat between them, once each and in both directions', async () => {
    const [ann, bea] = [await one.createFamily(), await two.createFamily()];
    const { id } = await addGroup(ann);
    await bea.api.call(joinGroup, { params: { id } });
    const chats = [await connectChat(one.url, ann.token), await connectChat(two.url, bea.token)];
    try {
      for (const chat of chats) await chat.join(id);
      const said = ['Hello', 'é'.repeat(2000), 'Goodbye'];
      for (const [index, body] of said.entries()) {
        await chats[index % 2]!.say(id, body);
        await waitFor(() => chats.every((chat) => chat.heard().includes(body)));
      }
      for (const chat of chats) expect(chat.heard()).toEqual(said);
    } finally {
      for (const chat of chats) chat.socket.close();
    }
  });

  it('run a job once, and finish the jobs of one that is killed', async () => {
    const families = await atOnce(4, (index) => either(index).createFamily());
    for (const { email } of families) await one.mail.next(email);
    const family = via(one, families[0]!);
    const moments = await atOnce(30, () => logMoment(family, { text: 'Counted coins' }));
    for (const { email } of families) expect(one.mail.all(email)).toHaveLength(1);

    await one.stop('SIGKILL');
    for (const { id } of moments)
      expect(await writtenUp(via(two, family), id)).toMatchObject({ aiState: 'done' });
    one = await start();
  }, 180_000);

  it('share a child’s PIN lock, which outlasts a restart', async () => {
    const { api, token, child } = await one.createFamily();
    await api.request('PUT', `/children/${child.id}`, { pin: '1234' });
    const guess = (server: ServerProcess, pin: string) =>
      server.as(token).request('POST', '/child/login', { childId: child.id, pin });
    expect((await guess(two, '1234')).status).toBe(200);
    const replies = await atOnce(PIN_TRIES + 3, (index) => guess(either(index), '0000'));
    expect([countOf(401, replies), countOf(429, replies)]).toEqual([PIN_TRIES, 3]);

    await Promise.all([one.stop('SIGKILL'), two.stop('SIGKILL')]);
    [one, two] = await Promise.all([start(), start()]);
    for (const server of [one, two]) expect((await guess(server, '1234')).status).toBe(429);
  });
});
