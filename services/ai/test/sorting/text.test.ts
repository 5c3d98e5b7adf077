import fc from 'fast-check';
import { piecesOf, splitByHappening } from '../../src/sorting/clauses';
import { phraseKey, withoutNames, wordsOf } from '../../src/sorting/words';

const key = (text: string) => phraseKey(wordsOf(text));

test.each([
  ['baking', 'baked'],
  ['bake', 'bakes'],
  ['swimming', 'swam'],
  ['spellings', 'spell'],
  ['Passé composé', 'passe compose'],
  ['lino-cut', 'lino cuts'],
  ['Noah’s ark', "noah's ark"],
  ['y=mx+c', 'y = mx + c'],
])('"%s" matches "%s"', (one, other) => expect(key(one)).toBe(key(other)));

test.each([
  ['animation', 'animal'],
  ['plane', 'plan'],
  ['hoping', 'hopping'],
])('"%s" does not match "%s"', (one, other) => expect(key(one)).not.toBe(key(other)));

test('a name is removed, and the same word as a noun is kept', () => {
  expect(withoutNames("River's map of the river", ['River'])).toBe(' map of the river');
});

test.each([
  ["wouldn't do maths so we went swimming", 'so we went swimming'],
  ['No spellings today, baked instead', 'baked instead'],
  ['skipped piano and built a den', 'and built a den'],
  ['judo was cancelled', ''],
  ["couldn't carry the ten, tears", "couldn't carry the ten, tears"],
  ['rights every child is meant to have', 'rights every child is meant to have'],
])('what happened in "%s" is "%s"', (note, done) => {
  expect(splitByHappening(note).done).toBe(done);
});

test('cutting a text into pieces loses no word, and leaves none over 50 words', () => {
  const words = fc.array(fc.constantFrom('um', 'frogs.', 'we', 'saw', 'why?'), {
    maxLength: 400,
    size: 'max',
  });
  fc.assert(
    fc.property(words, (spoken) => {
      const pieces = piecesOf(spoken.join(' '));
      expect(pieces.join(' ')).toBe(spoken.join(' '));
      expect(pieces.filter((piece) => piece.split(' ').length > 50)).toEqual([]);
    }),
    { seed: 1 },
  );
});
