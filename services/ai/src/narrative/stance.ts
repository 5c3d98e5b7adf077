import type { WriteUpInput } from '../writeUp/types';
import { AUXILIARIES, isPastVerb } from './verbs';
import { anyOf, bare, wordSet, wordsOf } from './words';

export const QUESTION_WORDS = wordSet('why how what where when who which');

export function isQuestion(sentence: string): boolean {
  const words = wordsOf(sentence).map(bare);
  const [first = '', second = ''] = words;
  if (/\?$/.test(sentence) && words.length < 14 && !words.some(isPastVerb)) {
    return QUESTION_WORDS.has(first.replace(/'s$/, '')) || AUXILIARIES.has(first);
  }
  if (/,| [-–—] /.test(sentence)) return false;
  if (/^(?:why|how|what|where|who)'s$/.test(first)) return true;
  return QUESTION_WORDS.has(first) && AUXILIARIES.has(second);
}

/** Irony turns into a false statement once it is retold. */
export function isWry(sentence: string): boolean {
  return /[🙄🙃😒😏]|^(?:not|as if|yeah right)[.!]*$|\(not\)|\.{2,} ?not[.!]*$|\s\/s$/iu.test(
    sentence,
  );
}

const NOT_YET = anyOf(
  'tomorrow next_(?:week|term|month|\\w+day) going_to_(?:do|start|try|make|look) (?:planning|plans?|hoping|meant|supposed|need|must_remember)_to',
);
const NOT_AT_ALL = anyOf(
  "ran_out_of_time cancelled postponed never_got_round so_much_for didn'?t_(?:get_round|get_to|happen|do_any) can'?t_get_(?:him|her|them)_to",
);
const UNDONE = new RegExp(
  String.raw`\b(?:${NOT_YET}|${NOT_AT_ALL})\b|^(?:no \w+ today|skipped (?:maths|english|science|\w+ today)|(?:\w+ )?(?:refused|wouldn'?t) (?:to )?(?:do|go|even)\b)`,
  'i',
);
/** Past forms that report no activity. */
const IDLE = wordSet('meant supposed ran cancelled postponed skipped refused had booked got tired');
const SOMETHING_ELSE =
  /\b(?:instead|so|then|after|eventually|until|again|more|finish\w*|continu\w*|carry|rest|ready for|for (?:tomorrow|next)|practi[sc]\w+|revis\w+)\b|\d/i;
const LONGEST_PLAN = 16;

/** Whether a short note is only a plan, or only says what did not happen. */
export function recordsNothingDone({ note, transcript, kind }: WriteUpInput): boolean {
  const text = `${note} ${transcript}`.trim().replace(/’/g, "'");
  const words = wordsOf(text).map(bare);
  const [opening = ''] = text.split(/[,.;:!]| [-–—] | (?:and|but) /);
  return (
    kind !== 'photo' &&
    words.length <= LONGEST_PLAN &&
    UNDONE.test(opening) &&
    !SOMETHING_ELSE.test(text) &&
    !words.some((word) => word === 'did' || (isPastVerb(word) && !IDLE.has(word))) &&
    // In "French tomorrow, fractions today", something was done.
    !/\b(?:today|this \w+)\b/i.test(text.slice(opening.length))
  );
}
