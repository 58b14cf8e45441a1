import { Directory, File, Paths } from 'expo-file-system';
import { DiskFullError, type FilePath } from '../files';

/** A write that fails with less free space than this is attributed to a full disk. */
const DISK_FULL_THRESHOLD_BYTES = 20_000_000;

function resolvePath(path: FilePath): [Directory, ...string[]] {
  const [root, ...segments] = path.split('/');
  if (segments.includes('..')) {
    throw new RangeError(`path must not contain a ".." segment, received "${path}"`);
  }
  return [root === 'durable' ? Paths.document : Paths.cache, ...segments];
}

export function getFile(path: FilePath): File {
  return new File(...resolvePath(path));
}

export function getDirectory(path: FilePath): Directory {
  return new Directory(...resolvePath(path));
}

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/**
 * Runs `write` and converts its failure to `DiskFullError` when the disk is full. The native errors
 * carry no code for that, and iOS translates their messages.
 */
export async function detectDiskFull<T>(path: FilePath, write: () => T | Promise<T>): Promise<T> {
  try {
    return await write();
  } catch (error) {
    if (Paths.availableDiskSpace < DISK_FULL_THRESHOLD_BYTES) {
      throw new DiskFullError(path, { cause: error });
    }
    throw error;
  }
}

/** Moves `source` to `path`, creating missing directories and replacing an existing file. */
export function moveToPath(source: File, path: FilePath): Promise<void> {
  const destination = getFile(path);
  return detectDiskFull(path, () => {
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    return source.move(destination, { overwrite: true });
  });
}
