import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import {
  createInvite,
  deleteFamily,
  exportFamily,
  getBilling,
  makeTestPurchase,
  sendCrashReport,
} from '@homeed/shared/api/family';
import { KINDS } from '@homeed/shared/sync/kinds';
import { EXPORTED, NOT_EXPORTED } from '../../src/services/family/entities';
import { seedEveryRecord } from '../support/everyRecord';
import { startTestServer, type TestServer } from '../support/server';
import { waitFor } from '../support/waitFor';
import { unzip } from '../support/zip';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const query = async (sql: string) => (await server.ctx.database.pool.query(sql)).rows;
const ourTables = async (): Promise<string[]> =>
  (
    await query(
      `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename ~ '^[A-Z]'`,
    )
  ).map(({ tablename }) => tablename);

describe('export', () => {
  it('has decided about every table', async () => {
    expect([...EXPORTED.map(({ table }) => table), ...Object.keys(NOT_EXPORTED)].sort()).toEqual(
      (await ourTables()).sort(),
    );
  });

  it('gives a lapsed family every record and file, and no secret', async () => {
    const family = await server.createFamily();
    const ids = await seedEveryRecord(server, family, 'Zanzibar');
    const pdfKey = randomUUID();
    await server.ctx.media.save(family.family.id, pdfKey, {
      bytes: Buffer.from('%PDF-1.7'),
      contentType: 'application/pdf',
    });
    await family.api.request('PUT', `/children/${family.child.id}`, { pin: '1234' });
    const invite = await family.api.call(createInvite, { body: { email: 'sam@example.test' } });
    await server.lapse(family);

    const files = await unzip((await family.api.try(exportFamily)).bytes);
    const json = files['record.json'].toString();
    for (const kind of KINDS)
      expect(JSON.parse(json)[kind].map(({ id }) => id)).toEqual([ids[kind]]);
    expect(files[`media/${ids.media}.jpg`]).toEqual(
      (await server.ctx.media.read(family.family.id, ids.media))!.bytes,
    );
    expect(files[`reports/${pdfKey}.pdf`].toString()).toBe('%PDF-1.7');
    const { pinHash } = await server.db.child.findUniqueOrThrow({ where: { id: family.child.id } });
    const { passwordHash } = await server.db.user.findUniqueOrThrow({
      where: { id: family.user.id },
    });
    expect(
      [pinHash!, passwordHash, family.token, invite.code].filter((secret) => json.includes(secret)),
    ).toEqual([]);
    expect(JSON.parse(json).invites).toMatchObject([{ email: 'sam@example.test' }]);
  });

  it('lists a file that the disk has lost, and gives the rest', async () => {
    const family = await server.createFamily();
    const { media } = await seedEveryRecord(server, family, 'Lost');
    await rm((await server.ctx.media.find(family.family.id, media))!.path);
    const files = await unzip((await family.api.try(exportFamily)).bytes);
    expect(JSON.parse(files['record.json'].toString()).files).toMatchObject([
      { key: media, path: null },
    ]);
  });
});

describe('deletion', () => {
  it('reaches every table, but for those that hold nothing of a family’s', async () => {
    const reached = await query(`
      WITH RECURSIVE reached(id) AS (
        SELECT '"Family"'::regclass::oid
        UNION SELECT conrelid FROM pg_constraint JOIN reached ON confrelid = id WHERE confdeltype = 'c')
      SELECT relname FROM pg_class JOIN reached ON oid = id`);
    const left = (await ourTables()).filter(
      (table) => !reached.some(({ relname }) => relname === table),
    );
    expect(left.sort()).toEqual([
      'CatalogueAuthor',
      'CatalogueEdition',
      'CrashReport',
      'RateLimit',
      'Session',
      'SocketAttachment',
    ]);
  });

  it('needs the family’s name, ends access at once and leaves no trace', async () => {
    const family = await server.createFamily({
      familyName: 'The O’Quaggas',
      email: 'quagga@example.test',
    });
    const other = await server.createFamily();
    await seedEveryRecord(server, family, 'Quagga');
    const kept = await seedEveryRecord(server, other, 'Kept');
    await server.mail.next(family.email);
    await server.lapse(family);

    expect((await family.api.try(deleteFamily, { body: { familyName: 'Quaggas' } })).status).toBe(
      422,
    );
    await family.api.call(deleteFamily, { body: { familyName: " the o'quaggas" } });
    expect((await family.api.request('GET', '/sync')).body.error.code).toBe('access_revoked');

    await waitFor(
      async () => (await server.db.family.count({ where: { id: family.family.id } })) === 0,
    );
    for (const table of await ourTables()) {
      expect(
        await query(
          `SELECT t::text FROM "${table}" t WHERE t::text ~* 'quagga|${family.family.id}|${family.user.id}'`,
        ),
      ).toEqual([]);
    }
    expect(existsSync(join(server.ctx.media.folder, family.family.id))).toBe(false);
    expect(server.mail.all(family.email)).toEqual([]);
    expect((await other.api.request('GET', `/media/${kept.media}`)).status).toBe(200);
  });
});

it('takes a test purchase on a try-out, but not through a proxy', async () => {
  const family = await server.createFamily();
  await server.lapse(family);
  const addTask = () => family.api.request('PUT', `/tasks/${randomUUID()}`, { title: 'Renew' });
  const headers = { 'x-forwarded-for': '203.0.113.9' };
  expect((await family.api.call(getBilling, { headers })).acceptsTestPurchases).toBe(false);
  expect((await family.api.try(makeTestPurchase, { headers })).status).toBe(403);
  expect((await addTask()).status).toBe(402);
  expect((await family.api.call(makeTestPurchase)).subscriptionState).toBe('active');
  expect((await addTask()).status).toBeLessThan(300);
});

it('keeps only the version, model and frames of a crash, and limits their rate', async () => {
  const frame = { name: 'save', file: 'index.bundle', line: 1, column: 20 };
  const body = {
    appVersion: '0.1.0',
    deviceModel: 'iPhone 15',
    frames: [frame],
    message: 'Ada fell',
    email: 'a@example.test',
  };
  await server.api.call(sendCrashReport, { body });
  expect(await server.db.crashReport.findMany({ omit: { id: true, day: true } })).toEqual([
    { appVersion: '0.1.0', deviceModel: 'iPhone 15', frames: [frame] },
  ]);
  expect(
    (
      await server.api.try(sendCrashReport, {
        body: { ...body, frames: [{ ...frame, name: 'Ada fell over' }] },
      })
    ).status,
  ).toBe(422);
  const statuses: number[] = [];
  for (let count = 0; count < 120; count += 1)
    statuses.push((await server.api.try(sendCrashReport, { body })).status);
  expect(statuses.indexOf(429)).toBe(119);
});
