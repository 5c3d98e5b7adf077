import { pullChanges } from '@homeed/shared/api/records';
import axios from 'axios';
import { parseServerUrl } from '@/api/serverUrl';
import { signIn, signOut, startSession, useSessionStore } from '@/session/sessionStore';
import { device } from '../support/fakeDevice';
import { sampleSignIn } from '../support/testSession';

const state = () => useSessionStore.getState();
const tasks = () => state().session!.records.count('tasks');
const refuseWith = (code: string) =>
  jest.spyOn(axios, 'request').mockResolvedValue({
    status: 401,
    headers: {},
    data: JSON.stringify({ error: { code, message: 'No.' } }),
  });

async function signInWithUnsentTask() {
  const anne = sampleSignIn();
  await signIn(anne);
  await state().session!.records.create('tasks', { title: 'Library' });
  return anne;
}

beforeEach(() => void jest.spyOn(axios, 'request').mockRejectedValue(new Error('Offline')));
afterEach(() => signOut());

test('a session resumes with no network', async () => {
  await signInWithUnsentTask();
  await state().session!.close();
  useSessionStore.setState({ session: null });
  await startSession();
  expect(state().status).toBe('signedIn');
  expect(await tasks()).toBe(1);
});

test('one parent’s unsent changes wait for them, and never become another’s', async () => {
  const anne = await signInWithUnsentTask();
  await signOut();
  expect(device.secrets.has('session')).toBe(false);
  await signIn(sampleSignIn());
  expect(await tasks()).toBe(0);
  await signIn(anne);
  expect(state().session!.sync.status.getState().unsent).toBe(1);
});

test.each([
  ['session_expired', 'expired', 1],
  ['access_revoked', 'revoked', 0],
])('%s signs out as %s, leaving %i unsent', async (code, reason, left) => {
  const anne = await signInWithUnsentTask();
  refuseWith(code);
  await expect(state().session!.api.call(pullChanges)).rejects.toMatchObject({ code });
  expect(state()).toMatchObject({ status: 'signedOut', ended: { reason, email: anne.user.email } });
  await signIn(anne);
  expect(await tasks()).toBe(left);
});

test('a server address is taken as people type it, but never unencrypted over the internet', () => {
  expect(parseServerUrl(' Record.Example.org/ ')).toBe('https://record.example.org');
  expect(parseServerUrl('192.168.1.20:3000')).toBe('http://192.168.1.20:3000');
  expect(() => parseServerUrl('http://record.example.org')).toThrow('https://');
  expect(() => parseServerUrl('not an address')).toThrow('address');
});
