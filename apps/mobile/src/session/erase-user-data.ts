import { getDatabaseName } from '../database/connection';
import type { FilePath, Files } from '../platform/files';
import type { Sqlite } from '../platform/sqlite';
import { getUserDirectories } from './user-directories';

/** Reports and spreadsheets stay here after the share sheet has closed. */
const SHARED_FILE_DIRECTORIES: FilePath[] = ['cache/pdf', 'cache/csv'];

export interface EraseServices {
  sqlite: Sqlite;
  files: Pick<Files, 'deleteDirectory'>;
}

/** Deletes the user's database, which must be closed, and their photos and exports. */
export async function eraseUserData(
  { sqlite, files }: EraseServices,
  userId: string,
): Promise<void> {
  const directories = [...Object.values(getUserDirectories(userId)), ...SHARED_FILE_DIRECTORIES];
  await Promise.all([
    sqlite.deleteDatabaseAsync(getDatabaseName(userId)),
    ...directories.map((directory) => files.deleteDirectory(directory)),
  ]);
}
