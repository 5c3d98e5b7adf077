import { timeOf, type Day } from '@homeed/shared/days';
import type { Child } from '@homeed/shared/records/family';
import type { Moment } from '@homeed/shared/records/moment';
import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { firstName } from '@/components/common/ChildPickers';
import { strandedPhotos } from '@/device/photoPicker';
import { useMe } from '@/hooks/queries/family';
import { useReviewCount } from '@/hooks/queries/moments';
import { useRecordFields, useRecords } from '@/hooks/queries/records';
import { useSubscribeGate } from '@/hooks/useSubscribeGate';
import { useToday } from '@/hooks/useToday';
import { t } from '@/locales';
import { useSelectedChild } from '@/stores/selectedChild';

/** Any more are a tap away, in the diary. */
const MOST_SHOWN = 20;

interface TodayState {
  day: Day;
  greeting: string;
  child: Child | undefined;
  moments: UseQueryResult<Moment[]>;
  hasHistory: boolean;
  toReview: number;
  open: { capture(kind: Moment['kind']): void; review(): void; diary(): void; newChild(): void };
}

function partOfDay(): 'morning' | 'afternoon' | 'evening' {
  const time = timeOf(Date.now());
  if (time < '12:00') return 'morning';
  return time < '18:00' ? 'afternoon' : 'evening';
}

export function useTodayScreen(): TodayState {
  const navigation = useNavigation();
  const { gate } = useSubscribeGate();
  const day = useToday();
  const child = useSelectedChild();
  const childId = child?.id;
  const name = firstName({ name: useMe().displayName });
  useEffect(() => {
    void strandedPhotos
      .find()
      .then((found) => found && navigation.navigate('Capture', { kind: 'photo' }));
  }, [navigation]);
  return {
    day,
    greeting: t(`moments.today.${partOfDay()}`, { name }),
    child,
    moments: useRecords('moments', { childId, from: day, to: day, limit: MOST_SHOWN }),
    hasHistory: Boolean(useRecordFields('moments', ['id'], { childId, limit: 1 }).data?.length),
    toReview: useReviewCount(),
    open: {
      capture: gate((kind: Moment['kind']) => navigation.navigate('Capture', { kind })),
      review: () => navigation.navigate('Review'),
      diary: () => navigation.navigate('Tabs', { screen: 'Diary', params: { childId } }),
      newChild: () => navigation.navigate('Child'),
    },
  };
}
