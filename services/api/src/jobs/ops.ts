import { defineResource } from '../context';
import { backUp } from '../services/backups/backUp';
import { shareRemovalsJob } from '../services/backups/removals';
import { DAY_MS, expireBackups, newestBackup, shelfOf } from '../services/backups/shelf';
import { defineJob, type Job } from './job';

const HOUR_MS = 3_600_000;

const lastTry = defineResource({ open: () => ({ at: 0 }) });

/** It looks each minute, so that a start is soon followed by any backup that is due. */
export const backupJob = defineJob({
  name: 'backup',
  everyMs: 60_000,
  attempts: 1,
  async run(ctx) {
    const shelf = shelfOf(ctx.config);
    if (!shelf) return;
    await expireBackups(shelf);
    const newest = await newestBackup(shelf);
    if (newest && Date.now() - newest.madeAt < DAY_MS) return;
    // On a new machine, an empty backup would become the newest just before someone restores.
    if ((await ctx.db.family.count()) === 0) return;
    // One that fails, as on a full disk, is tried again only hourly.
    const tried = ctx.use(lastTry);
    if (Date.now() - tried.at < HOUR_MS) return;
    tried.at = Date.now();
    const { path, ...counts } = await backUp(ctx, shelf);
    tried.at = 0;
    ctx.log.info('A backup was made', { path, ...counts });
    if (counts.lostFiles > 0) ctx.log.error('The media folder has lost files', counts);
  },
});

export const sweepMediaJob = defineJob({
  name: 'sweep-media',
  everyMs: DAY_MS,
  async run({ media, log }) {
    const files = await media.removeUnnamed();
    if (files > 0) log.info('Files with no row were removed', { files });
  },
});

export const jobs: Job[] = [backupJob, shareRemovalsJob, sweepMediaJob];
