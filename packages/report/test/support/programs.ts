import { spawnSync } from 'node:child_process';

/** `describe` where these programs are on PATH. Without them it skips, except in CI. */
export function describeWith(...programs: string[]): jest.Describe {
  const missing = programs.filter((program) => spawnSync('which', [program]).status !== 0);
  if (missing.length === 0) return describe;
  if (process.env.CI === 'true') throw new Error(`CI needs ${missing.join(' and ')} on PATH.`);
  console.warn(`Skipping tests that need ${missing.join(' and ')}, which is not on PATH.`);
  return describe.skip;
}
