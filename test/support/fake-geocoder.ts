import type { GeocodeResult } from '@drying/protocol/geocode';
import type { Geocoder } from '@drying/server/adapters/geocoder';

export const STREET_ADDRESS = '1 Test Street, Omaha, NE 68102';
export const POSTAL_CODE_ADDRESS = '2 Test Avenue, Lincoln, NE 68508';

const RESULTS = new Map<string, GeocodeResult>([
  [STREET_ADDRESS, { lat: 41.2601, lng: -95.9402, precision: 'address' }],
  [POSTAL_CODE_ADDRESS, { lat: 40.8145, lng: -96.7009, precision: 'postal_code' }],
]);

/** Knows only the two addresses above, and records every lookup. */
export class FakeGeocoder implements Geocoder {
  readonly requestedAddresses: string[] = [];

  async geocode(address: string): Promise<GeocodeResult | null> {
    this.requestedAddresses.push(address);
    return RESULTS.get(address) ?? null;
  }
}
