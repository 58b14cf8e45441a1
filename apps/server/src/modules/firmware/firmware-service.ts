import { createHash, randomUUID } from 'node:crypto';
import { formatSchemaError } from '@drying/protocol/fields';
import {
  compareFirmwareVersions,
  firmwareReleaseSchema,
  type FirmwareRelease,
} from '@drying/protocol/firmware';
import type { Database } from '../../database/schema';
import { insertRelease, selectReleases } from './firmware-repository';

export interface FirmwareUpload {
  model: string;
  version: string;
  image: Uint8Array;
  publishedAt: Date;
}

/** Highest version first. */
export async function listFirmwareReleases(
  database: Database,
  model: string,
): Promise<FirmwareRelease[]> {
  const releases = await selectReleases(database, model);
  return releases.sort((first, second) => compareFirmwareVersions(second.version, first.version));
}

/** A published version never changes, because phones may already hold its checksum. */
export async function publishFirmware(
  database: Database,
  { model, version, image, publishedAt }: FirmwareUpload,
): Promise<FirmwareRelease> {
  const { data: release, error } = firmwareReleaseSchema.safeParse({
    id: randomUUID(),
    model,
    version,
    size_bytes: image.length,
    sha256: createHash('sha256').update(image).digest('hex'),
    published_at: publishedAt.toISOString(),
  });
  if (error) throw new RangeError(formatSchemaError(error));
  if (!(await insertRelease(database, release, Buffer.from(image)))) {
    throw new RangeError(`version ${version} of model ${release.model} is already published`);
  }
  return release;
}
