import {
  CHANGE_HEADERS,
  EPOCH_CHANGED,
  parseCursor,
  RECORD_DELETED,
  recordEndpoints,
  restoreRecord,
} from '@homeed/shared/api/records';
import type { AnyRecord } from '@homeed/shared/sync/kinds';
import { ApiError, isUnreachable, messageOf } from '../api/errors';
import type { Sql } from '../db/database';
import {
  dequeue,
  enqueue,
  hasProblem,
  itemsFor,
  readItems,
  setItemState,
  type OutboxItem,
} from '../db/outbox';
import { acceptRecords, bury, refreshShown } from '../db/recordRows';
import { readSetting } from '../db/settings';
import type { SyncContext } from './context';

export const MAX_RETRIES = 3;
/** One silence may be that item's fault; two in a row mean that the server is out of reach. */
const SILENCES_BEFORE_PAUSE = 2;

export interface PushResult {
  sent: number;
  /** The fewest failures among the items that will be tried again; null if there are none. */
  retryAfter: number | null;
}

async function deliver(
  { api, media }: SyncContext,
  item: OutboxItem,
  epoch: string | undefined,
): Promise<AnyRecord | void> {
  const headers = {
    [CHANGE_HEADERS.changeId]: item.changeId,
    [CHANGE_HEADERS.baseVersion]: String(item.baseVersion),
    [CHANGE_HEADERS.queuedAt]: item.queuedAt,
    ...(epoch && { [CHANGE_HEADERS.epoch]: epoch }),
  };
  const params = { id: item.recordId };
  // Every kind's routes have one shape; the server checks the fields.
  const { put, remove } = recordEndpoints[item.kind as 'moments'];
  switch (item.action) {
    case 'put':
      return api.call(put, {
        params,
        headers,
        body: { ...item.payload.fields, seen: item.payload.seen },
      });
    case 'delete':
      return api.call(remove, { params, headers });
    case 'restore':
      return api.call(restoreRecord, { headers, body: { kind: item.kind, ...item.payload } });
    case 'upload':
      return media.upload(item.payload.key, item.payload.unlessPresent, headers);
  }
}

function afterFailure(item: OutboxItem, error: unknown): OutboxItem {
  const status = error instanceof ApiError ? error.status : 0;
  const refused = status >= 400 && status < 500 && status !== 408 && status !== 429;
  const failures = item.failures + 1;
  const state = refused ? 'refused' : failures > MAX_RETRIES ? 'failed' : 'waiting';
  return { ...item, failures, state, message: messageOf(error) };
}

/** Folds later edits into a refused one, so that a parent can mend it by editing the record. */
async function mendRefused(sql: Sql, refused: OutboxItem): Promise<void> {
  const items = await itemsFor(sql, refused.kind, [refused.recordId]);
  const puts = items.filter((item) => item.action === 'put');
  if (puts.length < 2) return;
  const fields = Object.assign({}, ...puts.map(({ payload }) => payload.fields));
  const seen = Object.assign({}, ...puts.map(({ payload }) => payload.seen).reverse());
  for (const put of puts) await dequeue(sql, put);
  await enqueue(sql, { ...refused, action: 'put', payload: { fields, seen } });
}

/** Changes to one record go in order. Its file is a lane of its own, so neither holds up the other. */
const laneOf = (item: OutboxItem): string =>
  item.action === 'upload' ? item.payload.key : item.kind + item.recordId;

/** Deleting a child takes their records too, so any being moved to a sibling must go first. */
function mustWaitFor(item: OutboxItem, stuck: OutboxItem): boolean {
  if (item.action !== 'delete' || item.kind !== 'children') return false;
  const fields = stuck.action === 'put' ? stuck.payload.fields : {};
  return 'childIds' in fields || 'childId' in fields;
}

/** Notes a step for an item, and shows it on its record. False if the item has left the queue. */
async function record(
  { db, changed, signal }: SyncContext,
  item: OutboxItem,
  step: (sql: Sql) => Promise<void>,
): Promise<boolean> {
  if (signal.aborted) return false;
  const queued = await db.transaction(async (sql) => {
    const rows = await sql.run('SELECT 1 FROM outbox WHERE position = ?', [item.position]);
    if (rows.length === 0) return false;
    await step(sql);
    await refreshShown(sql, item.kind, [item.recordId]);
    return true;
  });
  if (queued) changed([item.kind]);
  return queued;
}

/** Sends each waiting item once. Throws only where no item could succeed: a 401, or a new epoch. */
export async function pushOutbox(context: SyncContext): Promise<PushResult> {
  const { db, media } = context;
  for (const item of await readItems(db, "state = 'refused' AND action = 'put'")) {
    await record(context, item, (sql) => mendRefused(sql, item));
  }
  const { epoch } = parseCursor(await readSetting(db, 'cursor'));
  const result: PushResult = { sent: 0, retryAfter: null };
  const stuck = new Map<string, OutboxItem>();
  let silences = 0;

  for (const item of await readItems(db)) {
    if (stuck.has(laneOf(item))) continue;
    if (hasProblem(item) || [...stuck.values()].some((other) => mustWaitFor(item, other))) {
      stuck.set(laneOf(item), item);
      continue;
    }
    if (!(await record(context, item, (sql) => setItemState(sql, { ...item, state: 'sending' })))) {
      continue;
    }
    try {
      const saved = await deliver(context, item, epoch);
      await record(context, item, async (sql) => {
        await dequeue(sql, item);
        if (saved) await acceptRecords(sql, item.kind, [saved]);
      });
      result.sent += 1;
      silences = 0;
    } catch (error) {
      const { code, status } = error instanceof ApiError ? error : { code: '', status: 0 };
      if (code === RECORD_DELETED && !context.signal.aborted) {
        const removed = await db.transaction((sql) => bury(sql, item.kind, [item.recordId]));
        context.changed([item.kind]);
        await media.release(db, item.kind, removed);
        continue;
      }
      const endsPass = status === 401 || code === EPOCH_CHANGED;
      const failed = endsPass ? { ...item, state: 'waiting' as const } : afterFailure(item, error);
      await record(context, item, (sql) => setItemState(sql, failed));
      if (endsPass) throw error;
      stuck.set(laneOf(item), failed);
      if (failed.state === 'waiting') {
        result.retryAfter = Math.min(result.retryAfter ?? failed.failures, failed.failures);
      }
      silences = isUnreachable(error) ? silences + 1 : 0;
      if (silences === SILENCES_BEFORE_PAUSE) break;
    }
  }
  return result;
}

/** Gives every item a fresh set of tries, including one that was in flight when the app closed. */
export async function restartOutbox(context: SyncContext): Promise<void> {
  for (const item of await readItems(context.db, "state <> 'waiting' OR failures > 0")) {
    await record(context, item, async (sql) => {
      if (item.state === 'refused' && item.action === 'put') await mendRefused(sql, item);
      await setItemState(sql, { ...item, state: 'waiting', failures: 0, message: null });
    });
  }
}
