import Papa from 'papaparse';
import { plainKey } from '../identity';
import { tidyCell } from './text';

/** Everyday headings for each column, the most telling first. */
const HEADINGS = {
  title:
    'title, book title, title of book, book name, name of book, book, books, titles, book read, books read, name',
  author: 'author, authors, author name, book author, written by, writer, by, author l-f',
  isbn13: 'isbn13, ean, ean13, barcode',
  isbn: 'isbn, isbn/uid, isbn number, isbn no, isbn code, isbn10, isbns',
  status:
    'exclusive shelf, read status, reading status, status, shelf, progress, state, read, have read, done',
  finished:
    'date finished, finished on, finish date, finished date, date read, last date read, read on, read date, date completed, completed on, completed date, completion date, end date, date ended, when finished, when read, finished, completed',
  /** Might be the day that a book was started or borrowed. */
  date: 'date, when',
  allDates: 'dates read',
  stars: 'my rating, star rating, stars, rating',
  comment: 'comment, comments, my review, review',
  howRead: 'how read, how it was read, format, binding',
  child: 'child, child name, childs name, reader, read by, who, pupil, student, name',
};
export type Column = keyof typeof HEADINGS;
export type Columns = Partial<Record<Column, number>>;

const keysIn = (list: string): string[] => list.split(', ').map(plainKey);
const COLUMN_KEYS = Object.entries(HEADINGS).map(([name, list]) => [name, keysIn(list)] as const);
/** Not imported, but at home in a list of books. */
const BYSTANDERS = keysIn(
  'no, number, id, notes, note, pages, genre, series, level, publisher, illustrator, subject, started, date started, start date, date added',
);

export interface Header {
  delimiter: string;
  /** Counted from 0. */
  rowIndex: number;
  columns: Columns;
  /** As `headingKey` gives them. */
  keys: string[];
}

export const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_SEARCHED = 50;

/** "Date finished (dd/mm/yy)" and "DATE_FINISHED" are one heading. */
export const headingKey = (cell: string): string =>
  plainKey(tidyCell(cell).replace(/\([^()]*\)$/, ''));

function columnsIn(keys: string[]): Columns {
  const columns: Columns = {};
  const taken = new Set<number>();
  for (const [name, known] of COLUMN_KEYS) {
    const index = known.map((key) => keys.indexOf(key)).find((at) => at >= 0 && !taken.has(at));
    if (index === undefined) continue;
    columns[name as Column] = index;
    taken.add(index);
  }
  return columns;
}

/** The row, and the delimiter, that give the most known headings. Titles may stand above it. */
export function findHeader(text: string): Header | null {
  let best: Header | null = null;
  let bestCount = 0;
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: ROWS_SEARCHED });
    for (const [rowIndex, cells] of data.entries()) {
      const keys = cells.map(headingKey);
      const columns = columnsIn(keys);
      const count = Object.keys(columns).length;
      if (count <= bestCount || (columns.title ?? columns.isbn13 ?? columns.isbn) === undefined) {
        continue;
      }
      best = { delimiter, rowIndex, columns, keys };
      bestCount = count;
    }
  }
  return best;
}

/** Lists of contacts, films and jobs have a "Title" too, and a shop's stock has a "Barcode". */
export function isAboutBooks({ columns, keys }: Header): boolean {
  if (keys.some((key) => key.startsWith('isbn'))) return true;
  const title = keys[columns.title ?? -1];
  if (!title) return false;
  if (columns.author !== undefined || title.includes('book')) return true;
  const known = new Set(Object.values(columns));
  return (
    title !== 'name' &&
    (/read|finish/.test(keys[columns.finished ?? -1] ?? '') ||
      keys.every((key, index) => !key || known.has(index) || BYSTANDERS.includes(key)))
  );
}
