import type { Kind } from '@homeed/shared/sync/kinds';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { SyncProblem } from '@/db/recordStore';
import { useSession } from '@/session/useSession';
import type { SyncStatus } from '@/sync/syncEngine';
import { queryKeys } from './keys';

export function useSyncStatus(): SyncStatus {
  return useStore(
    useSession().sync.status,
    useShallow((status) => status),
  );
}

export function useSyncProblems(): UseQueryResult<SyncProblem[]> {
  const { records } = useSession();
  return useQuery({
    queryKey: queryKeys.outbox(),
    queryFn: () => records.problems(),
    staleTime: Infinity,
  });
}

export function useSyncProblem(kind: Kind, id: string | undefined): SyncProblem | undefined {
  return useSyncProblems().data?.find((one) => one.kind === kind && one.recordId === id);
}
