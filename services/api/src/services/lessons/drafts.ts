import { AiFailure } from '@homeed/ai/failure';
import { lessonTask } from '@homeed/ai/lessons/task';
import { gateLesson } from '@homeed/ai/privacy/gate';
import type { draftLesson, LessonDraft } from '@homeed/shared/api/lessons';
import type { z } from 'zod';
import type { Context } from '../../context';
import { notFound, Refusal } from '../../refusal';
import { aiService } from '../ai';
import { householdOf } from '../writeUps/household';

const DRAFTS = {
  name: 'lesson-draft',
  tries: 300,
  seconds: 3600,
  message: 'That is a lot of drafts.',
};

export async function draftFor(
  ctx: Context,
  familyId: string,
  request: z.output<typeof draftLesson.body>,
): Promise<LessonDraft> {
  const household = await householdOf(ctx.db, familyId);
  if (!household.children.some(({ id }) => id === request.childId)) throw notFound('child');
  await ctx.limits.spend(DRAFTS, familyId);
  try {
    return await ctx.use(aiService).perform(lessonTask, gateLesson(household, request));
  } catch (error) {
    if (!(error instanceof AiFailure)) throw error;
    ctx.log.warn('A lesson could not be drafted', { reason: error.reason });
    throw new Refusal(
      503,
      'draft_unavailable',
      'The lesson could not be drafted just now. Try again.',
    );
  }
}
