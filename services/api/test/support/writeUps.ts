import { randomUUID } from 'node:crypto';
import { momentEndpoints } from '@homeed/shared/api/moments';
import { recordEndpoints } from '@homeed/shared/api/records';
import type { Moment } from '@homeed/shared/records/moment';
import type { TestFamily } from './client';
import { waitFor } from './waitFor';

type Family = Pick<TestFamily, 'api' | 'child'>;

export const editMoment = ({ api }: Family, id: string, body: Partial<Moment>) =>
  api.call(recordEndpoints.moments.put, { params: { id }, body });

export const logMoment = (family: Family, fields: Partial<Moment>) =>
  editMoment(family, randomUUID(), {
    childIds: [family.child.id],
    kind: 'text',
    capturedAt: new Date().toISOString(),
    ...fields,
  });

export const getMoment = ({ api }: Family, id: string) =>
  api.call(recordEndpoints.moments.get, { params: { id } });

export const askForWriteUp = ({ api }: Family, id: string) =>
  api.try(momentEndpoints.writeUp, { params: { id } });

/** The moment once its write-up is done or has failed. */
export const writtenUp = (family: Family, id: string, timeoutMs?: number) =>
  waitFor(async () => {
    const moment = await getMoment(family, id);
    return (moment.aiState === 'done' || moment.aiState === 'failed') && moment;
  }, timeoutMs);

export const writeUp = async (family: Family, fields: Partial<Moment>) =>
  writtenUp(family, (await logMoment(family, fields)).id);

export async function upload({ api }: Family, bytes: Buffer, key: string = randomUUID()) {
  const { status } = await api.request('PUT', `/media/${key}`, bytes);
  if (status >= 300) throw new Error(`The upload was refused with ${status}.`);
  return key;
}
