import { createFamily, redeemSignInLink } from '@homeed/shared/api/accounts';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ApiClient } from '@/api/client';
import { ApiError } from '@/api/errors';
import { CreateFamilyScreen } from '@/screens/CreateFamilyScreen';
import { SignInLinkScreen } from '@/screens/SignInLinkScreen';
import { SignInScreen } from '@/screens/SignInScreen';
import { WelcomeScreen } from '@/screens/WelcomeScreen';
import { signIn, useSessionStore } from '@/session/sessionStore';
import { renderScreen } from '../support/render';
import { sampleSignIn } from '../support/testSession';

jest.mock('@/session/sessionStore', () => ({
  ...jest.requireActual('@/session/sessionStore'),
  signIn: jest.fn(),
}));

const call = jest.spyOn(ApiClient.prototype, 'call');
const press = (name: string | RegExp, role = 'button') =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));
const type = (label: string, text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

beforeEach(() => {
  call.mockReset();
  jest.mocked(signIn).mockClear();
  useSessionStore.setState({ ended: null });
});

test.each([
  ['Create your family', 'CreateFamily'],
  ['Sign in', 'SignIn'],
  ['Join a family', 'JoinFamily'],
  ['Child login', 'ChildLogin'],
])('Welcome: "%s" opens %s', async (label, route) => {
  const { currentRoute } = await renderScreen(WelcomeScreen, { routes: [route] });
  await press(label);
  expect(currentRoute()?.name).toBe(route);
});

test('a phone can be pointed at a server', async () => {
  await renderScreen(WelcomeScreen);
  await press(/Server address/);
  const field = screen.getByPlaceholderText('https://record.example.org');
  fireEvent.changeText(field, 'not an address');
  await press('Save');
  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  fireEvent.changeText(field, 'https://family.example.test');
  await press('Save');
  expect(await screen.findByText('https://family.example.test')).toBeOnTheScreen();
});

test("after an expired session the address is filled in, and a refusal shows the server's words", async () => {
  useSessionStore.setState({ ended: { reason: 'expired', email: 'anne@example.test' } });
  call.mockRejectedValue(new ApiError(401, 'wrong_password', 'That password is not right.'));
  await renderScreen(SignInScreen);
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('anne@example.test');
  await type('Password', 'guess');
  await press('Sign in');
  expect(await screen.findByText('That password is not right.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('guess');
  expect(signIn).not.toHaveBeenCalled();
});

test('Create family refuses an impossible date, then sends one request for two taps', async () => {
  const reply = sampleSignIn();
  call.mockResolvedValue(reply);
  await renderScreen(CreateFamilyScreen);
  await type('Family name', 'Lovelace');
  await type('Child’s name', 'Ada');
  await type('Date of birth', '30/2/2019');
  await press('Early reader', 'radio');
  await type('Your name', 'Anne');
  await type('E-mail', 'anne@example.test');
  await type('Password', 'a long password');
  await press('Start free trial');
  expect(await screen.findByText('Enter a real date.')).toBeOnTheScreen();
  expect(call).not.toHaveBeenCalled();

  await type('Date of birth', '1/2/2019');
  const submit = screen.getByRole('button', { name: 'Start free trial' });
  await act(async () => [fireEvent.press(submit), fireEvent.press(submit)]);
  await waitFor(() => expect(signIn).toHaveBeenCalledWith(reply));
  expect(call.mock.calls).toMatchObject([
    [createFamily, { body: { child: { dateOfBirth: '2019-02-01' } } }],
  ]);
});

test('a link is spent only on a tap, and keeps the password if none is typed', async () => {
  call.mockResolvedValue(sampleSignIn());
  const onDone = jest.fn();
  await renderScreen(() => <SignInLinkScreen token="secret" onDone={onDone} />);
  expect(call).not.toHaveBeenCalled();
  await press('Sign in');
  await waitFor(() => expect(onDone).toHaveBeenCalled());
  expect(call).toHaveBeenCalledWith(redeemSignInLink, { body: { token: 'secret' } });
});
