import type { ReportRequest } from '../api/reports';
import { dayOf, daysBetween, shiftDay, type Day } from '../days';
import type { Child } from '../records/family';
import type { ReportMoment } from './entries';
import type { Evidence } from './evidence';
import { firstOfMonth, inPeriod } from './period';

/** A month that the period barely touches, or that has barely begun, isn't a gap. */
const DAYS_TO_COUNT_AS_A_MONTH = 14;

export type Advice =
  | { kind: 'awaiting_approval'; count: number }
  | { kind: 'missing_subject'; subject: 'english' | 'maths' }
  | { kind: 'empty_months'; months: Day[] }
  | { kind: 'untitled_books'; count: number };

function emptyMonths({ months }: Evidence, request: ReportRequest, today: Day): Day[] {
  const daysSoFar = (month: Day): number => {
    const from = month > request.periodStart ? month : request.periodStart;
    const [to = today] = [shiftDay(firstOfMonth(month, 1), -1), request.periodEnd, today].sort();
    return daysBetween(from, to) + 1;
  };
  return months
    .filter(({ month, count }) => count === 0 && daysSoFar(month) >= DAYS_TO_COUNT_AS_A_MONTH)
    .map(({ month }) => month);
}

/** What would strengthen the report, the most useful first. */
export function adviseOn(
  evidence: Evidence,
  moments: ReportMoment[],
  request: ReportRequest,
  today: Day,
): Advice[] {
  const advice: Advice[] = [];
  const waiting = moments.filter(
    ({ approved, childIds, capturedAt }) =>
      !approved && childIds.includes(request.childId) && inPeriod(dayOf(capturedAt), request),
  );
  if (waiting.length > 0) advice.push({ kind: 'awaiting_approval', count: waiting.length });
  if (evidence.entries.length === 0) return advice;

  for (const subject of ['english', 'maths'] as const) {
    if (!evidence.subjects.some(({ heading }) => heading === subject)) {
      advice.push({ kind: 'missing_subject', subject });
    }
  }
  const months = emptyMonths(evidence, request, today);
  if (months.length > 0) advice.push({ kind: 'empty_months', months });
  const untitled = [...evidence.booksFinished, ...evidence.booksBeingRead].filter((b) => !b.title);
  if (untitled.length > 0) advice.push({ kind: 'untitled_books', count: untitled.length });
  return advice;
}

const wordsIn = (text: string): string[] =>
  text
    .normalize('NFC')
    .toLowerCase()
    .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

// These scripts put no spaces between words.
const UNSPACED = /[\u0E00-\u0E7F\u3040-\u9FFF]/;

/** The first names of the family's other children that `words` mention, in any letter case. */
export function otherChildrenNamed(
  words: string,
  childId: string,
  children: Pick<Child, 'id' | 'name'>[],
): string[] {
  const text = ` ${wordsIn(words).join(' ')} `;
  return children
    .filter(({ id }) => id !== childId)
    .map(({ name }) => name.trim().split(/\s+/)[0] ?? '')
    .filter((firstName) => {
      const name = wordsIn(firstName).join(' ');
      return name !== '' && text.includes(UNSPACED.test(name) ? name : ` ${name} `);
    });
}
