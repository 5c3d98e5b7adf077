import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { today } from '@homeed/shared/days';
import { takeLock } from '@homeed/database/folderLock';
import { importCatalogue } from '../../src/services/books/catalogue/importCatalogue';
import { nameEveryWaitingBook } from '../../src/services/books/titles';
import { makeTempFolder, startTestServer } from '../support/server';
import { operate } from '../support/serverProcess';

let server: any;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const put = (family: any, fields: object, id: string = randomUUID()) =>
  family.api.request('PUT', `/books/${id}`, { childId: family.child.id, ...fields });
const lookUp = (family: any, text: string) =>
  family.api.request('GET', `/isbn/${encodeURIComponent(text)}`);
const send = (family: any, csv: string, childId = family.child.id) =>
  family.api.request('POST', `/books/import?childId=${childId}`, Buffer.from(csv));
const dumpLine = (type: string, key: string, record: object) =>
  `/type/${type}\t${key}\t1\t2020\t${JSON.stringify(record)}`;

async function fileOf(content: string | Buffer) {
  const path = join(server.dataDir, randomUUID());
  await writeFile(path, content);
  return path;
}

test('one family’s typing names its own copies and never reaches another', async () => {
  const [ours, theirs] = [await server.createFamily(), await server.createFamily()];
  const waiting = (await put(ours, { isbn: '80-7203-717-X' })).body;
  expect(waiting).toMatchObject({ isbn: '9788072037179', title: '' });
  await put(ours, { isbn: '9788072037179', title: 'Our name for it' });
  expect((await server.db.book.findUnique({ where: { id: waiting.id } })).title).toBe(
    'Our name for it',
  );
  expect((await lookUp(theirs, '80-7203-717-X')).body).toEqual({
    isbn: '9788072037179',
    title: null,
    author: null,
  });
  expect((await put(theirs, { isbn: '9788072037179' })).body.title).toBe('');
});

test('what is not a book or a past date is refused', async () => {
  const family = await server.createFamily();
  expect(await lookUp(family, '078073003501')).toMatchObject({
    status: 422,
    body: { error: { message: expect.stringContaining('not an ISBN') } },
  });
  for (const fields of [
    {},
    { title: 'A', isbn: '9782253002698' },
    { title: 'A', status: 'finished', finishedOn: '2150-01-01' },
  ]) {
    expect((await put(family, fields)).status).toBe(422);
  }
});

test('finishing sets today’s date, and only a finished reading keeps one', async () => {
  const family = await server.createFamily();
  const { id } = (await put(family, { title: 'Heidi' })).body;
  expect((await put(family, { status: 'finished' }, id)).body.finishedOn).toBe(today());
  expect((await put(family, { status: 'reading' }, id)).body.finishedOn).toBeNull();
});

test('a list sent twice at once is added once', async () => {
  const family = await server.createFamily();
  const replies = await Promise.all(
    [1, 2].map(() => send(family, 'Title,Author\nHeidi,Spyri\n,Nobody')),
  );
  expect(replies.map(({ body }) => body.imported).sort()).toEqual([0, 1]);
  expect(replies[0].body.skipped).toContainEqual({
    row: 3,
    reason: expect.stringContaining('no title'),
  });
});

test('an import is refused with its cause', async () => {
  const [family, other] = [await server.createFamily(), await server.createFamily()];
  expect((await send(family, 'Date,Amount\n1,2')).body.error.message).toMatch(/not a book list/);
  expect((await send(family, 'x'.repeat(5_000_001))).status).toBe(413);
  expect((await send(family, 'Title\nHeidi', other.child.id)).status).toBe(404);
  await server.lapse(family);
  expect((await send(family, 'Title\nHeidi')).status).toBe(402);
});

test('the dumps fill the catalogue, and name waiting books without touching typing', async () => {
  const [family, typist] = [await server.createFamily(), await server.createFamily()];
  const waiting = (await put(family, { isbn: '2253002690', author: 'Typed author' })).body;
  const typed = (await put(typist, { isbn: '2253002690', title: 'Typed title' })).body;
  const editions = [
    dumpLine('edition', '/books/OL1M', {
      title: 'Le Horla\u0000',
      isbn_10: ['2253002690 (pbk.)'],
      authors: [{ key: '/authors/OL9A' }],
    }),
    dumpLine('edition', '/books/OL2M', { title: 'Before ISBNs' }),
    '/type/edition\t/books/OL3M\t1\t2020\t{"title": ',
  ];
  const path = await fileOf(gzipSync(editions.join('\n')));
  for (let run = 0; run < 2; run++) {
    expect(await importCatalogue(server.db, path)).toMatchObject({
      editions: 1,
      skipped: { 'no valid ISBN': 1, unreadable: 1 },
    });
  }
  await importCatalogue(
    server.db,
    await fileOf(dumpLine('author', '/authors/OL9A', { name: 'Maupassant' })),
  );
  expect((await lookUp(family, '9782253002697')).body).toMatchObject({
    title: 'Le Horla',
    author: 'Maupassant',
  });

  expect(await nameEveryWaitingBook(server.ctx)).toBe(1);
  const stored = (id: string) => server.db.book.findUnique({ where: { id } });
  expect(await stored(waiting.id)).toMatchObject({ title: 'Le Horla', author: 'Typed author' });
  expect((await stored(waiting.id)).version).toBeGreaterThan(waiting.version);
  expect(await stored(typed.id)).toMatchObject({ title: 'Typed title', author: null });
});

test.each([
  ['Été 1', Buffer.from('9791023500257,Été 1,Zoë')],
  ['Été 2', Buffer.from('Stock\r\n\r\nAuthor;Title;ISBN\r\nZoë;Été 2;9791023500257', 'latin1')],
  ['Été 3', Buffer.from('\ufeffISBN\tTitle\tAuthor\r\n9791023500257\tÉté 3\tZoë\r\n', 'utf16le')],
])('a CSV catalogue gives %s', async (title, bytes) => {
  expect(await importCatalogue(server.db, await fileOf(bytes))).toMatchObject({ editions: 1 });
  expect((await lookUp(await server.createFamily(), '9791023500257')).body).toMatchObject({
    title,
    author: 'Zoë',
  });
});

test('the operator is told when the server holds the embedded database', async () => {
  const dataDir = await makeTempFolder();
  const unlock = takeLock(join(dataDir, 'database.lock'));
  const result = await operate(dataDir, ['import-catalogue', await fileOf('9791023500257,A,B')], {
    DATABASE_URL: '',
  });
  unlock();
  expect(result).toEqual({ code: 1, output: expect.stringContaining('Stop the server') });
});
