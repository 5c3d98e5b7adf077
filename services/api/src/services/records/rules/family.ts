import { Prisma } from '@homeed/database/client';
import { MAX_CHILDREN } from '@homeed/shared/records/family';
import { hasField, KINDS, type Kind } from '@homeed/shared/sync/kinds';
import bcrypt from 'bcryptjs';
import { conflict, forbidden } from '../../../refusal';
import type { FamilyRecords } from '../changeRecords';
import type { RecordRules } from '../recordRules';
import { MODELS, tableOf } from '../rows';

const PIN_COST = 10;

async function requireRoomForChild({ tx, family }: FamilyRecords): Promise<void> {
  if ((await tx.child.count({ where: { familyId: family.id } })) >= MAX_CHILDREN) {
    throw conflict(`A family can have at most ${MAX_CHILDREN} children.`, 'too_many_children');
  }
}

/** Siblings keep what they shared, with its words and its approval. One statement, as there may be years of it. */
async function leaveShared(records: FamilyRecords, kind: Kind, childId: string): Promise<void> {
  const { tx, family } = records;
  const count = await tableOf(tx, kind).count({
    where: { familyId: family.id, childIds: { has: childId } },
  });
  if (count === 0) return;
  const table = Prisma.raw(`"${MODELS[kind]}"`);
  await tx.$executeRaw`
    UPDATE ${table} AS target
    SET "childIds" = array_remove("childIds", ${childId}::uuid),
      version = ${records.nextVersion(count) - 1}::int + shared.place
    FROM (
      SELECT id, row_number() OVER () AS place FROM ${table}
      WHERE "familyId" = ${family.id}::uuid AND ${childId}::uuid = ANY ("childIds")
    ) AS shared
    WHERE target.id = shared.id`;
}

export const childRules: RecordRules<'children'> = {
  prepare: async ({ pin }) =>
    typeof pin === 'string' ? { pinHash: await bcrypt.hash(pin, PIN_COST) } : {},

  async beforeSave({ records, current }) {
    if (!current) await requireRoomForChild(records);
  },

  async beforeRestore({ records, current, fields }) {
    if (!current) await requireRoomForChild(records);
    return fields;
  },

  async beforeDelete({ records, id }) {
    for (const kind of KINDS) {
      if (hasField(kind, 'childId')) await records.removeWhere(kind, { childId: id });
      if (!hasField(kind, 'childIds')) continue;
      await records.removeWhere(kind, { childIds: { equals: [id] } });
      await leaveShared(records, kind, id);
    }
    await records.remove('reportProfiles', id);
  },
};

export const userRules: RecordRules<'users'> = {
  beforeSave({ next, userId }) {
    if (next.id !== userId) throw forbidden('Each parent chooses their own name.');
  },

  async beforeDelete({ records, id }) {
    for (const task of await records.list('tasks', { assigneeUserId: id })) {
      await records.update('tasks', task.id, { assigneeUserId: null });
    }
  },
};
