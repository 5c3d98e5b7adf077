import { shiftDay, type Day } from '../../days';
import { dayField } from '../../records/fields';
import { parseTypedDay } from '../../typedDates';

const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;
const CLOCK = /,?[ T]\d{1,2}:\d{2}(?::[\d.]+)? ?(?:[ap]m)? ?(?:z|utc|gmt|bst|[+-]\d{2}:?\d{2})?$/i;
const YEAR_FIRST = /^(\d{4})[/.\- ](\d{1,2}|[a-z]{3,9})[/.\- ](\d{1,2})$/i;
const COMPACT = /^((?:19|20)\d{2})([01]\d)([0-3]\d)$/;
const MONTH_NAME_FIRST = /^([a-z]{3,9})\.? (\d{1,2})(?:st|nd|rd|th)?,? (\d{4})$/i;
const NUMERIC = /^(\d{1,2})[/.\- ](\d{1,2})[/.\- ](\d{4}|\d{2})$/;
const MONTH_OR_YEAR =
  /^(?:\d{4}(?:[/.-]\d{1,2})?|\d{1,2}[/.-]\d{4}|[a-z]{3,9}[ -](?:\d{2}|\d{4}))$/i;
/** A spreadsheet's count of days, from 1982 to 2064. */
const SERIAL = /^([345]\d{4})(?:\.\d+)?$/;
const SERIAL_ZERO = '1899-12-30';

const bareDate = (cell: string): string =>
  cell.replace(WEEKDAY, '').replace(CLOCK, '').replace(/ of /i, ' ');

/** Day before month, unless the year comes first or the month is named. */
export function readDate(cell: string): Day | null {
  const text = bareDate(cell);
  const serial = SERIAL.exec(text)?.[1];
  if (serial) return shiftDay(SERIAL_ZERO, Number(serial));
  const dayFirst = text
    .replace(COMPACT, '$3/$2/$1')
    .replace(YEAR_FIRST, '$3/$2/$1')
    .replace(MONTH_NAME_FIRST, '$2/$1/$3');
  return dayField.safeParse(parseTypedDay(dayFirst)).data ?? null;
}

/** "2024" or "March 2024". */
export const lacksDay = (cell: string): boolean => MONTH_OR_YEAR.test(cell);

/** The orders in which a date in figures is a real date, where the order matters. */
export function orderOf(cell: string): 'uk' | 'us' | 'either' | null {
  const [, first, second, year] = NUMERIC.exec(bareDate(cell)) ?? [];
  const uk = parseTypedDay(`${first}/${second}/${year}`);
  const us = parseTypedDay(`${second}/${first}/${year}`);
  if (uk === us) return null;
  if (uk && us) return 'either';
  return uk ? 'uk' : 'us';
}

/** A date which shows that the list puts the month first, unless another shows that it does not. */
export function monthFirstExample(cells: string[]): string | undefined {
  const orders = cells.map(orderOf);
  return orders.includes('uk') ? undefined : cells[orders.indexOf('us')];
}

/** The end of each of StoryGraph's ranges: "2023/02/01-2023/02/20, 2025/04/01-2025/04/10". */
export function rangeEnds(cell: string): Day[] {
  return cell.split(',').flatMap((range) => readDate(range.split('-').pop()?.trim() ?? '') ?? []);
}
