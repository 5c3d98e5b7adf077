import { dayOf, type Day } from '@homeed/shared/days';
import { dayField } from '@homeed/shared/records/fields';
import type { Moment } from '@homeed/shared/records/moment';
import { subjectSchema } from '@homeed/shared/subjects';
import { useDeferredValue, useMemo, useState } from 'react';
import { z } from 'zod';
import { useChildren } from '@/hooks/queries/family';
import { usePagedRecords } from '@/hooks/queries/records';
import { useSyncStatus } from '@/hooks/queries/sync';
import type { TabProps } from '@/navigation/types';
import { useSession } from '@/session/useSession';

// The filters come from a web address too, where anything may have been typed.
const filtersSchema = z.object({
  childId: z.string().optional().catch(undefined),
  subject: subjectSchema.optional().catch(undefined),
  from: dayField.optional().catch(undefined),
  to: dayField.optional().catch(undefined),
});
export type Filters = z.output<typeof filtersSchema>;
const NO_FILTERS: Filters = {
  childId: undefined,
  subject: undefined,
  from: undefined,
  to: undefined,
};

/** A day's heading, or one of its moments. */
export type DiaryRow = Day | Moment;

export interface Diary {
  /** Undefined until first read. */
  rows: DiaryRow[] | undefined;
  error: unknown;
  filters: Filters;
  setFilters(changes: Filters): void;
  search: string;
  setSearch(search: string): void;
  starredOnly: boolean;
  setStarredOnly(starredOnly: boolean): void;
  isFiltered: boolean;
  clear(): void;
  /** A phone that has just signed in does not have the record yet. */
  isFetching: boolean;
  refreshing: boolean;
  refresh(): Promise<void>;
  loadMore(): void;
}

function withHeadings(moments: Moment[]): DiaryRow[] {
  let previous = '';
  return moments.flatMap((moment) => {
    const day = dayOf(moment.capturedAt);
    const rows = day === previous ? [moment] : [day, moment];
    previous = day;
    return rows;
  });
}

export function useDiary({ route, navigation }: TabProps<'Diary'>): Diary {
  const { sync } = useSession();
  const { hasSynced, online } = useSyncStatus();
  const asked = filtersSchema.parse(route.params ?? {});
  const filters = { ...asked, childId: useChildren().find(({ id }) => id === asked.childId)?.id };
  const [search, setSearch] = useState('');
  const [starredOnly, setStarredOnly] = useState(false);
  const [refreshing, setRefreshing] = useState(false);
  const query = usePagedRecords('moments', {
    ...filters,
    search: useDeferredValue(search.trim()),
    where: starredOnly ? { starred: true } : undefined,
  });
  // The last results stay up while the next are read, so that typing does not flash a spinner.
  const [moments, setMoments] = useState(query.data);
  if (query.data && query.data !== moments) setMoments(query.data);
  return {
    rows: useMemo(() => moments && withHeadings(moments), [moments]),
    error: query.error,
    filters,
    setFilters: (changes) => navigation.setParams(changes),
    search,
    setSearch,
    starredOnly,
    setStarredOnly,
    isFiltered: starredOnly || search.trim() !== '' || Object.values(filters).some(Boolean),
    clear() {
      setSearch('');
      setStarredOnly(false);
      navigation.setParams(NO_FILTERS);
    },
    isFetching: online && !hasSynced,
    refreshing,
    async refresh() {
      setRefreshing(true);
      await Promise.all([sync.retry(), query.refetch()]);
      setRefreshing(false);
    },
    loadMore: () => void (query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })),
  };
}
