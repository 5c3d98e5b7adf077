import type { Db } from '@homeed/database/client';
import {
  formatCursor,
  parseCursor,
  SYNC_PAGE_SIZE,
  type SyncPage,
} from '@homeed/shared/api/records';
import { forEachKind, KINDS, type Kind } from '@homeed/shared/sync/kinds';
import { startNewEpoch } from './epoch';
import { familyColumn, listRecords, MODELS } from './rows';

type Source = Kind | 'deleted';

const SOURCES = [
  ...KINDS.map((kind) => ({ source: kind, table: MODELS[kind], column: familyColumn(kind) })),
  { source: 'deleted', table: 'Tombstone', column: 'familyId' },
];

/** Reads only indexes to find which tables the next page draws on, and where it ends in each. */
const NEXT_PAGE_SQL = `
  SELECT source, max(version) AS last, count(*)::int AS count FROM (
    ${SOURCES.map(
      ({ source, table, column }) =>
        `(SELECT '${source}' AS source, version FROM "${table}"
          WHERE "${column}" = $1::uuid AND version > $2::int AND version <= $3::int
          ORDER BY version LIMIT ${SYNC_PAGE_SIZE})`,
    ).join(' UNION ALL ')}
    ORDER BY version LIMIT ${SYNC_PAGE_SIZE}
  ) AS page GROUP BY source`;

/** One page of what has changed since a cursor. With nothing new it reads one row. */
export async function changesSince(
  db: Db,
  familyId: string,
  cursor: string | undefined,
): Promise<SyncPage> {
  const { syncCounter, syncEpoch, restoredAtVersion } = await db.family.findUniqueOrThrow({
    where: { id: familyId },
    select: { syncCounter: true, syncEpoch: true, restoredAtVersion: true },
  });
  const since = parseCursor(cursor);
  if (since.epoch === syncEpoch && since.version > syncCounter) {
    // The phone has seen more than the server holds: an older copy of the data was put back by hand.
    await startNewEpoch(db, familyId);
    return changesSince(db, familyId, cursor);
  }
  const resumes = since.epoch === syncEpoch;
  const after = resumes ? since.version : -1;
  const page: SyncPage = {
    cursor: formatCursor(syncEpoch, syncCounter),
    hasMore: false,
    changes: forEachKind(() => []),
    deleted: [],
    ...(cursor && !resumes && { restoredAtVersion: restoredAtVersion ?? 0 }),
  };
  if (after === syncCounter) return page;

  const found = await db.$queryRawUnsafe<{ source: Source; last: number; count: number }[]>(
    NEXT_PAGE_SQL,
    familyId,
    after,
    syncCounter,
  );
  const isFull = found.reduce((total, { count }) => total + count, 0) === SYNC_PAGE_SIZE;
  const upTo = isFull ? Math.max(...found.map(({ last }) => last)) : syncCounter;
  // Records of several kinds may share the version at which a full page ends.
  const sources = (isFull ? SOURCES : found).map(({ source }) => source as Source);
  const version = { gt: after, lte: upTo };
  await Promise.all(
    sources.map(async (source) => {
      if (source === 'deleted') {
        const tombstones = await db.tombstone.findMany({ where: { familyId, version } });
        page.deleted = tombstones.map(({ kind, id }) => ({ kind: kind as Kind, id }));
      } else {
        page.changes[source] = (await listRecords(db, familyId, source, { version })) as never;
      }
    }),
  );
  return { ...page, cursor: formatCursor(syncEpoch, upTo), hasMore: upTo < syncCounter };
}
