import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Db } from '@homeed/database/client';
import type { ReportRequest } from '@homeed/shared/api/reports';
import { instantAt, shiftDay } from '@homeed/shared/days';
import type { Moment } from '@homeed/shared/records/moment';
import type { ReportMoment } from '@homeed/shared/report/entries';
import type { ReportRecords } from '@homeed/shared/report/evidence';
import { listRecords } from '../records/rows';

/** The embedded database runs on the event loop, so other requests get a turn between batches. */
const BATCH = 200;

async function readMoments(
  db: Db,
  familyId: string,
  { childId, periodStart, periodEnd }: ReportRequest,
): Promise<ReportMoment[]> {
  const where = {
    familyId,
    approved: true,
    childIds: { has: childId },
    capturedAt: { gte: instantAt(periodStart), lt: instantAt(shiftDay(periodEnd, 1)) },
  };
  const ids = (await db.moment.findMany({ where, select: { id: true } })).map(({ id }) => id);
  const moments: ReportMoment[] = [];
  for (let start = 0; start < ids.length; start += BATCH) {
    await nextTurn();
    const rows = await db.moment.findMany({
      where: { id: { in: ids.slice(start, start + BATCH) } },
      select: {
        id: true,
        childIds: true,
        kind: true,
        mediaKey: true,
        text: true,
        transcript: true,
        capturedAt: true,
        placeName: true,
        narrative: true,
        accountLength: true,
        narrativeBy: true,
        subjects: true,
        approved: true,
        starred: true,
      },
    });
    for (const { capturedAt, subjects, ...row } of rows) {
      moments.push({
        ...row,
        capturedAt: capturedAt.toISOString(),
        subjects: subjects as Moment['subjects'],
      });
    }
  }
  return moments;
}

/** Narrows the family's record for speed alone; `gatherEvidence` decides what belongs. */
export async function readReportRecords(
  db: Db,
  familyId: string,
  request: ReportRequest,
): Promise<ReportRecords> {
  const { childId, periodStart, periodEnd } = request;
  return {
    moments: await readMoments(db, familyId, request),
    books: await listRecords(db, familyId, 'books', {
      childId,
      OR: [{ status: 'reading' }, { finishedOn: { gte: periodStart, lte: periodEnd } }],
    }),
    lessons: await listRecords(db, familyId, 'lessons', { childId, state: 'completed' }),
    calendarItems: request.activities ? await listRecords(db, familyId, 'calendarItems') : [],
  };
}
