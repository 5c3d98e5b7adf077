import type { ReactElement } from 'react';
import { BookShelf } from '@/components/books/BookShelf';
import { useSelectedChild } from '@/stores/selectedChild';

export function TodayReading(): ReactElement | null {
  const child = useSelectedChild();
  return child ? <BookShelf childId={child.id} status="reading" /> : null;
}
