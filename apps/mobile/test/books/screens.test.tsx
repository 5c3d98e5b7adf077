import { today } from '@homeed/shared/days';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { haptics } from '@/device/haptics';
import { pickFile } from '@/device/textFiles';
import { BookScreen } from '@/screens/BookScreen';
import { ImportBooksScreen } from '@/screens/ImportBooksScreen';
import { NameBooksScreen } from '@/screens/NameBooksScreen';
import { ScanBookScreen } from '@/screens/ScanBookScreen';
import { LearnReading } from '@/slots/LearnReading';
import { renderScreen } from '../support/render';
import { createTestSession } from '../support/testSession';

const mockCamera: any = {};
jest.mock('@/device/BarcodeCamera', () => ({
  askForCamera: async () => mockCamera.allowed,
  BarcodeCamera: (props: any) => void Object.assign(mockCamera, props),
}));
jest.mock('@/device/textFiles', () => ({ pickFile: jest.fn(), shareCsv: jest.fn() }));
jest.mock('@/device/photoPicker', () => ({}));
jest.mock('@/device/preparePhoto', () => ({}));

const ISBN = '9782253002697';
let session: any;
let ada: string;
let ben: string;

beforeEach(async () => {
  jest.clearAllMocks();
  Object.assign(mockCamera, { allowed: true, onFrame: undefined });
  session = await createTestSession({
    children: [
      { name: 'Ada Lovelace', dateOfBirth: '2015-01-01' },
      { name: 'Ben Lovelace', dateOfBirth: '2018-01-01' },
    ],
  });
  [ada, ben] = session.roster.getState().children.map((child: any) => child.id);
});
afterEach(() => session.close());

const tap = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const add = (fields: object) => session.records.create('books', { childId: ada, ...fields });
const expectLog = (books: object[]) =>
  waitFor(async () => expect(await session.records.list('books')).toMatchObject(books));

async function scan(...codes: (string | undefined)[]) {
  await waitFor(() => expect(mockCamera.onFrame).toBeDefined());
  for (const data of codes) await act(async () => mockCamera.onFrame({ type: 'ean13', data }));
}

test('a known book takes one buzz and one tap, and can be undone', async () => {
  jest
    .spyOn(session.api, 'call')
    .mockResolvedValue({ isbn: ISBN, title: 'Le Horla', author: null });
  await renderScreen(ScanBookScreen, { session });
  await scan(undefined, ISBN, ISBN, ISBN, ISBN, ISBN);
  await screen.findByDisplayValue('Le Horla');
  expect(haptics.success).toHaveBeenCalledTimes(1);
  await tap('Save book');
  await expectLog([{ childId: ada, isbn: ISBN, title: 'Le Horla' }]);
  await tap('Undo the last book');
  await expectLog([]);
});

test('an unknown book opens with its ISBN, and a late title does not replace typing', async () => {
  let answer: any;
  jest.spyOn(session.api, 'call').mockReturnValue(new Promise((resolve) => (answer = resolve)));
  await renderScreen(ScanBookScreen, { session });
  await scan(ISBN, ISBN);
  await screen.findByText('ISBN 978-2-253-00269-7');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Mine');
  await act(async () => answer({ isbn: ISBN, title: 'Theirs', author: 'Maupassant' }));
  await screen.findByDisplayValue('Maupassant');
  await tap('Ben', 'checkbox');
  await tap('Save book');
  await expectLog([{ title: 'Mine' }, { title: 'Mine' }]);
});

test('a denied camera leaves settings and typing, where a shop code is named', async () => {
  mockCamera.allowed = false;
  await renderScreen(ScanBookScreen, { session });
  await screen.findByRole('button', { name: 'Open settings' });
  await tap('Type an ISBN or title');
  const field = screen.getByLabelText('ISBN (optional)');
  expect(['numbers-and-punctuation', 'visible-password']).toContain(field.props.keyboardType);
  fireEvent.changeText(field, '078073003501');
  fireEvent.changeText(screen.getByLabelText('Title'), 'A paperback');
  await tap('Save book');
  await screen.findByText(/shop’s code, not an ISBN/);
  fireEvent.changeText(field, '');
  await tap('Save book');
  await expectLog([{ title: 'A paperback', isbn: null }]);
});

test('a finished book that is scanned again is read again, and keeps its date', async () => {
  await add({
    isbn: ISBN,
    title: 'Le Horla',
    status: 'finished',
    finishedOn: '2024-03-01',
    addedAt: '2024-01-01T00:00:00Z',
  });
  await renderScreen(ScanBookScreen, { session });
  await scan(ISBN, ISBN);
  await tap('Read it again');
  await expectLog([{ status: 'reading', finishedOn: null }, { finishedOn: '2024-03-01' }]);
});

test('naming a book names each child’s copy', async () => {
  await add({ isbn: ISBN });
  await add({ isbn: ISBN, childId: ben });
  await renderScreen(NameBooksScreen, { session });
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Le Horla');
  await tap('Save and next');
  await screen.findByText('Every book has its title');
  await expectLog([{ title: 'Le Horla' }, { title: 'Le Horla' }]);
});

test('one tap on the shelf finishes a book and counts it in the year', async () => {
  await add({ title: 'Heidi', status: 'reading' });
  await renderScreen(LearnReading, { session });
  await tap('Finish Heidi');
  await screen.findByText(/^book finished in/);
  await expectLog([{ status: 'finished', finishedOn: today() }]);
});

test('the book page refuses a future date, and makes a moment on the day finished', async () => {
  const { id } = await add({ title: 'Heidi', status: 'finished', finishedOn: '2024-03-01' });
  await renderScreen(BookScreen, { session, params: { id } });
  await tap('Add to the diary');
  await screen.findByRole('button', { name: 'Open its diary moment' });
  expect(await session.records.list('moments')).toMatchObject([
    { text: 'Ada finished the book “Heidi”.', capturedAt: '2024-03-01T12:00:00.000Z' },
  ]);
  await tap(/Date finished/);
  fireEvent.changeText(screen.getByDisplayValue('01/03/2024'), '1/1/2150');
  await tap('Save');
  await screen.findByText('The date finished cannot be in the future.');
});

test('an import is previewed and saved with no signal', async () => {
  const bytes = new Uint8Array(Buffer.from('Title;Author\nÉmile;Fry\n;Nobody', 'latin1'));
  jest
    .mocked(pickFile)
    .mockResolvedValue({ name: 'books.csv', size: bytes.length, read: async () => bytes });
  await renderScreen(ImportBooksScreen, { session });
  await tap('Choose a CSV file');
  await screen.findByText(/It has no title/);
  await expectLog([]);
  await tap('Add 1 book');
  await expectLog([{ title: 'Émile', childId: ada }]);
});
