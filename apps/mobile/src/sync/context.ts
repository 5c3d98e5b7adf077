import type { Kind } from '@homeed/shared/sync/kinds';
import type { ApiClient } from '../api/client';
import type { Database } from '../db/database';
import type { MediaLibrary } from './mediaLibrary';

/** What sending and pulling work with. Nothing under sync/ imports React Native. */
export interface SyncContext {
  db: Database;
  api: ApiClient;
  media: MediaLibrary;
  changed(kinds: Kind[]): void;
  /** Aborted at sign-out, after which nothing more may be sent or stored. */
  signal: AbortSignal;
}
