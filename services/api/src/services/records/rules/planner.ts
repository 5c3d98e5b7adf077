import type { RecordRules } from '../recordRules';

export const calendarItemRules: RecordRules<'calendarItems'> = {};

export const taskRules: RecordRules<'tasks'> = {};
