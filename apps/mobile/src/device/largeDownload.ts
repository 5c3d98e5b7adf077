import { File, Paths } from 'expo-file-system';

export interface Download {
  uri: string;
  release(): void;
}

/** Streams to disk, since an export can be far larger than memory. */
export async function downloadLarge(
  url: string,
  headers: Record<string, string>,
): Promise<Download> {
  const file = new File(Paths.cache, 'download');
  await File.downloadFileAsync(url, file, { headers, idempotent: true });
  return { uri: file.uri, release: () => file.delete() };
}
