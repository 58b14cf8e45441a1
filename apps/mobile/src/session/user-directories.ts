import type { FilePath } from '../platform/files';

/** Deleting an account deletes both directories, so a user's own files belong in them. */
export function getUserDirectories(userId: string): Record<'durable' | 'cache', FilePath> {
  return { durable: `durable/users/${userId}`, cache: `cache/users/${userId}` };
}
