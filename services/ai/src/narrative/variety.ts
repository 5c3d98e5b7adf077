import { createHash } from 'node:crypto';

/** Picks among wordings that are all true. The same moment always gets the same ones. */
export interface Variety {
  pick<T>(options: readonly T[]): T;
  /** All of them, starting from a different one. */
  rotate<T>(options: readonly T[]): T[];
}

export function varietyFor(...seeds: (string | number)[]): Variety {
  const bytes = createHash('sha512').update(seeds.join('\n')).digest();
  let used = 0;
  const rotate = <T>(options: readonly T[]): T[] => {
    const start = bytes.readUInt16BE((used++ * 2) % bytes.length) % options.length;
    return [...options.slice(start), ...options.slice(0, start)];
  };
  return { rotate, pick: (options) => rotate(options)[0]! };
}
