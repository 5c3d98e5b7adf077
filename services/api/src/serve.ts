import { readConfig } from './config/config';
import { describeError } from './log';
import { startServer } from './server';

/** Runs the server from the environment's settings until the process is told to stop. */
export async function serve(): Promise<void> {
  // What the server writes is for its own user alone.
  process.umask(0o077);
  const server = await startServer(readConfig());
  const { ctx } = server;

  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => void server.stop().then(() => process.exit(0)));
  }
  // Left to itself Node would print the message, which may quote a family.
  process.on('unhandledRejection', (error) =>
    ctx.log.error('A background task failed', describeError(error)),
  );
  process.on('uncaughtException', (error) => {
    ctx.log.error('The server crashed', describeError(error));
    process.exit(1);
  });

  console.log(`Home Education Record is ready at ${server.url}`);
  if (ctx.config.publicUrl) console.log(`Its public address is ${ctx.config.publicUrl}`);
  if (!ctx.config.smtp) console.log(`Mail is written to ${ctx.mail.folder}`);
}
