import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ErrorNotice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { EmptyState } from '@/components/common/StateViews';
import { useExport } from './useExport';

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useExport();
  return (
    <Screen
      back="arrow"
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label={t('family.export.submit')} busy={isPending} onPress={() => mutate()} />
        </>
      }
    >
      <EmptyState
        icon="folder-zip"
        title={t('family.export.title')}
        message={t('family.export.message')}
      />
    </Screen>
  );
}
