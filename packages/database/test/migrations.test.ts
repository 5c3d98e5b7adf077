import { MIGRATED_SCHEMA, sqlSince } from '../scripts/schemaChanges';
import { connectToMemory } from '../src/embedded';
import { migrate, readMigrations } from '../src/migrate';
import type { Connections } from '../src/connections';

const STRUCTURE = `
  SELECT concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default) AS part
    FROM information_schema.columns WHERE table_schema = 'public' AND table_name <> '_migrations'
  UNION SELECT indexdef FROM pg_indexes WHERE schemaname = 'public' AND tablename <> '_migrations'
  UNION SELECT conname || pg_get_constraintdef(oid) FROM pg_constraint
    WHERE contype = 'f' AND connamespace = 'public'::regnamespace
  UNION SELECT typname || ' ' || enumlabel FROM pg_enum JOIN pg_type t ON t.oid = enumtypid
    WHERE typnamespace = 'public'::regnamespace
  ORDER BY 1`;

let migrated: Connections;
beforeAll(async () => {
  migrated = await connectToMemory();
  await migrate(migrated.pool);
});
afterAll(() => migrated.close());

const structureOf = async ({ pool }: Connections) =>
  (await pool.query(STRUCTURE)).rows.map(({ part }) => part);

it('builds exactly what the schema describes', async () => {
  const fromSchema = await connectToMemory();
  await fromSchema.pool.query(sqlSince());
  const expected = await structureOf(fromSchema).finally(() => fromSchema.close());
  expect(expected).toContain('Moment narrative text YES');
  expect(await structureOf(migrated)).toEqual(expected);
});

it('has the schema on file from which the next migration will be written', () => {
  expect(sqlSince(MIGRATED_SCHEMA)).toBe('');
});

it('changes nothing when run again, or when a later migration fails part-way', async () => {
  const before = await structureOf(migrated);
  await migrate(migrated.pool);
  const broken = {
    name: '9999_broken',
    checksum: '',
    sql: 'CREATE TABLE half (a int); SELECT 1/0',
  };
  await expect(migrate(migrated.pool, [...readMigrations(), broken])).rejects.toThrow(
    'division by zero',
  );
  expect(await structureOf(migrated)).toEqual(before);
});

it('refuses a database that a later version has written', async () => {
  await expect(migrate(migrated.pool, [])).rejects.toThrow('another version');
});
