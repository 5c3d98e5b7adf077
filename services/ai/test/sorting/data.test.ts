import { SUBJECTS } from '@homeed/shared/subjects';
import { noteFigures, type Marked } from '../../scripts/evaluation/sortingFigures';
import { fingerprintOf, readExamples } from '../../scripts/training/examples';
import { readModel } from '../../src/sorting/model';
import { topicsOf } from '../../src/topics/topicMap';

test('the model was built from the data as it stands (if not: tsx services/ai/scripts/train.ts)', () => {
  expect(readModel().fingerprint).toBe(fingerprintOf(readExamples()));
});

test.each(SUBJECTS)('%s has a general topic, and no id twice', (subject) => {
  const ids = topicsOf(subject).map(({ id }) => id);
  expect(ids).toContain('general');
  expect(new Set(ids).size).toBe(ids.length);
});

test('the evaluation counts a wrong tag, and a right one left as needing a subject, as misses', () => {
  const row = (subject: 'maths' | 'pe', confidence: number): Marked => ({
    primary: 'maths',
    acceptable: ['maths'],
    tags: [{ subject, confidence }],
  });
  const [top] = noteFigures([
    row('maths', 0.9),
    row('maths', 0.5),
    row('maths', 0.1),
    row('pe', 0.9),
  ]);
  expect(top).toEqual({ line: expect.stringContaining('50.0% (2 of 4'), passed: false });
});
