import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Home Education Record',
  slug: 'home-education-record',
  version: '0.1.0',
  scheme: 'homeedrecord',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'uk.homeedrecord.app', supportsTablet: true },
  android: {
    package: 'uk.homeedrecord.app',
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#6B4CE6',
    },
  },
  web: { output: 'single', lang: 'en-GB', favicon: './assets/favicon.png' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 128,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#0A0A0A' },
      },
    ],
  ],
};

export default config;
