import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { useMe } from '@/hooks/queries/family';
import { FamilyCommunityRow } from '@/slots/FamilyCommunityRow';
import { FamilyHandOverRow } from '@/slots/FamilyHandOverRow';
import { FamilyPlanCard } from '@/slots/FamilyPlanCard';
import { FamilyReportsRow } from '@/slots/FamilyReportsRow';
import { FamilySettings } from '@/slots/FamilySettings';
import { ChildRows } from './ChildRows';
import { FamilyHeader } from './FamilyHeader';

export function FamilyScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  return (
    <Screen>
      <FamilyHeader />
      <FamilyPlanCard />
      <ChildRows />
      <RowGroup title={t('accounts.family.tools')}>
        <FamilyReportsRow />
        <FamilyHandOverRow />
        <FamilyCommunityRow />
      </RowGroup>
      <RowGroup title={t('accounts.family.you')}>
        {!me.emailConfirmed && (
          <ListRow
            icon="mark-email-unread"
            title={t('accounts.confirm.title')}
            subtitle={t('accounts.confirm.reason')}
            onPress={() => navigation.navigate('ConfirmEmail')}
          />
        )}
        <ListRow
          icon="person"
          title={t('accounts.account.title')}
          subtitle={t('accounts.family.accountHint')}
          onPress={() => navigation.navigate('Account')}
        />
      </RowGroup>
      <FamilySettings />
    </Screen>
  );
}
