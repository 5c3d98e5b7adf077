import { z } from 'zod';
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
  durationMin: z.number().int().min(1).max(1440),
  rrule: textField('The repeat rule', 200).nullable(),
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
