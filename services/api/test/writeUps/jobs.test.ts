import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { accountOf } from '@homeed/shared/records/moment';
import { writeUpJobs } from '../../src/services/writeUps/queue';
import { startHeldModelServer } from '../../../ai/test/support/modelServer';
import { makePhoto } from '../support/mediaFiles';
import { makeTempFolder, startTestServer, type TestServer } from '../support/server';
import { startServerProcess } from '../support/serverProcess';
import { waitFor } from '../support/waitFor';
import {
  askForWriteUp,
  editMoment,
  getMoment,
  logMoment,
  upload,
  writeUp,
  writtenUp,
} from '../support/writeUps';

describe('with the canned provider', () => {
  let server: TestServer;
  beforeAll(async () => (server = await startTestServer()));
  afterAll(() => server.stop());

  test('saving a note starts its write-up', async () => {
    const moment = await writeUp(await server.createFamily(), { text: 'counted coins' });
    expect(moment).toMatchObject({
      aiState: 'done',
      narrativeBy: 'ai',
      subjectsBy: 'ai',
      subjects: [{ subject: 'maths' }],
      approved: false,
    });
    expect(accountOf(moment)).toMatch(/^Ada .*note says\.$/);
  });

  test('a photo sent before its file waits for the file', async () => {
    const family = await server.createFamily();
    const mediaKey = randomUUID();
    const { id } = await logMoment(family, { kind: 'photo', mediaKey });
    await writeUp(family, { text: 'a later note' });
    expect((await getMoment(family, id)).aiState).toBe('pending');

    await upload(family, await makePhoto(), mediaKey);
    expect(await writtenUp(family, id, 45_000)).toMatchObject({ aiState: 'done', photoText: '' });
  });

  test('a file that never comes leaves nothing pending', async () => {
    const family = await server.createFamily();
    const photo = await logMoment(family, { kind: 'photo', mediaKey: randomUUID(), text: 'a den' });
    const voice = await logMoment(family, { kind: 'voice', mediaKey: randomUUID() });
    await server.ctx.jobs.add(writeUpJobs.photo, { momentId: photo.id, hasWaited: true });
    await server.ctx.jobs.add(writeUpJobs.voice, { momentId: voice.id, hasWaited: true });
    expect((await writtenUp(family, photo.id)).aiState).toBe('done');
    expect((await writtenUp(family, voice.id)).aiState).toBe('failed');
  });

  test('asking again leaves an approved moment as it is', async () => {
    const family = await server.createFamily();
    const { id } = await writeUp(family, { text: 'counted coins' });
    const approved = await editMoment(family, id, { approved: true });
    expect((await askForWriteUp(family, id)).status).toBe(202);
    expect(await getMoment(family, id)).toEqual(approved);
  });

  test("another family's moment is not found", async () => {
    const { id } = await writeUp(await server.createFamily(), { text: 'counted coins' });
    expect((await askForWriteUp(await server.createFamily(), id)).status).toBe(404);
  });

  test('a lapsed family keeps what it queued earlier, with no write-up', async () => {
    const family = await server.createFamily();
    const queuedAt = new Date(Date.now() - 60_000).toISOString();
    await server.lapse(family);
    const id = randomUUID();
    const body = { childIds: [family.child.id], kind: 'text', text: 'maps', capturedAt: queuedAt };
    await family.api.request('PUT', `/moments/${id}`, body, { 'X-Queued-At': queuedAt });

    expect(await writtenUp(family, id)).toMatchObject({ text: 'maps', narrative: null });
    expect((await askForWriteUp(family, id)).status).toBe(402);
  });
});

test('a malformed result fails at once, and may be retried three times for each wording', async () => {
  const server = await startTestServer({ AI_PROVIDER: 'malformed' });
  try {
    const family = await server.createFamily();
    const { id, ...first } = await writeUp(family, { text: 'counted coins' });
    expect(first).toMatchObject({ aiState: 'failed', aiRetries: 0, narrative: null, subjects: [] });
    for (const aiRetries of [1, 2, 3]) {
      expect((await askForWriteUp(family, id)).status).toBe(202);
      expect(await writtenUp(family, id)).toMatchObject({ aiState: 'failed', aiRetries });
    }
    expect(await askForWriteUp(family, id)).toMatchObject({
      status: 409,
      body: { error: { code: 'retries_used' } },
    });

    await editMoment(family, id, { text: 'counted all the coins' });
    await writtenUp(family, id);
    expect((await askForWriteUp(family, id)).status).toBe(202);
  } finally {
    await server.stop();
  }
});

test('a model server with no address stops the start', async () => {
  await expect(startTestServer({ AI_PROVIDER: 'model-server' })).rejects.toThrow('AI_SERVER_URL');
});

test('a killed server finishes its queue when it starts again', async () => {
  const dataDir = makeTempFolder();
  const model = await startHeldModelServer();
  let server = await startServerProcess(dataDir, {
    AI_PROVIDER: 'model-server',
    AI_SERVER_URL: model.url,
  });
  try {
    const { token, child, api } = await server.createFamily();
    const ids: string[] = [];
    for (let n = 0; n < 7; n++) ids.push((await logMoment({ api, child }, { text: `no ${n}` })).id);
    await waitFor(() => model.waiting.length === writeUpJobs.text.concurrency);
    await server.stop('SIGKILL');

    server = await startServerProcess(dataDir);
    const family = { api: server.as(token), child };
    for (const id of ids) expect((await writtenUp(family, id)).aiState).toBe('done');
  } finally {
    await server.stop();
    await model.stop();
    await rm(dataDir, { recursive: true, force: true });
  }
}, 180_000);
