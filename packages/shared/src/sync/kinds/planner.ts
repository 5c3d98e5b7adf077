import {
  calendarItemSchema,
  taskSchema,
  type CalendarItem,
  type Task,
} from '../../records/planner';
import { ALL_WRITES, type KindSpec } from '../kindSpec';

export const calendarItems: KindSpec<CalendarItem> = {
  path: 'calendar-items',
  noun: 'calendar item',
  schema: calendarItemSchema,
  allows: ALL_WRITES,
  defaults: () => ({ childIds: [], exceptions: [] }),
  sets: ['childIds', 'exceptions'],
  order: { by: 'startAt' },
  searchIn: ['title'],
};

export const tasks: KindSpec<Task> = {
  path: 'tasks',
  noun: 'task',
  schema: taskSchema,
  allows: ALL_WRITES,
  defaults: () => ({ done: false }),
  order: { by: 'title' },
  searchIn: ['title'],
};
