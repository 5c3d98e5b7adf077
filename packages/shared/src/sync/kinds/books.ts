import { statusChange } from '../../books/readings';
import { bookSchema, type Book } from '../../records/book';
import { ALL_WRITES, type Change, type KindSpec } from '../kindSpec';

/** Only a finished reading has a date. */
function keepDateWithStatus(before: Book, _merged: Book, change: Change<Book>): Partial<Book> {
  const { status, finishedOn } = change.fields;
  if (!status) return finishedOn ? { status: 'finished' } : {};
  if (status !== 'finished') return { finishedOn: null };
  // A phone, which says what it saw, sends its own date: the change may be days old on arrival.
  const needsDate = before.status !== 'finished' && finishedOn === undefined && !change.seen;
  return needsDate ? statusChange(status) : {};
}

export const books: KindSpec<Book> = {
  path: 'books',
  noun: 'book',
  schema: bookSchema,
  allows: ALL_WRITES,
  defaults: () => ({ title: '', status: 'to_read', addedAt: new Date().toISOString() }),
  media: 'coverKey',
  guards: ({ status }) => (status ? ['status'] : []),
  afterEdit: keepDateWithStatus,
  order: { by: 'addedAt', descending: true },
  searchIn: ['title', 'author', 'isbn'],
};
