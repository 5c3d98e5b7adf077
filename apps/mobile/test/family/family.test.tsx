import { createInvite, getPendingInvite } from '@homeed/shared/api/family';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { stackFrames } from '@/crashes/stackFrames';
import { downloadLarge } from '@/device/largeDownload';
import { shareFile } from '@/device/sharing';
import { DeleteFamilyScreen } from '@/screens/DeleteFamilyScreen';
import { ExportScreen } from '@/screens/ExportScreen';
import { FamilyScreen } from '@/screens/FamilyScreen';
import { PartnerScreen } from '@/screens/PartnerScreen';
import { SubscriptionScreen } from '@/screens/SubscriptionScreen';
import { renderScreen } from '../support/render';
import { createTestSession } from '../support/testSession';

jest.mock('@/device/largeDownload', () => ({
  downloadLarge: jest.fn(async () => ({ uri: 'file:///download', release: jest.fn() })),
}));

let session: Awaited<ReturnType<typeof createTestSession>>;
afterEach(() => session?.close());
const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));

test('a partner has export, but no subscription, invite or deletion', async () => {
  session = await createTestSession({ user: { role: 'partner' } });
  await renderScreen(FamilyScreen, { session });
  expect(screen.getByText('Export everything')).toBeTruthy();
  expect(screen.queryByText(/^(Subscription|Invite your partner|Delete account)$/)).toBeNull();
});

test('an invite’s code is shown once it is sent', async () => {
  session = await createTestSession();
  const invite = {
    email: 'sam@example.test',
    code: 'ABCD-EFGH-JKMN',
    expiresAt: '2027-01-13T10:00:00Z',
  };
  const call = jest
    .spyOn(session.api, 'call')
    .mockImplementation(async (endpoint: any): Promise<any> =>
      endpoint === getPendingInvite ? { invite: null } : invite,
    );
  await renderScreen(PartnerScreen, { session });
  fireEvent.changeText(await screen.findByLabelText('Your partner’s e-mail'), 'Sam@Example.test');
  await press('Send invite');
  expect(await screen.findByText('ABCD-EFGH-JKMN')).toBeTruthy();
  expect(call).toHaveBeenCalledWith(createInvite, { body: { email: 'sam@example.test' } });
});

test('a server that is no try-out offers no test purchase', async () => {
  session = await createTestSession();
  jest.spyOn(session.api, 'call').mockResolvedValue({
    family: session.roster.getState().family,
    acceptsTestPurchases: false,
  } as never);
  await renderScreen(SubscriptionScreen, { session });
  expect(await screen.findByText(/arranged with whoever runs it/)).toBeTruthy();
  expect(screen.queryByText('Make a test purchase')).toBeNull();
});

test('an export asks before leaving out refused changes, then shares the ZIP', async () => {
  session = await createTestSession();
  jest.spyOn(session.sync, 'flush').mockResolvedValue({ unsent: 2 });
  await renderScreen(ExportScreen, { session });
  await press('Export');
  await screen.findByText(/^2 changes that the server refused/);
  expect(downloadLarge).not.toHaveBeenCalled();
  await press('Export anyway');
  await waitFor(() =>
    expect(shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ uri: 'file:///download', mimeType: 'application/zip' }),
    ),
  );
});

test('deletion waits for the family’s name', async () => {
  session = await createTestSession({ family: { name: 'The Okafors' } });
  await renderScreen(DeleteFamilyScreen, { session });
  const button = () => screen.getByRole('button', { name: 'Delete everything' });
  expect(button()).toBeDisabled();
  fireEvent.changeText(screen.getByLabelText('Type the family name to confirm'), 'the okafors');
  expect(button()).toBeEnabled();
});

test('a crash’s frames carry no message, folder or address, even if the message looks like a frame', () => {
  const error = new Error('Ada fell\n    at Lovelace (home.txt:1:2)');
  error.stack = [
    `Error: ${error.message}`,
    '    at saveMoment (address at index.android.bundle:1:4821)',
    '    at async Object.run (https://record.example/_expo/index-ab12.js?child=Ada:7:9)',
    'draw@/var/containers/ADA-S-IPHONE/main.jsbundle:3:4',
    '    at apply (native)',
  ].join('\n');
  expect(stackFrames(error)).toEqual([
    { name: 'saveMoment', file: 'index.android.bundle', line: 1, column: 4821 },
    { name: 'Object.run', file: 'index-ab12.js', line: 7, column: 9 },
    { name: 'draw', file: 'main.jsbundle', line: 3, column: 4 },
  ]);
  expect(stackFrames('Ada fell')).toEqual([]);
});
