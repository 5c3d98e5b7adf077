import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';

export interface Player {
  playing: boolean;
  seconds: number;
  toggle(): Promise<void>;
  seek(seconds: number): Promise<void>;
}

export function usePlayer(uri: string): Player {
  const player = useAudioPlayer(uri, { updateInterval: 200 });
  const { playing, currentTime, duration, didJustFinish } = useAudioPlayerStatus(player);
  const atEnd = didJustFinish || (duration > 0 && currentTime >= duration - 0.05);
  return {
    playing: playing && !atEnd,
    seconds: atEnd ? 0 : currentTime,
    async toggle() {
      if (playing && !atEnd) return player.pause();
      await setAudioModeAsync({ playsInSilentMode: true });
      if (atEnd) await player.seekTo(0);
      player.play();
    },
    seek: (seconds) => player.seekTo(seconds),
  };
}
