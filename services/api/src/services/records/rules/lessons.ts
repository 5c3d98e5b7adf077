import { lessonFault } from '@homeed/shared/lessons/steps';
import { invalid } from '../../../refusal';
import type { RecordRules } from '../recordRules';

export const lessonRules: RecordRules<'lessons'> = {
  beforeSave({ current, next }) {
    const fault = next.state === 'draft' ? null : lessonFault(next.steps);
    if (fault) throw invalid(fault);
    // An edit that was made before the child finished must not undo the finishing.
    if (current?.state === 'completed') return { state: 'completed' };
    if (next.state === 'completed') return { completedAt: new Date().toISOString() };
  },
  beforeDelete: ({ records, id }) => records.removeWhere('lessonAttempts', { lessonId: id }),
};
