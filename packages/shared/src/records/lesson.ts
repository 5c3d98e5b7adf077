import { z } from 'zod';
import { levelSchema } from '../levels';
import { subjectSchema } from '../subjects';
import { idField, instantField, requiredTextField, syncedFields, textField } from './fields';

export const LESSON_STEPS = { min: 3, max: 8 } as const;

export const lessonStepSchema = z.object({
  text: textField('The step', 600),
  activityType: z.enum(['none', 'choice', 'match', 'order']),
  options: z.array(textField('An option', 160)).max(12),
  answer: z.array(textField('An answer', 160)).max(12),
});
export type LessonStep = z.infer<typeof lessonStepSchema>;

export const lessonSchema = z.object({
  ...syncedFields,
  childId: idField,
  title: requiredTextField('The title', 120),
  subject: subjectSchema,
  level: levelSchema,
  steps: z.array(lessonStepSchema).max(LESSON_STEPS.max),
  state: z.enum(['draft', 'assigned', 'in_progress', 'completed']),
  completedAt: instantField.nullable(),
});
export type Lesson = z.infer<typeof lessonSchema>;

export const lessonAttemptSchema = z.object({
  ...syncedFields,
  lessonId: idField,
  startedAt: instantField,
  scorePct: z.number().int().min(0).max(100),
  stars: z.number().int().min(0).max(3),
  /** The child's adaptive score once this was counted; null where there was nothing to answer. */
  scoreAfter: z.number().int().min(0).max(100).nullable(),
});
export type LessonAttempt = z.infer<typeof lessonAttemptSchema>;
