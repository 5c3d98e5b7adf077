import { distance } from 'fastest-levenshtein';
import type { Experts } from './model';
import { stemOf, type Word } from './words';

const SHORTEST_GUESS = 4;
const LONGEST_GUESS = 24;

/** Roughly how a word sounds, so that "fotosinthesis" meets "photosynthesis". */
function soundOf(plain: string): string {
  return plain
    .replace(/^(?:kn|wr|rh|ps)/, (pair) => (pair === 'rh' ? 'r' : pair[1]!))
    .replace(/ph/g, 'f')
    .replace(/(?:ti|si|ci|sh)(?=[aou]n)/g, 'sh')
    .replace(/s?c(?=[eiy])|z/g, 's')
    .replace(/ck|ch|[cq]/g, 'k')
    .replace(/dg|j/g, 'g')
    .replace(/gh/g, '')
    .replace(/(?<=.)[aeiouyhw]/g, '')
    .replace(/^[aeiou]/, 'a')
    .replace(/(.)\1+/g, '$1');
}

const lettersOf = (plain: string): string => [...plain].sort().join('');

function append(groups: Map<string, string[]>, key: string, word: string): void {
  const group = groups.get(key);
  if (group) group.push(word);
  else groups.set(key, [word]);
}

/** Returns a function that swaps an unknown word for the known one that it most likely misspells. */
export function createSpeller({ spellings: counts, terms }: Experts): (word: Word) => Word {
  const stems = new Set<string>();
  const bySound = new Map<string, string[]>();
  const byOutline = new Map<string, string[]>();
  for (const plain of counts.keys()) {
    stems.add(stemOf(plain));
    if (plain.length < SHORTEST_GUESS) continue;
    append(bySound, soundOf(plain), plain);
    append(byOutline, `${plain[0]}${plain.length}`, plain);
  }

  function guess(plain: string, mayBeName: boolean): string | undefined {
    const costs = new Map<string, number>();
    const letters = lettersOf(plain);
    for (const length of [plain.length - 1, plain.length, plain.length + 1]) {
      for (const known of byOutline.get(`${plain[0]}${length}`) ?? []) {
        const edits = distance(plain, known);
        if (edits === 2 && lettersOf(known) === letters) costs.set(known, 0.9);
        else if (edits <= Math.floor((plain.length - 1) / 4.5)) costs.set(known, edits);
      }
    }
    for (const known of bySound.get(soundOf(plain)) ?? []) {
      const edits = distance(plain, known);
      if (edits <= plain.length / (mayBeName ? 4 : 3)) costs.set(known, edits - 0.6);
    }
    const cost = (known: string): number =>
      costs.get(known)! -
      0.15 * Math.log(counts.get(known)!) -
      (terms.has(stemOf(known)) ? 0.3 : 0);
    return [...costs.keys()].sort((a, b) => cost(a) - cost(b))[0];
  }

  /** The examples hold misspellings too, so a rare known word may still be one. */
  function termOneSlipFrom(plain: string): string | undefined {
    if (plain.length < 8 || (counts.get(plain) ?? Infinity) > 2) return undefined;
    return [plain.length - 1, plain.length, plain.length + 1]
      .flatMap((length) => byOutline.get(`${plain[0]}${length}`) ?? [])
      .find((known) => terms.has(stemOf(known)) && distance(plain, known) === 1);
  }

  return (word) => {
    const { plain: typed, stem } = word;
    if (typed.length < SHORTEST_GUESS || typed.length > LONGEST_GUESS) return word;
    if (terms.has(stem) || /\d/.test(typed)) return word;
    const plain = stems.has(stem)
      ? termOneSlipFrom(typed)
      : guess(typed, /^\p{Lu}/u.test(word.written));
    return plain ? { ...word, plain, stem: stemOf(plain), respelt: true } : word;
  };
}
