import { z } from 'zod';
import { dayField, idField, instantField, syncedFields, textField } from './fields';

export const BOOK_STATUSES = ['to_read', 'reading', 'finished'] as const;
export const READING_WAYS = ['alone', 'together', 'read_aloud', 'audiobook'] as const;

/** One reading of a book by one child; a re-read is another record. */
export const bookSchema = z.object({
  ...syncedFields,
  childId: idField,
  isbn: textField('The ISBN', 40).nullable(),
  /** Empty while a scanned book waits to be named. */
  title: textField('The title', 300).trim(),
  author: textField('The author', 200).trim().nullable(),
  status: z.enum(BOOK_STATUSES),
  finishedOn: dayField.nullable(),
  howRead: z.enum(READING_WAYS).nullable(),
  stars: z.number().int().min(1).max(5).nullable(),
  comment: textField('The comment', 1000).nullable(),
  coverKey: idField.nullable(),
  addedAt: instantField,
});
export type Book = z.infer<typeof bookSchema>;
