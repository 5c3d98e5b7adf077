import { SUBJECT_NAMES } from '@homeed/shared/subjects';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { firstName, useChildOptions } from '@/components/common/ChildPickers';
import { ChoiceChips } from '@/components/common/Chips';
import { IconTile } from '@/components/common/Icon';
import { ListRow, RowGroup } from '@/components/common/ListRow';
import { Pill, SUBJECT_ICONS } from '@/components/common/Pill';
import { Screen } from '@/components/common/Screen';
import { SectionHeader } from '@/components/common/SectionHeader';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Column, Row } from '@/components/common/Stack';
import { EmptyState, QueryView } from '@/components/common/StateViews';
import { Text } from '@/components/common/Text';
import { shortDay } from '@/components/moments/labels';
import type { ScreenProps } from '@/navigation/types';
import { useTheme } from '@/theme';
import { SubjectBar } from './SubjectBar';
import { PERIOD_DAYS, useSubjects, type Period, type Spread } from './useSubjects';

export function SubjectsScreen({ route }: ScreenProps<'Subjects'>): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { child, setChildId, period, setPeriod, from, spread, openDiary } = useSubjects(
    route.params?.childId,
  );
  const children = useChildOptions();
  const periods = (Object.keys(PERIOD_DAYS) as Period[]).map((value) => ({
    value,
    label: t(`moments.subjects.periods.${value}`),
  }));
  const empty = (
    <EmptyState
      icon="bar-chart"
      title={t('moments.subjects.empty')}
      message={child && t('moments.subjects.emptyHint', { name: firstName(child) })}
    />
  );

  const chart = ({ total, subjects }: Spread): ReactElement => {
    const logged = subjects.filter(({ count }) => count > 0);
    const quiet = subjects.filter((row) => row.quiet);
    const untouched = subjects.filter((row) => row.count === 0 && !row.quiet);
    return (
      <>
        <Column gap="none">
          <Text role="heading" variant="display">
            {t('moments.subjects.total', { count: total })}
          </Text>
          <Text variant="caption" colour="quiet">
            {t('moments.subjects.across', { count: logged.length, from: shortDay(from) })}
          </Text>
        </Column>
        <Column gap="xs" role="group" aria-label={t('moments.subjects.bySubject')}>
          {logged.map((row) => (
            <SubjectBar
              key={row.subject}
              {...row}
              most={logged[0]?.count ?? 1}
              onPress={() => openDiary(row.subject, from)}
            />
          ))}
        </Column>
        {quiet.length > 0 && (
          <>
            <SectionHeader title={t('moments.subjects.quiet')} />
            <Text variant="caption" colour="quiet">
              {t('moments.subjects.quietHint')}
            </Text>
            <RowGroup>
              {quiet.map(({ subject, lastDay }) => (
                <ListRow
                  key={subject}
                  leading={
                    <IconTile name={SUBJECT_ICONS[subject]} swatch={theme.subjects[subject]} />
                  }
                  title={SUBJECT_NAMES[subject]}
                  subtitle={t('moments.subjects.lastLogged', {
                    day: lastDay ? shortDay(lastDay) : '',
                  })}
                  onPress={() => openDiary(subject)}
                />
              ))}
            </RowGroup>
          </>
        )}
        {untouched.length > 0 && (
          <>
            <SectionHeader title={t('moments.subjects.untouched')} />
            <Row wrap>
              {untouched.map(({ subject }) => (
                <Pill key={subject} label={SUBJECT_NAMES[subject]} />
              ))}
            </Row>
            <Text variant="caption" colour="quiet">
              {t('moments.subjects.optional')}
            </Text>
          </>
        )}
      </>
    );
  };

  return (
    <Screen
      title={t('moments.subjects.title')}
      toolbar={
        <>
          {children.length > 1 && (
            <ChoiceChips
              hideLabel
              scroll
              label={t('common.child')}
              options={children}
              value={child?.id}
              onChange={setChildId}
            />
          )}
          <SegmentedControl
            label={t('moments.subjects.period')}
            options={periods}
            value={period}
            onChange={setPeriod}
          />
        </>
      }
    >
      <QueryView query={spread} empty={empty}>
        {chart}
      </QueryView>
    </Screen>
  );
}
