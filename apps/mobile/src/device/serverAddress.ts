import Constants from 'expo-constants';

const TRY_OUT_PORT = 3000;

export const canChooseServer: boolean = true;

/** The address built into the app; in development, the machine that serves the bundle. */
export function defaultServerUrl(): string {
  const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0];
  return (
    process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '') ||
    `http://${developmentHost ?? 'localhost'}:${TRY_OUT_PORT}`
  );
}
