import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import type { Config } from './config/config';
import { openContext, type Context } from './context';
import { allHooks } from './hooks';
import type { StopHook } from './hooks/hook';
import { createApp } from './http/app';
import { allJobs } from './jobs';
import { allRoutes } from './routes';

export interface RunningServer {
  /** The address that it listens on. */
  url: string;
  ctx: Context;
  /** Lets requests and jobs in progress finish, for a few seconds, then closes everything. */
  stop(): Promise<void>;
}

const FINISH_WITHIN_MS = 5_000;
// Longer than a proxy or phone keeps an idle connection, so that it is never we who drop one in use.
const KEEP_ALIVE_MS = 75_000;

async function listen(http: Server, { host, port }: Config): Promise<string> {
  try {
    await once(http.listen(port, host), 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${port} is in use. Stop what is using it, or set PORT to another.`);
  }
  return `http://${isIPv6(host) ? `[${host}]` : host}:${(http.address() as AddressInfo).port}`;
}

async function drain(http: Server): Promise<void> {
  const closeIdle = setInterval(() => http.closeIdleConnections(), 50);
  const closeAll = setTimeout(() => http.closeAllConnections(), FINISH_WITHIN_MS);
  await new Promise((resolve) => http.close(resolve));
  clearInterval(closeIdle);
  clearTimeout(closeAll);
}

export async function startServer(config: Config): Promise<RunningServer> {
  const ctx = await openContext(config);
  const http = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, createApp(ctx, allRoutes));
  const stopHooks: StopHook[] = [];

  let stopping: Promise<void> | undefined;
  const shutDown = async (): Promise<void> => {
    await Promise.allSettled([drain(http), ...stopHooks.map(async (stopHook) => stopHook())]);
    await ctx.close();
  };
  const stop = (): Promise<void> => (stopping ??= shutDown());

  try {
    for (const hook of allHooks) {
      const stopHook = await hook(ctx, http);
      if (stopHook) stopHooks.push(stopHook);
    }
    const url = await listen(http, config);
    ctx.baseUrl = config.publicUrl ?? url;
    await Promise.all(allJobs.map((job) => ctx.jobs.work(job)));
    return { url, ctx, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
