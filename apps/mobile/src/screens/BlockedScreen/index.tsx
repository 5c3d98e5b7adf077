import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/common/Screen';
import { EmptyState } from '@/components/common/StateViews';

const ICONS = { otherTab: 'tab', failed: 'sd-card-alert', crashed: 'healing' } as const;

interface BlockedScreenProps {
  reason: keyof typeof ICONS;
  onRetry: () => unknown;
}

/** Stands in for the whole app when it cannot run. */
export function BlockedScreen({ reason, onRetry }: BlockedScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen hideBanner>
      <EmptyState
        icon={ICONS[reason]}
        title={t(`accounts.blocked.${reason}.title`)}
        message={t(`accounts.blocked.${reason}.message`)}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}
