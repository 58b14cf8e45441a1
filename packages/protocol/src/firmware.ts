/** Firmware releases, as `GET /firmware?model=` lists them. */
import { z } from 'zod';
import { createIntegerSchema, idSchema, nameSchema, timestampSchema } from './fields';

const MAX_FIRMWARE_BYTE_COUNT = 4 * 1024 * 1024;

const firmwareVersionSchema = z
  .string()
  .regex(/^\d{1,6}(\.\d{1,6}){0,3}$/, 'must be numbers separated by dots, such as 2.4.0');

export const firmwareReleaseSchema = z.object({
  id: idSchema,
  model: nameSchema,
  version: firmwareVersionSchema,
  size_bytes: createIntegerSchema({ min: 1, max: MAX_FIRMWARE_BYTE_COUNT }),
  sha256: z.hash('sha256'),
  published_at: timestampSchema,
});
export type FirmwareRelease = z.output<typeof firmwareReleaseSchema>;

export const firmwareListQuerySchema = z.object({ model: nameSchema });

/** `releases` has the highest version first. */
export const firmwareListResponseSchema = z.object({ releases: z.array(firmwareReleaseSchema) });
export type FirmwareListResponse = z.output<typeof firmwareListResponseSchema>;

function parseVersion(version: string): number[] {
  return (version.match(/\d+/g) ?? []).map(Number);
}

/** Compares number by number, so 2.10 follows 2.9, and "v2.4" equals "2.4.0". */
export function compareFirmwareVersions(first: string, second: string): number {
  const firstParts = parseVersion(first);
  const secondParts = parseVersion(second);
  for (let index = 0; index < Math.max(firstParts.length, secondParts.length); index += 1) {
    const difference = (firstParts[index] ?? 0) - (secondParts[index] ?? 0);
    if (difference !== 0) return difference;
  }
  return 0;
}

/** Returns the highest release above `installedVersion`, or null. `releases` is highest first. */
export function findFirmwareUpdate(
  releases: FirmwareRelease[],
  installedVersion: string,
): FirmwareRelease | null {
  const [latest] = releases;
  return latest && compareFirmwareVersions(latest.version, installedVersion) > 0 ? latest : null;
}
