import fc from 'fast-check';
import { instantAt, shiftDay } from '@homeed/shared/days';
import { adviseOn, otherChildrenNamed } from '@homeed/shared/report/advice';
import { gatherEvidence, spareEntries, type Evidence } from '@homeed/shared/report/evidence';
import { SUBJECTS } from '@homeed/shared/subjects';
import { book, CHILD, distinctWords, moment, records, request } from './fixtures';
import { SIBLING, tags, TODAY } from './fixtures';

const gather = (moments, options = {}) =>
  gatherEvidence(records({ moments }), request(options), TODAY);
const quoted = ({ subjects }: Evidence) => subjects.flatMap(({ samples }) => samples);
const quotedIds = (evidence: Evidence) => quoted(evidence).map((entry) => entry.moment.id);
const onDay = (day: number, fields = {}) =>
  moment({
    capturedAt: instantAt(shiftDay('2027-01-01', day), '10:00'),
    narrative: distinctWords(day),
    ...fields,
  });
const daily = () => Array.from({ length: 90 }, (_, day) => onDay(day));

const anyDiary = fc
  .array(
    fc.record({
      day: fc.integer({ min: -10, max: 100 }),
      subjects: fc.array(fc.constantFrom(...SUBJECTS), { maxLength: 3 }),
      childIds: fc.constantFrom([CHILD], [CHILD], [SIBLING], [CHILD, SIBLING]),
      approved: fc.constantFrom(true, true, true, false),
      starred: fc.boolean(),
      narrative: fc.option(fc.nat(40).map((seed) => distinctWords(seed, 5 + seed * 5))),
    }),
    { maxLength: 90, size: 'max' },
  )
  .map((rows) =>
    rows.map(({ day, subjects, ...rest }) => onDay(day, { ...rest, subjects: tags(...subjects) })),
  );

test.each(['authority', 'family'])(
  '%s: the figures add up and nothing is quoted twice',
  (style) => {
    fc.assert(
      fc.property(anyDiary, (moments) => {
        const evidence = gather(moments, { style });
        const due = moments.filter(
          (m) =>
            m.approved &&
            m.childIds.includes(CHILD) &&
            m.capturedAt >= '2027-01-01' &&
            m.capturedAt < '2027-04-01',
        );
        const dueIds = due.map(({ id }) => id).sort();
        expect(evidence.entries.map((entry) => entry.moment.id).sort()).toEqual(dueIds);
        expect(evidence.months.reduce((sum, { count }) => sum + count, 0)).toBe(due.length);
        for (const { heading, entries, samples } of evidence.subjects) {
          const counts = (m) =>
            heading === 'other'
              ? !m.subjects.length
              : m.subjects.some((t) => t.subject === heading);
          expect(entries).toHaveLength(due.filter(counts).length);
          expect(samples.every((sample) => counts(sample.moment))).toBe(true);
        }
        const ids = quotedIds(evidence).sort();
        expect(new Set(ids).size).toBe(ids.length);
        if (style === 'family' || due.length <= 12) expect(ids).toEqual(dueIds);
        else expect(dueIds).toEqual(expect.arrayContaining(ids));
      }),
      { seed: 4, numRuns: 150 },
    );
  },
);

test('the choice does not depend on the order in which records are read', () => {
  fc.assert(
    fc.property(anyDiary, (moments) => {
      expect(gather([...moments].reverse())).toEqual(gather(moments));
    }),
    { seed: 4, numRuns: 50 },
  );
});

test('samples run from early to late, even when most moments are late', () => {
  const moments = [onDay(1), onDay(40), ...daily().slice(70)];
  const days = quoted(gather(moments)).map(({ day }) => day);
  expect(days).toEqual([...days].sort());
  expect(days.slice(0, 2)).toEqual(['2027-01-02', '2027-02-10']);
  expect(days.at(-1)! > '2027-03-15').toBe(true);
});

test('starred and edited moments are preferred', () => {
  const moments = daily();
  const chosen = [moments[33]!, moments[34]!, moments[84]!];
  Object.assign(chosen[0]!, { starred: true });
  Object.assign(chosen[1]!, { starred: true });
  Object.assign(chosen[2]!, { narrativeBy: 'parent' });
  expect(quotedIds(gather(moments))).toEqual(expect.arrayContaining(chosen.map(({ id }) => id)));
});

