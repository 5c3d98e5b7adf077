import type { Book } from '../../records/book';
import type { Child } from '../../records/family';
import { BookIndex, plainKey, type BookName } from '../identity';
import { monthFirstExample } from './dates';
import { readRow, statusAndDate, type ListedReading, type ListTraits, type RowResult } from './row';
import { readSheet } from './sheet';

/** A row that has been read, but not yet set against any child's log. */
export interface ListedRow {
  row: number;
  title: string;
  /** Who the list says read it. */
  reader: string;
  result: RowResult;
}

export interface RowRemark {
  row: number;
  title: string;
  reason: string;
}

export interface ImportPlan {
  books: Omit<Book, 'id' | 'version'>[];
  skipped: RowRemark[];
  /** Rows that come in without something that they held. */
  adjusted: RowRemark[];
}

interface Destination {
  childId: string;
  children: Pick<Child, 'id' | 'name'>[];
  /** That child's readings. */
  log: (BookName & Pick<Book, 'finishedOn'>)[];
}

const READING_SITE_HEADINGS = ['exclusiveshelf', 'lastdateread'];

/** Throws `UnreadableList` if the file as a whole cannot be used. */
export function readBookList(bytes: Uint8Array): ListedRow[] {
  const { header, rows } = readSheet(bytes);
  const traits: ListTraits = {
    fromReadingSite: header.keys.some((key) => READING_SITE_HEADINGS.includes(key)),
    monthFirst: monthFirstExample(rows.map(({ cells }) => statusAndDate(cells)[1])),
  };
  return rows.map((row) => ({
    row: row.row,
    title: row.cells.title,
    reader: row.cells.child,
    result: readRow(row, traits),
  }));
}

/** One spreadsheet often serves a whole family, with a column that says who read what. */
function isSiblings(reader: string, { childId, children }: Destination): boolean {
  const words = reader.split(/[\s,&/+;]+/).map(plainKey);
  const named = children.filter(({ name }) => words.includes(plainKey(name.split(' ')[0] ?? name)));
  return named.length > 0 && !named.some(({ id }) => id === childId);
}

/** What importing the list would add. Planning it again afterwards adds nothing. */
export function planImport(list: ListedRow[], destination: Destination): ImportPlan {
  const logged = new BookIndex<true>();
  for (const book of destination.log) {
    // A row with no date matches any reading, since the book may have moved shelves.
    logged.add(book, true);
    if (book.finishedOn) logged.add(book, true, book.finishedOn);
  }
  const listed = new BookIndex<number>();
  const scopeOf = ({ status, finishedOn }: ListedReading): string => finishedOn ?? status;
  const plan: ImportPlan = { books: [], skipped: [], adjusted: [] };
  const nowMs = Date.now();

  for (const { row, title, reader, result } of list) {
    const skip = (reason: string): unknown => plan.skipped.push({ row, title, reason });
    if ('skip' in result) {
      skip(result.skip);
      continue;
    }
    const unlogged = result.readings.filter((one) => !logged.find(one, one.finishedOn ?? ''));
    const earlierRows = unlogged.map((one) => listed.find(one, scopeOf(one)));
    const fresh = unlogged.filter((_, index) => earlierRows[index] === undefined);
    if (isSiblings(reader, destination)) skip(`It is listed under ${reader.slice(0, 80)}.`);
    else if (unlogged.length === 0) skip('It is already on the log.');
    else if (fresh.length === 0) skip(`It repeats row ${earlierRows[0]}.`);
    else {
      for (const reading of fresh) {
        listed.add(reading, row, scopeOf(reading));
        // Newest first is then the file's own order.
        const addedAt = new Date(nowMs - plan.books.length).toISOString();
        const { childId } = destination;
        plan.books.push({ ...reading, childId, coverKey: null, momentId: null, addedAt });
      }
      plan.adjusted.push(...result.remarks.map((reason) => ({ row, title, reason })));
    }
  }
  return plan;
}
