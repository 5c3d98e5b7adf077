import { bookSchema, type Book } from '../../records/book';
import { ALL_WRITES, type KindSpec } from '../kindSpec';

export const books: KindSpec<Book> = {
  path: 'books',
  noun: 'book',
  schema: bookSchema,
  allows: ALL_WRITES,
  defaults: () => ({ title: '', status: 'to_read', addedAt: new Date().toISOString() }),
  media: 'coverKey',
  order: { by: 'addedAt', descending: true },
  searchIn: ['title', 'author', 'isbn'],
};
