import type { Connection } from '@/db/database';
import { keepDurably, openOpSqlite } from './opSqlite';

export async function openConnection(name: string): Promise<Connection> {
  return keepDurably(await openOpSqlite(name));
}
