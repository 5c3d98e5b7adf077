import { lazily } from '../lazily';

import { readWordList } from './vocabulary';
import { capitalise, escapePattern } from './words';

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

/** From a list and never by likeness, which would turn "mediation" into "meditation". */
export function mendSpelling(text: string): string {
  const { pattern, entries } = replacements();
  return text.replace(pattern, (typed: string, _, index: number) => {
    const mended = entries.get(typed.toLowerCase()) ?? typed;
    if (typed === typed.toLowerCase()) return mended;
    // With capitals it may be a name or a date ("Beast Math", "55 BC"), unless it opens a sentence.
    const opensSentence = /(?:^|[.!?]\s)$/.test(text.slice(Math.max(0, index - 2), index));
    return opensSentence && typed === capitalise(typed.toLowerCase()) ? capitalise(mended) : typed;
  });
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
