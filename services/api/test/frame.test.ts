import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Request } from 'express';
import { readConfig } from '../src/config/config';
import { toRefusal } from '../src/http/errors';
import { limitByNetwork, networkOf } from '../src/http/networkLimit';
import { isTryOutRequest } from '../src/http/tryOut';
import { defineJob } from '../src/jobs/job';
import { describeError } from '../src/log';
import { makeTempFolder, startTestServer, type TestServer } from './support/server';
import { waitFor } from './support/waitFor';

const webFolder = makeTempFolder();
let server: TestServer;
beforeAll(async () => {
  writeFileSync(join(webFolder, 'index.html'), `<title>The app</title>${' '.repeat(2000)}`);
  server = await startTestServer({ WEB_DIR: webFolder, LOG_LEVEL: 'silent' });
});
afterAll(async () => {
  await server.stop();
  await rm(webFolder, { recursive: true });
});

const requestFrom = (ip: string, headers = {}, hostname = 'localhost') =>
  ({ ip, socket: { remoteAddress: ip }, hostname, headers }) as Request;

describe('settings', () => {
  it('default to a private try-out', () => {
    expect(readConfig({ PORT: '' })).toMatchObject({
      port: 3000,
      host: '127.0.0.1',
      trialDays: 7,
      tryOut: true,
      smtp: null,
      database: { kind: 'folder' },
    });
  });

  it.each([
    [{ PORT: 'eighty' }, 'PORT'],
    [{ TRIAL_DAYS: '-1' }, 'TRIAL_DAYS'],
    [{ HOST: '0.0.0.0' }, 'PUBLIC_URL'],
    [{ DATABASE_URL: 'mysql://db' }, 'DATABASE_URL'],
    [{ SMTP_URL: 'smtp://mail.example.test' }, 'MAIL_FROM'],
  ])('refuse %j by name', (env, name) => expect(() => readConfig(env)).toThrow(name));

  it('make a request a try-out only on this machine, with no proxy and no public address', () => {
    const local = requestFrom('127.0.0.1');
    expect(isTryOutRequest(readConfig({}), local)).toBe(true);
    expect(isTryOutRequest(readConfig({ PUBLIC_URL: 'https://record.example.test' }), local)).toBe(
      false,
    );
    for (const request of [
      requestFrom('192.0.2.1'),
      requestFrom('127.0.0.1', { 'x-forwarded-for': '192.0.2.1' }),
      requestFrom('127.0.0.1', {}, 'record.example.test'),
    ]) {
      expect(isTryOutRequest(readConfig({}), request)).toBe(false);
    }
  });
});

describe('refusals', () => {
  it.each(
    [
      ['{"email":', 400, 'bad_json'],
      [`{"email":${'['.repeat(50_000)}${']'.repeat(50_000)}}`, 400, 'too_deep'],
      [JSON.stringify({ email: 'x'.repeat(300_000) }), 413, 'too_large'],
      ['[]', 422, 'invalid'],
      ['', 422, 'invalid'],
    ].map(([text, status, code]) => ({ text, status, code })),
  )('$status $code', async ({ text, status, code }) => {
    const reply = await server.api.request('POST', '/auth/login', Buffer.from(String(text)));
    expect([reply.status, reply.body.error.code]).toEqual([status, code]);
  });

  it('cover unknown and malformed addresses', async () => {
    expect((await server.api.request('GET', '/nowhere')).body.error.code).toBe('not_found');
    expect((await server.api.request('GET', '/media/%E0%A4')).status).toBe(400);
  });

  it('name a full disk and a lost database, however Prisma wraps them', async () => {
    const raised = (code: string) =>
      server.db
        .$executeRawUnsafe(`DO $$ BEGIN RAISE EXCEPTION 'Ada' USING ERRCODE = '${code}'; END $$`)
        .catch(toRefusal);
    expect(await raised('53100')).toMatchObject({ status: 507, code: 'disk_full' });
    expect(await raised('57P01')).toMatchObject({ status: 503, code: 'unavailable' });
    expect(await raised('P0001')).toMatchObject({
      status: 500,
      message: expect.not.stringContaining('Ada'),
    });
    expect(toRefusal(Object.assign(new Error(), { code: 'ENOSPC' })).status).toBe(507);
    expect((await server.api.request('GET', '/health')).status).toBe(200);
  });
});

it('logs where an error came from, and none of its message', () => {
  const described = JSON.stringify(describeError(new TypeError('Ada said\n    at Granny’s house')));
  expect(described).toContain('frame.test.ts');
  expect(described).not.toMatch(/Ada said|Granny/);
});

it.each(['/', '/app/diary/today'])(
  'serves the web app at %s, confined to this server',
  async (path) => {
    const { bytes, headers } = await server.api.request('GET', path);
    expect(bytes.toString()).toContain('The app');
    expect(headers.get('content-encoding')).toMatch(/gzip|br/);
    expect(headers.get('content-security-policy')).toContain("default-src 'self'");
    expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
    expect(headers.get('cross-origin-opener-policy')).toBeNull();
  },
);

it('limits each network, but not the server’s own machine', async () => {
  const limit = { name: 'test', tries: 1, seconds: 600 };
  const attempt = (ip: string) =>
    limitByNetwork(server.ctx, requestFrom(ip), limit).then(
      () => 200,
      ({ status }) => status,
    );
  const statuses = [];
  for (const ip of ['127.0.0.1', '127.0.0.1', '192.0.2.1', '192.0.2.2', '192.0.2.1']) {
    statuses.push(await attempt(ip));
  }
  expect(statuses).toEqual([200, 200, 200, 200, 429]);
  expect(networkOf('2001:db8::1')).toBe(networkOf('2001:db8:0:0:ffff::2'));
  expect(networkOf('2001:db8::1')).not.toBe(networkOf('2001:db8:0:1::1'));
});

describe('jobs', () => {
  it('are tried again, and told which try is the last', async () => {
    const tries: boolean[] = [];
    const job = defineJob({
      name: 'failing',
      attempts: 2,
      async run(_ctx, _data, { isLast }) {
        tries.push(isLast);
        throw new Error('No luck');
      },
    });
    await server.ctx.jobs.work(job);
    await server.ctx.jobs.add(job, undefined);
    await waitFor(() => tries.length === 2);
    expect(tries).toEqual([false, true]);
  });

  it('with one key wait as one, yet run again if added while running', async () => {
    const { jobs } = server.ctx;
    const key = randomUUID();
    const runs: string[] = [];
    const job = defineJob<string>({
      name: 'keyed',
      async run(_ctx, label) {
        if (label === 'first') await jobs.add(job, 'while running', { key });
        runs.push(label);
      },
    });
    await jobs.add(job, 'first', { key });
    await jobs.add(job, 'while waiting', { key });
    await jobs.work(job);
    await waitFor(async () => (await jobs.countUnfinished(job)) === 0);
    expect(runs).toEqual(['first', 'while running']);
  });
});
