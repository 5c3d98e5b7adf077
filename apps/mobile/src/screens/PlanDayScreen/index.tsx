import { today } from '@homeed/shared/days';
import { countEntries } from '@homeed/shared/planner/agenda';
import { dayField } from '@homeed/shared/records/fields';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { EmptyState, QueryView } from '@/components/common/StateViews';
import { longDay } from '@/components/moments/labels';
import { DayEntries } from '@/components/planner/DayEntries';
import { useAgenda } from '@/hooks/queries/planner';
import { useSubscribeGate } from '@/hooks/useSubscribeGate';
import type { ScreenProps } from '@/navigation/types';

export function PlanDayScreen({ route }: ScreenProps<'PlanDay'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { gate } = useSubscribeGate();
  const day = dayField.safeParse(route.params?.day).data ?? today();
  return (
    <Screen
      title={longDay(day)}
      footer={
        <Button
          icon="add"
          label={t('planner.item.add')}
          onPress={gate(() => navigation.navigate('CalendarItem', { day }))}
        />
      }
    >
      <QueryView query={useAgenda(day, day)}>
        {([agenda]) =>
          agenda && countEntries(agenda) > 0 ? (
            <DayEntries agenda={agenda} />
          ) : (
            <EmptyState
              icon="event-available"
              title={t('planner.nothing')}
              message={t('planner.nothingHint')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
