import type { Transaction } from '@homeed/database/client';
import type { SignedIn } from '@homeed/shared/api/accounts';
import type { Context } from '../../context';
import { forbidden, Refusal } from '../../refusal';
import { ACCOUNT_LIMITS } from './limits';
import { passwordMatches } from './passwords';
import { endSessionsOf } from './sessions';
import { signInAs } from './signedIn';

export async function signInByPassword(
  { db, limits }: Context,
  email: string,
  password: string,
): Promise<SignedIn> {
  // Counted before it is checked, so that guesses sent at once are counted too.
  await limits.spend(ACCOUNT_LIMITS.password, email);
  const user = await db.user.findFirst({ where: { email, family: { deletedAt: null } } });
  if (!(await passwordMatches(password, user?.passwordHash)) || !user) {
    throw new Refusal(401, 'wrong_password', 'That e-mail address and password do not match.');
  }
  await limits.reset(ACCOUNT_LIMITS.password, email);
  return signInAs(db, user.id);
}

/** Has a signed-in parent prove that it is them at the phone. */
export async function requirePassword(
  { db, limits }: Context,
  userId: string,
  password: string,
): Promise<void> {
  await limits.spend(ACCOUNT_LIMITS.recheck, userId);
  const user = await db.user.findUnique({ where: { id: userId } });
  if (!(await passwordMatches(password, user?.passwordHash))) {
    throw forbidden('That is not your password.', 'wrong_password');
  }
  await limits.reset(ACCOUNT_LIMITS.recheck, userId);
}

/** Also ends every other way in: other sessions, and links not yet used. */
export async function replacePassword(
  tx: Transaction,
  userId: string,
  passwordHash: string,
  keepSessionId?: string,
): Promise<void> {
  await tx.user.update({ where: { id: userId }, data: { passwordHash } });
  await tx.emailToken.deleteMany({ where: { userId, purpose: 'sign_in' } });
  await endSessionsOf(tx, userId, keepSessionId);
}
