import type { Moment } from '@homeed/shared/records/moment';
import type { Context } from '../../context';
import { defineJob, type Job } from '../../jobs/job';
import { lapsedSince } from '../lapse';
import { changeRecords } from '../records/changeRecords';
import { toRecord } from '../records/rows';
import { beginRun, UNFINISHED } from './states';
import { needsTranscript, writeUp } from './writeUp';

/** After this a photo is written up from its note alone, and a recording fails until it arrives. */
const MEDIA_WAIT_MS = 10 * 60_000;

export interface WriteUpJobData {
  momentId: string;
  hasWaited?: boolean;
}

async function run(
  ctx: Context,
  { momentId, hasWaited }: WriteUpJobData,
  { isLast }: { isLast: boolean },
): Promise<void> {
  const row = await ctx.db.moment.findUnique({
    where: { id: momentId },
    include: { family: true },
  });
  if (!row || !UNFINISHED.includes(row.aiState)) return;
  const moment = toRecord('moments', row);

  const mediaKey = moment.kind === 'photo' || needsTranscript(moment) ? moment.mediaKey : null;
  const media = mediaKey ? await ctx.media.find(row.familyId, mediaKey) : null;
  if (mediaKey && !media && !hasWaited && !lapsedSince(row.family)) {
    const options = { key: `${momentId}-wait`, delayMs: MEDIA_WAIT_MS };
    return ctx.jobs.add(jobFor(moment), { momentId, hasWaited: true }, options);
  }

  const started = await beginRun(ctx, row.familyId, momentId);
  if (!started) return;
  const ended =
    started.moment.mediaKey === moment.mediaKey
      ? await writeUp(ctx, started, media?.path ?? null, isLast)
      : started.moment;
  if (ended && UNFINISHED.includes(ended.aiState)) await queueWriteUp(ctx, ended);
}

// A queue each, so that a long recording or a batch of photos never holds up a note.
export const writeUpJobs = {
  text: defineJob({ name: 'write-up-text', concurrency: 4, run }),
  photo: defineJob({ name: 'write-up-photo', concurrency: 2, run }),
  voice: defineJob({ name: 'write-up-voice', concurrency: 1, run }),
};

function jobFor(moment: Moment): Job<WriteUpJobData> {
  if (needsTranscript(moment)) return writeUpJobs.voice;
  return moment.kind === 'photo' ? writeUpJobs.photo : writeUpJobs.text;
}

/** Queueing a moment twice is harmless: its row says whether there is anything to do. */
export function queueWriteUp(ctx: Context, moment: Moment, key = moment.id): Promise<void> {
  return ctx.jobs.add(jobFor(moment), { momentId: moment.id }, { key });
}

/** Called once a file has arrived. */
export async function queueWriteUpsWaitingFor(
  ctx: Context,
  familyId: string,
  mediaKey: string,
): Promise<void> {
  await changeRecords(ctx, familyId, async (records) => {
    for (const moment of await records.list('moments', { mediaKey })) {
      const gaveUpWaiting = moment.aiState === 'failed' && needsTranscript(moment);
      if (gaveUpWaiting) await records.update('moments', moment.id, { aiState: 'pending' });
      if (gaveUpWaiting || UNFINISHED.includes(moment.aiState)) {
        records.afterCommit(() => queueWriteUp(ctx, moment));
      }
    }
  });
}

/** Finds moments whose job was lost, as when a process dies between saving one and queueing it. */
export async function queueUnfinishedWriteUps(
  ctx: Context,
  { afterRestart }: { afterRestart: boolean },
): Promise<void> {
  const rows = await ctx.db.moment.findMany({ where: { aiState: { in: UNFINISHED } } });
  for (const row of rows) {
    // A killed process's job keeps its key until its lock runs out; a new key need not wait for that.
    const isCutOff = afterRestart && row.aiState === 'processing';
    await queueWriteUp(
      ctx,
      toRecord('moments', row),
      isCutOff ? `${row.id}-${row.version}` : row.id,
    );
  }
}
