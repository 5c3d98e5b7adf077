import { randomUUID } from 'node:crypto';
import { pullChanges, SYNC_PAGE_SIZE } from '@homeed/shared/api/records';
import bcrypt from 'bcryptjs';
import { changeRecords } from '../../src/services/records/changeRecords';
import type { TestFamily } from '../support/client';
import { startTestServer, type TestServer } from '../support/server';
import { addMoment, addMoments, DRAFT, photo } from './household';
import { serverContents } from './phone';

let server: TestServer;
let family: TestFamily;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => void (family = await server.createFamily()));
afterAll(() => server.stop());

const put = (path: string, body: object, headers = {}) =>
  family.api.request('PUT', path, body, headers);
const get = (path: string) => family.api.request('GET', path);
const remove = (path: string, headers = {}) =>
  family.api.request('DELETE', path, undefined, headers);
const pull = (since = '') => family.api.call(pullChanges, { query: { since } });
const once = () => ({ 'X-Change-Id': randomUUID() });
const newTask = () => `/tasks/${randomUUID()}`;
const newMoment = (childIds: string[]) => ({
  childIds,
  kind: 'text',
  text: 'Baked',
  capturedAt: '2026-06-01T10:00:00+01:00',
});
const addChild = (fields = {}) =>
  put(`/children/${randomUUID()}`, {
    name: 'Byron',
    dateOfBirth: '2020-01-01',
    readingLevel: 'early',
    ...fields,
  });

describe('any record', () => {
  test('merges by field, and ignores unknown and read-only fields', async () => {
    const path = `/moments/${await addMoment(server, family)}`;
    await put(path, { starred: true });
    const { body } = await put(path, {
      placeName: 'Park',
      aiRetries: 9,
      id: randomUUID(),
      colour: 'red',
    });
    expect(body).toMatchObject({
      starred: true,
      placeName: 'Park',
      aiRetries: 0,
      text: 'Counted coins',
    });
    expect(`/moments/${body.id}`).toBe(path);
  });

  test('a repeated change does nothing, even after a later one', async () => {
    const [path, first] = [newTask(), once()];
    await put(path, { title: 'First' }, first);
    const second = await put(path, { title: 'Second' }, once());
    expect((await put(path, { title: 'First' }, first)).body).toEqual(second.body);
  });

  test('a refused change can be sent again once its cause has gone', async () => {
    const [path, childId, headers] = [`/books/${randomUUID()}`, randomUUID(), once()];
    expect((await put(path, { childId, title: 'Matilda' }, headers)).status).toBe(404);
    await put(`/children/${childId}`, {
      name: 'Byron',
      dateOfBirth: '2020-01-01',
      readingLevel: 'early',
    });
    expect((await put(path, { childId, title: 'Matilda' }, headers)).body.title).toBe('Matilda');
  });

  test('a first PUT names the field that it lacks', async () => {
    const { status, body } = await put(`/moments/${randomUUID()}`, {
      childIds: [family.child.id],
      kind: 'text',
    });
    expect(status).toBe(422);
    expect(body.error.message).toContain('capturedAt');
  });

  test('sets merge by member', async () => {
    const path = `/calendar-items/${randomUUID()}`;
    await put(path, {
      title: 'Swim',
      startAt: '2027-01-04T10:00:00Z',
      durationMin: 30,
      exceptions: ['2027-01-11'],
    });
    const seen = { exceptions: ['2027-01-11'] };
    await put(path, { exceptions: ['2027-01-11', '2027-01-18'], seen });
    const { body } = await put(path, { exceptions: ['2027-01-25'], seen });
    expect(body.exceptions).toEqual(['2027-01-18', '2027-01-25']);
  });

  test('a late PUT does not bring a record back, even one that the server had not seen', async () => {
    const [known, unseen] = [newTask(), newTask()];
    await put(known, { title: 'Library' });
    const { cursor } = await pull();
    expect((await remove(known)).status).toBe(204);
    expect((await remove(known)).status).toBe(204);
    expect((await remove(unseen, once())).status).toBe(204);
    for (const path of [known, unseen]) {
      expect((await put(path, { title: 'Late' })).body.error.code).toBe('record_deleted');
      expect((await get(path)).status).toBe(404);
    }
    expect((await pull(cursor)).deleted).toContainEqual({ kind: 'tasks', id: known.slice(7) });
  });

  test('another family’s records can be neither reached nor referred to', async () => {
    const other = await server.createFamily();
    const path = `/moments/${await addMoment(server, other)}`;
    const key = randomUUID();
    await server.ctx.media.save(other.family.id, key, {
      bytes: await photo(),
      contentType: 'image/jpeg',
    });
    const replies = [
      await get(path),
      await put(path, newMoment([family.child.id])),
      await remove(path, once()),
      await put(`/families/${other.family.id}`, { name: 'Ours' }),
      await put(`/moments/${randomUUID()}`, newMoment([family.child.id, other.child.id])),
      await put(`/moments/${randomUUID()}`, { ...newMoment([family.child.id]), mediaKey: key }),
      await put(`/books/${randomUUID()}`, { childId: other.child.id, title: 'Matilda' }),
      await put(newTask(), { title: 'Shop', assigneeUserId: other.user.id }),
      await put(`/report-profiles/${other.child.id}`, { approach: 'Ours' }),
    ];
    expect(replies.map(({ status }) => status)).toEqual(replies.map(() => 404));
    expect((await other.api.request('GET', path)).body.text).toBe('Counted coins');
  });

  test('a lapsed family can delete, and send only what it queued before the lapse', async () => {
    const path = newTask();
    const at = (hours: number) => new Date(Date.now() + hours * 3_600_000);
    await server.lapse(family, at(-2));
    expect((await put(path, { title: 'Shop' })).status).toBe(402);
    expect(
      (await put(path, { title: 'Shop' }, { 'X-Queued-At': at(-1).toISOString() })).status,
    ).toBe(402);
    expect(
      (await put(path, { title: 'Shop' }, { 'X-Queued-At': at(-3).toISOString() })).status,
    ).toBe(200);
    expect((await pull()).changes.families[0]!.subscriptionState).toBe('lapsed');
    expect((await remove(path)).status).toBe(204);
  });

  test('a parent cannot set the subscription or their role, or rename the other parent', async () => {
    const partner = await server.addPartner(family);
    const renamed = await put(`/families/${family.family.id}`, {
      name: 'King',
      subscriptionState: 'active',
    });
    expect(renamed.body).toMatchObject({ name: 'King', subscriptionState: 'trial' });
    const path = `/users/${partner.userId}`;
    const { body } = await partner.api.request('PUT', path, { displayName: 'Will', role: 'owner' });
    expect(body).toMatchObject({ displayName: 'Will', role: 'partner' });
    expect((await put(path, { displayName: 'Bill' })).status).toBe(403);
  });
});

