import type { ExpoConfig } from 'expo/config';

// iOS shows these when it asks. Each must say all that the app does with the permission.
const CAMERA = 'To photograph your children’s learning and to scan the barcodes of their books.';
const MICROPHONE = 'To record voice notes, which are sent to your family’s server to be typed up.';
const PHOTOS = 'To add the photos that you choose to your family’s record.';
const LOCATION =
  'To note where a moment happened, in your family’s record, and to find groups near you.';

/** Asked for by Expo's template or by a library's manifest, and never needed by this app. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WAKE_LOCK',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

const config: ExpoConfig = {
  name: 'Home Education Record',
  slug: 'home-education-record',
  version: '0.1.0',
  scheme: 'homeedrecord',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'uk.homeedrecord.app',
    supportsTablet: true,
    infoPlist: {
      // Debug and release share one Info.plist, so plain HTTP is asked for when it is written.
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: process.env.IOS_DEVELOPMENT === '1',
      },
    },
  },
  android: {
    package: 'uk.homeedrecord.app',
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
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
    ['expo-audio', { microphonePermission: MICROPHONE, enableBackgroundPlayback: false }],
    ['expo-camera', { cameraPermission: CAMERA, microphonePermission: MICROPHONE }],
    ['expo-image-picker', { photosPermission: PHOTOS }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    './plugins/withPrivateManifest.ts',
  ],
};

export default config;
