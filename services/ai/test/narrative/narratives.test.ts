import { readFileSync } from 'node:fs';
import { SUBJECTS, type Subject } from '@homeed/shared/subjects';
import fc from 'fast-check';
import { measureNarratives } from '../../scripts/measureNarratives';
import { narrate } from '../../src/narrative/narrate';
import type { SortedTag, Sorter } from '../../src/sorting/types';
import { allTopics } from '../../src/topics/topicMap';
import { writeUpWith } from '../../src/writeUp/builtIn';
import { SAMPLE_INPUT, writeUpTask } from '../../src/writeUp/task';
import type { WriteUpInput } from '../../src/writeUp/types';

const examples = SUBJECTS.flatMap((subject) =>
  readFileSync(new URL(`../../data/notes/${subject}.txt`, import.meta.url), 'utf8')
    .split('\n')
    .filter((line) => line && !line.startsWith('#'))
    .map((line) => ({ subject, note: line.split('|').at(-1)!.trim() })),
);

const tag = (subject: Subject, topicId: string | null = null, confidence = 0.9): SortedTag => ({
  subject,
  topicId,
  confidence,
});
const tell = (changes: Partial<WriteUpInput>, top = tag('maths')) =>
  narrate({ ...SAMPLE_INPUT, ...changes }, [top]);

test('any input gives a narrative that passes the validator', () => {
  const note = fc.constantFrom(...examples.map(({ note }) => note));
  const text = fc.oneof(
    fc.constant(''),
    note,
    fc.string({ unit: 'binary', maxLength: 300 }),
    fc.string({
      unit: fc.constantFrom(...' \n.,"“?-Ia', 'and ', 'um ', 'DS ', 'she ', 'made '),
      maxLength: 400,
      size: 'max',
    }),
    fc
      .tuple(fc.array(note, { maxLength: 90, size: 'max' }), fc.constantFrom('. ', ' ', '\n', ', '))
      .map(([notes, joint]) => notes.join(joint)),
    fc.integer({ min: 1, max: 130 }).map((count) => `${'x'.repeat(90)} `.repeat(count)),
  );
  const firstName = fc.constantFrom(
    'Ada',
    'Ŵyn',
    'Will',
    'A.J.',
    '(Bo',
    '$&',
    '小明',
    'Mary-Jo',
    'Z'.repeat(28),
  );
  const input = fc.record({
    kind: fc.constantFrom('text' as const, 'voice' as const, 'photo' as const),
    children: fc.array(fc.record({ firstName, age: fc.nat(19) }), { minLength: 1, maxLength: 8 }),
    note: text,
    transcript: text,
    photoText: text,
    activity: text,
    seed: fc.nat(),
  });
  const tags = fc.uniqueArray(
    fc
      .tuple(fc.constantFrom(...allTopics()), fc.boolean(), fc.constantFrom(0.1, 0.4, 0.9))
      .map(([{ subject, id }, named, confidence]) => tag(subject, named ? id : null, confidence)),
    { minLength: 1, maxLength: 3, selector: ({ subject }) => subject },
  );
  fc.assert(
    fc.property(input, tags, (changes, subjects) => {
      const full = { ...SAMPLE_INPUT, ...changes };
      const reply = narrate(full, subjects as [SortedTag]);
      const { narrative } = writeUpTask.validate({ ...reply, subjects }, full);
      expect(changes.children.some(({ firstName }) => narrative.includes(firstName))).toBe(true);
    }),
    { seed: 11, numRuns: 400 },
  );
});

