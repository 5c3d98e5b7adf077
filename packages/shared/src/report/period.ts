import { daysBetween, formatDayMonth, type Day } from '../days';

export const MAX_PERIOD_DAYS = 366;

/** Both end days count. */
export interface Period {
  periodStart: Day;
  periodEnd: Day;
}

/** Why a report can't cover this period, or null if it can. */
export function periodProblem({ periodStart, periodEnd }: Period): string | null {
  const days = daysBetween(periodStart, periodEnd) + 1;
  if (days < 1) return 'The end date must be on or after the start date.';
  if (days > MAX_PERIOD_DAYS) {
    return `A report can cover at most ${MAX_PERIOD_DAYS} days, and this period has ${days.toLocaleString('en-GB')}.`;
  }
  return null;
}

export function inPeriod(day: Day, { periodStart, periodEnd }: Period): boolean {
  return day >= periodStart && day <= periodEnd;
}

/** "1 Jan to 31 Mar" */
export function periodLabel({ periodStart, periodEnd }: Period): string {
  return `${formatDayMonth(periodStart)} to ${formatDayMonth(periodEnd)}`;
}

/** "2027", or "2026 to 2027" */
export function periodYears({ periodStart, periodEnd }: Period): string {
  const [first, last] = [periodStart.slice(0, 4), periodEnd.slice(0, 4)];
  return first === last ? first : `${first} to ${last}`;
}

export function firstOfMonth(day: Day, monthsLater = 0): Day {
  const month = Number(day.slice(5, 7)) - 1 + monthsLater;
  return new Date(Date.UTC(Number(day.slice(0, 4)), month)).toISOString().slice(0, 10);
}

/** The first day of each month that the period touches. */
export function monthsOf({ periodStart, periodEnd }: Period): Day[] {
  const months: Day[] = [];
  for (let month = firstOfMonth(periodStart); month <= periodEnd; month = firstOfMonth(month, 1)) {
    months.push(month);
  }
  return months;
}
