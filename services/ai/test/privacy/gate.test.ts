import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import sharp from 'sharp';
import { isOrdinaryWord } from '../../src/narrative/vocabulary';
import { gateLesson } from '../../src/privacy/gate';
import { gated, household } from '../support/inputs';

const SEEDED = { seed: 3, numRuns: 300 };
const scrubbed = async (note: string, family = household()) => (await gated({ note }, family)).note;

describe('surnames', () => {
  const surnames = fc
    .stringMatching(/^[B-Z][aeiouéŵ][b-dk-nprt]{2}[aeiou][a-z]{1,5}$/)
    .filter((name) => !isOrdinaryWord(name.toLowerCase()));
  const homes = fc.constantFrom(
    (name: string) => household(`Ada ${name}`),
    (name: string) => household(`${name}, Ada`),
    (name: string) => household(`Ada Mary Quill-${name}`),
    (name: string) => household('Ada', undefined, { parentNames: [`Sam ${name}`] }),
    (name: string) => household('Ada', undefined, { parentNames: [`Mrs ${name}`] }),
    (name: string) => household('Ada', undefined, { familyName: `The ${name} family` }),
    (name: string) => household('Ada', undefined, { familyName: `The ${name}s` }),
  );
  const typings = fc.constantFrom<(name: string) => string>(
    (name) => name,
    (name) => name.toLowerCase(),
    (name) => name.toUpperCase(),
    (name) => name.normalize('NFD'),
    (name) => name.normalize('NFD').replace(/\p{M}/gu, ''),
    (name) => `${name}'s`,
    (name) => `Ada${name}`,
    (name) => `Ada ${name}`,
    (name) => `(${name})`,
    (name) => `sam.${name}9@example.test`,
    (name) => [...name].join('-'),
    (name) => `${name.slice(0, 2)}\u00ad${name.slice(2)}`,
  );
  const letters = (text: string) =>
    text
      .normalize('NFD')
      .replace(/[^a-z]/gi, '')
      .toLowerCase();

  test('none reaches a provider, wherever it is known from and however it is typed', () =>
    fc.assert(
      fc.asyncProperty(surnames, homes, typings, async (surname, home, typing) => {
        const text = `12 shells for ${typing(surname)} at 4pm`;
        const corrections = [{ text, subjects: [] }];
        const facts = {
          note: text,
          transcript: text,
          photoText: text,
          activity: text,
          corrections,
        };
        const input = await gated(facts, home(surname));
        const lesson = gateLesson(home(surname), {
          childId: 'a',
          topic: text,
          subject: 'pe',
          level: 'early',
        });
        expect(letters(JSON.stringify([input, lesson]))).not.toContain(letters(surname));
        expect(input.note).toMatch(/^12 shells for .* at 4pm$/);
        expect(input.children).toEqual([{ firstName: 'Ada', age: 7 }]);
      }),
      SEEDED,
    ));

  test.each([
    ['Isla Green', 'Isla Green mixed green paint', 'Isla mixed green paint'],
    ['Isla Green', 'isla green mixed green paint', 'isla mixed green paint'],
    ['Isla Green', "Isla Green's den", "Isla's den"],
    [
      'Isla Green',
      'Green paint everywhere, ate her greens',
      'Green paint everywhere, ate her greens',
    ],
    ['Isla Green', 'gave Isla green paint', 'gave Isla green paint'],
    ['Isla Green', 'read Anne of Green Gables', 'read Anne of Green Gables'],
    ['Isla Green', 'wrote Green on her peg', 'wrote [surname] on her peg'],
    ['Isla Green', 'can write her surname, green, now', 'can write her surname, [surname], now'],
    ['Isla Green', 'tea with Grandma Green and mr green', 'tea with Grandma and mr [surname]'],
    [
      'Isla Green',
      'the Greens made a Green family tree',
      'the family made a [surname] family tree',
    ],
    ['Tom Baker', 'Tom Baker asked the baker about yeast', 'Tom asked the baker about yeast'],
    ['Tom Cook', 'helped Tom cook tea', 'helped Tom cook tea'],
    ['Ada Rose Hill', 'Ada Rose Hill drew a rose on a hill', 'Ada drew a rose on a hill'],
    ["Finn O'Brien", 'Finn O’Brien, finn obrien, Finn O Brien', 'Finn, finn, Finn'],
    ['Bo van der Berg', 'Bo van der Berg washed the van', 'Bo washed the van'],
    ['Ola Łukasik-Jones', 'Ola Lukasik-Jones and the Joneses', 'Ola and the family'],
    ['Ada Okafor', 'Ada Okafer swam', 'Ada swam'],
    ['Mia Williams', 'Mia Williams read about William I', 'Mia read about William I'],
    ['Li Ng', 'Li Ng sang a song', 'Li sang a song'],
  ])('%s: %s', async (name, note, expected) => {
    expect(await scrubbed(note, household(name))).toBe(expected);
  });

  test("a surname that is also someone's first name goes only after a name", async () => {
    const family = household('James Reed', undefined, { parentNames: ['Sam James'] });
    expect(await scrubbed('James read to Sam James', family)).toBe('James read to Sam');
  });
});

