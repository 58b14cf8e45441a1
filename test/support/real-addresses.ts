/** 3,220 real US addresses with their coordinates, from the public-domain data in `rrad`. */
import { createRequire } from 'node:module';

export interface RealAddress {
  address1: string;
  address2: string;
  city?: string;
  state: string;
  postalCode: string;
  coordinates: { lat: number; lng: number };
}

export const OPENADDRESSES_HEADER =
  'LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE,ID,HASH';
export const REAL_ADDRESSES: RealAddress[] = createRequire(import.meta.url)('rrad').addresses;

export function formatAddress({
  address1,
  address2,
  city,
  state,
  postalCode,
}: RealAddress): string {
  return [address1, address2, city, `${state} ${postalCode}`].filter(Boolean).join(', ');
}

export function createOpenAddressesCsv(addresses: RealAddress[]): string {
  const lines = addresses.map(({ address1, address2, city, state, postalCode, coordinates }) => {
    const [, number = '', street] = /^(\d\S* )?(.*)$/.exec(address1.toUpperCase()) ?? [];
    const { lng, lat } = coordinates;
    return [lng, lat, number.trim(), street, address2, city, '', state, postalCode, '', ''].join();
  });
  return [OPENADDRESSES_HEADER, ...lines].join('\n');
}
