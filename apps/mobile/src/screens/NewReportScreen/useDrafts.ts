import type { ReportRequest } from '@homeed/shared/api/reports';
import { today } from '@homeed/shared/days';
import type { Child } from '@homeed/shared/records/family';
import { adviseOn, type Advice } from '@homeed/shared/report/advice';
import { gatherEvidence, type Evidence } from '@homeed/shared/report/evidence';
import { useMemo } from 'react';
import { useRecords } from '@/hooks/queries/records';
import type { ReportForm } from './useReportForm';

/** One child's report as it would be made now, worked out from the phone's own copy. */
export interface Draft {
  child: Child;
  request: ReportRequest;
  evidence: Evidence;
  advice: Advice[];
}

interface Drafts {
  data: Draft[] | undefined;
  error: unknown;
  refetch: () => unknown;
}

export function useDrafts(orders: ReportForm['orders']): Drafts {
  const period = orders[0]?.request;
  const momentQuery = useRecords(
    'moments',
    period ? { from: period.periodStart, to: period.periodEnd } : { from: today(), to: today() },
  );
  const bookQuery = useRecords('books');
  const lessonQuery = useRecords('lessons', { where: { state: 'completed' } });
  const calendarQuery = useRecords('calendarItems');
  const queries = [momentQuery, bookQuery, lessonQuery, calendarQuery];
  const [moments, books] = [momentQuery.data, bookQuery.data];
  const [lessons, calendarItems] = [lessonQuery.data, calendarQuery.data];

  const data = useMemo(() => {
    if (!moments || !books || !lessons || !calendarItems) return undefined;
    return orders.map(({ child, request }) => {
      const evidence = gatherEvidence({ moments, books, lessons, calendarItems }, request, today());
      return { child, request, evidence, advice: adviseOn(evidence, moments, request, today()) };
    });
  }, [orders, moments, books, lessons, calendarItems]);

  return {
    data,
    error: queries.find(({ error }) => error)?.error,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
