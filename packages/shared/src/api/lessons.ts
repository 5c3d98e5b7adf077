import { z } from 'zod';
import { levelSchema } from '../levels';
import { idField, instantField, requiredTextField } from '../records/fields';
import {
  LESSON_STEPS,
  lessonAttemptSchema,
  lessonSchema,
  lessonStepSchema,
} from '../records/lesson';
import { SUBJECTS } from '../subjects';
import { pinField } from '../sync/kinds/family';
import { defineEndpoint } from './endpoint';

export const lessonDraftSchema = z.object({
  title: lessonSchema.shape.title,
  steps: z.array(lessonStepSchema).min(LESSON_STEPS.min).max(LESSON_STEPS.max),
  /** The topic was not known, so the steps are a frame for the parent to fill. */
  isOutline: z.boolean(),
});
export type LessonDraft = z.infer<typeof lessonDraftSchema>;

/** Stores nothing: the parent edits the draft and saves it as a lesson. */
export const draftLesson = defineEndpoint({
  method: 'POST',
  path: '/lesson-drafts',
  access: 'parent',
  body: z.object({
    childId: idField,
    topic: requiredTextField('The topic', 100),
    subject: z.enum(SUBJECTS, 'Choose a subject.'),
    level: levelSchema,
  }),
  response: lessonDraftSchema,
});

export const childLogin = defineEndpoint({
  method: 'POST',
  path: '/child/login',
  access: 'parent',
  body: z.object({ childId: idField, pin: pinField }),
  response: z.object({ token: z.string() }),
});

export const listOwnLessons = defineEndpoint({
  method: 'GET',
  path: '/child/lessons',
  access: 'child',
  response: z.object({ lessons: z.array(lessonSchema) }),
});

const ownLesson = { method: 'POST', access: 'child', params: z.object({ id: idField }) } as const;

export const startLesson = defineEndpoint({
  ...ownLesson,
  path: '/child/lessons/:id/start',
  status: 204,
});

/** Sending the same attempt again changes nothing. */
export const finishLesson = defineEndpoint({
  ...ownLesson,
  path: '/child/lessons/:id/attempts',
  body: z.object({
    attemptId: idField,
    startedAt: instantField,
    /** The first response to each step. */
    responses: z.array(lessonStepSchema.shape.answer).max(LESSON_STEPS.max),
  }),
  response: lessonAttemptSchema,
});
