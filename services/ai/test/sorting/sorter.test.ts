import { subjectTagSchema } from '@homeed/shared/records/moment';
import fc from 'fast-check';
import type { Correction, SortedTag } from '../../src/sorting/types';
import { wordsOf } from '../../src/sorting/words';
import type { TextMethods } from '../../src/workers/textWorker';
import { WorkerProcess } from '../../src/workers/workerProcess';

// In its worker, as on the server: the encoder installs process-wide exception handlers.
const worker = new WorkerProcess<TextMethods>(
  new URL('../../src/workers/textWorker', import.meta.url),
  80_000,
);
afterAll(() => worker.close());

const sort = (text: string, corrections: Correction[] = [], firstNames = ['Ada']) =>
  worker.call('sort', { text, firstNames, corrections }) as Promise<SortedTag[]>;
const subjects = async (...request: Parameters<typeof sort>) =>
  (await sort(...request)).map(({ subject }) => subject);

test.each([
  ['Ada tried a lino cut of a hare', 'art_design'],
  ['bus stop method, slowly', 'maths'],
  ['asked about the Kindertransport statue', 'history'],
  ['fotosinthesis diagram', 'science'],
  ['badmington', 'pe'],
  ['multiplacation sheet', 'maths'],
  ['scales and arpeggios before lunch', 'music'],
  ['read the scales to the nearest 10 grams', 'maths'],
  ['held a python at the reptile house and felt its scales', 'science'],
  ['wrote a loop in Python', 'computing'],
  ['learnt some of the periodic table', 'science'],
  ["wouldn't do maths, so we went swimming", 'pe'],
  ['No French today, painted a big watercolour instead', 'art_design'],
])('"%s" is %s alone', async (note, subject) => {
  expect(await subjects(note)).toEqual([subject]);
});

test('a tag carries its topic, and the words that led to it as they were written', async () => {
  const [tag] = await sort('Found Frogspawn and two tadpoles');
  expect(tag).toMatchObject({ subject: 'science', topicId: 'life-cycles' });
  expect(tag!.why!.toSorted()).toEqual(['Frogspawn', 'tadpoles']);
  expect(tag!.confidence).toBeGreaterThanOrEqual(0.8);
});

test('no topic is named where a note gives only the subject', async () => {
  expect(await sort('an hour of history')).toMatchObject([{ subject: 'history', topicId: null }]);
});

test.each([
  ['Times tables in the car. Piano when we got home', ['maths', 'music']],
  ['Baked scones with Nan, then read two chapters of Matilda', ['design_technology', 'english']],
])('"%s" earns a tag for each clause', async (note, expected) => {
  expect((await subjects(note)).sort()).toEqual(expected);
});

test("the privacy gate's marks carry no evidence", async () => {
  expect(await sort('Ada [surname] [birth date]')).toMatchObject([{ confidence: 0.1, why: [] }]);
});

test('each activity in a note earns a tag', async () => {
  const tags = await sort('long division, then violin practice, then karate');
  expect(tags.map(({ subject }) => subject).sort()).toEqual(['maths', 'music', 'pe']);
});

test.each([
  '',
  '   ',
  'asdf',
  'buy milk',
  'kjhg wqpx',
  '🙂🙂',
  'Ada',
  'um so er',
  'ring the plumber',
  'pick up the violin from the shop',
])('"%s" gives nothing to go on', async (note) => {
  const tags = await sort(note);
  expect(tags).toMatchObject([{ topicId: null, why: [] }]);
  expect(tags[0]!.confidence).toBeLessThanOrEqual(0.3);
});

test('a note that only says what did not happen is not sure, and names no topic', async () => {
  const [tag] = await sort('refused to do fractions');
  expect(tag!.confidence).toBeLessThanOrEqual(0.5);
  expect(tag!.topicId).toBeNull();
});

test("a child's name is no evidence", async () => {
  expect((await sort('Viola'))[0]).toMatchObject({ subject: 'music' });
  expect((await sort('Viola', [], ['Viola']))[0]!.confidence).toBeLessThanOrEqual(0.3);
});

test('the subject of a long transcript is found after minutes of chatter', async () => {
  const chatter = 'Um hang on is it recording. Right so anyway it was a bit of a slow start. ';
  const learning = 'She looked at onion cells under the microscope and found the nucleus.';
  expect(await subjects(chatter.repeat(40) + learning)).toEqual(['science']);
});

describe('corrections', () => {
  const woodies: Correction[] = [
    { text: 'Woodies this morning with Tamsin', subjects: ['citizenship'] },
  ];

  test('one retag makes the next right, for that request only', async () => {
    for (const note of ['woodies', 'Ada went to Woodies again and had a great time']) {
      expect((await sort(note, woodies))[0]).toMatchObject({
        subject: 'citizenship',
        confidence: 0.85,
      });
    }
    expect((await sort('woodies'))[0]!.confidence).toBeLessThan(0.8);
  });

  test.each(['fractions this morning', 'baked scones with Tamsin', 'buy milk this morning'])(
    '"%s" is left as it was',
    async (note) => expect(await sort(note, woodies)).toEqual(await sort(note)),
  );

  test('the name outranks what was done there, unless it is mentioned in passing', async () => {
    expect(await subjects('Woodies, baked scones', woodies)).toEqual([
      'citizenship',
      'design_technology',
    ]);
    expect(await subjects('times tables in the car to Woodies', woodies)).toEqual(['maths']);
  });

  test('clear evidence outranks a retagged everyday word', async () => {
    const corrections: Correction[] = [{ text: 'trampoline', subjects: ['pshe'] }];
    expect((await subjects('long division by the trampoline', corrections))[0]).toBe('maths');
  });

  test('a retag overrules a known term, and the newest retag wins', async () => {
    const corrections: Correction[] = [
      { text: 'Minecraft', subjects: ['art_design'] },
      { text: 'Minecraft', subjects: ['maths'] },
    ];
    expect(await subjects('more Minecraft', corrections)).toEqual(['art_design']);
  });
});

test('any text gives one to three valid tags, best first, whose reasons are its own words', async () => {
  const word = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('maths', 'piano,', 'no', 'swam.', 'then', 'constructor', 'Tudors', '\n'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(word, { maxLength: 30 }), async (words) => {
      const text = words.join(' ');
      const tags = await sort(text);
      const confidences = tags.map((tag) => subjectTagSchema.parse(tag).confidence);
      expect([1, 2, 3]).toContain(new Set(tags.map(({ subject }) => subject)).size);
      expect(confidences).toEqual(confidences.toSorted((a, b) => b - a));
      for (const { written } of tags.flatMap(({ why = [] }) => why.flatMap(wordsOf))) {
        expect(text).toContain(written);
      }
    }),
    { seed: 1, numRuns: 80 },
  );
});
