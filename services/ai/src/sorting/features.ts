import { stemmer } from 'stemmer';
import type { Experts, TermSense } from './model';
import { isContentWord, phraseKey, type Word } from './words';

const LONGEST_TERM = 6;
const LEADS_TO_SETTING =
  /(?:^| )(?:with|using|at|on|in|during|after|before|while|from)(?: (?:the|a|his|her|our))?$/;

export interface TermHit {
  key: string;
  words: Word[];
  senses: TermSense[];
  /** Inside a longer term, as "cycle" is in "water cycle". */
  covered: boolean;
  /** Where or with what, rather than what: "phonics with the magnets". */
  setting: boolean;
}

export function findTerms(terms: Experts['terms'], words: Word[]): TermHit[] {
  const hits = new Map<string, TermHit>();
  let reach = 0;
  for (let from = 0; from < words.length; from++) {
    for (let to = Math.min(words.length, from + LONGEST_TERM); to > from; to--) {
      const run = words.slice(from, to);
      const key = phraseKey(run);
      const senses = terms.get(key);
      if (!senses) continue;
      if (hits.get(key)?.covered ?? true) {
        const lead = words.slice(Math.max(0, from - 2), from).map(({ plain }) => plain);
        const setting = LEADS_TO_SETTING.test(lead.join(' '));
        hits.set(key, { key, words: run, senses, covered: to <= reach, setting });
      }
      reach = Math.max(reach, to);
    }
  }
  return [...hits.values()];
}

/** "7x8" and "6x9" share the shape "0x0". */
const shapeOf = (text: string): string =>
  text.replace(/\d+/g, (n) => (n.length === 4 ? '00' : '0'));

export const contentStems = (words: Word[]): string[] => [
  ...new Set(words.filter(isContentWord).map(({ stem }) => stem)),
];

export function wordFeatures(words: Word[]): string[] {
  const features = words.flatMap((word, i) => {
    const own = [word.stem];
    if (/\d/.test(word.stem)) own.push(`#${shapeOf(word.stem)}`);
    else if (isContentWord(word)) own.push(`~${stemmer(word.plain)}`);
    const next = words[i + 1];
    return next ? [...own, shapeOf(`${word.stem} ${next.stem}`)] : own;
  });
  return [...new Set(features)];
}

/** From the spelling as typed, so that a wrong guess at a typo does not mislead every expert. */
export function letterFeatures(words: Word[]): string[] {
  const features = new Set<string>();
  for (const { written } of words.filter(isContentWord)) {
    const padded = `<${shapeOf(written.toLowerCase().slice(0, 30))}>`;
    for (let at = 0; at + 4 <= padded.length; at++) features.add(padded.slice(at, at + 4));
  }
  return [...features];
}
