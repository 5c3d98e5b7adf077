import { act, screen, waitFor } from '@testing-library/react-native';
import * as Audio from 'expo-audio';
import * as ImagePicker from 'expo-image-picker';
import { AppState, Linking } from 'react-native';
import { locate } from '@/device/location';
import { encodeJpeg } from '@/device/photoCodec';
import { CaptureScreen } from '@/screens/CaptureScreen';
import { TodayScreen } from '@/screens/TodayScreen';
import { setRecordsPlace } from '@/stores/locationPreference';
import { renderScreen } from '../support/render';
import type { TestFamily } from '../support/testSession';
import { familyWith, LAPSED, SIBLINGS, tap, type } from './helpers';

const mockRecorder = {
  uri: 'file:///cache/note.m4a',
  isRecording: false,
  prepareToRecordAsync: async () => undefined,
  record: () => void (mockRecorder.isRecording = true),
  stop: async () => void (mockRecorder.isRecording = false),
  getStatus: () => ({ metering: -20 }),
};
jest.mock('expo-audio', () => ({
  RecordingPresets: { HIGH_QUALITY: {} },
  setAudioModeAsync: jest.fn(async () => undefined),
  requestRecordingPermissionsAsync: jest.fn(),
  useAudioRecorder: () => mockRecorder,
}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  CameraType: { back: 'back' },
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
}));
jest.mock('@/device/location', () => ({ locate: jest.fn() }));
jest.mock('@/device/photoCodec', () => ({
  exifOf: async ({ exif }: any) => exif,
  encodeJpeg: jest.fn(),
}));

const HERE = { lat: 51.5, lng: -0.12 };
const answer = (stub: unknown, value: unknown) => (stub as jest.Mock).mockResolvedValue(value);
const realNow = Date.now;
const skip = (seconds: number) => (Date.now = () => realNow() + seconds * 1000);

beforeEach(() => {
  Date.now = realNow;
  setRecordsPlace(true);
  answer(locate, HERE).mockClear();
  answer(Audio.requestRecordingPermissionsAsync, { granted: true });
  answer(ImagePicker.requestCameraPermissionsAsync, { granted: true });
  jest.mocked(encodeJpeg).mockImplementation(async (uri) => ({ uri: `${uri}.small`, bytes: 500 }));
});

async function openCapture(kind: string, family?: TestFamily) {
  const found = await familyWith([], family);
  const { currentRoute } = await renderScreen(CaptureScreen, {
    session: found.session,
    params: { kind },
  });
  const closed = () => waitFor(() => expect(currentRoute()?.name).toBe('Start'));
  return { ...found, closed };
}

async function openToday(family?: TestFamily) {
  const found = await familyWith([], family);
  return {
    ...found,
    ...(await renderScreen(TodayScreen, {
      session: found.session,
      routes: { Capture: CaptureScreen },
    })),
  };
}

describe('text', () => {
  test('takes two taps and the typing from Today, and takes a known spot’s name', async () => {
    const { session, stored } = await openToday();
    await act(() => session.records.create('places', { ...HERE, name: 'Home' }));
    await screen.findByText('Log your first moment');
    await tap('Log a moment');
    await type('What happened?', '  Counted coins ');
    await tap('Save');
    await screen.findByText('Saved on this device');
    await screen.findByText(/· Home$/);
    expect(await stored()).toMatchObject([{ kind: 'text', text: 'Counted coins', ...HERE }]);
  });

  test('a lapsed family is asked to subscribe', async () => {
    const { currentRoute } = await openToday(LAPSED);
    await tap('Log a moment');
    await screen.findByText('Subscribe to keep adding');
    expect(currentRoute()?.name).toBe('Subject');
  });

  test('saving never waits for a fix, which is added when it comes', async () => {
    let arrive!: (spot: typeof HERE) => void;
    jest.mocked(locate).mockReturnValue(new Promise((resolve) => (arrive = resolve)));
    const { stored, closed, childIds } = await openCapture('text', SIBLINGS);
    await tap('Tom', 'checkbox');
    await type('What happened?', 'Built a den');
    await tap('Save');
    await closed();
    expect(await stored()).toMatchObject([{ childIds, lat: null }]);
    await act(async () => arrive(HERE));
    await waitFor(async () => expect(await stored()).toMatchObject([HERE]));
  });

  test('with places switched off the device is never asked', async () => {
    setRecordsPlace(false);
    const { stored, closed } = await openCapture('text');
    await type('What happened?', 'Built a den');
    await tap('Save');
    await closed();
    expect(locate).not.toHaveBeenCalled();
    expect(await stored()).toMatchObject([{ lat: null }]);
  });

  test('too long a note, a failed save and closing all keep what was typed', async () => {
    const { session, stored } = await openCapture('text');
    await type('What happened?', 'a'.repeat(1001));
    await screen.findByText('The note can be at most 1,000 characters.');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

    await type('What happened?', 'Built a den');
    jest.spyOn(session.records, 'saveMany').mockRejectedValueOnce(new Error('The disk is full.'));
    await tap('Save');
    await screen.findByText('The disk is full.');
    await tap('Close');
    await tap('Keep editing');
    await tap('Save');
    await waitFor(async () => expect(await stored()).toMatchObject([{ text: 'Built a den' }]));
  });
});

