import type { PgPool } from 'bullmq';
import pg from 'pg';
import { SESSION_SETTINGS, type Connections } from './connections';

const QUERY_CONNECTIONS = 12;
const QUEUE_CONNECTIONS = 20;

function createPool(url: string, max: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    max,
    keepAlive: true,
    connectionTimeoutMillis: 20_000,
    onConnect: async (client) => void (await client.query(SESSION_SETTINGS)),
  });
  // The pool replaces a dropped connection, and the query that was using it is rejected.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool.setMaxListeners(0);
}

export function connectToPostgres(url: string): Connections {
  const pool = createPool(url, QUERY_CONNECTIONS);
  const queuePool = createPool(url, QUEUE_CONNECTIONS);
  return {
    pool,
    queuePool: queuePool as unknown as PgPool,
    close: async () => void (await Promise.all([pool.end(), queuePool.end()])),
  };
}
