import { MAX_STARS, type BookStatus, type ReadingWay } from '../../records/book';
import { plainKey } from '../identity';
import { readIsbn } from '../isbn';

function vocabulary<Value extends string>(
  words: Record<Value, string>,
): (cell: string) => Value | null {
  const values = new Map(
    Object.entries<string>(words).flatMap(([value, list]) =>
      list.split(', ').map((word) => [plainKey(word), value as Value] as const),
    ),
  );
  return (cell) => values.get(plainKey(cell)) ?? null;
}

export const readStatus = vocabulary<BookStatus>({
  finished: 'finished, read, done, complete, completed, have read, yes, y, true, 1, ✓, ✔, ✔️, ✅',
  reading:
    'reading, currently reading, reading now, now reading, current, in progress, started, ongoing, re-reading, paused',
  to_read:
    'to read, want to read, to be read, tbr, unread, not read, not started, not yet, planned, next, wishlist, no, n, false, 0',
});

export const readWay = vocabulary<ReadingWay>({
  alone: 'alone, read alone, independently, independent',
  together: 'together, read together, shared',
  read_aloud: 'read aloud, aloud',
  audiobook: 'audiobook, audio, audio cd, audible audio, listened',
});

/** "4", "3.75", "4/5" or "★★★★". Goodreads writes 0 for a book with no rating. */
export function readStars(cell: string): number | null {
  const figure = /^(\d(?:[.,]\d+)?)(?: ?\/ ?5| stars?)?$/i.exec(cell)?.[1];
  const stars = figure
    ? Math.round(Number(figure.replace(',', '.')))
    : cell.match(/[★⭐*]/g)?.length;
  return stars && stars <= MAX_STARS ? stars : null;
}

/** With all 13 digits still there. */
const EXACT_EXPONENT = /^(9)[.,](\d{12})e\+?12$/i;

/** A spreadsheet takes an ISBN for a number: it drops leading zeros, and may add ".0" or commas. */
export function readIsbnCell(cell: string): string | null {
  const digits = cell
    .replace(EXACT_EXPONENT, '$1$2')
    .replace(/[.,]0{1,2}$/, '')
    .replace(/[.,'](?=\d{3}\b)/g, '');
  // Rounded from 9.78E+12, it can pass the check digit by luck.
  if (/^97[89]\d{3}0{7}$/.test(digits)) return null;
  return readIsbn(/^\d{8,9}$/.test(digits) ? digits.padStart(10, '0') : digits).isbn;
}
