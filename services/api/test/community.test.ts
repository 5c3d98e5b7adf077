import { randomUUID } from 'node:crypto';
import { signOut } from '@homeed/shared/api/accounts';
import * as community from '@homeed/shared/api/community';
import { addGroup, connectChat, LEEDS } from './support/chat';
import type { TestFamily } from './support/client';
import { makeTempFolder, startTestServer, type TestServer } from './support/server';
import { operate, startServerProcess } from './support/serverProcess';
import { waitFor } from './support/waitFor';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function memberOf(id: string, displayName: string, family?: TestFamily) {
  family ??= await server.createFamily({
    displayName,
    child: { name: 'Zuleika', dateOfBirth: '2018-11-23' },
  });
  await family.api.call(community.joinGroup, { params: { id } });
  const chat = await connectChat(server.url, family.token);
  await chat.join(id);
  const history = async (query = {}) =>
    (await family.api.call(community.listMessages, { params: { id }, query })).messages.map(
      ({ body }) => body,
    );
  return { ...family, ...chat, history };
}

async function groupOfThree() {
  const founder = await server.createFamily({ displayName: 'Ann' });
  const { id } = await addGroup(founder);
  return {
    id,
    ann: await memberOf(id, 'Ann', founder),
    bea: await memberOf(id, 'Bea'),
    cal: await memberOf(id, 'Cal'),
  };
}

it('lists what is within the radius, nearest first, at rounded coordinates', async () => {
  const family = await server.createFamily();
  const centre = { lat: 57.4778, lng: -4.2247 };
  const north = (km: number) => ({ ...centre, lat: centre.lat + km / 111.2 });
  await addGroup(family, { title: '45 north', ...north(45) });
  await addGroup(family, { title: '18 east', ...centre, lng: centre.lng + 0.3 });
  await addGroup(family, { title: 'corner', lat: centre.lat + 0.16, lng: centre.lng + 0.3 });
  const near = await addGroup(family, { title: 'near', ...centre });
  const over = await addGroup(family, {
    title: 'over',
    ...centre,
    kind: 'event',
    startsAt: '2100-01-01T10:00:00Z',
  });
  await server.db.group.update({
    where: { id: over.id },
    data: { startsAt: new Date('2020-01-01') },
  });

  const titles = async (radiusKm?: number) =>
    (await family.api.call(community.searchGroups, { query: { ...centre, radiusKm } })).groups.map(
      ({ title }) => title,
    );
  expect(await titles(5)).toEqual(['near']);
  expect(await titles()).toEqual(['near', '18 east']);
  expect(await titles(50)).toEqual(['near', '18 east', 'corner', '45 north']);
  expect(
    (await family.api.try(community.searchGroups, { query: { ...centre, radiusKm: 51 } })).status,
  ).toBe(400);
  expect(await server.db.group.findUnique({ where: { id: near.id } })).toMatchObject({
    lat: 57.48,
    lng: -4.22,
  });
});

it('keeps a thread from strangers, children, leavers and ended sessions', async () => {
  const { id, ann, bea, cal } = await groupOfThree();
  const stranger = await server.createFamily();
  const outside = await connectChat(server.url, stranger.token);
  expect((await outside.join(id)).error.code).toBe('not_found');
  expect((await outside.say(id, 'Hello?')).error.code).toBe('not_found');
  expect((await stranger.api.try(community.listMessages, { params: { id } })).status).toBe(404);
  expect(
    (await stranger.api.try(community.openDirectThread, { body: { userId: bea.user.id } })).status,
  ).toBe(404);
  await expect(connectChat(server.url)).rejects.toThrow('Sign in');
  await expect(connectChat(server.url, (await server.signInChild(ann)).token)).rejects.toThrow(
    'for parents',
  );

  await bea.api.call(community.leaveGroup, { params: { id } });
  await cal.api.call(signOut);
  await ann.say(id, 'Members only');
  await waitFor(() => ann.heard().length);
  // Their replies come after anything that was sent to them.
  expect((await bea.join(id)).error.code).toBe('not_found');
  expect((await cal.join(id)).error.code).toBe('session_expired');
  expect([...bea.heard(), ...cal.heard(), ...outside.heard()]).toEqual([]);
});

