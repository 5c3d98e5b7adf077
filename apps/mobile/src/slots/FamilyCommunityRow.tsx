import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common/ListRow';

export function FamilyCommunityRow(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <ListRow
      icon="forum"
      title={t('community.title')}
      subtitle={t('community.hint')}
      onPress={() => navigate('Community')}
    />
  );
}
