import type { Moment } from '@homeed/shared/records/moment';
import { hasField, type AnyRecord, type Kind } from '@homeed/shared/sync/kinds';
import { applyChange } from '@homeed/shared/sync/merge';
import { LIST, type Sql } from './database';
import { dequeueAllFor, hasProblem, itemsFor, type OutboxItem } from './outbox';
import { indexOf } from './recordIndex';

export interface Held {
  /** With unsent changes laid over it. */
  shown: AnyRecord;
  /** As the server last gave it; for a record that it has not yet seen, as first saved. */
  confirmed: AnyRecord;
}

const ROWS_PER_INSERT = 250;

export async function readHeld(sql: Sql, kind: Kind, ids: string[]): Promise<Map<string, Held>> {
  const rows = await sql.run<{ id: string; doc: string; confirmed: string | null }>(
    `SELECT id, doc, confirmed FROM records WHERE kind = ? AND id IN ${LIST}`,
    [kind, JSON.stringify(ids)],
  );
  return new Map(
    rows.map(({ id, doc, confirmed }) => [
      id,
      { shown: JSON.parse(doc), confirmed: JSON.parse(confirmed ?? doc) },
    ]),
  );
}

function syncStateOf(items: OutboxItem[]): Moment['syncState'] {
  if (items.some(hasProblem)) return 'error';
  return items.some(({ state }) => state === 'sending') ? 'uploading' : 'local';
}

function overlay(kind: Kind, confirmed: AnyRecord, items: OutboxItem[]): AnyRecord {
  let shown = confirmed;
  for (const item of items) {
    if (item.action === 'restore') shown = { ...item.payload.record, version: confirmed.version };
    if (item.action === 'put') shown = applyChange(kind, shown, item.payload);
  }
  return hasField(kind, 'syncState') ? { ...shown, syncState: syncStateOf(items) } : shown;
}

/** Stores the server's copies, with whatever is still queued laid over them, and gives them as shown. */
export async function writeConfirmed(
  sql: Sql,
  kind: Kind,
  records: AnyRecord[],
): Promise<AnyRecord[]> {
  if (records.length === 0) return [];
  const queued = new Map<string, OutboxItem[]>();
  for (const item of await itemsFor(
    sql,
    kind,
    records.map(({ id }) => id),
  )) {
    queued.set(item.recordId, [...(queued.get(item.recordId) ?? []), item]);
  }
  const held = records.map((confirmed) => {
    const items = queued.get(confirmed.id);
    return { confirmed, shown: items ? overlay(kind, confirmed, items) : confirmed };
  });
  const rows = held.map(({ confirmed, shown }) => {
    const docs = [
      JSON.stringify(shown),
      queued.has(confirmed.id) ? JSON.stringify(confirmed) : null,
    ];
    return [kind, confirmed.id, confirmed.version, ...indexOf(kind, shown), ...docs];
  });
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    const batch = rows.slice(start, start + ROWS_PER_INSERT);
    const slots = batch.map(() => '(?,?,?,?,?,?,?,?)').join();
    await sql.run(`INSERT OR REPLACE INTO records VALUES ${slots}`, batch.flat());
  }
  return held.map(({ shown }) => shown);
}

/** Call after changing the outbox for these records. */
export async function refreshShown(sql: Sql, kind: Kind, ids: string[]): Promise<void> {
  const held = await readHeld(sql, kind, ids);
  await writeConfirmed(
    sql,
    kind,
    [...held.values()].map(({ confirmed }) => confirmed),
  );
}

export async function idsIn(
  sql: Sql,
  table: 'tombstones' | 'unmatched',
  kind: Kind,
  ids: string[],
): Promise<Set<string>> {
  const rows = await sql.run<{ id: string }>(
    `SELECT id FROM ${table} WHERE kind = ? AND id IN ${LIST}`,
    [kind, JSON.stringify(ids)],
  );
  return new Set(rows.map(({ id }) => id));
}

/** Stores what the server sent, unless the record is deleted or a newer copy is already held. */
export async function acceptRecords(sql: Sql, kind: Kind, records: AnyRecord[]): Promise<void> {
  if (records.length === 0) return;
  const ids = records.map(({ id }) => id);
  const deleted = await idsIn(sql, 'tombstones', kind, ids);
  const held = await sql.run<{ id: string; version: number }>(
    `SELECT id, version FROM records WHERE kind = ? AND id IN ${LIST}`,
    [kind, JSON.stringify(ids)],
  );
  const versions = new Map(held.map(({ id, version }) => [id, version]));
  const fresh = records.filter(
    ({ id, version }) => !deleted.has(id) && version >= (versions.get(id) ?? 0),
  );
  await writeConfirmed(sql, kind, fresh);
}

/** Deletes records for good, with their queued changes, and returns what was held of them. */
export async function bury(sql: Sql, kind: Kind, ids: string[]): Promise<Held[]> {
  const held = await readHeld(sql, kind, ids);
  const values = [kind, JSON.stringify(ids)];
  await sql.run(`DELETE FROM records WHERE kind = ? AND id IN ${LIST}`, values);
  await sql.run('INSERT OR IGNORE INTO tombstones SELECT ?, value FROM json_each(?)', values);
  await dequeueAllFor(sql, kind, ids);
  return [...held.values()];
}