describe('/sync', () => {
  test('pages through everything once, and then has nothing', async () => {
    const ids = await addMoments(server, family, Array(SYNC_PAGE_SIZE + 5).fill({}));
    const first = await pull();
    const second = await pull(first.cursor);
    expect([first.hasMore, second.hasMore]).toEqual([true, false]);
    expect([...first.changes.moments, ...second.changes.moments].map(({ id }) => id)).toEqual(ids);
    const third = await pull(second.cursor);
    expect(third.cursor).toBe(second.cursor);
    expect(Object.values(third.changes).flat()).toEqual([]);
  });

  test('misses none of many saves made while it is being read', async () => {
    const seen = new Set<string>();
    let saving = true;
    const saves = Promise.all(Array.from({ length: 30 }, () => put(newTask(), { title: 'Task' })));
    void saves.finally(() => (saving = false));
    for (let cursor = '', last = false; !last;) {
      last = !saving;
      const page = await pull(cursor);
      page.changes.tasks.forEach(({ id }) => seen.add(id));
      cursor = page.cursor;
    }
    expect(seen.size).toBe(30);
  });
});

describe('children', () => {
  test('there are 8 at most, even when added at once', async () => {
    const replies = await Promise.all(Array.from({ length: 10 }, () => addChild()));
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(7);
    expect(replies.find(({ status }) => status === 409)!.body.error.message).toContain(
      '8 children',
    );
  });

  test('a PIN is stored hashed, and the hash never leaves', async () => {
    const path = `/children/${family.child.id}`;
    expect((await put(path, { pin: '12' })).body.error.message).toBe('A PIN is 4 digits.');
    const { body } = await put(path, { pin: '0420' });
    const { pinHash } = await server.db.child.findUniqueOrThrow({ where: { id: body.id } });
    expect(body.hasPin).toBe(true);
    expect(await bcrypt.compare('0420', pinHash!)).toBe(true);
    expect(JSON.stringify([body, (await get('/sync')).body])).not.toMatch(
      /pinHash|passwordHash|"pin"/,
    );
    expect((await addChild({ pin: '1111' })).body.hasPin).toBe(true);
  });

  test('the score starts again only when the level changes', async () => {
    const { id, readingLevel } = family.child;
    await changeRecords(server.ctx, family.family.id, (records) =>
      records.update('children', id, { adaptiveScore: 91 }),
    );
    expect((await put(`/children/${id}`, { readingLevel })).body.adaptiveScore).toBe(91);
    expect((await put(`/children/${id}`, { readingLevel: 'ks3' })).body.adaptiveScore).toBe(70);
  });

  test('deleting one takes their own records, and leaves a sibling’s whole', async () => {
    const [ada, byron] = [family.child.id, (await addChild()).body.id];
    const both = { childIds: [ada, byron], approved: true };
    const [own, ...shared] = await addMoments(server, family, [{ childIds: [byron] }, both, both]);
    const book = (await put(`/books/${randomUUID()}`, { childId: byron, title: 'Matilda' })).body
      .id;
    await put(`/report-profiles/${byron}`, { approach: 'Play' });
    const { cursor } = await pull();

    await remove(`/children/${byron}`);
    const { changes, deleted } = await pull(cursor);
    expect(deleted.map(({ kind, id }) => `${kind}/${id}`).sort()).toEqual([
      `books/${book}`,
      `children/${byron}`,
      `moments/${own}`,
      `reportProfiles/${byron}`,
    ]);
    expect(changes.moments.map(({ id }) => id).sort()).toEqual(shared.sort());
    expect(changes.moments[0]).toMatchObject({
      childIds: [ada],
      approved: true,
      narrative: DRAFT.narrative,
    });
    expect(JSON.stringify(await serverContents(family.api))).not.toContain(byron);

    expect((await put(`/moments/${randomUUID()}`, newMoment([ada, byron]))).body.childIds).toEqual([
      ada,
    ]);
    expect((await put(`/moments/${randomUUID()}`, newMoment([byron]))).body.error.code).toBe(
      'child_deleted',
    );
  });
});

