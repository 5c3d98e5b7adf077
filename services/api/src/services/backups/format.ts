// A backup is a folder: manifest.json, a file of rows for each table, the media files, and a list of them.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Prisma, Transaction } from '@homeed/database/client';
import { readMigrations } from '@homeed/database/migrate';
import { listTables } from '@homeed/database/tables';
import { z } from 'zod';
import { checksumOf, isMissing, readJsonLines } from './files';

export const BACKUP_FORMAT = 1;
export const MANIFEST = 'manifest.json';
export const MEDIA_LIST = 'media.jsonl.gz';

/** Public, and perhaps far larger than all else. A restore leaves it as it is. */
const CATALOGUE: string[] = ['CatalogueAuthor', 'CatalogueEdition'] satisfies Prisma.ModelName[];

const manifestSchema = z.object({
  format: z.number(),
  madeAt: z.iso.datetime(),
  migrations: z.array(z.string()),
  tables: z.record(z.string().regex(/^\w+$/), z.object({ rows: z.int(), sha256: z.string() })),
  mediaListSha256: z.string(),
});
const mediaEntrySchema = z.object({ familyId: z.guid(), key: z.guid(), sha256: z.string() });

export type Manifest = z.output<typeof manifestSchema>;
export type MediaEntry = z.output<typeof mediaEntrySchema>;

export const tableFile = (table: string): string => `${table}.jsonl.gz`;
export const mediaFile = ({ familyId, key }: Omit<MediaEntry, 'sha256'>): string =>
  join('media', familyId, key);

export const schemaVersion = (): string[] =>
  readMigrations().map(({ name, checksum }) => `${name} ${checksum}`);

export async function backedUpTables(tx: Transaction): Promise<string[]> {
  return (await listTables(tx)).filter((table) => !CATALOGUE.includes(table));
}

export async function* readMediaList(backup: string): AsyncGenerator<MediaEntry> {
  for await (const line of readJsonLines(join(backup, MEDIA_LIST)))
    yield mediaEntrySchema.parse(JSON.parse(line));
}

export const damaged = (fault: string): Error =>
  new Error(`The backup is damaged: ${fault}. Nothing was changed. Use another backup.`);

const fromRelease = (which: 'a newer' | 'an older'): Error =>
  new Error(
    `The backup was made by ${which} version of this program. Restore it with that version. Nothing was changed.`,
  );

async function readManifest(backup: string): Promise<Manifest> {
  const json: unknown = await readFile(join(backup, MANIFEST), 'utf8')
    .then(JSON.parse)
    .catch((error: NodeJS.ErrnoException) => {
      if (error instanceof SyntaxError) return null;
      if (!isMissing(error) && error.code !== 'ENOTDIR') throw error;
      throw new Error(`${backup} is not a backup: it has no ${MANIFEST}. Nothing was changed.`);
    });
  // Read alone first, since a newer format may differ in all else.
  const format = manifestSchema.pick({ format: true }).safeParse(json).data?.format ?? 0;
  if (format > BACKUP_FORMAT) throw fromRelease('a newer');
  const manifest = manifestSchema.safeParse(json).data;
  if (!manifest) throw damaged(`${MANIFEST} cannot be read`);

  const ours = schemaVersion();
  if (manifest.migrations.some((step, index) => step !== ours[index])) throw fromRelease('a newer');
  if (manifest.migrations.length < ours.length) throw fromRelease('an older');
  return manifest;
}

/** Reads every byte of a backup, and throws unless this version can restore it. */
export async function checkBackup(backup: string): Promise<Manifest> {
  const manifest = await readManifest(backup);
  const check = async (file: string, expected: string): Promise<void> => {
    const found = await checksumOf(join(backup, file));
    if (found !== expected) throw damaged(`${file} ${found ? 'has changed' : 'is missing'}`);
  };
  for (const [table, { sha256 }] of Object.entries(manifest.tables))
    await check(tableFile(table), sha256);
  await check(MEDIA_LIST, manifest.mediaListSha256);
  for await (const entry of readMediaList(backup)) await check(mediaFile(entry), entry.sha256);
  return manifest;
}
