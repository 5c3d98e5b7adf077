import { openAsync } from '@op-engineering/op-sqlite';
import type { Connection, SqlValue } from '@/db/database';

export async function openOpSqlite(name: string): Promise<Connection> {
  const db = await openAsync({ name: `${name}.sqlite` });
  return {
    run: async <Row>(statement: string, values?: SqlValue[]) =>
      (await db.execute(statement, values?.length ? values : undefined)).rows as Row[],
    close: () => db.closeAsync(),
  };
}

export async function keepDurably(connection: Connection): Promise<Connection> {
  await connection.run('PRAGMA journal_mode = WAL');
  // A saved moment must survive a flat battery.
  await connection.run('PRAGMA synchronous = FULL');
  return connection;
}