describe('moments', () => {
  test('approval needs a subject', async () => {
    const guess = [{ subject: 'pshe' as const, confidence: 0.2 }];
    const path = `/moments/${await addMoment(server, family, { subjects: guess })}`;
    expect((await put(path, { approved: true })).body.error.code).toBe('needs_subject');
    expect((await put(path, { approved: true, subjects: guess })).body.approved).toBe(true);
  });

  test('one can be made, written and approved in one PUT', async () => {
    const own = {
      narrative: 'Ada baked.',
      subjects: [{ subject: 'maths', confidence: 1 }],
      approved: true,
    };
    const { body } = await put(`/moments/${randomUUID()}`, {
      ...newMoment([family.child.id]),
      ...own,
    });
    expect(body).toMatchObject({
      ...own,
      narrativeBy: 'parent',
      capturedAt: '2026-06-01T09:00:00.000Z',
    });
  });

  test('a new note restarts the write-up, its retries and its approval', async () => {
    const id = await addMoment(server, family, { approved: true, aiRetries: 3 });
    const { body } = await put(`/moments/${id}`, { text: 'Counted shells' });
    expect(body).toMatchObject({
      aiState: 'pending',
      aiRetries: 0,
      approved: false,
      narrative: null,
    });
  });

  test('a file goes with the last record that uses it', async () => {
    const mediaKey = randomUUID();
    await server.ctx.media.save(family.family.id, mediaKey, {
      bytes: await photo(),
      contentType: 'image/jpeg',
    });
    const [first, second] = await addMoments(server, family, [{ mediaKey }, { mediaKey }]);
    await remove(`/moments/${first}`);
    expect(await server.ctx.media.find(family.family.id, mediaKey)).not.toBeNull();
    await remove(`/moments/${second}`);
    expect(await server.ctx.media.find(family.family.id, mediaKey)).toBeNull();
  });
});
