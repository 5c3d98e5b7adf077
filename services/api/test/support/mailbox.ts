import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Mail } from '../../src/services/mail';
import { waitFor } from './waitFor';

/** The mail that a server with no SMTP has written to its data folder. */
export class Mailbox {
  private readonly taken = new Set<string>();

  constructor(private readonly dataDir: string) {}

  /** Oldest first. */
  all(to: string): (Mail & { file: string })[] {
    const folder = join(this.dataDir, 'mail');
    return (existsSync(folder) ? readdirSync(folder) : [])
      .filter((file) => file.endsWith('.txt'))
      .sort()
      .map((file) => {
        const content = readFileSync(join(folder, file), 'utf8');
        const [, to = '', subject = '', text = ''] =
          /^To: (.*?)\nSubject: (.*?)\n\n(.*)$/s.exec(content) ?? [];
        return { file, to, subject, text };
      })
      .filter((mail) => mail.to === to);
  }

  /** Waits for a mail that this has not returned before. */
  async next(to: string, subject = /./): Promise<Mail> {
    const mail = await waitFor(() =>
      this.all(to).find((mail) => !this.taken.has(mail.file) && subject.test(mail.subject)),
    );
    this.taken.add(mail.file);
    return mail;
  }
}
