/** Streams an OpenAddresses CSV file into `street_addresses`. */
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { MAX_NAME_LENGTH } from '@drying/domain/limits';
import { parse, type Info } from 'csv-parse';
import type { Database } from '../../database/schema';
import { createTextKey } from './address-tokens';
import { upsertStreetAddresses, type StreetAddress } from './street-address-repository';

const BATCH_SIZE = 5_000;
const MAX_RECORD_LENGTH = 65_536;
const REQUIRED_COLUMNS = ['LON', 'LAT', 'NUMBER', 'STREET'];

type AddressRecord = Partial<Record<string, string>>;

export interface AddressImportSummary {
  importedCount: number;
  /** By reason. */
  skippedRows: Map<string, { count: number; firstLineNumber: number }>;
}

function parseHeader(names: string[]): string[] {
  const columns = names.map((name) => name.toUpperCase());
  if (REQUIRED_COLUMNS.every((column) => columns.includes(column))) return columns;
  throw new RangeError(
    `the first line must name the columns ${REQUIRED_COLUMNS.join(', ')}, separated by commas, ` +
      `received ${JSON.stringify(names.join(',').slice(0, MAX_NAME_LENGTH))}`,
  );
}

function parseDegrees(text: string, limit: number): number | null {
  const degrees = text === '' ? NaN : Number(text);
  return Math.abs(degrees) <= limit ? degrees : null;
}

/** Restores leading zeros that a spreadsheet removed, and drops the ZIP+4 extension. */
function parsePostalCode(text: string): string {
  return /^(\d{3,5})(-?\d{4}|\.0+)?$/.exec(text)?.[1]?.padStart(5, '0') ?? '';
}

/** Returns the address, or the reason for skipping the record. */
function parseRecord(record: AddressRecord): StreetAddress | string {
  const { LON = '', LAT = '', NUMBER = '', STREET = '', CITY = '', POSTCODE = '' } = record;
  const lat = parseDegrees(LAT, 90);
  const lng = parseDegrees(LON, 180);
  if (lat === null || lng === null) return 'LAT or LON is not in decimal degrees, such as -96.05';
  if (!/\d/.test(NUMBER) || STREET === '') return 'NUMBER or STREET is blank';
  if (`${STREET}${CITY}`.includes('\uFFFD')) return 'STREET or CITY is not UTF-8';
  // A spreadsheet writes the house number 1204 as 1,204 or 1204.0.
  const streetLine = `${NUMBER.replace(/,(?=\d{3}\b)|\.0+$/g, '')} ${STREET}`;
  if (streetLine.length > MAX_NAME_LENGTH) {
    return `NUMBER and STREET have over ${MAX_NAME_LENGTH} characters`;
  }
  return {
    address_key: createTextKey(streetLine),
    lat,
    lng,
    postal_code: parsePostalCode(POSTCODE),
    city_key: createTextKey(CITY),
  };
}

async function storeRecords(
  database: Database,
  records: AsyncIterable<{ record: AddressRecord; info: Info }>,
): Promise<AddressImportSummary> {
  const summary: AddressImportSummary = { importedCount: 0, skippedRows: new Map() };
  const batch: StreetAddress[] = [];
  for await (const { record, info } of records) {
    const result = parseRecord(record);
    if (typeof result === 'string') {
      const skipped = summary.skippedRows.get(result) ?? { count: 0, firstLineNumber: info.lines };
      summary.skippedRows.set(result, { ...skipped, count: skipped.count + 1 });
      continue;
    }
    summary.importedCount += 1;
    batch.push(result);
    if (batch.length === BATCH_SIZE) await upsertStreetAddresses(database, batch.splice(0));
  }
  await upsertStreetAddresses(database, batch);
  return summary;
}

/** One transaction, so a malformed file imports nothing. Importing a file again adds no row. */
export function importOpenAddresses(
  database: Database,
  openCsv: () => Readable,
): Promise<AddressImportSummary> {
  const parser = parse({
    bom: true,
    columns: parseHeader,
    info: true,
    max_record_size: MAX_RECORD_LENGTH,
    record_delimiter: ['\r\n', '\n', '\r'],
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    trim: true,
  });
  return database
    .transaction()
    .execute((transaction) =>
      pipeline(openCsv(), parser, (records) => storeRecords(transaction, records)),
    );
}