test('every example note keeps its numbers and negatives, and gains no gender', () => {
  const count = (text: string, pattern: RegExp) => (text.match(pattern) ?? []).length;
  const masculine = /\b(?:he|hes|him|his|himself|hisself|son|DS\d*)\b/i;
  const feminine = /\b(?:she|shes|her|herself|daughter|DD\d*)\b/i;
  const faulty = examples.filter(({ note }) => {
    const { account } = tell({ note });
    const numbers =
      note.replace(/\b(?:D[SDC]\d+|b4|2day|gr8|(?:my|our) \d+ ?y\w+)\b/gi, '').match(/\d+/g) ?? [];
    return (
      numbers.some((number) => !account.includes(number)) ||
      count(account, /n't\b|\b(?:not|never|no)\b/gi) <
        count(note, /n't\b|\b(?:not|never|no)\b/gi) ||
      [masculine, feminine].some((words) => words.test(account) && !words.test(note))
    );
  });
  expect(faulty).toEqual([]);
});

test('no six-word run is in more than a tenth of narratives, even when no topic is clear', async () => {
  const sample = examples.filter((_, index) => index % 25 === 0);
  const sorter: Sorter = {
    sort: async ({ text }) => [tag(sample.find(({ note }) => note === text)?.subject ?? 'maths')],
  };
  const rows = sample.map(({ note }) => ({
    text: note,
    child: 'Ada',
    age: 8,
    mustKeep: [],
    mustNotSay: [],
  }));
  const { passed, lines } = await measureNarratives(rows, sorter);
  expect(passed ? [] : lines).toEqual([]);
});

test('a long transcript keeps its telling sentences whole, and its struggle', () => {
  const chatter = Array.from(
    { length: 14 },
    (_, n) => `It was a bit of a ${'very '.repeat(n)}nice day all in all.`,
  );
  const transcript = [
    'We did some baking.',
    ...chatter.slice(0, 7),
    'She weighed 225 grams of flour.',
    'Hang on, put that down.',
    ...chatter.slice(7),
    "She couldn't halve the recipe without help.",
  ].join(' ');
  const { account, link } = tell({ kind: 'voice', note: '', transcript });
  expect(account).toMatch(
    /Sam.*baking.*weighed 225 grams of flour\..*couldn't halve the recipe without help\.$/,
  );
  expect(account).not.toContain('Hang on');
  expect(link).toContain('maths');
});

describe('the link', () => {
  const linkAt = (ages: number[], top: SortedTag, inEngland = true) =>
    tell({ children: ages.map((age, n) => ({ firstName: `Kid${n}`, age })), inEngland }, top).link;

  test.each([
    [4, 'early years'],
    [6, 'Key Stage 1'],
    [9, 'Key Stage 2'],
  ])('for money at %i names %s', (age, stage) => {
    expect(linkAt([age], tag('maths', 'money'))).toContain(stage);
  });

  test.each<[string, number[], SortedTag]>([
    ['a topic outside the age', [15], tag('maths', 'counting')],
    ['siblings in different stages', [6, 9], tag('maths', 'money')],
    ['RE, which has no national programme', [9], tag('re', 'bible-stories')],
    ['history after it stops being compulsory', [15], tag('history', 'general')],
    ['a note with no clear topic', [15], tag('maths')],
  ])('names no stage for %s', (_, ages, top) => {
    expect(linkAt(ages, top)).not.toMatch(/Key Stage|early years/);
  });

  test('names no stage outside England', () => {
    expect(linkAt([9], tag('maths', 'money'), false)).not.toContain('Key Stage');
  });

  test('is hedged, with no topic, where the subject is a guess', () => {
    const link = linkAt([9], tag('maths', 'money', 0.4));
    expect(link).toMatch(/may|seems|could|possible/);
    expect(link).not.toMatch(/money|coins/);
  });
});

test.each<[Partial<WriteUpInput>, string]>([
  [{ note: 'buy milk' }, '“Buy milk.”'],
  [{ note: '🎉' }, '🎉'],
  [{ note: '', kind: 'voice' }, 'no speech was heard'],
  [{ note: '', kind: 'photo' }, 'A photo was saved for Sam.'],
])('%j claims no learning', (changes, words) => {
  const { account, link } = tell(changes, tag('maths', null, 0.1));
  expect(account).toContain(words);
  expect(`${account} ${link}`).not.toMatch(/learn|math|practis/i);
});

describe('context', () => {
  const sorter: Sorter = {
    sort: async ({ text }) => [
      /swim/i.test(text)
        ? tag('pe')
        : /coins/.test(text)
          ? tag('maths', 'money')
          : tag('re', null, 0.1),
    ],
  };
  const write = (changes: Partial<WriteUpInput>) =>
    writeUpWith(sorter, { ...SAMPLE_INPUT, ...changes });

  test('a calendar item tags a wordless photo, though never as sure', async () => {
    const { account, subjects } = await write({ kind: 'photo', note: '', activity: 'Swimming' });
    expect(subjects).toEqual([{ subject: 'pe', confidence: 0.7 }]);
    expect(account).toMatch(/^A photo was saved for Sam\..*calendar/);
  });

  test('a calendar item does not override a clear note', async () => {
    const { account, subjects } = await write({ activity: 'Swimming' });
    expect(subjects).toMatchObject([{ subject: 'maths' }]);
    expect(account).not.toContain('Swimming');
  });

  test("the link follows a parent's own subject", async () => {
    const { link } = await write({ chosenSubjects: ['history'] });
    expect(link).toContain('history');
    expect(link).not.toContain('maths');
  });
});
