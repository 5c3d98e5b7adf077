import type { ScreenTable } from '../screenTable';

export type ReportsParams = {
  Reports: { childId?: string } | undefined;
};

export const reportsScreens: ScreenTable<ReportsParams> = {};
