/**
 * A path relative to the app's storage, safe to persist: the absolute path of the iOS container
 * changes with every app update. The system may delete files under "cache/".
 */
export type FilePath = `durable/${string}` | `cache/${string}`;

export interface TransferOptions {
  url: string;
  path: FilePath;
  /** Sent as a bearer token. */
  token: string;
  /** The transfer rejects with `TransferTimeoutError` after this long without progress. */
  inactivityTimeoutMs: number;
  /** `totalByteCount` is null when the server sends no Content-Length. */
  onProgress?: (transferredByteCount: number, totalByteCount: number | null) => void;
  signal?: AbortSignal;
}

export interface TransferResponse {
  status: number;
  /** The response text. Empty after a successful download. */
  body: string;
}

/**
 * `write`, `move` and `download` create missing directories, replace an existing file, and reject
 * with `DiskFullError` when the device has no space.
 */
export interface Files {
  /** A URI for `<Image>`, valid until the app exits. Never persist it. */
  getUri(path: FilePath): string;
  exists(path: FilePath): Promise<boolean>;
  getByteCount(path: FilePath): Promise<number>;
  /** A string is written as UTF-8. */
  write(path: FilePath, content: string | Uint8Array): Promise<void>;
  readBytes(path: FilePath): Promise<Uint8Array>;
  readBase64(path: FilePath): Promise<string>;
  readText(path: FilePath): Promise<string>;
  move(sourcePath: FilePath, destinationPath: FilePath): Promise<void>;
  /** Does nothing when the file is absent. */
  delete(path: FilePath): Promise<void>;
  /** Deletes every file under `path`. Does nothing when the directory is absent. */
  deleteDirectory(path: FilePath): Promise<void>;
  /** Sends the file as the body of a PUT. Resolves for any HTTP status. */
  upload(options: TransferOptions & { contentType: string }): Promise<TransferResponse>;
  /** Resolves for any HTTP status. `path` changes only after a complete 2xx response. */
  download(options: TransferOptions): Promise<TransferResponse>;
}

export class DiskFullError extends Error {
  constructor(path: FilePath, options?: ErrorOptions) {
    super(`No space left on the device to write path "${path}"`, options);
    this.name = 'DiskFullError';
  }
}

export class TransferTimeoutError extends Error {
  constructor(inactivityTimeoutMs: number) {
    super(`The transfer made no progress within inactivityTimeoutMs ${inactivityTimeoutMs}`);
    this.name = 'TransferTimeoutError';
  }
}
