import { NewReportScreen } from '@/screens/NewReportScreen';
import { ReportReaderScreen } from '@/screens/ReportReaderScreen';
import { ReportSectionsScreen } from '@/screens/ReportSectionsScreen';
import { ReportsScreen } from '@/screens/ReportsScreen';
import type { ScreenTable } from '../screenTable';

export type ReportsParams = {
  Reports: { childId?: string } | undefined;
  NewReport: { childId?: string } | undefined;
  ReportSections: { childId: string };
  ReportReader: { id: string };
};

export const reportsScreens: ScreenTable<ReportsParams> = {
  Reports: { component: ReportsScreen },
  NewReport: { component: NewReportScreen },
  ReportSections: { component: ReportSectionsScreen },
  ReportReader: { component: ReportReaderScreen },
};
