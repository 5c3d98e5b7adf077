import * as api from '@homeed/shared/api/accounts';
import { hashToken } from '../src/services/accounts/secrets';
import { newFamilyBody, type TestFamily } from './support/client';
import { startTestServer, type TestServer } from './support/server';
import { waitFor } from './support/waitFor';
import { signInLinkMailJob } from '../src/services/accounts/signInLinks';

const DAY_MS = 86_400_000;
let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const signIn = (email: string, password: string) =>
  server.api.try(api.signIn, { body: { email, password } });
const redeem = (body: object) => server.api.try(api.redeemSignInLink, { body });
/** 200, or the code of the refusal. */
const standing = async (token: string | undefined) => {
  const { status, body } = await server.as(token!).request('GET', '/sync');
  return body.error?.code ?? status;
};
const mailedCode = async ({ email }: TestFamily) =>
  /\d{6}/.exec((await server.mail.next(email, /Confirm/)).text)![0];

async function confirmedFamily() {
  const family = await server.createFamily();
  await family.api.call(api.confirmEmail, { body: { code: await mailedCode(family) } });
  return family;
}

async function mailedLink({ email }: TestFamily) {
  await server.api.call(api.requestSignInLink, { body: { email } });
  const { text } = await server.mail.next(email, /sign-in link/);
  return text.split(`${server.url}/#sign-in=`)[1]!.split('\n')[0]!;
}

describe('creating a family', () => {
  it('starts a seven-day trial, signed in, with the first child', async () => {
    const { family, user, children, token } = await server.createFamily();
    expect(Date.parse(family.trialEndsAt) - Date.parse(family.createdAt)).toBe(7 * DAY_MS);
    expect(family).toMatchObject({ subscriptionState: 'trial', ownerUserId: user.id });
    expect(user).toMatchObject({ role: 'owner', emailConfirmed: false });
    expect(children).toMatchObject([
      { name: 'Ada Lovelace', dateOfBirth: '2018-03-14', adaptiveScore: 70 },
    ]);
    expect(await standing(token)).toBe(200);
  });

  it('gives an address to one family, however it is typed and even at once', async () => {
    const replies = await Promise.all(
      ['twin@example.test', ' Twin@Example.test '].map((email) =>
        server.api.try(api.createFamily, { body: newFamilyBody({ email }) }),
      ),
    );
    expect(replies.map(({ body }) => body.error?.code ?? 'made').sort()).toEqual([
      'email_taken',
      'made',
    ]);
  });

  it.each([
    [{ password: 'short' }, 'password', 'at least 8 characters'],
    [{ email: 'nobody' }, 'email', 'e-mail address'],
    [{ familyName: '  ' }, 'familyName', 'family name is needed'],
    [{ child: { dateOfBirth: '2019-02-30' } }, 'child.dateOfBirth', 'real date'],
  ])('names what is wrong with %j', async (overrides, field, words) => {
    const { status, body } = await server.api.try(api.createFamily, {
      body: newFamilyBody(overrides),
    });
    expect(status).toBe(422);
    expect(body.error).toEqual({ code: 'invalid', field, message: expect.stringContaining(words) });
  });

  it('stores neither the password nor the token', async () => {
    const { user, token, password } = await server.createFamily();
    const stored = JSON.stringify(
      await server.db.user.findUnique({ where: { id: user.id }, include: { sessions: true } }),
    );
    expect(stored).toContain(hashToken(token));
    expect(stored).not.toContain(token);
    expect(stored).not.toContain(password);
  });
});

describe('signing in with a password', () => {
  it('accepts any case of the address, and either way of typing an accent', async () => {
    const { email, user } = await server.createFamily({
      password: 'Siân’s password'.normalize('NFC'),
    });
    const reply = await server.api.call(api.signIn, {
      body: { email: email.toUpperCase(), password: 'Siân’s password'.normalize('NFD') },
    });
    expect(reply.user.id).toBe(user.id);
  });

  it('answers alike for a wrong password and an unknown address', async () => {
    const { email } = await server.createFamily();
    const wrong = await signIn(email, 'not the password');
    expect(wrong.status).toBe(401);
    expect((await signIn('unknown@example.test', 'not the password')).body).toEqual(wrong.body);
  });

  it('allows ten guesses, even at once, and a sign-in link lifts the lock', async () => {
    const family = await confirmedFamily();
    const guesses = await Promise.all(
      Array.from({ length: 14 }, () => signIn(family.email, 'a guess')),
    );
    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);

    const locked = await signIn(family.email, family.password);
    expect(locked.status).toBe(429);
    expect(locked.body.error.message).toMatch(/Try again in \d+ minutes/);
    expect(Number(locked.headers.get('retry-after'))).toBeGreaterThan(0);

    await redeem({ token: await mailedLink(family) });
    expect((await signIn(family.email, family.password)).status).toBe(200);
  });
});

