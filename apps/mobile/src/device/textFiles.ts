import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareFile } from './sharing';

export interface PickedFile {
  name: string;
  size: number;
  read(): Promise<Uint8Array>;
}

/** Any type is offered, since providers label CSV files in many ways. */
export async function pickFile(): Promise<PickedFile | null> {
  const [picked] = (await getDocumentAsync()).assets ?? [];
  if (!picked) return null;
  const file = new File(picked.uri);
  return { name: picked.name, size: file.size, read: () => file.bytes() };
}

export async function shareCsv(name: string, text: string): Promise<void> {
  const file = new File(Paths.cache, 'export.csv');
  file.create({ overwrite: true });
  file.write(text);
  try {
    await shareFile({ uri: file.uri, name, mimeType: 'text/csv' });
  } finally {
    file.delete();
  }
}
