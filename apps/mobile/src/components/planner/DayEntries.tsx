import { dayOf } from '@homeed/shared/days';
import type { DayAgenda } from '@homeed/shared/planner/agenda';
import type { Occurrence } from '@homeed/shared/planner/occurrences';
import { describeRepeat, parseRepeat } from '@homeed/shared/planner/repeat';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { useChildOptions } from '@/components/common/ChildPickers';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useTheme } from '@/theme';
import { TaskRow } from './TaskRow';

function OccurrenceCard({ item, day, time }: Occurrence): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colours } = useTheme();
  const children = useChildOptions().filter(({ value }) => item.childIds.includes(value));
  const repeat = item.rrule && parseRepeat(item.rrule);
  const details = [
    t('planner.minutes', { count: item.durationMin }),
    children.map(({ label }) => label).join(', '),
    repeat && describeRepeat(repeat, dayOf(item.startAt)),
  ];
  return (
    <Card
      edge={colours.accentBright}
      onPress={() => navigation.navigate('CalendarItem', { id: item.id, day })}
    >
      <Row gap="md" align="flex-start">
        <Text variant="strong" colour="accent">
          {time}
        </Text>
        <Column gap="none" fill>
          <Text variant="strong">{item.title}</Text>
          <Text variant="caption" colour="quiet">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

export function DayEntries({ agenda }: { agenda: DayAgenda }): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  return (
    <Column>
      {agenda.holidays.map(({ title }) => (
        <Card key={title} edge={tones.success.solid}>
          <Column gap="none">
            <Text variant="strong">{title}</Text>
            <Text variant="caption" colour="quiet">
              {t('planner.bankHoliday')}
            </Text>
          </Column>
        </Card>
      ))}
      {agenda.occurrences.map((occurrence) => (
        <OccurrenceCard key={occurrence.item.id} {...occurrence} />
      ))}
      {agenda.tasks.map((task) => (
        <TaskRow key={task.id} task={task} />
      ))}
    </Column>
  );
}
