/** Random choices, from a source that a test can seed. */
export class Dice {
  constructor(private readonly random: () => number = Math.random) {}

  /** Both ends included. */
  between(least: number, most: number): number {
    return least + Math.floor(this.random() * (most - least + 1));
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.between(0, items.length - 1)] as Item;
  }

  /** Up to `count` different items, in a random order. */
  some<Item>(items: readonly Item[], count = items.length): Item[] {
    const left = [...items];
    return Array.from({ length: Math.min(count, items.length) }).flatMap(() =>
      left.splice(this.between(0, left.length - 1), 1),
    );
  }

  /** Never in the order given, which would give the answer away. */
  jumble<Item>(items: readonly Item[]): Item[] {
    const mixed = this.some(items);
    return mixed.every((item, index) => item === items[index]) ? mixed.reverse() : mixed;
  }
}
