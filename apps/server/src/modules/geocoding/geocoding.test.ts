import { Readable } from 'node:stream';
import { sql } from 'kysely';
import { beforeEach, describe, expect, it } from 'vitest';
import { registerCompany } from '../../../../../test/support/api-client';
import {
  createOpenAddressesCsv,
  formatAddress,
  OPENADDRESSES_HEADER,
  REAL_ADDRESSES,
} from '../../../../../test/support/real-addresses';
import { useTestServer } from '../../../../../test/support/use-test-server';
import { createBundledGeocoder } from './bundled-geocoder';
import { IMPORT_ADDRESSES_COMMAND } from './geocoding-commands';
import { importOpenAddresses } from './openaddresses-import';

const server = await useTestServer({ createGeocoder: createBundledGeocoder });
const { database } = server.context;
const geocoder = createBundledGeocoder(database);

const HOUSE_ROW = '-96.051,41.266,19,NORTH CEDAR COURT,,OMAHA,,NE,68114,,';
const HOUSE = { lat: 41.266, lng: -96.051, precision: 'address' };
const HOUSE_ADDRESS = '19 North Cedar Court, Omaha, NE 68114';

const importCsv = (csv) => importOpenAddresses(database, () => Readable.from([csv]));
const importRows = (...rows) => importCsv([OPENADDRESSES_HEADER, ...rows].join('\n'));
const getPrecision = async (address) => (await geocoder.geocode(address))?.precision ?? null;

async function countRows() {
  return (await sql`SELECT FROM street_addresses`.execute(database)).rows.length;
}

async function calculateMatchRate(addresses, formatText, isMatch) {
  const results = await Promise.all(addresses.map((item) => geocoder.geocode(formatText(item))));
  return (
    results.filter((result, index) => isMatch(result, addresses[index])).length / results.length
  );
}

beforeEach(() => sql`TRUNCATE street_addresses`.execute(database));

describe('real addresses', () => {
  const formatWithoutCommas = (address) => formatAddress(address).replaceAll(',', '');
  const formatWithAbbreviations = (address) =>
    formatAddress(address).replace(' Street', ' St').replace(' Avenue', ' Ave.');

  it.each([
    ['with commas', formatAddress],
    ['without commas', formatWithoutCommas],
  ])('resolves 99 percent to ZIP precision, typed %s', async (_name, formatText) => {
    const isMatch = (result) => result?.precision === 'postal_code';

    expect(await calculateMatchRate(REAL_ADDRESSES, formatText, isMatch)).toBeGreaterThan(0.99);
  });

  it.each([
    ['with commas', formatAddress],
    ['without commas', formatWithoutCommas],
    ['with "St" for "Street"', formatWithAbbreviations],
  ])(
    'resolves 97 percent of an imported half to the exact point, typed %s',
    async (_name, formatText) => {
      const importedHalf = REAL_ADDRESSES.filter((_address, index) => index % 2 === 0);
      await importCsv(createOpenAddressesCsv(importedHalf));
      const isMatch = (result, { coordinates }) =>
        result?.lat === coordinates.lat && result.lng === coordinates.lng;

      expect(await calculateMatchRate(importedHalf, formatText, isMatch)).toBeGreaterThan(0.97);
    },
  );
});

describe('centroids', () => {
  it.each([
    ['68114', 'postal_code'],
    ['19 Cedar Ct 68114-2201', 'postal_code'],
    ['19 Cedar Court, Omaha, NE 68114, United States', 'postal_code'],
    ['19 Cedar Court, Omaha, Nebraska', 'city'],
    ['19 cedar court omaha ne', 'city'],
    ['St. Louis, MO', 'city'],
    ['1600 Pennsylvania Ave NW, Washington, D.C.', 'city'],
    ['19 Cedar Court, Omaha, NE 00000', 'city'],
    ['19 Cedar Court', null],
    ['100 Broadway New York NY', 'city'],
    ['19 Bristol Ct', null],
    ['19 Lake Windsor Ct', null],
    ['68114 Cedar Court', null],
    ['19 Cedar Court Apt 10001', null],
    [', , #', null],
  ])('resolves "%s" to precision %s', async (address, expectedPrecision) => {
    expect(await getPrecision(address)).toBe(expectedPrecision);
  });

  it('prefers the city to a mistyped ZIP code in another state', async () => {
    expect(await geocoder.geocode('19 Cedar Court, Omaha, NE 86001')).toEqual(
      await geocoder.geocode('Omaha, NE'),
    );
  });
});

