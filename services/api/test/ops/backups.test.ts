import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { jest } from '@jest/globals';
import { backupJob } from '../../src/jobs/ops';
import { authenticate } from '../../src/services/accounts/sessions';
import { backUp } from '../../src/services/backups/backUp';
import { checkBackup } from '../../src/services/backups/format';
import { restoreBackup } from '../../src/services/backups/restore';
import { backupName, DAY_MS, newestBackup } from '../../src/services/backups/shelf';
import type { TestFamily } from '../support/client';
import { seedEveryRecord, type RecordIds } from '../support/everyRecord';
import { startTestServer, type TestServer } from '../support/server';
import { waitFor } from '../support/waitFor';
import { addMoments } from '../sync/household';
import { allRows, AWKWARD_TEXT, emptyMachine, scratchFolders, seedTheRest } from './support';

const { folder, removeFolders } = scratchFolders();
const shelf = folder();
let server: TestServer;
let family: TestFamily;
let ids: RecordIds;
let backup: string;
let machine: Awaited<ReturnType<typeof emptyMachine>>;

beforeAll(async () => {
  server = await startTestServer({ BACKUP_DIR: shelf });
  family = await server.createFamily();
  ids = await seedEveryRecord(server, family, AWKWARD_TEXT);
  await addMoments(server, family, Array(1200).fill({}));
  await seedTheRest(server, family);
  backup = (await backUp(server.ctx, shelf)).path;
  machine = await emptyMachine(folder());
});
afterAll(async () => {
  await Promise.all([server.stop(), machine.close()]);
  removeFolders();
});

const photoIn = (root: string) => join(root, 'media', family.family.id, ids.media);
const refusalOf = (token?: string) =>
  authenticate(machine.ctx.db, token).catch(({ code }) => code as string);

it('brings every row and file to a new machine, in a new epoch and with no way in but a password', async () => {
  const before = await allRows(server.db);
  expect(await restoreBackup(machine.ctx, backup)).toMatchObject({ families: 2, files: 1 });
  const after = await allRows(machine.ctx.db);

  expect(after).toEqual({
    ...before,
    Family: before.Family!.map((row) => ({
      ...row,
      syncEpoch: expect.not.stringContaining(row.syncEpoch),
      restoredAtVersion: row.syncCounter,
    })),
    Session: before.Session!.map((row) => ({ ...row, expiresAt: '1970-01-01T00:00:00+00:00' })),
    Invite: [{ ...before.Invite![0], state: 'expired' }],
    EmailToken: [],
    CatalogueAuthor: [],
    CatalogueEdition: [],
  });
  expect(await machine.ctx.db.moment.count()).toBe(1201);
  expect(await machine.ctx.db.task.findFirst()).toMatchObject({ title: AWKWARD_TEXT });
  expect(fs.readFileSync(photoIn(machine.ctx.config.dataDir))).toEqual(
    fs.readFileSync(photoIn(server.dataDir)),
  );
  expect(await refusalOf(family.token)).toBe('session_expired');
});

const editManifest = (edit: (manifest: any) => unknown) => (copy: string) => {
  const manifest = JSON.parse(fs.readFileSync(join(copy, 'manifest.json'), 'utf8'));
  edit(manifest);
  fs.writeFileSync(join(copy, 'manifest.json'), JSON.stringify(manifest));
};

it.each<[RegExp, (copy: string) => void]>([
  [
    /damaged: Moment.jsonl.gz has changed/,
    (copy) => fs.truncateSync(`${copy}/Moment.jsonl.gz`, 90),
  ],
  [/damaged: media.* has changed/, (copy) => fs.appendFileSync(photoIn(copy), 'x')],
  [/damaged: media.* is missing/, (copy) => fs.rmSync(photoIn(copy))],
  [/damaged: manifest.json/, (copy) => fs.truncateSync(`${copy}/manifest.json`, 40)],
  [/is not a backup/, (copy) => fs.rmSync(`${copy}/manifest.json`)],
  [/a newer version/, editManifest((manifest) => (manifest.format = 2))],
  [/a newer version/, editManifest(({ migrations }) => migrations.push('9999_later abc'))],
  [/no removed.json/, (copy) => fs.rmSync(join(dirname(copy), 'removed.json'))],
  // These two fail part-way through the transaction.
  [/lacks the table Task/, editManifest(({ tables }) => delete tables.Task)],
  [/Task has 1 rows of 2/, editManifest(({ tables }) => tables.Task.rows++)],
])('refuses with %s and changes nothing', async (message, spoil) => {
  const copies = folder();
  fs.cpSync(shelf, copies, { recursive: true });
  const copy = join(copies, basename(backup));
  spoil(copy);
  const before = await allRows(machine.ctx.db);
  await expect(restoreBackup(machine.ctx, copy, { replace: true })).rejects.toThrow(message);
  expect(await allRows(machine.ctx.db)).toEqual(before);
  expect(fs.existsSync(photoIn(machine.ctx.config.dataDir))).toBe(true);
});

it('replaces families only when told to, and keeps a backup of them and the catalogue', async () => {
  const { ctx } = machine;
  await ctx.db.catalogueAuthor.create({ data: { id: 7, name: 'Anna Sewell' } });
  await ctx.db.task.updateMany({ data: { title: 'Since the backup' } });
  await expect(restoreBackup(ctx, backup)).rejects.toThrow(/Add --replace/);

  const { replaced } = await restoreBackup(ctx, backup, { replace: true });
  expect(await ctx.db.task.findFirst()).toMatchObject({ title: AWKWARD_TEXT });
  await restoreBackup(ctx, replaced!, { replace: true });
  expect(await ctx.db.task.findFirst()).toMatchObject({ title: 'Since the backup' });
  expect(await ctx.db.catalogueAuthor.count()).toBe(1);
});

