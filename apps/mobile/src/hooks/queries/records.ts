import type { Kind, RecordOf } from '@homeed/shared/sync/kinds';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { RecordQuery } from '@/db/recordQuery';
import { useSession } from '@/session/useSession';
import { queryKeys } from './keys';

/** These read the phone's own database, and every write refreshes them, so they never age. */
function useStored<T>(kind: Kind, key: unknown[], queryFn: () => Promise<T>): UseQueryResult<T> {
  return useQuery({ queryKey: [...queryKeys.records(kind), ...key], queryFn, staleTime: Infinity });
}

export function useRecords<K extends Kind>(
  kind: K,
  query: RecordQuery<K> = {},
): UseQueryResult<RecordOf<K>[]> {
  const { records } = useSession();
  return useStored(kind, ['list', query], () => records.list(kind, query));
}

export function useRecord<K extends Kind>(
  kind: K,
  id: string | null | undefined,
): UseQueryResult<RecordOf<K> | null> {
  const { records } = useSession();
  return useStored(kind, ['one', id], async () => (id ? records.get(kind, id) : null));
}

export function useRecordCount<K extends Kind>(
  kind: K,
  query: RecordQuery<K> = {},
): UseQueryResult<number> {
  const { records } = useSession();
  return useStored(kind, ['count', query], () => records.count(kind, query));
}

export function useRecordFields<K extends Kind, F extends keyof RecordOf<K> & string>(
  kind: K,
  names: readonly F[],
  query: RecordQuery<K> = {},
): UseQueryResult<Pick<RecordOf<K>, F>[]> {
  const { records } = useSession();
  return useStored(kind, ['fields', names, query], () => records.listFields(kind, names, query));
}

/** A record that arrives between two pages being read can push another onto both. */
function joinPages<R extends { id: string }>({ pages }: InfiniteData<R[]>): R[] {
  return [...new Map(pages.flat().map((record) => [record.id, record])).values()];
}

export function usePagedRecords<K extends Kind>(
  kind: K,
  query: RecordQuery<K> = {},
  pageSize = 40,
): UseInfiniteQueryResult<RecordOf<K>[]> {
  const { records } = useSession();
  return useInfiniteQuery({
    queryKey: [...queryKeys.records(kind), 'pages', pageSize, query],
    queryFn: ({ pageParam }) =>
      records.list(kind, { ...query, limit: pageSize, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) => (page.length < pageSize ? null : offset + pageSize),
    select: joinPages<RecordOf<K>>,
    staleTime: Infinity,
  });
}
