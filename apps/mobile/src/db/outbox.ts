import { KINDS, type AnyRecord, type Kind } from '@homeed/shared/sync/kinds';
import type { AnyChange } from '@homeed/shared/sync/merge';
import { v4 as uuid } from 'uuid';
import { LIST, type Sql } from './database';

export type Action =
  | { action: 'put'; payload: AnyChange }
  /** Holds the server's copy, so that a deletion which is refused can be given up. */
  | { action: 'delete'; payload: { record: AnyRecord | null } }
  | { action: 'upload'; payload: { key: string; unlessPresent?: boolean } }
  | { action: 'restore'; payload: { record: AnyRecord } };

export type NewItem = Action & { kind: Kind; recordId: string; baseVersion: number };

/** `failed` ran out of retries; `refused` was turned down by the server. Both stay queued. */
export type ItemState = 'waiting' | 'sending' | 'failed' | 'refused';

export type OutboxItem = NewItem & {
  position: number;
  changeId: string;
  queuedAt: string;
  state: ItemState;
  failures: number;
  message: string | null;
};

export const hasProblem = ({ state }: OutboxItem): boolean =>
  state === 'failed' || state === 'refused';

/** Repairs to a restored server go first, since queued edits were made on top of them. */
const rankOf = ({ action, kind }: OutboxItem): number =>
  action === 'restore' ? KINDS.indexOf(kind) : KINDS.length;

/** In the order in which they are to be sent. */
export async function readItems(
  sql: Sql,
  where = '1',
  values: (string | number)[] = [],
): Promise<OutboxItem[]> {
  const rows = await sql.run<Omit<OutboxItem, 'payload'> & { payload: string }>(
    `SELECT position, change_id AS changeId, kind, record_id AS recordId, action, payload,
       base_version AS baseVersion, queued_at AS queuedAt, state, failures, message
     FROM outbox WHERE ${where} ORDER BY position`,
    values,
  );
  return rows
    .map((row) => ({ ...row, payload: JSON.parse(row.payload) }) as OutboxItem)
    .sort((a, b) => rankOf(a) - rankOf(b));
}

export function itemsFor(sql: Sql, kind: Kind, ids: string[]): Promise<OutboxItem[]> {
  return readItems(sql, `kind = ? AND record_id IN ${LIST}`, [kind, JSON.stringify(ids)]);
}

export async function enqueue(sql: Sql, item: NewItem): Promise<void> {
  await sql.run(
    `INSERT INTO outbox (change_id, kind, record_id, action, payload, base_version, queued_at)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [
      uuid(),
      item.kind,
      item.recordId,
      item.action,
      JSON.stringify(item.payload),
      item.baseVersion,
      new Date().toISOString(),
    ],
  );
}

export async function setItemState(
  sql: Sql,
  {
    position,
    failures,
    message,
    state,
  }: Pick<OutboxItem, 'position' | 'failures' | 'message' | 'state'>,
): Promise<void> {
  await sql.run('UPDATE outbox SET state = ?, failures = ?, message = ? WHERE position = ?', [
    state,
    failures,
    message,
    position,
  ]);
}

export async function dequeue(sql: Sql, { position }: OutboxItem): Promise<void> {
  await sql.run('DELETE FROM outbox WHERE position = ?', [position]);
}

export async function dequeueAllFor(sql: Sql, kind: Kind, ids: string[]): Promise<void> {
  await sql.run(`DELETE FROM outbox WHERE kind = ? AND record_id IN ${LIST}`, [
    kind,
    JSON.stringify(ids),
  ]);
}

/** Counts records, not items: a photo and its moment are one unsent thing to a parent. */
export async function countUnsent(sql: Sql): Promise<{ unsent: number; failed: number }> {
  const [counts] = await sql.run<{ unsent: number; failed: number }>(
    `SELECT count(DISTINCT record_id) AS unsent,
       count(DISTINCT CASE WHEN state IN ('failed', 'refused') THEN record_id END) AS failed
     FROM outbox`,
  );
  return counts ?? { unsent: 0, failed: 0 };
}
