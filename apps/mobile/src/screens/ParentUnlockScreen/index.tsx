import { checkPassword } from '@homeed/shared/api/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PASSWORD_INPUT } from '@/components/accounts/inputs';
import { Button } from '@/components/common/Button';
import { FormText } from '@/components/common/FormFields';
import { Screen } from '@/components/common/Screen';
import { SubmitButton } from '@/components/common/SubmitButton';
import { PinPad } from '@/components/lessons/PinPad';
import { useSubmit } from '@/hooks/useSubmit';
import { clearParentPin, requireParentPin } from '@/session/parentPin';
import { useSession } from '@/session/useSession';
import { leaveChildMode } from '@/stores/childMode';

export function ParentUnlockScreen(): ReactElement {
  const { t } = useTranslation();
  const { api, userId } = useSession();
  const [forgotten, setForgotten] = useState(false);
  const form = useForm({
    resolver: zodResolver(checkPassword.body),
    defaultValues: { password: '' },
  });
  const submission = useSubmit(form, async (body) => {
    await api.call(checkPassword, { body });
    await clearParentPin(userId);
    await leaveChildMode();
  });
  return (
    <Screen
      hideBanner
      title={t('lessons.unlock.title')}
      footer={
        forgotten ? (
          <SubmitButton label={t('lessons.unlock.reset')} submission={submission} />
        ) : (
          <Button
            variant="plain"
            label={t('lessons.unlock.forgot')}
            onPress={() => setForgotten(true)}
          />
        )
      }
    >
      {forgotten ? (
        // No autofill: the phone is in a child's hands.
        <FormText
          control={form.control}
          name="password"
          label={t('accounts.password')}
          hint={t('lessons.unlock.passwordHint')}
          {...PASSWORD_INPUT}
          autoComplete="off"
          onSubmitEditing={submission.submit}
        />
      ) : (
        <PinPad onEnter={(pin) => requireParentPin(userId, pin).then(leaveChildMode)} />
      )}
    </Screen>
  );
}
