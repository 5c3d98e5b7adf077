import type { Moment } from '@homeed/shared/records/moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { confirm } from '@/components/common/dialogs';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Stack';
import { showError } from '@/components/common/toast';
import { useSyncProblem, useSyncStatus } from '@/hooks/queries/sync';
import { useSession } from '@/session/useSession';

/** Why a moment has not reached the server, and what can be done about it. */
export function SyncProblem({ moment }: { moment: Moment }): ReactElement | null {
  const { t } = useTranslation();
  const { sync, records } = useSession();
  const { syncing } = useSyncStatus();
  const problem = useSyncProblem('moments', moment.id);
  if (!problem) return null;
  const giveUp = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('moments.problem.giveUpTitle'),
      message: t('moments.problem.giveUpMessage'),
      confirmLabel: t('moments.problem.giveUpConfirm'),
      destructive: true,
    });
    if (agreed) await records.discard('moments', moment.id);
  };
  return (
    <Notice
      tone="warning"
      icon="sync-problem"
      message={t(problem.refused ? 'moments.problem.refused' : 'moments.problem.failed', {
        reason: problem.message,
      })}
    >
      <Row wrap>
        <Button compact label={t('common.retry')} busy={syncing} onPress={() => sync.retry()} />
        {problem.refused && (
          <Button
            compact
            variant="neutral"
            label={t('moments.problem.giveUp')}
            onPress={() => giveUp().catch(showError)}
          />
        )}
      </Row>
    </Notice>
  );
}
