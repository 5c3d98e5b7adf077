import { familySchema, userSchema } from '@homeed/shared/records/family';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { confirm } from '@/components/common/dialogs';
import { showError, showToast } from '@/components/common/toast';
import { useFamily, useMe } from '@/hooks/queries/family';
import { useSyncStatus } from '@/hooks/queries/sync';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { changedValues, useSubmit, type Submission } from '@/hooks/useSubmit';
import { useSubscribeGate } from '@/hooks/useSubscribeGate';
import { t } from '@/locales';
import { signOut } from '@/session/sessionStore';
import { useSession } from '@/session/useSession';

const schema = familySchema
  .pick({ name: true, nation: true })
  .extend({ displayName: userSchema.shape.displayName });

interface Account {
  control: Control<z.infer<typeof schema>>;
  dirty: boolean;
  submission: Submission;
  signOut: () => Promise<void>;
}

export function useAccount(): Account {
  const { records } = useSession();
  const family = useFamily();
  const me = useMe();
  const { unsent } = useSyncStatus();
  const { lapsed, prompt } = useSubscribeGate();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: family.name, nation: family.nation, displayName: me.displayName },
  });
  const dirty = form.formState.isDirty;
  useDiscardGuard(dirty);

  const submission = useSubmit(form, async (values) => {
    if (lapsed) return prompt();
    const { displayName, ...familyFields } = changedValues(form, values);
    if (displayName) await records.update('users', me.id, { displayName });
    await records.update('families', family.id, familyFields);
    form.reset(values);
    showToast(t('common.saved'));
  });

  const askThenSignOut = async (): Promise<void> => {
    const agreed =
      unsent === 0 ||
      (await confirm({
        title: t('accounts.account.signOutTitle'),
        message: t('accounts.account.unsent', { count: unsent }),
        confirmLabel: t('accounts.account.signOut'),
        destructive: true,
      }));
    if (agreed) await signOut().catch(showError);
  };

  return { control: form.control, dirty, submission, signOut: askThenSignOut };
}
