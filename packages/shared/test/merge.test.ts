import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { applyChange, describeChange, newRecord } from '../src/sync/merge';

const author = { familyId: randomUUID(), userId: randomUUID() };
const [ada, byron] = [randomUUID(), randomUUID()];
const moment = (fields = {}) => ({
  ...newRecord('moments', randomUUID(), author, {
    childIds: [ada, byron],
    kind: 'text',
    text: 'Baked',
    capturedAt: '2026-06-01T10:00:00Z',
  }),
  ...fields,
});

test('two parents’ changes to a set give the same members in either order', () => {
  const days = ['2027-01-04', '2027-01-11', '2027-01-18', '2027-01-25', '2027-02-01'];
  // A date that both keep, so that the set is never emptied.
  const set = fc.subarray(days).map((some) => ['2026-12-28', ...some]);
  const property = fc.property(set, set, set, (start, hers, his) => {
    const item = newRecord('calendarItems', randomUUID(), author, {
      title: 'Swim',
      startAt: '2026-12-28T10:00:00Z',
      durationMin: 30,
      exceptions: start,
    });
    const changes = [hers, his].map((exceptions) =>
      describeChange('calendarItems', item, { exceptions }),
    );
    const wanted = ['2026-12-28', ...days].filter((day) =>
      start.includes(day)
        ? hers.includes(day) && his.includes(day)
        : hers.includes(day) || his.includes(day),
    );
    for (const order of [changes, [...changes].reverse()]) {
      const merged = order.reduce(
        (record, change) => applyChange('calendarItems', record, change),
        item,
      );
      expect([...(merged.exceptions as string[])].sort()).toEqual(wanted);
    }
  });
  fc.assert(property, { seed: 1 });
});

test('a moment is never left with no child', () => {
  const shown = moment();
  const hers = applyChange('moments', shown, describeChange('moments', shown, { childIds: [ada] }));
  expect(
    applyChange('moments', hers, describeChange('moments', shown, { childIds: [byron] })).childIds,
  ).toEqual([byron]);
});

test.each([{ text: 'Baked bread' }, { transcript: 'We baked' }, { childIds: [ada] }])(
  'a change of source (%#) needs approving again, and keeps a parent’s wording',
  (fields) => {
    const before = moment({
      narrative: 'Our words.',
      narrativeBy: 'parent',
      approved: true,
      aiState: 'done',
    });
    expect(applyChange('moments', before, { fields })).toMatchObject({
      narrative: 'Our words.',
      approved: false,
      aiState: 'pending',
    });
  },
);

test('the same children in another order change nothing', () => {
  const before = moment({ approved: true, aiState: 'done' });
  expect(applyChange('moments', before, { fields: { childIds: [byron, ada] } })).toEqual(before);
});

describe('retagging a draft', () => {
  const tags = (...subjects) => subjects.map((subject) => ({ subject, confidence: 0.9 }));
  const draft = moment({
    narrative: 'Ada baked. This links to Maths and Science.',
    accountLength: 10,
    narrativeBy: 'ai',
    aiState: 'done',
    subjects: tags('maths', 'science'),
  });
  const edit = (record, fields, shown = record) =>
    applyChange('moments', record, describeChange('moments', shown, fields));

  test.each([[['history', 'science']], [['maths']]])(
    'to %j drops the curriculum sentences, and can be approved then or later',
    (subjects) => {
      const fields = { subjects: tags(...subjects) };
      const approved = { narrative: 'Ada baked.', narrativeBy: 'ai', approved: true };
      expect(edit(edit(draft, fields), { approved: true })).toMatchObject(approved);
      expect(edit(draft, { ...fields, approved: true })).toMatchObject(approved);
    },
  );

  test('keeps them when a subject is only added, and never cuts a parent’s wording', () => {
    expect(edit(draft, { subjects: tags('maths', 'science', 'pe') }).narrative).toBe(
      draft.narrative,
    );
    const reworded = edit(draft, { narrative: 'Ada baked a loaf, which is Maths.' });
    expect(edit(reworded, { subjects: tags('pe') }).narrative).toBe(reworded.narrative);
  });
});
