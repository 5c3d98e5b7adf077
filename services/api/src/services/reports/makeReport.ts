import { randomUUID } from 'node:crypto';
import { REPORT_LIMITS, type ReportInput } from '@homeed/report/input';
import { Press } from '@homeed/report/press';
import { NO_EVIDENCE_MESSAGE, type ReportRequest } from '@homeed/shared/api/reports';
import { ageOn, today } from '@homeed/shared/days';
import type { Report } from '@homeed/shared/records/report';
import { gatherEvidence } from '@homeed/shared/report/evidence';
import { defineResource, type Context } from '../../context';
import { invalid, notFound } from '../../refusal';
import { changeRecords } from '../records/changeRecords';
import { findRecord } from '../records/rows';
import { photosForPage } from './photos';
import { readReportRecords } from './reportRecords';

const press = defineResource({ open: () => new Press(), close: (opened) => opened.close() });

const REPORTS_PER_FAMILY = {
  name: 'reports',
  tries: 100,
  seconds: 600,
  message: 'That is a lot of reports in a short time. Try again in ten minutes.',
};

interface Parent {
  familyId: string;
  userId: string;
}

function requireAtMost(count: number, limit: number, things: string, remedy: string): void {
  if (count <= limit) return;
  const [most, actual] = [limit, count].map((figure) => figure.toLocaleString('en-GB'));
  throw invalid(
    `One report can hold at most ${most} ${things}, and this would have ${actual}. ${remedy}`,
    'report_too_large',
  );
}

async function prepare(
  ctx: Context,
  { familyId, userId }: Parent,
  request: ReportRequest,
): Promise<ReportInput> {
  const { childId, style, periodStart, periodEnd } = request;
  const child = await findRecord(ctx.db, familyId, 'children', childId);
  const parent = await findRecord(ctx.db, familyId, 'users', userId);
  if (!child || !parent) throw notFound('child');

  const preparedOn = today();
  const records = await readReportRecords(ctx.db, familyId, request);
  const evidence = gatherEvidence(records, request, preparedOn);
  if (evidence.entries.length === 0) throw invalid(NO_EVIDENCE_MESSAGE, 'no_evidence');
  const quoted = evidence.subjects.flatMap(({ samples }) => samples);
  const photoKeys = [...new Set(quoted.flatMap(({ photoKey }) => photoKey ?? []))];
  requireAtMost(quoted.length, REPORT_LIMITS.quotes, 'moments', 'Choose a shorter period.');
  requireAtMost(
    photoKeys.length,
    REPORT_LIMITS.photos,
    'photos',
    'Choose a shorter period, or turn photos off.',
  );
  await ctx.limits.spend(REPORTS_PER_FAMILY, familyId);

  return {
    style,
    periodStart,
    periodEnd,
    childName: child.name,
    age: ageOn(child.dateOfBirth, periodEnd < preparedOn ? periodEnd : preparedOn),
    ageToday: ageOn(child.dateOfBirth, preparedOn),
    preparedBy: parent.displayName,
    preparedOn,
    profile: await findRecord(ctx.db, familyId, 'reportProfiles', childId),
    evidence,
    photos: await photosForPage(ctx, familyId, photoKeys),
  };
}

/** Typesets a report and stores it. The file never changes afterwards. */
export async function makeReport(
  ctx: Context,
  parent: Parent,
  request: ReportRequest,
): Promise<Report> {
  const { familyId } = parent;
  const { childId, style, periodStart, periodEnd } = request;
  const bytes = await ctx.use(press).print(await prepare(ctx, parent, request));
  const pdfKey = randomUUID();
  await ctx.media.save(familyId, pdfKey, { bytes, contentType: 'application/pdf' });
  try {
    return await changeRecords(ctx, familyId, async (records) => {
      // The other parent may have removed the child meanwhile.
      if (!(await records.get('children', childId))) throw notFound('child');
      const report = { id: randomUUID(), childId, style, periodStart, periodEnd, pdfKey };
      return records.create('reports', { ...report, createdAt: new Date().toISOString() });
    });
  } catch (error) {
    await ctx.media.remove(familyId, [pdfKey]);
    throw error;
  }
}
