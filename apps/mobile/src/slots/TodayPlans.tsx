import { today } from '@homeed/shared/days';
import { countEntries } from '@homeed/shared/planner/agenda';
import { isForChild } from '@homeed/shared/planner/occurrences';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Column } from '@/components/common/Stack';
import { DayEntries } from '@/components/planner/DayEntries';
import { useAgenda } from '@/hooks/queries/planner';
import { useSelectedChild } from '@/stores/selectedChild';

export function TodayPlans(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const child = useSelectedChild();
  const whole = useAgenda(today(), today()).data?.[0];
  if (!whole || !child) return null;
  const agenda = {
    ...whole,
    occurrences: whole.occurrences.filter(({ item }) => isForChild(item, child.id)),
  };
  if (countEntries(agenda) === 0) return null;
  return (
    <Column gap="xs">
      <SectionHeader
        title={t('planner.today')}
        onAction={() =>
          navigation.navigate('Tabs', { screen: 'Plan', params: { segment: 'week' } })
        }
      />
      <DayEntries agenda={agenda} />
    </Column>
  );
}
