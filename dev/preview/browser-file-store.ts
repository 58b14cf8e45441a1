import type { FilePath } from '@drying/mobile/src/platform/files';
import type { FileBytes, FileStore } from '../fakes/fake-files';

const CACHE_NAME = 'preview-files';

/** Persists in the browser's Cache Storage. It loads every file first: `getUri` is synchronous. */
export async function openBrowserFileStore(): Promise<FileStore> {
  const cache = await caches.open(CACHE_NAME);
  const files = new Map<string, { bytes: FileBytes; uri: string }>();

  function addFile(path: string, bytes: FileBytes): void {
    files.set(path, { bytes, uri: URL.createObjectURL(new Blob([bytes])) });
  }

  const getCacheKey = (path: FilePath): string => `/${encodeURIComponent(path)}`;

  for (const request of await cache.keys()) {
    const content = await (await cache.match(request))?.arrayBuffer();
    const path = decodeURIComponent(new URL(request.url).pathname.slice(1));
    if (content) addFile(path, new Uint8Array(content));
  }

  return {
    get: (path) => files.get(path)?.bytes,
    getUri: (path) => files.get(path)?.uri ?? 'data:,',
    listPaths: () => [...files.keys()] as FilePath[],
    async set(path, bytes) {
      await cache.put(getCacheKey(path), new Response(bytes));
      addFile(path, bytes);
    },
    async delete(path) {
      await cache.delete(getCacheKey(path));
      files.delete(path);
    },
  };
}
