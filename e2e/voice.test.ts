import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { TestFamily } from '../services/api/test/support/client';
import { makeWav } from '../services/api/test/support/mediaFiles';
import { makeTempFolder } from '../services/api/test/support/server';
import { waitFor } from '../services/api/test/support/waitFor';
import { describeInBrowser } from './support/suite';

const folder = makeTempFolder();
const microphoneFile = join(folder, 'silence.wav');
writeFileSync(microphoneFile, makeWav(2));
afterAll(() => rmSync(folder, { recursive: true }));

/** Lets a test take the microphone away, as a phone call does. */
const WATCH_MICROPHONE = `
  const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (wanted) => (window.microphone = await open(wanted));`;

describeInBrowser(
  'voice notes',
  (app) => {
    const stored = ({ family }: TestFamily) =>
      app.server.db.moment.findFirst({ where: { familyId: family.id } });

    test('silence gives “No speech heard”, keeps the audio, and can be corrected', async () => {
      const family = await app.server.createFamily();
      const phone = await app.openPhone({ signedInAs: family });
      await phone.tap('Log a voice note');
      await phone.tap('Start recording');
      await phone.see(/^0:0[3-9]$/);
      expect(await phone.accessibilityFaults()).toEqual([]);
      await phone.tap('Stop and save');
      await phone.tap(/No speech heard.*Needs a subject/);
      expect(await stored(family)).toMatchObject({ transcript: '', aiState: 'done' });

      await phone.tap('Play recording');
      await phone.see(/^0:0[1-9] of \d:\d\d$/);

      await phone.tap('Correct transcript');
      await phone.fill('Transcript', 'We counted the coins in her piggy bank');
      await phone.tap('Save');
      await phone.see(/^Why: .*(coins|piggy bank)/);
      expect(await stored(family)).toMatchObject({
        approved: false,
        narrative: expect.stringContaining('piggy bank'),
      });
    });

    test('losing the microphone keeps what was recorded', async () => {
      const family = await app.server.createFamily();
      const phone = await app.openPhone({
        signedInAs: family,
        prepare: (page) => page.addInitScript(WATCH_MICROPHONE),
      });
      await phone.tap('Log a voice note');
      await phone.tap('Start recording');
      await phone.see(/^0:0[2-9]$/);
      await phone.page.evaluate('microphone.getTracks().forEach((track) => track.stop())');
      await phone.see('The recording was interrupted');
      await waitFor(async () => (await stored(family))?.aiState === 'done');
      expect((await stored(family))!.durationSec).toBeGreaterThanOrEqual(2);
    });

    test('a denied microphone is explained', async () => {
      const phone = await app.openPhone({
        signedInAs: await app.server.createFamily(),
        deny: ['microphone'],
      });
      await phone.tap('Log a voice note');
      await phone.tap('Start recording');
      await phone.see('The microphone is switched off for this app');
    });
  },
  { env: { AI_PROVIDER: 'built-in' }, microphoneFile },
);
