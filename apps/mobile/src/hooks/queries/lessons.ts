import { listOwnLessons } from '@homeed/shared/api/lessons';
import type { Lesson } from '@homeed/shared/records/lesson';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { SignedInChild } from '@/stores/childMode';
import { queryKeys } from './keys';

export const ownLessonsKey = (childId: string): readonly unknown[] =>
  queryKeys.remote('own-lessons', childId);

/** Asked for with the child's token: child mode never reads the diary's copy of the record. */
export function useOwnLessons({ id, api }: SignedInChild): UseQueryResult<Lesson[]> {
  return useQuery({
    queryKey: ownLessonsKey(id),
    queryFn: async () => (await api.call(listOwnLessons)).lessons,
    staleTime: 0,
    gcTime: 0,
  });
}
