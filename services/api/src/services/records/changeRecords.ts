import type { Family, Transaction } from '@homeed/database/client';
import {
  KINDS,
  mediaKeyOf,
  specOf,
  type AnyFields,
  type Fields,
  type Kind,
  type RecordOf,
} from '@homeed/shared/sync/kinds';
import type { Context } from '../../context';
import { describeError } from '../../log';
import { notFound } from '../../refusal';
import { familyColumn, findRecord, listRecords, tableOf, toColumns, toRecord } from './rows';
import { rulesFor } from './rules';

/** Fields of a record, and any columns that only the server has. */
type Writable<K extends Kind> = Fields<K> & Record<string, unknown>;
type Unsaved<K extends Kind> = Omit<RecordOf<K>, 'version' | 'familyId'> & Record<string, unknown>;

/** One family's records inside a transaction. Every write takes a new version, so phones hear of it. */
export class FamilyRecords {
  readonly whenCommitted: (() => unknown)[] = [];
  counter: number;

  constructor(
    readonly ctx: Context,
    readonly tx: Transaction,
    /** As it was when locked. */
    readonly family: Family,
  ) {
    this.counter = family.syncCounter;
  }

  /** The first of `count` new versions. */
  nextVersion(count = 1): number {
    this.counter += count;
    return this.counter - count + 1;
  }

  afterCommit(work: () => unknown): void {
    this.whenCommitted.push(work);
  }

  get<K extends Kind>(kind: K, id: string): Promise<RecordOf<K> | null> {
    return findRecord(this.tx, this.family.id, kind, id);
  }

  list<K extends Kind>(kind: K, where?: object): Promise<RecordOf<K>[]> {
    return listRecords(this.tx, this.family.id, kind, where);
  }

  /** Those of `ids` that have been deleted. */
  async deletedAmong(kind: Kind, ids: string[]): Promise<string[]> {
    const where = { familyId: this.family.id, kind, id: { in: ids } };
    return (await this.tx.tombstone.findMany({ where })).map(({ id }) => id);
  }

  async create<K extends Kind>(kind: K, record: Unsaved<K>): Promise<RecordOf<K>> {
    return toRecord(kind, await tableOf(this.tx, kind).create({ data: this.newRow(record) }));
  }

  async createMany<K extends Kind>(kind: K, records: Unsaved<K>[]): Promise<void> {
    await tableOf(this.tx, kind).createMany({ data: records.map((record) => this.newRow(record)) });
  }

  async update<K extends Kind>(kind: K, id: string, fields: Writable<K>): Promise<RecordOf<K>> {
    const row = await tableOf(this.tx, kind).update({
      where: { id, AND: { [familyColumn(kind)]: this.family.id } },
      data: { ...toColumns(fields as AnyFields), version: this.nextVersion() },
    });
    return toRecord(kind, row);
  }

  remove(kind: Kind, id: string): Promise<void> {
    return this.removeWhere(kind, { id });
  }

  removeMany(kind: Kind, ids: string[]): Promise<void> {
    return this.removeWhere(kind, { id: { in: ids } });
  }

  /** Deletes with a tombstone each, along with what depends on them and their files. */
  async removeWhere(kind: Kind, where: object): Promise<void> {
    const { media } = specOf(kind);
    const table = tableOf(this.tx, kind);
    const ours = { AND: [where, { familyId: this.family.id }] };
    const rows = await table.findMany({
      where: ours,
      select: { id: true, ...(media && { [media]: true }) },
    });
    if (rows.length === 0) return;
    for (const { id } of rows) await rulesFor(kind).beforeDelete?.({ records: this, id });
    await table.deleteMany({ where: ours });
    await this.bury(
      kind,
      rows.map(({ id }) => id),
    );
    await this.releaseMedia(rows.flatMap((row) => mediaKeyOf(kind, row) ?? []));
  }

  async bury(kind: Kind, ids: string[]): Promise<void> {
    const data = ids.map((id) => ({
      familyId: this.family.id,
      kind,
      id,
      version: this.nextVersion(),
    }));
    await this.tx.tombstone.createMany({ data, skipDuplicates: true });
  }

  /** Removes these files, apart from any that a record still uses. */
  async releaseMedia(keys: string[]): Promise<void> {
    const familyId = this.family.id;
    const unused = new Set(keys);
    for (const kind of KINDS) {
      const { media } = specOf(kind);
      if (!media || unused.size === 0) continue;
      const where = { familyId, [media]: { in: [...unused] } };
      for (const row of await tableOf(this.tx, kind).findMany({
        where,
        select: { [media]: true },
      })) {
        unused.delete(row[media] as string);
      }
    }
    if (unused.size > 0) this.afterCommit(() => this.ctx.media.remove(familyId, [...unused]));
  }

  private newRow(record: object): object {
    return {
      ...toColumns(record as AnyFields),
      familyId: this.family.id,
      version: this.nextVersion(),
    };
  }
}

/**
 * Runs `work` under the family's row lock. Holding it until commit makes versions appear in order,
 * so a cursor never passes a change that is still on its way.
 */
export async function changeRecords<T>(
  ctx: Context,
  familyId: string,
  work: (records: FamilyRecords) => Promise<T>,
): Promise<T> {
  const { result, whenCommitted } = await ctx.db.$transaction(async (tx) => {
    const [family] = await tx.$queryRaw<Family[]>`
      SELECT * FROM "Family" WHERE id = ${familyId}::uuid FOR NO KEY UPDATE`;
    if (!family) throw notFound('family');
    const records = new FamilyRecords(ctx, tx, family);
    const result = await work(records);
    if (records.counter !== family.syncCounter) {
      await tx.$executeRaw`UPDATE "Family" SET "syncCounter" = ${records.counter} WHERE id = ${familyId}::uuid`;
    }
    return { result, whenCommitted: records.whenCommitted };
  });
  for (const followUp of whenCommitted) {
    try {
      await followUp();
    } catch (error) {
      // The change is saved, so its sender must not be told that it failed.
      ctx.log.error('Work that follows a saved change failed', describeError(error));
    }
  }
  return result;
}
