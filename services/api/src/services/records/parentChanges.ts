import type { ChangeStamp } from '@homeed/shared/api/records';
import {
  mediaKeyOf,
  specOf,
  type AnyFields,
  type AnyRecord,
  type Kind,
} from '@homeed/shared/sync/kinds';
import { applyChange, newRecord, type AnyChange } from '@homeed/shared/sync/merge';
import { differingFields, pickFields } from '@homeed/shared/sync/values';
import { ZodError } from 'zod';
import type { Context } from '../../context';
import { parseInput } from '../../http/input';
import { conflict, invalid, notFound } from '../../refusal';
import type { ParentCaller } from '../accounts/sessions';
import { requireNotLapsed } from '../lapse';
import { findTarget, logChange, recordDeleted, requireSameEpoch } from './changeLog';
import { changeRecords, type FamilyRecords } from './changeRecords';
import type { Saving } from './recordRules';
import { checkReferences } from './references';
import { rulesFor } from './rules';

export interface Target {
  kind: Kind;
  id: string;
  stamp: ChangeStamp;
}

function merge(
  caller: ParentCaller,
  { kind, id, stamp }: Target,
  current: AnyRecord | null,
  change: AnyChange,
): AnyRecord {
  const { allows, noun, schema, sets = [] } = specOf(kind);
  if (current) {
    const merged = applyChange(kind, current, change);
    // Two sets that each keep to their limit may not once they are joined.
    for (const name of sets) parseInput(schema.shape[name], merged[name]);
    return merged;
  }
  if (!allows.includes('create')) throw notFound(noun);
  if (stamp.baseVersion) throw conflict(`The server no longer has this ${noun}.`, 'record_missing');
  try {
    return newRecord(kind, id, caller, change.fields);
  } catch (error) {
    // What was sent has been checked already, so this is a field that was left out.
    const missing = error instanceof ZodError && error.issues[0]?.path.join('.');
    throw missing ? invalid(`A new ${noun} needs “${missing}”.`) : error;
  }
}

async function store(
  records: FamilyRecords,
  kind: Kind,
  current: AnyRecord | null,
  wanted: AnyRecord,
): Promise<AnyRecord> {
  if (!current) return records.create(kind, wanted as never);
  const changed = differingFields(current, wanted);
  if (Object.keys(changed).length === 0) return current;
  const saved: AnyRecord = await records.update(kind, current.id, changed as never);
  const oldKey = mediaKeyOf(kind, current);
  if (oldKey && oldKey !== mediaKeyOf(kind, saved)) await records.releaseMedia([oldKey]);
  return saved;
}

/** Applies a parent's PUT, once. */
export async function saveRecord(
  ctx: Context,
  caller: ParentCaller,
  target: Target,
  change: AnyChange,
): Promise<AnyRecord> {
  const { kind, id, stamp } = target;
  const rules = rulesFor(kind);
  const columns = await rules.prepare?.(change.fields);

  const saved = await changeRecords(ctx, caller.familyId, async (records) => {
    requireSameEpoch(records, stamp);
    const current = await findTarget(records, kind, id);
    if (!current && (await records.deletedAmong(kind, [id])).length > 0) {
      // Its file may have gone up just before it.
      await records.releaseMedia([mediaKeyOf(kind, change.fields) ?? []].flat());
      return null;
    }
    const isNew = await logChange(records, stamp, {
      recordId: id,
      fields: Object.keys(change.fields),
    });
    if (!isNew && current) return current;
    requireNotLapsed(records.family, stamp.queuedAt);

    const merged = merge(caller, target, current, change);
    const pointers: AnyFields = current
      ? differingFields(current, pickFields(merged, Object.keys(change.fields)))
      : merged;
    const next = { ...merged, ...(await checkReferences(records, kind, pointers)) };
    const saving = { records, userId: caller.userId, current, next, change } as Saving<Kind>;
    const extra = await rules.beforeSave?.(saving);
    const stored = await store(records, kind, current, { ...next, ...extra, ...columns });
    await rules.afterSave?.({ ...saving, next: stored } as Saving<Kind>);
    return stored;
  });
  if (!saved) throw recordDeleted(kind);
  return saved;
}

/** Allowed in every subscription state, and harmless to repeat. */
export function deleteRecord(
  ctx: Context,
  caller: ParentCaller,
  { kind, id, stamp }: Target,
): Promise<void> {
  return changeRecords(ctx, caller.familyId, async (records) => {
    if (await findTarget(records, kind, id)) return records.remove(kind, id);
    if ((await records.deletedAmong(kind, [id])).length > 0) return;
    if (!stamp.changeId) throw notFound(specOf(kind).noun);
    // A phone is deleting a record whose PUT may still be on its way.
    await records.bury(kind, [id]);
  });
}
