import { tidyCell } from '@homeed/shared/books/import/text';
import { MAX_AUTHOR_CHARACTERS, MAX_TITLE_CHARACTERS } from '@homeed/shared/records/book';
import { textField } from '@homeed/shared/records/fields';

export interface Edition {
  isbn: string;
  title: string;
  author: string | null;
  authorIds: number[];
}

export interface Author {
  id: number;
  name: string;
}

export type SkipReason =
  'unreadable' | 'no valid ISBN' | 'no title' | 'no name' | 'not an edition or author';

/** What one line of a file holds. */
export type Entry = { editions: Edition[] } | { author: Author } | { skipped: SkipReason };

/** Far longer than any real line. A longer one is skipped without being held whole. */
export const MAX_LINE_CHARACTERS = 2_000_000;

const storable = textField('The text', MAX_TITLE_CHARACTERS);

function fitted(value: unknown, most: number): string {
  return typeof value === 'string' ? storable.parse(tidyCell(value).slice(0, most)) : '';
}

export const asTitle = (value: unknown): string => fitted(value, MAX_TITLE_CHARACTERS);
export const asName = (value: unknown): string => fitted(value, MAX_AUTHOR_CHARACTERS);

export function editionsOf(isbns: (string | null)[], details: Omit<Edition, 'isbn'>): Entry {
  const editions = [...new Set(isbns)].flatMap((isbn) => (isbn ? [{ isbn, ...details }] : []));
  if (editions.length === 0) return { skipped: 'no valid ISBN' };
  return details.title ? { editions } : { skipped: 'no title' };
}
