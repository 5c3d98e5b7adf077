import type { Connection } from '@/db/database';
import { openOpSqlite } from './opSqlite';

export async function openConnection(name: string): Promise<Connection> {
  const connection = await openOpSqlite(name);
  await connection.run('PRAGMA journal_mode = WAL');
  // A saved moment must survive a flat battery.
  await connection.run('PRAGMA synchronous = FULL');
  return connection;
}
