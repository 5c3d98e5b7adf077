import type { Endpoint } from '@homeed/shared/api/endpoint';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { CallInput, Reply } from '@/api/client';
import { useSession } from '@/session/useSession';
import { queryKeys } from './keys';

const REFRESH_MS = 15_000;

/** The community lives on the server, so the screen in front keeps asking for it. */
export function useCommunity<E extends Endpoint>(
  endpoint: E,
  input?: CallInput<E>,
): UseQueryResult<Reply<E>> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.remote('community', endpoint.path, input),
    queryFn: () => api.call(endpoint, input),
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: REFRESH_MS,
  });
}

/** Makes a call, then refreshes whatever of the community is showing. */
export function useCommunityChange(): <E extends Endpoint>(
  endpoint: E,
  input: CallInput<E>,
) => Promise<Reply<E>> {
  const { api, queryClient } = useSession();
  return async (endpoint, input) => {
    const reply = await api.call(endpoint, input);
    void queryClient.invalidateQueries({ queryKey: queryKeys.remote('community') });
    return reply;
  };
}
