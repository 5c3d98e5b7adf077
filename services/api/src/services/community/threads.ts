import { randomUUID } from 'node:crypto';
import type { Db, Prisma } from '@homeed/database/client';
import type { Thread } from '@homeed/shared/api/community';
import { notFound } from '../../refusal';
import { hashToken } from '../accounts/secrets';
import { NAME_ONLY, requireAcquaintance, visibleTo } from './members';
import { toMessage, WITH_SENDER } from './messages';

async function findThreads(
  db: Db,
  userId: string,
  where: Prisma.ChatThreadWhereInput,
): Promise<Thread[]> {
  const rows = await db.chatThread.findMany({
    where: { AND: [where, { members: { some: { userId } } }] },
    include: {
      group: { select: { title: true } },
      members: { include: { member: NAME_ONLY } },
      messages: {
        where: { sender: visibleTo(userId) },
        include: WITH_SENDER,
        orderBy: { seq: 'desc' },
        take: 1,
      },
    },
  });
  return rows.map(({ id, groupId, group, members, messages: [last] }) => ({
    id,
    groupId,
    title:
      group?.title ??
      members.find((other) => other.userId !== userId)?.member.user.displayName ??
      null,
    memberIds: members.map((member) => member.userId),
    lastMessage: last ? toMessage(last) : null,
  }));
}

/** Latest first. A direct thread is listed once it has a message, and not while its other member is blocked. */
export async function threadsOf(db: Db, userId: string): Promise<Thread[]> {
  const direct = { lastSeq: { gt: 0 }, members: { every: { member: visibleTo(userId) } } };
  const threads = await findThreads(db, userId, { OR: [{ groupId: { not: null } }, direct] });
  const lastSent = ({ lastMessage }: Thread): string => lastMessage?.sentAt ?? '';
  return threads.sort((one, other) => lastSent(other).localeCompare(lastSent(one)));
}

async function oneThread(
  db: Db,
  userId: string,
  where: Prisma.ChatThreadWhereInput,
): Promise<Thread> {
  const [thread] = await findThreads(db, userId, where);
  if (!thread) throw notFound('chat');
  return thread;
}

export function threadFor(db: Db, userId: string, id: string): Promise<Thread> {
  return oneThread(db, userId, { id });
}

export async function directThread(db: Db, userId: string, otherId: string): Promise<Thread> {
  await requireAcquaintance(db, userId, otherId);
  const pair = [userId, otherId].sort();
  const pairKey = hashToken(pair.join());
  await db.$transaction(async (tx) => {
    const id = randomUUID();
    const { count } = await tx.chatThread.createMany({
      data: { id, pairKey },
      skipDuplicates: true,
    });
    if (count)
      await tx.threadMember.createMany({
        data: pair.map((member) => ({ threadId: id, userId: member })),
      });
  });
  return oneThread(db, userId, { pairKey });
}
