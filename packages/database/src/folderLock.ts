import { spawnSync } from 'node:child_process';
import { closeSync, constants, openSync } from 'node:fs';

export class DatabaseInUseError extends Error {
  override readonly name = 'DatabaseInUseError';
  constructor(lockFile: string) {
    super(`Another process is using this data folder (it holds ${lockFile}). Stop it first.`);
  }
}

// Node has no names for these: O_EXLOCK with O_NONBLOCK, and libuv's UV_FS_O_EXLOCK.
const LOCK_ON_OPEN: Partial<Record<NodeJS.Platform, number>> = {
  darwin: 0x20 | constants.O_NONBLOCK,
  win32: 0x10000000,
};

/**
 * Takes a lock that the kernel drops when this process ends, however it ends.
 * Returns the function that releases it.
 */
export function takeLock(lockFile: string): () => void {
  const lockFlag = LOCK_ON_OPEN[process.platform];
  let descriptor: number;
  try {
    descriptor = openSync(lockFile, constants.O_RDWR | constants.O_CREAT | (lockFlag ?? 0), 0o600);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw code === 'EAGAIN' || code === 'EBUSY' ? new DatabaseInUseError(lockFile) : error;
  }
  if (lockFlag === undefined) {
    // The lock belongs to the open file, which stays ours after flock exits.
    const flock = spawnSync('flock', ['-n', '3'], {
      stdio: ['ignore', 'ignore', 'ignore', descriptor],
    });
    if (flock.status !== 0) {
      closeSync(descriptor);
      throw flock.error
        ? new Error('The embedded database needs the "flock" command. Install util-linux.')
        : new DatabaseInUseError(lockFile);
    }
  }
  return () => closeSync(descriptor);
}