describe('dates of birth', () => {
  const days = fc
    .date({ min: new Date('2008-01-01'), max: new Date('2025-12-31'), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 10));
  const formats = fc.record({
    locale: fc.constantFrom('en-GB', 'en-US'),
    day: fc.constantFrom('numeric' as const, '2-digit' as const),
    month: fc.constantFrom(
      'numeric' as const,
      '2-digit' as const,
      'short' as const,
      'long' as const,
    ),
    year: fc.constantFrom('numeric' as const, '2-digit' as const),
    separator: fc.constantFrom('/', '.', '-', ' ', ' / '),
  });

  test('none reaches a provider, in any written form', () =>
    fc.assert(
      fc.asyncProperty(days, formats, async (born, { locale, separator, ...parts }) => {
        const written = new Date(born)
          .toLocaleDateString(locale, { ...parts, timeZone: 'UTC' })
          .replaceAll('/', separator);
        expect(await scrubbed(`wrote ${written} in chalk`, household('Ada', born))).toBe(
          'wrote [birth date] in chalk',
        );
      }),
      SEEDED,
    ));

  test.each([
    '2019-04-03',
    '20190403',
    '03042019',
    '030419',
    '3rd April',
    "3 Apr '19",
    '03APR2019',
    'April the 3rd, 2019',
    'the third of April twenty nineteen',
    'third of the fourth two thousand and nineteen',
    'oh three oh four nineteen',
  ])('%s', async (written) => {
    expect(await scrubbed(`wrote ${written} in chalk`)).toBe('wrote [birth date] in chalk');
  });

  test.each([
    ['Ada (DOB 03/04/2019) swam', 'Ada swam'],
    ['Ada, born on 3 April 2019, swam', 'Ada swam'],
    ['she was born in 2019', 'she was born in [birth date]'],
    ['her birthday is 3/4', 'her birthday is [birth date]'],
  ])('%s', async (note, expected) => expect(await scrubbed(note)).toBe(expected));

  test.each([
    'shaded 3/4 of it',
    'on 13 April 2019',
    '3 April 1721',
    'counted to 3419',
    'the 2019 paper',
  ])('"%s" is left alone', async (note) => expect(await scrubbed(note)).toBe(note));
});

describe('photos', () => {
  const folder = mkdtempSync(join(tmpdir(), 'homeed-gate-'));
  const file = join(folder, 'photo.jpg');
  beforeAll(() =>
    sharp({ create: { width: 80, height: 40, channels: 3, background: 'red' } })
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Artist: 'Sam Green' }, IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
      .jpeg()
      .toFile(file),
  );
  afterAll(() => rmSync(folder, { recursive: true }));
  const sent = async (print: string) =>
    (await gated({ photo: { file, print } }, household('Isla Green'))).photo;

  test('go upright and without metadata', async () => {
    const metadata = await sharp((await sent('Colour the leaves green'))!).metadata();
    expect(metadata).toMatchObject({ width: 40, height: 80 });
    expect(metadata.exif).toBeUndefined();
  });

  test.each(['Name: isla green', 'Well done\nGREEN Isla', 'Green Class Award', 'Born 3.4.19'])(
    'are held back when they show %j',
    async (print) => expect(await sent(print)).toBeNull(),
  );
});
