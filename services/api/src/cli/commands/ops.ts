import { resolve } from 'node:path';
import { DatabaseInUseError } from '@homeed/database/folderLock';
import { readConfig } from '../../config/config';
import { backUp } from '../../services/backups/backUp';
import { checkBackup } from '../../services/backups/format';
import { moveToPostgres } from '../../services/backups/move';
import { restoreBackup, type RestoreOptions } from '../../services/backups/restore';
import { expireBackups, shelfOf } from '../../services/backups/shelf';
import { withContext, type OperatorCommand } from '../command';

const SERVER_IS_RUNNING =
  'The server is running, and its embedded database takes one process at a time. Started with BACKUP_DIR, it backs itself up daily. For a backup now, stop it first.';

const backup: OperatorCommand = (program) => {
  program
    .command('backup')
    .description('write a backup into BACKUP_DIR, and remove those that have expired')
    .action(async () => {
      const shelf = shelfOf(readConfig());
      if (!shelf) throw new Error('Set BACKUP_DIR to the folder that holds the backups.');
      const { path, families, files, lostFiles } = await withContext(async (ctx) => {
        // An empty backup of a mistyped DATA_DIR would pass for a good one.
        if ((await ctx.db.family.count()) === 0)
          throw new Error('This database holds no families. Check DATA_DIR and DATABASE_URL.');
        await expireBackups(shelf);
        return backUp(ctx, shelf);
      }).catch((error: unknown) => {
        throw error instanceof DatabaseInUseError ? new Error(SERVER_IS_RUNNING) : error;
      });
      console.log(`Wrote ${path}\nFamilies: ${families}. Files: ${files}.`);
      if (lostFiles > 0)
        throw new Error(
          `Files missing from the media folder, and so from the backup: ${lostFiles}.`,
        );
    });
};

const check: OperatorCommand = (program) => {
  program
    .command('check-backup')
    .description('read all of a backup, and say whether it can be restored')
    .argument('<backup>', 'one backup’s folder')
    .action(async (path: string) => {
      const { madeAt } = await checkBackup(resolve(path));
      console.log(`The backup of ${madeAt} is whole.`);
    });
};

const restore: OperatorCommand = (program) => {
  program
    .command('restore')
    .description('put a backup back, with the server stopped')
    .argument('<backup>', 'one backup’s folder')
    .option('--replace', 'replace a database that holds families, after backing it up')
    .option('--without-removals', 'go on although removed.json is lost')
    .action(async (path: string, options: RestoreOptions) => {
      const { madeAt, families, files, replaced } = await withContext((ctx) =>
        restoreBackup(ctx, resolve(path), options),
      );
      console.log(`Restored the backup of ${madeAt}.\nFamilies: ${families}. Files: ${files}.`);
      if (replaced) console.log(`What it replaced is in ${replaced}`);
    });
};

const move: OperatorCommand = (program) => {
  program
    .command('move-to-postgres')
    .description('copy the embedded database to the empty one at DATABASE_URL')
    .action(async () => {
      if (readConfig().database.kind !== 'postgres')
        throw new Error('Set DATABASE_URL to the PostgreSQL database to move to.');
      const { families, old } = await withContext(moveToPostgres);
      console.log(`Families moved: ${families}. Start the server with the same DATABASE_URL.`);
      console.log(`Once it works, delete the old database: ${old}`);
    });
};

export const commands: OperatorCommand[] = [backup, check, restore, move];
