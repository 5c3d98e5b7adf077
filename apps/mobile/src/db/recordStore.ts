import type { AnyRecord, Fields, Kind, RecordOf } from '@homeed/shared/sync/kinds';
import type { Author } from '@homeed/shared/sync/kindSpec';
import { v4 as uuid } from 'uuid';
import type { Database } from './database';
import { discardLocally, removeLocally, saveLocally, type Save } from './localChanges';
import { hasProblem, readItems } from './outbox';
import { fieldPath, filterSql, listSql, type RecordQuery } from './recordQuery';
import { acceptRecords, readHeld, type Held } from './recordRows';

export interface SaveRequest<K extends Kind> {
  /** Left out for a new record. */
  id?: string;
  fields: Fields<K>;
  /** The record as the parent saw it, if that may not be what is stored now. */
  shown?: RecordOf<K>;
}

/** A record whose changes have not gone up, and why. */
export interface SyncProblem {
  kind: Kind;
  recordId: string;
  message: string;
  /** The server said no, as against not answering. */
  refused: boolean;
}

export interface RecordEvents {
  changed(kinds: Kind[]): Promise<void>;
  queued(): void;
  removed(kind: Kind, records: Held[]): Promise<void>;
}

/** The family's record on this phone. A write and its outbox entry share one transaction. */
export class RecordStore {
  private readonly db: Database;
  private readonly author: Author;
  private readonly events: RecordEvents;

  constructor(db: Database, author: Author, events: RecordEvents) {
    this.db = db;
    this.author = author;
    this.events = events;
  }

  async get<K extends Kind>(kind: K, id: string): Promise<RecordOf<K> | null> {
    const held = (await readHeld(this.db, kind, [id])).get(id);
    return (held?.shown as RecordOf<K> | undefined) ?? null;
  }

  list<K extends Kind>(kind: K, query: RecordQuery<K> = {}): Promise<RecordOf<K>[]> {
    return this.select(kind, 'doc', query);
  }

  /** Lighter than `list` over thousands of records. */
  listFields<K extends Kind, F extends keyof RecordOf<K> & string>(
    kind: K,
    names: readonly F[],
    query: RecordQuery<K> = {},
  ): Promise<Pick<RecordOf<K>, F>[]> {
    const pairs = names.map((name) => `'${name}', doc -> ${fieldPath(kind, name)}`);
    return this.select(kind, `json_object(${pairs.join()})`, query);
  }

  async count<K extends Kind>(kind: K, query: RecordQuery<K> = {}): Promise<number> {
    const { text, values } = filterSql(kind, query);
    const [row] = await this.db.run<{ total: number }>(`SELECT count(*) AS total ${text}`, values);
    return row?.total ?? 0;
  }

  create<K extends Kind>(kind: K, fields: Fields<K>): Promise<RecordOf<K>> {
    return this.save(kind, (fields as { id?: string }).id ?? uuid(), fields);
  }

  async update<K extends Kind>(
    kind: K,
    id: string,
    fields: Fields<K> & { pin?: string },
    shown?: RecordOf<K>,
  ): Promise<RecordOf<K>> {
    const [record] = await this.write(kind, [{ id, fields, shown, mustExist: true }]);
    return record as RecordOf<K>;
  }

  /** Creates the record or updates it. */
  async save<K extends Kind>(kind: K, id: string, fields: Fields<K>): Promise<RecordOf<K>> {
    const [record] = await this.write(kind, [{ id, fields }]);
    return record as RecordOf<K>;
  }

  /** Saves all of them or none. */
  async saveMany<K extends Kind>(kind: K, saves: SaveRequest<K>[]): Promise<RecordOf<K>[]> {
    const identified = saves.map((save) => ({ ...save, id: save.id ?? uuid() }));
    return (await this.write(kind, identified)) as RecordOf<K>[];
  }

  remove(kind: Kind, id: string): Promise<void> {
    return this.removeMany(kind, [id]);
  }

  async removeMany(kind: Kind, ids: string[]): Promise<void> {
    const removed = await this.db.transaction((sql) => removeLocally(sql, kind, ids));
    await this.announce(kind);
    await this.events.removed(kind, removed);
  }

  /** Gives up a record's unsent changes. */
  async discard(kind: Kind, id: string): Promise<void> {
    const removed = await this.db.transaction((sql) => discardLocally(sql, kind, id));
    await this.announce(kind);
    await this.events.removed(kind, removed);
  }

  /** Stores records that a call returned, without waiting for the next pull. */
  async accept<K extends Kind>(kind: K, ...records: RecordOf<K>[]): Promise<void> {
    await this.db.transaction((sql) => acceptRecords(sql, kind, records as AnyRecord[]));
    await this.events.changed([kind]);
  }

  async problems(): Promise<SyncProblem[]> {
    const items = await readItems(this.db, "state <> 'waiting'");
    const problems = items.filter(hasProblem).map(({ kind, recordId, message, state }) => ({
      kind,
      recordId,
      message: message ?? '',
      refused: state === 'refused',
    }));
    return [...new Map(problems.map((one) => [one.kind + one.recordId, one])).values()];
  }

  private async select<K extends Kind, T>(
    kind: K,
    json: string,
    query: RecordQuery<K>,
  ): Promise<T[]> {
    const { text, values } = listSql(kind, query);
    const rows = await this.db.run<{ json: string }>(`SELECT ${json} AS json ${text}`, values);
    return rows.map((row) => JSON.parse(row.json) as T);
  }

  private async write(kind: Kind, saves: Save[]): Promise<unknown[]> {
    const saved: AnyRecord[] = [];
    await this.db.transaction(async (sql) => {
      for (const save of saves) saved.push(await saveLocally(sql, kind, this.author, save));
    });
    await this.announce(kind);
    return saved;
  }

  private async announce(kind: Kind): Promise<void> {
    await this.events.changed([kind]);
    this.events.queued();
  }
}
