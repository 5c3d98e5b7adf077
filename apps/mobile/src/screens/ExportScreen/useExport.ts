import { exportFamily } from '@homeed/shared/api/family';
import { today } from '@homeed/shared/days';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { confirm } from '@/components/common/dialogs';
import { showToast } from '@/components/common/toast';
import { downloadLarge } from '@/device/largeDownload';
import { shareFile } from '@/device/sharing';
import { t } from '@/locales';
import { useSession } from '@/session/useSession';

export function useExport(): UseMutationResult<void, Error, void> {
  const { api, sync } = useSession();
  return useMutation({
    mutationFn: async () => {
      const { unsent } = await sync.flush();
      const question = {
        title: t('family.export.unsent', { count: unsent }),
        confirmLabel: t('family.export.anyway'),
      };
      if (unsent > 0 && !(await confirm(question))) return;
      const { uri, release } = await downloadLarge(api.url(exportFamily.path), api.headers()).catch(
        (cause: unknown) => {
          throw new Error(t('family.export.failed'), { cause });
        },
      );
      await shareFile({
        uri,
        name: `Home Education Record ${today()}.zip`,
        mimeType: 'application/zip',
      }).finally(release);
      showToast(t('family.export.done'));
    },
  });
}
