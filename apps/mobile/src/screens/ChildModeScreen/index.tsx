import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { WelcomePicture } from '@/screens/WelcomeScreen/WelcomePicture';
import { useChildMode } from '@/stores/childMode';
import { ChildHome } from './ChildHome';
import { ChildSignIn } from './ChildSignIn';

export function ChildModeScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { child, loggingIn } = useChildMode();
  if (child) return <ChildHome child={child} />;
  if (loggingIn) return <ChildSignIn />;
  return (
    <Screen hideBanner>
      <WelcomePicture />
      <Text role="heading" variant="display" centred>
        {t('lessons.child.welcome')}
      </Text>
      <Button
        icon="face"
        label={t('lessons.child.login')}
        onPress={() => useChildMode.setState({ loggingIn: true })}
      />
      <Button
        variant="secondary"
        icon="lock"
        label={t('lessons.child.parent')}
        onPress={() => navigate('ParentUnlock')}
      />
    </Screen>
  );
}
