// Installs the last commit outside the checkout, from `npm pack`'s tarball and from a git URL, and
// does the main job on each. Needs the registry and espeak-ng. An argument chooses one way.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { createReport } from '@homeed/shared/api/reports';
import { speak } from '../services/ai/test/support/media';
import { createTestFamily } from '../services/api/test/support/client';
import { waitFor } from '../services/api/test/support/waitFor';
import { editMoment, upload, writeUp } from '../services/api/test/support/writeUps';
import { ROOT } from './lib/freshness.js';

const NPX = ['--no', '--', 'home-education-record'];
const scratch = mkdtempSync(join(tmpdir(), 'homeed-package-'));
// The operator's own settings must not point this check at their real data.
const env = { PATH: process.env.PATH, HOME: process.env.HOME, PORT: '0' };

const run = (cwd: string, command: string, args: string[], settings = process.env): string =>
  execFileSync(command, args, { cwd, env: settings, encoding: 'utf8', stdio: [0, 'pipe', 2] });

const SOURCES: Record<string, () => string> = {
  tarball() {
    run(scratch, 'git', ['clone', '--quiet', ROOT, 'clone']);
    const name = run(join(scratch, 'clone'), 'npm', ['pack', '--silent', '--pack-destination=..']);
    rmSync(join(scratch, 'clone'), { recursive: true });
    return join(scratch, name.trim());
  },
  git: () => `git+${pathToFileURL(ROOT).href}`,
};

/** Gives the new parent's e-mail address. */
async function doTheMainJob(url: string): Promise<string> {
  const family = await createTestFamily(url);
  const page = await (await fetch(url, { headers: { accept: 'text/html' } })).text();
  const script = await fetch(new URL(/<script src="(.+?)"/.exec(page)![1]!, url));
  assert.match(script.headers.get('content-type') ?? '', /javascript/);
  await script.arrayBuffer();

  const capturedAt = '2025-03-04T10:00:00.000Z';
  const typed = await writeUp(family, { capturedAt, text: 'Ada added fractions with pizza.' });
  assert.equal(typed.subjects[0]?.subject, 'maths');
  assert.match(typed.narrative ?? '', /fractions/);
  await editMoment(family, typed.id, { approved: true });

  const recording = readFileSync(speak(scratch, 'Today we counted the coins.'));
  const mediaKey = await upload(family, recording);
  assert.match((await writeUp(family, { kind: 'voice', mediaKey })).transcript ?? '', /counted/);

  const { pdfKey } = await family.api.call(createReport, {
    body: { childId: family.child.id, periodStart: '2025-03-01', periodEnd: '2025-03-31' },
  });
  const { bytes } = await family.api.request('GET', `/media/${pdfKey}`);
  assert.equal(bytes.toString('latin1', 0, 5), '%PDF-');
  return family.email;
}

async function check(folder: string, source: string): Promise<void> {
  mkdirSync(folder);
  writeFileSync(join(folder, 'package.json'), '{}');
  run(folder, 'npm', ['install', source]);

  // In a process group of its own, so that stopping npx stops the server.
  const server = spawn('npx', NPX, { cwd: folder, env, detached: true, stdio: [0, 'pipe', 2] });
  const closed = once(server, 'close');
  let output = '';
  server.stdout!.on('data', (text) => (output += text));
  let email: string;
  try {
    email = await doTheMainJob(await waitFor(() => /ready at (\S+)\n/.exec(output)?.[1]));
  } finally {
    if (server.exitCode === null) process.kill(-server.pid!, 'SIGTERM');
    await closed;
  }
  assert.ok(existsSync(join(folder, 'data/database')), 'The data is outside the package.');
  // Fails for an address that the database does not hold.
  run(folder, 'npx', [...NPX, 'subscription', email, 'active'], env);
}

try {
  for (const way of process.argv[2] ? [process.argv[2]] : Object.keys(SOURCES)) {
    assert.ok(way in SOURCES, `Choose ${Object.keys(SOURCES).join(' or ')}.`);
    await check(join(scratch, way), SOURCES[way]!());
    console.log(`${way}: web app, write-up, voice note, PDF and operator's command all work`);
  }
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
