import type { Db, Prisma } from '@homeed/database/client';
import type { Member, reportMember } from '@homeed/shared/api/community';
import type { z } from 'zod';
import type { Context } from '../../context';
import { forbidden, invalid, notFound } from '../../refusal';

const COMPLAINTS = {
  name: 'complaint',
  tries: 20,
  seconds: 86_400,
  message: 'You have sent a lot of reports today.',
};

/** The only part of a user that the community may read. */
export const NAME_ONLY = { select: { user: { select: { displayName: true } } } } as const;

export const IN_GOOD_STANDING = {
  suspendedAt: null,
  user: { family: { deletedAt: null } },
} as const;

/** Members whose posts this parent is shown. */
export function visibleTo(userId: string): Prisma.CommunityMemberWhereInput {
  return { ...IN_GOOD_STANDING, blockedBy: { none: { blockerId: userId } } };
}

/** A parent becomes a member on first use. */
export async function admit(db: Db, userId: string): Promise<string> {
  const member = await db.communityMember.findUnique({ where: { userId } });
  if (member?.suspendedAt)
    throw forbidden('You have been suspended from the community.', 'suspended');
  if (!member) await db.communityMember.createMany({ data: { userId }, skipDuplicates: true });
  return userId;
}

/** Someone who runs a group, or has been in a thread with this parent. Others cannot be reached by id. */
export async function requireAcquaintance(db: Db, userId: string, otherId: string): Promise<void> {
  if (userId === otherId) throw invalid('That is you.');
  const shared = { some: { thread: { members: { some: { userId } } } } };
  const where = {
    userId: otherId,
    OR: [{ groups: { some: {} } }, { threads: shared }, { messages: shared }],
  };
  if (!(await db.communityMember.count({ where }))) throw notFound('parent');
}

export async function block(db: Db, blockerId: string, blockedId: string): Promise<void> {
  await requireAcquaintance(db, blockerId, blockedId);
  await db.block.createMany({ data: { blockerId, blockedId }, skipDuplicates: true });
}

export async function blockedMembers(db: Db, blockerId: string): Promise<Member[]> {
  const blocks = await db.block.findMany({ where: { blockerId }, include: { blocked: NAME_ONLY } });
  return blocks.map(({ blockedId, blocked }) => ({
    id: blockedId,
    displayName: blocked.user.displayName,
  }));
}

export async function complain(
  { db, limits }: Context,
  reporterId: string,
  { userId, reason, messageId }: z.output<typeof reportMember.body>,
): Promise<void> {
  await requireAcquaintance(db, reporterId, userId);
  await limits.spend(COMPLAINTS, reporterId);
  const readable = {
    id: messageId,
    senderId: userId,
    thread: { members: { some: { userId: reporterId } } },
  };
  const message = messageId ? await db.message.findFirst({ where: readable }) : null;
  await db.complaint.create({
    data: { reporterId, reportedId: userId, reason, quote: message?.body },
  });
}
