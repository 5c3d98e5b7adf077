import { DOING, PURSUITS, VERBS_BY_NOUN } from './fragmentWords';
import { isProperName } from './spelling';
import type { Variety } from './variety';
import { AUXILIARIES, isFeeling, isFiniteVerb, isPastVerb } from './verbs';
import { isOrdinaryWord } from './vocabulary';
import { bare, wordSet, wordsOf } from './words';

const ENDS_PHRASE =
  wordSet(`of on in at to for with from about by and or but then using without into
  after before over under round around through up down out again today yesterday this all vs v as so`);
const DETERMINERS = wordSet(
  'a an the some more his her their our my another lots two three four five',
);
const PRONOUNS = wordSet(
  `i we he she they it you it's he's she's they're we're i'm there that's there's`,
);
const QUESTION_WORDS = wordSet('why how what where when who which');
const ABOUT_ABSENCE =
  /\b(?:no|not|never|none|nothing|cancelled|postponed|off|missed|skipped|tomorrow|next (?:week|term|month|\w+day)|booked|ill|poorly|later)\b|n't\b/i;

export function isQuestion(sentence: string): boolean {
  const words = wordsOf(sentence).map(bare);
  const [first = '', second = ''] = words;
  if (/\?$/.test(sentence) && words.length < 14 && !words.some(isPastVerb)) {
    return QUESTION_WORDS.has(first.replace(/'s$/, '')) || AUXILIARIES.has(first);
  }
  if (/^(?:why|how|what|where|who)'s$/.test(first)) return true;
  return QUESTION_WORDS.has(first) && AUXILIARIES.has(second) && !sentence.includes(',');
}

/** The opening word as it would stand in mid-sentence. */
export function lowerOpening(text: string): string {
  const [first = '', second = ''] = wordsOf(text);
  const word = bare(first).replace(/'(?:s|d|ll|ve|re)$/, '');
  const startsTitle =
    !/[,.:;]$/.test(first) && /^\p{Lu}\p{Ll}/u.test(second) && !isProperName(bare(second));
  const isWord = isOrdinaryWord(word) || DOING.has(word) || PURSUITS.has(word) || isPastVerb(word);
  const keep = !isWord || isProperName(word) || /^.\P{Ll}*\p{Lu}/u.test(first);
  const isGrammar = ENDS_PHRASE.has(word) || (DETERMINERS.has(word) && !/^(?:the|a)$/.test(word));
  return keep || (startsTitle && !isGrammar && !DOING.has(word))
    ? text
    : text.charAt(0).toLowerCase() + text.slice(1);
}

function withArticle(phrase: string, head: string[]): string {
  const [first = ''] = head;
  if (DETERMINERS.has(first) || head.some((word) => word.endsWith("'s"))) return phrase;
  if (/^(?:first|second|third|last)$/.test(first)) return `a ${phrase}`;
  return `${/^(?:[aeio]|u(?!ni|k|s)|hour|8|1[18]\b|[FHLMNRSX]\p{Lu})/u.test(phrase) || /^[AEIO]/.test(phrase) ? 'an' : 'a'} ${phrase}`;
}

/**
 * Makes a sentence of a note that has no verb, such as "fractions with pizza". Null unless the
 * fragment is of a shape that is sure to come out grammatical, and true.
 */
export function sentenceFromFragment(
  fragment: string,
  names: string,
  isPlural: boolean,
  variety: Variety,
): string | null {
  const [clause = ''] = fragment.split(/[,;:(]| [-–—] /);
  const words = wordsOf(clause).map(bare);
  const [first = '', second = ''] = words;
  const phrase = lowerOpening(fragment);
  const was = isPlural ? 'were' : 'was';
  if (!/^[\p{L}\d]/u.test(fragment) || /[=?]/.test(clause)) return null;
  if (isFeeling(words)) return `${names} ${was} ${phrase}`;
  if (
    ABOUT_ABSENCE.test(
      wordsOf(fragment)
        .slice(0, words.length + 3)
        .join(' '),
    )
  )
    return null;

  if (/^(?:how|why|what|where)$/.test(first) && !AUXILIARIES.has(second)) {
    const isDirect = words
      .slice(2)
      .some(
        (word, at) =>
          AUXILIARIES.has(word) && at < words.length - 3 && /^(?:how|what)$/.test(first),
      );
    return isDirect || second === 'a'
      ? null
      : `${names} ${variety.pick(['looked at', 'spent time on'])} ${phrase}`;
  }

  const end = words.findIndex((word, at) => at > 0 && (ENDS_PHRASE.has(word) || /^\d/.test(word)));
  const head = words.slice(0, end < 0 ? undefined : end);
  const noun = head.at(-1) ?? '';
  const hasVerb = words.some((word, at) => at > 0 && (isFiniteVerb(word) || PRONOUNS.has(word)));
  const takesObject =
    DETERMINERS.has(second) ||
    ENDS_PHRASE.has(second) ||
    QUESTION_WORDS.has(second) ||
    (/^\S+ [\p{Lu}\d]/u.test(clause) && !isProperName(`${first} ${second}`));
  if (DOING.has(first) && takesObject && !words.some((word) => AUXILIARIES.has(word))) {
    return `${names} ${variety.pick(['spent time', was, 'spent some time'])} ${phrase}`;
  }
  if (hasVerb || PRONOUNS.has(first) || ENDS_PHRASE.has(first) || AUXILIARIES.has(first))
    return null;

  const duration =
    /^(?:\d+|an?|half an|two|three|ten|twenty) (?:minutes|hours?) (of|on|at|in|\w+ing)\b/i.exec(
      clause,
    );
  if (duration) return `${names} ${duration[1] === 'of' ? 'had' : 'spent'} ${phrase}`;
  if (
    /^(?:lots|loads|a bit|a lot) of \w+ing\b/i.test(clause) &&
    DOING.has(words[words.indexOf('of') + 1]!)
  ) {
    return `${names} did ${phrase}`;
  }
  if (
    /^(?:forest school|beach school|sunday school|soft play)\b/i.test(clause) &&
    head.length === 2
  ) {
    if (!/^\d/.test(words[end] ?? ''))
      return `${names} ${variety.pick(['went to', `${was} at`])} ${phrase}`;
  }
  const isLoose = head
    .slice(1)
    .some((word) => DETERMINERS.has(word) || (DOING.has(word) && word !== noun));
  if (head.length > 4 || isLoose) return null;

  const timed = /^([^,]+?),? (?:for )?(\d+ (?:minutes|hours?))\b(?! \w)(.*)$/.exec(phrase);
  if (timed && (PURSUITS.has(noun) || DOING.has(noun) || /^(?:practice|revision)$/.test(noun))) {
    return `${names} spent ${timed[2]} on ${timed[1]}${timed[3]}`;
  }
  const isNumbered = /^\d/.test(words[end] ?? '');
  if (isNumbered && /^(?:minutes|hours?)$/.test(words[end + 1] ?? '')) return null;

  const [, verbs, needsArticle] = VERBS_BY_NOUN.find(([nouns]) => nouns.has(noun)) ?? [];
  if (verbs) {
    const verb = DETERMINERS.has(first) ? verbs[0]! : variety.pick(verbs);
    return `${names} ${verb.replace(/^was/, was)} ${needsArticle && !isNumbered ? withArticle(phrase, head) : phrase}`;
  }
  if (DOING.has(first) && phrase !== fragment.replace(/^./, (letter) => letter.toUpperCase())) {
    const isDeed = head.length === 1 || /s$/.test(noun);
    if (isDeed) return `${names} ${variety.pick(['spent time', 'spent some time'])} ${phrase}`;
  }
  const isTopic =
    PURSUITS.has(noun) || DOING.has(noun) || (/[^su']s$/.test(noun) && head.length <= 3);
  if (!isTopic || /^(?:lots|loads|just|still|so|really)$/.test(first) || isPastVerb(first))
    return null;
  const wordings = [`${names} spent time on ${phrase}`, `${names} spent some time on ${phrase}`];
  // Whatever follows a comma may need the child as its subject.
  if (clause.length < fragment.length - 1)
    return PURSUITS.has(noun) || DOING.has(noun) ? variety.pick(wordings) : null;
  return variety.pick([
    ...wordings,
    `${names}'s day included ${phrase}`,
    `Part of ${names}'s day was spent on ${phrase}`,
  ]);
}
