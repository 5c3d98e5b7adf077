import { Directory, File, Paths } from 'expo-file-system';
import type { MediaFiles } from '@/sync/mediaLibrary';

export function openMediaFiles(userId: string): MediaFiles {
  const kept = new Directory(Paths.document, 'media', userId);
  /** Copies with an extension, for players and share sheets. */
  const named = new Directory(Paths.cache, 'media', userId);

  /** A file gets its name only once it is whole. */
  async function place(
    folder: Directory,
    name: string,
    fill: (draft: File) => unknown,
  ): Promise<void> {
    folder.create({ intermediates: true, idempotent: true });
    const draft = new File(folder, `${name}.part`);
    if (draft.exists) draft.delete();
    await fill(draft);
    await draft.move(new File(folder, name), { overwrite: true });
  }

  return {
    has: async (key) => new File(kept, key).exists,
    copyIn: (key, sourceUri) => place(kept, key, (draft) => new File(sourceUri).copy(draft)),
    write: (key, bytes) =>
      place(kept, key, (draft) => {
        draft.create();
        draft.write(bytes);
      }),
    read: (key) => new File(kept, key).bytes(),
    async uri(key, extension) {
      const file = new File(kept, key);
      if (!extension) return file.uri;
      const folder = new Directory(named, key);
      const copy = new File(folder, `${key}.${extension}`);
      if (!copy.exists) await place(folder, copy.name, (draft) => file.copy(draft));
      return copy.uri;
    },
    async remove(key) {
      for (const entry of [new File(kept, key), new Directory(named, key)]) {
        if (entry.exists) entry.delete();
      }
    },
    async removeAll() {
      for (const folder of [kept, named]) if (folder.exists) folder.delete();
    },
  };
}
