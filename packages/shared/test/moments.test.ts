import fc from 'fast-check';
import { subjectCoverage } from '../src/moments/coverage';
import { capturedAtFrom, dayRangeSchema, whenSchema, WORDING_FIELDS } from '../src/moments/inputs';
import { takenAtOf } from '../src/moments/photoDates';
import { metresBetween, placeAt, placeLabel } from '../src/moments/places';
import { replaceMainSubject } from '../src/moments/tags';
import { usualActivities } from '../src/moments/usualActivities';
import { needsSubject, subjectTagSchema } from '../src/records/moment';
import { SUBJECTS, type Subject } from '../src/subjects';

const SEEDED = { seed: 7, numRuns: 300 };

describe('places', () => {
  const home = { name: 'Home', lat: 51.5, lng: -0.12 };
  const north = (metres: number) => ({ lat: home.lat + metres / 111_195, lng: home.lng });

  test('London to Edinburgh is about 534 km', () => {
    expect(
      metresBetween({ lat: 51.5074, lng: -0.1278 }, { lat: 55.9533, lng: -3.1883 }) / 1000,
    ).toBeCloseTo(534, 0);
  });

  test('a spot takes the nearest name within 150 m', () => {
    const park = { name: 'Park', ...north(200) };
    expect(placeAt(north(-149), [home, park])).toBe(home);
    expect(placeAt(north(-151), [home, park])).toBeUndefined();
    expect(placeAt(north(120), [home, park])).toBe(park);
  });

  test('a place reads as its name, or short coordinates, also on the meridian', () => {
    expect(placeLabel({ lat: 51.47789, lng: 0, placeName: null })).toBe('51.478, 0.000');
    expect(placeLabel({ lat: 51.47789, lng: 0, placeName: 'Greenwich' })).toBe('Greenwich');
    expect(placeLabel({ lat: null, lng: null, placeName: null })).toBeNull();
  });
});

describe('a photo’s date', () => {
  const now = Date.parse('2026-08-01T12:00:00Z');

  test.each([
    [{ DateTimeOriginal: '2026:01:15 09:30:07' }, '2026-01-15T09:30:07.000Z'],
    [{ DateTimeOriginal: '2026:07:01 00:30:00' }, '2026-06-30T23:30:00.000Z'],
    [
      { DateTimeOriginal: '2026:07:01 10:00:00', OffsetTimeOriginal: '-04:00' },
      '2026-07-01T14:00:00.000Z',
    ],
    [{ DateTimeDigitized: '2026:01:15 09:30:00' }, '2026-01-15T09:30:00.000Z'],
    [{ DateTimeOriginal: '2026:08:01 15:00:00' }, '2026-08-01T12:00:00.000Z'],
    [{ DateTimeOriginal: '0000:00:00 00:00:00' }, null],
    [{ DateTimeOriginal: '2026:02:30 10:00:00' }, null],
    [{ DateTimeOriginal: '1980:01:01 00:00:00' }, null],
    [{ DateTimeOriginal: '2036:01:01 00:00:00' }, null],
    [undefined, null],
  ])('%j', (exif, expected) => expect(takenAtOf(exif, now)).toBe(expected));

  test('is never in the future, whatever the file holds', () => {
    const written = fc.oneof(
      fc.string(),
      fc.stringMatching(/^20[0-3]\d:[01]\d:[0-3]\d [0-2]\d:[0-6]\d:\d\d$/),
    );
    const offset = fc.stringMatching(/^[+-][0-2]\d:[0-6]\d$/);
    fc.assert(
      fc.property(written, offset, (DateTimeOriginal, OffsetTimeOriginal) => {
        const taken = takenAtOf({ DateTimeOriginal, OffsetTimeOriginal }, now);
        return taken === null || Date.parse(taken) <= now;
      }),
      SEEDED,
    );
  });
});

