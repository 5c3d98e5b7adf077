import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Overlays } from '@/components/common/Overlays';
import { useTheme } from '@/theme';
import '@/locales';

/** For calls made before signing in; a session brings its own. Nothing typed is kept in it. */
const signedOutClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, gcTime: 0 },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

export function Providers({ children }: { children: ReactNode }): ReactElement {
  const { colours } = useTheme();
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colours.page }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={signedOutClient}>{children}</QueryClientProvider>
          <Overlays />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
