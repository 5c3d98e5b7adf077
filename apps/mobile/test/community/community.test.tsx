import { searchGroups } from '@homeed/shared/api/community';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { locate } from '@/device/location';
import { ChatScreen } from '@/screens/ChatScreen';
import { CommunityScreen } from '@/screens/CommunityScreen';
import { renderScreen } from '../support/render';
import { createTestSession } from '../support/testSession';

const mockHandlers: Record<string, (...args: any[]) => void> = {};
const mockSocket: any = {
  connected: false,
  on: (event, handler) => ((mockHandlers[event] = handler), mockSocket),
  connect: jest.fn(),
  close: jest.fn(),
  timeout: () => ({ emitWithAck: async () => ({}) }),
};
jest.mock('socket.io-client', () => ({ io: () => mockSocket }));
jest.mock('@/device/location', () => ({ locate: jest.fn() }));

let session: Awaited<ReturnType<typeof createTestSession>>;
beforeEach(async () => {
  session = await createTestSession();
});
afterEach(() => session.close());

test('the search sends a rounded spot and 20 km, and only after a tap', async () => {
  jest.mocked(locate).mockResolvedValue({ lat: 53.80083, lng: -1.54912 });
  const group = {
    id: 'g',
    title: 'Park meet',
    kind: 'group',
    placeName: 'Roundhay',
    memberCount: 3,
    distanceKm: 4.2,
  };
  const call = jest.spyOn(session.api, 'call').mockResolvedValue({ groups: [group] } as never);
  await renderScreen(CommunityScreen, { session });
  expect(locate).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('radio', { name: 'Where I am' }));
  expect(await screen.findByText('About 4 km')).toBeTruthy();
  expect(call).toHaveBeenCalledWith(searchGroups, {
    query: { lat: 53.8, lng: -1.55, radiusKm: 20 },
  });
});

test('a refused location is explained', async () => {
  jest.mocked(locate).mockResolvedValue(null);
  await renderScreen(CommunityScreen, { session });
  fireEvent.press(screen.getByRole('radio', { name: 'Where I am' }));
  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeTruthy();
});

test('a live message that overtakes missed ones neither hides nor repeats them', async () => {
  const message = (seq: number) => ({
    id: `m${seq}`,
    seq,
    senderId: 'other',
    senderName: 'Bea',
    body: `number ${seq}`,
    sentAt: '2027-01-04T10:00:00Z',
  });
  const stored = [message(1)];
  jest
    .spyOn(session.api, 'call')
    .mockImplementation(async (_: any, { query }: any): Promise<any> =>
      query
        ? { messages: stored.filter(({ seq }) => seq > (query.after ?? 0)), hasMore: false }
        : { title: 'Park meet' },
    );
  await renderScreen(ChatScreen, { session, params: { id: 'thread' } });
  mockSocket.connected = true;
  await act(async () => mockHandlers.connect());
  stored.push(message(2), message(3));
  await act(async () => mockHandlers['message:new'](message(3)));
  await act(async () => mockHandlers.connect());
  expect(screen.getAllByTestId('message').map(({ props }) => props.children)).toEqual([
    'number 3',
    'number 2',
    'number 1',
  ]);
});
