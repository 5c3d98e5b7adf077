import type { PgPool } from 'bullmq';
import type pg from 'pg';

export interface Connections {
  pool: pg.Pool;
  /** For BullMQ, whose workers each keep a connection to listen on. */
  queuePool: PgPool;
  close(): Promise<void>;
}

/** In any other zone, the Prisma adapter stores summer instants an hour out. */
export const SESSION_SETTINGS = `SET TIME ZONE 'UTC'; SET search_path TO public, bullmq`;
