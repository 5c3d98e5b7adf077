import { dayOf, shiftDay, type Day } from '@homeed/shared/days';
import { subjectCoverage, type SubjectCoverage } from '@homeed/shared/moments/coverage';
import { subjectsOf } from '@homeed/shared/moments/tags';
import type { Child } from '@homeed/shared/records/family';
import type { Subject } from '@homeed/shared/subjects';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useChildren } from '@/hooks/queries/family';
import { useRecordFields } from '@/hooks/queries/records';
import { useToday } from '@/hooks/useToday';
import type { RootNavigation } from '@/navigation/types';
import { useSelectedChild } from '@/stores/selectedChild';

export const PERIOD_DAYS = { month: 28, term: 91, year: 365 };
export type Period = keyof typeof PERIOD_DAYS;

export interface Spread {
  total: number;
  subjects: SubjectCoverage[];
}

interface Subjects {
  child: Child | undefined;
  setChildId(id: string): void;
  period: Period;
  setPeriod(period: Period): void;
  from: Day;
  /** Its data is null where no moment of the past year has a subject. */
  spread: { data: Spread | null | undefined; error: unknown; refetch(): unknown };
  openDiary(subject: Subject, from?: Day): void;
}

export function useSubjects(firstChildId: string | undefined): Subjects {
  const navigation = useNavigation<RootNavigation>();
  const [childId, setChildId] = useState(firstChildId);
  const [period, setPeriod] = useState<Period>('term');
  const selected = useSelectedChild();
  const child = useChildren().find(({ id }) => id === childId) ?? selected;
  const to = useToday();
  const from = shiftDay(to, 1 - PERIOD_DAYS[period]);
  const {
    data: year,
    error,
    refetch,
  } = useRecordFields('moments', ['capturedAt', 'subjects', 'subjectsBy'], {
    childId: child?.id,
    from: shiftDay(to, 1 - PERIOD_DAYS.year),
    to,
  });
  const data = useMemo(() => {
    const tagged = year?.filter((moment) => subjectsOf(moment).length > 0);
    if (!tagged?.length) return tagged && null;
    const total = tagged.filter(({ capturedAt }) => dayOf(capturedAt) >= from).length;
    return { total, subjects: subjectCoverage(tagged, { from, to }) };
  }, [year, from, to]);
  return {
    child,
    setChildId,
    period,
    setPeriod,
    from,
    spread: { data, error, refetch },
    openDiary: (subject, since) =>
      navigation.popTo('Tabs', {
        screen: 'Diary',
        params: { childId: child?.id, subject, from: since },
      }),
  };
}
