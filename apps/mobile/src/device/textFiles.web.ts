import { getDocumentAsync } from 'expo-document-picker';
import { shareFile } from './sharing';
import type { PickedFile } from './textFiles';

export async function pickFile(): Promise<PickedFile | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (!file) return null;
  return {
    name: file.name,
    size: file.size,
    read: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

export function shareCsv(name: string, text: string): Promise<void> {
  const mimeType = 'text/csv';
  return shareFile({
    uri: URL.createObjectURL(new Blob([text], { type: mimeType })),
    name,
    mimeType,
  });
}
