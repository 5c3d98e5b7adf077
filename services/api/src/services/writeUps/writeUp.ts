import { AiFailure } from '@homeed/ai/failure';
import { gateWriteUp } from '@homeed/ai/privacy/gate';
import { writeUpTask } from '@homeed/ai/writeUp/task';
import type { WriteUp } from '@homeed/ai/writeUp/types';
import { momentSchema, type Moment } from '@homeed/shared/records/moment';
import type { Context } from '../../context';
import { describeError } from '../../log';
import { aiService } from '../ai';
import { factsOf } from './facts';
import { householdOf } from './household';
import { failRun, finishRun, isSettled, saveIfCurrent, type Run } from './states';

const transcriptField = momentSchema.shape.transcript.unwrap();

export function needsTranscript({ kind, mediaKey, transcript }: Moment): boolean {
  return kind === 'voice' && mediaKey !== null && transcript === null;
}

/** The words in the recording or photo, if they have yet to be made out. */
async function wordsInMedia(
  ctx: Context,
  moment: Moment,
  file: string | null,
): Promise<Partial<Moment> | null> {
  const ai = ctx.use(aiService);
  if (needsTranscript(moment)) {
    if (!file) throw new AiFailure('bad_media', 'The recording has not arrived.');
    const heard = await ai.transcribe(file);
    return { transcript: heard.slice(0, transcriptField.maxLength ?? undefined) };
  }
  if (moment.kind !== 'photo' || !file || moment.photoText !== null) return null;
  return { photoText: await ai.readPhoto(file) };
}

async function draft(ctx: Context, { family, moment }: Run, file: string | null): Promise<WriteUp> {
  const ai = ctx.use(aiService);
  const showsPhoto = ai.seesPhotos && moment.kind === 'photo' && file !== null;
  const photo = showsPhoto ? { file, print: await ai.scourPhoto(file) } : null;
  const facts = await factsOf(ctx.db, family, moment);
  const input = await gateWriteUp(await householdOf(ctx.db, family.id), { ...facts, photo });
  return ai.perform(writeUpTask, input);
}

/**
 * Takes a moment from processing to done or failed. It comes back pending if a parent changed its
 * subjects meanwhile, and null if it was edited or deleted.
 */
export async function writeUp(
  ctx: Context,
  started: Run,
  file: string | null,
  isLastTry: boolean,
): Promise<Moment | null> {
  let run = started;
  try {
    const words = await wordsInMedia(ctx, run.moment, file);
    if (words) {
      const moment = await saveIfCurrent(ctx, run, () => words);
      if (!moment) return null;
      run = { ...run, moment };
    }
    return await finishRun(ctx, run, isSettled(run.moment) ? null : await draft(ctx, run, file));
  } catch (error) {
    const isAiFailure = error instanceof AiFailure;
    // Stopping the server stops its workers. That is no fault of the moment's, and it runs again.
    if (ctx.use(aiService).isClosed() || !(isAiFailure || isLastTry)) throw error;
    const cause = isAiFailure ? { cause: error.message } : describeError(error);
    ctx.log.warn('A write-up failed', { momentId: run.moment.id, ...cause });
    return failRun(ctx, run);
  }
}
