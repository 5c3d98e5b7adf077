import { randomInt } from 'node:crypto';
import { CONFIRMATION_CODE_DIGITS } from '@homeed/shared/api/accounts';
import type { User } from '@homeed/shared/records/family';
import type { Context } from '../../context';
import { defineJob } from '../../jobs/job';
import { invalid } from '../../refusal';
import { changeRecords } from '../records/changeRecords';
import { ACCOUNT_LIMITS } from './limits';
import { hashToken } from './secrets';
import type { ParentCaller } from './sessions';

const CODE_HOURS = 24;

const hashCode = (userId: string, code: string): string => hashToken(`${userId}:${code}`);

/** The code is made here, so that it never waits in the queue. */
export const confirmationMailJob = defineJob<{ userId: string }>({
  name: 'confirmation-mail',
  attempts: 8,
  async run({ db, mail }, { userId }) {
    const user = await db.user.findFirst({
      where: { id: userId, emailConfirmed: false, family: { deletedAt: null } },
    });
    if (!user) return;
    const code = String(randomInt(10 ** CONFIRMATION_CODE_DIGITS)).padStart(
      CONFIRMATION_CODE_DIGITS,
      '0',
    );
    const expiresAt = new Date(Date.now() + CODE_HOURS * 3_600_000);
    await db.$transaction([
      db.emailToken.deleteMany({ where: { userId, purpose: 'confirm' } }),
      db.emailToken.create({
        data: { hash: hashCode(userId, code), purpose: 'confirm', userId, expiresAt },
      }),
    ]);
    // Nothing that was typed goes in: the address may be a stranger's.
    await mail.send({
      to: user.email,
      subject: 'Confirm your e-mail address',
      text: [
        `Your code is ${code}`,
        `Type it into Home Education Record, on the Family tab, within ${CODE_HOURS} hours. You can then use this address to sign in if you forget your password.`,
        'If you did not ask for this, ignore it, and give the code to nobody.',
      ].join('\n\n'),
    });
  },
});

export async function confirmByCode(
  ctx: Context,
  { userId, familyId }: ParentCaller,
  code: string,
): Promise<User> {
  await ctx.limits.spend(ACCOUNT_LIMITS.codeGuess, userId);
  return changeRecords(ctx, familyId, async (records) => {
    const user = await records.get('users', userId);
    // The reply to an earlier try may have been lost.
    if (user?.emailConfirmed) return user;
    const { count } = await records.tx.emailToken.deleteMany({
      where: { hash: hashCode(userId, code), purpose: 'confirm', expiresAt: { gt: new Date() } },
    });
    if (count === 0) {
      throw invalid(
        'That code is wrong or has expired. Use the latest e-mail, or ask for another.',
        'wrong_code',
      );
    }
    return records.update('users', userId, { emailConfirmed: true });
  });
}
