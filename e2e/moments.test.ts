import sharp from 'sharp';
import type { TestFamily } from '../services/api/test/support/client';
import { waitFor } from '../services/api/test/support/waitFor';
import { makePhoto } from '../services/api/test/support/mediaFiles';
import { RED_AND_BLUE_HEIC } from './support/heic';
import { logText, pickPhotos, seedMoments } from './support/moments';
import type { Phone } from './support/phone';
import { describeInBrowser } from './support/suite';

const HOME = { latitude: 51.5007, longitude: -0.1246 };
const COINS = 'counted the coins in her piggy bank';
const cardOf = (phone: Phone) =>
  phone.page.getByTestId('moment-card').filter({ visible: true }).first();
const onCard = (phone: Phone, text: string | RegExp, timeout?: number) =>
  cardOf(phone).getByText(text).first().waitFor({ timeout });

describeInBrowser(
  'moments',
  (app) => {
    const stored = ({ family }: TestFamily) =>
      app.server.db.moment.findMany({
        where: { familyId: family.id },
        orderBy: { capturedAt: 'asc' },
      });
    const writtenUp = async (family: TestFamily, count = 1) => {
      await waitFor(
        async () =>
          (await stored(family)).filter(({ aiState }) => aiState === 'done').length === count,
      );
      return stored(family);
    };

    test('acceptance 1: a new family’s Today is empty, with the prompt', async () => {
      const phone = await app.openPhone({ signedInAs: await app.server.createFamily() });
      await phone.see(/^Log your first moment$/);
      expect(await phone.page.getByTestId('moment-card').count()).toBe(0);
      expect(await phone.accessibilityFaults()).toEqual([]);
    });

    test('acceptance 2: a note about coins gets a time, a place, a maths tag and a narrative', async () => {
      const family = await app.server.createFamily();
      const phone = await app.openPhone({ signedInAs: family, location: HOME });
      await logText(phone, COINS);
      await onCard(phone, /^\d\d:\d\d · 51\.501, -0\.125$/);
      await onCard(phone, 'Maths', 60_000);

      const [moment] = await writtenUp(family);
      expect(moment).toMatchObject({ text: COINS, lat: HOME.latitude, lng: HOME.longitude });
      expect((moment!.subjects as any[])[0].subject).toBe('maths');
      await phone.tap(/piggy bank/);
      await phone.see(/^Why: .*(coins|piggy bank)/);
      const words = (await phone.page.getByTestId('narrative').innerText()).trim().split(/\s+/);
      expect(words).toEqual(moment!.narrative!.split(/\s+/));
      expect(words.length).toBeGreaterThanOrEqual(40);
      expect(words.length).toBeLessThanOrEqual(120);
      expect(await phone.accessibilityFaults()).toEqual([]);

      await phone.tap('Approve');
      await waitFor(async () => (await stored(family))[0]!.approved);
    });

    test('acceptance 3: a photo logged in aeroplane mode is local, then synced, then done', async () => {
      const family = await app.server.createFamily();
      const phone = await app.openPhone({ signedInAs: family });
      await phone.see('Log your first moment');
      await phone.setOnline(false);
      await pickPhotos(phone, 'camera', [await makePhoto()]);
      await phone.fill('Add a line (optional)', 'Pond dipping, found a newt');
      await phone.tap('Save');
      await onCard(phone, 'Saved on this device');
      await onCard(phone, 'Write-up waiting');
      await cardOf(phone).locator('img').first().waitFor();
      expect(await stored(family)).toEqual([]);

      await phone.setOnline(true);
      await onCard(phone, 'Synced');
      await onCard(phone, 'To review', 60_000);
      const [moment] = await writtenUp(family);
      expect(await app.server.ctx.media.find(family.family.id, moment!.mediaKey!)).toMatchObject({
        contentType: 'image/jpeg',
      });
    });

    test('acceptance 4: with location denied a moment saves, and its place is blank', async () => {
      const family = await app.server.createFamily();
      const phone = await app.openPhone({ signedInAs: family });
      await logText(phone, COINS);
      await onCard(phone, 'Synced');
      await onCard(phone, /^\d\d:\d\d$/);
      expect(await writtenUp(family)).toMatchObject([{ lat: null, lng: null, placeName: null }]);
    });

    test('acceptance 5: a recording stops at 5:00 and is saved', async () => {
      const family = await app.server.createFamily();
      const phone = await app.openPhone({
        signedInAs: family,
        prepare: (page) => page.clock.install(),
      });
      await phone.tap('Log a voice note');
      await phone.tap('Start recording');
      await phone.see(/^0:0[1-9]$/);
      await phone.page.clock.fastForward('04:00');
      await phone.see(/^4:\d\d$/);
      expect(await stored(family)).toEqual([]);

      await phone.page.clock.fastForward('01:00');
      await onCard(phone, '5:00');
      await onCard(phone, 'Synced');
      const [moment] = await stored(family);
      expect(moment).toMatchObject({ kind: 'voice', durationSec: 300 });
      expect(await app.server.ctx.media.find(family.family.id, moment!.mediaKey!)).toMatchObject({
        contentType: 'audio/webm',
      });
    });

    test('a named spot gives its name to later moments within 150 m, and no further', async () => {
      const family = await app.server.createFamily();
      const phone = await app.openPhone({ signedInAs: family, location: HOME });
      await logText(phone, COINS);
      await phone.tap(/51\.501/);
      await phone.tap(/^Where/);
      await phone.fill('Name of the place', 'Gran’s');
      await phone.tap('Save');
      await phone.tap('Back');

      await phone.context.setGeolocation({ ...HOME, latitude: HOME.latitude + 0.001 });
      await logText(phone, 'Planted beans');
      await onCard(phone, /beans/);
      await onCard(phone, /· Gran’s$/);
      await phone.context.setGeolocation({ ...HOME, latitude: HOME.latitude + 0.002 });
      await logText(phone, 'Flew a kite');
      await onCard(phone, /· 51\.503, -0\.125$/);
    });

    test('a note with nothing to go on needs a subject, and a line gives it one', async () => {
      const family = await app.server.createFamily();
      const phone = await app.openPhone({ signedInAs: family });
      await logText(phone, 'asdf');
      await phone.tap(/Needs a subject/);
      expect(await phone.find('button', 'Approve').isDisabled()).toBe(true);
      await phone.tap('Add a line');
      await phone.fill('What happened?', 'Practised her times tables');
      await phone.tap('Save');
      await phone.see(/^Why: .*times tables/);
      await phone.tap('Approve');
      await waitFor(async () => (await stored(family))[0]!.approved);
    });

    test('one tap fixes a tag, and the draft is rewritten for that subject', async () => {
      const family = await app.server.createFamily();
      await seedMoments(app.server, family, [{}]);
      const phone = await app.openPhone({ signedInAs: family });
      await phone.tap(/^1 moment to review/);
      await phone.see('This links to money in maths.');
      expect(await phone.accessibilityFaults()).toEqual([]);
      await phone.tap('PSHE', 'radio');
      await phone.gone('This links to money in maths.');
      await phone.tap('Approve');
      await phone.see('All caught up');
      await waitFor(async () => (await stored(family))[0]!.approved);
      expect(await stored(family)).toMatchObject([
        { subjects: [{ subject: 'pshe' }], subjectsBy: 'parent' },
      ]);
    });

    test('the diary scrolls back through every page, and the subjects chart leads into it', async () => {
      const family = await app.server.createFamily();
      await seedMoments(
        app.server,
        family,
        Array.from({ length: 90 }, (_, index) => ({
          capturedAt: new Date(Date.now() - index * 86_400_000).toISOString(),
          narrative: `Entry number ${index}.`,
          ...(index === 40 && { subjects: [{ subject: 'music' as const, confidence: 0.9 }] }),
        })),
      );
      const phone = await app.openPhone({ signedInAs: family, dark: true });
      await phone.openTab('Diary');
      await phone.see('Entry number 1.');
      expect(await phone.accessibilityFaults()).toEqual([]);
      await phone.page.mouse.move(180, 500);
      await waitFor(async () => {
        await phone.page.mouse.wheel(0, 2000);
        return (await phone.text('Entry number 89.').count()) > 0;
      });

      await phone.tap('Subjects');
      await phone.see('90 moments');
      expect(await phone.accessibilityFaults()).toEqual([]);
      await phone.tap(/^Music Last on/);
      await onCard(phone, 'Entry number 40.');
    });

    describe('photos', () => {
      const colourAt = async (image: Buffer, left: number, top: number) => {
        const [red, , blue] = await sharp(image)
          .extract({ left, top, width: 1, height: 1 })
          .raw()
          .toBuffer();
        return red! > blue! ? 'red' : 'blue';
      };
      /** What the phone sends, before the server has had a chance to mend it. */
      const uploadsOf = async (photos: Buffer[], family: TestFamily) => {
        const phone = await app.openPhone({ signedInAs: family, location: HOME });
        const uploads = new Map<string, Buffer>();
        phone.context.on('request', (request) => {
          const key = /\/media\/(.+)$/.exec(request.url())?.[1];
          if (key && request.method() === 'PUT') uploads.set(key, request.postDataBuffer()!);
        });
        await pickPhotos(phone, 'gallery', photos);
        await phone.tap(photos.length > 1 ? `Save ${photos.length} moments` : 'Save');
        const moments = await writtenUp(family, photos.length);
        return { phone, moments, sent: moments.map(({ mediaKey }) => uploads.get(mediaKey!)!) };
      };
      const takenOn = async (orientation: number, DateTimeOriginal: string) =>
        sharp(await makePhoto())
          .withMetadata({ orientation })
          .withExifMerge({
            IFD2: { DateTimeOriginal },
            IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
          })
          .jpeg()
          .toBuffer();

      test('gallery photos go up upright and without EXIF, each with its own date and no place', async () => {
        const photos = await Promise.all([
          takenOn(3, '2024:01:15 09:30:00'),
          takenOn(6, '2024:07:01 00:30:00'),
          takenOn(8, '2025:03:02 16:00:05'),
        ]);
        const { moments, sent } = await uploadsOf(photos, await app.server.createFamily());
        expect(
          moments.map(({ capturedAt, lat, placeName }) => [
            capturedAt.toISOString(),
            lat,
            placeName,
          ]),
        ).toEqual([
          ['2024-01-15T09:30:00.000Z', null, null],
          ['2024-06-30T23:30:00.000Z', null, null],
          ['2025-03-02T16:00:05.000Z', null, null],
        ]);
        const redCorners = [
          [310, 230],
          [230, 10],
          [10, 310],
        ] as const;
        for (const [index, [left, top]] of redCorners.entries()) {
          const { exif, width } = await sharp(sent[index]).metadata();
          expect([exif, width]).toEqual([undefined, index === 0 ? 320 : 240]);
          expect(await colourAt(sent[index]!, left, top)).toBe('red');
          expect(await colourAt(sent[index]!, 10, 10)).toBe('blue');
        }
      });

      test('a huge, noisy photo goes up at 2 MB or less, and one tap says what it shows', async () => {
        const noise = { type: 'gaussian' as const, mean: 128, sigma: 120 };
        const photo = await sharp({
          create: { width: 2100, height: 2100, channels: 3, background: 'grey', noise },
        })
          .jpeg({ quality: 100 })
          .toBuffer();
        expect(photo.length).toBeGreaterThan(4_000_000);
        const { phone, sent } = await uploadsOf([photo], await app.server.createFamily());
        expect(sent[0]!.length).toBeLessThanOrEqual(2_000_000);

        await phone.tap(/Needs a subject/);
        await phone.tap('Swimming');
        await phone.see(/^Why: .*swimming/i);
      });

      test('HEIC bytes named .jpg are converted', async () => {
        const { sent } = await uploadsOf([RED_AND_BLUE_HEIC], await app.server.createFamily());
        expect(await sharp(sent[0]).metadata()).toMatchObject({
          format: 'jpeg',
          width: 64,
          height: 64,
        });
        expect([await colourAt(sent[0]!, 8, 8), await colourAt(sent[0]!, 56, 56)]).toEqual([
          'red',
          'blue',
        ]);
      });

      test('a file that is not a photo is named and left out, and the rest are kept', async () => {
        const family = await app.server.createFamily();
        const phone = await app.openPhone({ signedInAs: family });
        await pickPhotos(phone, 'gallery', [
          Buffer.from('not a picture at all'),
          await makePhoto(),
        ]);
        await phone.see(/^photo-1\.jpg was left out\. That file could not be opened/);
        await phone.tap('Save');
        expect(await writtenUp(family)).toMatchObject([{ kind: 'photo' }]);
      });
    });
  },
  { env: { AI_PROVIDER: 'built-in' } },
);
