import type { Kind } from '@homeed/shared/sync/kinds';
import type { RecordRules } from '../recordRules';
import { bookRules } from './books';
import { childRules, userRules } from './family';
import { lessonRules } from './lessons';
import { momentRules } from './moments';
import { calendarItemRules, taskRules } from './planner';
import { reportProfileRules, reportRules } from './reports';

/** Looked up when called, since some rules lead back to this module. */
export function rulesFor<K extends Kind>(kind: K): RecordRules<K> {
  const rules: { [Name in Kind]?: RecordRules<Name> } = {
    users: userRules,
    children: childRules,
    moments: momentRules,
    books: bookRules,
    calendarItems: calendarItemRules,
    tasks: taskRules,
    lessons: lessonRules,
    reports: reportRules,
    reportProfiles: reportProfileRules,
  };
  return rules[kind] ?? {};
}
