import { readConfig } from '@homeed/api/config/config';
import { WEB_BUILD_FOLDER } from '@homeed/api/config/webBuild';
import { buildWebAppIfStale } from './lib/buildWebApp';

try {
  // Read first, so that a wrong setting is reported before the wait for a build.
  if (readConfig().webBuildFolder === WEB_BUILD_FOLDER) await buildWebAppIfStale();
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}

console.log('Starting the server…');
await import('@homeed/api/main');
