import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export const GOOD_REPLY = {
  account: 'Ada looked closely at a leaf in the garden and then drew what she had seen.',
  link: 'This links to plants in science, which covers the parts of a plant, what each of them does, and what plants need in order to grow well.',
  subjects: [{ subject: 'science', confidence: 0.85 }],
};

export interface HeldRequest {
  path: string;
  headers: IncomingHttpHeaders;
  raw: string;
  body: any;
  res: ServerResponse;
  answer(content?: unknown, finishReason?: string): void;
}

/** A chat-completions server on loopback that answers only when a test tells it to. */
export async function startHeldModelServer() {
  const waiting: HeldRequest[] = [];
  const server = createServer(async (req, res) => {
    const raw = await text(req);
    waiting.push({
      path: req.url!,
      headers: req.headers,
      raw,
      body: JSON.parse(raw),
      res,
      answer(content = GOOD_REPLY, finishReason = 'stop') {
        const message = {
          content: typeof content === 'string' ? content : JSON.stringify(content),
        };
        res.end(JSON.stringify({ choices: [{ finish_reason: finishReason, message }] }));
      },
    });
    server.emit('held');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    waiting,
    async next(): Promise<HeldRequest> {
      while (waiting.length === 0) await once(server, 'held');
      return waiting.shift()!;
    },
    async stop() {
      server.closeAllConnections();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
export type HeldModelServer = Awaited<ReturnType<typeof startHeldModelServer>>;
