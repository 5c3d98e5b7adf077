import { createHash } from 'node:crypto';
import type { Database } from '@homeed/database/open';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { Refusal } from '../refusal';

export interface Limit {
  name: string;
  tries: number;
  seconds: number;
  /** Followed by how long to wait. */
  message?: string;
}

/** Keeps e-mail and network addresses out of the table. */
const digest = (subject: string): string =>
  createHash('sha256').update(subject).digest('base64url');

function tooMany({ message = 'Too many tries.' }: Limit, waitMs: number): Refusal {
  const retryAfterSeconds = Math.max(1, Math.ceil(waitMs / 1000));
  const minutes = Math.ceil(retryAfterSeconds / 60);
  const wait = minutes === 1 ? '1 minute' : `${minutes} minutes`;
  return new Refusal(429, 'too_many', `${message} Try again in ${wait}.`, { retryAfterSeconds });
}

/** Counts in the database, so a limit holds across processes and restarts. Not for use in a transaction. */
export class RateLimits {
  private readonly limiters = new Map<string, RateLimiterPostgres>();

  constructor(private readonly pool: Database['pool']) {}

  /** Counts one try and returns how many are left, or refuses with 429. */
  async spend(limit: Limit, subject: string): Promise<number> {
    try {
      return (await this.limiter(limit).consume(digest(subject))).remainingPoints;
    } catch (error) {
      throw error instanceof RateLimiterRes ? tooMany(limit, error.msBeforeNext) : error;
    }
  }

  /** Takes back one try that turned out to be good. */
  async refund(limit: Limit, subject: string): Promise<void> {
    await this.limiter(limit).reward(digest(subject));
  }

  async reset(limit: Limit, subject: string): Promise<void> {
    await this.limiter(limit).delete(digest(subject));
  }

  private limiter({ name, tries, seconds }: Limit): RateLimiterPostgres {
    let limiter = this.limiters.get(name);
    if (!limiter) {
      limiter = new RateLimiterPostgres({
        storeClient: this.pool,
        storeType: 'pool',
        tableName: 'RateLimit',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points: tries,
        duration: seconds,
      });
      this.limiters.set(name, limiter);
    }
    return limiter;
  }
}
