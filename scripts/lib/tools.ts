import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { OFFLINE_TOOLS, ROOT } from './freshness.js';

export const APP_FOLDER = join(ROOT, 'apps/mobile');

interface RunOptions {
  cwd: string;
  env?: Record<string, string>;
}

/** Runs a package's command-line script on this Node, in this terminal. True if it succeeded. */
export async function runTool(
  script: string,
  args: string[],
  { cwd, env }: RunOptions,
): Promise<boolean> {
  const path = createRequire(join(cwd, 'package.json')).resolve(script);
  const tool = spawn(process.execPath, [path, ...args], {
    cwd,
    env: { ...process.env, ...OFFLINE_TOOLS, ...env },
    stdio: 'inherit',
  });
  const stopWithUs = (signal: NodeJS.Signals): void => {
    tool.kill(signal);
    process.exit(1);
  };
  process.on('SIGTERM', stopWithUs);
  const [code] = await once(tool, 'exit');
  process.off('SIGTERM', stopWithUs);
  return code === 0;
}
