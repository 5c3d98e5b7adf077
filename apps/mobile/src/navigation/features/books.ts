import type { ScreenTable } from '../screenTable';

export type BooksParams = {
  Book: { id: string };
  ScanBook: undefined;
};

export const booksScreens: ScreenTable<BooksParams> = {};
