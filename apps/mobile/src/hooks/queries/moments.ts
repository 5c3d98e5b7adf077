import { usualActivities } from '@homeed/shared/moments/usualActivities';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { t } from '@/locales';
import { useSession } from '@/session/useSession';
import { queryKeys } from './keys';
import { useRecordFields } from './records';

const RECENT_NOTES = 400;

export function useUsualActivities(): string[] {
  const { data: moments } = useRecordFields('moments', ['text'], { limit: RECENT_NOTES });
  const { data: plans } = useRecordFields('calendarItems', ['title', 'rrule']);
  return useMemo(
    () =>
      usualActivities({
        notes: (moments ?? []).map(({ text }) => text),
        regular: (plans ?? []).filter(({ rrule }) => rrule).map(({ title }) => title),
        starters: Object.values(t('moments.starters', { returnObjects: true })),
      }),
    [moments, plans],
  );
}

/** Moments that wait on a parent, as against on their write-up. */
export function useReviewCount(): number {
  const { records } = useSession();
  const { data } = useQuery({
    queryKey: [...queryKeys.records('moments'), 'toReview'],
    // Both counts use an index over few rows, where asking for finished ones would walk the whole diary.
    queryFn: async () => {
      const [unapproved, unwritten] = await Promise.all([
        records.count('moments', { where: { approved: false } }),
        records.count('moments', {
          where: { approved: false, aiState: ['pending', 'processing'] },
        }),
      ]);
      return unapproved - unwritten;
    },
    staleTime: Infinity,
  });
  return data ?? 0;
}
