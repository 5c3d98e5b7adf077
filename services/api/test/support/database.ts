import { createHash, randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { takeSnapshot } from '@homeed/database/embedded';
import { migrate, readMigrations } from '@homeed/database/migrate';
import type { DatabaseLocation } from '@homeed/database/open';
import { connectToPostgres } from '@homeed/database/postgres';

const CACHE = fileURLToPath(new URL('../../../../.cache/', import.meta.url));
const PINNED_VERSIONS = new URL('../../../../packages/database/package.json', import.meta.url);

/** Making a database takes seconds; loading an image of one does not. */
async function migratedSnapshot(): Promise<Blob> {
  const migrations = readMigrations();
  const fingerprint = createHash('sha256')
    .update(JSON.stringify(migrations))
    .update(readFileSync(PINNED_VERSIONS))
    .digest('hex');
  const file = `${CACHE}database-${fingerprint.slice(0, 16)}.tar`;
  if (!existsSync(file)) {
    const snapshot = await takeSnapshot((pool) => migrate(pool, migrations));
    const draft = `${file}.${randomUUID()}`;
    mkdirSync(CACHE, { recursive: true });
    writeFileSync(draft, Buffer.from(await snapshot.arrayBuffer()));
    renameSync(draft, file);
  }
  return new Blob([readFileSync(file)]);
}

async function administer(serverUrl: string, sql: string): Promise<void> {
  const admin = connectToPostgres(serverUrl);
  await admin.pool.query(sql).finally(() => admin.close());
}

/** A new, empty database on the server that TEST_DATABASE_URL names. */
export async function createPostgresDatabase(
  serverUrl = process.env.TEST_DATABASE_URL ?? '',
): Promise<{ url: string; drop(): Promise<void> }> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const url = new URL(serverUrl);
  url.pathname = name;
  await administer(serverUrl, `CREATE DATABASE ${name}`);
  return { url: url.href, drop: () => administer(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`) };
}

/** In memory, or on PostgreSQL when TEST_DATABASE_URL is set. */
export async function createTestDatabase(): Promise<{
  location: DatabaseLocation;
  drop(): Promise<void>;
}> {
  if (!process.env.TEST_DATABASE_URL) {
    return { location: { kind: 'memory', snapshot: await migratedSnapshot() }, async drop() {} };
  }
  const { url, drop } = await createPostgresDatabase();
  return { location: { kind: 'postgres', url }, drop };
}
