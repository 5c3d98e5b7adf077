import Papa from 'papaparse';
import type { Book, BookStatus, ReadingWay } from '../records/book';
import { formatIsbn } from './isbn';

const FIELDS = [
  'Title',
  'Author',
  'ISBN',
  'Status',
  'Date finished',
  'How read',
  'Stars',
  'Comment',
];
const STATUS_WORDS: Record<BookStatus, string> = {
  to_read: 'To read',
  reading: 'Reading',
  finished: 'Finished',
};
const WAY_WORDS: Record<ReadingWay, string> = {
  alone: 'Read alone',
  together: 'Read together',
  read_aloud: 'Read aloud',
  audiobook: 'Audiobook',
};
/** Without it, Excel reads the file as Windows-1252. */
const BYTE_ORDER_MARK = '\ufeff';
// Papa's own pattern misses a formula that runs over several lines.
const FORMULA = /^[=+\-@\t\r]/;

/** One row for each reading, which the import reads back. */
export function readingsToCsv(readings: Omit<Book, 'id' | 'version'>[]): string {
  const data = readings.map((book) => [
    book.title,
    book.author,
    // Hyphens stop a spreadsheet from rounding it to 9.78E+12.
    book.isbn && formatIsbn(book.isbn),
    STATUS_WORDS[book.status],
    book.finishedOn,
    book.howRead && WAY_WORDS[book.howRead],
    book.stars,
    book.comment,
  ]);
  // Quoting every cell keeps it whole where a spreadsheet splits at semicolons.
  const csv = Papa.unparse({ fields: FIELDS, data }, { escapeFormulae: FORMULA, quotes: true });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
