import {
  cancelInvite,
  createInvite,
  getPendingInvite,
  removePartner,
  type Invite,
} from '@homeed/shared/api/family';
import type { User } from '@homeed/shared/records/family';
import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useForm, type Control } from 'react-hook-form';
import { confirm } from '@/components/common/dialogs';
import { showError } from '@/components/common/toast';
import { useParents } from '@/hooks/queries/family';
import { queryKeys } from '@/hooks/queries/keys';
import { useSubmit, type Submission } from '@/hooks/useSubmit';
import { t } from '@/locales';
import { useSession } from '@/session/useSession';

interface Partnership {
  partner: User | undefined;
  pending: UseQueryResult<{ invite: Invite | null }>;
  control: Control<{ email: string }>;
  submission: Submission;
  cancel: () => Promise<void>;
  remove: () => Promise<void>;
}

export function usePartner(): Partnership {
  const { api, sync, queryClient } = useSession();
  const partner = useParents().find(({ role }) => role === 'partner');
  const queryKey = queryKeys.remote('invite');
  const pending = useQuery({
    queryKey,
    queryFn: () => api.call(getPendingInvite),
    enabled: !partner,
    gcTime: 0,
  });
  const show = (invite: Invite | null): void => void queryClient.setQueryData(queryKey, { invite });
  const form = useForm({ resolver: zodResolver(createInvite.body), defaultValues: { email: '' } });
  const submission = useSubmit(form, async (body) => show(await api.call(createInvite, { body })));

  const remove = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('family.partner.removeTitle', { name: partner?.displayName ?? '' }),
      message: t('family.partner.removeMessage'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (!agreed) return;
    await api.call(removePartner);
    show(null);
    await sync.retry();
  };

  return {
    partner,
    pending,
    control: form.control,
    submission,
    cancel: () => api.call(cancelInvite).then(() => show(null), showError),
    remove: () => remove().catch(showError),
  };
}
