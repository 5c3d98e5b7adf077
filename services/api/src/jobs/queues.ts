import { setTimeout as delay } from 'node:timers/promises';
import { createPostgresBackend, Queue, Worker, type JobsOptions } from 'bullmq';
import type { Context } from '../context';
import { describeError } from '../log';
import type { Job } from './job';

export interface EnqueueOptions {
  /** While a job with this key is waiting, another is not added. */
  key?: string;
  delayMs?: number;
}

const LOCK_MS = 15_000;
const STALL_CHECK_MS = 5_000;
const FINISH_WITHIN_MS = 5_000;
const ASK_AGAIN_MS = 1_000;

type PostgresQueue = Pick<Queue, 'add' | 'close' | 'getJobCountByTypes' | 'upsertJobScheduler'>;

const optionsFor = ({ attempts = 3 }: Job): JobsOptions => ({
  attempts,
  backoff: { type: 'exponential', delay: 1000 },
  removeOnComplete: true,
  removeOnFail: true,
});

/**
 * When asking for a job fails, as on a full disk, BullMQ asks again at once. The embedded database
 * answers without yielding, so no request would ever be heard again.
 */
function pauseAfterFailures(worker: object): void {
  const internals = worker as { moveToActive(...args: unknown[]): Promise<unknown> };
  const takeJob = internals.moveToActive.bind(worker);
  internals.moveToActive = (...args) =>
    takeJob(...args).catch(async (error: unknown) => {
      await delay(ASK_AGAIN_MS);
      throw error;
    });
}

/** One BullMQ queue for each kind of job. */
export class JobQueues {
  private readonly queues = new Map<string, PostgresQueue>();
  private readonly workers: Pick<Worker, 'close' | 'pause'>[] = [];

  constructor(private readonly ctx: Context) {}

  /** Not inside a transaction: on the embedded database it would wait for ever. */
  async add<Data>(job: Job<Data>, data: Data, options: EnqueueOptions = {}): Promise<void> {
    await this.queue(job).add(job.name, data, {
      ...optionsFor(job),
      delay: options.delayMs,
      deduplication: options.key ? { id: options.key, keepLastIfActive: true } : undefined,
    });
  }

  /** How many are waiting, delayed or running. */
  async countUnfinished(job: Job): Promise<number> {
    return this.queue(job).getJobCountByTypes('waiting', 'delayed', 'active');
  }

  async work(job: Job): Promise<void> {
    const worker = new Worker(
      job.name,
      ({ data, attemptsMade, opts }) =>
        this.run(job, data, attemptsMade + 1 >= (opts.attempts ?? 1)),
      {
        connection: this.ctx.database.queuePool,
        concurrency: job.concurrency ?? 1,
        lockDuration: LOCK_MS,
        stalledInterval: STALL_CHECK_MS,
        // A job is not at fault when its process is killed.
        maxStalledCount: 100,
      },
      createPostgresBackend,
    );
    pauseAfterFailures(worker);
    worker.on('error', (error) => this.logQueueError(job, error));
    this.workers.push(worker);
    await worker.waitUntilReady();
    if (job.everyMs) {
      await this.queue(job).upsertJobScheduler(
        job.name,
        { every: job.everyMs },
        { opts: optionsFor(job) },
      );
    }
  }

  /** A job that does not finish in time is taken up again after the next start. */
  async close(): Promise<void> {
    const finished = Promise.allSettled(this.workers.map((worker) => worker.pause()));
    await Promise.race([finished, delay(FINISH_WITHIN_MS, null, { ref: false })]);
    await Promise.allSettled(this.workers.map((worker) => worker.close(true)));
    await Promise.allSettled([...this.queues.values()].map((queue) => queue.close()));
  }

  private async run(job: Job, data: unknown, isLast: boolean): Promise<void> {
    try {
      await job.run(this.ctx, data, { isLast });
    } catch (error) {
      this.ctx.log.error('A job failed', { job: job.name, isLast, ...describeError(error) });
      // BullMQ stores the message, and the real one may quote a family.
      throw new Error('See the log.');
    }
  }

  private queue(job: Job): PostgresQueue {
    const open = this.queues.get(job.name);
    if (open) return open;
    const queue = new Queue(
      job.name,
      { connection: this.ctx.database.queuePool },
      createPostgresBackend,
    );
    queue.on('error', (error) => this.logQueueError(job, error));
    this.queues.set(job.name, queue);
    return queue;
  }

  private logQueueError(job: Job, error: unknown): void {
    this.ctx.log.warn('A queue is in trouble', { job: job.name, ...describeError(error) });
  }
}
