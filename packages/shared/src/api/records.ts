import { z } from 'zod';
import { idField, instantField } from '../records/fields';
import {
  forEachKind,
  kindSchema,
  specOf,
  type Fields,
  type Kind,
  type RecordOf,
} from '../sync/kinds';
import { writableSchemas } from '../sync/merge';
import { pickFields } from '../sync/values';
import { defineEndpoint } from './endpoint';

/** Optional on a record's PUT and DELETE. */
export const CHANGE_HEADERS = {
  changeId: 'X-Change-Id',
  baseVersion: 'X-Base-Version',
  queuedAt: 'X-Queued-At',
  epoch: 'X-Sync-Epoch',
} as const;

export const changeStampSchema = z.object({
  changeId: idField.optional(),
  baseVersion: z.coerce.number('The base version must be a number.').int().min(0).optional(),
  queuedAt: instantField.optional(),
  epoch: z.string().optional(),
});
export type ChangeStamp = z.infer<typeof changeStampSchema>;

/** The error code for a change to a record that has been deleted. */
export const RECORD_DELETED = 'record_deleted';

/** The error code for a change made before a restore: the phone must pull first. */
export const EPOCH_CHANGED = 'epoch_changed';

export const formatCursor = (epoch: string, version: number): string => `${epoch}.${version}`;

export function parseCursor(cursor: string | undefined): { epoch?: string; version: number } {
  const [epoch, version = 0] = cursor ? cursor.split('.') : [];
  return { epoch, version: Number(version) };
}

const params = z.object({ id: idField });

type PutBody<K extends Kind> = Fields<K> & { seen?: Fields<K> } & (K extends 'children'
    ? { pin?: string }
    : unknown);

interface RecordRoute {
  path: string;
  access: 'parent';
  params: typeof params;
}

export interface RecordEndpoints<K extends Kind> {
  get: RecordRoute & { method: 'GET'; response: z.ZodType<RecordOf<K>> };
  put: RecordRoute & {
    method: 'PUT';
    body: z.ZodType<PutBody<K>, PutBody<K>>;
    response: z.ZodType<RecordOf<K>>;
  };
  remove: RecordRoute & { method: 'DELETE'; status: 204 };
}

/** The server mounts only those that the kind allows. */
export const recordEndpoints = forEachKind((kind) => {
  const { path, schema, writeOnly = {} } = specOf(kind);
  const route = { path: `/${path}/:id`, access: 'parent', params } as const;
  const writable = writableSchemas[kind];
  const visible = Object.keys(writable.shape).filter((name) => !(name in writeOnly));
  const seen = z.object(pickFields(writable.shape, visible)).optional();
  return {
    get: { ...route, method: 'GET', response: schema },
    put: { ...route, method: 'PUT', body: writable.extend({ seen }), response: schema },
    remove: { ...route, method: 'DELETE', status: 204 },
  };
}) as unknown as { [K in Kind]: RecordEndpoints<K> };

export const SYNC_PAGE_SIZE = 1000;

type Changes = { [K in Kind]: RecordOf<K>[] };

export const syncPageSchema = z.object({
  cursor: z.string(),
  hasMore: z.boolean(),
  changes: z.object(
    forEachKind((kind) => z.array(specOf(kind).schema)),
  ) as z.ZodType as z.ZodType<Changes>,
  deleted: z.array(z.object({ kind: kindSchema, id: idField })),
  /** Set when `since` predates a restore: the list starts afresh, and the backup ended at this version. */
  restoredAtVersion: z.number().int().optional(),
});
export type SyncPage = z.infer<typeof syncPageSchema>;

export const pullChanges = defineEndpoint({
  method: 'GET',
  path: '/sync',
  access: 'parent',
  query: z.object({
    since: z
      .string()
      .regex(/^([\w-]{1,64}\.\d{1,9})?$/, 'That is not a sync cursor.')
      .optional(),
  }),
  response: syncPageSchema,
});

/** Gives a restored server a phone's copy of a record that its backup lacks, or has an older form of. */
export const restoreRecord = defineEndpoint({
  method: 'POST',
  path: '/sync/restore',
  access: 'parent',
  body: z.object({
    kind: kindSchema,
    record: z.looseObject({ id: idField, version: z.int32().min(0) }),
  }),
  response: z.looseObject({ id: idField, version: z.number().int() }),
});
