import { signIn as signInEndpoint } from '@homeed/shared/api/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EMAIL_INPUT, PASSWORD_INPUT } from '@/components/accounts/inputs';
import { Intro } from '@/components/accounts/Intro';
import { Button } from '@/components/common/Button';
import { FormText } from '@/components/common/FormFields';
import { Screen } from '@/components/common/Screen';
import { SubmitButton } from '@/components/common/SubmitButton';
import { useSubmit } from '@/hooks/useSubmit';
import { publicApi, signIn, useSessionStore } from '@/session/sessionStore';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lastEmail = useSessionStore((state) => state.ended?.email);
  const form = useForm({
    resolver: zodResolver(signInEndpoint.body),
    defaultValues: { email: lastEmail ?? '', password: '' },
  });
  const submission = useSubmit(form, async (body) =>
    signIn(await publicApi().call(signInEndpoint, { body })),
  );
  return (
    <Screen
      back="arrow"
      footer={<SubmitButton label={t('accounts.signIn.title')} submission={submission} />}
    >
      <Intro headline={t('accounts.signIn.headline')} message={t('accounts.signIn.message')} />
      <FormText
        control={form.control}
        name="email"
        label={t('accounts.email')}
        {...EMAIL_INPUT}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormText
        control={form.control}
        name="password"
        label={t('accounts.password')}
        {...PASSWORD_INPUT}
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
      <Button
        compact
        variant="plain"
        label={t('accounts.signIn.useLink')}
        onPress={() => navigation.navigate('EmailLink')}
      />
    </Screen>
  );
}
