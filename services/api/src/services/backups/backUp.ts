import { copyFile, link, mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Db, Media } from '@homeed/database/client';
import { flushToDisk } from '@homeed/database/disk';
import { inLongTransaction, readRows } from '@homeed/database/tables';
import type { Context } from '../../context';
import { checksumOf, isMissing, readJsonLines, writeJsonLines } from './files';
import {
  BACKUP_FORMAT,
  backedUpTables,
  MANIFEST,
  MEDIA_LIST,
  mediaFile,
  schemaVersion,
  tableFile,
  type Manifest,
} from './format';
import { shareRemovals } from './removals';
import { backupName, newestBackup, UNFINISHED } from './shelf';

export interface BackupResult {
  path: string;
  families: number;
  files: number;
  /** Files that the database names, but that the media folder has lost. */
  lostFiles: number;
}

function writeTables(db: Db, draft: string): Promise<Manifest['tables']> {
  return inLongTransaction(db, async (tx) => {
    const tables: Manifest['tables'] = {};
    for (const table of await backedUpTables(tx)) {
      const file = join(draft, tableFile(table));
      const rows = await writeJsonLines(file, readRows(tx, table));
      tables[table] = { rows, sha256: (await checksumOf(file))! };
    }
    return tables;
  });
}

/** Shares the last backup's copy by a hard link, where that is sound. Null if the file has gone. */
async function keepFile(source: string, target: string, earlier?: string): Promise<string | null> {
  const sha256 = await checksumOf(source);
  if (!sha256) return null;
  await mkdir(dirname(target), { recursive: true, mode: 0o700 });
  if (earlier && (await checksumOf(earlier)) === sha256) {
    try {
      await link(earlier, target);
      return sha256;
    } catch {
      // Not every file system has hard links.
    }
  }
  try {
    await copyFile(source, target);
  } catch (error) {
    if (isMissing(error)) return null;
    throw error;
  }
  await flushToDisk(target);
  return sha256;
}

/** Files never change, so they are copied after the transaction, while the server carries on. */
async function writeMedia(
  { media }: Context,
  draft: string,
  last?: string,
): Promise<Pick<BackupResult, 'files' | 'lostFiles'>> {
  let lostFiles = 0;
  async function* keepEach(): AsyncGenerator<string> {
    for await (const line of readJsonLines(join(draft, tableFile('Media')))) {
      const { familyId, key } = JSON.parse(line) as Media;
      const file = mediaFile({ familyId, key });
      const source = media.pathOf(familyId, key);
      const sha256 = await keepFile(source, join(draft, file), last && join(last, file));
      if (sha256) yield JSON.stringify({ familyId, key, sha256 });
      else if (await media.find(familyId, key)) lostFiles++;
    }
  }
  const folder = join(draft, 'media');
  await mkdir(folder, { mode: 0o700 });
  const files = await writeJsonLines(join(draft, MEDIA_LIST), keepEach());
  for (const name of [...(await readdir(folder)), '.']) await flushToDisk(join(folder, name));
  return { files, lostFiles };
}

/** The backup takes its name only once all of it is on disk. */
export async function backUp(ctx: Context, shelf: string): Promise<BackupResult> {
  const madeAt = new Date();
  const path = join(shelf, backupName(madeAt));
  const draft = path + UNFINISHED;
  await shareRemovals(ctx.config.dataDir, shelf);
  await mkdir(draft, { mode: 0o700 });
  try {
    const tables = await writeTables(ctx.db, draft);
    const counts = await writeMedia(ctx, draft, (await newestBackup(shelf))?.path);
    const manifest: Manifest = {
      format: BACKUP_FORMAT,
      madeAt: madeAt.toISOString(),
      migrations: schemaVersion(),
      tables,
      mediaListSha256: (await checksumOf(join(draft, MEDIA_LIST)))!,
    };
    await writeFile(join(draft, MANIFEST), JSON.stringify(manifest, null, 2), { flush: true });
    await flushToDisk(draft);
    await rename(draft, path);
    await flushToDisk(shelf);
    return { path, families: tables.Family!.rows, ...counts };
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}