it('stores a repeated message once, in order, and pages what was missed', async () => {
  const { id, ann, bea } = await groupOfThree();
  const messageId = randomUUID();
  const [first] = await Promise.all([
    ann.say(id, 'one', messageId),
    ann.say(id, 'one', messageId),
    ann.say(id, 'two'),
    ann.say(id, 'three'),
  ]);
  expect(await bea.history()).toEqual(['one', 'two', 'three']);
  expect(await bea.history({ after: first.message.seq })).toEqual(['two', 'three']);
  expect((await ann.say(id, { not: 'text' })).error.message).toContain('must be text');
  await server.lapse(ann);
  expect((await ann.say(id, 'four')).error.code).toBe('lapsed');
});

it('hides a blocked parent, live and in history, until the block is undone', async () => {
  const { id, ann, bea, cal } = await groupOfThree();
  const direct = await bea.api.call(community.openDirectThread, { body: { userId: cal.user.id } });
  await bea.say(direct.id, 'privately');
  await cal.socket.emitWithAck('user:block', { userId: bea.user.id });
  await bea.say(id, 'rude');
  await waitFor(() => ann.heard().length);
  await ann.say(id, 'kind');
  await waitFor(() => cal.heard().length);
  expect([cal.heard(), await cal.history()]).toEqual([['kind'], ['kind']]);
  expect((await cal.api.call(community.listThreads)).threads.map((thread) => thread.id)).toEqual([
    id,
  ]);
  await cal.api.call(community.unblockMember, { params: { id: bea.user.id } });
  expect(await cal.history()).toEqual(['rude', 'kind']);
});

it('shows a display name, and no child, family or e-mail address, in any response', async () => {
  const { id, bea, cal } = await groupOfThree();
  const own = await addGroup(bea);
  const sent = await bea.say(id, 'Hello');
  await waitFor(() => cal.messages.length);
  const input = { params: { id }, query: LEEDS, body: { userId: bea.user.id } };
  const answering = Object.values(community).filter(
    (value: any) => value.response && value.method !== 'PUT',
  ) as any[];
  const replies: unknown[] = [own, sent, cal.messages];
  for (const endpoint of answering) {
    if (endpoint === community.listBlocks)
      await cal.api.call(community.blockMember, { params: { id: bea.user.id } });
    replies.push(await cal.api.call(endpoint, { ...input, body: endpoint.body && input.body }));
    await cal.api.call(community.unblockMember, { params: { id: bea.user.id } });
  }
  const shown = JSON.stringify(replies);
  expect(answering).toHaveLength(7);
  expect(shown).toContain('Bea');
  expect(
    ['@', 'Zuleika', '2018-11-23', bea.child.id, bea.family.id, bea.family.name].filter((secret) =>
      shown.includes(secret),
    ),
  ).toEqual([]);
});

it('lets an operator read a report and suspend the member', async () => {
  const dataDir = await makeTempFolder();
  let own = await startServerProcess(dataDir);
  const [troll, parent] = [await own.createFamily(), await own.createFamily()];
  await addGroup(troll);
  await parent.api.call(community.reportMember, {
    body: { userId: troll.user.id, reason: 'Selling \u001b[2Jthings' },
  });
  await own.stop();

  expect((await operate(dataDir, ['complaints'])).output).toMatch(
    new RegExp(`${troll.user.id}[^]*"Selling  \\[2Jthings"`),
  );
  await operate(dataDir, ['suspend', troll.user.id]);
  own = await startServerProcess(dataDir);
  try {
    expect((await own.as(troll.token).try(community.listThreads)).body.error.code).toBe(
      'suspended',
    );
    expect(await own.as(parent.token).call(community.searchGroups, { query: LEEDS })).toEqual({
      groups: [],
    });
  } finally {
    await own.stop();
  }
}, 240_000);
