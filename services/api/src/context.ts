import type { Db } from '@homeed/database/client';
import { openDatabase, type Database } from '@homeed/database/open';
import type { Config } from './config/config';
import { JobQueues } from './jobs/queues';
import { createLog, type Log } from './log';
import { createMailer, type Mailer } from './services/mail';
import { MediaStore } from './services/media/store';
import { RateLimits } from './services/rateLimits';

/** Something that a feature keeps for the life of a server, such as a pool of workers. */
export interface Resource<T> {
  open(ctx: Context): T;
  close?(value: T): unknown;
}

export const defineResource = <T>(resource: Resource<T>): Resource<T> => resource;

/** All that routes, jobs and operator commands share. */
export class Context {
  readonly db: Db;
  readonly log: Log;
  readonly mail: Mailer;
  readonly media: MediaStore;
  readonly limits: RateLimits;
  readonly jobs: JobQueues;
  /** Where people reach this server. Links are made from it, never from a request's Host. */
  baseUrl: string;
  private readonly resources = new Map<Resource<unknown>, unknown>();

  constructor(
    readonly config: Config,
    readonly database: Database,
  ) {
    this.db = database.db;
    this.log = createLog(config.logLevel);
    this.mail = createMailer(config);
    this.media = new MediaStore(database.db, config.dataDir);
    this.limits = new RateLimits(database.pool);
    this.jobs = new JobQueues(this);
    this.baseUrl = config.publicUrl ?? `http://localhost:${config.port}`;
  }

  /** Opens the resource on first use. */
  use<T>(resource: Resource<T>): T {
    if (!this.resources.has(resource)) this.resources.set(resource, resource.open(this));
    return this.resources.get(resource) as T;
  }

  async close(): Promise<void> {
    await this.jobs.close();
    await Promise.allSettled(
      [...this.resources].map(async ([resource, value]) => resource.close?.(value)),
    );
    await this.database.close();
  }
}

export async function openContext(config: Config): Promise<Context> {
  return new Context(config, await openDatabase(config.database));
}
