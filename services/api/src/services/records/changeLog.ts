import { randomUUID } from 'node:crypto';
import { EPOCH_CHANGED, RECORD_DELETED, type ChangeStamp } from '@homeed/shared/api/records';
import { specOf, type AnyRecord, type Kind } from '@homeed/shared/sync/kinds';
import { conflict, notFound, Refusal } from '../../refusal';
import type { FamilyRecords } from './changeRecords';
import { familyColumn, tableOf, toRecord } from './rows';

export const recordDeleted = (kind: Kind): Refusal =>
  new Refusal(404, RECORD_DELETED, `That ${specOf(kind).noun} has been deleted.`);

export function requireSameEpoch({ family }: FamilyRecords, { epoch }: ChangeStamp): void {
  if (epoch !== undefined && epoch !== family.syncEpoch) {
    throw conflict(
      'The server has been restored from a backup. Sync, then try again.',
      EPOCH_CHANGED,
    );
  }
}

/** The record that a change is aimed at: null if its id is free, and a 404 if another family has it. */
export async function findTarget(
  records: FamilyRecords,
  kind: Kind,
  id: string,
): Promise<AnyRecord | null> {
  const row = await tableOf(records.tx, kind).findUnique({ where: { id } });
  if (row && row[familyColumn(kind)] !== records.family.id) throw notFound(specOf(kind).noun);
  return row && toRecord(kind, row);
}

/** Notes a change, and says whether it is new. A refusal rolls the note back with everything else. */
export async function logChange(
  { tx, family, counter }: FamilyRecords,
  { changeId }: ChangeStamp,
  entry: { recordId: string; fields: string[]; restoredFrom?: number },
): Promise<boolean> {
  if (!changeId && family.restoredAtVersion === null) return true;
  const { count } = await tx.appliedChange.createMany({
    data: { ...entry, id: changeId ?? randomUUID(), familyId: family.id, version: counter + 1 },
    skipDuplicates: true,
  });
  return count === 1;
}
