import {
  formatDay,
  formatDayMonth,
  shiftDay,
  today,
  weekdayName,
  type Day,
} from '@homeed/shared/days';
import { mondayOf, type DayAgenda } from '@homeed/shared/planner/agenda';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/common/Button';
import { Icon, type IconName } from '@/components/common/Icon';
import { Column, Row } from '@/components/common/Stack';
import { QueryView } from '@/components/common/StateViews';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useAgenda } from '@/hooks/queries/planner';
import { useStyles } from '@/theme';
import { Pager } from './Pager';
import { createStyles } from './styles';

/** So that seven days fit on one screen. */
const LINES_A_DAY = 3;

interface Line {
  title: string;
  time?: string;
  icon?: IconName;
}

function linesOf({ holidays, occurrences, tasks }: DayAgenda): Line[] {
  return [
    ...holidays.map(({ title }): Line => ({ title, icon: 'flag' })),
    ...occurrences.map(({ item, time }): Line => ({ title: item.title, time })),
    ...tasks.map(({ title, done }): Line => ({
      title,
      icon: done ? 'check-box' : 'check-box-outline-blank',
    })),
  ];
}

function DayRow({ agenda }: { agenda: DayAgenda }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { day } = agenda;
  const lines = linesOf(agenda);
  const shown = lines.slice(0, LINES_A_DAY);
  const more =
    lines.length > shown.length ? t('planner.more', { count: lines.length - shown.length }) : '';
  const isToday = day === today();
  return (
    <Touchable style={styles.dayRow} onPress={() => navigation.navigate('PlanDay', { day })}>
      <View style={[styles.date, isToday && styles.today]}>
        <Text variant="tag" colour={isToday ? 'accent' : 'quiet'}>
          {weekdayName(day).slice(0, 3)}
        </Text>
        <Text variant="heading" colour={isToday ? 'accent' : 'text'}>
          {Number(day.slice(8))}
        </Text>
      </View>
      <Column gap="none" fill>
        {shown.map(({ title, time, icon }, index) => (
          <Row key={index}>
            {icon ? (
              <Icon name={icon} size={16} colour="quiet" />
            ) : (
              <Text variant="label" colour="accent">
                {time}
              </Text>
            )}
            <Text variant="caption" numberOfLines={1} style={styles.entry}>
              {title}
            </Text>
          </Row>
        ))}
        {lines.length === 0 && (
          <Text variant="caption" colour="quiet">
            {t('planner.nothing')}
          </Text>
        )}
      </Column>
      {more ? (
        <Text variant="tag" colour="quiet">
          {more}
        </Text>
      ) : null}
    </Touchable>
  );
}

export interface DayChoice {
  day: Day;
  onChange: (day: Day) => void;
}

export function WeekView({ day, onChange }: DayChoice): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const monday = mondayOf(day);
  const sunday = shiftDay(monday, 6);
  return (
    <View style={styles.week}>
      <Pager
        unit="Week"
        title={t('planner.span', { from: formatDayMonth(monday), to: formatDay(sunday) })}
        onStep={(direction) => onChange(shiftDay(day, 7 * direction))}
      >
        {monday !== mondayOf(today()) && (
          <IconButton
            icon="today"
            colour="accent"
            label={t('planner.thisWeek')}
            onPress={() => onChange(today())}
          />
        )}
      </Pager>
      <QueryView query={useAgenda(monday, sunday)}>
        {(days) => days.map((agenda) => <DayRow key={agenda.day} agenda={agenda} />)}
      </QueryView>
    </View>
  );
}
