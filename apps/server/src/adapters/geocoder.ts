import type { GeocodeResult } from '@drying/protocol/geocode';

export interface Geocoder {
  /** `address` is text as a user typed it. Resolves to null when it is unknown. */
  geocode(address: string): Promise<GeocodeResult | null>;
}
