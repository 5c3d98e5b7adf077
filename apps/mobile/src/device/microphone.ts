import { MAX_VOICE_SECONDS } from '@homeed/shared/records/moment';
import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { useMemo } from 'react';

export interface Recording {
  /** False once a call, the system or a lost microphone has halted it. */
  isLive(): boolean;
  /** In decibels, where 0 is the loudest. */
  loudness(): number;
  /** Gives the URI of all that was recorded, even after a halt. */
  stop(): Promise<string>;
}

export interface Microphone {
  record(): Promise<Recording | 'denied'>;
}

// The low-quality preset would be AMR on Android, so this is the AAC one, cut down for speech.
const SPEECH: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

export function useMicrophone(): Microphone {
  const recorder = useAudioRecorder(SPEECH);
  return useMemo(
    () => ({
      async record() {
        if (!(await requestRecordingPermissionsAsync()).granted) return 'denied';
        await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
        // Given its options again, iOS starts a new file where it would overwrite the last.
        await recorder.prepareToRecordAsync(SPEECH);
        // The system's own timer holds the limit even if JavaScript stalls.
        recorder.record({ forDuration: MAX_VOICE_SECONDS });
        const uri = recorder.uri as string;
        return {
          isLive: () => recorder.isRecording,
          loudness: () => recorder.getStatus().metering ?? -Infinity,
          async stop() {
            try {
              await recorder.stop();
            } finally {
              // Left on, this would send playback to an iPhone's earpiece.
              void setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true }).catch(
                () => undefined,
              );
            }
            return uri;
          },
        };
      },
    }),
    [recorder],
  );
}
