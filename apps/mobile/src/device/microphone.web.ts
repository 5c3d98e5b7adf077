import type { Microphone, Recording } from './microphone';

// expo-audio's web recorder loses the sound if the microphone goes away, so this is the browser's own.
function recordFrom(stream: MediaStream): Recording {
  const recorder = new MediaRecorder(stream, { audioBitsPerSecond: 64_000 });
  const sound = new AudioContext();
  const meter = sound.createAnalyser();
  const samples = new Float32Array(meter.fftSize);
  sound.createMediaStreamSource(stream).connect(meter);
  const file = new Promise<Blob>((resolve) => {
    recorder.ondataavailable = ({ data }) => resolve(data);
  });
  recorder.start();
  return {
    isLive: () => recorder.state === 'recording' && stream.active,
    loudness() {
      meter.getFloatTimeDomainData(samples);
      return (
        10 * Math.log10(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length)
      );
    },
    async stop() {
      recorder.stop();
      for (const track of stream.getTracks()) track.stop();
      void sound.close();
      return URL.createObjectURL(await file);
    },
  };
}

const microphone: Microphone = {
  async record() {
    try {
      return recordFrom(await navigator.mediaDevices.getUserMedia({ audio: true }));
    } catch (error) {
      if (error instanceof DOMException && error.name === 'NotAllowedError') return 'denied';
      throw error;
    }
  },
};

export function useMicrophone(): Microphone {
  return microphone;
}
