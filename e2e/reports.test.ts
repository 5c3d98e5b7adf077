import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { textOf } from '../packages/report/test/support/pdf';
import { describeWith } from '../packages/report/test/support/programs';
import type { TestFamily } from '../services/api/test/support/client';
import type { Phone } from './support/phone';
import { describeInBrowser } from './support/suite';

async function log(family: TestFamily, day: string, narrative: string, approved = true) {
  const { status } = await family.api.request('PUT', `/moments/${randomUUID()}`, {
    childIds: [family.child.id],
    kind: 'text',
    text: 'A note',
    capturedAt: `${day}T10:00:00Z`,
    narrative,
    subjects: [{ subject: 'maths', confidence: 1 }],
    approved,
  });
  expect(status).toBeLessThan(300);
}

async function chooseSpring(phone: Phone) {
  await phone.fill('Start date', '01/01/2026');
  await phone.fill('End date', '31/03/2026');
}

async function sharedFile(phone: Phone) {
  await phone.see(/Page 1 of \d/);
  const downloading = phone.page.waitForEvent('download');
  await phone.tap('Share');
  const download = await downloading;
  return {
    name: download.suggestedFilename(),
    text: textOf(await readFile(await download.path())),
  };
}

describeInBrowser('reports', (app) => {
  test('acceptance 7: an end before the start disables Generate and shows why', async () => {
    const family = await app.server.createFamily();
    await log(family, '2026-02-01', 'Ada counted coins.');
    const phone = await app.openPhone({ signedInAs: family });
    await phone.openTab('Family');
    await phone.tap(/^Reports/);
    await phone.tap('New report');
    await phone.see('No approved evidence in this period');
    await chooseSpring(phone);
    await phone.see('Ada counted coins.');
    expect(await phone.find('button', 'Generate').isEnabled()).toBe(true);

    await phone.fill('End date', '31/12/2025');
    await phone.see('The end date must be on or after the start date.');
    expect(await phone.find('button', 'Generate').isDisabled()).toBe(true);
  });

  describeWith('pdftotext')('read back from the PDF', () => {
    test('acceptance 6: the report shows its period and the 3 approved moments', async () => {
      const family = await app.server.createFamily();
      const approved = ['Ada counted coins.', 'Ada halved a pizza.', 'Ada told the time.'];
      await log(family, '2026-01-01', approved[0]!);
      await log(family, '2026-02-14', approved[1]!);
      await log(family, '2026-03-31', approved[2]!);
      await log(family, '2026-02-20', 'Ada weighed apples.', false);
      const phone = await app.openPhone({ signedInAs: family });
      await phone.openTab('Diary');
      await phone.tap('Reports');
      await phone.tap('New report');
      await chooseSpring(phone);
      await phone.see('1 moment from this period is waiting for your approval.');
      expect(await phone.accessibilityFaults()).toEqual([]);
      await phone.tap('Generate');

      const { name, text } = await sharedFile(phone);
      expect(name).toBe('Ada Lovelace - Home education report - 1 Jan 2026 to 31 Mar 2026.pdf');
      for (const part of ['1 Jan to 31 Mar', '3 moments', ...approved]) {
        expect(text).toContain(part);
      }
      expect(text).not.toContain('apples');
      expect(await phone.accessibilityFaults()).toEqual([]);

      await phone.setApiReachable(false);
      await phone.page.goto('/app/reports');
      await phone.tap(/^1 Jan to 31 Mar/);
      expect((await sharedFile(phone)).text).toBe(text);

      await phone.setApiReachable(true);
      await phone.tap('Delete report');
      await phone.tap('Delete');
      await phone.see('No reports yet');
    });

    test('what was swapped and written offline is in the PDF, as previewed', async () => {
      const family = await app.server.createFamily();
      const all = Array.from({ length: 14 }, (_, n) => `Ada solved puzzle${'abcdefghijklmn'[n]}.`);
      for (const [n, words] of all.entries()) await log(family, `2026-02-${10 + n}`, words);
      const phone = await app.openPhone({ signedInAs: family, path: '/app/new-report' });
      await chooseSpring(phone);
      await phone.see('14 moments');

      await phone.setApiReachable(false);
      await phone.tap(/^In your own words/);
      await phone.fill('Our approach', 'We learn by doing.');
      await phone.tap('Save');
      await phone.tap('Swap the Maths sample from 10 Feb 2026');
      await phone.tap(/puzzleb/);
      await phone.gone('puzzlea');
      const previewed = await phone.text(/^Ada solved puzzle/).allTextContents();
      await phone.tap('Generate');
      await phone.find('alert').first().waitFor();

      await phone.setApiReachable(true);
      await phone.tap('Generate');
      const { text } = await sharedFile(phone);
      expect(text).toContain('We learn by doing.');
      expect(previewed).toContain(all[1]);
      expect(all.filter((words) => text.includes(words))).toEqual(previewed);
    });
  });
});
