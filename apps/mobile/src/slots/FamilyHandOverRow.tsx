import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common/ListRow';
import { useSubscribeGate } from '@/hooks/useSubscribeGate';

export function FamilyHandOverRow(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { gate } = useSubscribeGate();
  return (
    <ListRow
      icon="face"
      title={t('lessons.handOver.title')}
      subtitle={t('lessons.handOver.hint')}
      onPress={gate(() => navigate('HandToChild'))}
    />
  );
}
