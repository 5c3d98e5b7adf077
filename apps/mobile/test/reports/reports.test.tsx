import { instantAt, today } from '@homeed/shared/days';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { v4 as uuid } from 'uuid';
import { shareFile } from '@/device/sharing';
import { NewReportScreen } from '@/screens/NewReportScreen';
import { ReportReaderScreen } from '@/screens/ReportReaderScreen';
import { ReportSectionsScreen } from '@/screens/ReportSectionsScreen';
import { ReportsScreen } from '@/screens/ReportsScreen';
import { renderScreen } from '../support/render';
import { createTestSession, sampleMoment } from '../support/testSession';

const [ADA, BEN] = [uuid(), uuid()];
const routes = ['ReportReader', 'Reports', 'Review', 'NewReport'];
let session: any;

async function start(family = {}) {
  session = await createTestSession({
    family,
    children: [
      { id: ADA, name: 'Ada Lovelace', dateOfBirth: '2017-01-01' },
      { id: BEN, name: 'Ben Lovelace', dateOfBirth: '2020-01-01' },
    ],
  });
  jest.spyOn(session.sync, 'flush').mockResolvedValue({ unsent: 0 });
}
afterEach(() => session.close());

const addMoment = (fields = {}) =>
  session.records.accept(
    'moments',
    sampleMoment(session, {
      childIds: [ADA],
      approved: true,
      capturedAt: instantAt(today(), '09:00'),
      accountLength: null,
      ...fields,
    }),
  );

const report = (fields = {}) => ({
  id: uuid(),
  version: 9,
  childId: ADA,
  periodStart: '2026-01-01',
  periodEnd: '2026-03-31',
  style: 'authority',
  pdfKey: uuid(),
  createdAt: '2026-04-02T10:00:00.000Z',
  ...fields,
});

const button = (name: string | RegExp) => screen.findByRole('button', { name });
const press = async (name: string | RegExp) => {
  const found = await button(name);
  await act(async () => fireEvent.press(found));
};

test('a period over 366 days disables Generate and says why', async () => {
  await start();
  await addMoment();
  await renderScreen(NewReportScreen, { session, routes });
  await screen.findAllByText('1 moment');
  expect(await button('Generate')).toBeEnabled();
  fireEvent.changeText(screen.getByLabelText('Start date'), '01/01/2020');
  await screen.findByText(/A report can cover at most 366 days/);
  expect(await button('Generate')).toBeDisabled();
});

test('the preview points out a sibling’s name, and leads to what awaits approval', async () => {
  await start();
  await addMoment({ narrative: 'Ada shared grapes with Ben.' });
  await addMoment({ approved: false });
  const { currentRoute } = await renderScreen(NewReportScreen, { session, routes });
  await screen.findByText('Names Ben');
  expect(screen.getByText(/There is no English yet/)).toBeTruthy();
  await press('Review now');
  expect(currentRoute()).toMatchObject({ name: 'Review', params: { childId: ADA, to: today() } });
});

test('trying again after one child’s report failed does not repeat the other’s', async () => {
  await start();
  await addMoment({ childIds: [ADA, BEN] });
  const call = jest
    .spyOn(session.api, 'call')
    .mockResolvedValueOnce(report())
    .mockRejectedValueOnce(new Error('The server is busy.'))
    .mockResolvedValueOnce(report({ childId: BEN }));
  const { currentRoute } = await renderScreen(NewReportScreen, { session, routes });
  fireEvent.press(await screen.findByRole('radio', { name: 'Each child' }));
  await press('Generate 2 reports');
  await screen.findByText('The server is busy.');
  await press('Generate 2 reports');
  await waitFor(() => expect(currentRoute()?.name).toBe('Reports'));
  expect(call.mock.calls.map(([, { body }]: any) => body.childId)).toEqual([ADA, BEN, BEN]);
  expect(await session.records.count('reports')).toBe(2);
});

test('changes that could not be sent are mentioned before generating', async () => {
  await start();
  await addMoment();
  session.sync.flush.mockResolvedValue({ unsent: 1 });
  const call = jest.spyOn(session.api, 'call').mockResolvedValue(report());
  const { currentRoute } = await renderScreen(NewReportScreen, { session, routes });
  await screen.findAllByText('1 moment');
  await press('Generate');
  await screen.findByText('Some changes have not been sent');
  expect(call).not.toHaveBeenCalled();
  await press('Generate anyway');
  await waitFor(() => expect(currentRoute()?.name).toBe('ReportReader'));
});

test('the parent’s sections are remembered for that child', async () => {
  await start();
  await renderScreen(ReportSectionsScreen, { session, params: { childId: BEN } });
  fireEvent.changeText(await screen.findByLabelText('Our approach'), ' Mostly outdoors. ');
  await press('Save');
  await waitFor(async () =>
    expect(await session.records.get('reportProfiles', BEN)).toMatchObject({
      approach: 'Mostly outdoors.',
      resources: null,
    }),
  );
});

test('a lapsed family can open and share a past report, but not start one', async () => {
  await start({ subscriptionState: 'lapsed' });
  await session.records.accept('reports', report());
  jest.spyOn(session.media, 'uri').mockResolvedValue('file:///report.pdf');
  await renderScreen(ReportsScreen, { session, routes: { ReportReader: ReportReaderScreen } });
  await press('New report');
  await press('Not now');
  await press(/1 Jan to 31 Mar/);
  await waitFor(async () => expect(await button('Share')).toBeEnabled());
  expect(screen.UNSAFE_getByType('Pdf' as any).props.trustAllCerts).toBe(false);
  await press('Share');
  expect(shareFile).toHaveBeenCalledWith({
    uri: 'file:///report.pdf',
    name: 'Ada Lovelace - Home education report - 1 Jan 2026 to 31 Mar 2026.pdf',
    mimeType: 'application/pdf',
  });
});
