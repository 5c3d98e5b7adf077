import { finishedOnField, NEEDS_A_TITLE } from '@homeed/shared/records/book';
import { parseInput } from '../../../http/input';
import { invalid } from '../../../refusal';
import { findTitles, nameWaitingBooks } from '../../books/titles';
import type { RecordRules } from '../recordRules';

export const bookRules: RecordRules<'books'> = {
  async beforeSave({ records, current, next }) {
    if (next.finishedOn && next.finishedOn !== current?.finishedOn) {
      parseInput(finishedOnField, next.finishedOn);
    }
    if (next.title) return;
    if (!next.isbn) throw invalid(NEEDS_A_TITLE);
    const known = (await findTitles(records.tx, records.family.id, [next.isbn])).get(next.isbn);
    return known && { title: known.title, author: next.author || known.author };
  },

  async afterSave({ records, current, next }) {
    // A sibling's copy may be waiting for this very title.
    if (next.isbn && next.title && !current?.title) await nameWaitingBooks(records, next.isbn);
  },
};
