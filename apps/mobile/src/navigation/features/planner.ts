import { CalendarItemScreen } from '@/screens/CalendarItemScreen';
import { PlanDayScreen } from '@/screens/PlanDayScreen';
import { TaskScreen } from '@/screens/TaskScreen';
import type { ScreenTable } from '../screenTable';

export type PlannerParams = {
  /** `day` is the occurrence that was opened, or the date for a new item. */
  CalendarItem: { id?: string; day?: string } | undefined;
  PlanDay: { day: string };
  Task: { id?: string } | undefined;
};

export const plannerScreens: ScreenTable<PlannerParams> = {
  CalendarItem: { component: CalendarItemScreen },
  PlanDay: { component: PlanDayScreen },
  Task: { component: TaskScreen },
};
