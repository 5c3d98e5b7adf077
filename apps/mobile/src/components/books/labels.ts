import { formatDay } from '@homeed/shared/days';
import { BOOK_STATUSES, type Book, type BookStatus } from '@homeed/shared/records/book';
import { t } from '@/locales';

export function statusOptions(): { value: BookStatus; label: string }[] {
  return BOOK_STATUSES.map((value) => ({ value, label: t(`books.statuses.${value}`) }));
}

/** "Reading", or "Finished 3 Mar 2027". */
export function describeProgress({
  status,
  finishedOn,
}: Pick<Book, 'status' | 'finishedOn'>): string {
  return finishedOn
    ? t('books.page.finishedDay', { day: formatDay(finishedOn) })
    : t(`books.statuses.${status}`);
}
