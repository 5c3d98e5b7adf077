import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common/ListRow';

export function FamilyReportsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="description"
      title={t('reports.title')}
      subtitle={t('reports.familyRow')}
      onPress={() => navigation.navigate('Reports')}
    />
  );
}
