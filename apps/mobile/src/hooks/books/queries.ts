import { plainKey } from '@homeed/shared/books/identity';
import type { Book, BookStatus } from '@homeed/shared/records/book';
import type { RecordQuery } from '@/db/recordQuery';
import { useRecordFields, useRecords } from '@/hooks/queries/records';

export const SHELF_ORDERS = ['recent', 'title', 'author'] as const;
export type ShelfOrder = (typeof SHELF_ORDERS)[number];
const MOST_SUGGESTIONS = 6;

export function shelfQuery(
  childId: string,
  status: BookStatus | undefined,
  order: ShelfOrder = 'recent',
): RecordQuery<'books'> {
  const shelf = { childId, where: { status } };
  if (order !== 'recent') return { ...shelf, orderBy: order };
  return status === 'finished' ? { ...shelf, orderBy: 'finishedOn', descending: true } : shelf;
}

/** One for each ISBN that has no title yet, in the order in which they were scanned. */
export function useWaitingBooks(): Book[] | undefined {
  const { data } = useRecords('books', { where: { title: '' }, descending: false });
  return data && [...new Map(data.map((book) => [book.isbn, book])).values()];
}

/** The family's own authors that fit what has been typed, the most recent first. */
export function useAuthorSuggestions(typed: string): string[] {
  const { data = [] } = useRecordFields('books', ['author']);
  const wanted = plainKey(typed);
  return [...new Set(data.flatMap(({ author }) => author || []))]
    .filter((author) => author !== typed && plainKey(author).includes(wanted))
    .slice(0, MOST_SUGGESTIONS);
}
