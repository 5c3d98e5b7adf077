import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Db, Media } from '@homeed/database/client';
import { flushToDisk } from '@homeed/database/disk';

export interface MediaContent {
  bytes: Uint8Array;
  contentType: string;
  width?: number;
  height?: number;
  /** Of the upload, where the stored bytes differ from it. */
  sha256?: string;
}

export interface StoredMedia extends Media {
  path: string;
}

const ABANDONED_AFTER_MS = 3_600_000;
const UNNAMED_FOR_MS = 86_400_000;

export const sha256Of = (bytes: Uint8Array): string =>
  createHash('sha256').update(bytes).digest('hex');

/**
 * Photos, voice notes and PDFs, as `media/<family>/<key>` with a row each. A file is whole and on
 * disk before its row exists, and never changes. Not for use in a transaction.
 */
export class MediaStore {
  readonly folder: string;
  private readonly incoming: string;

  constructor(
    private readonly db: Db,
    dataDir: string,
  ) {
    this.folder = join(dataDir, 'media');
    this.incoming = join(this.folder, 'incoming');
  }

  /** Rejects with a unique violation if the key is taken. */
  async save(familyId: string, key: string, content: MediaContent): Promise<StoredMedia> {
    const { bytes, sha256 = sha256Of(bytes), ...description } = content;
    const path = this.pathOf(familyId, key);
    const draft = join(this.incoming, randomUUID());
    await mkdir(this.incoming, { recursive: true, mode: 0o700 });
    try {
      await writeFile(draft, bytes, { mode: 0o600, flush: true });
      // The row claims the key first, so a rival upload cannot replace the file.
      return await this.db.$transaction(async (tx) => {
        const row = await tx.media.create({
          data: { key, familyId, sha256, size: bytes.length, ...description },
        });
        await this.moveIntoPlace(draft, path);
        return { ...row, path };
      });
    } finally {
      await rm(draft, { force: true });
    }
  }

  async find(familyId: string, key: string): Promise<StoredMedia | null> {
    const [found] = await this.list(familyId, [key]);
    return found ?? null;
  }

  /** All of a family's files, or those of `keys` that it has. */
  async list(familyId: string, keys?: string[]): Promise<StoredMedia[]> {
    const rows = await this.db.media.findMany({ where: { familyId, key: keys && { in: keys } } });
    return rows.map((row) => ({ ...row, path: this.pathOf(familyId, row.key) }));
  }

  async read(familyId: string, key: string): Promise<(StoredMedia & { bytes: Buffer }) | null> {
    const found = await this.find(familyId, key);
    return found && { ...found, bytes: await readFile(found.path) };
  }

  async remove(familyId: string, keys: string[]): Promise<void> {
    await this.db.media.deleteMany({ where: { familyId, key: { in: keys } } });
    await Promise.all(keys.map((key) => rm(this.pathOf(familyId, key), { force: true })));
  }

  async removeFamily(familyId: string): Promise<void> {
    await this.db.media.deleteMany({ where: { familyId } });
    await rm(join(this.folder, familyId), { recursive: true, force: true });
  }

  /** Removes what a process that was killed in mid-upload left behind. */
  async removeAbandoned(): Promise<void> {
    await mkdir(this.incoming, { recursive: true, mode: 0o700 });
    for (const name of await readdir(this.incoming)) {
      const draft = join(this.incoming, name);
      const stats = await stat(draft).catch(() => null);
      if (stats && Date.now() - stats.mtimeMs > ABANDONED_AFTER_MS)
        await rm(draft, { force: true });
    }
  }

  /**
   * Removes files that have had no row for a day, and returns how many. The folders of families
   * that this database does not know are left, since it may be the wrong database.
   */
  async removeUnnamed(now = Date.now()): Promise<number> {
    let removed = 0;
    for (const { id } of await this.db.family.findMany({ select: { id: true } })) {
      if (!existsSync(join(this.folder, id))) continue;
      const names = await readdir(join(this.folder, id));
      const named = new Set((await this.list(id)).map(({ key }) => key));
      for (const name of names.filter((key) => !named.has(key))) {
        const stats = await stat(this.pathOf(id, name)).catch(() => null);
        if (!stats?.isFile() || now - stats.mtimeMs < UNNAMED_FOR_MS) continue;
        await rm(this.pathOf(id, name), { force: true });
        removed++;
      }
    }
    return removed;
  }

  /** Puts a backup's copy of a file in place. It touches no row, so it suits a transaction. */
  async putBack(familyId: string, key: string, source: string): Promise<void> {
    const draft = join(this.incoming, randomUUID());
    await mkdir(this.incoming, { recursive: true, mode: 0o700 });
    try {
      await copyFile(source, draft);
      await flushToDisk(draft);
      await this.moveIntoPlace(draft, this.pathOf(familyId, key));
    } finally {
      await rm(draft, { force: true });
    }
  }

  pathOf(familyId: string, key: string): string {
    return join(this.folder, familyId, key);
  }

  private async moveIntoPlace(draft: string, path: string): Promise<void> {
    if (await mkdir(dirname(path), { recursive: true, mode: 0o700 }))
      await flushToDisk(this.folder);
    await rename(draft, path);
    await flushToDisk(dirname(path));
  }
}
