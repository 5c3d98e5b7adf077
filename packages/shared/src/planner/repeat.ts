import { lastDayOfMonth, WEEKDAY_NAMES, weekdayOf, type Day } from '../days';

/** Without `weekdays` or `dayOfMonth`, a repeat follows its first day. */
export type Repeat =
  | { every: 'day' }
  | { every: 'week'; weekdays: number[] }
  | { every: 'month'; dayOfMonth?: number };

const WEEKDAY_CODES = WEEKDAY_NAMES.map((name) => name.slice(0, 2).toUpperCase());

/** Reads the part of iCalendar's RRULE that the planner offers; anything more is null. */
export function parseRepeat(rrule: string): Repeat | null {
  const parts = rrule
    .trim()
    .toUpperCase()
    .replace(/^RRULE:/, '')
    .split(';')
    .filter((part) => part && part !== 'INTERVAL=1');
  const { FREQ, ...rest }: Record<string, string | undefined> = Object.fromEntries(
    parts.map((part) => part.split('=')),
  );
  const only = (allowed?: string): boolean => Object.keys(rest).every((name) => name === allowed);
  if (FREQ === 'DAILY' && only()) return { every: 'day' };
  if (FREQ === 'WEEKLY' && only('BYDAY')) {
    const weekdays = rest.BYDAY?.split(',').map((code) => WEEKDAY_CODES.indexOf(code)) ?? [];
    return weekdays.includes(-1) ? null : { every: 'week', weekdays };
  }
  if (FREQ === 'MONTHLY' && only('BYMONTHDAY')) {
    if (rest.BYMONTHDAY === undefined) return { every: 'month' };
    return /^([1-9]|[12]\d|3[01])$/.test(rest.BYMONTHDAY)
      ? { every: 'month', dayOfMonth: Number(rest.BYMONTHDAY) }
      : null;
  }
  return null;
}

export function formatRepeat(repeat: Repeat): string {
  if (repeat.every === 'day') return 'FREQ=DAILY';
  if (repeat.every === 'month')
    return `FREQ=MONTHLY${repeat.dayOfMonth ? `;BYMONTHDAY=${repeat.dayOfMonth}` : ''}`;
  const codes = WEEKDAY_CODES.filter((_, weekday) => repeat.weekdays.includes(weekday));
  return `FREQ=WEEKLY${codes.length ? `;BYDAY=${codes.join()}` : ''}`;
}

export function weekdaysOf(repeat: Repeat | null, firstDay: Day): number[] {
  return repeat?.every === 'week' && repeat.weekdays.length
    ? repeat.weekdays
    : [weekdayOf(firstDay)];
}

export function repeatsOn(repeat: Repeat, firstDay: Day, day: Day): boolean {
  if (day < firstDay) return false;
  if (repeat.every === 'day') return true;
  if (repeat.every === 'week') return weekdaysOf(repeat, firstDay).includes(weekdayOf(day));
  const wanted = repeat.dayOfMonth ?? Number(firstDay.slice(8));
  // A month too short for the date uses its last day.
  return Number(day.slice(8)) === Math.min(wanted, Number(lastDayOfMonth(day).slice(8)));
}

/** "Every Monday and Thursday" */
export function describeRepeat(repeat: Repeat, firstDay: Day): string {
  if (repeat.every !== 'week') return `Every ${repeat.every}`;
  const weekdays = weekdaysOf(repeat, firstDay);
  const names = WEEKDAY_NAMES.filter((_, weekday) => weekdays.includes(weekday));
  return `Every ${names.join(', ').replace(/, (\w+)$/, ' and $1')}`;
}
