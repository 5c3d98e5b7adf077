import {
  lessonAttemptSchema,
  lessonSchema,
  type Lesson,
  type LessonAttempt,
} from '../../records/lesson';
import { ALL_WRITES, type KindSpec } from '../kindSpec';

export const lessons: KindSpec<Lesson> = {
  path: 'lessons',
  noun: 'lesson',
  schema: lessonSchema,
  allows: ALL_WRITES,
  readOnly: ['completedAt'],
  defaults: () => ({ steps: [], state: 'draft' }),
  order: { by: 'title' },
  searchIn: ['title'],
};

export const lessonAttempts: KindSpec<LessonAttempt> = {
  path: 'lesson-attempts',
  noun: 'attempt',
  schema: lessonAttemptSchema,
  allows: [],
  order: { by: 'startedAt', descending: true },
};
