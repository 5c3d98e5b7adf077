import type { Readable } from 'node:stream';
import { readIsbn } from '@homeed/shared/books/isbn';
import { asName, asTitle, editionsOf, MAX_LINE_CHARACTERS, type Entry } from './entries';

const AUTHOR_KEY = /\/OL(\d{1,9})A$/;
const MOST_AUTHORS = 3;

const listOf = (value: unknown): unknown[] => (Array.isArray(value) ? value : []);
const textOf = (value: unknown): string => (typeof value === 'string' ? value : '');
const authorId = (key: unknown): number => Number(AUTHOR_KEY.exec(textOf(key))?.[1] ?? 0);

function parseRecord(json: string): Record<string, unknown> | null {
  try {
    return JSON.parse(json) as Record<string, unknown> | null;
  } catch {
    return null;
  }
}

/** A line is type, key, revision, time and JSON, with tabs between. */
function readLine(line: string): Entry {
  const [type = '', key, , , json] = line.split('\t');
  if (!json || !type.startsWith('/type/')) return { skipped: 'unreadable' };
  if (type !== '/type/edition' && type !== '/type/author')
    return { skipped: 'not an edition or author' };
  const record = parseRecord(json);
  if (!record) return { skipped: 'unreadable' };

  if (type === '/type/author') {
    const author = { id: authorId(key), name: asName(record.name ?? record.personal_name) };
    if (!author.id) return { skipped: 'unreadable' };
    return author.name ? { author } : { skipped: 'no name' };
  }
  const title = asTitle(record.title);
  const isbns = [...listOf(record.isbn_13), ...listOf(record.isbn_10)];
  return editionsOf(
    // Cataloguers add remarks, as in "0140449337 (pbk.)".
    isbns.map((text) => readIsbn(textOf(text).split(/[(:]/)[0] ?? '').isbn),
    {
      title:
        title && record.title_prefix ? asTitle(`${asTitle(record.title_prefix)} ${title}`) : title,
      author: null,
      authorIds: listOf(record.authors)
        .map((author) => authorId((author as { key?: unknown } | null)?.key))
        .filter(Boolean)
        .slice(0, MOST_AUTHORS),
    },
  );
}

export async function* readOpenLibrary(bytes: Readable): AsyncGenerator<Entry> {
  let unfinished = '';
  for await (const chunk of bytes.setEncoding('utf8')) {
    const lines = `${unfinished}${chunk}`.split('\n');
    unfinished = (lines.pop() ?? '').slice(0, MAX_LINE_CHARACTERS);
    for (const line of lines) if (line.trim()) yield readLine(line.trim());
  }
  if (unfinished.trim()) yield readLine(unfinished.trim());
}
