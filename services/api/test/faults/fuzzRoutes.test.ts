// Walks the routes that the server mounts, so a new route is fuzzed without being listed.
import { CHAT_REQUESTS } from '@homeed/shared/api/community';
import type { Endpoint } from '@homeed/shared/api/endpoint';
import { CHANGE_HEADERS, pullChanges, restoreRecord } from '@homeed/shared/api/records';
import { KINDS, specOf } from '@homeed/shared/sync/kinds';
import fc from 'fast-check';
import { allRoutes } from '../../src/routes';
import { startNewEpoch } from '../../src/services/records/epoch';
import { addGroup, connectChat } from '../support/chat';
import type { CallInput, TestClient } from '../support/client';
import { seedEveryRecord } from '../support/everyRecord';
import { assignLesson } from '../support/lessons';
import { makePhoto, makeWav } from '../support/mediaFiles';
import { startTestServer, type TestServer } from '../support/server';
import { awkwardText, fuzzing, inputsFor, instant, type IdsFor } from './awkward';

let server: TestServer;
let neighbour: { userId: string; groupId: string };
let files: Buffer[];

beforeAll(async () => {
  server = await startTestServer();
  const other = await server.createFamily();
  neighbour = { userId: other.user.id, groupId: (await addGroup(other)).id };
  files = [await makePhoto({ orientation: 6 }), makeWav(0.01), Buffer.from('Title,Author\nA,B\n')];
});
afterAll(() => server.stop());

async function seedFamily() {
  const family = await server.createFamily();
  const ids = await seedEveryRecord(server, family, 'Sample');
  ids.lessons = (await assignLesson(family)).id;
  const groupId = (await addGroup(family)).id;
  const { threads } = (await family.api.request('GET', '/threads')).body;
  const byNoun = {
    ...Object.fromEntries(KINDS.map((kind) => [specOf(kind).path, [ids[kind]]])),
    child: [ids.children],
    lesson: [ids.lessons],
    user: [neighbour.userId, ids.users],
    blocks: [neighbour.userId, ids.users],
    media: [ids.media],
    group: [groupId, neighbour.groupId],
    thread: threads.map(({ id }) => id),
  };
  const anyId = fc.oneof(fc.constantFrom(...Object.values(byNoun).flat()), fc.uuid());
  /** Mostly the family's own id of the sort that the field or the path names. */
  const idsAt =
    (path: string): IdsFor =>
    (field) => {
      const hint = /^(id|key)$/.test(field)
        ? path.split('/').at(path.includes('/child/') ? 2 : 1)
        : field;
      const [, own] =
        Object.entries(byNoun).find(([noun]) => hint?.toLowerCase().includes(noun)) ?? [];
      return own ? fc.oneof({ weight: 4, arbitrary: fc.constantFrom(...own) }, anyId) : anyId;
    };
  return { family, ids, idsAt };
}

const headerText = awkwardText.map((text) => text.replace(/[^ -~]/g, ''));
const oneHeader = fc.oneof(
  fc.tuple(fc.constant(CHANGE_HEADERS.changeId), fc.uuid()),
  fc.tuple(fc.constant(CHANGE_HEADERS.queuedAt), instant),
  fc.tuple(
    fc.constantFrom(
      ...Object.values(CHANGE_HEADERS),
      'content-type',
      'content-encoding',
      'accept-encoding',
      'range',
      'if-match',
      'x-forwarded-for',
    ),
    headerText,
  ),
  fc.constantFrom(['content-encoding', 'gzip'], ['content-type', 'text/plain; charset=utf-16']),
);
const headers = fc.option(
  oneHeader.map((pair) => Object.fromEntries([pair])),
  { freq: 2, nil: {} },
);

const damagedFile = () =>
  fc
    .tuple(fc.constantFrom(...files), fc.nat(), fc.uint8Array({ maxLength: 8 }), fc.nat(3))
    .map(([file, at, bytes, cut]) => {
      const [head, tail] = [file.subarray(0, at % file.length), file.subarray(at % file.length)];
      return [file, head, Buffer.concat([head, bytes, tail]), Buffer.from(bytes)][cut];
    });

/** What a URL can carry of a value. */
const asTexts = (value: unknown): Record<string, string> =>
  Object.fromEntries(
    Object.entries(value ?? {}).map(([name, part]) => [
      name,
      Buffer.from(typeof part === 'string' ? part : (JSON.stringify(part) ?? '')).toString(
        'utf8',
        0,
        1000,
      ),
    ]),
  );

async function expectAnswered(api: TestClient, endpoint: Endpoint, input: CallInput) {
  const { status, body } = await api.try(endpoint, input);
  if (status >= 500) throw new Error(`It gave ${status}.`);
  if (status >= 400) expect(body.error.message).toMatch(/\S/);
  return status;
}

it.each(allRoutes.map(({ endpoint }) => endpoint))(
  '$method $path never fails',
  async (endpoint) => {
    const { family, idsAt } = await seedFamily();
    const api = endpoint.access === 'child' ? await server.signInChild(family) : family.api;
    const inputs = (part: 'params' | 'query' | 'body') =>
      inputsFor(endpoint[part], idsAt(endpoint.path));
    const calls = fc.record({
      params: inputs('params').map(asTexts),
      query: inputs('query').map(asTexts),
      body: endpoint.maxUploadBytes ? damagedFile() : inputs('body'),
      headers,
    });
    const hashesPassword = /^\/(auth|families$|invites\/accept|child\/login)/.test(endpoint.path);
    const runs = !hashesPassword && (endpoint.body || endpoint.maxUploadBytes) ? 50 : 10;
    const answered = async (input: CallInput) => void (await expectAnswered(api, endpoint, input));
    await fc.assert(fc.asyncProperty(calls, answered), fuzzing(runs));

    // What was stored must still be something that a phone can read.
    const { status, body } = await family.api.try(pullChanges);
    if (status !== 401) pullChanges.response.parse(body);
    expect({}).not.toHaveProperty('approved');
  },
);

it.each(KINDS)('a restored server takes or refuses any copy of %s', async (kind) => {
  const { family, idsAt } = await seedFamily();
  await startNewEpoch(server.db, family.family.id);
  const records = inputsFor(specOf(kind).schema, idsAt(`/${specOf(kind).path}`));
  const answered = async (record: object, version: number) => {
    const body = { kind, record: { ...record, version } };
    await expectAnswered(family.api, restoreRecord, { body });
  };
  await fc.assert(
    fc.asyncProperty(records, fc.constantFrom(1, 999, 2 ** 31 - 1), answered),
    fuzzing(30),
  );
  await family.api.call(pullChanges);
});

it.each(Object.entries(CHAT_REQUESTS))('the chat event %s never fails', async (event, schema) => {
  const { family, idsAt } = await seedFamily();
  const { socket } = await connectChat(server.url, family.token);
  const answered = async (input: unknown) => {
    const reply = await socket.timeout(30_000).emitWithAck(event, input);
    expect(reply.error?.code).not.toBe('server_error');
  };
  await fc
    .assert(fc.asyncProperty(inputsFor(schema, idsAt('')), answered), fuzzing(60))
    .finally(() => socket.close());
});

it.each([
  '/isbn/%',
  '/isbn/%ED%A0%80',
  '/sync?since=a&since=b',
  '/sync?since[x]=1',
  '/%00',
  '/media/%00',
])('the address %s does not fail', async (path) => {
  const { api } = await server.createFamily();
  expect((await api.request('GET', path)).status).toBeLessThan(500);
});
