import type { Db, Prisma } from '@homeed/database/client';
import { KINDS } from '@homeed/shared/sync/kinds';
import type { ParentCaller } from '../accounts/sessions';
import { listRecords, MODELS } from '../records/rows';
import { toInvite } from './invites';

interface Exported {
  table: Prisma.ModelName;
  /** Its key in the JSON file. */
  name: string;
  list(db: Db, caller: ParentCaller): Promise<object[]>;
}

/** Community posts are the caller's own: one parent's chats are not the other's to read. */
export const EXPORTED: Exported[] = [
  ...KINDS.map((kind): Exported => ({
    table: MODELS[kind],
    name: kind,
    list: (db, { familyId }) => listRecords(db, familyId, kind),
  })),
  {
    table: 'Invite',
    name: 'invites',
    list: async (db, { familyId }) =>
      (await db.invite.findMany({ where: { familyId } }))
        .map(toInvite)
        .map(({ code, ...invite }) => invite),
  },
  {
    table: 'Group',
    name: 'groups',
    list: (db, { userId }) => db.group.findMany({ where: { creatorUserId: userId } }),
  },
  {
    table: 'Message',
    name: 'messages',
    list: (db, { userId }) =>
      db.message.findMany({ where: { senderId: userId }, orderBy: { sentAt: 'asc' } }),
  },
  {
    table: 'ThreadMember',
    name: 'threads',
    list: (db, { userId }) => db.threadMember.findMany({ where: { userId } }),
  },
  {
    table: 'Block',
    name: 'blocks',
    list: (db, { userId }) => db.block.findMany({ where: { blockerId: userId } }),
  },
  {
    table: 'Complaint',
    name: 'complaints',
    list: (db, { userId }) =>
      db.complaint.findMany({ where: { reporterId: userId }, omit: { quote: true } }),
  },
];

/** Every other table, and why it is not in the JSON. A test keeps the two lists complete. */
export const NOT_EXPORTED: Partial<Record<Prisma.ModelName, string>> = {
  Media: 'listed as `files`, beside the files themselves',
  Session: 'secrets',
  EmailToken: 'secrets',
  RateLimit: 'no family’s content',
  Tombstone: 'no family’s content',
  AppliedChange: 'no family’s content',
  CrashReport: 'tied to no family',
  ChatThread: 'no family’s content',
  SocketAttachment: 'no family’s content',
  CommunityMember: 'no family’s content',
  CatalogueAuthor: 'public data',
  CatalogueEdition: 'public data',
};
