import { childLogin } from '@homeed/shared/api/lessons';
import type { Child } from '@homeed/shared/records/family';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { firstName } from '@/components/common/ChildPickers';
import { Screen } from '@/components/common/Screen';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { PinPad } from '@/components/lessons/PinPad';
import { useChildren } from '@/hooks/queries/family';
import { useSession } from '@/session/useSession';
import { admitChild } from '@/stores/childMode';

function Portrait({ child, size }: { child: Child; size: number }): ReactElement {
  return (
    <Column gap="sm" align="center">
      <Avatar {...child} size={size} />
      <Text variant="heading">{firstName(child)}</Text>
    </Column>
  );
}

export function ChildSignIn(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { api } = useSession();
  const children = useChildren();
  const [chosen, setChosen] = useState<Child>();
  if (chosen) {
    const enter = async (pin: string): Promise<void> => {
      const { token } = await api.call(childLogin, { body: { childId: chosen.id, pin } });
      admitChild(chosen.id, api.baseUrl, token);
    };
    return (
      <Screen hideBanner title={t('lessons.child.enterPin')} onBack={() => setChosen(undefined)}>
        <Portrait child={chosen} size={80} />
        <PinPad onEnter={enter} />
      </Screen>
    );
  }
  return (
    <Screen
      hideBanner
      footer={
        <Button
          variant="plain"
          icon="lock"
          label={t('lessons.child.parent')}
          onPress={() => navigate('ParentUnlock')}
        />
      }
    >
      <Column fill justify="center" gap="xxl">
        <Text role="heading" variant="display" centred>
          {t('lessons.child.who')}
        </Text>
        <Row wrap justify="center" gap="xl">
          {children.map((child) => (
            <Touchable key={child.id} onPress={() => setChosen(child)}>
              <Portrait child={child} size={116} />
            </Touchable>
          ))}
        </Row>
      </Column>
    </Screen>
  );
}
