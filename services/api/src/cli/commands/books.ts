import { basename } from 'node:path';
import { DatabaseInUseError } from '@homeed/database/folderLock';
import type { Context } from '../../context';
import { importCatalogue, type Tally } from '../../services/books/catalogue/importCatalogue';
import { nameEveryWaitingBook } from '../../services/books/titles';
import { withContext, type OperatorCommand } from '../command';

const PROGRESS_EVERY_MS = 5000;
const SERVER_IS_RUNNING =
  'The server is running, and its embedded database takes one process at a time. Stop the server, run this again, then start it. With DATABASE_URL set, the import can run beside the server.';

const figure = (count: number): string => count.toLocaleString('en-GB');

function summarise({ editions, authors, skipped }: Tally): string {
  const reasons = Object.entries(skipped).map(([reason, count]) => `${figure(count)} ${reason}`);
  return `${figure(editions)} editions, ${figure(authors)} authors; skipped: ${reasons.join(', ') || 'none'}`;
}

async function importFile(ctx: Context, path: string): Promise<void> {
  const name = basename(path);
  let shownAt = Date.now();
  try {
    const tally = await importCatalogue(ctx.db, path, (soFar) => {
      if (Date.now() - shownAt < PROGRESS_EVERY_MS) return;
      shownAt = Date.now();
      console.log(`${name}: ${Math.floor(soFar.share * 100)}%, ${summarise(soFar)}`);
    });
    console.log(`${name}: ${summarise(tally)}`);
    if (tally.editions + tally.authors === 0) throw new Error('It holds no usable line.');
  } catch (error) {
    console.error(`${name} was not imported in full. ${(error as Error).message}`);
    process.exitCode = 1;
  }
}

const importCatalogueCommand: OperatorCommand = (program) => {
  program
    .command('import-catalogue')
    .description('Fill the catalogue of book titles. It is safe to run again.')
    .argument(
      '<files...>',
      'Open Library editions and authors dumps, or CSV files of ISBN, title and author; plain or gzip',
    )
    .action((paths: string[]) =>
      withContext(async (ctx) => {
        for (const path of paths) await importFile(ctx, path);
        console.log(
          `Books that were waiting and now have a title: ${figure(await nameEveryWaitingBook(ctx))}`,
        );
      }).catch((error: unknown) => {
        throw error instanceof DatabaseInUseError ? new Error(SERVER_IS_RUNNING) : error;
      }),
    );
};

export const commands: OperatorCommand[] = [importCatalogueCommand];
