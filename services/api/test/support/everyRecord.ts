import { randomUUID } from 'node:crypto';
import type { Kind } from '@homeed/shared/sync/kinds';
import { changeRecords } from '../../src/services/records/changeRecords';
import type { TestFamily } from './client';
import { makePhoto } from './mediaFiles';
import type { TestServer } from './server';

export type RecordIds = Record<Kind | 'media', string>;

/** Gives a family one record of every kind and a photo, with `word` in whatever holds text. */
export async function seedEveryRecord(
  { ctx }: TestServer,
  { family, user, child }: TestFamily,
  word: string,
): Promise<RecordIds> {
  const [childId, lessonId, media] = [child.id, randomUUID(), randomUUID()];
  const [day, instant] = ['2020-06-01', '2020-06-01T09:00:00.000Z'];
  const bytes = Buffer.concat([await makePhoto(), Buffer.from(word)]);
  await ctx.media.save(family.id, media, { bytes, contentType: 'image/jpeg' });

  const samples: Record<Exclude<Kind, 'families' | 'users' | 'children'>, object> = {
    moments: {
      childIds: [childId],
      authorUserId: user.id,
      kind: 'photo',
      mediaKey: media,
      capturedAt: instant,
      text: word,
      narrative: word,
      subjects: [{ subject: 'maths', confidence: 1 }],
      aiState: 'done',
      approved: true,
    },
    places: { name: word, lat: 51.5, lng: -0.1 },
    books: { childId, title: word, status: 'finished', finishedOn: day },
    calendarItems: {
      title: word,
      childIds: [childId],
      startAt: instant,
      durationMin: 60,
      exceptions: [],
    },
    tasks: { title: word },
    lessons: {
      id: lessonId,
      childId,
      title: word,
      subject: 'maths',
      level: 'early',
      state: 'assigned',
    },
    lessonAttempts: { lessonId, startedAt: instant, scorePct: 100, stars: 3 },
    reports: { childId, periodStart: day, periodEnd: day, style: 'authority', pdfKey: media },
    reportProfiles: { id: childId, approach: word },
  };
  const ids: Record<string, string> = {
    families: family.id,
    users: user.id,
    children: childId,
    media,
  };
  await changeRecords(ctx, family.id, async (records) => {
    for (const [kind, fields] of Object.entries(samples)) {
      ids[kind] = (await records.create(kind as Kind, { id: randomUUID(), ...fields } as never)).id;
    }
  });
  return ids as RecordIds;
}
