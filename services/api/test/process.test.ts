import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { request } from 'node:http';
import { signIn } from '@homeed/shared/api/accounts';
import { makeWav } from './support/mediaFiles';
import { makeTempFolder } from './support/server';
import { startServerProcess, type ServerProcess } from './support/serverProcess';
import { waitFor } from './support/waitFor';

const dataDir = makeTempFolder();
let server: ServerProcess;
beforeAll(async () => {
  server = await startServerProcess(dataDir, { LOG_LEVEL: 'debug', TRIAL_DAYS: '0.5' });
});
afterAll(async () => {
  await server.stop();
  await rm(dataDir, { recursive: true });
});

it('reads its settings, and logs nothing of a family’s', async () => {
  const { family, email, password, token, api } = await server.createFamily();
  expect(Date.parse(family.trialEndsAt) - Date.parse(family.createdAt)).toBe(12 * 3_600_000);
  await api.request('POST', '/auth/login', Buffer.from('{"email": Lovelace'));
  await server.mail.next(email);
  for (const secret of ['Lovelace', email, password, token])
    expect(server.output()).not.toContain(secret);
});

it('turns away a second server on the same folder', async () => {
  await expect(startServerProcess(dataDir)).rejects.toThrow(
    'Another process is using this data folder',
  );
});

it('keeps what it acknowledged, and its locks on guessing, when it is killed', async () => {
  const { api, token, email, password } = await server.createFamily();
  const path = `/media/${randomUUID()}`;
  await Promise.all(
    Array.from({ length: 10 }, () => api.try(signIn, { body: { email, password: 'guess' } })),
  );
  await api.request('PUT', path, makeWav());
  await server.stop('SIGKILL');

  server = await startServerProcess(dataDir);
  expect((await server.as(token).request('GET', path)).bytes.equals(makeWav())).toBe(true);
  expect((await server.api.try(signIn, { body: { email, password } })).status).toBe(429);
});

it('finishes an upload in progress before it stops', async () => {
  const { token } = await server.createFamily();
  const upload = request(`${server.url}/media/${randomUUID()}`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${token}`, expect: '100-continue' },
  });
  await once(upload, 'continue');
  const exitCode = server.stop();
  await waitFor(() =>
    server.api.request('GET', '/health').then(
      () => false,
      () => true,
    ),
  );
  const [response] = await once(upload.end(makeWav()), 'response');
  expect(response.resume().statusCode).toBe(204);
  expect(await exitCode).toBe(0);
});
