import { confirmEmail, resendConfirmation } from '@homeed/shared/api/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Intro } from '@/components/accounts/Intro';
import { Button } from '@/components/common/Button';
import { FormText } from '@/components/common/FormFields';
import { ErrorNotice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { SubmitButton } from '@/components/common/SubmitButton';
import { showToast } from '@/components/common/toast';
import { useMe } from '@/hooks/queries/family';
import { useSubmit } from '@/hooks/useSubmit';
import { useSession } from '@/session/useSession';

export function ConfirmEmailScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api, records } = useSession();
  const { email } = useMe();
  const form = useForm({ resolver: zodResolver(confirmEmail.body), defaultValues: { code: '' } });
  const submission = useSubmit(form, async (body) => {
    await records.accept('users', await api.call(confirmEmail, { body }));
    showToast(t('accounts.confirm.done'));
    navigation.goBack();
  });
  const resending = useMutation({
    mutationFn: () => api.call(resendConfirmation, {}),
    onSuccess: () => showToast(t('accounts.confirm.resent')),
  });
  return (
    <Screen
      back="arrow"
      footer={<SubmitButton label={t('accounts.confirm.submit')} submission={submission} />}
    >
      <Intro
        headline={t('accounts.confirm.title')}
        message={t('accounts.confirm.message', { email })}
      />
      <FormText
        control={form.control}
        name="code"
        label={t('accounts.confirm.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={submission.submit}
      />
      <Button
        compact
        variant="plain"
        label={t('accounts.confirm.resend')}
        busy={resending.isPending}
        onPress={() => resending.mutate()}
      />
      <ErrorNotice error={resending.error} />
    </Screen>
  );
}
