import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const PACKAGE_FOLDER = fileURLToPath(new URL('..', import.meta.url));

export function prisma(...args: string[]): string {
  const cli = createRequire(import.meta.url).resolve('prisma/build/index.js');
  return execFileSync(process.execPath, [cli, ...args], {
    cwd: PACKAGE_FOLDER,
    encoding: 'utf8',
    env: { ...process.env, CHECKPOINT_DISABLE: '1' },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
}

/** The schema as it stood when the last migration was written. */
export const MIGRATED_SCHEMA = fileURLToPath(
  new URL('../prisma/migrations/migrated.prisma', import.meta.url),
);

/** The SQL that takes a database from `schemaFile`, or from nothing, to today's schema. */
export function sqlSince(schemaFile?: string): string {
  const from = schemaFile ? ['--from-schema-datamodel', schemaFile] : ['--from-empty'];
  const sql = prisma(
    'migrate',
    'diff',
    ...from,
    '--to-schema-datamodel',
    'prisma/schema',
    '--script',
  );
  return /^(?!--)\S/m.test(sql) ? sql : '';
}
