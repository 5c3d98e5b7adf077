import { createRequire } from 'node:module';
import { extname } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import workerpool, { type Pool } from 'workerpool';
import type { ReportInput } from './input';

const TIME_LIMIT_MS = 120_000;
/** The worker keeps the memory that its largest report needed, so an unused one is let go. */
const IDLE_MS = 300_000;

// `.ts` in a checkout, and `.js` once packaged.
const WORKER = fileURLToPath(new URL(`./worker${extname(import.meta.url)}`, import.meta.url));
const TSX_LOADER = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;

/** Makes PDFs one at a time in a child process, which is started when first needed. */
export class Press {
  private pool: Pool | undefined;
  private idleTimer: NodeJS.Timeout | undefined;
  private waiting = 0;

  async print(input: ReportInput): Promise<Buffer> {
    clearTimeout(this.idleTimer);
    const pool = (this.pool ??= workerpool.pool(WORKER, {
      workerType: 'process',
      maxWorkers: 1,
      forkOpts: { execArgv: ['--import', TSX_LOADER], serialization: 'advanced' },
    }));
    const typeset = async (): Promise<Buffer> =>
      pool.exec('typeset', [input]).timeout(TIME_LIMIT_MS);
    this.waiting += 1;
    try {
      return await typeset().catch((error: Error) => {
        // The pool learns that an idle worker has died only by giving it work, hence a second go.
        if (error.name === 'TimeoutError' || pool !== this.pool) throw error;
        return typeset();
      });
    } finally {
      this.waiting -= 1;
      if (this.waiting === 0) this.idleTimer = setTimeout(() => this.close(), IDLE_MS).unref();
    }
  }

  async close(): Promise<void> {
    clearTimeout(this.idleTimer);
    const pool = this.pool;
    this.pool = undefined;
    // This rejects if the process is already dead, which is the wanted end.
    await pool?.terminate(true).catch(() => undefined);
  }
}
