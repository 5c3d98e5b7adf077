import { createHash } from 'node:crypto';

/** Picks among wordings that are all true. The same moment always gets the same ones. */
export interface Variety {
  pick<T>(options: readonly T[]): T;
  shuffle<T>(options: readonly T[]): T[];
}

export function varietyFor(...seeds: (string | number)[]): Variety {
  const bytes = createHash('sha512').update(seeds.join('\n')).digest();
  let used = 0;
  const next = (): number => bytes.readUInt16BE((used++ * 2) % bytes.length);
  return {
    pick: (options) => options[next() % options.length]!,
    shuffle: (options) =>
      options
        .map((option) => ({ option, place: next() }))
        .sort((a, b) => a.place - b.place)
        .map(({ option }) => option),
  };
}
