import { listHolidays, type Holiday } from '@homeed/shared/api/planner';
import type { Day } from '@homeed/shared/days';
import { agendaBetween, type DayAgenda } from '@homeed/shared/planner/agenda';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSession } from '@/session/useSession';
import { useFamily } from './family';
import { queryKeys } from './keys';
import { useRecords } from './records';
import { useSyncStatus } from './sync';

const DAY_MS = 86_400_000;

/** The server's list when it can be had, and until then the copy kept from last time. */
export function useHolidays(): { holidays: Holiday[] | undefined; missing: boolean } {
  const { api } = useSession();
  const { nation } = useFamily();
  const { online } = useSyncStatus();
  const storageKey = `holidays.${nation}`;
  const kept = useQuery({
    queryKey: queryKeys.remote('holidays', nation, 'kept'),
    staleTime: Infinity,
    queryFn: async () =>
      JSON.parse((await AsyncStorage.getItem(storageKey)) ?? 'null') as Holiday[] | null,
  });
  const fresh = useQuery({
    queryKey: queryKeys.remote('holidays', nation),
    staleTime: DAY_MS,
    enabled: online,
    queryFn: async () => {
      const { holidays } = await api.call(listHolidays, { query: { nation } });
      await AsyncStorage.setItem(storageKey, JSON.stringify(holidays));
      return holidays;
    },
  });
  const holidays = fresh.data ?? kept.data ?? undefined;
  return { holidays, missing: !holidays && !kept.isPending && !fresh.isFetching };
}

export interface AgendaQuery {
  data: DayAgenda[] | undefined;
  error: unknown;
  refetch: () => unknown;
}

export function useAgenda(from: Day, to: Day): AgendaQuery {
  const items = useRecords('calendarItems');
  const tasks = useRecords('tasks');
  const { holidays } = useHolidays();
  const data = useMemo(
    () =>
      items.data &&
      tasks.data &&
      agendaBetween({ items: items.data, tasks: tasks.data, holidays: holidays ?? [] }, from, to),
    [items.data, tasks.data, holidays, from, to],
  );
  return {
    data,
    error: items.error ?? tasks.error,
    refetch: () => Promise.all([items.refetch(), tasks.refetch()]),
  };
}
