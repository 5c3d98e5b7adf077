import type { WriteUp } from '@homeed/ai/writeUp/types';
import type { Family } from '@homeed/database/client';
import type { Moment } from '@homeed/shared/records/moment';
import { sourceChanged } from '@homeed/shared/sync/momentEdits';
import type { Context } from '../../context';
import { lapsedSince } from '../lapse';
import { changeRecords } from '../records/changeRecords';
import { chosenSubjectsOf } from './facts';

export const UNFINISHED: Moment['aiState'][] = ['pending', 'processing'];

/** A moment as it stood when work on it began. */
export interface Run {
  family: Family;
  moment: Moment;
}

/** Whether a parent has settled both the words and the subjects, leaving the AI nothing to do. */
export function isSettled({ approved, narrativeBy, subjectsBy }: Moment): boolean {
  return approved || (narrativeBy === 'parent' && subjectsBy === 'parent');
}

function withoutWriteUp(moment: Moment): Partial<Moment> {
  return { aiState: isSettled(moment) || moment.narrativeBy === 'parent' ? 'done' : 'failed' };
}

/** Marks the moment as processing. Null if it needs no write-up, or the family has lapsed. */
export function beginRun(ctx: Context, familyId: string, momentId: string): Promise<Run | null> {
  return changeRecords(ctx, familyId, async (records) => {
    const { family } = records;
    const found = await records.get('moments', momentId);
    if (!found || !UNFINISHED.includes(found.aiState)) return null;
    if (lapsedSince(family) || family.deletedAt) {
      await records.update('moments', momentId, withoutWriteUp(found));
      return null;
    }
    return { family, moment: await records.update('moments', momentId, { aiState: 'processing' }) };
  });
}

/** Saves a step's result, unless the moment has gone, or been changed and so queued afresh. */
export function saveIfCurrent(
  ctx: Context,
  { family, moment }: Run,
  fieldsFor: (current: Moment) => Partial<Moment>,
): Promise<Moment | null> {
  return changeRecords(ctx, family.id, async (records) => {
    const current = await records.get('moments', moment.id);
    if (!current || !UNFINISHED.includes(current.aiState) || sourceChanged(moment, current)) {
      return null;
    }
    return records.update('moments', moment.id, fieldsFor(current));
  });
}

export function failRun(ctx: Context, run: Run): Promise<Moment | null> {
  return saveIfCurrent(ctx, run, withoutWriteUp);
}

/** What a parent wrote, chose or approved stands. */
export function finishRun(ctx: Context, run: Run, result: WriteUp | null): Promise<Moment | null> {
  return saveIfCurrent(ctx, run, (current) => {
    if (isSettled(current)) return { aiState: 'done' };
    // The draft would link to a subject that the parent has just changed.
    const isStale = chosenSubjectsOf(current).join() !== chosenSubjectsOf(run.moment).join();
    if (!result || isStale) return { aiState: 'pending' };

    const { narrative, accountLength, subjects } = result;
    return {
      aiState: 'done',
      ...(current.narrativeBy !== 'parent' && { narrative, accountLength, narrativeBy: 'ai' }),
      ...(current.subjectsBy !== 'parent' && { subjects, subjectsBy: 'ai' }),
    };
  });
}
