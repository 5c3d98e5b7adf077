import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSession } from '@/session/useSession';
import { queryKeys } from './keys';

const ASK_AGAIN_MS = 10_000;

/** A local URI for a photo, recording or PDF, fetched and kept if the phone does not have it yet. */
export function useMediaUri(
  key: string | null | undefined,
  extension?: string,
): UseQueryResult<string> {
  const { media } = useSession();
  return useQuery({
    queryKey: queryKeys.media(key, extension),
    queryFn: key ? () => media.uri(key, extension) : skipToken,
    // The network may come back, or the other parent's upload may finish.
    refetchInterval: ({ state }) => state.status === 'error' && ASK_AGAIN_MS,
  });
}
