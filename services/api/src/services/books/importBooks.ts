import { randomUUID } from 'node:crypto';
import {
  planImport,
  readBookList,
  type ImportPlan,
  type ListedRow,
} from '@homeed/shared/books/import/plan';
import { UnreadableList } from '@homeed/shared/books/import/sheet';
import type { Context } from '../../context';
import { invalid, notFound } from '../../refusal';
import { requireNotLapsed } from '../lapse';
import { changeRecords } from '../records/changeRecords';
import { nameWaitingBooks } from './titles';

const BOOKS_PER_INSERT = 500;

function readOrRefuse(bytes: Uint8Array): ListedRow[] {
  try {
    return readBookList(bytes);
  } catch (error) {
    throw error instanceof UnreadableList ? invalid(error.message, 'unreadable_list') : error;
  }
}

/** All or nothing, and under the family's lock, so a file sent twice at once is added once. */
export async function importBooks(
  ctx: Context,
  familyId: string,
  childId: string,
  bytes: Uint8Array,
): Promise<ImportPlan> {
  if ((await ctx.db.child.count({ where: { id: childId, familyId } })) === 0)
    throw notFound('child');
  const list = readOrRefuse(bytes);
  return changeRecords(ctx, familyId, async (records) => {
    const children = await records.list('children');
    if (!children.some(({ id }) => id === childId)) throw notFound('child');
    requireNotLapsed(records.family);
    const plan = planImport(list, {
      childId,
      children,
      log: await records.list('books', { childId }),
    });
    for (let start = 0; start < plan.books.length; start += BOOKS_PER_INSERT) {
      const batch = plan.books.slice(start, start + BOOKS_PER_INSERT);
      await records.createMany(
        'books',
        batch.map((book) => ({ ...book, id: randomUUID() })),
      );
    }
    await nameWaitingBooks(records);
    return plan;
  });
}
