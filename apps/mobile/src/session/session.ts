import type { SignedIn } from '@homeed/shared/api/accounts';
import type { Kind } from '@homeed/shared/sync/kinds';
import { QueryClient, replaceEqualDeep } from '@tanstack/react-query';
import type { AxiosAdapter } from 'axios';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ApiClient } from '../api/client';
import { Database, type Connection } from '../db/database';
import { eraseDatabase, migrate } from '../db/migrations';
import { acceptRecords } from '../db/recordRows';
import { RecordStore } from '../db/recordStore';
import { readSetting } from '../db/settings';
import { queryKeys } from '../hooks/queries/keys';
import { MediaLibrary, type MediaFiles } from '../sync/mediaLibrary';
import { SyncEngine } from '../sync/syncEngine';
import { loadRoster, ROSTER_KINDS, type Roster } from './roster';

/** Sync can touch hundreds of records a second; screens hear of them in batches. */
const REFRESH_BATCH_MS = 50;

export type EndReason = 'expired' | 'revoked';

export interface Credentials {
  token: string;
  userId: string;
  familyId: string;
}

/** All that belongs to one signed-in parent. It is dropped whole at sign-out. */
export interface Session extends Credentials {
  api: ApiClient;
  records: RecordStore;
  media: MediaLibrary;
  sync: SyncEngine;
  queryClient: QueryClient;
  roster: StoreApi<Roster>;
  close(options?: { erase?: boolean }): Promise<void>;
}

export interface SessionParts {
  credentials: Credentials;
  serverUrl: string;
  /** This user's own database and files, so that one parent's changes never go up as another's. */
  connection: Connection;
  files: MediaFiles;
  /** The reply to a sign-in that has just happened. */
  signedIn?: SignedIn;
  onEnd?(reason: EndReason): void;
  adapter?: AxiosAdapter;
}

/** The keychain outlives the app's files, so a token can be found with no record beside it. */
export class NoLocalRecordError extends Error {}

async function prepare(db: Database, signedIn: SignedIn | undefined): Promise<void> {
  await migrate(db);
  // A phone that has synced before learns what is new from its cursor, which also detects a restore.
  if (!signedIn || (await readSetting(db, 'cursor')) !== undefined) return;
  await db.transaction(async (sql) => {
    await acceptRecords(sql, 'families', [signedIn.family]);
    await acceptRecords(sql, 'users', [signedIn.user]);
    await acceptRecords(sql, 'children', signedIn.children);
  });
}

async function refreshQueries(
  queryClient: QueryClient,
  queryKey: readonly unknown[],
): Promise<void> {
  // Invalidation alone lets a read that began before the write finish and stand, if it is the
  // query's first or its screen has closed meanwhile.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

export async function openSession(parts: SessionParts): Promise<Session> {
  const { credentials, onEnd } = parts;
  const db = new Database(parts.connection);
  const closing = new AbortController();
  const api = new ApiClient({
    baseUrl: parts.serverUrl,
    token: credentials.token,
    onSessionEnd: onEnd,
    adapter: parts.adapter,
  });
  const media = new MediaLibrary(parts.files, api);
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });

  async function refresh(kinds: Kind[]): Promise<void> {
    if (closing.signal.aborted) return;
    const keys = [...kinds.map(queryKeys.records), queryKeys.outbox()];
    await Promise.all([
      ...keys.map((key) => refreshQueries(queryClient, key)),
      sync.refreshStatus(),
    ]);
    if (!kinds.some((kind) => ROSTER_KINDS.includes(kind))) return;
    const latest = await loadRoster(records, credentials.userId);
    if (latest) roster.setState((before) => replaceEqualDeep(before, latest));
  }

  const stale = new Set<Kind>();
  let refreshing = false;
  async function refreshInBatches(): Promise<void> {
    refreshing = true;
    while (stale.size > 0 && !closing.signal.aborted) {
      const kinds = [...stale];
      stale.clear();
      await refresh(kinds).catch(() => undefined);
      await new Promise((resolve) => setTimeout(resolve, REFRESH_BATCH_MS));
    }
    refreshing = false;
  }
  function changed(kinds: Kind[]): void {
    for (const kind of kinds) stale.add(kind);
    if (!refreshing) void refreshInBatches();
  }

  const sync = new SyncEngine({ db, api, media, changed, signal: closing.signal }, () =>
    onEnd?.('expired'),
  );
  const records = new RecordStore(db, credentials, {
    changed: refresh,
    queued: () => sync.nudge(),
    removed: (kind, held) => media.release(db, kind, held),
  });

  async function firstRoster(): Promise<Roster> {
    await prepare(db, parts.signedIn);
    await sync.refreshStatus();
    const loaded = await loadRoster(records, credentials.userId);
    if (!loaded) throw new NoLocalRecordError();
    return loaded;
  }
  const first = await firstRoster().catch(async (error: unknown) => {
    await db.close();
    throw error;
  });
  const roster = createStore<Roster>(() => first);

  async function close({ erase = false } = {}): Promise<void> {
    if (closing.signal.aborted) return;
    closing.abort();
    queryClient.clear();
    if (erase) {
      await media.erase();
      await eraseDatabase(db);
    }
    await db.close();
  }

  return { ...credentials, api, records, media, sync, queryClient, roster, close };
}
