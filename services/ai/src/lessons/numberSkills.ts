import type { Dice } from '@homeed/shared/lessons/dice';
import { choice, matching, numberChoice, ordering, range, type Skill } from './activities';

const THINGS = [
  ['apple', '🍎'],
  ['star', '⭐'],
  ['duck', '🦆'],
  ['balloon', '🎈'],
  ['car', '🚗'],
] as const;
const LARGEST = [5, 10, 50, 500, 2000, 9000];

const largest = (rank: number): number => LARGEST[rank] ?? 5;
const ascending = (dice: Dice, values: number[]): number[] =>
  dice.some(values, 4).sort((a, b) => a - b);
const pounds = (pence: number): string =>
  pence < 100 ? `${pence}p` : `£${(pence / 100).toFixed(2)}`;

function pictured(
  dice: Dice,
  ask: (things: string) => string,
  count: number,
): ReturnType<Skill['make']> {
  const [name, picture] = dice.pick(THINGS);
  return numberChoice(dice, ask(`${name}s`), count, (value) => picture.repeat(value));
}

export const NUMBER_SKILLS: Skill[] = [
  {
    topic: /\bcount|how many|^numbers? to\b/,
    ranks: [0, 1],
    teach: 'Touch each one as you count. The last number you say tells you how many there are.',
    make(dice, rank) {
      const count = dice.between(2, rank === 0 ? 5 : 9);
      return pictured(dice, (things) => `Tap the picture with ${count} ${things}.`, count);
    },
  },
  {
    topic: /\badd|plus|\bsums?\b|number bond/,
    ranks: [0, 3],
    teach: 'Adding puts amounts together. Start with the bigger one and count on.',
    make(dice, rank) {
      if (rank > 0) {
        const [a, b] = [dice.between(1, largest(rank)), dice.between(1, largest(rank))];
        return numberChoice(dice, `What is ${a} + ${b}?`, a + b);
      }
      const [had, more] = [dice.between(2, 3), dice.between(1, 2)];
      return pictured(
        dice,
        (things) => `You have ${had} ${things} and get ${more} more. How many now?`,
        had + more,
      );
    },
  },
  {
    topic: /subtract|minus|tak(e|ing) away/,
    ranks: [0, 3],
    teach: 'Subtracting takes some away. You can check by adding them back on.',
    make(dice, rank) {
      const had = dice.between(3, largest(rank));
      const gone = dice.between(1, had - 1);
      return rank > 0
        ? numberChoice(dice, `What is ${had} − ${gone}?`, had - gone)
        : pictured(
            dice,
            (things) => `You have ${had} ${things} and give ${gone} away. How many are left?`,
            had - gone,
          );
    },
  },
  {
    topic: /multipl(y|ication)|times|tables?\b/,
    ranks: [2, 4],
    teach: 'Multiplying adds equal groups. 3 × 4 is three groups of four, which makes 12.',
    make(dice, rank, asked = '') {
      const table = /\b([2-9]|1[0-2]) times/.exec(asked)?.[1];
      const usual = rank < 2 ? dice.pick([2, 5, 10]) : dice.between(3, rank < 4 ? 12 : 40);
      const [a, b] = [table ? Number(table) : usual, dice.between(2, 12)];
      return numberChoice(dice, `What is ${a} × ${b}?`, a * b);
    },
  },
  {
    topic: /divi[ds]|sharing|bus stop/,
    ranks: [2, 4],
    teach: 'Dividing shares an amount into equal groups. It undoes multiplying.',
    make(dice, rank) {
      const [groups, each] = [
        dice.between(2, rank < 3 ? 5 : 12),
        dice.between(2, rank < 3 ? 10 : 12 * (rank - 1)),
      ];
      return numberChoice(dice, `What is ${groups * each} ÷ ${groups}?`, each);
    },
  },
  {
    topic: /place value|order|compar|bigger|smaller/,
    ranks: [1, 3],
    teach:
      'A whole number with more digits is bigger. If they have as many, compare from the left.',
    make: (dice, rank) =>
      ordering(
        'Put these in order, smallest first.',
        ascending(dice, range(1, largest(rank) * 2)).map(String),
      ),
  },
  {
    topic: /fraction|hal(f|ves)|quarter/,
    ranks: [2, 5],
    teach:
      'To find a fraction of an amount, divide by the bottom number, then multiply by the top.',
    make(dice, rank) {
      const parts = dice.pick(rank < 3 ? [2, 4] : [3, 5, 7]);
      const [taken, each] = [
        rank < 3 ? 1 : dice.between(2, parts - 1),
        dice.between(2, 4 + 3 * rank),
      ];
      return numberChoice(dice, `What is ${taken}/${parts} of ${parts * each}?`, taken * each);
    },
  },
  {
    topic: /decimal/,
    ranks: [3, 4],
    teach: 'After the decimal point come tenths, then hundredths. So 0.5 is more than 0.45.',
    make: (dice) =>
      ordering(
        'Put these in order, smallest first.',
        ascending(dice, range(1, 30)).map((value) => String((value * 5) / 100)),
      ),
  },
  {
    topic: /percent|%/,
    ranks: [3, 5],
    teach: 'Per cent means out of a hundred. Find 10% by dividing by ten, and build from there.',
    make(dice, rank) {
      const [share, amount] = [
        rank < 4 ? dice.pick([10, 25, 50]) : 5 * dice.between(1, 19),
        20 * dice.between(1, 5 * rank + 2),
      ];
      return numberChoice(dice, `What is ${share}% of ${amount}?`, (share * amount) / 100);
    },
  },
  {
    topic: /money|coin|change|shopping|pence/,
    ranks: [1, 3],
    teach: 'There are 100 pence in a pound. To find change, count up from the price.',
    make(dice, rank) {
      const paid = dice.pick(rank < 2 ? [10, 20] : rank < 3 ? [50, 100] : [500, 1000]);
      const price = dice.between(1, paid - 1);
      return numberChoice(
        dice,
        `Something costs ${pounds(price)} and you pay ${pounds(paid)}. What is your change?`,
        paid - price,
        pounds,
      );
    },
  },
  {
    topic: /\btime\b|clock/,
    ranks: [1, 3],
    teach: 'There are 60 minutes in an hour. Quarter past is 15 minutes, and half past is 30.',
    make(dice) {
      const hour = dice.between(1, 11);
      const times = [
        [`${hour} o’clock`, `${hour}:00`],
        [`quarter past ${hour}`, `${hour}:15`],
        [`half past ${hour}`, `${hour}:30`],
        [`quarter to ${hour + 1}`, `${hour}:45`],
      ] as const;
      return matching('Match each time to its digital clock.', dice.some(times, 3));
    },
  },
  {
    topic: /negative|integer/,
    ranks: [3, 4],
    teach: 'Negative numbers are below zero. The further below, the smaller the number.',
    make(dice) {
      const start = dice.between(0, 9);
      const fall = start + dice.between(1, 12);
      return numberChoice(dice, `What is ${start} − ${fall}?`, start - fall);
    },
  },
  {
    topic: /ratio|proportion/,
    ranks: [4, 5],
    teach: 'To share in a ratio, add its parts, find one part, then multiply.',
    make(dice) {
      const [small, unit] = [dice.between(1, 4), dice.between(3, 12)];
      const large = small + dice.between(1, 4);
      return numberChoice(
        dice,
        `Share ${(small + large) * unit} in the ratio ${small}:${large}. What is the larger share?`,
        large * unit,
      );
    },
  },
  {
    topic: /powers?\b|indices|square (number|root)|squared/,
    ranks: [3, 5],
    teach: 'Squaring multiplies a number by itself. A square root undoes it.',
    make(dice, rank) {
      const root = dice.between(2, rank < 4 ? 12 : 20);
      return dice.pick([
        numberChoice(dice, `What is ${root} squared?`, root * root),
        numberChoice(dice, `What is the positive square root of ${root * root}?`, root),
      ]);
    },
  },
  {
    topic: /prime/,
    ranks: [3, 5],
    teach: 'A prime number has exactly two factors: itself and 1.',
    make(dice, rank) {
      const odd = range(3, rank < 4 ? 30 : 100).filter((value) => value % 2 === 1);
      const composite = odd.filter((value) =>
        odd.some((factor) => factor < value && value % factor === 0),
      );
      return choice(
        dice,
        'Which of these is prime?',
        String(dice.pick(odd.filter((value) => !composite.includes(value)))),
        composite.map(String),
      );
    },
  },
];
