import type { LocationPrecision } from './vocabulary';

export const NO_LOCATION = { lat: null, lng: null, location_precision: null };

/** Returns the values that remove a pin derived from the address when that becomes `address`. */
export function getStalePinValues(
  job: { address: string; location_precision: LocationPrecision | null },
  address: string | undefined,
): Partial<typeof NO_LOCATION> {
  const isStale =
    address !== undefined && address !== job.address && job.location_precision !== 'gps';
  return isStale ? NO_LOCATION : {};
}
