import type { Report } from '@homeed/shared/records/report';
import { reportFileName } from '@homeed/shared/report/fileName';
import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { confirm } from '@/components/common/dialogs';
import { showError, showToast } from '@/components/common/toast';
import { shareFile } from '@/device/sharing';
import { useChildren } from '@/hooks/queries/family';
import { useMediaUri } from '@/hooks/queries/media';
import { t } from '@/locales';
import { useSession } from '@/session/useSession';

interface ReportReader {
  childName: string;
  /** Kept on the phone once fetched, so it reopens offline. */
  file: UseQueryResult<string>;
  share: () => Promise<void>;
  remove: () => Promise<void>;
}

export function useReportReader(report: Report): ReportReader {
  const { records } = useSession();
  const navigation = useNavigation();
  const childName = useChildren().find(({ id }) => id === report.childId)?.name ?? '';
  const file = useMediaUri(report.pdfKey, 'pdf');

  async function share(): Promise<void> {
    if (!file.data) return;
    const name = reportFileName(childName, report);
    await shareFile({ uri: file.data, name, mimeType: 'application/pdf' });
  }

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: t('reports.reader.deleteTitle'),
      message: t('reports.reader.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!agreed) return;
    await records.remove('reports', report.id);
    showToast(t('reports.reader.deleted'));
    navigation.goBack();
  }

  return {
    childName,
    file,
    share: () => share().catch(showError),
    remove: () => remove().catch(showError),
  };
}
