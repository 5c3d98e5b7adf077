import {
  countTry,
  describeLock,
  secondsLocked,
  type PinLock,
} from '@homeed/shared/lessons/pinLock';
import bcrypt from 'bcryptjs';
import type { Context } from '../../context';
import { conflict, notFound, Refusal } from '../../refusal';
import { startChildSession, type ParentCaller } from '../accounts/sessions';
import { changeRecords } from '../records/changeRecords';

/** Under the family's row lock, so that the count holds across requests and processes. */
function spendTry(
  ctx: Context,
  familyId: string,
  id: string,
): Promise<{ pinHash: string; lock: PinLock }> {
  return changeRecords(ctx, familyId, async ({ tx }) => {
    const child = await tx.child.findFirst({ where: { id, familyId } });
    if (!child) throw notFound('child');
    if (!child.pinHash) throw conflict('A parent needs to set your PIN first.', 'no_pin');
    const before = { tries: child.pinTries, lockedUntil: child.pinLockedUntil?.getTime() ?? null };
    const retryAfterSeconds = secondsLocked(before, Date.now());
    if (retryAfterSeconds > 0)
      throw new Refusal(429, 'locked', describeLock(retryAfterSeconds), { retryAfterSeconds });
    const lock = countTry(before, Date.now());
    await tx.child.update({
      where: { id },
      data: {
        pinTries: lock.tries,
        pinLockedUntil: lock.lockedUntil === null ? null : new Date(lock.lockedUntil),
      },
    });
    return { pinHash: child.pinHash, lock };
  });
}

export async function signInChild(
  ctx: Context,
  caller: ParentCaller,
  childId: string,
  pin: string,
): Promise<string> {
  const { pinHash, lock } = await spendTry(ctx, caller.familyId, childId);
  if (!(await bcrypt.compare(pin, pinHash))) {
    const retryAfterSeconds = secondsLocked(lock, Date.now());
    throw retryAfterSeconds > 0
      ? new Refusal(401, 'wrong_pin', describeLock(retryAfterSeconds), { retryAfterSeconds })
      : new Refusal(401, 'wrong_pin', 'That is not the right PIN. Try again.');
  }
  await ctx.db.child.update({
    where: { id: childId },
    data: { pinTries: 0, pinLockedUntil: null },
  });
  return startChildSession(ctx.db, caller, childId);
}
