import {
  APP_SCHEME,
  newPasswordField,
  redeemSignInLink,
  SIGN_IN_LINK_KEY,
} from '@homeed/shared/api/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { z } from 'zod';
import { blankOr, NEW_PASSWORD_INPUT } from '@/components/accounts/inputs';
import { Intro } from '@/components/accounts/Intro';
import { Button } from '@/components/common/Button';
import { FormText } from '@/components/common/FormFields';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { SubmitButton } from '@/components/common/SubmitButton';
import { mayHaveApp } from '@/device/incomingLinks';
import { useSubmit } from '@/hooks/useSubmit';
import { publicApi, signIn, useSessionStore } from '@/session/sessionStore';

const schema = z.object({ newPassword: blankOr(newPasswordField) });

/** The link is spent only on a tap, so a mail scanner that opens it does no harm. */
export function SignInLinkScreen({
  token,
  onDone,
}: {
  token: string;
  onDone: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const currentName = useSessionStore((state) => state.session?.roster.getState().me.displayName);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { newPassword: '' } });
  const submission = useSubmit(form, async ({ newPassword }) => {
    await signIn(await publicApi().call(redeemSignInLink, { body: { token, newPassword } }));
    onDone();
  });
  const openApp = (): Promise<unknown> =>
    Linking.openURL(`${APP_SCHEME}://sign-in#${SIGN_IN_LINK_KEY}=${encodeURIComponent(token)}`);
  const footer = (
    <>
      <SubmitButton label={t('accounts.signIn.title')} submission={submission} />
      {mayHaveApp && (
        <Button variant="secondary" label={t('accounts.link.openApp')} onPress={openApp} />
      )}
    </>
  );
  return (
    <Screen back="close" onBack={onDone} hideBanner footer={footer}>
      <Intro
        headline={t('accounts.link.landingHeadline')}
        message={t('accounts.link.landingMessage')}
      />
      <FormText
        control={form.control}
        name="newPassword"
        label={t('accounts.link.optionalPassword')}
        {...NEW_PASSWORD_INPUT}
        onSubmitEditing={submission.submit}
      />
      {currentName ? (
        <Notice tone="warning" message={t('accounts.link.replaces', { name: currentName })} />
      ) : null}
    </Screen>
  );
}
