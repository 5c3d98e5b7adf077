import { isUniqueViolation } from '@homeed/database/client';
import type { finishLesson } from '@homeed/shared/api/lessons';
import { nextAdaptiveScore } from '@homeed/shared/lessons/adaptive';
import { scoreOf } from '@homeed/shared/lessons/steps';
import type { Lesson, LessonAttempt } from '@homeed/shared/records/lesson';
import type { z } from 'zod';
import type { Context } from '../../context';
import { notFound } from '../../refusal';
import type { ChildCaller } from '../accounts/sessions';
import { changeRecords, type FamilyRecords } from '../records/changeRecords';
import { listRecords } from '../records/rows';

export function assignedLessons(
  { db }: Context,
  { familyId, childId }: ChildCaller,
): Promise<Lesson[]> {
  return listRecords(db, familyId, 'lessons', {
    childId,
    state: { in: ['assigned', 'in_progress'] },
  });
}

async function ownLesson(records: FamilyRecords, childId: string, id: string): Promise<Lesson> {
  const lesson = await records.get('lessons', id);
  if (lesson?.childId !== childId || lesson.state === 'draft') throw notFound('lesson');
  return lesson;
}

export function markStarted(
  ctx: Context,
  { familyId, childId }: ChildCaller,
  id: string,
): Promise<void> {
  return changeRecords(ctx, familyId, async (records) => {
    const { state } = await ownLesson(records, childId, id);
    if (state === 'assigned') await records.update('lessons', id, { state: 'in_progress' });
  });
}

export function recordAttempt(
  ctx: Context,
  { familyId, childId }: ChildCaller,
  lessonId: string,
  { attemptId, startedAt, responses }: z.output<typeof finishLesson.body>,
): Promise<LessonAttempt> {
  return changeRecords(ctx, familyId, async (records) => {
    const { steps, state } = await ownLesson(records, childId, lessonId);
    const [earlier] = await records.list('lessonAttempts', { id: attemptId, lessonId });
    if (earlier) return earlier;
    const child = await records.get('children', childId);
    if (!child || state === 'completed') throw notFound('lesson');

    const score = scoreOf(steps, responses);
    // Listening alone says nothing of a child's level.
    const wasTested = steps.some(({ activityType }) => activityType !== 'none');
    const scoreAfter = wasTested ? nextAdaptiveScore(child.adaptiveScore, score.scorePct) : null;
    if (scoreAfter !== null)
      await records.update('children', childId, { adaptiveScore: scoreAfter });
    await records.update('lessons', lessonId, {
      state: 'completed',
      completedAt: new Date().toISOString(),
    });
    return records.create('lessonAttempts', {
      id: attemptId,
      lessonId,
      startedAt,
      ...score,
      scoreAfter,
    });
  }).catch((error: unknown) => {
    throw isUniqueViolation(error) ? notFound('attempt') : error;
  });
}
