// Copies rows in and out as JSON text, knowing nothing of any one table.
import pg from 'pg';
import type { Db, Transaction } from './client';

const BATCH_ROWS = 500;
const NO_TIME_LIMIT_MS = 2 ** 31 - 1;

const quoted = pg.escapeIdentifier;

/** For work that takes as long as the data is large, and sees it as it was at one instant. */
export function inLongTransaction<T>(db: Db, work: (tx: Transaction) => Promise<T>): Promise<T> {
  return db.$transaction(work, { isolationLevel: 'RepeatableRead', timeout: NO_TIME_LIMIT_MS });
}

/** The tables that migrations made, each after those that it refers to. */
export async function listTables(tx: Transaction): Promise<string[]> {
  const tables = await tx.$queryRaw<{ name: string; parents: string[] }[]>`
    SELECT own.relname::text AS name, ARRAY(
      SELECT parent.relname::text FROM pg_constraint JOIN pg_class parent ON parent.oid = confrelid
      WHERE conrelid = own.oid AND parent.oid <> own.oid) AS parents
    FROM pg_class own
    WHERE own.relnamespace = 'public'::regnamespace AND own.relkind = 'r'
      AND own.relname <> '_migrations'
    ORDER BY 1`;
  const ordered: string[] = [];
  while (ordered.length < tables.length) {
    const next = tables.find(
      ({ name, parents }) =>
        !ordered.includes(name) && parents.every((parent) => ordered.includes(parent)),
    );
    if (!next) throw new Error('Tables refer to each other in a circle, so cannot be copied.');
    ordered.push(next.name);
  }
  return ordered;
}

export async function* readRows(tx: Transaction, table: string): AsyncGenerator<string> {
  await tx.$executeRawUnsafe(
    `DECLARE copying NO SCROLL CURSOR FOR SELECT row_to_json(t)::text AS json FROM ${quoted(table)} t`,
  );
  for (;;) {
    const rows = await tx.$queryRawUnsafe<{ json: string }[]>(`FETCH ${BATCH_ROWS} FROM copying`);
    for (const { json } of rows) yield json;
    if (rows.length < BATCH_ROWS) break;
  }
  await tx.$executeRawUnsafe('CLOSE copying');
}

/** Returns how many rows it added. */
export async function writeRows(
  tx: Transaction,
  table: string,
  rows: AsyncIterable<string>,
): Promise<number> {
  const sql = `INSERT INTO ${quoted(table)}
    SELECT * FROM json_populate_recordset(NULL::${quoted(table)}, $1::text::json)`;
  const batch: string[] = [];
  const send = (): Promise<number> => tx.$executeRawUnsafe(sql, `[${batch.splice(0).join()}]`);
  let added = 0;
  for await (const row of rows) if (batch.push(row) === BATCH_ROWS) added += await send();
  return added + (await send());
}

export async function emptyTables(tx: Transaction, tables: string[]): Promise<void> {
  await tx.$executeRawUnsafe(`TRUNCATE ${tables.map(quoted).join()}`);
}
