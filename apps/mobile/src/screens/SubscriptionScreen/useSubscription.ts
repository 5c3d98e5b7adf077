import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { BillingState } from '@/billing/billing';
import { localBilling } from '@/billing/localBilling';
import { showToast } from '@/components/common/toast';
import { queryKeys } from '@/hooks/queries/keys';
import { t } from '@/locales';
import { useSession } from '@/session/useSession';

interface Subscription {
  state: UseQueryResult<BillingState>;
  action: UseMutationResult<BillingState, Error, 'purchase' | 'restore'>;
}

export function useSubscription(): Subscription {
  const session = useSession();
  const billing = localBilling(session);
  const queryKey = queryKeys.remote('billing');
  return {
    state: useQuery({ queryKey, queryFn: billing.getState, gcTime: 0 }),
    action: useMutation({
      mutationFn: (name: 'purchase' | 'restore') => billing[name](),
      onSuccess: (state) => {
        session.queryClient.setQueryData(queryKey, state);
        if (state.subscriptionState !== 'active')
          return showToast(t('family.plan.nothingToRestore'));
        // Changes that were refused during the lapse can go now.
        void session.sync.retry();
      },
    }),
  };
}
