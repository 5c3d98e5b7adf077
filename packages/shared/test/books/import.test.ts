import fc from 'fast-check';
import { readingsToCsv } from '../../src/books/exportCsv';
import { planImport, readBookList } from '../../src/books/import/plan';

const children = [
  { id: 'ada', name: 'Ada Lovelace' },
  { id: 'ben', name: 'Ben Lovelace' },
];
const plan = (file: string | Uint8Array, log: any[] = []) =>
  planImport(readBookList(typeof file === 'string' ? Buffer.from(file) : file), {
    childId: 'ada',
    children,
    log,
  });
const facts = (file: string | Uint8Array) =>
  plan(file).books.map((book) => [
    book.title,
    book.author,
    book.isbn,
    book.status,
    book.finishedOn,
  ]);

const CLEAN =
  'Title,Author,ISBN,Status,Date finished\nÉmile,Zoë Fry,2253002690,Finished,03/04/2024\n';

test.each<[string, string | Uint8Array]>([
  ['clean', CLEAN],
  ['semicolons', CLEAN.replaceAll(',', ';')],
  ['a title and empty rows', `Our books,,\r\n\r\n${CLEAN.replace('\n', '\r\n,,,,\r\n')}`],
  [
    'other headings',
    CLEAN.replace(/.*/, 'BOOK TITLE,written by,isbn-10,Shelf,Date Read (dd/mm/yy)'),
  ],
  ['a named month', CLEAN.replace('03/04/2024', '3rd April 2024')],
  ['a serial date', CLEAN.replace('03/04/2024', '45385')],
  ['UTF-8 with a mark', `\ufeff${CLEAN}`],
  ['UTF-16', Buffer.from(`\ufeff${CLEAN.replaceAll(',', '\t')}`, 'utf16le')],
  ['Windows-1252', Buffer.from(CLEAN, 'latin1')],
])('a list reads the same: %s', (_, file) => {
  expect(facts(file)).toEqual([['Émile', 'Zoë Fry', '9782253002697', 'finished', '2024-04-03']]);
});

test('Goodreads rows come in under their own titles, and no date is made up', () => {
  const rows = [
    'Title,ISBN,Date Read,Date Added,Exclusive Shelf',
    'One,"=""1250313198""",,2020/01/01,read',
    'Two,"=""""",,2020/01/01,to-read',
    'Three,9.78E+12,2021/02/03,,currently-reading',
  ];
  expect(facts(rows.join('\n'))).toEqual([
    ['One', null, '9781250313195', 'finished', null],
    ['Two', null, null, 'to_read', null],
    ['Three', null, null, 'reading', null],
    ['Three', null, null, 'finished', '2021-02-03'],
  ]);
});

test('StoryGraph keeps the date of every reading', () => {
  const file =
    'Title,Authors,ISBN/UID,Read Status,Last Date Read,Dates Read\nHeidi,J Spyri,B00X,read,2025/04/10,"2023/02/01-2023/02/20, 2025/04/01-2025/04/10"';
  expect(plan(file).books.map((book) => book.finishedOn)).toEqual(['2025-04-10', '2023-02-20']);
});

test('each skipped row has its number and reason', () => {
  const rows = [
    'Title,Child,Date finished',
    'A,Ada,',
    ',Ada,',
    'a,Ada,',
    'B,Ben,',
    'C,Ada,1/1/2150',
    'D,Ada,soon',
    'E,Ada,12/25/2023',
    'F,Ada,01/02/2023',
  ];
  const reasons = [
    /no title/,
    /repeats row 2/,
    /under Ben/,
    /future/,
    /not a date/,
    /has the month first/,
    /may have the month first/,
  ];
  expect(plan(rows.join('\n')).skipped).toMatchObject(
    reasons.map((reason, index) => ({ row: index + 3, reason: expect.stringMatching(reason) })),
  );
});

test.each([
  ['Date,Amount\n1/1/2024,3', /not a book list/],
  ['Title,First name,Surname\nMrs,Anne,Byron', /not a book list/],
  ['Title,Author\n', /no books/],
  ['', /empty/],
  ['PK\x03\x04\x00\x00', /not a CSV/],
  ['Title,Author\n"Open,A\nB,C', /Row 2 has a quotation mark/],
  [`Title\n${'a\n'.repeat(20_001)}`, /20,000 rows/],
  ['x'.repeat(5_000_001), /over 5 MB/],
])('unusable file %# is refused with the cause', (file, message) => {
  expect(() => plan(file)).toThrow(message);
});

test('importing twice adds nothing, and an export imports as it was', () => {
  const row = fc.tuple(
    fc.constantFrom('Heidi', 'heidi!', '=1+1', '"@home, ""Łódź"""', '-'),
    fc.constantFrom('', 'Spyri', '+Fry'),
    fc.constantFrom('', '2253002690', '9788072037179'),
    fc.constantFrom('', 'read', 'reading'),
    fc.constantFrom('', '1/3/2024', '20/6/2024'),
  );
  const stable = fc.property(fc.array(row, { minLength: 1, maxLength: 8 }), (rows) => {
    const file = [
      'Title,Author,ISBN,Status,Date finished',
      ...rows.map((cells) => cells.join()),
    ].join('\n');
    const { books } = plan(file);
    expect(plan(file, books).books).toEqual([]);
    expect(readingsToCsv(books)).not.toMatch(/(^|,)"[=+\-@]/m);
    expect(facts(readingsToCsv(books))).toEqual(facts(file));
  });
  fc.assert(stable, { seed: 5, numRuns: 200 });
});
