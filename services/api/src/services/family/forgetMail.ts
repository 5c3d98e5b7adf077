import { existsSync } from 'node:fs';
import { readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Mailer } from '../mail';

/** Removes the letters to these addresses that a server with no SMTP wrote to its data folder. */
export async function forgetMail({ folder }: Mailer, addresses: string[]): Promise<void> {
  if (!existsSync(folder)) return;
  for (const name of (await readdir(folder)).filter((file) => file.endsWith('.txt'))) {
    const letter = await readFile(join(folder, name), 'utf8');
    if (addresses.some((address) => letter.startsWith(`To: ${address}\n`)))
      await rm(join(folder, name), { force: true });
  }
}
