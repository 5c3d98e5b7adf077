import { formatDay, today, type Day } from '../../days';
import { bookSchema, MAX_COMMENT_CHARACTERS, type Book } from '../../records/book';
import { lacksDay, orderOf, rangeEnds, readDate } from './dates';
import type { SheetRow } from './sheet';
import { readIsbnCell, readStars, readStatus, readWay } from './values';

type Progress = Pick<Book, 'status' | 'finishedOn'>;
export type ListedReading = Progress &
  Pick<Book, 'isbn' | 'title' | 'author' | 'howRead' | 'stars' | 'comment'>;

export interface ListTraits {
  /** Goodreads and StoryGraph keep the last date on a book that is being read again. */
  fromReadingSite: boolean;
  /** A date in the list that can only be American. */
  monthFirst: string | undefined;
}

export type RowResult = { skip: string } | { readings: ListedReading[]; remarks: string[] };

const nameSchema = bookSchema.pick({ title: true, author: true });
const SUMMARY = /^(?:grand )?totals?(?: books)?(?: read)?:?(?: \d+)?$/i;

const quoted = (cell: string): string => `“${cell.length > 40 ? `${cell.slice(0, 40)}…` : cell}”`;

/** A column headed "Read" or "Finished" may hold ticks or dates. */
export function statusAndDate({ status, finished, date }: SheetRow['cells']): [string, string] {
  if (!finished && readDate(status)) return ['', status];
  if (readStatus(finished)) return [status || finished, date];
  const isFinished = !status || readStatus(status) === 'finished';
  return [status, finished || (isFinished ? date : '')];
}

function dateProblem(cell: string, day: Day | null, { monthFirst }: ListTraits): string | null {
  const order = orderOf(cell);
  if (order === 'us') return `${quoted(cell)} has the month first. Write it as day/month/year.`;
  if (order === 'either' && monthFirst) {
    return `${quoted(cell)} may have the month first, as ${quoted(monthFirst)} does. Write the dates as day/month/year.`;
  }
  if (day) return day > today() ? `The date finished, ${formatDay(day)}, is in the future.` : null;
  if (!cell || lacksDay(cell)) return null;
  return `${quoted(cell)} is not a date. Write it as day/month/year, or leave it empty.`;
}

/** One entry for each reading that the row records, the latest first. */
function readProgress(
  { cells }: SheetRow,
  traits: ListTraits,
  remarks: string[],
): Progress[] | string {
  const [statusCell, dateCell] = statusAndDate(cells);
  const day = readDate(dateCell);
  const problem = dateProblem(dateCell, day, traits);
  if (problem) return problem;

  const stated = readStatus(statusCell);
  const status = stated ?? (dateCell && !statusCell ? 'finished' : 'to_read');
  if (statusCell && !stated)
    remarks.push(`${quoted(statusCell)} is not a shelf here, so it is under To read.`);
  if (dateCell && !day) remarks.push(`${quoted(dateCell)} has no day, so no date is kept.`);

  const finishedBefore = status === 'finished' || (traits.fromReadingSite && stated !== null);
  if (day && !finishedBefore)
    remarks.push('It is not marked as finished, so its date is left out.');
  const days = finishedBefore ? [...new Set([day ?? [], rangeEnds(cells.allDates)].flat())] : [];
  const dated = days
    .filter((one) => one <= today() && (status === 'finished' || (day !== null && one <= day)))
    .map((finishedOn): Progress => ({ status: 'finished', finishedOn }));
  return status === 'finished' && dated.length > 0
    ? dated
    : [{ status, finishedOn: null }, ...dated];
}

export function readRow(row: SheetRow, traits: ListTraits): RowResult {
  const { cells } = row;
  if (row.overflows) {
    return {
      skip: 'It has more cells than there are headings. A title with a comma needs quotation marks round it.',
    };
  }
  const isbn = readIsbnCell(cells.isbn13) ?? readIsbnCell(cells.isbn);
  if (!cells.title && !isbn) return { skip: 'It has no title, and no ISBN that can be read.' };
  if (SUMMARY.test(cells.title) && !isbn && !/\D/.test(cells.author))
    return { skip: 'It is a total, not a book.' };
  const name = nameSchema.safeParse({ title: cells.title, author: cells.author || null });
  if (!name.success) return { skip: name.error.issues[0]?.message ?? name.error.message };

  const remarks: string[] = [];
  const isbnCell = cells.isbn13 || cells.isbn;
  if (isbnCell && !isbn)
    remarks.push(`${quoted(isbnCell)} is not a whole ISBN, so the book is kept without it.`);
  const progress = readProgress(row, traits, remarks);
  if (typeof progress === 'string') return { skip: progress };

  const comment = bookSchema.shape.comment.safeParse(
    cells.comment.replace(/<br ?\/?>/g, '\n') || null,
  );
  if (!comment.success)
    remarks.push(
      `Its comment is over ${MAX_COMMENT_CHARACTERS.toLocaleString('en-GB')} characters, so it is left out.`,
    );
  const readings = progress.map((one, index) => ({
    ...name.data,
    ...one,
    isbn,
    howRead: readWay(cells.howRead),
    stars: index === 0 ? readStars(cells.stars) : null,
    comment: index === 0 ? (comment.data ?? null) : null,
  }));
  return { readings, remarks };
}
