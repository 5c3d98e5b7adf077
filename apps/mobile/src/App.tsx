import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { CrashBoundary } from '@/crashes/CrashBoundary';
import { Navigation } from '@/navigation/Navigation';
import { Providers } from '@/Providers';
import { BlockedScreen } from '@/screens/BlockedScreen';
import { SignInLinkScreen } from '@/screens/SignInLinkScreen';
import { useSignInLinkToken } from '@/screens/SignInLinkScreen/useSignInLinkToken';
import { startSession, useSessionStore } from '@/session/sessionStore';
import { useChildModeStatus } from '@/stores/childMode';
import { useAppFonts } from '@/theme/useAppFonts';

void SplashScreen.preventAutoHideAsync();

function Content(): ReactElement | null {
  const fontsReady = useAppFonts();
  const status = useSessionStore((state) => state.status);
  const childMode = useChildModeStatus();
  const [linkToken, dropLink] = useSignInLinkToken();
  const ready = fontsReady && status !== 'starting' && childMode !== 'starting';
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  if (status === 'otherTab' || status === 'failed')
    return <BlockedScreen reason={status} onRetry={startSession} />;
  const withChild = status === 'signedIn' && childMode === 'on';
  if (linkToken && !withChild)
    return <SignInLinkScreen key={linkToken} token={linkToken} onDone={dropLink} />;
  return <Navigation />;
}

export function App(): ReactElement {
  useEffect(() => void startSession(), []);
  return (
    <Providers>
      <StatusBar style="auto" />
      <CrashBoundary>
        <Content />
      </CrashBoundary>
    </Providers>
  );
}