describe('street addresses', () => {
  it.each([
    '19 n. cedar ct omaha ne 68114',
    '19 N Cedar Ct 68114',
    '19 N Cedar Ct, Omaha, NE',
    '19 North Cedar Court Apt 4 Omaha NE 68114',
    'Harbor Dental, Suite 2, 19 North Cedar Court, Omaha, NE 68114',
    '19 North Cedar Court\nOmaha, NE 68114',
  ])('finds the house for "%s"', async (address) => {
    await importRows(HOUSE_ROW);

    expect(await geocoder.geocode(address)).toEqual(HOUSE);
  });

  it.each([
    '21 North Cedar Court, Omaha, NE 68114',
    '19 South Cedar Court, Omaha, NE 68114',
    '19 North Cedar Court NW, Omaha, NE 68114',
    '19 North Cedar Court, Bellevue, NE 68005',
  ])('does not give the house for "%s"', async (address) => {
    await importRows(HOUSE_ROW);

    expect(await getPrecision(address)).toBe('postal_code');
  });

  it('finds a row without city and ZIP code by its position', async () => {
    await importRows('-96.051,41.266,19,N CEDAR CT,,,,,,,', '-71.06,42.36,19,N CEDAR CT,,,,,,,');

    expect(await geocoder.geocode(HOUSE_ADDRESS)).toEqual(HOUSE);
  });

  it('gives the centroid when two distant houses match', async () => {
    await importRows(HOUSE_ROW, '-95.93,41.30,19,N CEDAR CT,,OMAHA,,NE,68110,,');

    expect(await getPrecision('19 N Cedar Ct, Omaha, NE')).toBe('city');
  });

  it('gives the point of the latest import', async () => {
    await importRows(HOUSE_ROW.replace('41.266', '41.265'));
    await importRows(HOUSE_ROW);

    expect(await geocoder.geocode(HOUSE_ADDRESS)).toEqual(HOUSE);
  });
});

describe('import', () => {
  it('adds no row for a repeated address or file', async () => {
    await importRows(HOUSE_ROW, HOUSE_ROW);
    await importRows(HOUSE_ROW);

    expect(await countRows()).toBe(1);
  });

  it('counts skipped rows by reason, with the first line of each', async () => {
    const summary = await importRows(HOUSE_ROW, ',,1,A ST,,,,,,,', '1,999,1,A ST,,,,,,,');

    expect(summary).toEqual({
      importedCount: 1,
      skippedRows: new Map([
        ['LAT or LON is not in decimal degrees, such as -96.05', { count: 2, firstLineNumber: 3 }],
      ]),
    });
  });

  it('restores the leading zero of a ZIP code', async () => {
    await importRows('-72.47,41.76,150,CARTER ST,,,,,6040,,');

    expect(await getPrecision('150 Carter Street 06040')).toBe('address');
  });

  it('reads a house number with a thousands separator', async () => {
    await importRows('-72.47,41.76,"1,204",CARTER ST,,,,,06040,,');

    expect(await getPrecision('1204 Carter Street 06040')).toBe('address');
  });

  it('imports nothing from a file with a malformed last line', async () => {
    const rows = Array.from({ length: 6000 }, (_, index) => `-96,41,${index},A ST,,,,,,,`);

    await expect(importRows(...rows, '-96,41,"1')).rejects.toThrow(/line 6002/);
    expect(await countRows()).toBe(0);
  });

  it('names the required columns when the header lacks one', async () => {
    await expect(importCsv('X;Y\n1;2')).rejects.toThrow(/LON, LAT, NUMBER, STREET.*"X;Y"/);
  });

  it('names a file that does not exist', async () => {
    await expect(IMPORT_ADDRESSES_COMMAND.run(server.context, ['absent.csv'])).rejects.toThrow(
      /absent\.csv/,
    );
  });
});

describe('GET /geocode', async () => {
  const admin = await registerCompany(server);
  const requestAddress = (address) =>
    admin.request('GET', `/geocode?address=${encodeURIComponent(address)}`);

  it('answers with the position and its precision', async () => {
    await importRows(HOUSE_ROW);

    expect((await requestAddress(HOUSE_ADDRESS)).body).toEqual(HOUSE);
  });

  it('answers 404 for an unknown address', async () => {
    expect((await requestAddress('Behind the mill')).status).toBe(404);
  });

  it('refuses an address past the length limit', async () => {
    const { body } = await requestAddress('a'.repeat(201));

    expect(body.error.message).toBe('address must have at most 200 characters');
  });
});
