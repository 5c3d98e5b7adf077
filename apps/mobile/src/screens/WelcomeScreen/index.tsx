import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { canChooseServer } from '@/device/serverAddress';
import { useSessionStore } from '@/session/sessionStore';
import { SPACE } from '@/theme/spacing';
import { ServerSetting } from './ServerSetting';
import { WelcomePicture } from './WelcomePicture';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ended = useSessionStore((state) => state.ended);
  const returning = ended?.reason === 'expired';
  return (
    <Screen>
      <WelcomePicture />
      {ended ? (
        <Notice message={t(`accounts.welcome.ended.${ended.reason}`)} />
      ) : (
        <Column gap="sm" style={{ marginBottom: SPACE.sm }}>
          <Text role="heading" variant="display" centred>
            {t('accounts.welcome.headline')}
          </Text>
          <Text colour="quiet" centred>
            {t('accounts.welcome.message')}
          </Text>
        </Column>
      )}
      <Column gap="sm">
        <Button
          label={t('accounts.welcome.create')}
          variant={returning ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('CreateFamily')}
        />
        <Button
          label={t('accounts.signIn.title')}
          variant={returning ? 'primary' : 'secondary'}
          onPress={() => navigation.navigate('SignIn')}
        />
        <Row justify="center" gap="none" wrap>
          <Button
            compact
            variant="plain"
            icon="group-add"
            label={t('accounts.welcome.join')}
            onPress={() => navigation.navigate('JoinFamily')}
          />
          <Button
            compact
            variant="plain"
            icon="face"
            label={t('accounts.welcome.childLogin')}
            onPress={() => navigation.navigate('ChildLogin')}
          />
        </Row>
        {canChooseServer && <ServerSetting />}
      </Column>
    </Screen>
  );
}
