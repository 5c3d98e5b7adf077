// Installs the dependencies and generates the database client, if either is out of date.
import { execSync, spawnSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fingerprint, isFresh, OFFLINE_TOOLS, ROOT } from './lib/freshness.js';

const { engines, packageManager, workspaces } = JSON.parse(
  readFileSync(join(ROOT, 'package.json'), 'utf8'),
);

function fail(message) {
  console.error(message);
  process.exit(1);
}

function requireNode() {
  const oldest = engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(oldest, 'en', { numeric: true }) < 0) {
    fail(`This needs Node ${oldest} or later, and this is ${process.versions.node}.`);
  }
}

/** Yarn does not read npm's settings, and a machine may have only a mirror. */
function registrySettings() {
  const registry = execSync('npm config get registry', { encoding: 'utf8' }).trim();
  const { protocol, hostname } = new URL(registry);
  return {
    YARN_NPM_REGISTRY_SERVER: registry,
    ...(protocol === 'http:' && { YARN_UNSAFE_HTTP_WHITELIST: hostname }),
  };
}

function refresh({ announce, sources, stamp, command, cwd, settings = () => ({}) }) {
  const stampFile = join(ROOT, stamp);
  if (isFresh(stampFile, fingerprint(sources))) return;
  console.log(`${announce}…`);
  const { status } = spawnSync(command, {
    cwd: join(ROOT, cwd),
    env: { ...OFFLINE_TOOLS, ...settings(), ...process.env },
    shell: true,
    stdio: 'inherit',
  });
  if (status !== 0)
    fail(`${announce} failed, for the reason above. Run the command again to retry.`);
  writeFileSync(stampFile, fingerprint(sources));
}

const manifests = workspaces
  .map((pattern) => pattern.replace('/*', ''))
  .flatMap((folder) =>
    readdirSync(join(ROOT, folder)).map((name) => `${folder}/${name}/package.json`),
  );

requireNode();
refresh({
  announce: 'Installing dependencies',
  sources: ['package.json', 'yarn.lock', '.yarnrc.yml', ...manifests],
  stamp: 'node_modules/.installed-from',
  command: `npx --yes -p @yarnpkg/cli-dist@${packageManager.split('@')[1]} yarn install`,
  cwd: '.',
  settings: registrySettings,
});
refresh({
  announce: 'Generating the database client',
  sources: ['packages/database/prisma/schema', 'packages/database/package.json'],
  stamp: 'packages/database/src/generated/.generated-from',
  command: 'node ../../node_modules/prisma/build/index.js generate',
  cwd: 'packages/database',
});
