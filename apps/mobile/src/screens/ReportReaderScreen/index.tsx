import type { Report } from '@homeed/shared/records/report';
import { periodLabel, periodYears } from '@homeed/shared/report/period';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { EmptyState, ErrorState, QueryView } from '@/components/common/StateViews';
import { PdfView } from '@/device/PdfView';
import { useRecord } from '@/hooks/queries/records';
import type { ScreenProps } from '@/navigation/types';
import { useTheme } from '@/theme';
import { useReportReader } from './useReportReader';

function Reader({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const { childName, file, share, remove } = useReportReader(report);
  const [unreadable, setUnreadable] = useState(false);
  const onError = useCallback(() => setUnreadable(true), []);
  return (
    <Screen
      title={periodLabel(report)}
      subtitle={[childName, periodYears(report)].filter(Boolean).join(' · ')}
      scroll={!file.data || unreadable}
      actions={
        <IconButton icon="delete-outline" label={t('reports.reader.delete')} onPress={remove} />
      }
      footer={
        <Button icon="share" label={t('common.share')} disabled={!file.data} onPress={share} />
      }
    >
      <QueryView query={file}>
        {(uri) =>
          unreadable ? (
            <ErrorState
              error={new Error(t('reports.reader.unreadable'))}
              onRetry={() => setUnreadable(false)}
            />
          ) : (
            <PdfView uri={uri} ground={colours.sunken} onError={onError} />
          )
        }
      </QueryView>
    </Screen>
  );
}

export function ReportReaderScreen({ route }: ScreenProps<'ReportReader'>): ReactElement {
  const { t } = useTranslation();
  const report = useRecord('reports', route.params?.id);
  if (report.data) return <Reader report={report.data} />;
  return (
    <Screen title={t('reports.title')}>
      <QueryView
        query={report}
        empty={<EmptyState icon="description" title={t('reports.reader.gone')} />}
      >
        {() => null}
      </QueryView>
    </Screen>
  );
}
