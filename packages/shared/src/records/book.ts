import { z } from 'zod';
import { ISBN_PROBLEMS, readIsbn } from '../books/isbn';
import { today } from '../days';
import { dayField, idField, instantField, syncedFields, textField } from './fields';

export const BOOK_STATUSES = ['to_read', 'reading', 'finished'] as const;
export type BookStatus = (typeof BOOK_STATUSES)[number];
export const READING_WAYS = ['alone', 'together', 'read_aloud', 'audiobook'] as const;
export type ReadingWay = (typeof READING_WAYS)[number];

export const MAX_TITLE_CHARACTERS = 300;
export const MAX_AUTHOR_CHARACTERS = 200;
export const MAX_COMMENT_CHARACTERS = 1000;
export const MAX_STARS = 5;
export const NEEDS_A_TITLE = 'A book with no ISBN needs its title.';

/** Takes any usual form, and gives the 13 digits. */
export const isbnField = z
  .string('The ISBN must be text.')
  .max(60, { error: ISBN_PROBLEMS.length, abort: true })
  .overwrite((text) => readIsbn(text).isbn ?? text)
  .superRefine((text, context) => {
    const { problem } = readIsbn(text);
    if (problem) context.addIssue({ code: 'custom', message: ISBN_PROBLEMS[problem] });
  });

/** Checked when a date is set, not when a record is read, since clocks differ. */
export const finishedOnField = dayField.refine(
  (day) => day <= today(),
  'The date finished cannot be in the future.',
);

/** One reading of a book by one child; a re-read is another record. */
export const bookSchema = z.object({
  ...syncedFields,
  childId: idField,
  isbn: isbnField.nullable(),
  /** Empty while a scanned book waits to be named. */
  title: textField('The title', MAX_TITLE_CHARACTERS).trim(),
  author: textField('The author', MAX_AUTHOR_CHARACTERS).trim().nullable(),
  status: z.enum(BOOK_STATUSES),
  finishedOn: dayField.nullable(),
  howRead: z.enum(READING_WAYS).nullable(),
  stars: z.number().int().min(1).max(MAX_STARS).nullable(),
  comment: textField('The comment', MAX_COMMENT_CHARACTERS).nullable(),
  coverKey: idField.nullable(),
  /** The diary moment made from this reading, which may since have been deleted. */
  momentId: idField.nullable(),
  addedAt: instantField,
});
export type Book = z.infer<typeof bookSchema>;
