import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../scripts/lib/freshness.js';
import { SERVER_WORKSPACES, SPEECH_MODEL_PACKAGE } from '../scripts/lib/packageContents';

const dependenciesOf = (folder: string) =>
  Object.entries(JSON.parse(readFileSync(join(ROOT, folder, 'package.json'), 'utf8')).dependencies);

test('the package depends on just what the server’s workspaces do, at the same versions', () => {
  const needed = Object.values(SERVER_WORKSPACES)
    .flatMap(dependenciesOf)
    .filter(([name]) => !(name in SERVER_WORKSPACES) && name !== SPEECH_MODEL_PACKAGE);
  const listed = (entries: unknown[][]) => [...new Set(entries.map((e) => e.join('@')))].sort();
  expect(listed(dependenciesOf('.'))).toEqual(listed(needed));
});
