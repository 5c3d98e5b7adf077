import type { Entry } from './entries';

const vocabularies = new WeakMap<Entry, Set<string>>();

// Short words are mostly grammar, and would make any two sentences look alike.
const TELLING_WORD = /[\p{L}\p{M}]{4,}|\p{N}+/gu;

export function vocabularyOf(entry: Entry): Set<string> {
  const words = vocabularies.get(entry) ?? new Set(entry.words.toLowerCase().match(TELLING_WORD));
  vocabularies.set(entry, words);
  return words;
}

/** The share of telling words that two entries have in common, from 0 to 1. */
export function likeness(a: Entry, b: Entry): number {
  if (a.words === b.words) return 1;
  const [ours, theirs] = [vocabularyOf(a), vocabularyOf(b)];
  let shared = 0;
  for (const word of ours) if (theirs.has(word)) shared += 1;
  return shared / Math.max(1, ours.size + theirs.size - shared);
}
