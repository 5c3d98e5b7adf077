import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { SessionProvider } from '@/session/SessionProvider';
import { useSessionStore } from '@/session/sessionStore';
import { useChildModeStatus } from '@/stores/childMode';
import { useTheme } from '@/theme';
import { RootStack } from './RootStack';
import { webAddresses } from './stacks';

export function Navigation(): ReactElement {
  const { t } = useTranslation();
  const { scheme, colours } = useTheme();
  const session = useSessionStore((state) => state.session);
  const childMode = useChildModeStatus();
  const signedInAudience = childMode === 'off' ? 'parent' : 'child';
  const audience = session ? signedInAudience : 'signedOut';
  const linking = useMemo(
    () => (Platform.OS === 'web' ? webAddresses(audience) : undefined),
    [audience],
  );
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colours.page, card: colours.page },
    }),
    [scheme, colours],
  );
  const stack = <RootStack audience={audience} />;
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      {session ? (
        <SessionProvider key={session.userId} session={session}>
          {stack}
        </SessionProvider>
      ) : (
        stack
      )}
    </NavigationContainer>
  );
}
