import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { Environment } from '../../src/config/settings';
import { createTestFamily, TestClient, type FamilyOverrides, type TestFamily } from './client';
import { Mailbox } from './mailbox';
import { TEST_SETTINGS } from './server';

const TSX = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;

function run(entry: string, args: string[], env: Environment) {
  const script = fileURLToPath(new URL(`../../src/${entry}`, import.meta.url));
  const child = spawn(process.execPath, ['--import', TSX, script, ...args], {
    env: { ...TEST_SETTINGS, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  return { child, output: () => output };
}

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  api: TestClient;
  mail: Mailbox;
  as(token: string): TestClient;
  createFamily(overrides?: FamilyOverrides): Promise<TestFamily>;
  /** All that it has printed. */
  output(): string;
  /** Gives the exit code. The data folder is left for the next start. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** The real server as a process, on the embedded database in `dataDir` unless DATABASE_URL is given. */
export async function startServerProcess(
  dataDir: string,
  env: Environment = {},
): Promise<ServerProcess> {
  const { child, output } = run('main.ts', [], { DATA_DIR: dataDir, ...env });
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const ready = /ready at (\S+)\n/.exec(output());
      if (ready) resolve(ready[1]!);
    });
    child.on('close', () => reject(new Error(`The server exited:\n${output()}`)));
  });
  return {
    url,
    child,
    output,
    api: new TestClient(url),
    mail: new Mailbox(dataDir),
    as: (token) => new TestClient(url, token),
    createFamily: (overrides) => createTestFamily(url, overrides),
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

/** Runs `npm run operate -- <args>` on a data folder. */
export async function operate(
  dataDir: string,
  args: string[],
  env: Environment = {},
): Promise<{ code: number | null; output: string }> {
  const { child, output } = run('cli/main.ts', args, { DATA_DIR: dataDir, ...env });
  const [code] = await once(child, 'close');
  return { code, output: output() };
}
