export type Random = () => number;

/** The Park-Miller generator, so that every training run gives the same model. */
export function seededRandom(seed: number): Random {
  let state = seed * 7919 + 1;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

export const shuffled = <Item>(items: Item[], random: Random): Item[] =>
  items
    .map((item) => ({ item, place: random() }))
    .sort((a, b) => a.place - b.place)
    .map(({ item }) => item);
