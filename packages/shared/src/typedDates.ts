import { z } from 'zod';
import { MONTH_NAMES, today, type Day } from './days';
import { dayField } from './records/fields';

const twoDigits = (value: number | string): string => String(value).padStart(2, '0');

function monthNumber(text: string): number {
  if (/^\d+$/.test(text)) return Number(text);
  return MONTH_NAMES.findIndex((name) => name.toLowerCase().startsWith(text)) + 1;
}

/** A two-digit year is the latest one that is at most ten years ahead. */
function fullYear(text: string): number {
  if (text.length === 4) return Number(text);
  const latest = Number(today().slice(0, 4)) + 10;
  return latest - ((latest - Number(text)) % 100);
}

const SEPARATED = /^(\d{1,2})(?:st|nd|rd|th)?[\s/.,-]+(\d{1,2}|[a-z]{3,9})[\s/.,-]+(\d{4}|\d{2})$/;
const RUN_TOGETHER = /^(\d{2})(\d{2})(\d{4}|\d{2})$/;

/** Reads a date in UK order ("3/4/2019", "03042019", "3rd April 19") or ISO form; else null. */
export function parseTypedDay(typed: string): Day | null {
  const text = typed.trim().toLowerCase();
  const [, day, month, year] = SEPARATED.exec(text) ?? RUN_TOGETHER.exec(text) ?? [];
  const iso =
    day && month && year
      ? `${fullYear(year)}-${twoDigits(monthNumber(month))}-${twoDigits(day)}`
      : text;
  return z.iso.date().safeParse(iso).data ?? null;
}

/** "03/04/2019" */
export function formatTypedDay(day: Day): string {
  return day.split('-').reverse().join('/');
}

/** Reads "9", "930", "9.30", "14:05" or "2:05 pm" as `HH:mm`; else null. */
export function parseTypedTime(typed: string): string | null {
  const match = /^(\d{1,2})(?:[:.,\s]?([0-5]\d))?\s*(am|pm)?$/.exec(typed.trim().toLowerCase());
  if (!match) return null;
  const [, hourText, minutes = '00', half] = match;
  const hour = Number(hourText);
  if (half ? hour < 1 || hour > 12 : hour > 23) return null;
  return `${twoDigits(half ? (hour % 12) + (half === 'pm' ? 12 : 0) : hour)}:${minutes}`;
}

export const timeField = z.iso.time({ precision: -1, error: 'Enter a time, like 14:30.' });

/** For a date that may be left blank: the date field's empty text becomes null. */
export const optionalDayField = z
  .string()
  .transform((text) => text || null)
  .pipe(dayField.nullable());
