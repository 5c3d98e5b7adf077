import type { ScreenTable } from '../screenTable';

export type PlannerParams = {
  CalendarItem: { id?: string; day?: string } | undefined;
};

export const plannerScreens: ScreenTable<PlannerParams> = {};
