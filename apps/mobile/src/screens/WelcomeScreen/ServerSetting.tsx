import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ListRow, RowGroup } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { TextField } from '@/components/common/TextField';
import { setServerUrl, useSessionStore } from '@/session/sessionStore';

export function ServerSetting(): ReactElement {
  const { t } = useTranslation();
  const serverUrl = useSessionStore((state) => state.serverUrl) ?? '';
  const [typed, setTyped] = useState<string | null>(null);
  const saving = useMutation({
    mutationFn: async () => setServerUrl(typed ?? ''),
    onSuccess: () => setTyped(null),
  });
  const open = (): void => {
    saving.reset();
    setTyped(serverUrl);
  };
  return (
    <>
      <RowGroup>
        <ListRow
          icon="dns"
          title={t('accounts.server.title')}
          subtitle={serverUrl || t('accounts.server.unset')}
          onPress={open}
        />
      </RowGroup>
      <Sheet
        visible={typed !== null}
        title={t('accounts.server.title')}
        dirty={typed !== serverUrl}
        onClose={() => setTyped(null)}
        footer={
          <Button
            label={t('common.save')}
            busy={saving.isPending}
            onPress={() => saving.mutate()}
          />
        }
      >
        <TextField
          label={t('accounts.server.title')}
          hideLabel
          hint={t('accounts.server.hint')}
          placeholder={t('accounts.server.placeholder')}
          error={saving.error?.message}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          value={typed ?? ''}
          onChangeText={setTyped}
          onSubmitEditing={() => saving.mutate()}
        />
      </Sheet>
    </>
  );
}
