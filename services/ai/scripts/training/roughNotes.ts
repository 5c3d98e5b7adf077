import type { Example } from './examples';
import { seededRandom, shuffled, type Random } from './random';

const EACH_KIND = 70;

/** Drops, doubles or swaps a letter of the longest word. */
function withTypo(example: Example, random: Random): Example {
  const [word] = example.words.map(({ written }) => written).sort((a, b) => b.length - a.length);
  if (!word || word.length < 6) return example;
  const at = 1 + Math.floor(random() * (word.length - 2));
  const [letter, next] = [word[at]!, word[at + 1]!];
  const slip = [next, letter + letter + next, next + letter][Math.floor(random() * 3)]!;
  const typed = word.slice(0, at) + slip + word.slice(at + 2);
  return { ...example, text: example.text.replace(word, typed) };
}

/** Bare terms ("padel") and typos, which parents write more often than the example notes do. */
export function terseAndMisspelt(seen: Example[], heldOut: Example[], seed: number): Example[] {
  const random = seededRandom(seed);
  const sample = (examples: Example[]): Example[] => shuffled(examples, random).slice(0, EACH_KIND);
  const terms = seen.filter(({ kind }) => kind === 'term');
  const misspelt = [...sample(terms), ...sample(heldOut)].map((note) => withTypo(note, random));
  return [...sample(terms), ...misspelt];
}
