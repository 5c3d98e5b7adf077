import fc from 'fast-check';
import isbn3 from 'isbn3';
import { formatIsbn, ISBN_PROBLEMS, readIsbn } from '../../src/books/isbn';
import { FrameAgreement, OUT_OF_VIEW_MS } from '../../src/books/scanning';

const SEEDED = { seed: 5, numRuns: 300 };
const anyIsbn = fc.integer({ min: 0, max: 99_999_999 }).map((number) => {
  const stem = `9780${String(number).padStart(8, '0')}`;
  return [...'0123456789'].flatMap((check) => isbn3.asIsbn13(stem + check) ?? [])[0]!;
});

describe('reading an ISBN', () => {
  test.each([
    ['80-7203-717-X', '9788072037179'],
    ['2253002690', '9782253002697'],
    ['9791023500257', '9791023500257'],
    ['978225300269751299', '9782253002697'],
    ['ISBN-10: 80 7203 717 x', '9788072037179'],
    ['ISBN-13 \u200f : \u200e 978–2253002697', '9782253002697'],
  ])('%s is %s', (text, isbn) => expect(readIsbn(text)).toEqual({ isbn }));

  test.each([
    ['4910115880601', 'shopCode'],
    ['078073003501', 'shopCode'],
    ['9770262407008', 'magazine'],
    ['9790260000438', 'sheetMusic'],
    ['30120012345678', 'sticker'],
    ['9782253002698', 'wrongDigit'],
    ['978225300269', 'length'],
    ['22X3002690', 'characters'],
    [' ', 'empty'],
  ])('%s is refused as %s', (text, problem) =>
    expect(readIsbn(text)).toEqual({ isbn: null, problem }),
  );

  test('a shop code points to the printed ISBN and to saving by title', () => {
    expect(ISBN_PROBLEMS.shopCode).toMatch(/not an ISBN.*printed.*title/);
  });

  test('every printed form gives the same 13 digits', () => {
    const sameInAnyForm = fc.property(anyIsbn, (isbn) => {
      for (const form of [formatIsbn(isbn), isbn3.asIsbn10(isbn, true)!, `isbn ${isbn}`]) {
        expect(readIsbn(form).isbn).toBe(isbn);
      }
    });
    fc.assert(sameInAnyForm, SEEDED);
  });

  test('one wrong digit is always caught', () => {
    const caught = fc.property(
      anyIsbn,
      fc.nat(12),
      fc.integer({ min: 1, max: 9 }),
      (isbn, at, by) => {
        const typo = isbn.slice(0, at) + ((Number(isbn[at]) + by) % 10) + isbn.slice(at + 1);
        expect(readIsbn(typo).problem).toBe('wrongDigit');
      },
    );
    fc.assert(caught, SEEDED);
  });
});

describe('agreement between frames', () => {
  const [A, B] = ['9782253002697', '9788072037179'];
  const watch = (
    codes: (string | undefined)[],
    type = 'ean13',
    frames = new FrameAgreement(),
    startMs = 0,
  ) => codes.flatMap((data, index) => frames.see({ type, data }, startMs + index * 100) ?? []);

  test('five callbacks are one read', () => expect(watch([A, A, A, A, A])).toEqual([{ isbn: A }]));
  test('one frame is not enough', () => expect(watch([A])).toEqual([]));
  test('frames that disagree read nothing', () => expect(watch([A, B, A, B])).toEqual([]));
  test('a callback with no data is passed over', () =>
    expect(watch([undefined, A, '', A])).toEqual([{ isbn: A }]));

  test('a sticker that would pass for an old ISBN is still a sticker', () => {
    expect(watch(['2253002690', '2253002690'], 'codabar')).toEqual([
      { isbn: null, problem: 'sticker' },
    ]);
  });

  test('a book is read again only after it has left the view', () => {
    const frames = new FrameAgreement();
    frames.resume(0, A);
    expect(watch([A, A], 'ean13', frames)).toEqual([]);
    expect(watch([A, A], 'ean13', frames, 2 * OUT_OF_VIEW_MS)).toEqual([{ isbn: A }]);
  });

  test('a one-frame misread is never reported', () => {
    const neverWrong = fc.property(anyIsbn, fc.nat(8), (misread, at) => {
      const codes = Array<string>(8).fill(A).toSpliced(at, 0, misread);
      expect(watch(codes)).toEqual([{ isbn: A }]);
    });
    fc.assert(neverWrong, SEEDED);
  });
});