it('keeps out a family and a partner removed since, with only the backup folder to go by', async () => {
  const leaving = await server.createFamily();
  await seedEveryRecord(server, leaving, 'Leaving');
  const partner = await server.addPartner(family);
  await family.api.request('PUT', `/tasks/${ids.tasks}`, { assigneeUserId: partner.userId });
  const { path } = await backUp(server.ctx, shelf);

  await family.api.request('DELETE', '/partner');
  await leaving.api.request('POST', '/family/delete', { familyName: 'Lovelace' });
  await waitFor(() => {
    const listed = fs.readFileSync(join(shelf, 'removed.json'), 'utf8');
    return listed.includes(leaving.family.id) && listed.includes(partner.userId);
  });

  await machine.close();
  machine = await emptyMachine(folder());
  const { db, media } = machine.ctx;
  await restoreBackup(machine.ctx, path);
  expect(JSON.stringify(await allRows(db))).not.toContain(leaving.family.id);
  expect(fs.readdirSync(media.folder)).not.toContain(leaving.family.id);
  expect(await db.user.count({ where: { id: partner.userId } })).toBe(0);
  expect(await db.tombstone.count({ where: { id: partner.userId } })).toBe(1);
  expect(await db.task.findFirst()).toMatchObject({ assigneeUserId: null });
  expect(await refusalOf(leaving.token)).toBe('access_revoked');
  expect(await refusalOf(partner.api.token)).toBe('access_revoked');
});

it('takes all tables at one instant while writes go on', async () => {
  let writing = true;
  const writer = (async () => {
    // The embedded database never waits for the event loop, so a bare loop would starve the backup.
    while (writing) await addMoments(server, family, [{}]).then(() => delay(20));
  })();
  const { path } = await backUp(server.ctx, folder()).finally(() => (writing = false));
  await writer;
  await restoreBackup(machine.ctx, path, { replace: true });
  const { db } = machine.ctx;
  const { _max } = await db.moment.aggregate({ _max: { version: true } });
  const { syncCounter } = await db.family.findUniqueOrThrow({ where: { id: family.family.id } });
  expect(_max.version).toBeLessThanOrEqual(syncCounter);
});

it('stores a file once across backups, unless the earlier copy has rotted', async () => {
  const own = folder();
  const first = (await backUp(server.ctx, own)).path;
  const second = (await backUp(server.ctx, own)).path;
  expect(fs.statSync(photoIn(second)).ino).toBe(fs.statSync(photoIn(first)).ino);
  fs.appendFileSync(photoIn(second), 'x');
  await expect(checkBackup((await backUp(server.ctx, own)).path)).resolves.toBeTruthy();
});

it('counts a file that the disk has lost, and lets a phone send it after the restore', async () => {
  const content = { bytes: Buffer.from('lost'), contentType: 'audio/wav' };
  const { key, path } = await server.ctx.media.save(family.family.id, randomUUID(), content);
  fs.rmSync(path);
  const made = await backUp(server.ctx, folder());
  expect(made.lostFiles).toBe(1);
  await restoreBackup(machine.ctx, made.path, { replace: true });
  expect(await machine.ctx.media.find(family.family.id, key)).toBeNull();
  await server.ctx.media.remove(family.family.id, [key]);
});

it('leaves nothing behind when a backup fails', async () => {
  const own = folder();
  const unreadable = jest.spyOn(server.ctx.media, 'pathOf').mockReturnValue(server.dataDir);
  await expect(backUp(server.ctx, own)).rejects.toThrow(/EISDIR/);
  unreadable.mockRestore();
  expect(fs.readdirSync(own)).toEqual(['removed.json']);
});

it('backs up once a day, and expires only its own old backups', async () => {
  // From here the test runs the job, and the server's own timer must not.
  await server.ctx.jobs.close();
  const aged = (days: number) => backupName(new Date(Date.now() - days * DAY_MS));
  const kept = [aged(28), aged(1), aged(-400), 'notes'];
  for (const name of fs.readdirSync(shelf).filter((name) => name.startsWith('backup-')))
    fs.rmSync(join(shelf, name), { recursive: true });
  for (const name of [...kept, aged(29.5), `${aged(2)}.unfinished`])
    fs.mkdirSync(join(shelf, name));

  for (let run = 0; run < 2; run++) await backupJob.run(server.ctx, undefined, { isLast: true });
  const made = (await newestBackup(shelf))!.path;
  expect(fs.readdirSync(shelf).sort()).toEqual([...kept, basename(made), 'removed.json'].sort());
  await checkBackup(made);
});

it('sweeps old files that no row names, but not new ones or an unknown family’s', async () => {
  const { media } = server.ctx;
  const [old, fresh] = [0, 1].map(() => media.pathOf(family.family.id, randomUUID()));
  const unknown = media.pathOf(randomUUID(), randomUUID());
  const named = photoIn(server.dataDir);
  fs.mkdirSync(dirname(unknown));
  for (const path of [old!, fresh!, unknown]) fs.writeFileSync(path, 'x');
  for (const path of [old!, unknown, named]) fs.utimesSync(path, 0, 0);
  expect(await media.removeUnnamed()).toBe(1);
  expect([old!, fresh!, unknown, named].map(fs.existsSync)).toEqual([false, true, true, true]);
});
