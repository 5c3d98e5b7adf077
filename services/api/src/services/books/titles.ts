import type { Db, Transaction } from '@homeed/database/client';
import { MAX_AUTHOR_CHARACTERS } from '@homeed/shared/records/book';
import type { Context } from '../../context';
import { changeRecords, type FamilyRecords } from '../records/changeRecords';

export interface KnownTitle {
  title: string;
  author: string | null;
}

/** Each ISBN's title: from the family's own books, or else from the catalogue. */
export async function findTitles(
  db: Db | Transaction,
  familyId: string,
  isbns: string[],
): Promise<Map<string, KnownTitle>> {
  const rows = await db.$queryRaw<(KnownTitle & { isbn: string })[]>`
    SELECT wanted.isbn, found.title, found.author
    FROM unnest(${isbns}::text[]) AS wanted(isbn), LATERAL (
      (SELECT 1 AS preference, title, author FROM "Book"
       WHERE "familyId" = ${familyId}::uuid AND isbn = wanted.isbn AND title <> ''
       ORDER BY version DESC LIMIT 1)
      UNION ALL
      SELECT 2, title, coalesce(author, (
        SELECT string_agg(name, ', ' ORDER BY array_position("authorIds", id))
        FROM "CatalogueAuthor" WHERE id = ANY("authorIds")))
      FROM "CatalogueEdition" WHERE isbn = wanted.isbn
      ORDER BY 1 LIMIT 1) AS found`;
  return new Map(
    rows.map(({ isbn, title, author }) => [
      isbn,
      { title, author: author?.slice(0, MAX_AUTHOR_CHARACTERS) ?? null },
    ]),
  );
}

/** Gives a title to each of the family's books that has none. What a parent typed stays. */
export async function nameWaitingBooks(records: FamilyRecords, isbn?: string): Promise<number> {
  const waiting = await records.list('books', { title: '', isbn: isbn ?? { not: null } });
  if (waiting.length === 0) return 0;
  const titles = await findTitles(
    records.tx,
    records.family.id,
    waiting.flatMap((book) => book.isbn ?? []),
  );
  let named = 0;
  for (const book of waiting) {
    const known = titles.get(book.isbn ?? '');
    if (!known) continue;
    await records.update('books', book.id, {
      title: known.title,
      author: book.author || known.author,
    });
    named += 1;
  }
  return named;
}

export async function nameEveryWaitingBook(ctx: Context): Promise<number> {
  const families = await ctx.db.book.groupBy({ by: ['familyId'], where: { title: '' } });
  let named = 0;
  for (const { familyId } of families) {
    named += await changeRecords(ctx, familyId, (records) => nameWaitingBooks(records));
  }
  return named;
}
