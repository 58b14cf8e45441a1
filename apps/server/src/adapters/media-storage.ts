import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Stores files under keys such as `companies/<id>/jobs/<id>/<file name>`. */
export interface MediaStorage {
  /** Replaces the file atomically, so a reader never sees part of it. */
  write(key: string, content: Uint8Array): Promise<void>;
  /** Returns null when the key has no file. */
  read(key: string): Promise<Buffer | null>;
  /** Deletes the file at `prefix`, or every file under it. */
  delete(prefix: string): Promise<void>;
}

const KEY_PATTERN = /^[\w-][\w.-]*(\/[\w-][\w.-]*)*$/;

/** Deleting a company deletes every file under this prefix. */
export function getCompanyMediaPrefix(companyId: string): string {
  return `companies/${companyId}`;
}

/** Deleting a job deletes every file under this prefix. */
export function getJobMediaPrefix(companyId: string, jobId: string): string {
  return `${getCompanyMediaPrefix(companyId)}/jobs/${jobId}`;
}

export function createDiskMediaStorage(directory: string): MediaStorage {
  function getFilePath(key: string): string {
    if (!KEY_PATTERN.test(key)) {
      throw new RangeError(`key must match ${KEY_PATTERN}, received ${key}`);
    }
    return path.join(directory, key);
  }

  return {
    async write(key, content) {
      const filePath = getFilePath(key);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(filePath), { recursive: true });
      try {
        await writeFile(temporaryPath, content, { flush: true });
        await rename(temporaryPath, filePath);
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },
    async read(key) {
      try {
        return await readFile(getFilePath(key));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },
    async delete(prefix) {
      await rm(getFilePath(prefix), { recursive: true, force: true });
    },
  };
}
