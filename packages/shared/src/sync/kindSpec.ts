import type { z } from 'zod';

export interface SyncedRecord {
  id: string;
  version: number;
}

/** One save by a parent. */
export interface Change<R> {
  fields: Partial<R>;
  /** The set and guarded fields as the parent saw them. Without it, `fields` apply as they stand. */
  seen?: Partial<R>;
}

/** Who is making a new record. */
export interface Author {
  familyId: string;
  userId: string;
}

type FieldName<R> = keyof R & string;

/** All that the server and the phone need to know to sync one kind of record. */
export interface KindSpec<R extends SyncedRecord> {
  /** Its routes are `/<path>/:id`. */
  path: string;
  /** Names it in errors: "That moment was not found." */
  noun: string;
  schema: z.ZodObject & z.ZodType<R>;
  /** What a parent may do to it through the record routes. */
  allows: readonly ('create' | 'update' | 'delete')[];
  /** Fields that only the server sets, besides `id`, `version` and `familyId`. */
  readOnly?: readonly FieldName<R>[];
  /** Fields that a parent may send but that are never sent back. */
  writeOnly?: Record<string, z.ZodType>;
  /** For a new record. Nullable fields start as null without being listed. */
  defaults?(author: Author): Partial<R>;
  /** Arrays that merge member by member. */
  sets?: readonly FieldName<R>[];
  /** The field that holds a key in the media store. */
  media?: FieldName<R>;
  /** Fields whose seen values `afterEdit` needs, given what is being changed. */
  guards?(fields: Partial<R>): readonly FieldName<R>[];
  /** What follows from an edit. It runs on the phone at once, and again on the server. */
  afterEdit?(before: R, merged: R, change: Change<R>): Partial<R>;
  /** The order of lists on the phone. */
  order?: { by: FieldName<R>; descending?: boolean };
  /** Fields that text search reads. */
  searchIn?: readonly FieldName<R>[];
  /** False where a phone's copy is not enough, or not trusted, to repair a restored server. */
  restorable?: boolean;
}

export const ALL_WRITES = ['create', 'update', 'delete'] as const;
