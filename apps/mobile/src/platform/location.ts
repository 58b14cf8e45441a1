import type { Permission } from './permission';

export interface Position {
  lat: number;
  lng: number;
  /** The radius of uncertainty in meters, or null when the system reports none. */
  accuracyM: number | null;
}

export interface Location {
  permission: Permission;
  /**
   * Never prompts. Resolves to null when the permission is missing, location services are off, or
   * no fix arrives within 10 seconds. The fix may be up to a minute old.
   */
  getPosition(): Promise<Position | null>;
}
