import { randomUUID } from 'node:crypto';
import { existsSync, rmSync } from 'node:fs';
import { createReport } from '@homeed/shared/api/reports';
import { imagesIn, pageCount, textOf } from '../../../packages/report/test/support/pdf';
import { describeWith } from '../../../packages/report/test/support/programs';
import { loadDemoFamily } from '../src/demo/demoFamily';
import type { TestFamily } from './support/client';
import { makePhoto } from './support/mediaFiles';
import { makeTempFolder, startTestServer, type TestServer } from './support/server';
import { operate, startServerProcess } from './support/serverProcess';

const SPRING = { periodStart: '2026-01-01', periodEnd: '2026-03-31' };

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function put({ api }: TestFamily, path: string, body: object, id: string = randomUUID()) {
  expect((await api.request('PUT', `/${path}/${id}`, body)).body).not.toHaveProperty('error');
  return id;
}

const log = (family: TestFamily, narrative: string, fields: object = {}) =>
  put(family, 'moments', {
    childIds: [family.child.id],
    kind: 'text',
    text: 'A note',
    capturedAt: '2026-02-10T10:00:00Z',
    narrative,
    subjects: [{ subject: 'maths', confidence: 1 }],
    approved: true,
    ...fields,
  });

const ask = ({ api, child }: TestFamily, fields: object = {}) =>
  api.request('POST', '/reports', { childId: child.id, ...SPRING, ...fields });

async function pdfOf(family: TestFamily, fields: object = {}) {
  const reply = await ask(family, fields);
  expect(reply.body).toHaveProperty('pdfKey');
  return (await family.api.request('GET', `/media/${reply.body.pdfKey}`)).bytes;
}

test.each([
  [{ periodEnd: '2025-12-31' }, 'The end date must be on or after the start date.'],
  [{ periodEnd: '2027-01-02' }, 'at most 366 days'],
  [{ periodStart: '2026-02-30' }, 'Enter a real date.'],
  [{ style: 'glossy' }, 'The style must be'],
  [{}, 'No approved evidence in this period'],
])('refuses %j', async (fields, message) => {
  const family = await server.createFamily();
  await log(family, 'Not yet approved.', { approved: false });
  const { status, body } = await ask(family, fields);
  expect([status, body.error.message]).toEqual([422, expect.stringContaining(message)]);
  expect(await server.ctx.media.list(family.family.id)).toEqual([]);
});

test('another family’s child is not found', async () => {
  const [ours, theirs] = [await server.createFamily(), await server.createFamily()];
  await log(theirs, 'Theirs.');
  expect((await ask(ours, { childId: theirs.child.id })).status).toBe(404);
});

test('a report outlasts the diary and a lapse, and its file goes when it is deleted', async () => {
  const family = await server.createFamily();
  const momentId = await log(family, 'Ada counted coins.');
  const { id, pdfKey } = (await ask(family)).body;
  const download = () => family.api.request('GET', `/media/${pdfKey}`);
  const first = await download();
  const { path } = (await server.ctx.media.find(family.family.id, pdfKey))!;
  expect(first.bytes.subarray(0, 5).toString()).toBe('%PDF-');

  await family.api.request('DELETE', `/moments/${momentId}`);
  await server.lapse(family);
  expect((await ask(family)).status).toBe(402);
  expect((await download()).bytes.equals(first.bytes)).toBe(true);

  expect((await family.api.request('DELETE', `/reports/${id}`)).status).toBe(204);
  expect([(await download()).status, existsSync(path)]).toEqual([404, false]);
});

