import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import { isLoopback, type Config } from '../config/config';

/** Plain text only, so that people's words stay words. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Where mail is written when there is no SMTP server. */
  folder: string;
  send(mail: Mail): Promise<void>;
}

const SMTP_TIMEOUT_MS = 15_000;

async function writeToFolder(folder: string, { to, subject, text }: Mail): Promise<void> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const file = join(folder, `${new Date().toISOString().replaceAll(':', '')}-${randomUUID()}`);
  const content = `To: ${to}\nSubject: ${subject.replace(/\s+/g, ' ')}\n\n${text}\n`;
  await writeFile(`${file}.part`, content, { mode: 0o600 });
  await rename(`${file}.part`, `${file}.txt`);
}

export function createMailer({ smtp, dataDir }: Config): Mailer {
  const folder = join(dataDir, 'mail');
  if (!smtp) return { folder, send: (mail) => writeToFolder(folder, mail) };

  const url = new URL(smtp.url);
  // Sign-in links and the SMTP password never cross a network unencrypted.
  if (!isLoopback(url.hostname)) url.searchParams.set('requireTLS', 'true');
  for (const timeout of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(timeout, String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(url.href, { from: smtp.from });
  return { folder, send: async (mail) => void (await transport.sendMail(mail)) };
}
