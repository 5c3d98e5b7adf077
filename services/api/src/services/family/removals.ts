import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { flushToDisk } from '@homeed/database/disk';

export type Removed = 'families' | 'partners';

const folderOf = (dataDir: string, what: Removed): string => join(dataDir, 'removed', what);

/** Notes the id outside the database, so that restoring an older backup cannot undo the removal. */
export async function noteRemoval(dataDir: string, what: Removed, id: string): Promise<void> {
  const folder = folderOf(dataDir, what);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await writeFile(join(folder, id), '', { flush: true });
  await flushToDisk(folder);
}

export async function removedIds(dataDir: string, what: Removed): Promise<string[]> {
  const folder = folderOf(dataDir, what);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  return readdir(folder);
}
