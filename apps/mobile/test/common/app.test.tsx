import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '@/App';
import { Text } from '@/components/common/Text';
import { CrashBoundary } from '@/crashes/CrashBoundary';
import { reportCrash } from '@/crashes/reportCrash';
import { watchIncomingLinks } from '@/device/incomingLinks';
import { Providers } from '@/Providers';
import { useSessionStore } from '@/session/sessionStore';
import { createTestSession } from '../support/testSession';

jest.mock('@/crashes/reportCrash');
jest.mock('@/device/incomingLinks');

const openLink = () =>
  act(() =>
    jest.mocked(watchIncomingLinks).mock.lastCall![0]('homeedrecord://sign-in#sign-in=secret'),
  );

afterEach(async () => {
  await useSessionStore.getState().session?.close();
  useSessionStore.setState({ status: 'starting', session: null });
});

test('a new install opens on Welcome, and an e-mailed link on its landing', async () => {
  render(<App />);
  expect(await screen.findByText('Create your family')).toBeOnTheScreen();
  openLink();
  expect(await screen.findByText('Finish signing in')).toBeOnTheScreen();
});

test('a signed-in parent can open each of the five tabs', async () => {
  await createTestSession();
  render(<App />);
  for (const name of ['Diary', 'Plan', 'Learn', 'Family', 'Today']) {
    const tab = await screen.findByRole('tab', { name });
    await act(async () => fireEvent.press(tab));
    expect(screen.getByRole('tab', { name })).toBeSelected();
  }
});

test('a crash is reported, and the screen can be tried again', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let fault: Error | null = new Error('Broken');
  function Fragile() {
    if (fault) throw fault;
    return <Text>Mended</Text>;
  }
  render(
    <Providers>
      <CrashBoundary>
        <Fragile />
      </CrashBoundary>
    </Providers>,
  );
  expect(reportCrash).toHaveBeenCalledWith(fault);
  fault = null;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Mended')).toBeOnTheScreen();
  logged.mockRestore();
});
