import type { Server as HttpServer } from 'node:http';
import { CHAT_REQUESTS, type ChatEvent, type ChatReply } from '@homeed/shared/api/community';
import { createAdapter } from '@socket.io/postgres-adapter';
import { Server, type Socket } from 'socket.io';
import type { z } from 'zod';
import type { Context } from '../context';
import { toRefusal } from '../http/errors';
import { parseInput } from '../http/input';
import { describeError } from '../log';
import { forbidden } from '../refusal';
import { authenticate, type ParentCaller } from '../services/accounts/sessions';
import { admit, block } from '../services/community/members';
import { requireMember, storeMessage } from '../services/community/messages';
import { requireNotLapsed } from '../services/lapse';
import { deliver, threadRoom } from './delivery';

const MAX_PACKET_BYTES = 20_000;

type InputOf<Event extends ChatEvent> = z.output<(typeof CHAT_REQUESTS)[Event]>;

/** Checked at every event, since a socket can outlive its session. */
async function parentOn({ db }: Context, { handshake }: Socket): Promise<ParentCaller> {
  const { token } = handshake.auth as { token?: unknown };
  const caller = await authenticate(db, typeof token === 'string' ? token : undefined);
  if (caller.kind !== 'parent') throw forbidden('Chat is for parents.');
  await admit(db, caller.userId);
  return caller;
}

function failure(ctx: Context, error: unknown): NonNullable<ChatReply['error']> {
  const { status, code, message } = toRefusal(error);
  if (status >= 500) ctx.log.error('A chat event failed', describeError(error));
  return { code, message };
}

function answerEvents(ctx: Context, socket: Socket, announce: (messageId: string) => void): void {
  // One at a time, so that a phone's messages are stored in the order it sent them.
  let queue = Promise.resolve();
  const on = <Event extends ChatEvent>(
    event: Event,
    handle: (caller: ParentCaller, input: InputOf<Event>) => Promise<ChatReply | void>,
  ): void =>
    void socket.on(event as string, (input: unknown, acknowledge?: unknown) => {
      queue = queue.then(async () => {
        const reply = await parentOn(ctx, socket)
          .then((caller) =>
            handle(caller, parseInput(CHAT_REQUESTS[event], input) as InputOf<Event>),
          )
          .catch((error: unknown) => ({ error: failure(ctx, error) }));
        if (typeof acknowledge === 'function') acknowledge(reply ?? {});
      });
    });

  on('thread:join', async ({ userId }, { threadId }) => {
    await requireMember(ctx.db, userId, threadId);
    await socket.join(threadRoom(threadId));
  });
  on('message:send', async ({ userId, family }, input) => {
    requireNotLapsed(family);
    const message = await storeMessage(ctx, userId, input);
    announce(message.id);
    return { message };
  });
  on('user:block', (caller, { userId }) => block(ctx.db, caller.userId, userId));
}

export function startChat(ctx: Context, http: HttpServer): () => Promise<void> {
  // WebSockets alone, so that several processes need no sticky sessions.
  const io = new Server(http, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_PACKET_BYTES,
  });
  const { pool, embedded } = ctx.database;
  const logFailure = (error: unknown): void => void failure(ctx, error);
  if (!embedded)
    io.adapter(createAdapter(pool, { tableName: '"SocketAttachment"', errorHandler: logFailure }));

  const deliverHere = (messageId: string): void =>
    void deliver(ctx.db, io, messageId).catch(logFailure);
  io.on('posted', deliverHere);
  io.use((socket, next) => {
    parentOn(ctx, socket).then(
      ({ sessionId }) => {
        socket.data = { sessionId };
        next();
      },
      (error: unknown) => next(new Error(failure(ctx, error).message)),
    );
  });
  io.on('connection', (socket) =>
    answerEvents(ctx, socket, (messageId) => {
      deliverHere(messageId);
      if (!embedded) io.serverSideEmit('posted', messageId);
    }),
  );
  return async () => {
    // Dropping the connections, where a disconnect would tell phones not to come back.
    io.engine.close();
    await io.sockets.adapter.close();
  };
}
