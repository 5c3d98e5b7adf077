import { Dice } from '@homeed/shared/lessons/dice';
import { isRight } from '@homeed/shared/lessons/steps';
import type { LessonStep } from '@homeed/shared/records/lesson';
import { useEffect, useState } from 'react';
import { haptics } from '@/device/haptics';
import { hush, speak } from '@/device/speech';
import { t } from '@/locales';

export interface Response {
  /** What can be tapped. */
  tiles: string[];
  /** What has been tapped, in order. */
  picked: string[];
  verdict: 'right' | 'wrong' | null;
  pick: (tile: string) => void;
  clear: () => void;
  replay: () => Promise<void>;
}

/** All three activities are answered alike, by tapping tiles until the answer is complete. */
export function useResponse(step: LessonStep, onRespond: (response: string[]) => void): Response {
  const { text, activityType, options, answer } = step;
  const [tiles] = useState(() =>
    activityType === 'none' ? [] : activityType === 'choice' ? options : new Dice().jumble(answer),
  );
  const [picked, setPicked] = useState<string[]>([]);
  const [verdict, setVerdict] = useState<Response['verdict']>(null);
  const toMatch = (count: number): string =>
    activityType === 'match' ? (options[count] ?? '') : '';
  const opening = `${text} ${toMatch(0)}`.trim();

  useEffect(() => {
    void speak(opening);
    return () => void hush();
  }, [opening]);

  const pick = (tile: string): void => {
    const response = [...picked, tile];
    const complete = response.length === answer.length;
    const outcome = !complete ? null : isRight(step, response) ? 'right' : 'wrong';
    setVerdict(outcome);
    setPicked(outcome === 'wrong' ? [] : response);
    const words = outcome ? t(`lessons.player.${outcome}`) : toMatch(response.length);
    if (words) void speak(words);
    if (outcome === 'right') haptics.success();
    if (complete) onRespond(response);
  };

  return {
    tiles,
    picked,
    verdict,
    pick,
    clear: () => setPicked([]),
    replay: () => speak(`${text} ${toMatch(picked.length)}`.trim()),
  };
}
