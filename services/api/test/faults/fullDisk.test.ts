import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readdirSync, rmSync, statfsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { createReport } from '@homeed/shared/api/reports';
import { today } from '@homeed/shared/days';
import type { TestFamily } from '../support/client';
import { makeWav } from '../support/mediaFiles';
import { makeTempFolder } from '../support/server';
import { startServerProcess, type ServerProcess } from '../support/serverProcess';
import { waitFor } from '../support/waitFor';
import { getMoment, logMoment, upload, writeUp } from '../support/writeUps';

const disk = makeTempFolder();
const ballast = join(disk, 'ballast');
const dataDir = join(disk, 'data');
const isMounted =
  spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=160m', 'tmpfs', disk]).status === 0;
if (!isMounted) console.warn('Skipping the full-disk tests: this user may not mount a tmpfs.');

let server: ServerProcess;
let family: TestFamily;

function fillDisk(leaving = 0) {
  const { bavail, bsize } = statfsSync(disk);
  writeFileSync(ballast, Buffer.alloc(bavail * bsize - leaving), { flag: 'a' });
}

const DISK_FULL = { status: 507, body: { error: { code: 'disk_full' } } };

afterAll(async () => {
  await server?.stop('SIGKILL');
  if (isMounted) spawnSync('umount', ['--lazy', disk]);
  rmSync(disk, { recursive: true });
});

(isMounted ? describe : describe.skip)('on a full disk that also holds the database', () => {
  beforeAll(async () => {
    server = await startServerProcess(dataDir);
    family = await server.createFamily();
  }, 180_000);
  afterEach(() => rmSync(ballast, { force: true }));

  it('keeps the last of the space for notes, by refusing uploads first', async () => {
    fillDisk(40e6);
    expect(await family.api.request('PUT', `/media/${randomUUID()}`, makeWav())).toMatchObject(
      DISK_FULL,
    );
    expect(await writeUp(family, { text: 'Counted coins' })).toMatchObject({ aiState: 'done' });
  });

  it('refuses an upload and a report, leaves no part of either, and takes them later', async () => {
    const subjects = [{ subject: 'maths' as const, confidence: 1 }];
    await logMoment(family, { narrative: 'Ada counted coins.', subjects, approved: true });
    const body = { childId: family.child.id, periodStart: today(), periodEnd: today() };
    const key = randomUUID();

    fillDisk();
    expect(await family.api.request('PUT', `/media/${key}`, makeWav())).toMatchObject(DISK_FULL);
    expect(await family.api.try(createReport, { body })).toMatchObject(DISK_FULL);
    expect(readdirSync(join(dataDir, 'media', 'incoming'))).toEqual([]);
    expect((await family.api.request('GET', `/media/${key}`)).status).toBe(404);

    rmSync(ballast);
    await upload(family, makeWav(), key);
    await family.api.call(createReport, { body });
  });

  it('refuses a save, stays up, and carries on once there is room', async () => {
    const saved: string[] = [];
    const text = 'Counted coins';
    const moment = { childIds: [family.child.id], kind: 'text', capturedAt: new Date(), text };

    fillDisk();
    const refusal = await waitFor(async () => {
      const reply = await family.api.request('PUT', `/moments/${randomUUID()}`, moment);
      if (reply.status === 200) saved.push(reply.body.id);
      return reply.status !== 200 && reply;
    });
    expect(refusal).toMatchObject(DISK_FULL);
    // Long enough for the job queues to meet the full disk too. Even a read may need a new page.
    for (let look = 0; look < 30; look++) {
      await delay(100);
      expect([200, 507]).toContain((await family.api.request('GET', '/sync')).status);
    }

    rmSync(ballast);
    saved.push((await writeUp(family, { text })).id);
    await server.stop('SIGKILL');
    server = await startServerProcess(dataDir);
    family.api = server.as(family.token);
    for (const id of saved) {
      await waitFor(async () => (await getMoment(family, id)).aiState === 'done');
    }
  }, 180_000);
});
