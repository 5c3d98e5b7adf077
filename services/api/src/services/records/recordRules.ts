import type { Fields, Kind, RecordOf } from '@homeed/shared/sync/kinds';
import type { Change } from '@homeed/shared/sync/kindSpec';
import type { FamilyRecords } from './changeRecords';

export interface Saving<K extends Kind> {
  records: FamilyRecords;
  /** The parent who is saving. */
  userId: string;
  /** Null for a new record. */
  current: RecordOf<K> | null;
  /** The record with the change merged in; in `afterSave`, as it was stored. */
  next: RecordOf<K>;
  change: Change<RecordOf<K>>;
}

type Extra<K extends Kind> = (Fields<K> & Record<string, unknown>) | void;

/** What is particular to one kind. Any of these may throw a Refusal, which undoes the whole change. */
export interface RecordRules<K extends Kind> {
  /** Turns write-only fields into columns. It runs before the lock is taken, so it may be slow. */
  prepare?(fields: Record<string, unknown>): Promise<Record<string, unknown>>;
  /** For a parent's save. What it returns is stored too. */
  beforeSave?(saving: Saving<K>): Extra<K> | Promise<Extra<K>>;
  afterSave?(saving: Saving<K>): void | Promise<void>;
  /** Given a phone's copy from before a restore, less the fields edited since, returns what to store. */
  beforeRestore?(restoring: {
    records: FamilyRecords;
    current: RecordOf<K> | null;
    fields: Fields<K>;
    copy: RecordOf<K>;
    editedSince: string[];
  }): Fields<K> | Promise<Fields<K>>;
  /** For any deletion, whether by a parent or by the server. */
  beforeDelete?(deleting: { records: FamilyRecords; id: string }): void | Promise<void>;
}
