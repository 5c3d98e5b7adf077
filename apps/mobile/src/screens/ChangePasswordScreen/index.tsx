import { changePassword, PASSWORD_LENGTH } from '@homeed/shared/api/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NEW_PASSWORD_INPUT, PASSWORD_INPUT } from '@/components/accounts/inputs';
import { Intro } from '@/components/accounts/Intro';
import { FormText } from '@/components/common/FormFields';
import { Screen } from '@/components/common/Screen';
import { SubmitButton } from '@/components/common/SubmitButton';
import { showToast } from '@/components/common/toast';
import { useSubmit } from '@/hooks/useSubmit';
import { useSession } from '@/session/useSession';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api } = useSession();
  const form = useForm({
    resolver: zodResolver(changePassword.body),
    defaultValues: { password: '', newPassword: '' },
  });
  const submission = useSubmit(form, async (body) => {
    await api.call(changePassword, { body });
    showToast(t('accounts.changePassword.done'));
    navigation.goBack();
  });
  return (
    <Screen back="arrow" footer={<SubmitButton label={t('common.save')} submission={submission} />}>
      <Intro
        headline={t('accounts.changePassword.title')}
        message={t('accounts.changePassword.message')}
      />
      <FormText
        control={form.control}
        name="password"
        label={t('accounts.changePassword.current')}
        {...PASSWORD_INPUT}
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormText
        control={form.control}
        name="newPassword"
        label={t('accounts.newPassword')}
        hint={t('accounts.passwordHint', PASSWORD_LENGTH)}
        {...NEW_PASSWORD_INPUT}
        onSubmitEditing={submission.submit}
      />
    </Screen>
  );
}
