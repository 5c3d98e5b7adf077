import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/common/Screen';

export function PlanScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen large title={t('common.tabs.Plan')} />;
}
