import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import type { Db } from '@homeed/database/client';
import { inLongTransaction, listTables, readRows } from '@homeed/database/tables';
import { readConfig } from '../../src/config/config';
import type { Environment } from '../../src/config/settings';
import { openContext } from '../../src/context';
import { addGroup, connectChat } from '../support/chat';
import type { TestFamily } from '../support/client';
import { createTestDatabase } from '../support/database';
import { makeTempFolder, TEST_SETTINGS, type TestServer } from '../support/server';

export const AWKWARD_TEXT = 'Zoë’s "den" \\ {a,b}\nline\u2028two\ttab NULL 🦔 আমি';

/** New folders, and a function that removes them all. */
export function scratchFolders() {
  const root = makeTempFolder();
  return {
    folder: () => join(root, randomUUID()),
    removeFolders: () => rmSync(root, { recursive: true, force: true }),
  };
}

/** A new machine: an empty database, with no server running on it. */
export async function emptyMachine(dataDir: string, env: Environment = {}) {
  const { location, drop } = await createTestDatabase();
  const config = readConfig({ ...TEST_SETTINGS, DATA_DIR: dataDir, ...env });
  const ctx = await openContext({ ...config, database: location });
  return { ctx, close: () => ctx.close().then(drop) };
}

/** Every row of every table, in a fixed order. */
export function allRows(db: Db): Promise<Record<string, any[]>> {
  return inLongTransaction(db, async (tx) => {
    const tables: Record<string, any[]> = {};
    for (const table of await listTables(tx)) {
      const rows: string[] = [];
      for await (const row of readRows(tx, table)) rows.push(row);
      tables[table] = rows.sort().map((row) => JSON.parse(row));
    }
    return tables;
  });
}

/** Fills the tables that `seedEveryRecord` does not: community, invites, crashes and catalogue. */
export async function seedTheRest({ url, db, createFamily }: TestServer, family: TestFamily) {
  const neighbour = await createFamily({ familyName: 'Somerville', displayName: 'Mary' });
  for (const { user } of [family, neighbour]) {
    await db.user.update({ where: { id: user.id }, data: { emailConfirmed: true } });
    await db.communityMember.createMany({ data: { userId: user.id }, skipDuplicates: true });
  }
  const group = await addGroup(family);
  const chat = await connectChat(url, family.token);
  await chat.say(group.id, 'See you at ten');
  chat.socket.close();
  const [ours, theirs] = [family.user.id, neighbour.user.id];
  await db.block.create({ data: { blockerId: ours, blockedId: theirs } });
  await db.complaint.create({ data: { reporterId: ours, reportedId: theirs, reason: 'Adverts' } });
  await neighbour.api.request('POST', '/invites', { email: 'guest@example.test' });
  await db.crashReport.create({
    data: { day: '2999-01-01', appVersion: '0.1.0', deviceModel: 'Phone', frames: [] },
  });
  await db.catalogueAuthor.create({ data: { id: 1, name: 'E. Nesbit' } });
  await db.catalogueEdition.create({
    data: { isbn: '9780141321608', title: 'The Railway Children', authorIds: [1] },
  });
  return { neighbour, group };
}
