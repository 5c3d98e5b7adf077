import { Dice } from '@homeed/shared/lessons/dice';
import { stepFault } from '@homeed/shared/lessons/steps';
import { LEVELS } from '@homeed/shared/levels';
import { SUBJECTS } from '@homeed/shared/subjects';
import fc from 'fast-check';
import { builtInLesson, SKILLS } from '../src/lessons/builtIn';
import { lessonTask } from '../src/lessons/task';
import { topicSteps } from '../src/lessons/topicLesson';
import { allTopics } from '../src/topics/topicMap';

const seeded = (seed: number) =>
  new Dice(() => (seed = (Math.imul(seed, 1664525) + 1013904223) >>> 0) / 2 ** 32);
const anyDice = fc.nat().map(seeded);
const numbersIn = (text: string) => (text.match(/-?\d+(\.\d+)?/g) ?? []).map(Number);
const pence = (text: string) =>
  text.startsWith('£') ? Math.round(numbersIn(text)[0] * 100) : numbersIn(text)[0];

/** Marks an option from the question's words alone, as a teacher would. */
const MARKERS: [
  RegExp,
  (given: number[], offered: number, option: string, text: string) => boolean,
][] = [
  [/^What is \d+ \+/, ([a, b], x) => a + b === x],
  [/^What is \d+ −/, ([a, b], x) => a - b === x],
  [/^What is \d+ ×/, ([a, b], x) => a * b === x],
  [/^What is \d+ ÷/, ([a, b], x) => a / b === x],
  [/^What is \d+\/\d+ of/, ([a, b, c], x) => a * c === x * b],
  [/% of/, ([a, b], x) => a * b === x * 100],
  [/squared/, ([a], x) => a * a === x],
  [/square root/, ([a], x) => x * x === a],
  [/^Tap the picture/, ([a], x) => a === x],
  [/more\. How many/, ([a, b], x) => a + b === x],
  [/away\. How many/, ([a, b], x) => a - b === x],
  [
    /your change/,
    (_, __, option, text) =>
      (([price, paid]) => paid - price === pence(option))(
        text.match(/£\d+\.\d\d|\d+p/g)!.map(pence),
      ),
  ],
  [/ratio/, ([total, a, b], x) => total * Math.max(a, b) === x * (a + b)],
  [
    /prime/,
    (_, x) =>
      Array.from({ length: x }, (_, index) => x % (index + 1)).filter((rest) => rest === 0)
        .length === 2,
  ],
  [/its area/, ([a, b], x) => a * b === x],
  [/its perimeter/, ([a, b], x) => a + b + a + b === x],
  [/the third/, ([a, b], x) => a + b + x === 180],
  [/hypotenuse/, ([a, b], x) => a * a + b * b === x * x],
  [/comes next/, ([a, b, , d], x) => x - d === b - a],
  [
    /^Factorise/,
    ([b, c], p, option) => p + numbersIn(option)[1] === b && p * numbersIn(option)[1] === c,
  ],
  [/^Solve .*= \d+\.$/, ([a, b, c], x) => a * x + b === c],
  [/^Solve .*= \d+x/, ([a, b, c, d], x) => a * x + b === c * x + d],
  [/the mean/, ([a, b, c], x) => a + b + c === 3 * x],
  [/probability/, ([red, blue], x, option) => x * (red + blue) === red * numbersIn(option)[1]],
  [
    /^Tap the \w+\.$/,
    (_, __, option, text) =>
      ({ '🔵': 'circle', '🟩': 'square', '🔺': 'triangle', '⭐': 'star', '💜': 'heart' })[
        option
      ] === text.slice(8, -1),
  ],
];

