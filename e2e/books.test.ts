import { join } from 'node:path';
import { shiftDay, today } from '@homeed/shared/days';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { makeTempFolder } from '../services/api/test/support/server';
import { waitFor } from '../services/api/test/support/waitFor';
import { writeBarcodeFeed } from './support/barcodeFeed';
import { seedMoments } from './support/moments';
import { describeInBrowser } from './support/suite';

const ISBN = '9782253002697';

async function withCamera() {
  const cameraFile = join(await makeTempFolder(), 'barcode.y4m');
  await writeBarcodeFeed(cameraFile, [ISBN]);
  return { cameraFile };
}

async function reportText(family: any, periodStart: string, periodEnd: string) {
  const { body } = await family.api.request('POST', '/reports', {
    childId: family.child.id,
    periodStart,
    periodEnd,
  });
  const { bytes } = await family.api.request('GET', `/media/${body.pdfKey}`);
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const words = [];
  for (let page = 1; page <= pdf.numPages; page++) {
    words.push(
      ...(await (await pdf.getPage(page)).getTextContent()).items.map((item: any) => item.str),
    );
  }
  await pdf.destroy();
  return words.join(' ').replace(/\s+/g, ' ');
}

describeInBrowser(
  'the reading log',
  (app) => {
    test('a book scanned offline is named, finished twice, and is in both periods’ reports', async () => {
      const family = await app.server.createFamily();
      const earlier = shiftDay(today(), -90);
      await seedMoments(
        app.server,
        family,
        [earlier, today()].map((day) => ({
          capturedAt: `${day}T00:00:00Z`,
          narrative: 'Ada counted coins.',
          subjects: [{ subject: 'maths' as const, confidence: 0.9 }],
          approved: true,
        })),
      );
      const phone = await app.openPhone({ signedInAs: family, path: '/app/learn' });
      await phone.setApiReachable(false);
      await phone.tap('Scan a book');
      await phone.see('New to us');
      await waitFor(
        async () => (await phone.field('Title').and(phone.page.locator(':focus')).count()) === 1,
      );
      expect(await phone.accessibilityFaults()).toEqual([]);
      await phone.tap('Save book');
      await phone.see('1 book added');
      await phone.tap('Done');

      await phone.tap(/^1 book needs a title/);
      await phone.fill('Title', 'Le Horla');
      await phone.fill('Author (optional)', 'Guy de Maupassant');
      await phone.tap('Save and next');
      await phone.tap('Done');
      await phone.tap('Start Le Horla');
      await phone.tap('Finish Le Horla');
      await phone.gone('Reading now');
      await phone.tap('Le Horla Guy de Maupassant');
      await phone.tap(/^Date finished/);
      await phone.fill('Date finished', earlier);
      await phone.tap('Save');
      await phone.tap('Read it again');
      await phone.tap('Finish today');
      await phone.tap('Read aloud', 'radio');
      await phone
        .find('radio', 'Read aloud')
        .and(phone.page.locator('[aria-checked=true]'))
        .waitFor();
      expect(await phone.accessibilityFaults()).toEqual([]);

      await phone.setApiReachable(true);
      await phone.page.goto('/app/learn');
      const where = { familyId: family.family.id, isbn: ISBN, howRead: 'read_aloud' as const };
      await waitFor(async () => (await app.server.db.book.count({ where })) === 1);
      expect(await reportText(family, earlier, earlier)).toMatch(/Le Horla.*Guy de Maupassant/);
      expect(await reportText(family, today(), today())).toMatch(
        /Le Horla.*Guy de Maupassant.*aloud/i,
      );
    });

    test('a pile is scanned with no taps, and the catalogue names it', async () => {
      await app.server.db.catalogueEdition.create({
        data: { isbn: ISBN, title: 'Contes', authorIds: [] },
      });
      const phone = await app.openPhone({
        signedInAs: await app.server.createFamily(),
        path: '/app/learn',
      });
      await phone.tap('Scan a book');
      await phone.see('Contes');
      await phone.tap('Close');
      await phone.tap('Scan now, name later', 'switch');
      // Blanking the picture takes the book out of view.
      await phone.page.evaluate(`(async () => {
        const [track] = document.querySelector('video').srcObject.getVideoTracks();
        track.enabled = false;
        await new Promise((resolve) => setTimeout(resolve, 4000));
        track.enabled = true;
      })()`);
      await phone.see('1 book added');
      await phone.find('button', 'Contes').waitFor();
    });
  },
  withCamera,
);
