import type { Dice } from '@homeed/shared/lessons/dice';
import type { LessonStep } from '@homeed/shared/records/lesson';

export type Pair = readonly [string, string];

/** Something that can be practised. `rank` is a level's place, from 0 (pre-reader) to 5 (GCSE). */
export interface Skill {
  topic: RegExp;
  /** The lowest and highest ranks that it suits. */
  ranks: readonly [number, number];
  /** Read aloud before the questions. */
  teach: string;
  make(dice: Dice, rank: number, asked?: string): LessonStep;
}

export const say = (text: string): LessonStep => ({
  text,
  activityType: 'none',
  options: [],
  answer: [],
});

export function choice(
  dice: Dice,
  text: string,
  right: string,
  wrong: readonly string[],
): LessonStep {
  const others = dice.some(
    [...new Set(wrong)].filter((option) => option !== right),
    2,
  );
  return { text, activityType: 'choice', options: dice.some([right, ...others]), answer: [right] };
}

/** The wrong options are the right one's neighbours. */
export function numberChoice(
  dice: Dice,
  text: string,
  right: number,
  show: (value: number) => string = String,
): LessonStep {
  const gaps = Math.abs(right) > 30 ? [-10, -2, -1, 1, 2, 10] : [-2, -1, 1, 2, 3];
  const wrong = gaps.map((gap) => right + gap).filter((value) => value > 0 || right <= 0);
  return choice(
    dice,
    text,
    show(right),
    wrong.map((value) => show(value)),
  );
}

export function matching(text: string, pairs: readonly Pair[]): LessonStep {
  return {
    text,
    activityType: 'match',
    options: pairs.map(([left]) => left),
    answer: pairs.map(([, right]) => right),
  };
}

export function ordering(text: string, inOrder: string[]): LessonStep {
  return { text, activityType: 'order', options: inOrder, answer: inOrder };
}

export const range = (least: number, most: number): number[] =>
  Array.from({ length: most - least + 1 }, (_, index) => least + index);
