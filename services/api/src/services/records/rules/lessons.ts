import type { RecordRules } from '../recordRules';

export const lessonRules: RecordRules<'lessons'> = {
  beforeDelete: ({ records, id }) => records.removeWhere('lessonAttempts', { lessonId: id }),
};
