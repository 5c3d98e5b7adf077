import { createRequire } from 'node:module';
import { extname } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import workerpool, { type Pool } from 'workerpool';
import { AiFailure, type FailureReason } from '../failure';

export type WorkerMethods = Record<string, (...args: never[]) => unknown>;

const tsxLoader = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;

/** One child process, started on first use and again whenever it dies or overruns. */
export class WorkerProcess<Methods extends WorkerMethods> {
  private readonly pool: Pool;
  closed = false;

  /** `script` has no extension: it is `.ts` in a checkout and `.js` once packaged. */
  constructor(
    script: URL,
    private readonly timeLimitMs = 60_000,
  ) {
    this.pool = workerpool.pool(fileURLToPath(script) + extname(import.meta.url), {
      workerType: 'process',
      maxWorkers: 1,
      forkOpts: {
        execArgv: ['--import', tsxLoader],
        // glibc otherwise keeps, for each thread, the memory that compiling a model's WASM used.
        env: { MALLOC_ARENA_MAX: '1', ...process.env },
      },
    });
  }

  async call<Name extends keyof Methods & string>(
    name: Name,
    ...args: Parameters<Methods[Name]>
  ): Promise<Awaited<ReturnType<Methods[Name]>>> {
    // The pool learns that an idle worker has died only by giving it a call, hence a second go.
    for (let attempt = 1; attempt <= 2 && !this.closed; attempt++) {
      try {
        return await this.pool.exec(name, args).timeout(this.timeLimitMs);
      } catch (error) {
        const { reason, message, name: kind } = error as Error & { reason?: FailureReason };
        if (reason) throw new AiFailure(reason, message);
        if (kind === 'TimeoutError') {
          throw new AiFailure('unavailable', `${name} took over ${this.timeLimitMs / 1000} s.`);
        }
      }
    }
    throw new AiFailure('unavailable', `The worker process stopped during ${name}.`);
  }

  async close(): Promise<void> {
    this.closed = true;
    // This rejects if the process is already dead, which is the wanted end.
    await this.pool.terminate(true).catch(() => undefined);
  }
}