describe('photos', () => {
  const dated = (uri: string, DateTimeOriginal: string) => ({ uri, exif: { DateTimeOriginal } });

  test('a new one is shrunk until it fits, and takes the place', async () => {
    answer(ImagePicker.launchCameraAsync, { assets: [{ uri: 'file:///a' }] });
    jest.mocked(encodeJpeg).mockImplementation(async (_uri, { longEdge }) => ({
      uri: `file:///${longEdge}`,
      bytes: longEdge * 1000,
    }));
    const { session, stored, closed } = await openCapture('photo');
    const keep = jest.spyOn(session.media, 'keep');
    await tap('Take a photo');
    await tap('Baking');
    await tap('Save');
    await closed();
    expect(keep.mock.calls).toEqual([['file:///1600']]);
    expect(await stored()).toMatchObject([{ kind: 'photo', text: 'Baking', ...HERE }]);
  });

  test('several from the gallery keep their own dates and get no place', async () => {
    answer(ImagePicker.launchImageLibraryAsync, {
      assets: [
        dated('file:///a', '2024:02:01 10:00:00'),
        dated('file:///b', '2024:01:05 09:00:00'),
      ],
    });
    const { stored, closed } = await openCapture('photo');
    await tap(/Choose from gallery/);
    await tap('Save 2 moments');
    await closed();
    expect(await stored()).toMatchObject([
      { capturedAt: '2024-02-01T10:00:00.000Z', lat: null, text: null },
      { capturedAt: '2024-01-05T09:00:00.000Z', lat: null, text: null },
    ]);
  });

  test('one that Android held while it ended the app is offered at the next start', async () => {
    jest
      .mocked(ImagePicker.getPendingResultAsync)
      .mockResolvedValueOnce({ assets: [dated('file:///a', '2024:02:01 10:00:00')] } as any);
    await openToday();
    expect(await screen.findByText('1 Feb 2024, 10:00')).toBeOnTheScreen();
  });

  test('a denied camera is explained, with a link to settings and the gallery still open', async () => {
    answer(ImagePicker.requestCameraPermissionsAsync, { granted: false });
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await openCapture('photo');
    await tap('Take a photo');
    await tap('Open settings');
    expect(openSettings).toHaveBeenCalled();
    expect(screen.getByText('Choose from gallery')).toBeOnTheScreen();
  });
});

describe('voice', () => {
  const goToBackground = () => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      listener('background');
  };

  test.each([
    ['reaching 5:00', 301, () => undefined, /stopped at 5:00/],
    ['a call', 40, () => (mockRecorder.isRecording = false), /interrupted/],
    ['leaving the app', 40, goToBackground, /interrupted/],
  ])('%s stops the recording and saves it', async (_name, seconds, interrupt, notice) => {
    const { session, stored, closed } = await openCapture('voice');
    await tap('Start recording');
    await screen.findByText('Stop and save');
    skip(seconds);
    await act(async () => void interrupt());
    await closed();
    await screen.findByText(notice);
    const [moment, ...others] = await stored();
    expect([mockRecorder.isRecording, others]).toEqual([false, []]);
    expect(moment!.durationSec).toBeGreaterThanOrEqual(Math.min(seconds, 300));
    expect(moment!.durationSec).toBeLessThanOrEqual(300);
    expect(await session.media.has(moment!.mediaKey!)).toBe(true);
  });

  test('a recording that could not be saved is held for another try', async () => {
    const { session, stored, closed } = await openCapture('voice');
    jest.spyOn(session.media, 'keep').mockRejectedValueOnce(new Error('The disk is full.'));
    await tap('Start recording');
    skip(5);
    await tap('Stop and save');
    await screen.findByText('The disk is full.');
    await tap('Save');
    await closed();
    expect(await stored()).toMatchObject([{ kind: 'voice' }]);
  });

  test('a denied microphone is explained, with a link to settings', async () => {
    answer(Audio.requestRecordingPermissionsAsync, { granted: false });
    await openCapture('voice');
    await tap('Start recording');
    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });
});
