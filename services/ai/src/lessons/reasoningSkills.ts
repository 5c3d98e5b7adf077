import { choice, matching, numberChoice, range, type Skill } from './activities';

const SHAPES = [
  ['circle', '🔵'],
  ['square', '🟩'],
  ['triangle', '🔺'],
  ['star', '⭐'],
  ['heart', '💜'],
] as const;
const POLYGONS = [
  ['triangle', '3'],
  ['square', '4'],
  ['pentagon', '5'],
  ['hexagon', '6'],
  ['octagon', '8'],
] as const;
const RIGHT_TRIANGLES = [
  [3, 4, 5],
  [5, 12, 13],
  [8, 15, 17],
  [7, 24, 25],
] as const;

/** Shape, algebra and data. */
export const REASONING_SKILLS: Skill[] = [
  {
    topic: /\b(2d |flat )?shapes?\b|polygon/,
    ranks: [0, 2],
    teach: 'We can tell flat shapes apart by their sides and corners.',
    make(dice, rank) {
      if (rank > 0)
        return matching('Match each shape to its number of sides.', dice.some(POLYGONS, 3));
      const [name, picture] = dice.pick(SHAPES);
      return choice(
        dice,
        `Tap the ${name}.`,
        picture,
        SHAPES.map(([, other]) => other),
      );
    },
  },
  {
    topic: /\barea|perimeter/,
    ranks: [3, 4],
    teach:
      'A rectangle’s perimeter is the distance all the way round. Its area is length times width.',
    make(dice) {
      const width = dice.between(2, 9);
      const length = width + dice.between(1, 6);
      const rectangle = `A rectangle is ${length} cm by ${width} cm.`;
      return dice.pick([
        numberChoice(
          dice,
          `${rectangle} What is its area?`,
          length * width,
          (value) => `${value} cm²`,
        ),
        numberChoice(
          dice,
          `${rectangle} What is its perimeter?`,
          2 * (length + width),
          (value) => `${value} cm`,
        ),
      ]);
    },
  },
  {
    topic: /\bangles?\b/,
    ranks: [3, 5],
    teach: 'The three angles of a triangle add up to 180°.',
    make(dice) {
      const [a, b] = [dice.between(20, 80), dice.between(20, 80)];
      return numberChoice(
        dice,
        `A triangle has angles of ${a}° and ${b}°. What is the third?`,
        180 - a - b,
        (value) => `${value}°`,
      );
    },
  },
  {
    topic: /pythagoras(.s?)?( ?theorem)?|hypotenuse/,
    ranks: [4, 5],
    teach:
      'In a right-angled triangle, the squares of the two shorter sides add up to the square of the longest.',
    make(dice) {
      const [[a, b, c], scale] = [dice.pick(RIGHT_TRIANGLES), dice.between(1, 3)];
      return numberChoice(
        dice,
        `A right-angled triangle’s shorter sides are ${a * scale} and ${b * scale}. How long is the hypotenuse?`,
        c * scale,
      );
    },
  },
  {
    topic: /sequence|pattern|nth term/,
    ranks: [2, 4],
    teach: 'Look at the gap between each number and the next, then carry it on.',
    make(dice, rank) {
      const [first, gap] = [dice.between(1, 12), dice.between(2, 3 + 2 * rank)];
      return numberChoice(
        dice,
        `These go up in equal steps: ${range(0, 3)
          .map((place) => first + place * gap)
          .join(', ')}. What comes next?`,
        first + 4 * gap,
      );
    },
  },
  {
    topic: /quadratic(s? (equation|expression))?|factoris/,
    ranks: [5, 5],
    teach: 'To factorise x² + bx + c, find two numbers that add to b and multiply to c.',
    make(dice) {
      const p = dice.between(1, 6);
      const q = p + dice.between(1, 5);
      const factors = (one: number, other: number): string => `(x + ${one})(x + ${other})`;
      return choice(dice, `Factorise x² + ${p + q}x + ${p * q}.`, factors(p, q), [
        factors(p, q + 1),
        factors(p + 1, q + 1),
        factors(p + q, p * q),
      ]);
    },
  },
  {
    topic: /algebra|(linear )?equation/,
    ranks: [4, 5],
    teach: 'To solve an equation, do the same to both sides until x is on its own.',
    make(dice, rank) {
      const [x, a, b] = [dice.between(2, 12), dice.between(2, 9), dice.between(1, 20)];
      const c = dice.between(2, 5);
      return numberChoice(
        dice,
        rank < 5
          ? `Solve ${a}x + ${b} = ${a * x + b}.`
          : `Solve ${a + c}x + ${b} = ${c}x + ${a * x + b}.`,
        x,
        (value) => `x = ${value}`,
      );
    },
  },
  {
    topic: /average|\bmean\b|statistic/,
    ranks: [3, 5],
    teach: 'To find the mean, add the numbers up and divide by how many there are.',
    make(dice) {
      const [mean, above, below] = [dice.between(8, 30), dice.between(1, 7), dice.between(1, 7)];
      return numberChoice(
        dice,
        `What is the mean of ${dice.some([mean + above, mean - below, mean - above + below]).join(', ')}?`,
        mean,
      );
    },
  },
  {
    topic: /probabilit|chance/,
    ranks: [4, 5],
    teach:
      'A probability is the number of ways something can happen, out of all the equally likely ways.',
    make(dice) {
      const [red, blue] = [dice.between(1, 6), dice.between(4, 9)];
      return numberChoice(
        dice,
        `A bag has ${red} red and ${blue} blue counters. What is the probability of picking red?`,
        red,
        (value) => `${value}/${red + blue}`,
      );
    },
  },
];