it('gives every generated activity exactly one right answer, and in maths the true one', () => {
  fc.assert(
    fc.property(anyDice, fc.nat(5), (dice, rank) => {
      for (const skill of SKILLS.english!) expect(stepFault(skill.make(dice, rank))).toBeNull();
      for (const skill of SKILLS.maths!) {
        const step = skill.make(dice, rank);
        expect(stepFault(step)).toBeNull();
        if (step.activityType === 'order')
          expect(step.answer.map(Number)).toEqual(step.options.map(Number).sort((a, b) => a - b));
        if (step.activityType !== 'choice') continue;
        const [, mark] = MARKERS.find(([question]) => question.test(step.text))!;
        const valueOf = (option: string) => numbersIn(option)[0] ?? [...option].length;
        expect(
          step.options.filter((option) =>
            mark(numbersIn(step.text), valueOf(option), option, step.text),
          ),
        ).toEqual(step.answer);
      }
    }),
    { seed: 6, numRuns: 200 },
  );
});

it('makes a playable lesson from every topic in the map that has facts', () => {
  const faults = allTopics().flatMap((topic) =>
    [0, 5].flatMap((rank) => {
      const steps = topicSteps(seeded(rank), topic, rank);
      if (steps.length < 3) return [];
      try {
        lessonTask.validate({ title: topic.name, steps, isOutline: false }, {} as never);
        return [];
      } catch (error) {
        return [`${topic.subject}/${topic.id}: ${error}`];
      }
    }),
  );
  expect(faults).toEqual([]);
});

it('passes its own validator for any topic', () => {
  const topic = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 20 }),
    fc.constantFrom('maths', 'adding, subtracting, times and dividing', 'spelling', 'plants'),
  );
  fc.assert(
    fc.property(
      anyDice,
      topic,
      fc.constantFrom(...SUBJECTS),
      fc.constantFrom(...LEVELS),
      (dice, topic, subject, level) => {
        expect(
          lessonTask.validate(builtInLesson(dice, { topic, subject, level }), {} as never).steps
            .length,
        ).toBeGreaterThanOrEqual(3);
      },
    ),
    { seed: 7, numRuns: 300 },
  );
});

it.each(LEVELS)('has maths and English activities at %s', (level) => {
  for (const subject of ['maths', 'english'] as const) {
    const { steps, isOutline } = builtInLesson(seeded(1), {
      topic: 'mixed practice',
      subject,
      level,
    });
    const options = steps.flatMap((step) => step.options);
    expect([isOutline, options.length >= 6]).toEqual([false, true]);
    if (level === 'pre_reader') expect(options.join('')).not.toMatch(/[a-z\d]/i);
  }
});

it('knows the Romans, and says so when it does not know a topic', () => {
  const lesson = (topic: string) =>
    builtInLesson(seeded(1), { topic, subject: 'history', level: 'developing' });
  expect(lesson('the Romans').steps.some(({ activityType }) => activityType !== 'none')).toBe(true);
  expect(lesson('the Zorblat uprising')).toMatchObject({
    isOutline: true,
    steps: Array(3).fill({ activityType: 'none' }),
  });
});

it('refuses a reply whose answer is not among its options', () => {
  const step = { text: 'Two and two?', activityType: 'choice', options: ['3', '5'], answer: ['4'] };
  expect(() =>
    lessonTask.validate(
      { title: 'Sums', steps: [step, step, step], isOutline: false },
      {} as never,
    ),
  ).toThrow('Step 1: Mark one option');
});

it.each([
  ['area of a circle', 'maths', 'gcse'],
  ['adding fractions', 'maths', 'ks3'],
  ['3d shapes', 'maths', 'early'],
  ['fractions', 'maths', 'pre_reader'],
  ['French colours', 'languages', 'early'],
] as const)(
  'gives an outline for %s rather than a lesson on something else',
  (topic, subject, level) => {
    expect(builtInLesson(seeded(1), { topic, subject, level }).isOutline).toBe(true);
  },
);

it('asks only the times table that was named', () => {
  const { steps } = builtInLesson(seeded(1), {
    topic: 'the 7 times table',
    subject: 'maths',
    level: 'developing',
  });
  expect(steps.slice(1).map(({ text }) => text.slice(0, 11))).toEqual(Array(5).fill('What is 7 ×'));
});
