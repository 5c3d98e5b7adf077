import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface SharedFile {
  /** A file on this device: a `file:` address on a phone, a `blob:` one in a browser. */
  uri: string;
  /** What the recipient sees, with its extension. */
  name: string;
  mimeType: string;
}

/** Opens the share sheet on a phone; a browser downloads the file. */
export async function shareFile({ uri, name, mimeType }: SharedFile): Promise<void> {
  // The sheet shows the file's own name, so it gets a named copy. The receiving app may still be
  // reading that when the sheet closes, so it stays until the next share.
  const folder = new Directory(Paths.cache, 'sharing');
  if (folder.exists) folder.delete();
  folder.create();
  const copy = new File(folder, name.replace(/[\\/:*?"<>|%#]/g, ' '));
  await new File(uri).copy(copy);
  await shareAsync(copy.uri, { mimeType, dialogTitle: name });
}
