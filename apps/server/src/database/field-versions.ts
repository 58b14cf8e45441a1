/**
 * Last write wins, per field. A version is `<updated_at> <operation id>`, so comparing two versions
 * as strings orders them by time and breaks a tie by operation id.
 */
import type { FieldVersions } from './schema';

/** The operation id of the server's own writes. It sorts before every UUID. */
export const SERVER_OPERATION_ID = '';

export function createVersion(updatedAt: string, operationId: string): string {
  return `${updatedAt} ${operationId}`;
}

export function isLatestVersion(versions: FieldVersions, field: string, version: string): boolean {
  return version >= (versions[field] ?? '');
}

export function setFieldVersions(
  versions: FieldVersions,
  fields: string[],
  version: string,
): FieldVersions {
  return { ...versions, ...Object.fromEntries(fields.map((field) => [field, version])) };
}

export function getLaterTimestamp(first: string, second: string): string {
  return first > second ? first : second;
}
