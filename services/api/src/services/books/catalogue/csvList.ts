import { pipeline, type Readable } from 'node:stream';
import { DELIMITERS, findHeader, type Header } from '@homeed/shared/books/import/headings';
import { decodeText, tidyCell, withoutPlaceholder } from '@homeed/shared/books/import/text';
import { readIsbnCell } from '@homeed/shared/books/import/values';
import { parse } from 'csv-parse';
import { asName, asTitle, editionsOf, MAX_LINE_CHARACTERS, type Entry } from './entries';

type Layout = Pick<Header, 'delimiter' | 'rowIndex' | 'columns'> & { width: number };

/** With no headings, the columns are ISBN, title and author. */
function findLayout(opening: string): Layout {
  const header = findHeader(opening.replace(/\r\n?/g, '\n'));
  const { title, isbn, isbn13 } = header?.columns ?? {};
  if (header && title !== undefined && (isbn ?? isbn13) !== undefined) {
    return { ...header, width: header.keys.length };
  }
  const delimiter = DELIMITERS.find((mark) =>
    readIsbnCell(tidyCell(opening.split(mark, 1)[0] ?? '').replaceAll('"', '')),
  );
  if (delimiter)
    return { delimiter, rowIndex: -1, columns: { isbn: 0, title: 1, author: 2 }, width: 3 };
  throw new Error(
    'It is neither an Open Library dump nor a CSV file with the headings ISBN, Title and Author.',
  );
}

export async function* readCsvList(bytes: Readable, opening: string): AsyncGenerator<Entry> {
  const { delimiter, rowIndex, columns, width } = findLayout(opening);
  // Cells come as bytes, unless a byte-order mark has named their encoding.
  const parser = parse({
    delimiter,
    encoding: null,
    bom: true,
    from: rowIndex + 2,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    max_record_size: MAX_LINE_CHARACTERS,
  });
  // A failure of either stream ends the loop below.
  pipeline(bytes, parser, () => undefined);
  for await (const record of parser as AsyncIterable<(string | Uint8Array)[]>) {
    const cells = record.map((cell) =>
      tidyCell(typeof cell === 'string' ? cell : decodeText(cell)),
    );
    if (!cells.some(Boolean)) continue;
    const at = (index = -1): string => cells[index] ?? '';
    yield cells.slice(width).some(Boolean)
      ? { skipped: 'unreadable' }
      : editionsOf([readIsbnCell(at(columns.isbn13)), readIsbnCell(at(columns.isbn))], {
          title: asTitle(at(columns.title)),
          author: asName(withoutPlaceholder(at(columns.author))) || null,
          authorIds: [],
        });
  }
}
