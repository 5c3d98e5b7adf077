import { randomUUID } from 'node:crypto';
import {
  acceptInvite,
  cancelInvite,
  createInvite,
  getPendingInvite,
  removePartner,
} from '@homeed/shared/api/family';
import { startTestServer, type TestServer } from '../support/server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function invited() {
  const family = await server.createFamily();
  const email = `${randomUUID()}@example.test`;
  const invite = await family.api.call(createInvite, { body: { email } });
  const accept = (changes = {}) =>
    server.api.try(acceptInvite, {
      body: {
        code: invite.code,
        email,
        password: 'a long password',
        displayName: 'Sam',
        ...changes,
      },
    });
  return { family, email, invite, accept };
}

it('mails a code that lasts 7 days and works once, however it is typed', async () => {
  const { family, email, invite, accept } = await invited();
  expect((Date.parse(invite.expiresAt) - Date.now()) / 86_400_000).toBeCloseTo(7, 1);
  expect((await server.mail.next(email, /invited/)).text).toContain(invite.code);
  expect(await family.api.call(getPendingInvite)).toEqual({ invite });

  const code = ` ${invite.code.toLowerCase().replaceAll('-', ' ')}`;
  const replies = await Promise.all([accept({ code }), accept({ code }), accept({ code })]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
  expect(replies.find(({ status }) => status === 200)!.body).toMatchObject({
    user: { role: 'partner', email },
    family: { id: family.family.id },
  });
  expect(
    (await family.api.try(createInvite, { body: { email: 'third@example.test' } })).status,
  ).toBe(409);
});

it('refuses another address, and a code that has expired, been replaced or been cancelled', async () => {
  const first = await invited();
  expect((await first.accept({ email: 'other@example.test' })).body.error.code).toBe('wrong_code');
  await server.db.invite.update({
    where: { id: first.invite.id },
    data: { expiresAt: new Date() },
  });
  expect((await first.accept()).body.error.code).toBe('invite_over');

  const second = await invited();
  await second.family.api.call(createInvite, { body: { email: second.email } });
  expect((await second.accept()).body.error.code).toBe('invite_over');

  const third = await invited();
  await third.family.api.call(cancelInvite);
  expect((await third.accept()).body.error.code).toBe('invite_over');
});

it('ends a removed partner’s access and keeps what they logged', async () => {
  const { family, accept } = await invited();
  const partner = server.as((await accept()).body.token);
  const path = `/moments/${randomUUID()}`;
  await partner.request('PUT', path, {
    childIds: [family.child.id],
    kind: 'text',
    text: 'Made a kite',
    capturedAt: new Date().toISOString(),
  });
  await family.api.call(removePartner);
  expect((await partner.request('GET', '/sync')).body.error.code).toBe('access_revoked');
  expect((await family.api.request('GET', path)).body.text).toBe('Made a kite');
  expect(
    (await family.api.try(createInvite, { body: { email: 'next@example.test' } })).status,
  ).toBe(201);
});
