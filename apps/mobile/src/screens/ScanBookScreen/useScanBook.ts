import { ISBN_PROBLEMS } from '@homeed/shared/books/isbn';
import type { BookName } from '@homeed/shared/books/identity';
import { statusChange } from '@homeed/shared/books/readings';
import { FrameAgreement, type Frame } from '@homeed/shared/books/scanning';
import type { Book, BookStatus } from '@homeed/shared/records/book';
import { useState } from 'react';
import { showError } from '@/components/common/toast';
import { haptics } from '@/device/haptics';
import { useSession } from '@/session/useSession';
import { useSelectedChild } from '@/stores/selectedChild';

/** Carried from one book to the next. */
export interface Destination {
  childIds: string[];
  status: BookStatus;
}

export interface ScanBook {
  /** The book under review; its ISBN is null when it is being typed. */
  review: { isbn: string | null } | null;
  /** Why the last code was not a book. */
  remark: string | null;
  /** What each save added, the latest first. */
  batch: [Book, ...Book[]][];
  destination: Destination;
  setDestination(destination: Destination): void;
  nameLater: boolean;
  setNameLater(on: boolean): void;
  onFrame(frame: Frame): void;
  startTyping(): void;
  add(name: BookName, to: Destination): Promise<void>;
  endReview(): void;
  undoLast(): Promise<void>;
}

export function useScanBook(): ScanBook {
  const { records } = useSession();
  const child = useSelectedChild();
  const [frames] = useState(() => new FrameAgreement());
  const [review, setReview] = useState<ScanBook['review']>(null);
  const [remark, setRemark] = useState<string | null>(null);
  const [batch, setBatch] = useState<ScanBook['batch']>([]);
  const [nameLater, setNameLater] = useState(false);
  const [destination, setDestination] = useState<Destination>({
    childIds: child ? [child.id] : [],
    status: 'to_read',
  });

  const add: ScanBook['add'] = async (name, { childIds, status }) => {
    const saves = childIds.map((childId) => ({
      fields: { ...name, childId, ...statusChange(status) },
    }));
    const [first, ...rest] = await records.saveMany('books', saves);
    if (first) setBatch((earlier) => [[first, ...rest], ...earlier]);
  };

  function startReview(isbn: string | null): void {
    frames.pause();
    setRemark(null);
    setReview({ isbn });
  }

  /** The server names it if its catalogue can. A book that all of them have needs a decision. */
  async function addUnseen(isbn: string): Promise<void> {
    setRemark(null);
    const copies = await records.list('books', { where: { isbn } });
    const childIds = destination.childIds.filter(
      (id) => !copies.some((copy) => copy.childId === id),
    );
    if (childIds.length === 0) return startReview(isbn);
    const { title = '', author = null } = copies.find((copy) => copy.title) ?? {};
    await add({ isbn, title, author }, { ...destination, childIds });
  }

  return {
    review,
    remark,
    batch,
    destination,
    setDestination,
    nameLater,
    setNameLater,
    add,
    startTyping: () => startReview(null),
    onFrame(frame) {
      const reading = frames.see(frame, Date.now());
      if (!reading) return;
      if (reading.isbn === null) {
        haptics.warning();
        return setRemark(ISBN_PROBLEMS[reading.problem]);
      }
      haptics.success();
      if (nameLater) addUnseen(reading.isbn).catch(showError);
      else startReview(reading.isbn);
    },
    endReview() {
      frames.resume(Date.now(), review?.isbn ?? null);
      setReview(null);
    },
    async undoLast() {
      const [last] = batch;
      if (!last) return;
      await records.removeMany(
        'books',
        last.map(({ id }) => id),
      );
      setBatch((all) => all.filter((entry) => entry !== last));
    },
  };
}
