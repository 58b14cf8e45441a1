import Papa from 'papaparse';

export type CsvCell = string | number | null;

/** Excel reads a file as UTF-8 only when it starts with this mark. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern misses a formula that contains a line break or follows a space. */
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

/** Text that a spreadsheet would run as a formula gets an apostrophe. Numbers stay numbers. */
export function toCsvLines(rows: CsvCell[][]): string {
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** A whole file, or the start of one that `toCsvLines` continues. */
export function toCsv(rows: CsvCell[][]): string {
  return BYTE_ORDER_MARK + toCsvLines(rows);
}
