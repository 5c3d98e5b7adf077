import { queueUnfinishedWriteUps, writeUpJobs } from '../services/writeUps/queue';
import { defineJob, type Job } from './job';

const sweepJob = defineJob({
  name: 'write-up-sweep',
  everyMs: 60_000,
  run: (ctx) => queueUnfinishedWriteUps(ctx, { afterRestart: false }),
});

export const jobs: Job[] = [...Object.values(writeUpJobs), sweepJob];
