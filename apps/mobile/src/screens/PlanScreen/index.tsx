import { today } from '@homeed/shared/days';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { useHolidays } from '@/hooks/queries/planner';
import { useSubscribeGate } from '@/hooks/useSubscribeGate';
import type { TabProps } from '@/navigation/types';
import { MonthView } from './MonthView';
import { TaskList } from './TaskList';
import { WeekView } from './WeekView';

const SEGMENTS = ['week', 'month', 'tasks'] as const;

export function PlanScreen({ route, navigation }: TabProps<'Plan'>): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { gate } = useSubscribeGate();
  const { missing } = useHolidays();
  const [day, setDay] = useState(today);
  const segment = SEGMENTS.find((name) => name === route.params?.segment) ?? 'week';
  const onTasks = segment === 'tasks';
  const add = gate(() => (onTasks ? navigate('Task') : navigate('CalendarItem', { day })));
  return (
    <Screen
      large
      title={t('common.tabs.Plan')}
      scroll={!onTasks}
      actions={
        <IconButton
          icon="add"
          variant="primary"
          label={t(onTasks ? 'planner.task.add' : 'planner.item.add')}
          onPress={add}
        />
      }
      toolbar={
        <SegmentedControl
          label={t('planner.view')}
          options={SEGMENTS.map((value) => ({ value, label: t(`planner.segments.${value}`) }))}
          value={segment}
          onChange={(chosen) => navigation.setParams({ segment: chosen })}
        />
      }
    >
      {segment === 'week' && <WeekView day={day} onChange={setDay} />}
      {segment === 'month' && <MonthView day={day} onChange={setDay} />}
      {onTasks ? <TaskList /> : missing && <Notice message={t('planner.holidaysMissing')} />}
    </Screen>
  );
}
