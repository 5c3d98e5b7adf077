import { BookScreen } from '@/screens/BookScreen';
import { BookshelfScreen } from '@/screens/BookshelfScreen';
import { ImportBooksScreen } from '@/screens/ImportBooksScreen';
import { NameBooksScreen } from '@/screens/NameBooksScreen';
import { ScanBookScreen } from '@/screens/ScanBookScreen';
import type { ScreenTable } from '../screenTable';

export type BooksParams = {
  Book: { id: string };
  Bookshelf: { status?: string } | undefined;
  ScanBook: undefined;
  NameBooks: undefined;
  ImportBooks: undefined;
};

export const booksScreens: ScreenTable<BooksParams> = {
  Book: { component: BookScreen },
  Bookshelf: { component: BookshelfScreen },
  ScanBook: { component: ScanBookScreen },
  NameBooks: { component: NameBooksScreen },
  ImportBooks: { component: ImportBooksScreen },
};
