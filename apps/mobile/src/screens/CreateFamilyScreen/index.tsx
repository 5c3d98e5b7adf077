import { AVATARS } from '@homeed/shared/avatars';
import { createFamily, PASSWORD_LENGTH } from '@homeed/shared/api/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NationField, ReadingLevelField } from '@/components/accounts/ChoiceFields';
import { EMAIL_INPUT, NAME_INPUT, NEW_PASSWORD_INPUT } from '@/components/accounts/inputs';
import { Intro } from '@/components/accounts/Intro';
import { FormDate, FormText } from '@/components/common/FormFields';
import { Screen } from '@/components/common/Screen';
import { SectionHeader } from '@/components/common/SectionHeader';
import { SubmitButton } from '@/components/common/SubmitButton';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { publicApi, signIn } from '@/session/sessionStore';

export function CreateFamilyScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(createFamily.body),
    defaultValues: {
      familyName: '',
      nation: 'england',
      displayName: '',
      email: '',
      password: '',
      child: { name: '', dateOfBirth: '', avatar: AVATARS[0] },
    },
  });
  const { control, setFocus } = form;
  const submission = useSubmit(form, async (body) =>
    signIn(await publicApi().call(createFamily, { body })),
  );
  useDiscardGuard(Object.keys(form.formState.dirtyFields).length > 0);
  return (
    <Screen
      back="arrow"
      footer={<SubmitButton label={t('accounts.create.submit')} submission={submission} />}
    >
      <Intro headline={t('accounts.create.headline')} message={t('accounts.create.message')} />
      <FormText
        control={control}
        name="familyName"
        label={t('accounts.familyName')}
        placeholder={t('accounts.create.familyNamePlaceholder')}
        {...NAME_INPUT}
        onSubmitEditing={() => setFocus('child.name')}
      />
      <NationField control={control} name="nation" />
      <SectionHeader title={t('accounts.create.firstChild')} />
      <FormText
        control={control}
        name="child.name"
        label={t('accounts.child.name')}
        {...NAME_INPUT}
        onSubmitEditing={() => setFocus('child.dateOfBirth')}
      />
      <FormDate
        control={control}
        name="child.dateOfBirth"
        label={t('accounts.child.dateOfBirth')}
      />
      <ReadingLevelField control={control} name="child.readingLevel" />
      <SectionHeader title={t('accounts.create.you')} />
      <FormText
        control={control}
        name="displayName"
        label={t('accounts.yourName')}
        {...NAME_INPUT}
        autoComplete="name"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormText
        control={control}
        name="email"
        label={t('accounts.email')}
        {...EMAIL_INPUT}
        onSubmitEditing={() => setFocus('password')}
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
