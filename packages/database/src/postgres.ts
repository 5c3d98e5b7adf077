import { randomUUID } from 'node:crypto';
import type { PgPool } from 'bullmq';
import pg from 'pg';
import { SESSION_SETTINGS, type Connections } from './connections';

const QUERY_CONNECTIONS = 12;
const QUEUE_CONNECTIONS = 20;
const NAME_PREFIX = 'home-education-record ';

function createPool(url: string, name: string, max: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    max,
    keepAlive: true,
    connectionTimeoutMillis: 20_000,
    onConnect: async (client) =>
      void (await client.query(`${SESSION_SETTINGS}; SET application_name TO '${name}'`)),
  });
  // The pool replaces a dropped connection, and the query that was using it is rejected.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool.setMaxListeners(0);
}

export function connectToPostgres(url: string): Connections {
  const name = NAME_PREFIX + randomUUID();
  const pool = createPool(url, name, QUERY_CONNECTIONS);
  const queuePool = createPool(url, name, QUEUE_CONNECTIONS);
  return {
    pool,
    queuePool: queuePool as unknown as PgPool,
    close: async () => void (await Promise.all([pool.end(), queuePool.end()])),
  };
}

/** Whether another server or command has this database open. A server always holds a connection. */
export async function isOpenElsewhere(pool: pg.Pool): Promise<boolean> {
  const { rows } = await pool.query(
    `SELECT FROM pg_stat_activity
     WHERE datname = current_database() AND starts_with(application_name, $1)
       AND application_name <> current_setting('application_name')`,
    [NAME_PREFIX],
  );
  return rows.length > 0;
}
