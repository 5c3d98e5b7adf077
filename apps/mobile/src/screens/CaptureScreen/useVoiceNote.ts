import { MAX_VOICE_SECONDS } from '@homeed/shared/records/moment';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { haptics } from '@/device/haptics';
import { useMicrophone, type Recording } from '@/device/microphone';
import { t } from '@/locales';

const TICK_MS = 100;
/** Android cannot finish a file much shorter than this. */
const SHORTEST_SECONDS = 0.8;
const QUIETEST_DECIBELS = -55;
export const LEVELS_SHOWN = 36;

export interface Take {
  uri: string;
  startedAt: string;
  seconds: number;
  endedBy: 'parent' | 'limit' | 'interruption';
}

export interface VoiceNote {
  status: 'idle' | 'denied' | 'recording' | 'recorded';
  seconds: number;
  /** The latest loudnesses, from 0 to 1. */
  levels: number[];
  problem: string | null;
  /** Held until the screen closes, so that a failed save can be tried again. */
  take: Take | null;
  start(): Promise<void>;
  stop(): Promise<void>;
}

interface Live {
  recording: Recording;
  startedAt: number;
}

const SILENCE = { seconds: 0, levels: [] as number[] };
const secondsOf = ({ startedAt }: Live): number =>
  Math.min(MAX_VOICE_SECONDS, (Date.now() - startedAt) / 1000);

/** Records until told to stop, until the limit, or until interrupted, and hands over what it has. */
export function useVoiceNote(onTake: (take: Take) => void): VoiceNote {
  const microphone = useMicrophone();
  const live = useRef<Live | null>(null);
  const starting = useRef(false);
  const closed = useRef(false);
  const [status, setStatus] = useState<VoiceNote['status']>('idle');
  const [meter, setMeter] = useState(SILENCE);
  const [problem, setProblem] = useState<string | null>(null);
  const [take, setTake] = useState<Take | null>(null);

  async function finish(endedBy: Take['endedBy']): Promise<void> {
    const ending = live.current;
    if (!ending) return;
    live.current = null;
    const seconds = secondsOf(ending);
    const uri = await ending.recording.stop().catch(() => null);
    if (!uri || seconds < SHORTEST_SECONDS) {
      setProblem(
        t(
          seconds < SHORTEST_SECONDS && endedBy === 'parent'
            ? 'moments.voice.tooShort'
            : 'moments.voice.unavailable',
        ),
      );
      setMeter(SILENCE);
      return setStatus('idle');
    }
    const finished = { uri, seconds, endedBy, startedAt: new Date(ending.startedAt).toISOString() };
    setTake(finished);
    setStatus('recorded');
    onTake(finished);
  }

  const tick = useEffectEvent(() => {
    if (!live.current) return;
    const { recording } = live.current;
    const seconds = secondsOf(live.current);
    // The system's own timer may get there a little before this one.
    const atLimit = seconds >= MAX_VOICE_SECONDS - (recording.isLive() ? 0 : 1);
    if (atLimit || !recording.isLive()) return void finish(atLimit ? 'limit' : 'interruption');
    const level = Math.min(1, Math.max(0, 1 - recording.loudness() / QUIETEST_DECIBELS));
    setMeter(({ levels }) => ({ seconds, levels: [...levels, level].slice(-LEVELS_SHOWN) }));
  });
  const onBackground = useEffectEvent(() => void finish('interruption'));

  useEffect(() => {
    if (status !== 'recording') return;
    const timer = setInterval(() => tick(), TICK_MS);
    // In the background the system pauses a recording, and may end the app before it resumes.
    const leaving = AppState.addEventListener(
      'change',
      (state) => state === 'background' && onBackground(),
    );
    return () => {
      clearInterval(timer);
      leaving.remove();
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- effect events are not dependencies
  }, [status]);

  useEffect(() => {
    closed.current = false;
    return () => {
      closed.current = true;
      live.current?.recording.stop().catch(() => undefined);
      live.current = null;
    };
  }, []);

  async function start(): Promise<void> {
    if (starting.current || live.current) return;
    starting.current = true;
    setProblem(null);
    try {
      const recording = await microphone.record();
      if (recording === 'denied') return setStatus('denied');
      if (closed.current) return void (await recording.stop());
      live.current = { recording, startedAt: Date.now() };
      haptics.tap();
      setStatus('recording');
    } catch {
      setProblem(t('moments.voice.unavailable'));
    } finally {
      starting.current = false;
    }
  }

  return { status, ...meter, problem, take, start, stop: () => finish('parent') };
}
