import { requestSignInLink, SIGN_IN_LINK_MINUTES } from '@homeed/shared/api/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EMAIL_INPUT } from '@/components/accounts/inputs';
import { Intro } from '@/components/accounts/Intro';
import { Button } from '@/components/common/Button';
import { FormText } from '@/components/common/FormFields';
import { Screen } from '@/components/common/Screen';
import { EmptyState } from '@/components/common/StateViews';
import { SubmitButton } from '@/components/common/SubmitButton';
import { useSubmit } from '@/hooks/useSubmit';
import { publicApi, useSessionStore } from '@/session/sessionStore';

export function EmailLinkScreen(): ReactElement {
  const { t } = useTranslation();
  const lastEmail = useSessionStore((state) => state.ended?.email);
  const [sentTo, setSentTo] = useState<string | null>(null);
  const form = useForm({
    resolver: zodResolver(requestSignInLink.body),
    defaultValues: { email: lastEmail ?? '' },
  });
  const submission = useSubmit(form, async (body) => {
    await publicApi().call(requestSignInLink, { body });
    setSentTo(body.email);
  });
  if (sentTo) {
    return (
      <Screen
        back="arrow"
        footer={
          <Button
            variant="secondary"
            label={t('accounts.link.sendAgain')}
            onPress={() => setSentTo(null)}
          />
        }
      >
        <EmptyState
          icon="mark-email-read"
          title={t('accounts.link.sentTitle')}
          message={t('accounts.link.sent', { email: sentTo, minutes: SIGN_IN_LINK_MINUTES })}
        />
      </Screen>
    );
  }
  return (
    <Screen
      back="arrow"
      footer={<SubmitButton label={t('accounts.link.send')} submission={submission} />}
    >
      <Intro headline={t('accounts.link.headline')} message={t('accounts.link.message')} />
      <FormText
        control={form.control}
        name="email"
        label={t('accounts.email')}
        {...EMAIL_INPUT}
        returnKeyType="send"
        onSubmitEditing={submission.submit}
      />
    </Screen>
  );
}
