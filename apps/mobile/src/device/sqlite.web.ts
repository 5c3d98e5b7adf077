import { DatabaseInUseError, type Connection } from '@/db/database';
import { keepDurably, openOpSqlite } from './opSqlite';

/** Long enough for the page that a reload replaces to let go. */
const LOCK_WAIT_MS = 2000;

let claimed = false;

/**
 * SQLite's storage serves one tab at a time, and a tab that fails to open it tries to delete it.
 * So each tab first takes a lock, which it holds until it closes.
 */
function claimStorage(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('record-storage', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
        claimed = true;
        resolve();
        return new Promise<never>(() => undefined);
      })
      .catch(() => reject(new DatabaseInUseError()));
  });
}

export async function openConnection(name: string): Promise<Connection> {
  if (!claimed) await claimStorage();
  // Asks the browser not to clear unsent changes when it is short of space.
  navigator.storage.persist().catch(() => undefined);
  const connection = await openOpSqlite(name);
  // A browser has no shared memory for the log's index, which a sole holder of the file can do without.
  await connection.run('PRAGMA locking_mode = EXCLUSIVE');
  return keepDurably(connection);
}
