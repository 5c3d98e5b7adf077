import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { Press } from '@homeed/report/press';
import { book, moment } from '../../shared/test/report/fixtures';
import { photo, profile, reportInput } from './support/input';
import { pageCount, textBounds, textOf } from './support/pdf';
import { describeWith } from './support/programs';

const press = new Press();
afterAll(() => press.close());

const NOTES = {
  Welsh: 'Dŵr, tŷ a Siân',
  Polish: 'Łucja zażółć gęślą jaźń',
  Arabic: 'قرأت مريم كتاب',
  Urdu: 'ٹیپو نے کہانی پڑھی',
  Bengali: 'আমি বাংলা গান গাই',
  Gujarati: 'હું ગુજરાતી શીખું છું',
  Punjabi: 'ਮੈਂ ਪੰਜਾਬੀ ਸਿੱਖਦਾ ਹਾਂ',
  Tamil: 'நான் தமிழ் படிக்கிறேன்',
  Chinese: '我们学习中文 學習',
  emoji: '👩🏽‍🔬 👨‍👩‍👧 ❤️ 🦕',
  symbols: '↳ ½ × π ≤ ♪ -> 3x4',
  markup: '#panic("x") *bold* _it_ $x$ <a> @ref `raw` \\ ] // = /* "quoted"',
};

/** Puts the texts everywhere that a person's words can go. */
const everywhere = (texts: string[], style: string, details = {}) =>
  reportInput(
    {
      moments: texts.map((text) =>
        moment({
          kind: 'photo',
          mediaKey: 'photo',
          text,
          narrative: text,
          placeName: text.slice(0, 120),
          subjects: [{ subject: 'maths', confidence: 1, topic: text.slice(0, 120) }],
        }),
      ),
      books: texts.map((text) => book({ title: text.slice(0, 300), author: text.slice(0, 200) })),
    },
    { style },
    {
      childName: texts[0]!.slice(0, 80),
      preparedBy: texts[0]!.slice(0, 60),
      profile: profile({ councilReference: texts[0]!.slice(0, 60), approach: texts.join('\n') }),
      ...details,
    },
  );

describeWith('pdftotext')('people’s text', () => {
  const { Urdu, ...others } = NOTES;

  test.each(Object.entries(others))('%s reads back as it was written', async (_, note) => {
    const text = textOf(await press.print(reportInput({ moments: [moment({ narrative: note })] })));
    // pdftotext guesses at spaces, and some letters have two spellings.
    const bare = (words: string) => words.replaceAll(' ', '').normalize();
    expect(bare(text)).toContain(bare(note));
  });

  // pdftotext reverses the letters of a right-to-left ligature, so their order can't be read back.
  test('every letter of Urdu is printed once', async () => {
    const text = textOf(await press.print(reportInput({ moments: [moment({ narrative: Urdu })] })));
    const letters = (words: string) => words.match(/\p{Script=Arabic}/gu)?.sort();
    expect(letters(text)).toEqual(letters(Urdu));
  });

  test('an Arabic name leaves an English sentence in its order', async () => {
    const moments = [moment({ narrative: 'مريم read a well-known, much-loved story.' })];
    const text = textOf(await press.print(reportInput({ moments })));
    expect(text).toContain('read a well-known, much-loved story.');
  });

  test('what cannot be drawn is marked, and what is invisible is dropped', async () => {
    const narrative = 'Ada\u0007 \u202Eread\u200B 𒀀 e\u0301\uFFFF\r\n\tagain';
    const text = textOf(await press.print(reportInput({ moments: [moment({ narrative })] })));
    expect(text).toContain('Ada read \uFFFD é again');
  });

  test('line breaks in a note do not move the page', async () => {
    const moments = [moment({ narrative: `Ada${'\n\u2028\f'.repeat(300)}read.` })];
    const pdf = await press.print(reportInput({ moments }));
    expect(pageCount(pdf)).toBe(1);
    expect(textOf(pdf)).toContain('Ada read.');
  });

  test.each(['authority', 'family'])('%s: endless words stay inside the margins', async (style) => {
    const texts = [
      'W'.repeat(4000),
      `https://example.org/${'a1'.repeat(300)}`,
      '🦕'.repeat(400),
      'ش'.repeat(600),
    ];
    const photos = new Map([['photo', await photo(640, 20)]]);
    const bounds = textBounds(await press.print(everywhere(texts, style, { photos })));
    expect(bounds.left).toBeGreaterThan(21);
    expect(bounds.right).toBeLessThan(189);
    expect(bounds.bottom).toBeLessThan(290);
  });
});

test('no string of characters can fail a report', async () => {
  const awkward = fc.constantFrom(
    ...[...Object.values(NOTES).join('')],
    ...'\u200D\u200C\uFE0F\u0301\u20E3\u0651\u09CD\u0BCD\u0600\u06DD\uE000\u25CC\u00AD\u{E0067}- ',
  );
  const inFonts = fc.integer({ min: 0, max: 0x33ff }).map((point) => String.fromCodePoint(point));
  const unit = fc.oneof(
    awkward,
    inFonts,
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  );
  const texts = fc.array(fc.string({ unit, maxLength: 60, size: 'max' }), {
    minLength: 12,
    maxLength: 12,
  });
  await fc.assert(
    fc.asyncProperty(texts, fc.constantFrom('authority', 'family'), async (sample, style) => {
      const pdf = await press.print(everywhere(sample, style));
      expect(pdf.subarray(0, 5).toString()).toBe('%PDF-');
    }),
    { seed: 4, numRuns: 30, endOnFailure: true },
  );
});

describeWith('verapdf')('PDF/UA-1', () => {
  test('both styles pass veraPDF', async () => {
    const folder = mkdtempSync(join(tmpdir(), 'report-'));
    const photos = new Map([['photo', await photo()]]);
    const files = ['authority', 'family'].map((style) => join(folder, `${style}.pdf`));
    writeFileSync(files[0]!, await press.print(everywhere(Object.values(NOTES), 'authority')));
    writeFileSync(
      files[1]!,
      await press.print(everywhere(Object.values(NOTES), 'family', { photos })),
    );
    const check = ['--flavour', 'ua1', '--format', 'text', '--verbose', ...files];
    const { stdout } = spawnSync('verapdf', check, { encoding: 'utf8' });
    rmSync(folder, { recursive: true });
    expect(stdout.trim().split('\n').sort()).toEqual(files.map((file) => `PASS ${file} ua1`));
  });
});
