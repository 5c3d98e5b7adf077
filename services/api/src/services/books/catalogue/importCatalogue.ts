import { createReadStream, type ReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import type { Db } from '@homeed/database/client';
import { decodeText } from '@homeed/shared/books/import/text';
import { fileTypeFromFile } from 'file-type';
import { readCsvList } from './csvList';
import type { Author, Edition, SkipReason } from './entries';
import { readOpenLibrary } from './openLibrary';

export interface Tally {
  lines: number;
  editions: number;
  authors: number;
  skipped: Partial<Record<SkipReason, number>>;
  /** How much of the file has been read, from 0 to 1. */
  share: number;
}

const LINES_PER_WRITE = 5000;

function open(path: string, gzipped: boolean): { file: ReadStream; bytes: Readable } {
  const file = createReadStream(path);
  // Whoever reads `bytes` gets any failure.
  return { file, bytes: gzipped ? pipeline(file, createGunzip(), () => undefined) : file };
}

async function readOpening(bytes: Readable): Promise<string> {
  for await (const chunk of bytes) return decodeText(chunk as Buffer);
  throw new Error('It is empty.');
}

/** Unchanged rows are left alone, so running it again does not grow the tables. */
async function write(
  db: Db,
  editions: Map<string, Edition>,
  authors: Map<number, Author>,
): Promise<void> {
  await db.$executeRaw`
    INSERT INTO "CatalogueEdition" AS held (isbn, title, author, "authorIds")
    SELECT * FROM json_to_recordset(${JSON.stringify([...editions.values()])}::json)
      AS given(isbn text, title text, author text, "authorIds" int[])
    ON CONFLICT (isbn) DO UPDATE
    SET title = excluded.title, author = excluded.author, "authorIds" = excluded."authorIds"
    WHERE held IS DISTINCT FROM excluded`;
  await db.$executeRaw`
    INSERT INTO "CatalogueAuthor" AS held (id, name)
    SELECT * FROM json_to_recordset(${JSON.stringify([...authors.values()])}::json) AS given(id int, name text)
    ON CONFLICT (id) DO UPDATE SET name = excluded.name WHERE held.name <> excluded.name`;
  editions.clear();
  authors.clear();
}

/** Streams one file into the catalogue. What was written before a failure stays. */
export async function importCatalogue(
  db: Db,
  path: string,
  onProgress?: (tally: Tally) => void,
): Promise<Tally> {
  const { size } = await stat(path);
  const gzipped = (await fileTypeFromFile(path))?.mime.includes('gzip') ?? false;
  const opening = await readOpening(open(path, gzipped).bytes);
  const { file, bytes } = open(path, gzipped);
  const entries = /^\/type\/\w+\t/m.test(opening)
    ? readOpenLibrary(bytes)
    : readCsvList(bytes, opening);

  const tally: Tally = { lines: 0, editions: 0, authors: 0, skipped: {}, share: 0 };
  const editions = new Map<string, Edition>();
  const authors = new Map<number, Author>();
  try {
    for await (const entry of entries) {
      if ('skipped' in entry) {
        tally.skipped[entry.skipped] = (tally.skipped[entry.skipped] ?? 0) + 1;
      } else if ('author' in entry) {
        authors.set(entry.author.id, entry.author);
        tally.authors += 1;
      } else {
        for (const edition of entry.editions) editions.set(edition.isbn, edition);
        tally.editions += 1;
      }
      if (++tally.lines % LINES_PER_WRITE > 0) continue;
      await write(db, editions, authors);
      onProgress?.({ ...tally, share: file.bytesRead / size });
    }
  } finally {
    file.destroy();
    await write(db, editions, authors);
  }
  return { ...tally, share: 1 };
}