test('near-repeats give way to something different', () => {
  const moments = daily().map((m, day) =>
    day % 9 ? { ...m, narrative: `${distinctWords(500, 20)} ${day}` } : m,
  );
  const repeats = quoted(gather(moments)).filter(({ words }) => /\d/.test(words));
  expect(repeats.length).toBeLessThanOrEqual(1);
  expect(quoted(gather(moments))).toHaveLength(6);
});

test('a subject that is never the main one still gets samples', () => {
  const moments = daily().map((m) => ({ ...m, subjects: tags('science', 'english') }));
  expect(gather(moments).subjects.map((s) => [s.heading, s.samples.length])).toEqual([
    ['english', 6],
    ['science', 4],
  ]);
});

test('a swap changes that sample alone, and cannot bring in an unapproved moment', () => {
  const hidden = onDay(5, { approved: false });
  const moments = [...daily(), hidden];
  const before = gather(moments);
  const [take, ...kept] = quotedIds(before);
  const put = spareEntries(before, 'maths')[0]!.moment.id;
  const swapped = (put: string) =>
    quotedIds(gather(moments, { swaps: [{ subject: 'maths', take, put }] })).sort();
  expect(swapped(put)).toEqual([put, ...kept].sort());
  expect(swapped(hidden.id)).toEqual([...kept].sort());
});

test('the council gets the account, the family the whole write-up, or either the notes', () => {
  const moments = [
    moment({ narrative: 'Ada paid. This is maths.', accountLength: 9, transcript: 'at the shop' }),
  ];
  const words = (options) => quoted(gather(moments, options))[0]!.words;
  expect(words({})).toBe('Ada paid.');
  expect(words({ style: 'family' })).toBe('Ada paid. This is maths.');
  expect(words({ ownNotes: true })).toBe('Counted coins at the shop');
});

test('photos and places stay out of the council’s report unless photos are asked for', () => {
  const moments = [moment({ kind: 'photo', mediaKey: 'key', placeName: 'Home' })];
  const shown = (options) => quoted(gather(moments, options))[0];
  expect(shown({})).toMatchObject({ photoKey: null, place: null });
  expect(shown({ photos: true })).toMatchObject({ photoKey: 'key', place: null });
  expect(shown({ style: 'family' })).toMatchObject({ photoKey: 'key', place: 'Home' });
});

test('a book finished in March and again in June is in both periods', () => {
  const books = [
    book(),
    book({ finishedOn: '2027-06-10' }),
    book({ childId: SIBLING }),
    book({ finishedOn: null }),
    book({ status: 'to_read' }),
  ];
  const finished = (period) =>
    gatherEvidence(records({ books }), request(period), TODAY).booksFinished.map(({ id }) => id);
  expect(finished({})).toEqual([books[0]!.id]);
  expect(finished({ periodStart: '2027-04-01', periodEnd: '2027-06-30' })).toEqual([books[1]!.id]);
});

describe('advice', () => {
  const advice = (moments, options = {}) =>
    adviseOn(gather(moments, options), moments, request(options), TODAY);

  test('names waiting moments, missing subjects and empty months', () => {
    const waiting = [onDay(3, { approved: false }), onDay(200, { approved: false })];
    expect(advice([onDay(40), ...waiting])).toEqual([
      { kind: 'awaiting_approval', count: 1 },
      { kind: 'missing_subject', subject: 'english' },
      { kind: 'empty_months', months: ['2027-01-01', '2027-03-01'] },
    ]);
  });

  test('does not count months that have barely begun or are still to come', () => {
    const moments = [onDay(70, { subjects: tags('english', 'maths') })];
    expect(advice(moments, { periodStart: '2027-02-25', periodEnd: '2027-08-31' })).toEqual([]);
  });

  test('finds another child’s name as a whole word', () => {
    const children = [
      { id: CHILD, name: 'Ada Lovelace' },
      { id: SIBLING, name: 'Łucja Lovelace' },
      { id: 'third', name: 'Ben' },
    ];
    expect(otherChildrenNamed('Ada read łucja’s book on a bench', CHILD, children)).toEqual([
      'Łucja',
    ]);
  });
});
