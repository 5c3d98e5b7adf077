import { z } from 'zod';
import type { Spot } from '../moments/places';
import { idField, instantField, requiredTextField, textField } from '../records/fields';
import { latitudeField, longitudeField } from '../records/moment';
import { defineEndpoint } from './endpoint';

export const RADIUS_KM = { min: 5, max: 50, usual: 20 } as const;
export const MAX_MESSAGE_CHARACTERS = 2000;

/** To about 1 km, since the spot may be someone's home. */
export function blurSpot({ lat, lng }: Spot): Spot {
  return { lat: Math.round(lat * 100) / 100, lng: Math.round(lng * 100) / 100 };
}

/** All that one parent sees of another. */
export const memberSchema = z.object({ id: idField, displayName: z.string() });
export type Member = z.infer<typeof memberSchema>;

export const groupFields = z.object({
  title: requiredTextField('The title', 120),
  kind: z.enum(['group', 'event']),
  placeName: requiredTextField('The place', 120),
  lat: latitudeField,
  lng: longitudeField,
  startsAt: instantField.nullable().default(null),
  description: textField('The description', 2000).trim().default(''),
});

export const groupSchema = groupFields.extend({
  id: idField,
  creatorUserId: idField,
  creatorName: z.string(),
  memberCount: z.number(),
  joined: z.boolean(),
});
export type Group = z.infer<typeof groupSchema>;

export const messageSchema = z.object({
  id: idField,
  threadId: idField,
  /** Its place in the thread. */
  seq: z.number(),
  senderId: idField,
  senderName: z.string(),
  body: requiredTextField('The message', MAX_MESSAGE_CHARACTERS),
  sentAt: instantField,
});
export type Message = z.infer<typeof messageSchema>;

export const threadSchema = z.object({
  id: idField,
  groupId: idField.nullable(),
  /** The group's title or the other parent's name; null if they have left. */
  title: z.string().nullable(),
  memberIds: z.array(idField),
  lastMessage: messageSchema.nullable(),
});
export type Thread = z.infer<typeof threadSchema>;

const byId = { access: 'parent', params: z.object({ id: idField }) } as const;
const radiusError = `Search within ${RADIUS_KM.min} to ${RADIUS_KM.max} km.`;
const seqParam = z.coerce.number<number>().int().min(0).max(2e9).optional();

export const searchGroups = defineEndpoint({
  method: 'GET',
  path: '/groups',
  access: 'parent',
  query: z.object({
    lat: z.coerce.number<number>().min(-90).max(90),
    lng: z.coerce.number<number>().min(-180).max(180),
    radiusKm: z.coerce
      .number<number>(radiusError)
      .min(RADIUS_KM.min, radiusError)
      .max(RADIUS_KM.max, radiusError)
      .default(RADIUS_KM.usual),
  }),
  response: z.object({ groups: z.array(groupSchema.extend({ distanceKm: z.number() })) }),
});

/** The id is made on the phone, so that sending it again cannot post it twice. */
export const createGroup = defineEndpoint({
  ...byId,
  method: 'PUT',
  path: '/groups/:id',
  body: groupFields,
  response: groupSchema,
});
export const getGroup = defineEndpoint({
  ...byId,
  method: 'GET',
  path: '/groups/:id',
  response: groupSchema,
});
export const deleteGroup = defineEndpoint({
  ...byId,
  method: 'DELETE',
  path: '/groups/:id',
  status: 204,
});
export const joinGroup = defineEndpoint({
  ...byId,
  method: 'PUT',
  path: '/groups/:id/membership',
  status: 204,
});
export const leaveGroup = defineEndpoint({ ...joinGroup, method: 'DELETE' });

export const listThreads = defineEndpoint({
  method: 'GET',
  path: '/threads',
  access: 'parent',
  response: z.object({ threads: z.array(threadSchema) }),
});
export const getThread = defineEndpoint({
  ...byId,
  method: 'GET',
  path: '/threads/:id',
  response: threadSchema,
});
export const openDirectThread = defineEndpoint({
  method: 'POST',
  path: '/threads',
  access: 'parent',
  body: z.object({ userId: idField }),
  response: threadSchema,
});

/** Oldest first: those after `after`, or else the latest before `before`. */
export const listMessages = defineEndpoint({
  ...byId,
  method: 'GET',
  path: '/threads/:id/messages',
  query: z.object({ after: seqParam, before: seqParam }),
  response: z.object({ messages: z.array(messageSchema), hasMore: z.boolean() }),
});

export const listBlocks = defineEndpoint({
  method: 'GET',
  path: '/blocks',
  access: 'parent',
  response: z.object({ members: z.array(memberSchema) }),
});
export const blockMember = defineEndpoint({
  ...byId,
  method: 'PUT',
  path: '/blocks/:id',
  status: 204,
});
export const unblockMember = defineEndpoint({ ...blockMember, method: 'DELETE' });

export const reportMember = defineEndpoint({
  method: 'POST',
  path: '/complaints',
  access: 'parent',
  status: 204,
  body: z.object({
    userId: idField,
    reason: requiredTextField('A reason', 1000),
    messageId: idField.optional(),
  }),
});

/** What a phone may send on the socket. Each is acknowledged with its result, or `{error}`. */
export const CHAT_REQUESTS = {
  'thread:join': z.object({ threadId: idField }),
  'message:send': z.object({
    id: idField.optional(),
    threadId: idField,
    body: messageSchema.shape.body,
  }),
  'user:block': z.object({ userId: idField }),
};
export type ChatEvent = keyof typeof CHAT_REQUESTS;

export interface ChatReply {
  message?: Message;
  error?: { code: string; message: string };
}
