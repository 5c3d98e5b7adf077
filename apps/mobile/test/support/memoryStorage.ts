import type { Database } from 'sql.js';
import type { Connection, SqlValue } from '../../src/db/database';
import type { MediaFiles } from '../../src/sync/mediaLibrary';

/** Closing leaves the data in place, so opening it again is a restart. */
export function connectTo(db: Database): Connection {
  let closed = false;
  return {
    async run<Row>(text: string, values: SqlValue[] = []) {
      if (closed) throw new Error('The database is closed.');
      const statement = db.prepare(text, values);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
    async close() {
      closed = true;
    },
  };
}

/** Files in memory. `sources` stands for the cache; a URI that is not in it holds its own text. */
export function memoryFiles(
  kept = new Map<string, Uint8Array>(),
  sources = new Map<string, Uint8Array>(),
  folder = 'file:///documents',
): MediaFiles {
  return {
    has: async (key) => kept.has(key),
    copyIn: async (key, uri) =>
      void kept.set(key, sources.get(uri) ?? new TextEncoder().encode(uri)),
    write: async (key, bytes) => void kept.set(key, bytes),
    read: async (key) => kept.get(key) as Uint8Array,
    uri: async (key, extension) => `${folder}/${key}${extension ? `.${extension}` : ''}`,
    remove: async (key) => void kept.delete(key),
    removeAll: async () => kept.clear(),
  };
}
