import { bookEndpoints } from '@homeed/shared/api/books';
import { ISBN_PROBLEMS, readIsbn } from '@homeed/shared/books/isbn';
import { route, type Route } from '../http/route';
import { invalid } from '../refusal';
import { importBooks } from '../services/books/importBooks';
import { findTitles } from '../services/books/titles';

export const routes: Route[] = [
  route(bookEndpoints.lookUp, async ({ ctx, caller, params }) => {
    const reading = readIsbn(params.text);
    if (reading.isbn === null) throw invalid(ISBN_PROBLEMS[reading.problem], 'not_an_isbn');
    const { isbn } = reading;
    const known = (await findTitles(ctx.db, caller.familyId, [isbn])).get(isbn);
    return { isbn, title: null, author: null, ...known };
  }),

  route(bookEndpoints.import, async ({ ctx, caller, query, body }) => {
    const { books, skipped, adjusted } = await importBooks(
      ctx,
      caller.familyId,
      query.childId,
      body,
    );
    return {
      imported: books.length,
      skipped: skipped.map(({ row, reason }) => ({ row, reason })),
      adjusted: adjusted.map(({ row, reason }) => ({ row, reason })),
    };
  }),
];
