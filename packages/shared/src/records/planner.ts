import { z } from 'zod';
import { parseRepeat } from '../planner/repeat';
import { MAX_CHILDREN } from './family';
import {
  dayField,
  idField,
  instantField,
  requiredTextField,
  syncedFields,
  textField,
} from './fields';

export const calendarItemSchema = z.object({
  ...syncedFields,
  familyId: idField,
  title: requiredTextField('The title', 120),
  childIds: z.array(idField).max(MAX_CHILDREN),
  startAt: instantField,
  durationMin: z
    .number('Say how many minutes it lasts.')
    .int('Give the length in whole minutes.')
    .min(1, 'An activity lasts at least a minute.')
    .max(1440, 'An activity can last at most 24 hours.'),
  rrule: textField('The repeat rule', 200)
    .refine(
      (rrule) => parseRepeat(rrule) !== null,
      'A repeat can be FREQ=DAILY, FREQ=WEEKLY with BYDAY, or FREQ=MONTHLY with BYMONTHDAY.',
    )
    .nullable(),
  exceptions: z.array(dayField).max(5000),
});
export type CalendarItem = z.infer<typeof calendarItemSchema>;

export const taskSchema = z.object({
  ...syncedFields,
  familyId: idField,
  title: requiredTextField('The task', 200),
  dueDate: dayField.nullable(),
  assigneeUserId: idField.nullable(),
  done: z.boolean(),
});
export type Task = z.infer<typeof taskSchema>;
