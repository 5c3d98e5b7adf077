import { spawnSync } from 'node:child_process';

/** `describe` where these programs are on PATH. Without them it skips, unless SKIP_NO_TESTS is set. */
export function describeWith(...programs: string[]): jest.Describe {
  const missing = programs.filter((program) => spawnSync('which', [program]).status !== 0);
  if (missing.length === 0) return describe;
  if (process.env.SKIP_NO_TESTS)
    throw new Error(`These tests need ${missing.join(' and ')} on PATH.`);
  console.warn(`Skipping tests that need ${missing.join(' and ')}, which is not on PATH.`);
  return describe.skip;
}
