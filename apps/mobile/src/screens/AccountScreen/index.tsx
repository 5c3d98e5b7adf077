import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NationField } from '@/components/accounts/ChoiceFields';
import { NAME_INPUT } from '@/components/accounts/inputs';
import { FormText } from '@/components/common/FormFields';
import { ListRow, RowGroup } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { SubmitButton } from '@/components/common/SubmitButton';
import { useMe } from '@/hooks/queries/family';
import { useAccount } from './useAccount';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email, emailConfirmed } = useMe();
  const { control, dirty, submission, signOut } = useAccount();
  return (
    <Screen
      title={t('accounts.account.title')}
      footer={dirty && <SubmitButton label={t('common.save')} submission={submission} />}
    >
      <FormText
        control={control}
        name="displayName"
        label={t('accounts.yourName')}
        {...NAME_INPUT}
      />
      <FormText control={control} name="name" label={t('accounts.familyName')} {...NAME_INPUT} />
      <NationField control={control} name="nation" />
      <RowGroup title={t('accounts.account.signingIn')}>
        <ListRow
          icon={emailConfirmed ? 'mark-email-read' : 'mark-email-unread'}
          title={email}
          subtitle={t(
            emailConfirmed ? 'accounts.account.confirmed' : 'accounts.account.unconfirmed',
          )}
          onPress={emailConfirmed ? undefined : () => navigation.navigate('ConfirmEmail')}
        />
        <ListRow
          icon="lock"
          title={t('accounts.changePassword.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon="logout"
          title={t('accounts.account.signOut')}
          destructive
          onPress={signOut}
        />
      </RowGroup>
    </Screen>
  );
}
