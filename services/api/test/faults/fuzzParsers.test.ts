import { Readable } from 'node:stream';
import { readBookList } from '@homeed/shared/books/import/plan';
import { UnreadableList } from '@homeed/shared/books/import/sheet';
import { readIsbn } from '@homeed/shared/books/isbn';
import { formatRepeat, parseRepeat } from '@homeed/shared/planner/repeat';
import { parseTypedDay, parseTypedTime } from '@homeed/shared/typedDates';
import fc from 'fast-check';
import { z } from 'zod';
import { readOpenLibrary } from '../../src/services/books/catalogue/openLibrary';
import { awkwardText, fuzzing } from './awkward';

/** Text made mostly of the parser's own words. */
const salad = (words: string[], maxLength = 8) =>
  fc
    .array(fc.oneof({ weight: 8, arbitrary: fc.constantFrom(...words) }, awkwardText), {
      maxLength,
      size: 'max',
    })
    .map((parts) => parts.join(''));
const check = (texts: fc.Arbitrary<string>, test: (text: string) => void) =>
  fc.assert(fc.property(texts, test), fuzzing(2000));

const ISBN_PARTS = ['978', '979', '0140449334', '014044933', '7', 'X', '-', ' ', 'ISBN', '51299'];
const DATE_PARTS = [
  '1',
  '02',
  '29',
  '31',
  '00',
  '2024',
  '9999',
  '45000',
  '/',
  '/',
  '-',
  ' ',
  'feb',
  'st',
];

it('reads an ISBN as 13 digits that read back the same, or refuses it', () =>
  check(salad(ISBN_PARTS, 4), (text) => {
    const { isbn } = readIsbn(text);
    if (isbn)
      expect([isbn, readIsbn(isbn).isbn]).toEqual([expect.stringMatching(/^97\d{11}$/), isbn]);
  }));

it('reads a typed day or time as a real one, or not at all', () =>
  check(salad([...DATE_PARTS, ':', 'pm'], 5), (text) => {
    z.iso.date().nullable().parse(parseTypedDay(text));
    z.iso.time().nullable().parse(parseTypedTime(text));
  }));

it('reads a repeat rule as one that it can write again, or not at all', () => {
  const parts = [
    'FREQ=DAILY',
    'FREQ=WEEKLY',
    'FREQ=MONTHLY',
    ';BYDAY=MO',
    ',SU',
    ';BYMONTHDAY=3',
    '1',
    ';',
    '=',
  ];
  check(salad(parts, 4), (text) => {
    const repeat = parseRepeat(text);
    const rule = repeat && formatRepeat(repeat);
    if (rule) expect(formatRepeat(parseRepeat(rule)!)).toBe(rule);
  });
});

it('reads any CSV file, or says why it cannot', () => {
  const headings = ['', 'Title,Author,ISBN,Date read,Rating\n', 'Title;Dates Read;constructor\n'];
  const cells = salad([...ISBN_PARTS, ...DATE_PARTS, ',', ',', ',', ',', ';', '"', '\n', '\r'], 40);
  const encodings = fc.constantFrom<BufferEncoding>('utf8', 'latin1', 'utf16le');
  const isHandled = (heading: string, rows: string, encoding: BufferEncoding) => {
    try {
      return Array.isArray(readBookList(Buffer.from(heading + rows, encoding)));
    } catch (error) {
      if (!(error instanceof UnreadableList)) throw error;
      return error.message !== '';
    }
  };
  fc.assert(fc.property(fc.constantFrom(...headings), cells, encodings, isHandled), fuzzing(2000));
});

it('gives one entry for any catalogue line, with text that can be stored', async () => {
  const value = fc.oneof(awkwardText, fc.jsonValue({ maxDepth: 2 }), fc.constant({ toString: 1 }));
  const record = fc.record({
    title: value,
    title_prefix: value,
    name: value,
    isbn_13: fc.array(fc.oneof(value, fc.constant('9780140449334')), { maxLength: 2 }),
    authors: fc.array(fc.oneof(value, fc.record({ key: value })), { maxLength: 2 }),
  });
  const types = fc.constantFrom('/type/edition', '/type/author');
  const isRead = async (type: string, json: unknown) => {
    const line = Buffer.from([type, '/authors/OL1A', 1, '', JSON.stringify(json)].join('\t'));
    const entries = await Readable.from(
      readOpenLibrary(Readable.from([line], { objectMode: false })),
    ).toArray();
    expect(entries).toHaveLength(1);
    JSON.stringify(entries, (_, text) => {
      if (typeof text === 'string')
        expect(text.includes('\0') || /\p{Surrogate}/u.test(text)).toBe(false);
      return text;
    });
  };
  await fc.assert(fc.asyncProperty(types, fc.oneof(record, value), isRead), fuzzing(1000));
});
