import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

const WIDTH = 32;
const ALIGNMENT = 32;
const TYPE = { uint32: 4, int32: 5, float32: 6, bool: 7, string: 8, array: 9 };

const u32 = (value: number) => Buffer.from(Uint32Array.of(value).buffer);
const u64 = (value: number) => Buffer.from(BigUint64Array.of(BigInt(value)).buffer);
const f32 = (value: number) => Buffer.from(Float32Array.of(value).buffer);
const str = (text: string) => Buffer.concat([u64(Buffer.byteLength(text)), Buffer.from(text)]);
const entry = (key: string, type: number, ...value: Buffer[]) =>
  Buffer.concat([str(key), u32(type), ...value]);
const list = (key: string, type: number, items: Buffer[]) =>
  entry(key, TYPE.array, u32(type), u64(items.length), ...items);

/** A one-layer Llama with random weights and a vocabulary of ASCII bytes, in GGUF version 3. */
function tinyModel(): Buffer {
  const hex = (byte: number) => byte.toString(16).toUpperCase().padStart(2, '0');
  const tokens = [
    '<unk>',
    '<s>',
    '</s>',
    '▁',
    ...Array.from({ length: 128 }, (_, n) => `<0x${hex(n)}>`),
  ];
  const sizes = {
    context_length: 16_384,
    embedding_length: WIDTH,
    block_count: 1,
    feed_forward_length: WIDTH,
    'attention.head_count': 1,
  };
  const metadata = [
    entry('general.architecture', TYPE.string, str('llama')),
    ...Object.entries(sizes).map(([key, size]) => entry(`llama.${key}`, TYPE.uint32, u32(size))),
    entry('llama.attention.layer_norm_rms_epsilon', TYPE.float32, f32(1e-5)),
    entry('tokenizer.ggml.model', TYPE.string, str('llama')),
    entry('tokenizer.ggml.add_space_prefix', TYPE.bool, Buffer.of(0)),
    list('tokenizer.ggml.tokens', TYPE.string, tokens.map(str)),
    list(
      'tokenizer.ggml.scores',
      TYPE.float32,
      tokens.map(() => f32(0)),
    ),
    list(
      'tokenizer.ggml.token_type',
      TYPE.int32,
      tokens.map((_, n) => u32([2, 3, 3, 1][n] ?? 6)),
    ),
  ];

  const square = ['attn_q', 'attn_k', 'attn_v', 'attn_output', 'ffn_gate', 'ffn_up', 'ffn_down'];
  const shapes: Record<string, number[]> = {
    token_embd: [WIDTH, tokens.length],
    output: [WIDTH, tokens.length],
    output_norm: [WIDTH],
    'blk.0.attn_norm': [WIDTH],
    'blk.0.ffn_norm': [WIDTH],
    ...Object.fromEntries(square.map((name) => [`blk.0.${name}`, [WIDTH, WIDTH]])),
  };
  let weights = 0;
  const tensors = Object.entries(shapes).map(([name, shape]) => {
    const info = [
      str(`${name}.weight`),
      u32(shape.length),
      ...shape.map(u64),
      u32(0),
      u64(weights * 4),
    ];
    weights += shape.reduce((product, size) => product * size);
    return Buffer.concat(info);
  });

  const counts = [u32(3), u64(tensors.length), u64(metadata.length)];
  const header = Buffer.concat([Buffer.from('GGUF'), ...counts, ...metadata, ...tensors]);
  const values = Float32Array.from({ length: weights }, (_, n) => (Math.sin(n * n) * 1e4) % 0.1);
  const padding = Buffer.alloc((ALIGNMENT - (header.length % ALIGNMENT)) % ALIGNMENT);
  return Buffer.concat([header, padding, Buffer.from(values.buffer)]);
}

async function freePort(): Promise<number> {
  const probe = createServer();
  await once(probe.listen(0, '127.0.0.1'), 'listening');
  const { port } = probe.address() as AddressInfo;
  await new Promise((resolve) => probe.close(resolve));
  return port;
}

/** A real llama-server on loopback. Its model talks nonsense, but in whatever shape it is asked for. */
export async function startLlamaServer(folder: string, key: string) {
  const model = join(folder, 'tiny.gguf');
  writeFileSync(model, tinyModel());
  const port = await freePort();
  const options = `--host 127.0.0.1 --port ${port} --api-key ${key} -t 1 -np 1 --chat-template chatml`;
  const child = spawn('llama-server', ['-m', model, ...options.split(' ')], {
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  let log = '';
  child.stderr.on('data', (text) => (log += text));
  const exited = once(child, 'exit');

  const origin = `http://127.0.0.1:${port}`;
  while (
    !(await fetch(`${origin}/health`).then(
      ({ ok }) => ok,
      () => false,
    ))
  ) {
    if (child.exitCode !== null || child.signalCode)
      throw new Error(`llama-server exited:\n${log}`);
    await delay(50);
  }
  return {
    url: `${origin}/v1`,
    async stop() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
