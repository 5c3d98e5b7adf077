import { createReadStream, existsSync } from 'node:fs';
import { Readable, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ZipFile } from 'yazl';
import type { Context } from '../../context';
import type { ParentCaller } from '../accounts/sessions';
import { extensionOf } from '../media/formats';
import { EXPORTED } from './entities';

export const EXPORT_FORMAT = 1;

async function* recordJson(
  ctx: Context,
  caller: ParentCaller,
  files: object[],
): AsyncGenerator<string> {
  yield `{\n"format": ${EXPORT_FORMAT},\n"exportedAt": "${new Date().toISOString()}"`;
  for (const { name, list } of [...EXPORTED, { name: 'files', list: async () => files }]) {
    yield `,\n"${name}": [`;
    let separator = '';
    for (const entity of await list(ctx.db, caller)) {
      yield `${separator}\n  ${JSON.stringify(entity)}`;
      separator = ',';
    }
    yield '\n]';
  }
  yield '\n}\n';
}

/** Streams the ZIP, with one file open at a time. A failure part-way cuts it short, so it cannot pass for whole. */
export async function writeExport(
  ctx: Context,
  caller: ParentCaller,
  destination: Writable,
): Promise<void> {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const fail = (error: Error): void => void output.destroy(error);
  zip.on('error', fail);

  let reading: Readable | undefined;
  const add = (
    name: string,
    open: () => Readable,
    options: { compress?: boolean; size?: number } = {},
  ): void =>
    zip.addReadStreamLazy(name, options, (deliver) => {
      reading = open().on('error', fail);
      deliver(null, reading);
    });

  const files = (await ctx.media.list(caller.familyId)).map((file) => {
    const extension = extensionOf(file.contentType);
    const name = `${extension === 'pdf' ? 'reports' : 'media'}/${file.key}.${extension}`;
    // One file lost from the disk must not keep a family from all the rest.
    return { ...file, name: existsSync(file.path) ? name : null };
  });
  const listing = files.map(({ key, contentType, size, name }) => ({
    key,
    contentType,
    size,
    path: name,
  }));
  add('record.json', () => Readable.from(recordJson(ctx, caller, listing), { objectMode: false }));
  for (const { name, path, size } of files) {
    if (name) add(name, () => createReadStream(path), { compress: false, size });
  }
  zip.end();
  try {
    await pipeline(output, destination);
  } finally {
    reading?.destroy();
  }
}
