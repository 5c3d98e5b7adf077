import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/common/Screen';
import { EmptyState } from '@/components/common/StateViews';

/** What "Child login" opens on a device where no parent is signed in. */
export function ChildLoginScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Screen title={t('lessons.child.login')}>
      <EmptyState
        icon="face"
        title={t('lessons.child.needsParent')}
        message={t('lessons.child.needsParentHint')}
        action={{ label: t('accounts.signIn.title'), onPress: () => navigate('SignIn') }}
      />
    </Screen>
  );
}
