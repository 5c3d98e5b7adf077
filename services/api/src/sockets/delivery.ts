import type { Db } from '@homeed/database/client';
import type { Server } from 'socket.io';
import { IN_GOOD_STANDING } from '../services/community/members';
import { toMessage, WITH_SENDER } from '../services/community/messages';

export const threadRoom = (threadId: string): string => `thread:${threadId}`;

/** Sends a message to this process's sockets. Being in the room is not enough: who may read is decided now. */
export async function deliver(db: Db, io: Server, messageId: string): Promise<void> {
  const row = await db.message.findUnique({ where: { id: messageId }, include: WITH_SENDER });
  if (!row) return;
  const sockets = await io.local.in(threadRoom(row.threadId)).fetchSockets();
  const sessionOf = ({ data }: { data: { sessionId: string } }): string => data.sessionId;
  const readers = await db.session.findMany({
    where: {
      id: { in: sockets.map(sessionOf) },
      expiresAt: { gt: new Date() },
      user: {
        communityMember: {
          ...IN_GOOD_STANDING,
          threads: { some: { threadId: row.threadId } },
          blocks: { none: { blockedId: row.senderId } },
        },
      },
    },
    select: { id: true },
  });
  for (const socket of sockets) {
    if (readers.some(({ id }) => id === sessionOf(socket)))
      socket.emit('message:new', toMessage(row));
  }
}
