import { TZDate } from '@date-fns/tz';

/** Days, periods and repeats are in this zone, wherever the phone or server is. */
export const UK_ZONE = 'Europe/London';

/** A calendar date, `YYYY-MM-DD`. */
export type Day = string;

const DAY_MS = 86_400_000;
const HOUR_MS = 3_600_000;
export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
] as const;

// Asking Intl for an offset is slow, and UK clocks only change at 01:00 UTC.
const offsetsByUtcDay = new Map<number, number>();

function ukOffsetMs(epochMs: number): number {
  const utcDay = Math.floor((epochMs - HOUR_MS) / DAY_MS);
  let offset = offsetsByUtcDay.get(utcDay);
  if (offset === undefined) {
    offset = -new TZDate(epochMs, UK_ZONE).getTimezoneOffset() * 60_000;
    offsetsByUtcDay.set(utcDay, offset);
  }
  return offset;
}

function ukWallClock(instant: string | number | Date): string {
  const epochMs = new Date(instant).getTime();
  return new Date(epochMs + ukOffsetMs(epochMs)).toISOString();
}

export function dayOf(instant: string | number | Date): Day {
  return ukWallClock(instant).slice(0, 10);
}

/** The UK clock time, `HH:mm`. */
export function timeOf(instant: string | number | Date): string {
  return ukWallClock(instant).slice(11, 16);
}

export function today(): Day {
  return dayOf(Date.now());
}

/** The instant at which UK clocks show `time` on `day`; a skipped 01:30 becomes 02:30. */
export function instantAt(day: Day, time = '00:00'): string {
  const wallMs = Date.parse(`${day}T${time}:00Z`);
  const summerMs = wallMs - HOUR_MS;
  return new Date(ukOffsetMs(summerMs) === HOUR_MS ? summerMs : wallMs).toISOString();
}

export function shiftDay(day: Day, days: number): Day {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
  return Math.round((Date.parse(to) - Date.parse(from)) / DAY_MS);
}

export function ageOn(dateOfBirth: Day, day: Day): number {
  const years = Number(day.slice(0, 4)) - Number(dateOfBirth.slice(0, 4));
  return Math.max(0, day.slice(5) < dateOfBirth.slice(5) ? years - 1 : years);
}

/** "Sep", where some runtimes' en-GB gives "Sept". */
export function shortMonth(day: Day): string {
  return (MONTH_NAMES[Number(day.slice(5, 7)) - 1] ?? '').slice(0, 3);
}

/** "1 Jan" */
export function formatDayMonth(day: Day): string {
  return `${Number(day.slice(8, 10))} ${shortMonth(day)}`;
}

/** "1 Jan 2027" */
export function formatDay(day: Day): string {
  return `${formatDayMonth(day)} ${day.slice(0, 4)}`;
}

export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
] as const;

/** 0 is Monday. */
export function weekdayOf(day: Day): number {
  return (new Date(day).getUTCDay() + 6) % 7;
}

export function weekdayName(day: Day): string {
  return WEEKDAY_NAMES[weekdayOf(day)] ?? '';
}

export function lastDayOfMonth(day: Day): Day {
  return new Date(Date.UTC(Number(day.slice(0, 4)), Number(day.slice(5, 7)), 0))
    .toISOString()
    .slice(0, 10);
}

/** Every day from `from` to `to`, both included. */
export function eachDay(from: Day, to: Day): Day[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => shiftDay(from, index));
}
