import { SIGN_IN_LINK_KEY, SIGN_IN_LINK_MINUTES, type SignedIn } from '@homeed/shared/api/accounts';
import type { Context } from '../../context';
import { defineJob } from '../../jobs/job';
import { Refusal } from '../../refusal';
import { ACCOUNT_LIMITS } from './limits';
import { hashPassword } from './passwords';
import { hashToken, newToken } from './secrets';
import { replacePassword } from './signIn';
import { signInAs } from './signedIn';

export const signInLinkMailJob = defineJob<{ userId: string | null }>({
  name: 'sign-in-link-mail',
  attempts: 6,
  async run({ db, mail, baseUrl }, { userId }) {
    const user = userId && (await db.user.findUnique({ where: { id: userId } }));
    if (!user) return;
    const token = newToken();
    const expiresAt = new Date(Date.now() + SIGN_IN_LINK_MINUTES * 60_000);
    await db.emailToken.create({
      data: { hash: hashToken(token), purpose: 'sign_in', userId: user.id, expiresAt },
    });
    // A browser sends the fragment to nobody, so it stays out of proxies' logs.
    const fragment = `#${SIGN_IN_LINK_KEY}=${token}`;
    await mail.send({
      to: user.email,
      subject: 'Your sign-in link',
      text: [
        `To sign in to Home Education Record, open this link:\n${baseUrl}/${fragment}`,
        `The link works once, for ${SIGN_IN_LINK_MINUTES} minutes, and lets you choose a new password. If you did not ask for it, ignore it.`,
      ].join('\n\n'),
    });
  },
});

export async function sendSignInLink(ctx: Context, email: string): Promise<void> {
  await ctx.limits.spend(ACCOUNT_LIMITS.link, email);
  const user = await ctx.db.user.findFirst({
    where: { email, emailConfirmed: true, family: { deletedAt: null } },
  });
  // Queued even for a stranger, so that timing does not show which addresses are known.
  await ctx.jobs.add(signInLinkMailJob, { userId: user?.id ?? null });
}

const linkExpired = (): Refusal =>
  new Refusal(401, 'link_expired', 'That link has been used or has expired. Ask for a new one.');

export async function signInByLink(
  ctx: Context,
  token: string,
  newPassword?: string,
): Promise<SignedIn> {
  const where = {
    hash: hashToken(token),
    purpose: 'sign_in',
    expiresAt: { gt: new Date() },
    user: { family: { deletedAt: null } },
  } as const;
  const link = await ctx.db.emailToken.findFirst({ where });
  if (!link) throw linkExpired();
  const passwordHash = newPassword && (await hashPassword(newPassword));

  const signedIn = await ctx.db.$transaction(async (tx) => {
    const { count } = await tx.emailToken.deleteMany({ where: { hash: link.hash } });
    if (count === 0) throw linkExpired();
    if (passwordHash) await replacePassword(tx, link.userId, passwordHash);
    return signInAs(tx, link.userId);
  });
  await ctx.limits.reset(ACCOUNT_LIMITS.password, signedIn.user.email);
  return signedIn;
}
