import { open } from 'node:fs/promises';

/** Waits until a file's bytes, or a folder's list of names, would survive a power cut. */
export async function flushToDisk(path: string): Promise<void> {
  // Windows cannot flush a folder, or a file that was opened only for reading.
  if (process.platform === 'win32') return;
  const handle = await open(path, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}
