import { readFileSync } from 'node:fs';
import { lazily } from '../lazily';

/** The comma-separated entries of a file in data/words. */
export function readWordList(name: string): string[] {
  return readFileSync(new URL(`../../data/words/${name}.txt`, import.meta.url), 'utf8')
    .replace(/^#.*$/gm, '')
    .split(/[,\n]/)
    .map((entry) => entry.trim())
    .filter(Boolean);
}

const ordinaryWords = lazily(() => new Set(readWordList('ordinary')));

/** Whether a lower-case word has an everyday meaning, whatever else it may name. */
export function isOrdinaryWord(word: string): boolean {
  return ordinaryWords().has(word) || ordinaryWords().has(word.replace(/s$/, ''));
}

const countable = lazily(() => new Set(readWordList('countable')));
const uncountable = lazily(() => new Set(readWordList('uncountable')));

export function isCountable(word: string): boolean {
  return countable().has(word);
}

export function isUncountable(word: string): boolean {
  return uncountable().has(word);
}
