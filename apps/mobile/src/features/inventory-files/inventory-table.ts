/** Splits an inventory file into a header and rows of text. */
import { formatNumber } from '@drying/domain/formatting';
import Papa from 'papaparse';
import { matchColumns, normalizeName, type InventoryColumn } from './inventory-columns';

export const MAX_FILE_MEGABYTES = 5;
export const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_ROW_COUNT = 20_000;

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 50;
const HEADER_SEARCH_LENGTH = 65_536;

const FILE_ERROR_MESSAGES = {
  too_large: `The file is over ${MAX_FILE_MEGABYTES} MB. Split it into smaller files.`,
  too_many_rows: `The file has over ${formatNumber(MAX_ROW_COUNT)} rows. Split it into smaller files.`,
  not_utf8:
    'The file is not UTF-8 text. In your spreadsheet, choose Save As, then “CSV UTF-8”, and import that file.',
  no_header:
    'The file has no Serial column. Put a row of column names, such as Serial, Type and Model, above the units.',
  no_rows: 'The file has column names but no units under them.',
};

/** A fault of the whole file. Its message is in the user's words. */
export class InventoryFileError extends Error {}

export interface TableRow {
  /** As a spreadsheet numbers it, from 1. */
  rowNumber: number;
  cells: string[];
}

export interface InventoryTable {
  headers: string[];
  columnIndexes: Map<InventoryColumn, number>;
  rows: TableRow[];
}

interface Header extends Omit<InventoryTable, 'rows'> {
  delimiter: string;
  rowNumber: number;
}

export function checkFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTE_COUNT) throw new InventoryFileError(FILE_ERROR_MESSAGES.too_large);
}

function decodeText(bytes: Uint8Array): string {
  // UTF-16 without a byte-order mark is valid UTF-8 with NUL between its letters.
  if (bytes.includes(0)) throw new InventoryFileError(FILE_ERROR_MESSAGES.not_utf8);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new InventoryFileError(FILE_ERROR_MESSAGES.not_utf8, { cause });
  }
}

/** A title row defeats Papa Parse's own guess, so the header that matches best picks the delimiter. */
function findHeader(text: string): Header {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const config = { delimiter, newline: '\n', preview: HEADER_SEARCH_ROW_COUNT } as const;
    const { data } = Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), config);
    return data.map((headers, index) => {
      return { delimiter, rowNumber: index + 1, headers, columnIndexes: matchColumns(headers) };
    });
  });
  const [header] = candidates
    .filter(({ columnIndexes }) => columnIndexes.has('serial'))
    .sort(
      (left, right) =>
        right.columnIndexes.size - left.columnIndexes.size ||
        right.headers.length - left.headers.length,
    );
  if (!header) throw new InventoryFileError(FILE_ERROR_MESSAGES.no_header);
  return header;
}

function checkUniqueColumns({ headers, columnIndexes }: Header): void {
  const names = headers.map(normalizeName);
  for (const index of columnIndexes.values()) {
    if (names.lastIndexOf(names[index] ?? '') === index) continue;
    throw new InventoryFileError(
      `Two columns are named “${headers[index]?.trim()}”. Delete or rename one of them.`,
    );
  }
}

function readRows(text: string, header: Header): TableRow[] {
  const rows: TableRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    newline: '\n',
    step({ data: cells, errors }) {
      rowNumber += 1;
      if (errors.length > 0) {
        throw new InventoryFileError(
          `Row ${rowNumber} has a misplaced quotation mark ("). Remove it, or save the file again from your spreadsheet.`,
        );
      }
      if (rowNumber <= header.rowNumber || cells.join('').trim() === '') return;
      const isRepeatedHeader = header.headers.every((name, index) => name === cells[index]);
      if (!isRepeatedHeader) rows.push({ rowNumber, cells });
      if (rows.length > MAX_ROW_COUNT) {
        throw new InventoryFileError(FILE_ERROR_MESSAGES.too_many_rows);
      }
    },
  });
  if (rows.length === 0) throw new InventoryFileError(FILE_ERROR_MESSAGES.no_rows);
  return rows;
}

/** Skips title rows, blank rows and repeated headers. Throws `InventoryFileError`. */
export function readInventoryTable(bytes: Uint8Array): InventoryTable {
  checkFileSize(bytes.length);
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  checkUniqueColumns(header);
  const { headers, columnIndexes } = header;
  return { headers, columnIndexes, rows: readRows(text, header) };
}

export function listIgnoredHeaders({ headers, columnIndexes }: InventoryTable): string[] {
  const matchedIndexes = new Set(columnIndexes.values());
  return headers
    .filter((_header, index) => !matchedIndexes.has(index))
    .map((header) => header.trim())
    .filter(Boolean);
}
