import { LEVELS, type Level } from '../levels';
import type { Child } from '../records/family';

const UP_FROM = 85;
const UP_AFTER_ATTEMPTS = 3;
const DOWN_BELOW = 40;

export function nextAdaptiveScore(old: number, scorePct: number): number {
  // In whole numbers, since 0.7 and 0.3 would round some halves down.
  return Math.round((7 * old + 3 * scorePct) / 10);
}

/** The level to put to the parent, given the adaptive score after each attempt, latest first. */
export function suggestedLevel(
  { readingLevel, adaptiveScore }: Pick<Child, 'readingLevel' | 'adaptiveScore'>,
  scoresAfter: number[],
): Level | undefined {
  const index = LEVELS.indexOf(readingLevel);
  if (adaptiveScore < DOWN_BELOW) return LEVELS[index - 1];
  const strong = scoresAfter.slice(0, UP_AFTER_ATTEMPTS).filter((score) => score >= UP_FROM);
  return adaptiveScore >= UP_FROM && strong.length === UP_AFTER_ATTEMPTS
    ? LEVELS[index + 1]
    : undefined;
}
