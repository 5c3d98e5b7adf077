import type { ReportRequest } from '../api/reports';
import { dayOf, formatDay } from '../days';
import { isForChild, occurrencesBetween } from '../planner/occurrences';
import { describeRepeat, parseRepeat } from '../planner/repeat';
import type { CalendarItem } from '../records/planner';
import { compareText } from './entries';

export interface RegularActivity {
  title: string;
  /** "Every Monday, from 8 Feb 2027" */
  pattern: string;
}

/** The child's repeating calendar items that fall at least twice in the period. */
export function regularActivities(
  items: CalendarItem[],
  { childId, periodStart, periodEnd }: ReportRequest,
): RegularActivity[] {
  return items
    .flatMap((item) => {
      const repeat = item.rrule && isForChild(item, childId) ? parseRepeat(item.rrule) : null;
      if (!repeat || occurrencesBetween([item], periodStart, periodEnd).length < 2) return [];
      const firstDay = dayOf(item.startAt);
      const from = firstDay > periodStart ? `, from ${formatDay(firstDay)}` : '';
      return [{ title: item.title, pattern: describeRepeat(repeat, firstDay) + from }];
    })
    .sort((a, b) => compareText(a.title, b.title) || compareText(a.pattern, b.pattern));
}
