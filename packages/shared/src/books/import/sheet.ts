import Papa from 'papaparse';
import { MAX_IMPORT_BYTES } from '../../api/books';
import { findHeader, headingKey, isAboutBooks, type Column, type Header } from './headings';
import { decodeText, tidyCell, withoutPlaceholder } from './text';

export const MAX_IMPORT_ROWS = 20_000;
/** Far more than any export has; it bounds the search for headings. */
const HEADER_SEARCH_CHARACTERS = 100_000;

/** The whole file is refused. The message is for the parent. */
export class UnreadableList extends Error {
  override readonly name = 'UnreadableList';
}

export interface SheetRow {
  /** As a spreadsheet numbers it. */
  row: number;
  cells: Record<Column, string>;
  /** It has cells beyond the headings, so its columns cannot be trusted. */
  overflows: boolean;
}

export const TOO_LARGE = 'That file is over 5 MB. Split it into smaller files and import each.';
const NOT_A_BOOK_LIST =
  'That file is not a book list. It needs a row of headings with “Title”, and any of “Author”, “ISBN”, “Status” and “Date finished”.';
const NOT_CSV =
  'That is not a CSV file. In your spreadsheet choose Save As or Download, then CSV, and import that.';

/** Left round a list that was pasted from a chat. */
const CODE_FENCE = /^```\w*$/;

const COLUMNS: Column[] = [
  ...(['title', 'author', 'isbn13', 'isbn', 'status', 'finished', 'date'] as const),
  ...(['allDates', 'stars', 'comment', 'howRead', 'child'] as const),
];

/** Lines may end in any way, even within one file. */
function withPlainLineEnds(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

function toSheetRow(raw: string[], row: number, { columns, keys }: Header): SheetRow {
  const entries = COLUMNS.map((name) => {
    const cell = tidyCell(raw[columns[name] ?? -1] ?? '');
    return [name, name === 'title' ? cell : withoutPlaceholder(cell)];
  });
  const overflows = raw.slice(keys.length).some((cell) => cell.trim());
  return { row, cells: Object.fromEntries(entries), overflows };
}

/** The rows under a CSV file's headings, without empty ones or repeats of the headings. */
export function readSheet(bytes: Uint8Array): { header: Header; rows: SheetRow[] } {
  if (bytes.length > MAX_IMPORT_BYTES) throw new UnreadableList(TOO_LARGE);
  const text = withPlainLineEnds(decodeText(bytes));
  if (!text.trim()) throw new UnreadableList('That file is empty.');
  const opening = text.slice(0, HEADER_SEARCH_CHARACTERS);
  const header = findHeader(opening);
  if (!header || !isAboutBooks(header)) {
    throw new UnreadableList(opening.includes('\0') ? NOT_CSV : NOT_A_BOOK_LIST);
  }

  const rows: SheetRow[] = [];
  const repeatsHeader = (raw: string[]): boolean =>
    header.keys.every((key, index) => key === headingKey(raw[index] ?? ''));
  let row = 0;
  Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    newline: '\n',
    step({ data: raw, errors }) {
      row += 1;
      // A stray quotation mark swallows the rows after it.
      if (errors.length > 0) {
        throw new UnreadableList(
          `Row ${row} has a quotation mark that is not closed. Remove it, or save the file again from a spreadsheet.`,
        );
      }
      if (row <= header.rowIndex + 1 || !raw.some((cell) => cell.trim())) return;
      if (repeatsHeader(raw) || CODE_FENCE.test(raw.join(''))) return;
      if (rows.push(toSheetRow(raw, row, header)) > MAX_IMPORT_ROWS) {
        throw new UnreadableList(
          'That file has over 20,000 rows. Split it into smaller files and import each.',
        );
      }
    },
  });
  if (rows.length === 0) throw new UnreadableList('That file has headings but no books.');
  return { header, rows };
}
