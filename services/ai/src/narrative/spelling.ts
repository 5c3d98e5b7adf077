import { distance } from 'fastest-levenshtein';
import { lazily } from '../lazily';
import { allTopics } from '../topics/topicMap';
import { isOrdinaryWord, readWordList } from './vocabulary';
import { capitalise, escapePattern } from './words';

/** Shorter words have too many real neighbours: batter, butter, bitter. */
const SHORTEST_TO_GUESS = 9;

interface Phrasebook {
  pattern: RegExp;
  entries: Map<string, string>;
}

function phrasebook(pairs: [string, string][], ending = ''): Phrasebook {
  const phrases = pairs.map(([from]) => escapePattern(from)).sort((a, b) => b.length - a.length);
  const edge = String.raw`[\p{L}\p{N}@_/]`;
  return {
    pattern: new RegExp(
      String.raw`(?<!${edge}|\S[.'])(${phrases.join('|')})(?=${ending}(?!${edge}|\.\p{L}))`,
      'giu',
    ),
    entries: new Map(pairs),
  };
}

const replacements = lazily(() =>
  phrasebook(readWordList('replacements').map((entry) => entry.split(' > ') as [string, string])),
);

const properNames = lazily(() =>
  phrasebook(
    readWordList('proper').map((name) => [name.toLowerCase(), name]),
    String.raw`(?:(?<=\w{3})s)?`,
  ),
);

/** Most misspellings keep a word's consonants and its ending: "contanents", "photosinthesis". */
function skeleton(word: string): string {
  const middle = word.slice(1, -2).replace(/[aeiouy]/g, '');
  return word[0] + middle.replace(/(.)\1/g, '$1') + word.slice(-2);
}

const topicWords = lazily(() => {
  const text = allTopics().flatMap(({ terms, weak, involves }) => [...terms, ...weak, ...involves]);
  const words = new Set(
    text
      .join(' ')
      .toLowerCase()
      .match(/[a-z]{8,}/g),
  );
  for (const word of [...words]) words.add(word.endsWith('s') ? word.slice(0, -1) : `${word}s`);
  return { words, bySkeleton: new Map([...words].map((word) => [skeleton(word), word])) };
});

function respell(word: string): string {
  const { words, bySkeleton } = topicWords();
  if (words.has(word) || isOrdinaryWord(word)) return word;
  const match = bySkeleton.get(skeleton(word));
  return match && distance(match, word) === 1 ? match : word;
}

/** Expands shorthand and mends misspellings where only one word can be meant. */
export function mendSpelling(text: string): string {
  const { pattern, entries } = replacements();
  return text
    .replace(pattern, (typed: string, _, index: number) => {
      const mended = entries.get(typed.toLowerCase()) ?? typed;
      if (typed === typed.toLowerCase()) return mended;
      // With capitals it may be a name or a date ("Beast Math", "55 BC"), unless it opens a sentence.
      const opensSentence = /(?:^|[.!?]\s)$/.test(text.slice(Math.max(0, index - 2), index));
      return opensSentence && typed === capitalise(typed.toLowerCase())
        ? capitalise(mended)
        : typed;
    })
    .replace(
      new RegExp(String.raw`(?<![\p{L}-])[a-z]{${SHORTEST_TO_GUESS},}(?!\p{L})`, 'gu'),
      respell,
    );
}

export function restoreCapitals(text: string): string {
  const { pattern, entries } = properNames();
  return text.replace(pattern, (typed: string, _, index: number) => {
    // The letter i, as in "magic e and i" or "for i in range".
    const isLetter =
      typed === 'i' &&
      !/^ (?!in\b|and\b|or\b|sound|before|as\b)[a-z]{2}/.test(text.slice(index + 1));
    return isLetter ? typed : (entries.get(typed.toLowerCase()) ?? typed);
  });
}

export function isProperName(word: string): boolean {
  const { entries } = properNames();
  return entries.has(word.toLowerCase()) || entries.has(word.toLowerCase().replace(/s$/, ''));
}
