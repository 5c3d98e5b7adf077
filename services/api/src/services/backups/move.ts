import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { join } from 'node:path';
import { openDatabase } from '@homeed/database/open';
import {
  emptyTables,
  inLongTransaction,
  listTables,
  readRows,
  writeRows,
} from '@homeed/database/tables';
import type { Context } from '../../context';
import { requireSoleUse } from './restore';

/**
 * Copies the embedded database into the PostgreSQL one that `ctx` has open, in one transaction.
 * Nothing is lost, so sessions and cursors stay good. Media stays where it is.
 */
export async function moveToPostgres(ctx: Context): Promise<{ families: number; old: string }> {
  const folder = join(ctx.config.dataDir, 'database');
  if (!existsSync(folder)) throw new Error(`There is no embedded database at ${folder}.`);
  await requireSoleUse(ctx);
  if ((await ctx.db.family.count()) > 0)
    throw new Error('The PostgreSQL database already holds families. Nothing was changed.');

  const source = await openDatabase({ kind: 'folder', folder });
  try {
    await inLongTransaction(source.db, (from) =>
      inLongTransaction(ctx.db, async (to) => {
        const tables = await listTables(from);
        await emptyTables(to, tables);
        for (const table of tables) await writeRows(to, table, readRows(from, table));
      }),
    );
  } finally {
    await source.close();
  }
  // Or a start without DATABASE_URL would serve the stale copy, and sweep away newer files.
  const old = `${folder}.moved-${Date.now()}`;
  await rename(folder, old);
  return { families: await ctx.db.family.count(), old };
}
