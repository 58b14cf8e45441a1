import type { FilePath, Files, TransferOptions } from '@drying/mobile/src/platform/files';
import { TransferTimeoutError } from '@drying/mobile/src/platform/files';
import { fromByteArray } from 'base64-js';

export type FileBytes = Uint8Array<ArrayBuffer>;

/** Where the bytes are kept: a Map in tests, IndexedDB in the preview. */
export interface FileStore {
  get(path: FilePath): FileBytes | undefined;
  set(path: FilePath, bytes: FileBytes): Promise<void>;
  delete(path: FilePath): Promise<void>;
  getUri(path: FilePath): string;
  listPaths(): FilePath[];
}

export function createFakeFiles(store: FileStore, sendRequest: typeof fetch): Files {
  function getBytes(path: FilePath): FileBytes {
    const bytes = store.get(path);
    if (bytes === undefined) throw new Error(`No file exists at path "${path}"`);
    return bytes;
  }

  async function simulateTransfer(
    { url, token, inactivityTimeoutMs, signal }: TransferOptions,
    request: { method: string; headers?: Record<string, string>; body?: FileBytes },
  ): Promise<Response> {
    const controller = new AbortController();
    const timeout = setTimeout(
      () => controller.abort(new TransferTimeoutError(inactivityTimeoutMs)),
      inactivityTimeoutMs,
    );
    signal?.throwIfAborted();
    const abortTransfer = (): void => controller.abort(signal?.reason);
    signal?.addEventListener('abort', abortTransfer);
    const headers = { ...request.headers, authorization: `Bearer ${token}` };
    try {
      return await sendRequest(url, { ...request, headers, signal: controller.signal });
    } finally {
      clearTimeout(timeout);
      signal?.removeEventListener('abort', abortTransfer);
    }
  }

  return {
    getUri: store.getUri,
    exists: async (path) => store.get(path) !== undefined,
    getByteCount: async (path) => getBytes(path).length,
    write: (path, content) =>
      store.set(
        path,
        typeof content === 'string' ? new TextEncoder().encode(content) : new Uint8Array(content),
      ),
    readBytes: async (path) => getBytes(path),
    readBase64: async (path) => fromByteArray(getBytes(path)),
    readText: async (path) => new TextDecoder().decode(getBytes(path)),
    async move(sourcePath, destinationPath) {
      await store.set(destinationPath, getBytes(sourcePath));
      await store.delete(sourcePath);
    },
    delete: store.delete,
    async deleteDirectory(directory) {
      const filePaths = store.listPaths().filter((path) => path.startsWith(`${directory}/`));
      await Promise.all(filePaths.map(store.delete));
    },
    async upload(options) {
      const body = getBytes(options.path);
      const headers = { 'content-type': options.contentType };
      const response = await simulateTransfer(options, { method: 'PUT', headers, body });
      options.onProgress?.(body.length, body.length);
      return { status: response.status, body: await response.text() };
    },
    async download(options) {
      const response = await simulateTransfer(options, { method: 'GET' });
      if (!response.ok) return { status: response.status, body: await response.text() };
      const bytes = new Uint8Array(await response.arrayBuffer());
      options.onProgress?.(bytes.length, bytes.length);
      await store.set(options.path, bytes);
      return { status: response.status, body: '' };
    },
  };
}
