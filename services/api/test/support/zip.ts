import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import yauzl from 'yauzl';

/** Every file of a ZIP, by name. It rejects an archive that is cut short. */
export async function unzip(bytes: Buffer): Promise<Record<string, Buffer>> {
  const zip: any = await promisify<any, any, any>(yauzl.fromBuffer)(bytes, {});
  const entries: any[] = [];
  await new Promise((resolve, reject) =>
    zip
      .on('entry', (entry) => entries.push(entry))
      .on('end', resolve)
      .on('error', reject),
  );
  const files: Record<string, Buffer> = {};
  for (const entry of entries)
    files[entry.fileName] = await buffer(await promisify(zip.openReadStream).call(zip, entry));
  return files;
}
