import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ApiError } from '@/api/errors';
import { AccountScreen } from '@/screens/AccountScreen';
import { ChildScreen } from '@/screens/ChildScreen';
import { ChildRows } from '@/screens/FamilyScreen/ChildRows';
import { renderScreen } from '../support/render';
import { createTestSession } from '../support/testSession';

const press = (name: string | RegExp, role = 'button') =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));
const type = (label: string, text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

let session: any;
const firstChild = async () => (await session.records.list('children'))[0];
afterEach(async () => {
  await session.close();
});

test('a child is added with no connection, and gets a picture that no sibling has', async () => {
  session = await createTestSession();
  const { currentRoute } = await renderScreen(ChildScreen, { session });
  await type('Child’s name', 'Byron');
  await type('Date of birth', '12052021');
  await press('Pre-reader', 'radio');
  await press('Save');
  await waitFor(() => expect(currentRoute()?.name).toBe('Start'));
  expect((await session.records.list('children'))[1]).toMatchObject({
    name: 'Byron',
    dateOfBirth: '2021-05-12',
    avatar: 'owl',
  });
});

test('saving keeps what the other parent changed while the form was open', async () => {
  session = await createTestSession();
  const child = await firstChild();
  const { currentRoute } = await renderScreen(ChildScreen, { session, params: { id: child.id } });
  await act(() =>
    session.records.accept('children', { ...child, version: 5, readingLevel: 'ks3' }),
  );
  await type('Child’s name', 'Augusta');
  await press('Save');
  await waitFor(() => expect(currentRoute()?.name).toBe('Start'));
  expect(await firstChild()).toMatchObject({ name: 'Augusta', readingLevel: 'ks3' });
});

test('a PIN that cannot be sent stays in the form, and is not queued', async () => {
  session = await createTestSession();
  jest.spyOn(session.api, 'call').mockRejectedValue(ApiError.unreachable());
  await renderScreen(ChildScreen, { session, params: { id: (await firstChild()).id } });
  await type('PIN (optional)', '12');
  await press('Save');
  expect(await screen.findByText('A PIN is 4 digits.')).toBeOnTheScreen();
  await type('PIN (optional)', '1234');
  await press('Save');
  expect(await screen.findByText(/could not reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('PIN (optional)')).toHaveDisplayValue('1234');
  expect(screen.queryByText(/change (is waiting|has not been sent)/)).toBeNull();
});

test.each([
  [7, true],
  [8, false],
])('with %i children, another can be added: %s', async (count, allowed) => {
  session = await createTestSession({ children: Array(count).fill({}) });
  await renderScreen(ChildRows, { session });
  expect(screen.queryByRole('button', { name: /Add a child/ }) !== null).toBe(allowed);
});

test('a lapsed family is offered the subscription in place of the form', async () => {
  session = await createTestSession({ family: { subscriptionState: 'lapsed' } });
  const { currentRoute } = await renderScreen(ChildRows, {
    session,
    routes: ['Child', 'Subscription'],
  });
  await press(/Add a child/);
  await press('See subscription');
  expect(currentRoute()?.name).toBe('Subscription');
});

test('a new name is saved, and signing out with it unsent asks first', async () => {
  session = await createTestSession();
  await renderScreen(AccountScreen, { session });
  await type('Your name', 'Annabella');
  await press('Save');
  await screen.findByText('Saved');
  expect(await session.records.get('users', session.userId)).toMatchObject({
    displayName: 'Annabella',
  });
  await press(/Sign out/);
  expect(await screen.findByText(/^1 change has not been sent. It will wait/)).toBeOnTheScreen();
});
