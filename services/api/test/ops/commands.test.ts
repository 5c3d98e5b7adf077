import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { changePassword, signIn } from '@homeed/shared/api/accounts';
import { backupJob } from '../../src/jobs/ops';
import { newestBackup } from '../../src/services/backups/shelf';
import { createPostgresDatabase } from '../support/database';
import { seedEveryRecord } from '../support/everyRecord';
import { startTestServer, type TestServer } from '../support/server';
import { operate } from '../support/serverProcess';
import { waitFor } from '../support/waitFor';
import { photo } from '../sync/household';
import { Phone, serverContents } from '../sync/phone';
import { allRows, AWKWARD_TEXT, scratchFolders, seedTheRest } from './support';

const SLOW_MS = 300_000;
const { folder, removeFolders } = scratchFolders();
let server: TestServer;
afterEach(() => server?.stop());
afterAll(removeFolders);

async function startEmbedded(dataDir: string, env = {}) {
  const database = { kind: 'folder', folder: join(dataDir, 'database') } as const;
  server = await startTestServer({ DATA_DIR: dataDir, ...env }, { database });
}

it(
  'restores a running server’s own backup, and a phone sends again what it lacks',
  async () => {
    const [dataDir, BACKUP_DIR] = [folder(), folder()];
    await startEmbedded(dataDir);
    const PORT = new URL(server.url).port;
    const family = await server.createFamily();
    const { email, password, child } = family;
    const stolen = await server.api.call(signIn, { body: { email, password } });
    const phone = await Phone.signedInAs(server.url, family);
    const addBook = async (title: string) => {
      const coverKey = await phone.keep(await photo());
      await phone.records.create('books', { childId: child.id, title, coverKey });
      await phone.sync();
      return coverKey;
    };
    const covers = [await addBook('Before')];
    server.ctx.config.env.BACKUP_DIR = BACKUP_DIR;
    await server.ctx.jobs.add(backupJob, undefined);
    const { path } = await waitFor(() => newestBackup(BACKUP_DIR));

    covers.push(await addBook('After'));
    const newPassword = 'a quite different phrase';
    await family.api.call(changePassword, { body: { password, newPassword } });
    const latecomer = await server.createFamily();
    await seedEveryRecord(server, latecomer, 'Late');
    expect(await operate(dataDir, ['restore', path, '--replace'])).toEqual({
      code: 1,
      output: expect.stringContaining('Another process is using'),
    });
    await server.stop();
    expect(await operate(dataDir, ['restore', path, '--replace'])).toEqual({
      code: 0,
      output: expect.stringContaining('Families: 1. Files: 1.'),
    });
    await startEmbedded(dataDir, { PORT });
    expect(await server.db.book.count()).toBe(1);

    expect(await phone.sync()).toEqual({ unsent: 0 });
    expect(await server.db.book.count()).toBe(2);
    expect(await serverContents(family.api)).toEqual(await phone.contents());
    for (const key of covers)
      expect((await family.api.request('GET', `/media/${key}`)).bytes).toEqual(await photo());

    const refusalOf = async (token: string) =>
      (await server.as(token).request('GET', '/sync')).body.error.code;
    expect(await refusalOf(stolen.token)).toBe('session_expired');
    expect((await server.api.try(signIn, { body: { email, password } })).status).toBe(401);
    await server.api.call(signIn, { body: { email, password: newPassword } });
    // Their phone holds their only copy, so it must not be told to erase it.
    expect(await refusalOf(latecomer.token)).toBe('not_signed_in');
    expect(existsSync(join(dataDir, 'media', latecomer.family.id))).toBe(false);
    await phone.session.close();

    await server.stop();
    const made = await operate(dataDir, ['backup'], { BACKUP_DIR });
    expect(made).toEqual({ code: 0, output: expect.stringContaining('Families: 1. Files: 2.') });
    const checked = await operate(dataDir, ['check-backup', /Wrote (.+)/.exec(made.output)![1]!]);
    expect(checked).toEqual({ code: 0, output: expect.stringContaining('is whole') });
  },
  SLOW_MS,
);

(process.env.TEST_DATABASE_URL ? it : it.skip)(
  'moves to PostgreSQL, and is backed up from there while it runs (needs TEST_DATABASE_URL)',
  async () => {
    const [dataDir, BACKUP_DIR] = [folder(), folder()];
    await startEmbedded(dataDir);
    const family = await server.createFamily();
    const { media } = await seedEveryRecord(server, family, AWKWARD_TEXT);
    await seedTheRest(server, family);
    await waitFor(async () => (await server.db.emailToken.count()) === 2);
    const fetchPhoto = async () =>
      (await server.as(family.token).request('GET', `/media/${media}`)).bytes;
    const [rows, bytes] = [await allRows(server.db), await fetchPhoto()];
    await server.stop();

    const { url: DATABASE_URL, drop } = await createPostgresDatabase();
    const run = (...args: string[]) => operate(dataDir, args, { DATABASE_URL, BACKUP_DIR });
    expect(await run('move-to-postgres')).toMatchObject({ code: 0 });
    expect(readdirSync(dataDir)).not.toContain('database');
    server = await startTestServer({ DATA_DIR: dataDir, DATABASE_URL });
    expect(await allRows(server.db)).toEqual(rows);
    expect(await fetchPhoto()).toEqual(bytes);

    expect(await run('backup')).toMatchObject({ code: 0 });
    const { path } = (await newestBackup(BACKUP_DIR))!;
    expect(await run('restore', path, '--replace')).toEqual({
      code: 1,
      output: expect.stringContaining('A server is using this database'),
    });
    await server.stop();
    await drop();

    const newMachine = folder();
    expect(await operate(newMachine, ['restore', path])).toMatchObject({ code: 0 });
    await startEmbedded(newMachine);
    expect((await allRows(server.db)).Moment).toEqual(rows.Moment);
    expect((await server.ctx.media.read(family.family.id, media))?.bytes).toEqual(bytes);
  },
  SLOW_MS,
);
