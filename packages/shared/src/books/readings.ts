import { today, type Day } from '../days';
import type { Book, BookStatus, ReadingWay } from '../records/book';
import { MAX_NOTE_CHARACTERS } from '../records/moment';

export function statusChange(status: BookStatus): Pick<Book, 'status' | 'finishedOn'> {
  return { status, finishedOn: status === 'finished' ? today() : null };
}

/** A fresh reading of the same book, which leaves the earlier one and its date alone. */
export function nextReading({ childId, isbn, title, author, coverKey }: Book): Partial<Book> {
  return { childId, isbn, title, author, coverKey, status: 'reading' };
}

/** Twelve counts, January first. */
export function countByMonth(year: number, finishedDays: (Day | null)[]): number[] {
  return Array.from({ length: 12 }, (_, index) => {
    const month = `${year}-${String(index + 1).padStart(2, '0')}`;
    return finishedDays.filter((day) => day?.startsWith(month)).length;
  });
}

const WHAT_HAPPENED: Record<ReadingWay | 'unstated', (name: string, book: string) => string> = {
  unstated: (name, book) => `${name} finished the book ${book}.`,
  alone: (name, book) => `${name} finished reading the book ${book} independently.`,
  together: (name, book) => `${name} finished reading the book ${book} together with us.`,
  read_aloud: (name, book) => `${name} finished the book ${book}, which was read aloud.`,
  audiobook: (name, book) => `${name} finished listening to the audiobook of ${book}.`,
};

/** The note for a diary moment. It holds only what the log holds. */
export function describeFinishing(book: Book, firstName: string): string {
  const named = `“${book.title}”${book.author ? ` by ${book.author}` : ''}`;
  const facts = [
    WHAT_HAPPENED[book.howRead ?? 'unstated'](firstName, named),
    ...(book.stars ? [`${firstName} gave it ${book.stars} out of 5 stars.`] : []),
  ].join(' ');
  const withComment = book.comment ? `${facts} ${firstName} said: “${book.comment}”` : facts;
  return withComment.length <= MAX_NOTE_CHARACTERS ? withComment : facts;
}
