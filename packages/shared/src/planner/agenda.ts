import type { Holiday } from '../api/planner';
import { eachDay, shiftDay, weekdayOf, type Day } from '../days';
import type { CalendarItem, Task } from '../records/planner';
import { occurrencesBetween, type Occurrence } from './occurrences';

export interface DayAgenda {
  day: Day;
  holidays: Holiday[];
  occurrences: Occurrence[];
  tasks: Task[];
}

export function mondayOf(day: Day): Day {
  return shiftDay(day, -weekdayOf(day));
}

export function agendaBetween(
  { items, tasks, holidays }: { items: CalendarItem[]; tasks: Task[]; holidays: Holiday[] },
  from: Day,
  to: Day,
): DayAgenda[] {
  const occurrences = occurrencesBetween(items, from, to);
  return eachDay(from, to).map((day) => ({
    day,
    holidays: holidays.filter((holiday) => holiday.day === day),
    occurrences: occurrences.filter((occurrence) => occurrence.day === day),
    tasks: tasks.filter((task) => task.dueDate === day),
  }));
}

export function countEntries({ holidays, occurrences, tasks }: DayAgenda): number {
  return holidays.length + occurrences.length + tasks.length;
}
