import { instantAt, shiftDay, type Day } from '@homeed/shared/days';
import type { Subject } from '@homeed/shared/subjects';
import { hasField, specOf, type Kind, type RecordOf } from '@homeed/shared/sync/kinds';
import type { SqlValue } from './database';
import { childTag, foldText, subjectTag } from './recordIndex';

type Plain = string | number | boolean;
/** A value, any of several, or a range that includes both ends. */
type Match<V> = V | readonly V[] | { from?: V; to?: V };

export interface RecordQuery<K extends Kind> {
  childId?: string | null;
  subject?: Subject | null;
  /** UK days, both included, on the kind's time field. */
  from?: Day | null;
  to?: Day | null;
  /** Every word must appear, in any case and with or without accents. */
  search?: string;
  where?: { [F in keyof RecordOf<K>]?: Match<RecordOf<K>[F]> };
  orderBy?: keyof RecordOf<K> & string;
  descending?: boolean;
  limit?: number;
  offset?: number;
}

export interface Clause {
  text: string;
  values: SqlValue[];
}

const clause = (text: string, ...values: Plain[]): Clause => ({
  text,
  values: values.map((value) => (typeof value === 'boolean' ? Number(value) : value)),
});

/** The path is written out, not bound, so that SQLite can use the indexes on it. */
export function fieldPath(kind: Kind, name: string): string {
  if (!hasField(kind, name)) throw new Error(`${kind} have no field called ${name}.`);
  return `'$.${name}'`;
}

function column(kind: Kind, name: string): string {
  return name === 'id' ? 'id' : `json_extract(doc, ${fieldPath(kind, name)})`;
}

function matching(field: string, match: unknown): Clause[] {
  if (match === undefined) return [];
  if (match === null) return [clause(`${field} IS NULL`)];
  if (Array.isArray(match)) {
    const values = (match as (Plain | null)[]).filter((value) => value !== null);
    const orNull = values.length < match.length ? ` OR ${field} IS NULL` : '';
    return [clause(`(${field} IN (${values.map(() => '?').join()})${orNull})`, ...values)];
  }
  if (typeof match !== 'object') return [clause(`${field} = ?`, match as Plain)];
  const { from, to } = match as { from?: Plain | null; to?: Plain | null };
  return [
    ...(from == null ? [] : [clause(`${field} COLLATE NOCASE >= ?`, from)]),
    ...(to == null ? [] : [clause(`${field} COLLATE NOCASE <= ?`, to)]),
  ];
}

// Without statistics SQLite would rather walk the ordered index than use these.
const INDEXED_FIELDS = {
  aiState: 'records_by_ai_state',
  approved: 'records_by_approval',
  status: 'records_by_status',
  title: 'records_by_title',
};

/** From `FROM` to the end of `WHERE`. */
export function filterSql<K extends Kind>(kind: K, query: RecordQuery<K>): Clause {
  const { childId, subject, from, to, search = '' } = query;
  const where: Record<string, unknown> = query.where ?? {};
  const words = foldText(search).split(/\s+/).filter(Boolean);
  const clauses = [
    clause('kind = ?', kind),
    ...(childId ? [clause('instr(tags, ?)', childTag(childId))] : []),
    ...(subject ? [clause('instr(tags, ?)', subjectTag(subject))] : []),
    ...(from ? [clause('sort_key >= ?', instantAt(from))] : []),
    ...(to ? [clause('sort_key < ?', instantAt(shiftDay(to, 1)))] : []),
    ...words.map((word) => clause('instr(search, ?)', word)),
    ...Object.entries(where).flatMap(([name, match]) => matching(column(kind, name), match)),
  ];
  const narrow = from || to || where.id !== undefined;
  const index = narrow
    ? undefined
    : Object.entries(INDEXED_FIELDS).find(([name]) => where[name] != null);
  const source = index ? `records INDEXED BY ${index[1]}` : 'records';
  return {
    text: `FROM ${source} WHERE ${clauses.map(({ text }) => text).join(' AND ')}`,
    values: clauses.flatMap(({ values }) => values),
  };
}

/** From `FROM` to the end, with order and paging. */
export function listSql<K extends Kind>(kind: K, query: RecordQuery<K>): Clause {
  const { order } = specOf(kind);
  const { orderBy = order?.by, limit = -1, offset = 0 } = query;
  const usual = orderBy === order?.by;
  const direction = (query.descending ?? (!query.orderBy && order?.descending)) ? 'DESC' : 'ASC';
  const keys = [
    ...(usual || !orderBy ? [] : [`${column(kind, orderBy)} COLLATE NOCASE`]),
    'sort_key',
    'id',
  ];
  const filter = filterSql(kind, query);
  return {
    text: `${filter.text} ORDER BY ${keys.map((key) => `${key} ${direction}`).join()} LIMIT ? OFFSET ?`,
    values: [...filter.values, limit, offset],
  };
}
