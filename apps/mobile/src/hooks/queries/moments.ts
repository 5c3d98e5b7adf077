import { usualActivities } from '@homeed/shared/moments/usualActivities';
import { useMemo } from 'react';
import { t } from '@/locales';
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
