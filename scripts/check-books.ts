// Checks the reading log against outside data: npx tsx scripts/check-books.ts <folder>
// The folder holds isbn.tsv, books/ (Goodreads exports, Open Library lines) and barcodes/.
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { bookEndpoints } from '@homeed/shared/api/books';
import { readIsbn } from '@homeed/shared/books/isbn';
import { FrameAgreement } from '@homeed/shared/books/scanning';
import { parse } from 'csv-parse/sync';
import sharp from 'sharp';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { importCatalogue } from '../services/api/src/services/books/catalogue/importCatalogue';
import { startTestServer } from '../services/api/test/support/server';

const folder = process.argv[2] ?? '';
if (!folder) throw new Error('Give the path of the data folder.');

function report(passed: boolean, line: string): void {
  console.log(`${passed ? 'ok  ' : 'FAIL'} ${line}`);
  if (!passed) process.exitCode = 1;
}

function readTable(name: string): string[][] {
  const lines = readFileSync(join(folder, name), 'utf8').split('\n').slice(1);
  return lines.filter(Boolean).map((line) => line.split('\t'));
}

function checkIsbns(): void {
  const rows = readTable('isbn.tsv');
  const right = rows.filter(([text = '', isbn]) => (readIsbn(text).isbn ?? 'INVALID') === isbn);
  report(right.length === rows.length, `ISBNs: ${right.length} of ${rows.length} right`);
}

async function checkLists(): Promise<void> {
  const server = await startTestServer();
  for (const name of readdirSync(join(folder, 'books'))) {
    const path = join(folder, 'books', name);
    if (name.startsWith('openlibrary')) {
      const { lines, editions, authors, skipped } = await importCatalogue(server.db, path);
      report(
        !skipped.unreadable && editions + authors > 0,
        `${name}: ${editions + authors} of ${lines} lines used; skipped ${JSON.stringify(skipped)}`,
      );
    } else if (name.endsWith('.csv')) {
      const { api, child } = await server.createFamily();
      const body = readFileSync(path);
      const send = () => api.call(bookEndpoints.import, { query: { childId: child.id }, body });
      const [first, second] = [await send(), await send()];
      const rows = parse<Record<string, string>>(body, { columns: true });
      const books = await server.db.book.findMany({ where: { childId: child.id } });
      const whole = rows.filter((row) =>
        books.some(
          (book) =>
            book.title === row.Title?.normalize() &&
            book.author === row.Author?.normalize() &&
            (book.isbn ?? '') === row.ISBN13?.replace(/\D/g, '') &&
            (book.finishedOn ?? '') === row['Date Read']?.replaceAll('/', '-'),
        ),
      );
      report(
        whole.length === rows.length && first.imported === rows.length && second.imported === 0,
        `${name}: ${whole.length} of ${rows.length} whole; ${second.imported} added the second time`,
      );
    }
  }
  await server.stop();
}

/** With the browser's decoder. A photo is shown as a run of equal frames, so a misread would count. */
async function checkBarcodes(): Promise<void> {
  const decoder = readFileSync(
    createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm'),
  );
  prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(decoder).buffer } });
  const tally = { books: 0, read: 0, wrong: 0 };
  for (const [file = '', expected, kind] of readTable('barcodes/expected.tsv')) {
    const picture = await sharp(join(folder, 'barcodes', file))
      .png()
      .toBuffer();
    const codes = await readBarcodes(picture, {
      formats: ['EAN13', 'UPCA', 'Codabar', 'Code39', 'Code128'],
    });
    const frames = new FrameAgreement();
    const isbns = [0, 300, 600].flatMap((ms) =>
      codes.flatMap(({ format, text }) => frames.see({ type: format, data: text }, ms)?.isbn ?? []),
    );
    if (kind === 'book') tally.books += 1;
    if (isbns.some((isbn) => isbn !== expected)) tally.wrong += 1;
    else if (isbns.length > 0) tally.read += 1;
  }
  report(
    tally.wrong === 0 && tally.read > 0,
    `Barcode photos: ${tally.read} of ${tally.books} books read, ${tally.wrong} wrong`,
  );
}

checkIsbns();
await checkLists();
await checkBarcodes();
