import { randomUUID } from 'node:crypto';
import type { Db, Prisma } from '@homeed/database/client';
import type { CHAT_REQUESTS, Message } from '@homeed/shared/api/community';
import type { z } from 'zod';
import type { Context } from '../../context';
import { notFound } from '../../refusal';
import { NAME_ONLY, visibleTo } from './members';

const PAGE = 100;
const SENDS = {
  name: 'message',
  tries: 60,
  seconds: 60,
  message: 'You are sending messages too quickly.',
};

export const WITH_SENDER = { sender: NAME_ONLY } as const;

export function toMessage({
  sender,
  sentAt,
  ...row
}: Prisma.MessageGetPayload<{ include: typeof WITH_SENDER }>): Message {
  return { ...row, senderName: sender.user.displayName, sentAt: sentAt.toISOString() };
}

export async function requireMember(db: Db, userId: string, threadId: string): Promise<void> {
  if (!(await db.threadMember.count({ where: { threadId, userId } }))) throw notFound('chat');
}

export async function messagesIn(
  db: Db,
  userId: string,
  threadId: string,
  { after, before }: { after?: number; before?: number },
): Promise<{ messages: Message[]; hasMore: boolean }> {
  await requireMember(db, userId, threadId);
  const rows = await db.message.findMany({
    where: { threadId, seq: { gt: after, lt: before }, sender: visibleTo(userId) },
    include: WITH_SENDER,
    orderBy: { seq: after === undefined ? 'desc' : 'asc' },
    take: PAGE + 1,
  });
  const messages = rows
    .slice(0, PAGE)
    .map(toMessage)
    .sort((one, other) => one.seq - other.seq);
  return { messages, hasMore: rows.length > PAGE };
}

/** Sending the same id again gives the message already stored. */
export async function storeMessage(
  { db, limits }: Context,
  senderId: string,
  { id = randomUUID(), threadId, body }: z.output<(typeof CHAT_REQUESTS)['message:send']>,
): Promise<Message> {
  await requireMember(db, senderId, threadId);
  await limits.spend(SENDS, senderId);
  return db.$transaction(async (tx) => {
    const { lastSeq } = await tx.chatThread.update({
      where: { id: threadId },
      data: { lastSeq: { increment: 1 } },
    });
    const earlier = await tx.message.findUnique({ where: { id }, include: WITH_SENDER });
    if (earlier && (earlier.senderId !== senderId || earlier.threadId !== threadId))
      throw notFound('message');
    const data = { id, threadId, seq: lastSeq, senderId, body };
    return toMessage(earlier ?? (await tx.message.create({ data, include: WITH_SENDER })));
  });
}
