import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { jest } from '@jest/globals';
import { DatabaseInUseError } from '../src/folderLock';
import { openDatabase, type Database } from '../src/open';

const scratch = fs.mkdtempSync(join(tmpdir(), 'homeed-database-'));
const location = { kind: 'folder', folder: join(scratch, 'database') } as const;
const SUMMER_NOON = new Date('2027-07-01T12:00:00Z');

let database: Database;
beforeAll(async () => {
  // What a first start that was cut short leaves behind.
  fs.mkdirSync(`${location.folder}.new`);
  fs.writeFileSync(join(`${location.folder}.new`, 'PG_VERSION'), '');
  database = await openDatabase(location);
});
afterAll(async () => {
  await database.close();
  fs.rmSync(scratch, { recursive: true });
});

const newFamily = (id = randomUUID()) => ({
  data: { id, version: 1, name: 'Lovelace', ownerUserId: id, trialEndsAt: SUMMER_NOON },
});

it('syncs the disk for every commit', async () => {
  const fsync = jest.spyOn(fs, 'fsyncSync');
  for (let commits = 1; commits <= 5; commits++) {
    fsync.mockClear();
    await database.db.family.create(newFamily());
    expect(fsync).toHaveBeenCalled();
  }
  fsync.mockRestore();
});

it('stores a summer instant as it was given', async () => {
  const { id } = await database.db.family.create(newFamily());
  const { rows } = await database.pool.query(
    'SELECT extract(epoch FROM "trialEndsAt")::float AS seconds FROM "Family" WHERE id = $1',
    [id],
  );
  expect(rows).toEqual([{ seconds: SUMMER_NOON.getTime() / 1000 }]);
});

it('keeps transactions apart on its one connection, through failures', async () => {
  const ids = Array.from({ length: 20 }, () => randomUUID());
  await Promise.allSettled(
    ids.flatMap((id, index) => [
      database.pool.query('SELECT 1 / $1::int', [0]),
      database.db.$transaction(async (tx) => {
        await tx.family.create(newFamily(id));
        if (index % 2) await tx.family.create(newFamily(id));
      }),
    ]),
  );
  const kept = await database.db.family.findMany({ where: { id: { in: ids } } });
  expect(kept.map(({ id }) => id).sort()).toEqual(ids.filter((_, index) => index % 2 === 0).sort());
});

it('opens a folder only once at a time, and finds its rows again', async () => {
  const { id } = await database.db.family.create(newFamily());
  await expect(openDatabase(location)).rejects.toThrow(DatabaseInUseError);
  await database.close();
  database = await openDatabase(location);
  expect(await database.db.family.count({ where: { id } })).toBe(1);
});

(process.platform === 'linux' ? it : it.skip)(
  'exits with the cause when its log cannot be written, and recovers at the next start',
  async () => {
    await database.close();
    const script = fileURLToPath(new URL('./unwritableLog.ts', import.meta.url));
    const run = spawnSync(process.execPath, ['--import', 'tsx', script, location.folder], {
      encoding: 'utf8',
      timeout: 80_000,
    });
    database = await openDatabase(location);
    expect(run.status).toBe(1);
    expect(run.stderr).toContain('Check that its disk has space');
    expect(await database.db.rateLimit.findMany()).toMatchObject([{ key: 'saved' }]);
  },
);
