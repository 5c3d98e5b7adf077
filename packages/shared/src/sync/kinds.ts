import { z } from 'zod';
import { books } from './kinds/books';
import { children, families, users } from './kinds/family';
import { lessonAttempts, lessons } from './kinds/lessons';
import { moments, places } from './kinds/moments';
import { calendarItems, tasks } from './kinds/planner';
import { reportProfiles, reports } from './kinds/reports';
import type { KindSpec, SyncedRecord } from './kindSpec';

/** A kind comes after the kinds that it refers to. */
const SPECS = {
  families,
  users,
  children,
  moments,
  places,
  books,
  calendarItems,
  tasks,
  lessons,
  lessonAttempts,
  reports,
  reportProfiles,
};

export type Kind = keyof typeof SPECS;
type Records = { [K in Kind]: (typeof SPECS)[K] extends KindSpec<infer R> ? R : never };
export type RecordOf<K extends Kind> = Records[K];
export type Fields<K extends Kind> = Partial<RecordOf<K>>;

/** A record of any kind, for the code that serves them all. */
export type AnyRecord = SyncedRecord & Record<string, unknown>;
export type AnyFields = Partial<AnyRecord>;

export const KINDS = Object.keys(SPECS) as Kind[];
export const kindSchema = z.enum(KINDS);

export function specOf(kind: Kind): KindSpec<AnyRecord> {
  return SPECS[kind] as unknown as KindSpec<AnyRecord>;
}

export function hasField(kind: Kind, name: string): boolean {
  return Object.hasOwn(specOf(kind).schema.shape, name);
}

export function mediaKeyOf(kind: Kind, fields: AnyFields | null | undefined): string | null {
  const { media } = specOf(kind);
  const key = media && fields?.[media];
  return typeof key === 'string' ? key : null;
}

/** Builds one value for each kind. */
export function forEachKind<T>(build: (kind: Kind) => T): Record<Kind, T> {
  return Object.fromEntries(KINDS.map((kind) => [kind, build(kind)])) as Record<Kind, T>;
}
