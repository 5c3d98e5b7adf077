// Builds dist/, which is what `npm pack` ships. It has the checkout's layout, with each .ts file
// turned into a .js file, so code finds its assets and workers by the same relative paths.
import { cpSync, existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join, relative, sep } from 'node:path';
import { build, type Plugin } from 'esbuild';
import { buildWebAppIfStale } from './lib/buildWebApp';
import { ROOT } from './lib/freshness.js';
import { ASSETS, SERVER_WORKSPACES, SPEECH_MODEL_PACKAGE } from './lib/packageContents';

const DIST = join(ROOT, 'dist');

function sourceFiles(workspace: string): string[] {
  const folder = join(ROOT, workspace, 'src');
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => /(?<!\.d)\.ts$/.test(name))
    .map((name) => join(folder, name));
}

/** The file that an import names, or null if it names a library. */
function ownFile(specifier: string, importer: string): string | null {
  const [scope, name, ...rest] = specifier.split('/');
  const workspace = SERVER_WORKSPACES[`${scope}/${name}`];
  if (!workspace && !specifier.startsWith('.')) return null;
  const stem = workspace
    ? join(ROOT, workspace, 'src', ...rest)
    : join(dirname(importer), specifier.replace(/\.[jt]s$/, ''));
  const file = [`${stem}.ts`, join(stem, 'index.ts')].find(existsSync);
  if (!file) throw new Error(`${specifier} is not a TypeScript file.`);
  return file;
}

/** Node needs whole relative paths, and an installed package has no workspaces. */
const importsForNode: Plugin = {
  name: 'imports-for-node',
  setup(esbuild) {
    esbuild.onResolve({ filter: /./ }, ({ kind, path, importer }) => {
      if (kind === 'entry-point') return null;
      const file = ownFile(path, importer);
      if (!file) return { path, external: true };
      const fromImporter = relative(dirname(importer), file).replaceAll(sep, '/');
      return { path: `./${fromImporter.replace(/\.ts$/, '.js')}`, external: true };
    });
  },
};

function copySpeechModel(): void {
  const from = join(ROOT, 'node_modules', SPEECH_MODEL_PACKAGE);
  const to = join(DIST, 'node_modules', SPEECH_MODEL_PACKAGE);
  for (const path of ['LICENSE', 'dist/model/tiny/quantized']) {
    cpSync(join(from, path), join(to, path), { recursive: true });
  }
  const { name, version, license, exports } = JSON.parse(
    readFileSync(join(from, 'package.json'), 'utf8'),
  );
  writeFileSync(join(to, 'package.json'), JSON.stringify({ name, version, license, exports }));
}

await buildWebAppIfStale();
rmSync(DIST, { recursive: true, force: true });
await build({
  entryPoints: Object.values(SERVER_WORKSPACES).flatMap(sourceFiles),
  outbase: ROOT,
  outdir: DIST,
  // Nothing is merged, as every import is external. Only bundling lets a plugin rewrite imports.
  bundle: true,
  plugins: [importsForNode],
  platform: 'node',
  format: 'esm',
  target: 'node20',
});
for (const path of ASSETS) cpSync(join(ROOT, path), join(DIST, path), { recursive: true });
copySpeechModel();