describeWith('pdftotext')('the PDF', () => {
  test('a shared moment is in each child’s report, with no birth date, spot or photo', async () => {
    const family = await server.createFamily({ child: { dateOfBirth: '2018-07-23' } });
    const sibling = { name: 'Łucja', dateOfBirth: '2020-01-01', readingLevel: 'early' };
    const siblingId = await put(family, 'children', sibling);
    const mediaKey = randomUUID();
    await family.api.request('PUT', `/media/${mediaKey}`, await makePhoto());
    await log(family, 'They built a dam ↳ dŵr 👩🏽‍🔬', {
      childIds: [family.child.id, siblingId],
      kind: 'photo',
      mediaKey,
      lat: 51.4545,
      lng: -2.5879,
      placeName: 'Millpond',
    });
    const pdf = await pdfOf(family);
    expect(textOf(pdf)).toMatch(/Age at the time 7.*They built a dam ↳ dŵr 👩🏽‍🔬/);
    expect(textOf(pdf)).not.toMatch(/2018|51\.45|2\.58|Millpond/);
    expect(imagesIn(pdf)).toEqual([]);
    expect(textOf(await pdfOf(family, { childId: siblingId }))).toMatch(/Łucja.*They built a dam/);
  });

  test('photos are upright and small, and missing ones are passed over', async () => {
    const family = await server.createFamily();
    const [sideways, neverSent, lost] = [randomUUID(), randomUUID(), randomUUID()];
    const photo = await makePhoto({ width: 1600, height: 1200, orientation: 6 });
    for (const key of [sideways, lost]) await family.api.request('PUT', `/media/${key}`, photo);
    rmSync((await server.ctx.media.find(family.family.id, lost))!.path);
    for (const mediaKey of [sideways, neverSent, lost]) {
      await log(family, 'A painting.', { kind: 'photo', mediaKey });
    }
    const pdf = await pdfOf(family, { style: 'family' });
    expect(imagesIn(pdf)).toEqual([{ width: 480, height: 640 }]);
    expect(textOf(pdf).match(/A painting\./g)).toHaveLength(3);
  });

  test('a book read twice is in both periods, with the parent’s sections', async () => {
    const family = await server.createFamily();
    const book = { childId: family.child.id, title: 'Varjak Paw', status: 'finished' };
    await put(family, 'books', { ...book, finishedOn: '2026-03-31', howRead: 'together' });
    await put(family, 'books', { ...book, finishedOn: '2026-06-02', howRead: 'alone' });
    await put(family, 'report-profiles', { approach: 'We follow her lead.' }, family.child.id);
    await log(family, 'In spring.');
    await log(family, 'In summer.', { capturedAt: '2026-05-01T10:00:00Z' });
    const summer = { periodStart: '2026-04-01', periodEnd: '2026-06-30' };
    expect(textOf(await pdfOf(family))).toMatch(/her lead.*Varjak Paw.*Read together.*31 Mar 2026/);
    expect(textOf(await pdfOf(family, summer))).toMatch(/Varjak Paw.*Read alone.*2 Jun 2026/);
  });

  test('the demo family’s year fits 6 pages, and lists activities only when asked', async () => {
    const demo = await loadDemoFamily(server.ctx, { pictures: 2 });
    const api = server.as(demo.token);
    const make = async (activities: boolean) => {
      const body = { childId: demo.childId, ...demo.period, activities };
      const { pdfKey } = await api.call(createReport, { body });
      return (await api.request('GET', `/media/${pdfKey}`)).bytes;
    };
    const plain = await make(false);
    expect(textOf(plain)).toMatch(/168 moments.*15 books finished/);
    expect(textOf(plain)).not.toContain('Swimming lesson');
    expect(pageCount(plain)).toBeLessThanOrEqual(6);
    expect(textOf(await make(true))).toMatch(/Regular activities.*Swimming lesson.*Every Tuesday/);
  });

  test('periods keep to UK days on a server in New Zealand, where the demo signs in', async () => {
    const dataDir = makeTempFolder();
    const { output } = await operate(dataDir, ['demo']);
    const [, email, password] = /E-mail: +(\S+)\s+Password: (\S+)/.exec(output) ?? [];
    const abroad = await startServerProcess(dataDir, { TZ: 'Pacific/Auckland' });
    try {
      const signedIn = await abroad.api.request('POST', '/auth/login', { email, password });
      expect(signedIn.body.children).toHaveLength(2);

      const family = await abroad.createFamily();
      const moments = {
        BeforeLeapDay: '2024-02-28T23:59:00Z',
        LeapDayStart: '2024-02-29T00:00:00Z',
        SpringEnd: '2024-03-31T22:59:00Z',
        SummerStart: '2024-03-31T23:00:00Z',
        AutumnEnd: '2024-10-27T23:59:00Z',
        AfterAutumn: '2024-10-28T00:00:00Z',
      };
      for (const [name, capturedAt] of Object.entries(moments)) {
        await log(family, name, { capturedAt });
      }
      const within = async (periodStart: string, periodEnd: string) => {
        const text = textOf(await pdfOf(family, { periodStart, periodEnd }));
        return Object.keys(moments).filter((name) => text.includes(name));
      };
      expect(await within('2024-02-29', '2024-03-31')).toEqual(['LeapDayStart', 'SpringEnd']);
      expect(await within('2024-04-01', '2024-10-27')).toEqual(['SummerStart', 'AutumnEnd']);
      expect(await within('2024-01-01', '2024-12-31')).toHaveLength(6);
    } finally {
      await abroad.stop();
      rmSync(dataDir, { recursive: true });
    }
  });
});
