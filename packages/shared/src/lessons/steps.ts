import { LESSON_STEPS, type LessonStep } from '../records/lesson';

const plain = (text: string): string => text.trim().replace(/\s+/g, ' ');
const repeats = (texts: string[]): boolean => new Set(texts.map(plain)).size < texts.length;

/**
 * Why a step cannot be played, or null. `answer` holds: for a choice, the right option; for an
 * order, the options in the right order; for a match, each option's partner.
 */
export function stepFault({ text, activityType, options, answer }: LessonStep): string | null {
  if (!plain(text)) return 'Write what is read aloud.';
  if (activityType === 'none') return null;
  if (options.length < 2) return 'Give at least two options.';
  if ([...options, ...answer].some((entry) => !plain(entry)))
    return 'Fill in or remove the empty option.';
  if (repeats(options) || repeats(answer))
    return 'Two options are the same, so there would be two right answers.';
  const allOffered = answer.every((entry) => options.includes(entry));
  if (activityType === 'choice')
    return answer.length === 1 && allOffered ? null : 'Mark one option as the right answer.';
  if (activityType === 'match')
    return answer.length === options.length ? null : 'Give each option its match.';
  return answer.length === options.length && allOffered
    ? null
    : 'The answer must put all the options in order.';
}

/** Why a lesson cannot be assigned, or null. */
export function lessonFault(steps: LessonStep[]): string | null {
  const { min, max } = LESSON_STEPS;
  if (steps.length < min || steps.length > max) return `A lesson needs ${min} to ${max} steps.`;
  const faults = steps.map(stepFault);
  const first = faults.findIndex(Boolean);
  return first < 0 ? null : `Step ${first + 1}: ${faults[first]}`;
}

export function isRight({ answer }: LessonStep, response: string[] | undefined): boolean {
  return (
    response?.length === answer.length && answer.every((entry, index) => entry === response[index])
  );
}

/** From the first response to each step. A lesson with nothing to answer is complete once heard. */
export function scoreOf(
  steps: LessonStep[],
  responses: string[][],
): { scorePct: number; stars: number } {
  const marks = steps.flatMap((step, index) =>
    step.activityType === 'none' ? [] : [isRight(step, responses[index])],
  );
  const scorePct = marks.length
    ? Math.round((100 * marks.filter(Boolean).length) / marks.length)
    : 100;
  return { scorePct, stars: [1, 50, 85].filter((least) => scorePct >= least).length };
}
