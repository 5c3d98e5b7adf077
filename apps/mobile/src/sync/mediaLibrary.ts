import { KINDS, mediaKeyOf, specOf, type Kind } from '@homeed/shared/sync/kinds';
import { v4 as uuid } from 'uuid';
import type { ApiClient } from '../api/client';
import { ApiError } from '../api/errors';
import { LIST, type Sql } from '../db/database';
import { fieldPath } from '../db/recordQuery';
import type { Held } from '../db/recordRows';

/** One user's files, by key. No path is ever stored, since the app's folder moves on update. */
export interface MediaFiles {
  has(key: string): Promise<boolean>;
  copyIn(key: string, sourceUri: string): Promise<void>;
  write(key: string, bytes: Uint8Array): Promise<void>;
  read(key: string): Promise<Uint8Array>;
  uri(key: string, extension?: string): Promise<string>;
  remove(key: string): Promise<void>;
  removeAll(): Promise<void>;
}

const pathOf = (key: string): string => `/media/${encodeURIComponent(key)}`;

/** Photos, recordings and PDFs: kept on the phone, sent up, and fetched when first wanted. */
export class MediaLibrary {
  private readonly files: MediaFiles;
  private readonly api: ApiClient;
  private readonly downloads = new Map<string, Promise<void>>();
  private erased = false;

  constructor(files: MediaFiles, api: ApiClient) {
    this.files = files;
    this.api = api;
  }

  /** Copies a file out of the cache, which the system may empty at any time, and returns its key. */
  async keep(sourceUri: string): Promise<string> {
    const key = uuid();
    await this.files.copyIn(key, sourceUri);
    return key;
  }

  has(key: string): Promise<boolean> {
    return this.files.has(key);
  }

  /** Give `extension` where a player or share sheet goes by it. */
  async uri(key: string, extension?: string): Promise<string> {
    if (!(await this.files.has(key))) {
      const download =
        this.downloads.get(key) ?? this.download(key).finally(() => this.downloads.delete(key));
      this.downloads.set(key, download);
      await download;
    }
    return this.files.uri(key, extension);
  }

  async upload(
    key: string,
    unlessPresent = false,
    headers: Record<string, string> = {},
  ): Promise<void> {
    const held = await this.files.has(key);
    // A record split from the other parent's refers to a file that only the server has.
    if ((unlessPresent || !held) && (await this.api.exists(pathOf(key)))) return;
    if (!held) throw new ApiError(404, 'file_missing', 'The file for this is not on this phone.');
    const bytes = await this.files.read(key);
    await this.api.call({ method: 'PUT', path: pathOf(key), access: 'parent' }, { bytes, headers });
  }

  /** Removes the files of deleted records, unless another record shares them. */
  async release(sql: Sql, kind: Kind, removed: Held[]): Promise<void> {
    const keys = new Set(removed.flatMap(({ shown }) => mediaKeyOf(kind, shown) ?? []));
    for (const user of KINDS) {
      const { media } = specOf(user);
      if (!media || keys.size === 0) continue;
      const field = `json_extract(doc, ${fieldPath(user, media)})`;
      const inUse = await sql.run<{ key: string }>(
        `SELECT ${field} AS key FROM records WHERE kind = ? AND ${field} IN ${LIST}`,
        [user, JSON.stringify([...keys])],
      );
      for (const { key } of inUse) keys.delete(key);
    }
    for (const key of keys) await this.files.remove(key);
  }

  erase(): Promise<void> {
    this.erased = true;
    return this.files.removeAll();
  }

  private async download(key: string): Promise<void> {
    const bytes = await this.api.download(pathOf(key));
    if (!this.erased) await this.files.write(key, bytes);
  }
}
