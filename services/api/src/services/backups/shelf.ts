// The folder that BACKUP_DIR names.
import { existsSync } from 'node:fs';
import { readdir, rename, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { z } from 'zod';
import type { Config } from '../../config/config';
import { readSettings } from '../../config/settings';

export const DAY_MS = 86_400_000;
/** A day short of the 30 that families are promised, since expiry is only looked at now and then. */
const KEEP_MS = 29 * DAY_MS;
export const UNFINISHED = '.unfinished';

const NAME = /^backup-(\d{4}-\d\d-\d\dT\d\d)(\d\d)(\d\d\.\d{3}Z)(\.unfinished)?$/;

interface Shelved {
  path: string;
  madeAt: number;
  isWhole: boolean;
}

export function shelfOf({ env }: Config): string | null {
  const { BACKUP_DIR } = readSettings(z.object({ BACKUP_DIR: z.string().optional() }), env);
  return BACKUP_DIR ? resolve(BACKUP_DIR) : null;
}

/** With no colons, which some file systems refuse. */
export const backupName = (madeAt: Date): string =>
  `backup-${madeAt.toISOString().replaceAll(':', '')}`;

async function listShelf(shelf: string): Promise<Shelved[]> {
  const names = existsSync(shelf) ? await readdir(shelf) : [];
  return names.sort().flatMap((name) => {
    const [, hour, minute, second, unfinished] = NAME.exec(name) ?? [];
    const madeAt = Date.parse(`${hour}:${minute}:${second}`);
    return hour ? [{ path: join(shelf, name), madeAt, isWhole: !unfinished }] : [];
  });
}

/** Not one dated in the future by a wrong clock, which would hold off all others. */
export async function newestBackup(shelf: string): Promise<Shelved | undefined> {
  return (await listShelf(shelf))
    .filter(({ isWhole, madeAt }) => isWhole && madeAt <= Date.now())
    .at(-1);
}

/** Also removes what a backup that was cut short left. It touches nothing else in the folder. */
export async function expireBackups(shelf: string, now = Date.now()): Promise<void> {
  for (const { path, madeAt, isWhole } of await listShelf(shelf)) {
    if (now - madeAt < (isWhole ? KEEP_MS : DAY_MS)) continue;
    // Renamed first, so that half of one is never taken for a backup.
    if (isWhole) await rename(path, path + UNFINISHED);
    await rm(isWhole ? path + UNFINISHED : path, { recursive: true, force: true });
  }
}
