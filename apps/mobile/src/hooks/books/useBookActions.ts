import { nextReading, statusChange } from '@homeed/shared/books/readings';
import type { Book, BookStatus } from '@homeed/shared/records/book';
import { showError, showToast } from '@/components/common/toast';
import { haptics } from '@/device/haptics';
import { t } from '@/locales';
import { useSession } from '@/session/useSession';

interface BookActions {
  edit(book: Book, fields: Partial<Book>): Promise<unknown>;
  moveTo(book: Book, status: BookStatus): Promise<unknown>;
  readAgain(book: Book): Promise<Book | void>;
}

/** One-tap changes. A failure is shown, never thrown. */
export function useBookActions(): BookActions {
  const { records } = useSession();
  const edit: BookActions['edit'] = (book, fields) =>
    records.update('books', book.id, fields).catch(showError);
  return {
    edit,
    async moveTo(book, status) {
      if (status === book.status) return;
      if (!(await edit(book, statusChange(status)))) return;
      haptics.tap();
      showToast(t(`books.moved.${status}`), {
        onUndo: () => edit(book, { status: book.status, finishedOn: book.finishedOn }),
      });
    },
    readAgain: (book) => records.create('books', nextReading(book)).catch(showError),
  };
}
