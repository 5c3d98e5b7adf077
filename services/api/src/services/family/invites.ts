import { randomInt, randomUUID } from 'node:crypto';
import {
  isUniqueViolation,
  type Db,
  type Invite as InviteRow,
  type Transaction,
} from '@homeed/database/client';
import type { SignedIn } from '@homeed/shared/api/accounts';
import { INVITE_DAYS, type acceptInvite, type Invite } from '@homeed/shared/api/family';
import type { z } from 'zod';
import type { Context } from '../../context';
import { defineJob } from '../../jobs/job';
import { conflict, invalid } from '../../refusal';
import { confirmationMailJob } from '../accounts/confirmation';
import { emailTaken } from '../accounts/families';
import { hashPassword } from '../accounts/passwords';
import { signInAs } from '../accounts/signedIn';
import { changeRecords } from '../records/changeRecords';

// Twelve of these are 59 bits, and none looks like another.
const CODE_CHARACTERS = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 12;
const INVITES_SENT = {
  name: 'invite',
  tries: 10,
  seconds: 86_400,
  message: 'You can send 10 invites a day. Try again tomorrow.',
};

const asCode = (typed: string): string =>
  typed
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .replace(/(.{4})(?=.)/g, '$1-');
const newCode = (): string =>
  asCode(
    Array.from(
      { length: CODE_LENGTH },
      () => CODE_CHARACTERS[randomInt(CODE_CHARACTERS.length)],
    ).join(''),
  );
const stillOpen = (): { state: 'pending'; expiresAt: { gt: Date } } => ({
  state: 'pending',
  expiresAt: { gt: new Date() },
});

export function toInvite({ id, familyId, email, code, expiresAt, state }: InviteRow): Invite {
  const ranOut = state === 'pending' && expiresAt.getTime() <= Date.now();
  return {
    id,
    familyId,
    email,
    code,
    expiresAt: expiresAt.toISOString(),
    state: ranOut ? 'expired' : state,
  };
}

async function requireNoPartner(tx: Transaction, familyId: string): Promise<void> {
  if (await tx.user.count({ where: { familyId, role: 'partner' } })) {
    throw conflict('A family can have one partner, and this one has.', 'partner_exists');
  }
}

export const inviteMailJob = defineJob<{ inviteId: string }>({
  name: 'invite-mail',
  attempts: 8,
  async run({ db, mail, baseUrl }, { inviteId }) {
    const invite = await db.invite.findFirst({
      where: { id: inviteId, ...stillOpen(), family: { deletedAt: null } },
    });
    if (!invite) return;
    // No names go in: a mistyped address is a stranger's.
    await mail.send({
      to: invite.email,
      subject: 'You are invited to share a home education record',
      text: [
        `Your invite code is ${invite.code}`,
        `Open Home Education Record (${baseUrl}), choose "Join a family", and enter the code with this e-mail address. It works once, for ${INVITE_DAYS} days.`,
        'If you were not expecting this, ignore it.',
      ].join('\n\n'),
    });
  },
});

export async function pendingInvite(db: Db, familyId: string): Promise<Invite | null> {
  const row = await db.invite.findFirst({ where: { familyId, ...stillOpen() } });
  return row && toInvite(row);
}

export async function withdrawInvites(db: Transaction, familyId: string): Promise<void> {
  await db.invite.updateMany({ where: { familyId, state: 'pending' }, data: { state: 'expired' } });
}

export async function invitePartner(
  ctx: Context,
  familyId: string,
  email: string,
): Promise<Invite> {
  await ctx.limits.spend(INVITES_SENT, familyId);
  const row = await changeRecords(ctx, familyId, async ({ tx }) => {
    await requireNoPartner(tx, familyId);
    if (await tx.user.count({ where: { familyId, email } }))
      throw invalid('That is your own address. Enter your partner’s.');
    await withdrawInvites(tx, familyId);
    const expiresAt = new Date(Date.now() + INVITE_DAYS * 86_400_000);
    return tx.invite.create({
      data: { id: randomUUID(), familyId, email, code: newCode(), expiresAt },
    });
  });
  await ctx.jobs.add(inviteMailJob, { inviteId: row.id });
  return toInvite(row);
}

export async function joinByInvite(
  ctx: Context,
  { code, email, password, displayName }: z.output<typeof acceptInvite.body>,
): Promise<SignedIn> {
  const invite = await ctx.db.invite.findFirst({
    where: { code: asCode(code), email, family: { deletedAt: null } },
  });
  if (!invite)
    throw invalid(
      'That code and e-mail address do not match an invite. Use the address that it was sent to.',
      'wrong_code',
    );
  const passwordHash = await hashPassword(password);
  const signedIn = await changeRecords(ctx, invite.familyId, async (records) => {
    const { count } = await records.tx.invite.updateMany({
      where: { id: invite.id, ...stillOpen() },
      data: { state: 'accepted' },
    });
    if (count === 0)
      throw invalid(
        'That code has been used or has expired. Sign in if you have joined, or ask for a new invite.',
        'invite_over',
      );
    await requireNoPartner(records.tx, invite.familyId);
    // The owner sees the code too, so it does not show that the address is the partner's.
    const partner = await records.create('users', {
      id: randomUUID(),
      role: 'partner',
      displayName,
      email,
      emailConfirmed: false,
      passwordHash,
    });
    return signInAs(records.tx, partner.id);
  }).catch((error: unknown) => {
    throw isUniqueViolation(error) ? emailTaken() : error;
  });
  await ctx.jobs.add(confirmationMailJob, { userId: signedIn.user.id });
  return signedIn;
}
