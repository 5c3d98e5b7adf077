import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/common/Screen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import type { TabProps } from '@/navigation/types';
import { LearnLessons } from '@/slots/LearnLessons';
import { LearnReading } from '@/slots/LearnReading';

const SEGMENTS = ['reading', 'lessons'] as const;

export function LearnScreen({ route, navigation }: TabProps<'Learn'>): ReactElement {
  const { t } = useTranslation();
  const segment = route.params?.segment === 'lessons' ? 'lessons' : 'reading';
  const segments = (
    <SegmentedControl
      label={t('common.tabs.Learn')}
      options={SEGMENTS.map((value) => ({ value, label: t(`common.learn.${value}`) }))}
      value={segment}
      onChange={(chosen) => navigation.setParams({ segment: chosen })}
    />
  );
  return (
    <Screen large title={t('common.tabs.Learn')} toolbar={segments} scroll={false}>
      {segment === 'reading' ? <LearnReading /> : <LearnLessons />}
    </Screen>
  );
}
