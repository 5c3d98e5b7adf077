import Constants from 'expo-constants';

const TRY_OUT_PORT = 3000;

export const canChooseServer: boolean = true;

/**
 * The address built into the app; in development, the machine that serves the bundle. A release
 * build with no HTTPS address has none until the parent sets one.
 */
export function defaultServerUrl(): string {
  const builtIn = process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '') ?? '';
  if (!__DEV__) return builtIn.startsWith('https://') ? builtIn : '';
  const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0];
  return builtIn || `http://${developmentHost ?? 'localhost'}:${TRY_OUT_PORT}`;
}
