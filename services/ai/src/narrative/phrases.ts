import { DOING } from './fragmentWords';
import { isProperName } from './spelling';
import { isPastVerb } from './verbs';
import { isCountable, isOrdinaryWord, isUncountable } from './vocabulary';
import { anyOf, bare, wordSet, wordsOf } from './words';

export const ENDS_PHRASE =
  wordSet(`of on in at to for with from about by and or but then using without into
  after before over under round around through up down out again today yesterday this all vs v as so`);
export const DETERMINERS = wordSet(
  'a an the some more his her their our my another lots two three four five',
);

/** Words that are names when the parent gave them a capital. */
const KEEPS_CAPITAL = wordSet(
  'scratch python monopoly grade cubs beavers scouts rainbows brownies guides',
);

/** Without a closing clause such as "about whether voting should be compulsory". */
export function mainWords(words: string[]): string[] {
  const end = words.findIndex(
    (word, at) =>
      /^(?:about|on)$/.test(word) &&
      /^(?:whether|how|why|what|where|who)$/.test(words[at + 1] ?? ''),
  );
  return end < 0 ? words : words.slice(0, end);
}

/** The opening word as it would stand in mid-sentence. */
export function lowerOpening(text: string): string {
  const [first = '', second = ''] = wordsOf(text);
  const word = bare(first).replace(/'(?:s|d|ll|ve|re)$/, '');
  const startsTitle =
    !/[,.:;]$/.test(first) && /^\p{Lu}\p{Ll}/u.test(second) && !isProperName(bare(second));
  const isWord =
    isOrdinaryWord(word) ||
    DOING.has(word) ||
    isUncountable(word) ||
    isCountable(word) ||
    isPastVerb(word);
  const keep =
    !isWord ||
    KEEPS_CAPITAL.has(word) ||
    isProperName(word) ||
    isProperName(`${word} ${bare(second)}`) ||
    /^.\P{Ll}*\p{Lu}/u.test(first);
  const isGrammar = ENDS_PHRASE.has(word) || (DETERMINERS.has(word) && !/^(?:the|a)$/.test(word));
  return keep || (startsTitle && !isGrammar && !DOING.has(word))
    ? text
    : text.charAt(0).toLowerCase() + text.slice(1);
}

/** With "a" or "an", unless the words of its `head` already have their own. */
export function withArticle(phrase: string, head: string[]): string {
  const [first = ''] = head;
  if (DETERMINERS.has(first) || first === 'one' || head.some((word) => word.endsWith("'s")))
    return phrase;
  const soundsVowel =
    /^(?!eu|one)(?:[aeio]|u(?!ni|k|s)|hour|8|1[18]\b)/i.test(phrase) ||
    /^[FHLMNRSX]\p{Lu}/u.test(phrase);
  return `${soundsVowel ? 'an' : 'a'} ${phrase}`;
}

const PHRASE_END = String.raw`(?=$|[,.!:;]| (?:[-–—]|and|with|on|about|for|from|to|out|of|then|today|in)\s)`;
const MADE_THING = new RegExp(
  String.raw`(?<=\b(?:[Mm]ade|[Bb]uilt|[Ww]rote|[Dd]rew|[Dd]esigned|[Ss]ewed|[Ww]atched|[Dd]id) )([a-z]+)${PHRASE_END}`,
  'g',
);
const KNOWN_PLACE = new RegExp(
  String.raw`(?<=\b(?:in|at|[Ww]ent to|[Ww]alked to|[Tt]rip to) )${anyOf('garden park library kitchen beach museum woods allotment zoo')}${PHRASE_END}`,
  'g',
);
/** Countable, but as often a stuff or a pursuit: "made cake", "did film". */
const ALSO_UNCOUNTABLE = wordSet(
  'cake curry crumble card film mosaic collage animation exercise study speech',
);

/** Puts back the articles that a hurried note leaves out: "wrote letter in garden". */
export function restoreArticles(text: string): string {
  return text
    .replace(MADE_THING, (noun) =>
      isCountable(noun) && !ALSO_UNCOUNTABLE.has(noun) ? withArticle(noun, []) : noun,
    )
    .replace(KNOWN_PLACE, 'the $&');
}
