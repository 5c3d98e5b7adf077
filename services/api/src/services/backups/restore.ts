import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { Transaction } from '@homeed/database/client';
import { isOpenElsewhere } from '@homeed/database/postgres';
import { emptyTables, inLongTransaction, writeRows } from '@homeed/database/tables';
import type { Context } from '../../context';
import { startNewEpoch } from '../records/epoch';
import { bringAccessUpToDate, removeFamilies, removePartners, setAccessAside } from './access';
import { backUp } from './backUp';
import { checksumOf, readJsonLines } from './files';
import {
  backedUpTables,
  checkBackup,
  damaged,
  mediaFile,
  readMediaList,
  tableFile,
  type Manifest,
} from './format';
import { gatherRemovals, noteRemovals, REMOVALS } from './removals';
import { shelfOf } from './shelf';

export interface RestoreOptions {
  /** Allows a database that holds families to be replaced. */
  replace?: boolean;
  /** Allows a backup that has been parted from the list of removals. */
  withoutRemovals?: boolean;
}

export interface RestoreResult {
  madeAt: string;
  families: number;
  files: number;
  /** A backup of what was replaced. */
  replaced?: string;
}

export async function requireSoleUse({ database }: Context): Promise<void> {
  if (!database.embedded && (await isOpenElsewhere(database.pool)))
    throw new Error('A server is using this database. Stop every one first. Nothing was changed.');
}

const familyIds = async (tx: Transaction): Promise<string[]> =>
  (await tx.family.findMany({ select: { id: true } })).map(({ id }) => id);

async function replaceRows(tx: Transaction, backup: string, manifest: Manifest): Promise<void> {
  const tables = await backedUpTables(tx);
  await emptyTables(tx, tables);
  for (const table of tables) {
    const expected = manifest.tables[table]?.rows;
    if (expected === undefined) throw damaged(`it lacks the table ${table}`);
    const added = await writeRows(tx, table, readJsonLines(join(backup, tableFile(table))));
    if (added !== expected) throw damaged(`${table} has ${added} rows of ${expected}`);
  }
}

/** It only adds and mends files, so the old data is whole if the transaction fails. */
async function putFilesBack(
  { media }: Context,
  tx: Transaction,
  backup: string,
  families: Set<string>,
): Promise<void> {
  for await (const { familyId, key, sha256 } of readMediaList(backup)) {
    if (families.has(familyId) && (await checksumOf(media.pathOf(familyId, key))) !== sha256)
      await media.putBack(familyId, key, join(backup, mediaFile({ familyId, key })));
  }
  // With no row in its way, a phone that has the file can send it again.
  for (const familyId of families) {
    const rows = await tx.media.findMany({ where: { familyId }, select: { key: true } });
    const lost = rows.filter(({ key }) => !existsSync(media.pathOf(familyId, key)));
    await tx.media.deleteMany({ where: { key: { in: lost.map(({ key }) => key) } } });
  }
}

/** One transaction, so the database is either as it was, or restored with every removal in force. */
export async function restoreBackup(
  ctx: Context,
  backup: string,
  { replace, withoutRemovals }: RestoreOptions = {},
): Promise<RestoreResult> {
  const { db, config } = ctx;
  const manifest = await checkBackup(backup);
  const beside = dirname(backup);
  const shelf = shelfOf(config) ?? beside;
  if (!withoutRemovals && !existsSync(join(beside, REMOVALS))) {
    throw new Error(
      `There is no ${REMOVALS} beside this backup, so families deleted since could come back. Copy the latest one from the backup folder, or add --without-removals if it is lost. Nothing was changed.`,
    );
  }
  await requireSoleUse(ctx);
  const before = await db.family.findMany({ select: { id: true, deletedAt: true } });
  if (before.length > 0 && !replace) {
    throw new Error(
      'This database already holds families. Add --replace to back it up and then replace it. Nothing was changed.',
    );
  }
  const removals = await gatherRemovals(config.dataDir, [beside, shelf]);
  removals.families.push(...before.filter(({ deletedAt }) => deletedAt).map(({ id }) => id));
  await noteRemovals(config.dataDir, removals);
  const replaced = before.length > 0 ? (await backUp(ctx, shelf)).path : undefined;

  const families = await inLongTransaction(db, async (tx) => {
    await setAccessAside(tx);
    await replaceRows(tx, backup, manifest);
    await bringAccessUpToDate(tx);
    await removeFamilies(tx, removals.families);
    await startNewEpoch(tx);
    await removePartners(ctx, tx, removals.partners);
    const restored = new Set(await familyIds(tx));
    await putFilesBack(ctx, tx, backup, restored);
    return restored;
  });
  for (const { id } of before) if (!families.has(id)) await ctx.media.removeFamily(id);
  return {
    madeAt: manifest.madeAt,
    families: families.size,
    files: await db.media.count(),
    replaced,
  };
}
