import type { Family, Prisma, Transaction } from '@homeed/database/client';
import {
  forEachKind,
  specOf,
  type AnyRecord,
  type Kind,
  type RecordOf,
} from '@homeed/shared/sync/kinds';
import { subscriptionStateOf } from '../lapse';

export const MODELS: Record<Kind, Prisma.ModelName> = {
  families: 'Family',
  users: 'User',
  children: 'Child',
  moments: 'Moment',
  places: 'Place',
  books: 'Book',
  calendarItems: 'CalendarItem',
  tasks: 'Task',
  lessons: 'Lesson',
  lessonAttempts: 'LessonAttempt',
  reports: 'Report',
  reportProfiles: 'ReportProfile',
};

export type Row = Record<string, unknown> & { id: string; version: number };

/** The part of a Prisma model that all kinds share. */
interface Table {
  findUnique(args: { where: { id: string } }): Promise<Row | null>;
  findMany(args: { where: object; select?: object; orderBy?: object }): Promise<Row[]>;
  count(args: { where: object }): Promise<number>;
  create(args: { data: object }): Promise<Row>;
  createMany(args: { data: object[] }): Promise<unknown>;
  update(args: { where: object; data: object }): Promise<Row>;
  deleteMany(args: { where: object }): Promise<unknown>;
}

export function tableOf(db: Transaction, kind: Kind): Table {
  const name = MODELS[kind].replace(/^./, (initial) => initial.toLowerCase());
  return (db as unknown as Record<string, Table>)[name] as Table;
}

export const familyColumn = (kind: Kind): 'id' | 'familyId' =>
  kind === 'families' ? 'id' : 'familyId';

/** Fields that are worked out when a record is read. */
const DERIVED: Partial<Record<Kind, (row: Row) => object>> = {
  families: (row) => ({ subscriptionState: subscriptionStateOf(row as unknown as Family) }),
  children: (row) => ({ hasPin: row.pinHash != null }),
  moments: () => ({ syncState: 'synced' }),
};

const FIELD_NAMES = forEachKind((kind) => Object.keys(specOf(kind).schema.shape));

/** Only the schema's fields leave the server, so a hash never can. */
export function toRecord<K extends Kind>(kind: K, row: object): RecordOf<K> {
  const record: Record<string, unknown> = {};
  for (const name of FIELD_NAMES[kind]) {
    const value = (row as Row)[name];
    record[name] = value instanceof Date ? value.toISOString() : value;
  }
  return Object.assign(record, DERIVED[kind]?.(row as Row)) as RecordOf<K>;
}

export function toColumns(fields: Partial<AnyRecord>): object {
  const { syncState, hasPin, version, ...columns } = fields;
  return columns;
}

/** A family's records of one kind, narrowed by a Prisma `where`, in the order of their last change. */
export async function listRecords<K extends Kind>(
  db: Transaction,
  familyId: string,
  kind: K,
  where: object = {},
): Promise<RecordOf<K>[]> {
  const rows = await tableOf(db, kind).findMany({
    where: { AND: [where, { [familyColumn(kind)]: familyId }] },
    orderBy: { version: 'asc' },
  });
  return rows.map((row) => toRecord(kind, row));
}

export async function findRecord<K extends Kind>(
  db: Transaction,
  familyId: string,
  kind: K,
  id: string,
): Promise<RecordOf<K> | null> {
  const row = await tableOf(db, kind).findUnique({ where: { id } });
  return row?.[familyColumn(kind)] === familyId ? toRecord(kind, row) : null;
}
