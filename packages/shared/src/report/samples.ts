import type { SampleSwap } from '../api/reports';
import { daysBetween } from '../days';
import { earliestFirst, type Entry, type Heading } from './entries';
import { likeness, vocabularyOf } from './likeness';

export type EntriesByHeading = Map<Heading, Entry[]>;

/** Longer than any typed note or drafted write-up, so only long speech and essays are cut. */
const LONGEST_SAMPLE = 1000;
/** Where even one sample of each subject would overrun. */
const LONGEST_CRAMPED_SAMPLE = 600;
const NEAR_REPEAT = 0.55;
/** Samples for English and maths, and for each other subject, from generous to sparing. */
const ALLOWANCES = [
  [6, 4],
  [6, 3],
  [5, 3],
  [5, 2],
  [4, 2],
  [3, 2],
  [4, 1],
  [3, 1],
  [2, 1],
  [1, 1],
] as const;

// The page, measured in lines of body text, as the template sets it.
const CHARACTERS_PER_LINE = 86;
const LINES_BETWEEN_SAMPLES = 0.6;
const LINES_PER_HEADING = 5;
const LINES_PER_PHOTO = 5.5;

/** Cuts a long account at the end of a sentence, or else of a word, and marks the cut. */
export function excerpt(words: string, longest: number): string {
  if (words.length <= longest) return words;
  const start = words.slice(0, longest - 4);
  const cut = [start.lastIndexOf('. ') + 1, start.lastIndexOf(' ')].find((at) => at > longest / 2);
  return `${start.slice(0, cut).replace(/[\uD800-\uDBFF]$/, '')} […]`;
}

function linesOf({ words, photoKey }: Entry): number {
  const lines = Math.min(words.length, LONGEST_SAMPLE) / CHARACTERS_PER_LINE;
  const set = photoKey ? Math.max(LINES_PER_PHOTO, Math.ceil(lines * 1.35)) : Math.ceil(lines);
  return Math.max(1, set) + LINES_BETWEEN_SAMPLES;
}

function merit(entry: Entry): number {
  const { moment, words } = entry;
  if (!words) return -20;
  const parentsChoice = (moment.starred ? 8 : 0) + (moment.narrativeBy === 'parent' ? 4 : 0);
  // A write-up drafted from a bare photo has little to tell.
  const hasNote = moment.text || moment.transcript ? 1 : 0;
  const detail = Math.min(vocabularyOf(entry).size, 16) / 8;
  const alone = moment.childIds.length === 1 ? 0.5 : 0;
  return parentsChoice + hasNote + detail + alone - (words.length > LONGEST_SAMPLE ? 2 : 0);
}

/** Up to `count` of `pool` (earliest first): one from each equal stretch of its dates. */
function spread(pool: Entry[], count: number, already: Entry[]): Entry[] {
  const [first, last] = [pool[0], pool.at(-1)];
  if (!first || !last || count < 1) return [];
  const span = daysBetween(first.day, last.day) + 1;
  const stretches = pool.map(({ day }) =>
    day === last.day ? count - 1 : Math.floor((daysBetween(first.day, day) * count) / span),
  );
  // The two ends come first, since they are what shows progress.
  const order = [...new Set([0, count - 1, ...Array(count).keys()])];
  const chosen = [...already];

  for (const stretch of order) {
    const isEnd = stretch === 0 || stretch === count - 1;
    let best: { entry: Entry; score: number } | undefined;
    for (const [index, entry] of pool.entries()) {
      const distance = Math.abs((stretches[index] ?? 0) - stretch);
      const mayRoam = entry.moment.starred && !isEnd;
      const ceiling = merit(entry) - distance * (mayRoam ? 0.1 : 40);
      if (best && ceiling <= best.score) continue;
      const repeats = Math.max(0, ...chosen.map((other) => likeness(entry, other)));
      const addsNothing =
        chosen.some((other) => other.words === entry.words) ||
        (chosen.length >= 2 && repeats >= NEAR_REPEAT) ||
        (chosen.length >= 1 && !entry.words);
      const score = ceiling - repeats * 6;
      if (!addsNothing && (!best || score > best.score)) best = { entry, score };
    }
    if (best) chosen.push(best.entry);
  }
  return chosen.slice(already.length);
}

function sample(counted: EntriesByHeading, core: number, rest: number): EntriesByHeading {
  const samples: EntriesByHeading = new Map();
  const wanted = (heading: Heading): number =>
    heading === 'english' || heading === 'maths' ? core : rest;

  for (const [heading, entries] of counted) {
    const own = entries.filter((entry) => entry.headings[0] === heading);
    samples.set(heading, spread(own, wanted(heading), []));
  }
  // A subject that is seldom a moment's main one makes up its share from what is left.
  const quoted = new Set([...samples.values()].flat());
  const scarcestFirst = [...counted].sort(([, a], [, b]) => a.length - b.length);
  for (const [heading, entries] of scarcestFirst) {
    const own = samples.get(heading) ?? [];
    const spare = entries.filter((entry) => entry.headings[0] !== heading && !quoted.has(entry));
    const borrowed = spread(spare, wanted(heading) - own.length, own);
    borrowed.forEach((entry) => quoted.add(entry));
    samples.set(heading, [...own, ...borrowed].sort(earliestFirst));
  }
  return samples;
}

export interface Selection {
  samples: EntriesByHeading;
  /** The most characters to print of each. */
  longest: number;
}

/** The most generous choice of samples that fits in `lines`. No moment is chosen twice. */
export function chooseSamples(counted: EntriesByHeading, lines: number): Selection {
  for (const [core, rest] of ALLOWANCES) {
    const samples = sample(counted, core, rest);
    const used = [...samples.values()].flat().reduce((sum, entry) => sum + linesOf(entry), 0);
    if (used + counted.size * LINES_PER_HEADING <= lines)
      return { samples, longest: LONGEST_SAMPLE };
  }
  return { samples: sample(counted, 1, 1), longest: LONGEST_CRAMPED_SAMPLE };
}

/**
 * Applies the parent's swaps in order, leaving every other sample where it is. A moment taken out
 * stays out even if its replacement has since left the evidence.
 */
export function applySwaps(
  samples: EntriesByHeading,
  counted: EntriesByHeading,
  swaps: SampleSwap[],
): void {
  for (const { subject, take, put } of swaps) {
    const replacement = counted.get(subject)?.find(({ moment }) => moment.id === put);
    for (const [heading, entries] of samples) {
      const kept = entries.filter((entry) => entry.moment.id !== take && entry !== replacement);
      if (replacement && heading === subject) kept.push(replacement);
      samples.set(heading, kept.sort(earliestFirst));
    }
  }
}
