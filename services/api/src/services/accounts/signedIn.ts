import type { Transaction } from '@homeed/database/client';
import type { SignedIn } from '@homeed/shared/api/accounts';
import { toRecord } from '../records/rows';
import { startParentSession } from './sessions';

/** Starts a session, and gives the reply that every way of signing in shares. */
export async function signInAs(db: Transaction, userId: string): Promise<SignedIn> {
  const user = await db.user.findUniqueOrThrow({
    where: { id: userId },
    include: { family: { include: { children: { orderBy: { dateOfBirth: 'asc' } } } } },
  });
  return {
    token: await startParentSession(db, userId),
    user: toRecord('users', user),
    family: toRecord('families', user.family),
    children: user.family.children.map((child) => toRecord('children', child)),
  };
}
