import { mediaKeyOf, type AnyFields, type Kind } from '@homeed/shared/sync/kinds';
import { invalid, notFound } from '../../refusal';
import type { FamilyRecords } from './changeRecords';
import { tableOf } from './rows';

/** Those of `ids` that still exist. One that was never this family's is refused. */
async function surviving(
  records: FamilyRecords,
  kind: Kind,
  noun: string,
  ids: string[],
): Promise<string[]> {
  const where = { familyId: records.family.id, id: { in: ids } };
  const rows = await tableOf(records.tx, kind).findMany({ where, select: { id: true } });
  const gone = ids.filter((id) => !rows.some((row) => row.id === id));
  if (gone.length > 0 && (await records.deletedAmong(kind, gone)).length < gone.length) {
    throw notFound(noun);
  }
  return ids.filter((id) => !gone.includes(id));
}

/**
 * Checks that all that `fields` point to is the family's own. A sibling or partner who was removed
 * while the change was on its way is left out, so it returns the fields to store instead.
 */
export async function checkReferences(
  records: FamilyRecords,
  kind: Kind,
  fields: AnyFields,
): Promise<AnyFields> {
  const { childIds, lessonId, assigneeUserId } = fields;
  const childId = kind === 'reportProfiles' ? fields.id : fields.childId;
  const checked = { ...fields };

  const named = (childIds ?? (childId ? [childId] : [])) as string[];
  if (named.length > 0) {
    const children = await surviving(records, 'children', 'child', [...new Set(named)]);
    if (children.length === 0) {
      throw invalid(
        'That child has been removed. Choose another child, or delete this.',
        'child_deleted',
      );
    }
    if (childIds) checked.childIds = children;
  }
  if (typeof lessonId === 'string' && !(await records.get('lessons', lessonId)))
    throw notFound('lesson');
  if (typeof assigneeUserId === 'string') {
    checked.assigneeUserId =
      (await surviving(records, 'users', 'parent', [assigneeUserId]))[0] ?? null;
  }
  // A file may arrive after its record, so only one that is known to be another family's is refused.
  const key = mediaKeyOf(kind, fields);
  const file =
    key && (await records.tx.media.findUnique({ where: { key }, select: { familyId: true } }));
  if (file && file.familyId !== records.family.id) throw notFound('file');
  return checked;
}
