/** Firmware releases belong to the installation, not to a company. Models ignore letter case. */
import type { FirmwareRelease } from '@drying/protocol/firmware';
import { sql } from 'kysely';
import type { Database } from '../../database/schema';

export function selectReleases(database: Database, model: string): Promise<FirmwareRelease[]> {
  return database
    .selectFrom('firmware_releases')
    .select(['id', 'model', 'version', 'size_bytes', 'sha256', 'published_at'])
    .where(sql<boolean>`lower(model) = lower(${model})`)
    .execute();
}

export async function selectImage(database: Database, releaseId: string): Promise<Buffer | null> {
  const release = await database
    .selectFrom('firmware_releases')
    .select('image')
    .where('id', '=', releaseId)
    .executeTakeFirst();
  return release?.image ?? null;
}

/** Returns false when the model already has this version. */
export async function insertRelease(
  database: Database,
  release: FirmwareRelease,
  image: Buffer,
): Promise<boolean> {
  const insertedRow = await database
    .insertInto('firmware_releases')
    .values({ ...release, image })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return insertedRow !== undefined;
}

/** Returns false when there is no such release. */
export async function deleteRelease(
  database: Database,
  model: string,
  version: string,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('firmware_releases')
    .where(sql<boolean>`lower(model) = lower(${model})`)
    .where('version', '=', version)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0n;
}
