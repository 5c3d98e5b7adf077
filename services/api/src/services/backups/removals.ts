// Who has been removed is also kept beside the backups, for a restore that has lost the data folder.
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { flushToDisk } from '@homeed/database/disk';
import { z } from 'zod';
import { defineJob } from '../../jobs/job';
import { noteRemoval, removedIds } from '../family/removals';
import { shelfOf } from './shelf';

export const REMOVALS = 'removed.json';
const removalsSchema = z.object({ families: z.array(z.guid()), partners: z.array(z.guid()) });

export type Removals = z.output<typeof removalsSchema>;

async function readRemovals(shelf: string): Promise<Removals | null> {
  const file = join(shelf, REMOVALS);
  if (!existsSync(file)) return null;
  const text = await readFile(file, 'utf8');
  try {
    return removalsSchema.parse(JSON.parse(text));
  } catch {
    throw new Error(`${file} is damaged. Put back a good copy, or else delete it.`);
  }
}

/** All that the data folder and these backup folders know of. */
export async function gatherRemovals(dataDir: string, shelves: string[]): Promise<Removals> {
  const lists = await Promise.all(shelves.map(readRemovals));
  const gather = async (what: keyof Removals): Promise<string[]> => {
    const noted = (await removedIds(dataDir, what)).filter((id) => z.guid().safeParse(id).success);
    return [...new Set([...noted, ...lists.flatMap((list) => list?.[what] ?? [])])].sort();
  };
  return { families: await gather('families'), partners: await gather('partners') };
}

export async function noteRemovals(dataDir: string, removals: Removals): Promise<void> {
  for (const what of ['families', 'partners'] as const) {
    const noted = new Set(await removedIds(dataDir, what));
    for (const id of removals[what]) if (!noted.has(id)) await noteRemoval(dataDir, what, id);
  }
}

export async function shareRemovals(dataDir: string, shelf: string): Promise<void> {
  const text = JSON.stringify(await gatherRemovals(dataDir, [shelf]));
  if (text === JSON.stringify(await readRemovals(shelf))) return;
  const draft = join(shelf, `${REMOVALS}.${randomUUID()}`);
  await mkdir(shelf, { recursive: true, mode: 0o700 });
  try {
    await writeFile(draft, text, { mode: 0o600, flush: true });
    await rename(draft, join(shelf, REMOVALS));
    await flushToDisk(shelf);
  } finally {
    await rm(draft, { force: true });
  }
}

/** Queued at each removal. The timer catches up after the backup folder has been out of reach. */
export const shareRemovalsJob = defineJob({
  name: 'share-removals',
  everyMs: 60_000,
  async run({ config }) {
    const shelf = shelfOf(config);
    if (shelf) await shareRemovals(config.dataDir, shelf);
  },
});
