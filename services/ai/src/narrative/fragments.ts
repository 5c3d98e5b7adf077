import { DOING } from './fragmentWords';
import { nounPhraseWordings, type Fragment } from './nounPhrases';
import { DETERMINERS, ENDS_PHRASE, lowerOpening, mainWords, withArticle } from './phrases';
import { isProperName } from './spelling';
import { QUESTION_WORDS } from './stance';
import type { Variety } from './variety';
import { AUXILIARIES, isFeeling, isFiniteVerb, leadingVerb } from './verbs';
import { isUncountable } from './vocabulary';
import { bare, wordSet, wordsOf } from './words';

const PRONOUNS = wordSet(
  `i we he she they it you it's he's she's they're we're i'm there that's there's`,
);
const ABOUT_ABSENCE =
  /\b(?:no|not|never|none|nothing|cancelled|postponed|off|missed|skipped|tomorrow|next (?:week|term|month|\w+day)|booked|ill|poorly|later|ideas?|to do|to buy|reminder|maybe)\b|n't\b/i;
/** A child's state, which nobody writes of themselves in this diary. */
const PROGRESS =
  /^(?:(?:really|still|finally|now|slowly) )*(?:struggling (?:with|to)|getting (?:much |a lot |really )?(?:better|quicker|faster|good|the hang|more confident)|(?:muddling|reversing|confusing|mixing up|refusing to|guessing) )/i;
/** "How to Train Your Dragon", with its chapter or number if it has one. */
const TITLE =
  /^(?=(?:How|What|Where|The|A) |.* and the )(?!.*(?:Museum|Centre|Gallery|Castle|Zoo|Park|Project)\b)\p{Lu}\S*(?: (?:the|and|of|to|in|a|on|at))*(?: \p{Lu}\S+(?: (?:the|and|of|to|in|a|on|at))*)+ \p{Lu}\S+(?: (?:book|chapters?) [\d-]+)?[.!]?$/u;
const SPELL_OF_TIME =
  /^(?:an? )?(?:lovely|good|great|busy|quiet|long|fun|slow) (?:morning|afternoon|day|hour|session|chat|walk)\b/i;
const DURATION =
  /^(?:\d+|an?|half an|two|three|ten|twenty) (?:minutes|hours?) (of|on|at|in|\w+ing)\b/i;

function wordingsOf(fragment: Fragment, clause: string): string[] {
  const { phrase, words, names, was } = fragment;
  const [first = '', second = ''] = words;
  if (isFeeling(words)) return [`${names} ${was} ${phrase}`];
  if (PROGRESS.test(clause) && !/\b(?:him|them|my|to get)\b/.test(clause)) {
    return [`${names} ${was === 'was' ? 'is' : 'are'} ${phrase}`];
  }
  const opening = wordsOf(phrase).slice(0, words.length + 3);
  if (ABOUT_ABSENCE.test(opening.join(' '))) return [];

  if (/^(?:how|why|what|where)$/.test(first)) {
    const isDirect =
      /^(?:how|what)$/.test(first) && words.slice(2, -1).some((word) => AUXILIARIES.has(word));
    return isDirect || second === 'a' || AUXILIARIES.has(second)
      ? []
      : [`${names} looked at ${phrase}`, `${names} spent time on ${phrase}`];
  }

  const takesObject =
    DETERMINERS.has(second) ||
    ENDS_PHRASE.has(second) ||
    QUESTION_WORDS.has(second) ||
    (/^\S+ (?!\d+ (?:minutes|hours?)\b)[\p{Lu}\d]/u.test(clause) &&
      !isProperName(`${first} ${second}`));
  if (DOING.has(first) && takesObject && !words.some((word) => AUXILIARIES.has(word))) {
    return ['spent time', was, 'spent some time'].map((verb) => `${names} ${verb} ${phrase}`);
  }
  const hasVerb = mainWords(words)
    .slice(1)
    .some((word) => isFiniteVerb(word) || PRONOUNS.has(word));
  if (hasVerb || PRONOUNS.has(first) || ENDS_PHRASE.has(first) || AUXILIARIES.has(first)) return [];

  if (SPELL_OF_TIME.test(clause)) return [`${names} had ${withArticle(phrase, words.slice(0, 2))}`];
  if (/^first (?:time|go|try|attempt)\b/i.test(clause)) return [`It was ${names}'s ${phrase}`];
  const duration = DURATION.exec(clause);
  if (duration) return [`${names} ${duration[1] === 'of' ? 'had' : 'spent'} ${phrase}`];
  if (/^(?:lots|loads|(?:a )?bit|a lot) of /i.test(clause)) {
    const pursuit = words[words.indexOf('of') + 1] ?? '';
    const amount = phrase.replace(/^bit/i, 'a bit');
    return DOING.has(pursuit) || isUncountable(pursuit) ? [`${names} did ${amount}`] : [];
  }
  if (
    /^(?:(?:forest|beach|sunday) school|soft play)(?:$|[.!]| (?:today|with|again|this|at|in)\b)/i.test(
      clause,
    )
  ) {
    return [`${names} went to ${phrase}`, `${names} ${was} at ${phrase}`];
  }
  return nounPhraseWordings(fragment);
}

/**
 * Makes a sentence of a note that has no verb, such as "fractions with pizza". Null unless the
 * fragment is of a shape that is sure to come out grammatical, and true.
 */
export function sentenceFromFragment(
  text: string,
  names: string,
  isPlural: boolean,
  variety: Variety,
): string | null {
  const [clause = ''] = text.split(/[,;:(]| [-–—] /);
  if (!/^[\p{L}\d]/u.test(text) || /[=?]/.test(clause)) return null;
  // "Maths - sums, English - spelling" is a timetable.
  if ((text.match(/ [-–—] /g) ?? []).length > 1) return null;
  if (TITLE.test(clause) && !ABOUT_ABSENCE.test(text.slice(clause.length))) {
    return `${names} ${variety.pick(['spent time on', 'spent some time on'])} ${text}`;
  }
  // A dash before a list of details reads better as a colon.
  const phrase = lowerOpening(text).replace(/ [-–—] (?=([^:]*)$)/, (dash, rest: string) =>
    leadingVerb(wordsOf(rest)) || /^\d+ ?(?:\/|%|out of)/.test(rest) ? dash : ': ',
  );
  const words = wordsOf(clause).map(bare);
  const wordings = wordingsOf({ phrase, words, names, was: isPlural ? 'were' : 'was' }, clause);
  return wordings.length > 0 ? variety.pick(wordings) : null;
}
