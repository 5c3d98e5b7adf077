import {
  mediaKeyOf,
  specOf,
  type AnyFields,
  type AnyRecord,
  type Kind,
} from '@homeed/shared/sync/kinds';
import type { Author } from '@homeed/shared/sync/kindSpec';
import {
  describeChange,
  newRecord,
  writableSchemas,
  type AnyChange,
} from '@homeed/shared/sync/merge';
import { differingFields } from '@homeed/shared/sync/values';
import type { Sql } from './database';
import { dequeueAllFor, enqueue, itemsFor } from './outbox';
import { bury, idsIn, readHeld, writeConfirmed, type Held } from './recordRows';

export interface Save {
  id: string;
  fields: AnyFields;
  shown?: AnyRecord;
  /** Refuse to make a new record. */
  mustExist?: boolean;
}

async function queuePut(
  sql: Sql,
  kind: Kind,
  record: AnyRecord,
  change: AnyChange,
): Promise<AnyRecord> {
  const target = { kind, recordId: record.id, baseVersion: record.version };
  const key = mediaKeyOf(kind, change.fields);
  if (key) await enqueue(sql, { ...target, action: 'upload', payload: { key } });
  await enqueue(sql, { ...target, action: 'put', payload: change });
  const [shown] = await writeConfirmed(sql, kind, [record]);
  return shown as AnyRecord;
}

function editOf(kind: Kind, shown: AnyRecord, fields: AnyFields): AnyChange {
  const changed = differingFields(shown, fields);
  // Choosing the very subjects that the AI guessed is still a parent's choice.
  if (fields.subjects && shown.subjectsBy !== 'parent') changed.subjects = fields.subjects;
  return describeChange(kind, shown, changed);
}

/** Writes one parent's save, queues it and gives the record as it now shows. Call inside a transaction. */
export async function saveLocally(
  sql: Sql,
  kind: Kind,
  author: Author,
  save: Save,
): Promise<AnyRecord> {
  const fields: AnyFields = writableSchemas[kind].parse(save.fields);
  const [found, deleted] = await Promise.all([
    readHeld(sql, kind, [save.id]),
    idsIn(sql, 'tombstones', kind, [save.id]),
  ]);
  const held = found.get(save.id);
  if (held) {
    const change = editOf(kind, save.shown ?? held.shown, fields);
    const isChanged = Object.keys(change.fields).length > 0;
    return isChanged ? queuePut(sql, kind, held.confirmed, change) : held.shown;
  }
  if (save.mustExist || deleted.size > 0) {
    throw new Error(`That ${specOf(kind).noun} has been deleted.`);
  }
  const record = newRecord(kind, save.id, author, fields);
  // Defaults go too, as some (when a book was added) are true only now. Blanks do not: the other
  // parent may be making the same record, such as a child's report profile.
  const defaults = writableSchemas[kind].parse(specOf(kind).defaults?.(author) ?? {});
  const sent = Object.entries({ ...defaults, ...fields }).filter(([, value]) => value != null);
  return queuePut(sql, kind, record, { fields: Object.fromEntries(sent) });
}

export async function removeLocally(sql: Sql, kind: Kind, ids: string[]): Promise<Held[]> {
  const removed = await bury(sql, kind, [...(await readHeld(sql, kind, ids)).keys()]);
  for (const { confirmed } of removed) {
    await enqueue(sql, {
      kind,
      recordId: confirmed.id,
      baseVersion: confirmed.version,
      action: 'delete',
      payload: { record: confirmed.version > 0 ? confirmed : null },
    });
  }
  return removed;
}

/** Goes back to the server's copy; a record that the server never had is removed. */
export async function discardLocally(sql: Sql, kind: Kind, id: string): Promise<Held[]> {
  const items = await itemsFor(sql, kind, [id]);
  const held = (await readHeld(sql, kind, [id])).get(id);
  await dequeueAllFor(sql, kind, [id]);
  if (held?.confirmed.version === 0) {
    await sql.run('DELETE FROM records WHERE kind = ? AND id = ?', [kind, id]);
    return [held];
  }
  const kept = held?.confirmed ?? items.find((item) => item.action === 'delete')?.payload.record;
  if (kept) {
    await sql.run('DELETE FROM tombstones WHERE kind = ? AND id = ?', [kind, id]);
    await writeConfirmed(sql, kind, [kept]);
  }
  return [];
}
