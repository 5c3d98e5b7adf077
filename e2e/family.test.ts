import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { waitFor } from '../services/api/test/support/waitFor';
import { unzip } from '../services/api/test/support/zip';
import type { Phone } from './support/phone';
import { describeInBrowser } from './support/suite';

describeInBrowser('family', (app) => {
  const log = (family, text: string) =>
    family.api.request('PUT', `/moments/${randomUUID()}`, {
      childIds: [family.child.id],
      kind: 'text',
      text,
      narrative: text,
      capturedAt: new Date().toISOString(),
    });
  const storedFiles = ({ page }: Phone) =>
    page.evaluate<string>(`navigator.storage.getDirectory().then(async function read(folder) {
      let text = '';
      for await (const entry of folder.values()) {
        text += entry.kind === 'directory' ? await read(entry) : await entry.getFile().then((file) => file.text(), () => 'in use');
      }
      return text;
    })`);

  test('acceptance 1: a new family sees an empty Today and a trial ending in 7 days', async () => {
    const phone = await app.openPhone();
    await phone.tap('Create your family');
    await phone.fill('Family name', 'The Patels');
    await phone.fill('Child’s name', 'Mira');
    await phone.fill('Date of birth', '14/02/2020');
    await phone.tap('Early reader', 'radio');
    await phone.fill('Your name', 'Nisha');
    await phone.fill('E-mail', 'nisha@example.test');
    await phone.fill('Password', 'a long password');
    await phone.tap('Start free trial');
    await phone.see('Log your first moment');
    await phone.openTab('Family');
    await phone.see('Your free trial ends in 7 days');
    expect(await phone.accessibilityFaults()).toEqual([]);
  });

  test('acceptance 11: a lapsed family is asked to subscribe, and can export everything', async () => {
    const family = await app.server.createFamily();
    await log(family, 'Counted the coins');
    await app.server.lapse(family);
    const phone = await app.openPhone({ signedInAs: family });
    await phone.tap(/^Log a moment/);
    await phone.see('Subscribe to keep adding');
    await phone.tap('Not now');

    await phone.openTab('Family');
    await phone.tap(/^Export everything/);
    const download = phone.page.waitForEvent('download');
    await phone.tap('Export');
    const files = await unzip(await readFile(await (await download).path()));
    expect(JSON.parse(files['record.json'].toString())).toMatchObject({
      families: [{ id: family.family.id }],
      users: [{ email: family.email }],
      children: [{ id: family.child.id }],
      moments: [{ text: 'Counted the coins' }],
    });

    await phone.tap('Back');
    await phone.tap(/^Subscription/);
    await phone.tap('Make a test purchase');
    await phone.see('Your monthly subscription is active.');
    await phone.tap('Back');
    await phone.openTab('Today');
    await phone.tap(/^Log a moment/);
    await phone.field('What happened?').waitFor();
  });

  test('acceptance 12: a partner joins by code and sees the diary but no subscription; removal wipes their copy', async () => {
    const family = await app.server.createFamily();
    await log(family, 'Built a marble run');
    const owner = await app.openPhone({ signedInAs: family, path: '/app/family' });
    await owner.tap(/^Invite your partner/);
    await owner.fill('Your partner’s e-mail', 'sam@example.test');
    await owner.tap('Send invite');
    const code = await owner.text(/^\w{4}-\w{4}-\w{4}$/).innerText();
    expect(await owner.accessibilityFaults()).toEqual([]);

    const partner = await app.openPhone();
    await partner.tap('Join a family');
    await partner.fill('Invite code', code);
    await partner.fill('E-mail', 'sam@example.test');
    await partner.fill('Your name', 'Sam');
    await partner.fill('Password', 'another long password');
    await partner.tap('Join');
    await partner.openTab('Diary');
    await partner.see('marble run');
    await partner.openTab('Family');
    await partner.see('Export everything');
    expect(await partner.text(/Subscription|Delete account/).count()).toBe(0);
    expect(await storedFiles(partner)).toMatch(/marble run|in use/);

    await owner.page.reload();
    await owner.tap('Remove partner');
    await owner.tap('Remove');
    await owner.field('Your partner’s e-mail').waitFor();
    await partner.page.reload();
    await partner.find('button', 'Create your family').waitFor();
    await waitFor(async () => !/marble run|in use/.test(await storedFiles(partner)));
  });

  test('the owner deletes the family by typing its name', async () => {
    const family = await app.server.createFamily();
    const phone = await app.openPhone({ signedInAs: family, path: '/app/family' });
    await phone.tap(/^Delete account/);
    await phone.fill('Type the family name to confirm', family.family.name);
    await phone.tap('Delete everything');
    await phone.find('button', 'Create your family').waitFor();
    await waitFor(
      async () => (await app.server.db.family.count({ where: { id: family.family.id } })) === 0,
    );
  });

  test('a crash is reported with no message and no token', async () => {
    const phone = await app.openPhone({ signedInAs: await app.server.createFamily() });
    const sent = phone.page.waitForRequest('**/crash-reports');
    await phone.page.evaluate("setTimeout(() => { throw new Error('Ada fell over'); })");
    const request = await sent;
    expect(request.headers().authorization).toBeUndefined();
    expect(Object.keys(request.postDataJSON()).sort()).toEqual([
      'appVersion',
      'deviceModel',
      'frames',
    ]);
    expect(request.postData()).not.toContain('Ada');
    expect((await request.response())!.status()).toBe(202);
    expect(phone.problems.splice(0)).toEqual([expect.stringContaining('Ada fell over')]);
  });
});
