// Usage: npx tsx packages/database/scripts/new-migration.ts <name>
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { MIGRATIONS_FOLDER, readMigrations } from '../src/migrate';
import { MIGRATED_SCHEMA, prisma, sqlSince } from './schemaChanges';

const name = process.argv[2] ?? '';
if (!/^[a-z0-9_]+$/.test(name)) {
  console.error('Name the migration in lower-case letters, digits and underscores.');
  process.exit(1);
}

const sql = sqlSince(existsSync(MIGRATED_SCHEMA) ? MIGRATED_SCHEMA : undefined);
if (sql) {
  const number = String(readMigrations().length + 1).padStart(4, '0');
  const folder = join(MIGRATIONS_FOLDER, `${number}_${name}`);
  mkdirSync(folder);
  writeFileSync(join(folder, 'migration.sql'), sql);

  const schemaFolder = join(MIGRATIONS_FOLDER, '../schema');
  const parts = readdirSync(schemaFolder).map((file) =>
    readFileSync(join(schemaFolder, file), 'utf8'),
  );
  writeFileSync(
    MIGRATED_SCHEMA,
    ['// Written by new-migration.ts. Do not edit.\n', ...parts].join('\n'),
  );
  console.log(`Wrote ${folder}`);
} else {
  console.log('The migrations already match the schema.');
}
prisma('generate');
