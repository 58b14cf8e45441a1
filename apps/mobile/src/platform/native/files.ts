import { randomUUID } from 'expo-crypto';
import { FileMode, type File } from 'expo-file-system';
import type { FilePath, Files, TransferOptions, TransferResponse } from '../files';
import { runWithInactivityTimeout } from './inactivity-timeout';
import { deleteIfPresent, detectDiskFull, getDirectory, getFile, moveToPath } from './storage';

/** Has `write` fill a temporary file first, so that `path` never holds partial content. */
async function replaceFile(path: FilePath, write: (file: File) => Promise<void>): Promise<void> {
  const temporaryPath: FilePath = `cache/${randomUUID()}.partial`;
  try {
    await detectDiskFull(path, () => getFile(temporaryPath).create());
    await write(getFile(temporaryPath));
    await moveToPath(getFile(temporaryPath), path);
  } finally {
    deleteIfPresent(getFile(temporaryPath));
  }
}

function uploadFile(options: TransferOptions & { contentType: string }): Promise<TransferResponse> {
  return runWithInactivityTimeout(options, async ({ signal, reportProgress }) => {
    const { status, body } = await getFile(options.path).upload(options.url, {
      httpMethod: 'PUT',
      headers: { Authorization: `Bearer ${options.token}`, 'Content-Type': options.contentType },
      // An iOS background session waits for a connection instead of failing.
      sessionType: 'foreground',
      signal,
      onProgress: ({ bytesSent, totalBytes }) => reportProgress(bytesSent, totalBytes),
    });
    return { status, body };
  });
}

/** Streams with `fetch`: expo-file-system's download hides the status and body of a refusal. */
function downloadFile(options: TransferOptions): Promise<TransferResponse> {
  const { url, path, token } = options;
  return runWithInactivityTimeout(options, async ({ signal, reportProgress }) => {
    const response = await fetch(url, { headers: { Authorization: `Bearer ${token}` }, signal });
    if (!response.ok || response.body === null) {
      return { status: response.status, body: await response.text() };
    }

    const reader = response.body.getReader();
    const totalByteCount = Number(response.headers.get('Content-Length')) || null;
    await replaceFile(path, async (file) => {
      const handle = file.open(FileMode.WriteOnly);
      try {
        let receivedByteCount = 0;
        for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
          const bytes = chunk.value;
          await detectDiskFull(path, () => handle.writeBytes(bytes));
          receivedByteCount += bytes.length;
          reportProgress(receivedByteCount, totalByteCount);
        }
      } finally {
        handle.close();
      }
    });
    return { status: response.status, body: '' };
  });
}

export function createNativeFiles(): Files {
  return {
    getUri: (path) => getFile(path).uri,
    exists: async (path) => getFile(path).exists,
    getByteCount: async (path) => getFile(path).size,
    write: (path, content) =>
      replaceFile(path, (file) => detectDiskFull(path, () => file.write(content))),
    readBytes: async (path) => getFile(path).bytes(),
    readBase64: async (path) => getFile(path).base64(),
    readText: async (path) => getFile(path).text(),
    move: async (sourcePath, destinationPath) => moveToPath(getFile(sourcePath), destinationPath),
    delete: async (path) => deleteIfPresent(getFile(path)),
    deleteDirectory: async (path) => deleteIfPresent(getDirectory(path)),
    upload: uploadFile,
    download: downloadFile,
  };
}
