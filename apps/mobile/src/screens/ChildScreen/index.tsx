import type { Child } from '@homeed/shared/records/family';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReadingLevelField } from '@/components/accounts/ChoiceFields';
import { NAME_INPUT } from '@/components/accounts/inputs';
import { Button } from '@/components/common/Button';
import { FormDate, FormText } from '@/components/common/FormFields';
import { Screen } from '@/components/common/Screen';
import { EmptyState } from '@/components/common/StateViews';
import { SubmitButton } from '@/components/common/SubmitButton';
import { useChildren } from '@/hooks/queries/family';
import type { ScreenProps } from '@/navigation/types';
import { AvatarPicker } from './AvatarPicker';
import { useChildForm } from './useChildForm';

function ChildEditor({ child }: { child?: Child }): ReactElement {
  const { t } = useTranslation();
  const { control, submission, remove } = useChildForm(child);
  return (
    <Screen
      title={child?.name ?? t('accounts.child.add')}
      footer={<SubmitButton label={t('common.save')} submission={submission} />}
    >
      <FormText control={control} name="name" label={t('accounts.child.name')} {...NAME_INPUT} />
      <FormDate control={control} name="dateOfBirth" label={t('accounts.child.dateOfBirth')} />
      <ReadingLevelField control={control} name="readingLevel" />
      <AvatarPicker control={control} />
      <FormText
        control={control}
        name="pin"
        label={t(child?.hasPin ? 'accounts.child.newPin' : 'accounts.child.pin')}
        hint={t(child?.hasPin ? 'accounts.child.newPinHint' : 'accounts.child.pinHint')}
        inputMode="numeric"
        autoComplete="off"
      />
      {remove && <Button variant="danger" label={t('accounts.child.remove')} onPress={remove} />}
    </Screen>
  );
}

export function ChildScreen({ route }: ScreenProps<'Child'>): ReactElement {
  const { t } = useTranslation();
  const id = route.params?.id;
  const children = useChildren();
  const [child] = useState(() => children.find((candidate) => candidate.id === id));
  if (id && !child) {
    return (
      <Screen back="arrow">
        <EmptyState icon="person-off" title={t('accounts.child.gone')} />
      </Screen>
    );
  }
  return <ChildEditor child={child} />;
}
