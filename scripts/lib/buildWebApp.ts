import { readdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { WEB_BUILD_FOLDER } from '@homeed/api/config/webBuild';
import { fingerprint, isFresh } from './freshness.js';
import { APP_FOLDER, runTool } from './tools';

const STAMP = '.built-from';
const NOT_SOURCE = /^(\..*|node_modules|dist|ios|android|test)$/;

export async function buildWebAppIfStale(): Promise<void> {
  const appSources = readdirSync(APP_FOLDER).filter((name) => !NOT_SOURCE.test(name));
  const sources = fingerprint([
    'yarn.lock',
    'packages/shared/src',
    ...appSources.map((name) => `apps/mobile/${name}`),
  ]);
  if (isFresh(join(WEB_BUILD_FOLDER, STAMP), sources)) return;

  console.log('Building the web app, which takes about a minute the first time…');
  // Built aside, so that a running server keeps the old build until the new one is whole.
  const draft = join(APP_FOLDER, '.expo', `web-${process.pid}`);
  const built = await runTool(
    'expo/bin/cli',
    ['export', '--platform', 'web', '--output-dir', draft],
    {
      cwd: APP_FOLDER,
      env: { NODE_ENV: 'production' },
    },
  );
  if (!built) throw new Error('The web app could not be built, for the reason above.');
  writeFileSync(join(draft, STAMP), sources);
  rmSync(WEB_BUILD_FOLDER, { recursive: true, force: true });
  renameSync(draft, WEB_BUILD_FOLDER);
}
