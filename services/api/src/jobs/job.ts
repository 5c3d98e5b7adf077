import type { Context } from '../context';

/** Work that survives a restart. It may run more than once, and its data holds only ids. */
export interface Job<Data = unknown> {
  name: string;
  /** How many run at once in each process; 1 unless stated. */
  concurrency?: number;
  /** Tries, with a growing wait between them; 3 unless stated. */
  attempts?: number;
  /** Makes it run by itself, with no data, in one process at a time. */
  everyMs?: number;
  run(ctx: Context, data: Data, attempt: { isLast: boolean }): Promise<void>;
}

export const defineJob = <Data = void>(job: Job<Data>): Job<Data> => job;
