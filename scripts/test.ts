// With no arguments, runs every test. Arguments go to the root Jest, and the app's is skipped.
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildWebAppIfStale } from './lib/buildWebApp';
import { ROOT } from './lib/freshness.js';
import { APP_FOLDER, runTool } from './lib/tools';

interface Tally {
  passed: number;
  failed: number;
}

// Each worker may hold a database, models and a browser.
const MAX_WORKERS = 3;

async function runJest(cwd: string, args: string[], env?: Record<string, string>): Promise<Tally> {
  const scratch = mkdtempSync(join(tmpdir(), 'homeed-results-'));
  const resultsFile = join(scratch, 'results.json');
  const choosesWorkers = args.some((arg) => /^(--runInBand|--maxWorkers|-i$|-w)/.test(arg));
  const workers = choosesWorkers
    ? []
    : [`--maxWorkers=${Math.min(availableParallelism(), MAX_WORKERS)}`];
  const succeeded = await runTool(
    'jest/bin/jest',
    [...workers, '--json', `--outputFile=${resultsFile}`, ...args],
    { cwd, env },
  );
  const {
    numPassedTests = 0,
    numFailedTests = 0,
    numRuntimeErrorTestSuites = 0,
  } = existsSync(resultsFile) ? JSON.parse(readFileSync(resultsFile, 'utf8')) : {};
  rmSync(scratch, { recursive: true });
  // A file that would not load, or a Jest that crashed, has no failed test to count.
  const failed = Math.max(numFailedTests + numRuntimeErrorTestSuites, succeeded ? 0 : 1);
  return { passed: numPassedTests, failed };
}

const args = process.argv.slice(2);
const leavesOutBrowserTests =
  !args.some((arg) => arg.includes('e2e')) &&
  args.some((arg) => /^(--selectProjects|services\/|packages\/)/.test(arg));
const tallies: Tally[] = [];

if (!leavesOutBrowserTests) {
  await buildWebAppIfStale().catch((error: Error) => {
    console.error(error.message);
    tallies.push({ passed: 0, failed: 1 });
  });
}
const NODE_OPTIONS = `${process.env.NODE_OPTIONS ?? ''} --experimental-vm-modules --disable-warning=ExperimentalWarning`;
tallies.push(await runJest(ROOT, args, { NODE_OPTIONS }));
if (args.length === 0) tallies.push(await runJest(APP_FOLDER, []));

const total = (count: keyof Tally): number => tallies.reduce((sum, tally) => sum + tally[count], 0);
console.log(`\n${total('passed')} passed, ${total('failed')} failed`);
process.exitCode = total('failed') === 0 ? 0 : 1;
