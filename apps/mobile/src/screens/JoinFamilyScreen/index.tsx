import { PASSWORD_LENGTH } from '@homeed/shared/api/accounts';
import { acceptInvite } from '@homeed/shared/api/family';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EMAIL_INPUT, NAME_INPUT, NEW_PASSWORD_INPUT } from '@/components/accounts/inputs';
import { Intro } from '@/components/accounts/Intro';
import { FormText } from '@/components/common/FormFields';
import { Screen } from '@/components/common/Screen';
import { SubmitButton } from '@/components/common/SubmitButton';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { publicApi, signIn } from '@/session/sessionStore';

export function JoinFamilyScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(acceptInvite.body),
    defaultValues: { code: '', email: '', displayName: '', password: '' },
  });
  const { control } = form;
  const submission = useSubmit(form, async (body) =>
    signIn(await publicApi().call(acceptInvite, { body })),
  );
  useDiscardGuard(form.formState.isDirty);
  return (
    <Screen
      back="arrow"
      footer={<SubmitButton label={t('family.join.submit')} submission={submission} />}
    >
      <Intro headline={t('family.join.headline')} message={t('family.join.message')} />
      <FormText
        control={control}
        name="code"
        label={t('family.join.code')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormText control={control} name="email" label={t('accounts.email')} {...EMAIL_INPUT} />
      <FormText
        control={control}
        name="displayName"
        label={t('accounts.yourName')}
        {...NAME_INPUT}
      />
      <FormText
        control={control}
        name="password"
        label={t('accounts.password')}
        hint={t('accounts.passwordHint', PASSWORD_LENGTH)}
        {...NEW_PASSWORD_INPUT}
        onSubmitEditing={submission.submit}
      />
    </Screen>
  );
}
