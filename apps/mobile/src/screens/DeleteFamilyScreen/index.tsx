import { deleteFamily, isFamilyName } from '@homeed/shared/api/family';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ErrorNotice, Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { TextField } from '@/components/common/TextField';
import { useFamily } from '@/hooks/queries/family';
import { wipeSession } from '@/session/sessionStore';
import { useSession } from '@/session/useSession';

export function DeleteFamilyScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { api } = useSession();
  const { name } = useFamily();
  const [familyName, setFamilyName] = useState('');
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => api.call(deleteFamily, { body: { familyName } }).then(wipeSession),
  });
  return (
    <Screen
      title={t('family.delete.title')}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            variant="danger"
            label={t('family.delete.submit')}
            disabled={!isFamilyName(familyName, name)}
            busy={isPending}
            onPress={() => mutate()}
          />
        </>
      }
    >
      <Notice tone="danger" icon="warning" message={t('family.delete.warning')} />
      <Button
        variant="secondary"
        icon="download"
        label={t('family.delete.exportFirst')}
        onPress={() => navigate('Export')}
      />
      <TextField
        label={t('family.delete.name')}
        hint={name}
        value={familyName}
        onChangeText={setFamilyName}
        autoCorrect={false}
      />
    </Screen>
  );
}
