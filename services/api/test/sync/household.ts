import { randomUUID } from 'node:crypto';
import type { Moment } from '@homeed/shared/records/moment';
import { newRecord } from '@homeed/shared/sync/merge';
import sharp from 'sharp';
import { changeRecords } from '../../src/services/records/changeRecords';
import type { TestFamily } from '../support/client';
import type { TestServer } from '../support/server';
import { waitFor } from '../support/waitFor';
import { Phone } from './phone';

export const DRAFT = {
  narrative: 'Ada counted the coins. This links to money in maths.',
  accountLength: 22,
  narrativeBy: 'ai',
  subjects: [{ subject: 'maths', confidence: 0.9 }],
  subjectsBy: 'ai',
  aiState: 'done',
} satisfies Partial<Moment>;

export const photo = (): Promise<Buffer> =>
  sharp({ create: { width: 16, height: 12, channels: 3, background: '#7c5cfc' } })
    .jpeg()
    .toBuffer();

/** A family whose two parents each have a phone that is up to date. */
export async function household(server: TestServer) {
  const family = await server.createFamily();
  const partner = await server.addPartner(family);
  const anne = await Phone.signedInAs(server.url, family);
  await anne.sync();
  return { family, partner, anne, will: await Phone.signIn(server.url, partner.email) };
}

/** Moments that are already written up, so that no job touches them. */
export async function addMoments(
  server: Pick<TestServer, 'ctx'>,
  { family, user, child }: Pick<TestFamily, 'family' | 'user' | 'child'>,
  each: Partial<Moment>[],
): Promise<string[]> {
  const author = { familyId: family.id, userId: user.id };
  const first = {
    childIds: [child.id],
    kind: 'text',
    text: 'Counted coins',
    capturedAt: '2026-03-01T10:00:00Z',
  };
  const blank = newRecord('moments', randomUUID(), author, first) as Moment;
  const moments = each.map((fields) => ({ ...blank, ...DRAFT, id: randomUUID(), ...fields }));
  await changeRecords(server.ctx, family.id, (records) => records.createMany('moments', moments));
  return moments.map(({ id }) => id);
}

export async function addMoment(
  server: TestServer,
  family: TestFamily,
  fields: Partial<Moment> = {},
) {
  return (await addMoments(server, family, [fields]))[0]!;
}

export function writeUpsFinished(server: TestServer, { family }: TestFamily) {
  const where = {
    familyId: family.id,
    aiState: { in: ['pending' as const, 'processing' as const] },
  };
  return waitFor(async () => (await server.db.moment.count({ where })) === 0);
}