describe('fixing a tag', () => {
  test('always leaves a valid set, led by the choice, that can be approved', () => {
    const subject = fc.constantFrom(...SUBJECTS);
    const tag = fc.record({ subject, confidence: fc.double({ min: 0, max: 1, noNaN: true }) });
    const tags = fc.uniqueArray(tag, { maxLength: 3, selector: (one) => one.subject });
    fc.assert(
      fc.property(tags, subject, (subjects, chosen) => {
        const fixed = subjectTagSchema
          .array()
          .max(3)
          .parse(replaceMainSubject({ subjects, subjectsBy: 'ai' }, chosen));
        expect(fixed[0]).toMatchObject({ subject: chosen, confidence: 1 });
        expect(new Set(fixed.map((one) => one.subject)).size).toBe(fixed.length);
        expect(needsSubject({ subjects: fixed, subjectsBy: 'parent' })).toBe(false);
      }),
      SEEDED,
    );
  });

  test('drops the wrong subject’s reasons and keeps the lesser subjects', () => {
    const subjects = [
      { subject: 'music' as const, confidence: 0.7, topic: 'scales', why: ['scales'] },
      { subject: 'design_technology' as const, confidence: 0.5, topic: 'cooking' },
    ];
    expect(replaceMainSubject({ subjects, subjectsBy: 'ai' }, 'maths')).toEqual([
      { subject: 'maths', confidence: 1 },
      { subject: 'design_technology', confidence: 1, topic: 'cooking' },
    ]);
  });
});

test('coverage counts UK days, leaves out guesses and finds what has gone quiet', () => {
  const moment = (capturedAt: string, subject: Subject, confidence = 0.9) => ({
    capturedAt,
    subjects: [{ subject, confidence }],
    subjectsBy: 'ai' as const,
  });
  const rows = subjectCoverage(
    [
      moment('2026-05-31T23:30:00Z', 'maths'),
      moment('2026-06-10T10:00:00Z', 'maths'),
      moment('2026-06-09T10:00:00Z', 'music'),
      moment('2026-02-01T10:00:00Z', 'history'),
      moment('2026-06-29T10:00:00Z', 'english', 0.2),
    ],
    { from: '2026-06-01', to: '2026-06-30' },
  );
  expect(rows).toHaveLength(14);
  expect(rows.filter(({ lastDay }) => lastDay)).toEqual([
    { subject: 'maths', count: 2, lastDay: '2026-06-10', quiet: false },
    { subject: 'music', count: 1, lastDay: '2026-06-09', quiet: true },
    { subject: 'history', count: 0, lastDay: '2026-02-01', quiet: true },
  ]);
});

test('usual activities are the family’s own before any starter, and never a one-off', () => {
  const notes = ['Woodies', 'dentist', null, 'woodies.', 'baking', 'x'.repeat(40), 'x'.repeat(40)];
  expect(
    usualActivities({ notes, regular: ['Forest school'], starters: ['Painting', 'Baking'] }),
  ).toEqual(['Forest school', 'baking', 'Woodies', 'Painting']);
});

describe('what a parent types', () => {
  test('a blank line is nothing, but a blank transcript is silence', () => {
    expect(WORDING_FIELDS.line.parse('  ')).toBeNull();
    expect(WORDING_FIELDS.transcript.parse('  ')).toBe('');
  });

  test('a date is a UK date, not in the future, and untouched unless changed', () => {
    const moment = { capturedAt: '2024-07-01T09:15:42.000Z' };
    expect(capturedAtFrom({ day: '2024-07-01', time: '10:15' }, moment)).toBe(moment.capturedAt);
    expect(capturedAtFrom({ day: '2024-01-01', time: '10:15' }, moment)).toBe(
      '2024-01-01T10:15:00.000Z',
    );
    expect(whenSchema.safeParse({ day: '2150-01-01', time: '10:00' }).success).toBe(false);
  });

  test('a range may be open at either end, but not backwards', () => {
    expect(dayRangeSchema.parse({ from: '', to: '2024-01-01' })).toEqual({
      from: null,
      to: '2024-01-01',
    });
    expect(dayRangeSchema.safeParse({ from: '2024-01-02', to: '2024-01-01' }).success).toBe(false);
  });
});
