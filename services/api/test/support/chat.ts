import { randomUUID } from 'node:crypto';
import { createGroup, type Message } from '@homeed/shared/api/community';
import { io } from 'socket.io-client';
import type { TestFamily } from './client';

export const LEEDS = { lat: 53.8008, lng: -1.5491 };

export const addGroup = ({ api }: Pick<TestFamily, 'api'>, fields = {}) =>
  api.call(createGroup, {
    params: { id: randomUUID() },
    body: { title: 'Park meet', kind: 'group', placeName: 'Roundhay Park', ...LEEDS, ...fields },
  });

/** Rejects with the server's words if it refuses the token. */
export async function connectChat(url: string, token?: string) {
  const socket = io(url, {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnection: false,
  });
  const heard: Message[] = [];
  socket.on('message:new', (message) => heard.push(message));
  await new Promise<void>((resolve, reject) =>
    socket.on('connect', resolve).on('connect_error', (error) => {
      socket.close();
      reject(error);
    }),
  );
  return {
    socket,
    heard: () => heard.map(({ body }) => body),
    messages: heard,
    join: (threadId: string) => socket.emitWithAck('thread:join', { threadId }),
    say: (threadId: string, body: unknown, id?: string) =>
      socket.emitWithAck('message:send', { id, threadId, body }),
  };
}
