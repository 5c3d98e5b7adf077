import type { Download } from './largeDownload';

// A browser reads the blob some time after the download is asked for.
const SAVING_MS = 60_000;

export async function downloadLarge(
  url: string,
  headers: Record<string, string>,
): Promise<Download> {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`The server answered ${response.status}.`);
  const uri = URL.createObjectURL(await response.blob());
  return { uri, release: () => void setTimeout(() => URL.revokeObjectURL(uri), SAVING_MS) };
}
