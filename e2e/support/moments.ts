import { randomUUID } from 'node:crypto';
import type { Moment } from '@homeed/shared/records/moment';
import { newRecord } from '@homeed/shared/sync/merge';
import { changeRecords } from '../../services/api/src/services/records/changeRecords';
import type { TestFamily } from '../../services/api/test/support/client';
import type { TestServer } from '../../services/api/test/support/server';
import type { Phone } from './phone';

const ACCOUNT = 'Ada counted the coins in her piggy bank.';

/** Stores moments that are already written up, as confident maths unless overridden. */
export async function seedMoments(
  server: TestServer,
  { family, user, child }: TestFamily,
  overrides: Partial<Moment>[],
): Promise<Moment[]> {
  const blank = newRecord(
    'moments',
    randomUUID(),
    { familyId: family.id, userId: user.id },
    { childIds: [child.id], kind: 'text', capturedAt: new Date().toISOString() },
  ) as Moment;
  const moments = overrides.map((fields): Moment => ({
    ...blank,
    id: randomUUID(),
    text: 'Counted the coins in her piggy bank',
    narrative: `${ACCOUNT} This links to money in maths.`,
    accountLength: fields.narrative === undefined ? ACCOUNT.length : null,
    narrativeBy: 'ai',
    subjects: [{ subject: 'maths', confidence: 0.95, topic: 'money', why: ['coins'] }],
    subjectsBy: 'ai',
    aiState: 'done',
    ...fields,
  }));
  for (let start = 0; start < moments.length; start += 500) {
    await changeRecords(server.ctx, family.id, (records) =>
      records.createMany('moments', moments.slice(start, start + 500)),
    );
  }
  return moments;
}

/** From Today: two taps and the typing. */
export async function logText(phone: Phone, note: string): Promise<void> {
  await phone.tap('Log a moment');
  await phone.fill('What happened?', note);
  await phone.tap('Save');
}

/** From Today, as far as the sheet with the photos in it. */
export async function pickPhotos(
  phone: Phone,
  source: 'camera' | 'gallery',
  photos: Buffer[],
): Promise<void> {
  await phone.tap('Log a photo');
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap(source === 'camera' ? 'Take a photo' : /^Choose from gallery/);
  await (
    await chooser
  ).setFiles(
    photos.map((buffer, index) => ({
      name: `photo-${index + 1}.jpg`,
      mimeType: 'image/jpeg',
      buffer,
    })),
  );
}
