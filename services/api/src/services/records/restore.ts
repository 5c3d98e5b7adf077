import { specOf, type AnyFields, type AnyRecord } from '@homeed/shared/sync/kinds';
import { differingFields } from '@homeed/shared/sync/values';
import type { Context } from '../../context';
import { parseInput } from '../../http/input';
import { conflict, forbidden } from '../../refusal';
import type { ParentCaller } from '../accounts/sessions';
import { findTarget, logChange, recordDeleted, requireSameEpoch } from './changeLog';
import { changeRecords } from './changeRecords';
import type { Target } from './parentChanges';
import { checkReferences } from './references';
import { rulesFor } from './rules';

/** A field that the server sets whenever a parent sets the other, so the two must stay as a pair. */
const SET_WITH: Record<string, string> = { subjects: 'subjectsBy', readingLevel: 'adaptiveScore' };

/**
 * Takes back a phone's copy of a record. The newest copy from before the restore wins, and no copy
 * undoes an edit made since. It is the family's own record, so a lapse does not stop it.
 */
export function restoreFromPhone(
  ctx: Context,
  { familyId }: ParentCaller,
  { kind, id, stamp }: Target,
  sent: unknown,
): Promise<AnyRecord> {
  const { schema, restorable } = specOf(kind);
  if (restorable === false) throw forbidden('That cannot be restored from a phone.');
  const copy = parseInput(schema, sent) as AnyRecord;

  return changeRecords(ctx, familyId, async (records) => {
    requireSameEpoch(records, stamp);
    const current = await findTarget(records, kind, id);
    const { restoredAtVersion } = records.family;
    if (restoredAtVersion === null)
      throw conflict('This server has not been restored from a backup.');
    if (!current && (await records.deletedAmong(kind, [id])).length > 0) throw recordDeleted(kind);

    const since = await records.tx.appliedChange.findMany({
      where: { familyId, recordId: id, version: { gt: restoredAtVersion } },
    });
    const newestKnown = Math.max(
      Math.min(restoredAtVersion, current?.version ?? 0),
      ...since.map(({ restoredFrom }) => restoredFrom ?? 0),
    );
    if (current && copy.version <= newestKnown) return current;
    await logChange(records, stamp, { recordId: id, fields: [], restoredFrom: copy.version });

    const editedSince = since
      .flatMap(({ fields }) => fields)
      .flatMap((name) => [name, SET_WITH[name] ?? name]);
    const untouched = Object.entries(copy).filter(
      ([name]) => ![...editedSince, 'version', 'familyId'].includes(name),
    );
    const lost: AnyFields = current
      ? differingFields(current, Object.fromEntries(untouched))
      : copy;
    const checked = await checkReferences(records, kind, lost);
    const restoring = { records, current, fields: checked, copy, editedSince };
    const fields = (await rulesFor(kind).beforeRestore?.(restoring as never)) ?? checked;
    return current
      ? records.update(kind, id, fields as never)
      : records.create(kind, fields as never);
  });
}
