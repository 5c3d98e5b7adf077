// Plain JavaScript with no dependencies, because it runs before anything is installed.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const OFFLINE_TOOLS = {
  CHECKPOINT_DISABLE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  YARN_ENABLE_TELEMETRY: '0',
};

/**
 * A hash of the names and contents of these files and folders, given from the project's root.
 * @param {string[]} paths
 * @returns {string}
 */
export function fingerprint(paths) {
  const hash = createHash('sha256');
  const add = (path) => {
    const fullPath = join(ROOT, path);
    const stats = statSync(fullPath, { throwIfNoEntry: false });
    if (stats?.isDirectory()) {
      for (const name of readdirSync(fullPath).sort()) add(`${path}/${name}`);
    } else if (stats) {
      hash.update(`${path}:${stats.size}:`).update(readFileSync(fullPath));
    }
  };
  paths.forEach(add);
  return hash.digest('hex');
}

/**
 * @param {string} stampFile Holds the fingerprint of what the output was last made from.
 * @param {string} current
 * @returns {boolean}
 */
export function isFresh(stampFile, current) {
  return existsSync(stampFile) && readFileSync(stampFile, 'utf8') === current;
}
