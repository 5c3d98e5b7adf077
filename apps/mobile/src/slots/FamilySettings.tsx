import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/common/ListRow';
import { SwitchRow } from '@/components/common/Toggles';
import { useMe, useParents } from '@/hooks/queries/family';
import { setRecordsPlace, useRecordsPlace } from '@/stores/locationPreference';

export function FamilySettings(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isOwner = useMe().role === 'owner';
  const partner = useParents().find(({ role }) => role === 'partner');
  const recordsPlace = useRecordsPlace();
  return (
    <>
      <RowGroup title={t('family.settings')}>
        {isOwner && (
          <ListRow
            icon="group-add"
            title={t(partner ? 'family.partner.title' : 'family.partner.invite')}
            subtitle={partner?.displayName ?? t('family.partner.inviteHint')}
            onPress={() => navigate('Partner')}
          />
        )}
        <SwitchRow
          icon="place"
          label={t('family.location')}
          hint={t('family.locationHint')}
          value={recordsPlace}
          onChange={setRecordsPlace}
        />
      </RowGroup>
      <RowGroup title={t('family.yourData')}>
        <ListRow
          icon="download"
          title={t('family.export.title')}
          subtitle={t('family.export.hint')}
          onPress={() => navigate('Export')}
        />
        <ListRow
          icon="shield"
          title={t('family.privacy.title')}
          subtitle={t('family.privacy.hint')}
          onPress={() => navigate('Privacy')}
        />
        {isOwner && (
          <ListRow
            destructive
            icon="delete-forever"
            title={t('family.delete.title')}
            subtitle={t('family.delete.hint')}
            onPress={() => navigate('DeleteFamily')}
          />
        )}
      </RowGroup>
    </>
  );
}
