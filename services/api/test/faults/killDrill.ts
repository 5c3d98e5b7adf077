import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { exportFamily } from '@homeed/shared/api/family';
import { pullChanges } from '@homeed/shared/api/records';
import { createReport } from '@homeed/shared/api/reports';
import { today } from '@homeed/shared/days';
import type { TestFamily } from '../support/client';
import { makePhoto, makeWav } from '../support/mediaFiles';
import { descendantsOf, stillRunning } from '../support/processes';
import { makeTempFolder } from '../support/server';
import { startServerProcess, type ServerProcess } from '../support/serverProcess';
import { waitFor } from '../support/waitFor';
import { logMoment, upload, writtenUp } from '../support/writeUps';
import { unzip } from '../support/zip';

const ACTIVITIES = ['uploads', 'write-ups', 'reports', 'exports'] as const;
type Activity = (typeof ACTIVITIES)[number];

/** One family's traffic up to a kill, and what the server acknowledged of it. */
class Round {
  readonly sent = new Map<string, Buffer>();
  readonly files: string[] = [];
  readonly notes = new Map<string, string>();
  readonly reports: string[] = [];
  readonly finished = new Set<Activity>();

  constructor(private family: TestFamily) {}

  readonly work: Record<Activity, () => Promise<void>> = {
    uploads: async () => {
      const key = randomUUID();
      const isPhoto = this.sent.size % 8 === 0;
      const bytes = isPhoto ? await makePhoto() : makeWav(10).fill(key, 44);
      this.sent.set(key, bytes);
      this.files.push(await upload(this.family, bytes, key));
      if (isPhoto && this.files.length === 1) await this.note({ kind: 'photo', mediaKey: key });
      await delay(40);
    },
    'write-ups': async () => {
      const ids = await Promise.all([this.note(), this.note(), this.note()]);
      await writtenUp(this.family, ids[0]);
    },
    reports: async () => {
      const body = { childId: this.family.child.id, periodStart: today(), periodEnd: today() };
      this.reports.push((await this.family.api.call(createReport, { body })).id);
    },
    exports: async () => {
      const { status, bytes } = await this.family.api.try(exportFamily);
      assert.equal(status, 200);
      JSON.parse((await unzip(bytes))['record.json']!.toString());
    },
  };

  async note(fields = {}): Promise<string> {
    const text = `Counted ${this.notes.size + 2} coins and added them up`;
    const { id } = await logMoment(this.family, { text, ...fields });
    this.notes.set(id, text);
    return id;
  }

  private records() {
    return this.family.api.call(pullChanges).then(({ changes }) => changes);
  }

  /** Everything acknowledged is there, and every file, acknowledged or not, is whole. */
  async check(server: ServerProcess, dataDir: string): Promise<void> {
    this.family = { ...this.family, api: server.as(this.family.token) };
    const { moments, reports } = await this.records();
    for (const [id, text] of this.notes) {
      assert.equal(moments.find((moment) => moment.id === id)?.text, text, 'A moment was lost.');
    }
    for (const id of this.reports) {
      assert.ok(
        reports.some((report) => report.id === id),
        'A report was lost.',
      );
    }
    const isWhole = (key: string, bytes: Buffer) =>
      this.sent.get(key)?.equals(bytes) ?? /^%PDF-[^]*%%EOF\s*$/.test(bytes.toString('latin1'));
    for (const key of [...this.files, ...reports.map(({ pdfKey }) => pdfKey)]) {
      const { bytes } = await this.family.api.request('GET', `/media/${key}`);
      assert.ok(isWhole(key, bytes), 'A file was lost or damaged.');
    }
    // As a phone does with an upload that got no answer.
    for (const [key, bytes] of [...this.sent].slice(-1)) await upload(this.family, bytes, key);
    const folder = join(dataDir, 'media', this.family.family.id);
    for (const key of readdirSync(folder)) {
      assert.ok(isWhole(key, readFileSync(join(folder, key))), 'A file is half-written.');
    }
  }

  async awaitWriteUps(): Promise<void> {
    const states = await waitFor(async () => {
      const found = (await this.records()).moments.map(({ aiState }) => aiState);
      return !found.includes('pending') && !found.includes('processing') && found;
    }, 180_000);
    assert.ok(!states.includes('failed'), 'A kill failed a write-up.');
  }
}

/** Keeps all four activities going, and kills the server `waitMs` after `during` first succeeds. */
async function interrupt(server: ServerProcess, round: Round, during: Activity, waitMs: number) {
  let isKilled = false;
  const traffic = Promise.all(
    ACTIVITIES.map(async (activity) => {
      try {
        for (; !isKilled; round.finished.add(activity)) await round.work[activity]();
      } catch (error) {
        if (!isKilled) throw error;
      }
    }),
  );
  const due = waitFor(() => (round.finished.has(during) && round.sent.size > 0) || isKilled);
  try {
    await Promise.race([traffic, due.then(() => delay(waitMs))]);
  } finally {
    isKilled = true;
  }
  const workers = descendantsOf(server.child.pid!);
  await server.stop('SIGKILL');
  await traffic;
  return workers;
}

/** Kills a busy server `kills` times on one data folder. It throws if anything is amiss afterwards. */
export async function runKillDrill(kills: number, onChecked?: (kills: number) => void) {
  const dataDir = makeTempFolder();
  const rounds: Round[] = [];
  let workers = 0;
  const activityAt = (kill: number) => ACTIVITIES[kill % ACTIVITIES.length]!;
  // The models take seconds to load, so they run only where a kill is aimed at them.
  const start = (kill: number) =>
    startServerProcess(dataDir, {
      AI_PROVIDER: activityAt(kill) === 'write-ups' ? 'built-in' : 'canned',
    });
  let server = await start(0);
  try {
    for (let kill = 0; kill < kills; kill++) {
      const round = new Round(await server.createFamily());
      rounds.push(round);
      const subjects = [{ subject: 'maths', confidence: 1 }];
      await round.note({ narrative: 'Ada counted coins.', subjects, approved: true });

      const left = await interrupt(server, round, activityAt(kill), (kill * 137) % 400);
      workers += left.length;
      server = await start(kill + 1);
      await waitFor(() => stillRunning(left).length === 0);
      await round.check(server, dataDir);
      onChecked?.(kill + 1);
    }
    for (const round of rounds) {
      await round.check(server, dataDir);
      await round.awaitWriteUps();
    }
  } finally {
    await server.stop();
    await rm(dataDir, { recursive: true, force: true });
  }
  const total = (count: (round: Round) => number) =>
    rounds.reduce((sum, one) => sum + count(one), 0);
  return {
    workers,
    moments: total(({ notes }) => notes.size),
    files: total(({ files }) => files.length),
    reports: total(({ reports }) => reports.length),
  };
}
