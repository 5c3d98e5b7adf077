import { confirmEmail } from '@homeed/shared/api/accounts';
import type { TestFamily } from '../services/api/test/support/client';
import { waitFor } from '../services/api/test/support/waitFor';
import { describeInBrowser } from './support/suite';

describeInBrowser('accounts', (app) => {
  const mailedCode = async (email: string) =>
    /\b\d{6}\b/.exec((await app.server.mail.next(email)).text)![0];
  const childrenOf = ({ family }: TestFamily) =>
    app.server.db.child.findMany({ where: { familyId: family.id }, orderBy: { name: 'asc' } });

  test('a new family starts a 7-day trial, stays signed in, and confirms its e-mail', async () => {
    const phone = await app.openPhone();
    await phone.tap('Create your family');
    await phone.tap('Start free trial');
    await phone.see('The family name is needed.');
    await phone.see('Choose a reading level.');

    await phone.fill('Family name', 'The O’Briens');
    await phone.fill('Child’s name', 'Siân');
    await phone.fill('Date of birth', '3/4/19');
    await phone.tap('Early reader', 'radio');
    await phone.fill('Your name', 'Mair');
    await phone.fill('E-mail', ' Mair@Example.test ');
    await phone.fill('Password', 'a long password');
    await phone.tap('Start free trial');
    await phone.find('tab', 'Today').waitFor();

    const family = await app.server.db.family.findFirstOrThrow({ where: { name: 'The O’Briens' } });
    expect((family.trialEndsAt.getTime() - family.createdAt.getTime()) / 86_400_000).toBeCloseTo(7);
    expect(await app.server.db.child.findMany({ where: { familyId: family.id } })).toMatchObject([
      { name: 'Siân', dateOfBirth: '2019-04-03', readingLevel: 'early' },
    ]);

    await phone.page.reload();
    await phone.openTab('Family');
    await phone.tap(/^Confirm your e-mail/);
    await phone.fill('Code', await mailedCode('mair@example.test'));
    await phone.tap('Confirm');
    await phone.tap(/^Account/);
    await phone.see(/^Confirmed$/);
  });

  test('signing in shows a refusal, or a retry message, and keeps what was typed', async () => {
    const family = await app.server.createFamily();
    const refusal = await app.server.api.request('POST', '/auth/login', {
      email: family.email,
      password: 'not it',
    });
    const phone = await app.openPhone();
    await phone.tap('Sign in');
    await phone.fill('E-mail', family.email);
    await phone.fill('Password', 'not it');
    await phone.tap('Sign in');
    await phone.see(refusal.body.error.message);

    await phone.fill('Password', family.password);
    await phone.setOnline(false);
    await phone.tap('Sign in');
    await phone.see('We could not reach the server');
    await phone.setOnline(true);
    await phone.tap('Sign in');
    await phone.find('tab', 'Today').waitFor();
  });

  test('an e-mailed link sets a new password, once', async () => {
    const family = await app.server.createFamily();
    await family.api.call(confirmEmail, { body: { code: await mailedCode(family.email) } });
    const phone = await app.openPhone({ path: '/app/email-link' });
    await phone.fill('E-mail', family.email);
    await phone.tap('E-mail me a link');
    await phone.see('Check your e-mail');
    const link = /http\S+#\S+/.exec((await app.server.mail.next(family.email)).text)![0];

    await phone.page.goto(link);
    await phone.fill('New password (optional)', 'a brand new password');
    expect(phone.page.url()).not.toContain('#');
    await phone.tap('Sign in');
    await phone.find('tab', 'Today').waitFor();

    const other = await app.openPhone({ path: link });
    await other.tap('Sign in');
    await other.find('alert').waitFor();
    await other.tap('Close');
    await other.signIn({ email: family.email, password: 'a brand new password' });
  });

  test('a child is added, given a PIN, and removed', async () => {
    const family = await app.server.createFamily();
    const phone = await app.openPhone({ signedInAs: family, path: '/app/family' });
    await phone.tap('Add a child');
    await phone.fill('Child’s name', 'Byron');
    await phone.fill('Date of birth', '12 May 2021');
    await phone.tap('Pre-reader', 'radio');
    await phone.tap('Panda', 'radio');
    await phone.tap('Save');
    await phone.tap(/^Byron/);
    await phone.fill('PIN (optional)', '4821');
    await phone.tap('Save');
    await phone.tap(/^Byron/);
    await phone.see('A PIN is set');
    expect((await childrenOf(family))[1]).toMatchObject({
      name: 'Byron',
      avatar: 'panda',
      dateOfBirth: '2021-05-12',
      pinHash: expect.stringMatching(/^\$2/),
    });

    await phone.tap('Remove this child');
    await phone.tap('Remove');
    await phone.see('Byron has been removed');
    await waitFor(async () => (await childrenOf(family)).length === 1);
  });

  test('a change made offline outlives a restart and an expired session', async () => {
    const family = await app.server.createFamily();
    const phone = await app.openPhone({ signedInAs: family, path: '/app/family' });
    await phone.tap(/^Ada Lovelace/);
    await phone.setApiReachable(false);
    await phone.fill('Child’s name', 'Augusta');
    await phone.tap('Save');
    await phone.find('button', /^Augusta/).waitFor();
    await phone.page.reload();
    await phone.tap(/^Account/);
    await phone.tap('Sign out');
    await phone.see('1 change has not been sent. It will wait');
    await phone.tap('Cancel');

    await app.server.db.session.updateMany({
      where: { userId: family.user.id },
      data: { expiresAt: new Date(0) },
    });
    await phone.setApiReachable(true);
    await phone.page.reload();
    await phone.see('Please sign in again');
    await phone.page.reload();
    await phone.see('Please sign in again');
    await phone.signIn(family);
    await waitFor(async () => (await childrenOf(family))[0]?.name === 'Augusta');
  });

  test('after signing out, neither Back nor an address reaches the record', async () => {
    const phone = await app.openPhone({ signedInAs: await app.server.createFamily() });
    await phone.openTab('Family');
    await phone.tap(/^Account/);
    await phone.page.goBack();
    await phone.tap(/^Account/);
    await phone.tap('Sign out');
    await phone.find('button', 'Create your family').waitFor();
    await phone.page.goBack();
    expect(await phone.text('Lovelace').count()).toBe(0);
    await phone.page.goto('/app/family');
    await phone.find('button', 'Create your family').waitFor();
  });

  test('a second tab waits until the first is closed', async () => {
    const phone = await app.openPhone({ signedInAs: await app.server.createFamily() });
    const second = await phone.context.newPage();
    await second.goto('/');
    await second.getByText('Open in another tab').waitFor();
    await phone.page.close();
    await second.getByRole('button', { name: 'Try again' }).click();
    await second.getByRole('tab', { name: 'Today' }).waitFor();
  });

  test.each([false, true])('axe finds nothing serious (dark: %s)', async (dark) => {
    const phone = await app.openPhone({ dark });
    const check = async (path: string, text: string) => {
      await phone.page.goto(path);
      await phone.see(text);
      expect({ path, faults: await phone.accessibilityFaults() }).toEqual({ path, faults: [] });
    };
    await check('/app/create-family', 'Your first child');
    await check('/app/sign-in', 'Welcome back');
    await check('/', 'Child login');
    await phone.signIn(await app.server.createFamily());
    await check('/app/family', 'Add a child');
    await check('/app/account', 'Sign out');
    await check('/app/child', 'Picture');
    await phone.fill('Child’s name', 'Byron');
    await phone.tap('Back');
    await phone.see('Discard your changes?');
    expect(await phone.accessibilityFaults()).toEqual([]);
  });

  test('the harness notices another host, and an error', async () => {
    const phone = await app.openPhone();
    // The test's own server, under a name that the app was not served from.
    const elsewhere = `http://localhost:${new URL(app.server.url).port}/health`;
    await phone.page.evaluate(
      `fetch('${elsewhere}').catch(() => {}); setTimeout(() => { throw new Error('Broken'); })`,
    );
    await waitFor(
      () => /localhost/.test(phone.problems.join()) && /Broken/.test(phone.problems.join()),
    );
    await expect(app.closePhones()).rejects.toThrow('The app contacted');
  });
});
