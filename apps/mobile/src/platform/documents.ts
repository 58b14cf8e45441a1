import type { FilePath } from './files';

export interface PickedDocument {
  /** The name that the user knows the file by. */
  name: string;
  /** A copy in the cache. */
  path: FilePath;
  byteCount: number;
}

export interface Documents {
  /** Resolves to null when the user cancels. */
  pickCsv(): Promise<PickedDocument | null>;
}
