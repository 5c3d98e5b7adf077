import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { runMigrations as migrateQueues, type PgQueryable } from 'bullmq';
import type pg from 'pg';

export const MIGRATIONS_FOLDER = fileURLToPath(new URL('../prisma/migrations', import.meta.url));
const MIGRATION_LOCK = 0x484f4d45;

export interface Migration {
  name: string;
  sql: string;
  checksum: string;
}

export function readMigrations(): Migration[] {
  return readdirSync(MIGRATIONS_FOLDER)
    .filter((name) => /^\d{4}_/.test(name))
    .sort()
    .map((name) => {
      const file = join(MIGRATIONS_FOLDER, name, 'migration.sql');
      // Git may check the file out with Windows line ends.
      const sql = readFileSync(file, 'utf8').replaceAll('\r\n', '\n');
      return { name, sql, checksum: createHash('sha256').update(sql).digest('hex') };
    });
}

async function applyPending(client: pg.PoolClient, migrations: Migration[]): Promise<void> {
  await client.query('SELECT pg_advisory_xact_lock($1)', [MIGRATION_LOCK]);
  await client.query(
    'CREATE TABLE IF NOT EXISTS _migrations (name text PRIMARY KEY, checksum text NOT NULL)',
  );
  const { rows: applied } = await client.query<Omit<Migration, 'sql'>>('TABLE _migrations');
  for (const { name, checksum } of applied) {
    if (!migrations.some((known) => known.name === name && known.checksum === checksum)) {
      throw new Error(
        `The database was written by another version of this program (migration ${name}). ` +
          'Run that version or a newer one. Nothing was changed.',
      );
    }
  }
  for (const { name, sql, checksum } of migrations) {
    if (applied.some((done) => done.name === name)) continue;
    await client.query(sql);
    await client.query('INSERT INTO _migrations VALUES ($1, $2)', [name, checksum]);
  }
}

/** All or nothing, and safe when several processes start at once. */
export async function migrate(pool: pg.Pool, migrations = readMigrations()): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    try {
      await applyPending(client, migrations);
      await client.query('COMMIT');
    } catch (error) {
      await client.query('ROLLBACK');
      throw error;
    }
    await migrateQueues(client as unknown as PgQueryable);
  } finally {
    client.release();
  }
}
