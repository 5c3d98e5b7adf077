import { Press } from '@homeed/report/press';
import { instantAt, shiftDay } from '@homeed/shared/days';
import { SUBJECTS } from '@homeed/shared/subjects';
import { book, CHILD, distinctWords, moment, tags } from '../../shared/test/report/fixtures';
import { photo, profile, reportInput } from './support/input';
import { imagesIn, infoOf, pageCount, textOf } from './support/pdf';
import { describeWith } from './support/programs';

const press = new Press();
afterAll(() => press.close());
const read = async (...args: Parameters<typeof reportInput>) =>
  textOf(await press.print(reportInput(...args)));

const lesson = (n: number) => ({
  id: String(n),
  childId: CHILD,
  title: `Lesson on ${distinctWords(n, 3)}`,
  subject: SUBJECTS[n % 14]!,
  state: 'completed' as const,
  completedAt: '2027-02-03T10:00:00.000Z',
});

describeWith('pdftotext')('the document', () => {
  test('opens with who, when and the parent’s sections, and leaves out what is empty', async () => {
    const details = { profile: profile({ councilReference: 'EHE/77', numeracy: 'One.\n\nTwo.' }) };
    const pdf = await press.print(reportInput({ moments: [moment()] }, {}, details));
    const text = textOf(pdf);
    for (const part of [
      'Ada Lovelace 1 Jan to 31 Mar 2027',
      'Age 8',
      'Prepared by Anne Lovelace',
      'Prepared on 2 Apr 2027',
      'Council’s reference EHE/77',
      'Progress in maths One. Two.',
      'Page 1 of 1',
    ]) {
      expect(text).toContain(part);
    }
    expect(text).not.toMatch(/Our approach|English|Books|Lessons|Regular/);
    expect(infoOf(pdf)).toMatch(/Title: +Home education report: Ada Lovelace, 1 Jan to 31 Mar/);
    expect(infoOf(pdf)).toMatch(/\(A4\)/);
  });

  test('quotes a moment once, and explains why the subjects add up to more', async () => {
    const moments = [
      moment({ narrative: 'Ada weighed flour.', subjects: tags('science', 'maths') }),
      moment({ subjects: [{ subject: 'english', confidence: 1, topic: 'poetry' }] }),
    ];
    const text = await read({ moments });
    expect(text.match(/Ada weighed flour\./g)).toHaveLength(1);
    expect(text).toContain('This report draws on 2 moments.');
    expect(text).toContain('The subjects add up to 3 because 1 moment counts under more than one.');
    expect(text).toMatch(/Topics: poetry\..*Quoted elsewhere: 1 under Science\..*weighed flour/);
  });

  test('lists books with author, way of reading and date, and lessons', async () => {
    const books = [
      book(),
      book({ title: '', isbn: '9782253002697', author: null }),
      book({ title: 'Varjak Paw', status: 'reading', finishedOn: null }),
    ];
    const text = await read({ moments: [moment()], books, lessons: [lesson(1)] });
    for (const part of ['The Iron Man', 'Ted Hughes', 'Read together', '10 Mar 2027']) {
      expect(text).toContain(part);
    }
    expect(text).toContain('ISBN 9782253002697');
    expect(text).toContain('Books being read on 2 Apr 2027');
    expect(text).toContain('Varjak Paw');
    expect(text).toContain(lesson(1).title);
  });

  test('a family record has every word of every moment, with places and photos', async () => {
    const moments = Array.from({ length: 80 }, (_, n) =>
      moment({
        kind: 'photo',
        mediaKey: `photo${n}`,
        placeName: 'Millpond',
        narrative: `${distinctWords(n, 60).replace(/(\w+) (\w+) /g, '$1-$2 ')}.`,
      }),
    );
    const photos = new Map([['photo1', await photo(480, 640)]]);
    const pdf = await press.print(reportInput({ moments }, { style: 'family' }, { photos }));
    const text = textOf(pdf);
    expect(moments.filter(({ narrative }) => !text.includes(narrative!))).toEqual([]);
    expect(text.match(/Millpond/g)).toHaveLength(80);
    expect(text).toContain('Contents');
    expect(imagesIn(pdf)).toEqual([{ width: 480, height: 640 }]);
  });

  test.each([
    [12, 0, false],
    [40, 14, false],
    [120, 200, false],
    [700, 14, false],
    [20, 200, true],
    [120, 14, true],
  ])('a busy year fits 6 pages: %d words, %d lessons, photos %s', async (words, lessons, on) => {
    const moments = Array.from({ length: 600 }, (_, n) =>
      moment({
        kind: 'photo',
        mediaKey: 'photo',
        capturedAt: instantAt(shiftDay('2026-04-01', Math.floor(n * 0.6)), '10:00'),
        narrative: distinctWords(n, words),
        subjects: [{ subject: SUBJECTS[n % 14]!, confidence: 1, topic: distinctWords(n, 4) }],
      }),
    );
    const input = reportInput(
      { moments, lessons: Array.from({ length: lessons }, (_, n) => lesson(n)) },
      { periodStart: '2026-04-01', photos: on },
      { photos: new Map([['photo', await photo()]]) },
    );
    expect(input.evidence.subjects.every(({ samples }) => samples.length > 0)).toBe(true);
    expect(pageCount(await press.print(input))).toBeLessThanOrEqual(6);
  });
});
