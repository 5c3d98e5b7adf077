import { constants, getPriority, setPriority } from 'node:os';
import workerpool from 'workerpool';
import { AiFailure } from '../failure';
import type { WorkerMethods } from './workerProcess';

/** Answers a WorkerProcess. Every error leaves as an AiFailure, which tells it from a crash. */
export function serve(methods: WorkerMethods): void {
  const guarded = Object.entries(methods).map(([name, method]) => [
    name,
    async (...args: never[]) => {
      try {
        return await method(...args);
      } catch (error) {
        throw error instanceof AiFailure
          ? error
          : new AiFailure('unavailable', `${name}: ${error}`);
      }
    },
  ]);
  workerpool.worker(Object.fromEntries(guarded));
}

/** Lowers this process's priority, so that on a small machine requests and text notes come first. */
export function giveWay(): void {
  setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
}
