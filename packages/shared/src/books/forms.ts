import { z } from 'zod';
import { bookSchema, finishedOnField, isbnField, NEEDS_A_TITLE } from '../records/book';
import { idField } from '../records/fields';

const blankAsNull = z.string().transform((text) => text.trim() || null);
const { title, author, status, comment } = bookSchema.shape;

export const bookNameForm = z
  .object({
    isbn: blankAsNull.pipe(isbnField.nullable()),
    title,
    author: blankAsNull.pipe(author),
  })
  .refine((book) => book.isbn !== null || book.title !== '', {
    path: ['title'],
    error: NEEDS_A_TITLE,
  });

export const newBookForm = bookNameForm.safeExtend({
  childIds: z.array(idField).min(1, 'Choose at least one child.'),
  status,
});

export const namingForm = bookNameForm.safeExtend({ title: title.min(1, 'The title is needed.') });
export const finishedOnForm = z.object({
  finishedOn: blankAsNull.pipe(finishedOnField.nullable()),
});
export const commentForm = z.object({ comment: blankAsNull.pipe(comment) });
