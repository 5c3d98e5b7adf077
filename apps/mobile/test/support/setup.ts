import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

// Long enough for a busy machine; a passing test never waits for it.
configure({ asyncUtilTimeout: 20_000 });

jest.mock('@/device/sqlite', () => require('./fakeDevice'));
jest.mock('@/device/mediaFiles', () => require('./fakeDevice'));
jest.mock('@/device/secureStorage', () => require('./fakeDevice'));
jest.mock('@/device/network', () => require('./fakeDevice'));
jest.mock('@/device/haptics');
jest.mock('@/device/sharing', () => ({ shareFile: jest.fn(async () => undefined) }));

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-blob-util', () => ({}));
jest.mock('expo-audio', () => ({
  RecordingPresets: { HIGH_QUALITY: {}, LOW_QUALITY: {} },
  setAudioModeAsync: jest.fn(async () => undefined),
  useAudioPlayer: () => ({ play: jest.fn(), pause: jest.fn(), seekTo: jest.fn() }),
  useAudioPlayerStatus: () => ({ playing: false, currentTime: 0, duration: 0, isLoaded: true }),
}));
// A phone has no Buffer. Given Node's, the decoder takes Expo's UTF-8-only TextDecoder for a full one.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const nodeBuffer = globalThis.Buffer;
  Object.assign(globalThis, { Buffer: undefined });
  const decoder = jest.requireActual('@exodus/bytes/encoding-lite.js');
  Object.assign(globalThis, { Buffer: nodeBuffer });
  return decoder;
});
