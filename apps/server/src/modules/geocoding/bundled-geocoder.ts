/** Geocodes without a third party: imported street addresses first, then ZIP and city centroids. */
import { calculateDistanceFt } from '@drying/domain/distance';
import type { Geocoder } from '../../adapters/geocoder';
import type { Database } from '../../database/schema';
import { parseAddress, type ParsedAddress } from './address-parser';
import { loadGazetteer } from './gazetteer';
import { findStreetAddresses, type StreetAddress } from './street-address-repository';

/** How far from the locality's centroid a row with neither ZIP code nor city may lie: 5 miles. */
const MAX_UNLABELLED_DISTANCE_FT = 26_400;
/** Rows this close together are the buildings or units of one property. */
const MAX_PROPERTY_WIDTH_FT = 2_000;

/** Sources often leave the ZIP code or the city blank, so a row is judged by what it has. */
function isInLocality(row: StreetAddress, { postalCode, locality }: ParsedAddress): boolean {
  if (postalCode !== null && row.postal_code !== '') return row.postal_code === postalCode;
  if (row.city_key !== '') return row.city_key === locality.cityKey;
  return calculateDistanceFt(row, locality) <= MAX_UNLABELLED_DISTANCE_FT;
}

/** Returns undefined when several properties match: a centroid is better than the wrong house. */
function selectStreetAddress(
  rows: StreetAddress[],
  address: ParsedAddress,
): StreetAddress | undefined {
  const postalCodeRows = rows.filter((row) => row.postal_code === address.postalCode);
  const [best, ...others] =
    postalCodeRows.length > 0 ? postalCodeRows : rows.filter((row) => isInLocality(row, address));
  const isAmbiguous = others.some(
    (row) =>
      row.address_key === best?.address_key &&
      calculateDistanceFt(row, best) > MAX_PROPERTY_WIDTH_FT,
  );
  return isAmbiguous ? undefined : best;
}

export function createBundledGeocoder(database: Database): Geocoder {
  const gazetteer = loadGazetteer();
  return {
    async geocode(addressText) {
      const address = parseAddress(addressText, gazetteer);
      if (address === null) return null;
      const { addressKeys, locality, postalCode } = address;
      const rows = await findStreetAddresses(database, addressKeys, locality);
      const street = selectStreetAddress(rows, address);
      if (street) return { lat: street.lat, lng: street.lng, precision: 'address' };
      const precision = postalCode === null ? 'city' : 'postal_code';
      return { lat: locality.lat, lng: locality.lng, precision };
    },
  };
}