describe('confirming an address', () => {
  it('takes only the latest code sent to that parent', async () => {
    const [family, other] = await Promise.all([server.createFamily(), server.createFamily()]);
    const first = await mailedCode(family);
    await family.api.call(api.resendConfirmation);
    const latest = await mailedCode(family);
    for (const code of [first, await mailedCode(other)]) {
      expect((await family.api.try(api.confirmEmail, { body: { code } })).body.error.code).toBe(
        'wrong_code',
      );
    }
    const user = await family.api.call(api.confirmEmail, {
      body: { code: ` ${latest.slice(0, 3)} ${latest.slice(3)}` },
    });
    expect(user.emailConfirmed).toBe(true);
    expect(user.version).toBeGreaterThan(family.user.version);
  });

  it('stops guessing', async () => {
    const family = await server.createFamily();
    const code = await mailedCode(family);
    const wrong = code === '000000' ? '000001' : '000000';
    for (let i = 0; i < 10; i++) await family.api.try(api.confirmEmail, { body: { code: wrong } });
    expect((await family.api.try(api.confirmEmail, { body: { code } })).status).toBe(429);
  });
});

describe('sign-in links', () => {
  it('are promised to anyone, but sent only to a confirmed address', async () => {
    const { email: unconfirmed } = await server.createFamily();
    for (const email of [unconfirmed, 'stranger@example.test']) {
      expect((await server.api.try(api.requestSignInLink, { body: { email } })).status).toBe(202);
      await waitFor(async () => (await server.ctx.jobs.countUnfinished(signInLinkMailJob)) === 0);
      expect(server.mail.all(email).filter(({ text }) => text.includes('#sign-in='))).toEqual([]);
    }
  });

  it('work once, even if opened twice at once', async () => {
    const token = await mailedLink(await confirmedFamily());
    const replies = await Promise.all([redeem({ token }), redeem({ token })]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  it('last 15 minutes', async () => {
    const token = await mailedLink(await confirmedFamily());
    const where = { hash: hashToken(token) };
    const { expiresAt } = await server.db.emailToken.findUniqueOrThrow({ where });
    expect(expiresAt.getTime()).toBeLessThanOrEqual(Date.now() + 15 * 60_000);
    await server.db.emailToken.update({ where, data: { expiresAt: new Date(Date.now() - 1) } });
    expect((await redeem({ token })).body.error.code).toBe('link_expired');
  });

  it('cannot be stood in for by a confirmation code', async () => {
    const family = await server.createFamily();
    expect((await redeem({ token: `${family.user.id}:${await mailedCode(family)}` })).status).toBe(
      401,
    );
  });

  it('reset the password, which ends other sessions and links', async () => {
    const family = await confirmedFamily();
    const [token, spare] = [await mailedLink(family), await mailedLink(family)];
    const { body } = await redeem({ token, newPassword: 'a new password' });
    expect(await standing(body.token)).toBe(200);
    expect(await standing(family.token)).toBe('session_expired');
    expect((await redeem({ token: spare })).status).toBe(401);
    expect((await signIn(family.email, family.password)).status).toBe(401);
    expect((await signIn(family.email, 'a new password')).status).toBe(200);
  });
});

describe('sessions', () => {
  it('end at sign-out, along with a child’s on the same device', async () => {
    const family = await server.createFamily();
    const child = await server.signInChild(family);
    const elsewhere = (await signIn(family.email, family.password)).body.token;
    await family.api.call(api.signOut);
    expect(await standing(family.token)).toBe('session_expired');
    expect(await standing(child.token)).toBe('session_expired');
    expect(await standing(elsewhere)).toBe(200);
  });

  it('survive a password change only on the device that made it', async () => {
    const { api: phone, token, email, password } = await server.createFamily();
    const elsewhere = (await signIn(email, password)).body.token;
    const newPassword = 'a new password';
    expect(
      (await phone.try(api.changePassword, { body: { password: 'wrong', newPassword } })).status,
    ).toBe(403);
    await phone.call(api.changePassword, { body: { password, newPassword } });
    expect([await standing(token), await standing(elsewhere)]).toEqual([200, 'session_expired']);
    expect((await phone.try(api.checkPassword, { body: { password } })).status).toBe(403);
    expect((await phone.try(api.checkPassword, { body: { password: newPassword } })).status).toBe(
      204,
    );
  });

  it('are renewed by use', async () => {
    const { token } = await server.createFamily();
    const where = { id: hashToken(token) };
    await server.db.session.update({ where, data: { expiresAt: new Date(Date.now() + DAY_MS) } });
    await standing(token);
    const { expiresAt } = await server.db.session.findUniqueOrThrow({ where });
    expect(expiresAt.getTime()).toBeGreaterThan(Date.now() + 89 * DAY_MS);
  });

  it('say access was revoked, before and after a deleted family’s rows have gone', async () => {
    const { token, family, email, password } = await server.createFamily();
    await server.db.family.update({ where: { id: family.id }, data: { deletedAt: new Date() } });
    expect(await standing(token)).toBe('access_revoked');
    expect((await signIn(email, password)).status).toBe(401);
    await server.db.family.delete({ where: { id: family.id } });
    expect(await standing(token)).toBe('access_revoked');
  });

  it('never say so for an unknown token or a removed child, which would wipe the phone', async () => {
    const family = await server.createFamily();
    const child = await server.signInChild(family);
    await server.db.child.delete({ where: { id: family.child.id } });
    expect(await standing(child.token)).toBe('session_expired');
    expect(await standing('made-up')).toBe('not_signed_in');
  });
});
