import { pullChanges, type SyncPage } from '@homeed/shared/api/records';
import { KINDS, type AnyRecord, type Kind } from '@homeed/shared/sync/kinds';
import type { Sql } from '../db/database';
import { enqueue, itemsFor } from '../db/outbox';
import { acceptRecords, bury, idsIn, type Held } from '../db/recordRows';
import { readSetting, writeSetting } from '../db/settings';
import type { SyncContext } from './context';
import { beginRepair, finishRepair, matchRecords } from './repair';

const PAGE_TIMEOUT_MS = 90_000;

/** A record deleted here that the server still lists was brought back by a restore. */
async function repeatDeletions(sql: Sql, kind: Kind, listed: AnyRecord[]): Promise<void> {
  const deleted = await idsIn(
    sql,
    'tombstones',
    kind,
    listed.map(({ id }) => id),
  );
  if (deleted.size === 0) return;
  for (const { recordId } of await itemsFor(sql, kind, [...deleted])) deleted.delete(recordId);
  for (const record of listed.filter(({ id }) => deleted.has(id))) {
    const target = { kind, recordId: record.id, baseVersion: record.version };
    await enqueue(sql, { ...target, action: 'delete', payload: { record } });
  }
}

/** Stores a page with its cursor, and returns the kinds it touched, with their deleted records. */
async function storePage(
  sql: Sql,
  { media }: SyncContext,
  page: SyncPage,
): Promise<Map<Kind, Held[]>> {
  if (page.restoredAtVersion !== undefined) await beginRepair(sql, page.restoredAtVersion);
  const restoredAt = await readSetting(sql, 'restoredAtVersion');
  const touched = new Map<Kind, Held[]>();
  for (const kind of KINDS) {
    const listed: AnyRecord[] = page.changes[kind];
    const deletedIds = page.deleted.filter((one) => one.kind === kind).map(({ id }) => id);
    if (listed.length === 0 && deletedIds.length === 0 && restoredAt === undefined) continue;
    if (restoredAt !== undefined) await matchRecords(sql, media, kind, listed, Number(restoredAt));
    await acceptRecords(sql, kind, listed);
    await repeatDeletions(sql, kind, listed);
    touched.set(kind, deletedIds.length > 0 ? await bury(sql, kind, deletedIds) : []);
  }
  await writeSetting(sql, 'cursor', page.cursor);
  if (!page.hasMore) {
    await writeSetting(sql, 'hasSynced', 'true');
    if (restoredAt !== undefined) await finishRepair(sql, media);
  }
  return touched;
}

/** Fetches everything new. Returns whether there was anything. */
export async function pullAll(context: SyncContext): Promise<boolean> {
  const { db, api, media, signal } = context;
  const fetchPage = (since: string): Promise<SyncPage> =>
    api.call(pullChanges, { query: { since }, timeoutMs: PAGE_TIMEOUT_MS });

  const since = (await readSetting(db, 'cursor')) ?? '';
  let page: SyncPage | null = await fetchPage(since);
  if (page.cursor === since && (await readSetting(db, 'restoredAtVersion')) === undefined)
    return false;
  while (page && !signal.aborted) {
    const current: SyncPage = page;
    // The next page travels while this one is stored.
    const next = current.hasMore ? fetchPage(current.cursor) : null;
    next?.catch(() => undefined);
    const touched = await db.transaction((sql) => storePage(sql, context, current));
    context.changed([...touched.keys()]);
    for (const [kind, removed] of touched) await media.release(db, kind, removed);
    page = await next;
  }
  return true;
}
