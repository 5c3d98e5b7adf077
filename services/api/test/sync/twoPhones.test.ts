import { randomUUID } from 'node:crypto';
import { shiftDay } from '@homeed/shared/days';
import fc from 'fast-check';
import { startTestServer, type TestServer } from '../support/server';
import { household, photo, writeUpsFinished } from './household';
import { CLEAR, serverContents, type Network, type Phone } from './phone';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const FAULTS = [
  'none',
  'none',
  'none',
  'requestLost',
  'replyLost',
  'repeated',
  'arrivesLate',
  'repeatedLate',
] as const;
const ACTIONS = [
  'note',
  'cover',
  'ownField',
  'ownField',
  'narrative',
  'exception',
  'delete',
  'sync',
  'sync',
  'sync',
  'restart',
  'killInSync',
  'lateCall',
] as const;

const script = fc.record({
  steps: fc.array(
    fc.record({ who: fc.nat(1), action: fc.constantFrom(...ACTIONS), pick: fc.nat(99) }),
    { minLength: 50, maxLength: 70 },
  ),
  faults: fc.array(fc.constantFrom(...FAULTS), { minLength: 23, maxLength: 23 }),
});

/** Calls that are held back in `late` reach the server after others, as if reordered. */
function faultyNetwork(faults: readonly string[], late: (() => Promise<unknown>)[]): Network {
  let calls = 0;
  return async (send) => {
    const fault = faults[calls++ % faults.length];
    if (fault === 'arrivesLate' || fault === 'repeatedLate') late.push(send);
    if (fault === 'repeated' || fault === 'replyLost') await send();
    if (fault === 'requestLost' || fault === 'replyLost' || fault === 'arrivesLate')
      throw new Error('Lost');
    return send();
  };
}

test('two phones on a bad network end up agreeing, with nothing lost', async () => {
  const property = fc.asyncProperty(script, async ({ steps, faults }) => {
    const { anne, will, family } = await household(server);
    const phones = [anne, will];
    const series = await anne.records.create('calendarItems', {
      title: 'Swim',
      startAt: '2027-01-04T10:00:00Z',
      durationMin: 30,
    });
    await anne.note('Shared from the start').then(() => anne.sync());
    await will.sync();
    const late: (() => Promise<unknown>)[] = [];
    for (const phone of phones) phone.network = faultyNetwork(faults, late);

    // Each parent has a field that only they edit, so the last value of each must survive.
    const expected = new Map<string, object>();
    const expectAlso = (key: string, fields: object) =>
      expected.set(key, { ...expected.get(key), ...fields });
    const narratives = new Map<string, string[]>();
    const deleted = new Set<string>();
    const exceptions: string[] = [];
    const covers: string[] = [];

    async function perform(
      phone: Phone,
      { who, action, pick }: (typeof steps)[number],
      step: number,
    ) {
      const { records } = phone;
      const moments = await records.list('moments');
      const id = moments[pick % moments.length]?.id;
      if (action === 'note') {
        const text = `Note ${step}`;
        const capturedAt = new Date(Date.UTC(2026, 0, 1, step)).toISOString();
        expectAlso(`moments/${(await phone.note(text, { capturedAt })).id}`, { text });
      } else if (action === 'cover') {
        const coverKey = await phone.keep(await photo());
        const book = await records.save('books', randomUUID(), {
          childId: family.child.id,
          title: 'Matilda',
          coverKey,
        });
        covers.push(coverKey);
        expectAlso(`books/${book.id}`, { coverKey });
      } else if (action === 'ownField' && id) {
        const fields = who ? { placeName: `Place ${step}` } : { durationSec: step };
        await records.update('moments', id, fields);
        expectAlso(`moments/${id}`, fields);
      } else if (action === 'narrative' && id) {
        await records.update('moments', id, { narrative: `Words ${step}` });
        narratives.set(id, Object.assign(narratives.get(id) ?? [], { [who]: `Words ${step}` }));
      } else if (action === 'exception') {
        const shown = (await records.get('calendarItems', series.id))!;
        exceptions.push(shiftDay('2027-01-04', step * 7));
        await records.update('calendarItems', series.id, {
          exceptions: [...shown.exceptions, exceptions.at(-1)!],
        });
      } else if (action === 'delete' && id && pick % 2) {
        await records.remove('moments', id);
        deleted.add(`moments/${id}`);
      } else if (action === 'sync') {
        await phone.session.sync.retry();
      } else if (action === 'restart') {
        await phone.restart();
      } else if (action === 'killInSync') {
        const { network } = phone;
        phone.network = (send, request) =>
          network(send, request).finally(() => phone.session.close());
        await phone.session.sync.retry();
        phone.network = network;
        await phone.restart();
      } else if (action === 'lateCall') {
        await late.splice(pick % (late.length || 1), 1)[0]?.();
      }
    }
    for (const [index, step] of steps.entries()) await perform(phones[step.who]!, step, index);

    for (const phone of phones) phone.network = CLEAR;
    for (const phone of phones) expect(await phone.sync()).toEqual({ unsent: 0 });
    for (const send of late.reverse()) await send();
    await writeUpsFinished(server, family);
    for (const phone of phones) await phone.sync();

    const contents = await serverContents(family.api);
    for (const phone of phones) expect(await phone.contents()).toEqual(contents);
    for (const key of deleted) expect(contents[key]).toBeUndefined();
    for (const [key, fields] of expected)
      if (!deleted.has(key)) expect(contents[key]).toMatchObject(fields);
    for (const [id, lastOfEach] of narratives) {
      if (!deleted.has(`moments/${id}`))
        expect(lastOfEach).toContain(contents[`moments/${id}`].narrative);
    }
    expect(contents[`calendarItems/${series.id}`].exceptions.sort()).toEqual(exceptions);
    expect(await server.ctx.media.list(family.family.id, covers)).toHaveLength(covers.length);
  });
  await fc.assert(property, {
    seed: 2027,
    numRuns: Number(process.env.SYNC_RUNS ?? 8),
    endOnFailure: true,
  });
}, 600_000);
