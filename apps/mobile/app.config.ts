import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Home Education Record',
  slug: 'home-education-record',
  version: '0.1.0',
  scheme: 'homeedrecord',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'uk.homeedrecord.app', supportsTablet: true },
  android: { package: 'uk.homeedrecord.app' },
  web: { output: 'single', lang: 'en-GB' },
  plugins: [],
};

export default config;
