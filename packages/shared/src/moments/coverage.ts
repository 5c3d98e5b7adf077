import { dayOf, daysBetween, type Day } from '../days';
import type { Moment } from '../records/moment';
import { SUBJECTS, type Subject } from '../subjects';
import { subjectsOf } from './tags';

export const QUIET_AFTER_DAYS = 21;

export interface SubjectCoverage {
  subject: Subject;
  /** Moments in the period. One with several subjects counts for each. */
  count: number;
  /** The day of its latest moment, in the period or before it. */
  lastDay: Day | null;
  /** It used to be logged, and has not been lately. */
  quiet: boolean;
}

/** Every subject, the busiest first. */
export function subjectCoverage(
  moments: Pick<Moment, 'capturedAt' | 'subjects' | 'subjectsBy'>[],
  { from, to }: { from: Day; to: Day },
): SubjectCoverage[] {
  const days = new Map<Subject, Day[]>(SUBJECTS.map((subject) => [subject, []]));
  for (const moment of moments) {
    const day = dayOf(moment.capturedAt);
    if (day <= to) for (const subject of subjectsOf(moment)) days.get(subject)?.push(day);
  }
  return [...days]
    .map(([subject, logged]) => {
      const lastDay = logged.sort().at(-1) ?? null;
      return {
        subject,
        count: logged.filter((day) => day >= from).length,
        lastDay,
        quiet: lastDay !== null && daysBetween(lastDay, to) >= QUIET_AFTER_DAYS,
      };
    })
    .sort((a, b) => b.count - a.count);
}
