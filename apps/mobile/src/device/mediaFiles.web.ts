import type { MediaFiles } from '@/sync/mediaLibrary';

/** Uses Cache Storage, where an entry is written whole or not at all. */
export function openMediaFiles(userId: string): MediaFiles {
  const storeName = `media-${userId}`;
  const objectUrls = new Map<string, string>();
  const addressOf = (key: string): string => `/kept-media/${key}`;

  async function find(key: string): Promise<Response | undefined> {
    return caches.match(addressOf(key), { cacheName: storeName });
  }

  async function put(key: string, content: Blob): Promise<void> {
    await (await caches.open(storeName)).put(addressOf(key), new Response(content));
  }

  async function blobOf(key: string): Promise<Blob> {
    const found = await find(key);
    if (!found) throw new Error('That file is not on this device.');
    return found.blob();
  }

  function forget(key: string): void {
    URL.revokeObjectURL(objectUrls.get(key) ?? '');
    objectUrls.delete(key);
  }

  return {
    has: async (key) => (await find(key)) !== undefined,
    copyIn: async (key, sourceUri) => put(key, await (await fetch(sourceUri)).blob()),
    write: (key, bytes) => put(key, new Blob([new Uint8Array(bytes)])),
    read: async (key) => new Uint8Array(await (await blobOf(key)).arrayBuffer()),
    async uri(key, extension) {
      if (!objectUrls.has(key)) {
        const blob = await blobOf(key);
        // Browsers recognise pictures and sound by their content, but not a PDF.
        const typed = extension === 'pdf' ? new Blob([blob], { type: 'application/pdf' }) : blob;
        if (!objectUrls.has(key)) objectUrls.set(key, URL.createObjectURL(typed));
      }
      return objectUrls.get(key) as string;
    },
    async remove(key) {
      forget(key);
      await (await caches.open(storeName)).delete(addressOf(key));
    },
    async removeAll() {
      [...objectUrls.keys()].forEach(forget);
      await caches.delete(storeName);
    },
  };
}
