import { lastDayOfMonth, MONTH_NAMES, shiftDay, today, WEEKDAY_NAMES } from '@homeed/shared/days';
import { countEntries, type DayAgenda } from '@homeed/shared/planner/agenda';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Column, Row } from '@/components/common/Stack';
import { QueryView } from '@/components/common/StateViews';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { longDay } from '@/components/moments/labels';
import { DayEntries } from '@/components/planner/DayEntries';
import { useAgenda } from '@/hooks/queries/planner';
import { useStyles, useTheme } from '@/theme';
import { Pager } from './Pager';
import { createStyles } from './styles';
import type { DayChoice } from './WeekView';

function WeekdayHeadings(): ReactElement {
  return (
    <Row gap="none" aria-hidden>
      {WEEKDAY_NAMES.map((name) => (
        <Column key={name} fill>
          <Text variant="tag" colour="quiet" centred>
            {name.slice(0, 3)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

function DayCell({
  agenda,
  day: chosenDay,
  onChange,
}: DayChoice & { agenda: DayAgenda }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { colours, tones } = useTheme();
  const { day } = agenda;
  const chosen = day === chosenDay;
  const count = countEntries(agenda);
  const dotColour = agenda.holidays.length ? tones.success.solid : colours.accentBright;
  return (
    <Touchable
      aria-label={`${longDay(day)}: ${count ? t('planner.planned', { count }) : t('planner.nothing')}`}
      style={[styles.cell, day === today() && styles.today, chosen && styles.chosen]}
      onPress={() => onChange(day)}
    >
      <Text variant="label" colour={chosen ? 'onAccent' : 'text'}>
        {Number(day.slice(8))}
      </Text>
      <View
        style={[
          styles.dot,
          count > 0 && { backgroundColor: chosen ? colours.onAccent : dotColour },
        ]}
      />
    </Touchable>
  );
}

const PLAIN_GRID = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

export function MonthView(choice: DayChoice): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { day, onChange } = choice;
  const first = `${day.slice(0, 7)}-01`;
  const last = lastDayOfMonth(day);
  return (
    <Column gap="xs">
      <Pager
        unit="Month"
        title={`${MONTH_NAMES[Number(day.slice(5, 7)) - 1]} ${day.slice(0, 4)}`}
        onStep={(direction) =>
          onChange(direction > 0 ? shiftDay(last, 1) : `${shiftDay(first, -1).slice(0, 7)}-01`)
        }
      />
      <QueryView query={useAgenda(first, last)}>
        {(days) => {
          const agendaOf = (wanted?: string): DayAgenda | undefined =>
            days.find((agenda) => agenda.day === wanted);
          const chosen = agendaOf(day);
          return (
            <>
              <Calendar
                key={first}
                current={first}
                firstDay={1}
                hideExtraDays
                theme={PLAIN_GRID}
                style={styles.grid}
                customHeader={WeekdayHeadings}
                dayComponent={({ date }: { date?: DateData }) => {
                  const agenda = agendaOf(date?.dateString);
                  return agenda ? <DayCell agenda={agenda} {...choice} /> : null;
                }}
              />
              <SectionHeader title={longDay(day)} />
              {chosen && countEntries(chosen) > 0 ? (
                <DayEntries agenda={chosen} />
              ) : (
                <Text colour="quiet">{t('planner.nothing')}</Text>
              )}
            </>
          );
        }}
      </QueryView>
    </Column>
  );
}
