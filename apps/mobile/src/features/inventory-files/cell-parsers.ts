/** Reads one cell of an inventory file. A parser returns undefined for a cell that states nothing. */
import { formatNumber } from '@drying/domain/formatting';
import { MAX_NAME_LENGTH } from '@drying/domain/limits';
import { parseDecimal } from '@drying/domain/number-parsing';
import type { DehumidifierTechnology, EquipmentType } from '@drying/domain/vocabulary';
import { TABLES } from '@drying/protocol/tables';
import { findEquipmentType, findTechnology } from './equipment-names';
import { COLUMN_LABELS, type InventoryColumn } from './inventory-columns';

const MAX_QUOTED_LENGTH = 30;
const NO_VALUE_PATTERN = /^(|[-–—?]+|#?n\/?a|none|null)$/i;
const YES_PATTERN = /^(yes|y|true|1|x)$/i;
const NO_PATTERN = /^(no|n|false|0)$/i;
const EXPONENT_PATTERN = /^\d+(\.\d+)?e[+-]?\d+$/i;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([,\s]\d{3})+$/;
/** "1.200" is 1200 where the comma is the decimal mark. */
const AMBIGUOUS_POINT_PATTERN = /^[1-9]\d{0,2}\.\d{3}$/;

const { fields } = TABLES.equipment;
export const NUMBER_COLUMNS = {
  capacity_ppd: {
    schema: fields.capacity_ppd.unwrap().unwrap(),
    unitPattern: /(ppd|pts?|pints?)( ?(per|\/) ?day)?$/i,
  },
  capacity_cfm: { schema: fields.capacity_cfm.unwrap().unwrap(), unitPattern: /cfm$/i },
  rated_amps: { schema: fields.rated_amps.unwrap().unwrap(), unitPattern: /(a|amps?)$/i },
  filter_reminder_hours: {
    schema: fields.filter_reminder_hours.unwrap(),
    unitPattern: /(h|hrs?|hours?)$/i,
  },
};
export type NumberColumn = keyof typeof NUMBER_COLUMNS;

/** Why one row is not imported. Its message is in the user's words. */
export class RowRefusal extends Error {}

function refuseCell(column: InventoryColumn, text: string, problem: string): never {
  const shownText = text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
  throw new RowRefusal(`${COLUMN_LABELS[column]} “${shownText}” ${problem}`);
}

/** Removes padding, and the marks that make a spreadsheet keep a cell as text: '007 and ="007". */
export function unwrapCell(cell: string): string {
  const text = cell.trim();
  if (text.startsWith("'")) return text.slice(1).trim();
  // A parser takes a quotation mark after padding as a part of the value.
  return (/^(?:=|\s+)"([^"]*)"\s*$/.exec(cell)?.[1] ?? text).trim();
}

export function parseText(column: InventoryColumn, text: string): string | undefined {
  if (text.length > MAX_NAME_LENGTH) {
    refuseCell(column, text, `has over ${MAX_NAME_LENGTH} characters`);
  }
  return text === '' ? undefined : text;
}

export function isNoValue(text: string): boolean {
  return NO_VALUE_PATTERN.test(text);
}

export function parseType(text: string): EquipmentType | undefined {
  if (isNoValue(text)) return undefined;
  return (
    findEquipmentType(text) ??
    refuseCell('type', text, 'is not known. Use one such as Dehumidifier, Air mover or Other')
  );
}

export function parseTechnology(text: string): DehumidifierTechnology | undefined {
  if (isNoValue(text)) return undefined;
  return (
    findTechnology(text) ?? refuseCell('technology', text, 'must be LGR, Conventional or Desiccant')
  );
}

export function parseYesNo(column: InventoryColumn, text: string): boolean | undefined {
  if (isNoValue(text)) return undefined;
  if (YES_PATTERN.test(text)) return true;
  return NO_PATTERN.test(text) ? false : refuseCell(column, text, 'must be Yes or No');
}

function readNumber(text: string, isInteger: boolean): number {
  if (EXPONENT_PATTERN.test(text)) return Number(text);
  if (isInteger && GROUPED_INTEGER_PATTERN.test(text)) return Number(text.replace(/\D/g, ''));
  const result = parseDecimal(text);
  return result.ok ? result.value : NaN;
}

export function parseNumber(column: NumberColumn, text: string): number | undefined {
  if (isNoValue(text)) return undefined;
  const { schema, unitPattern } = NUMBER_COLUMNS[column];
  const isInteger = column !== 'rated_amps';
  const numberText = text.replace(unitPattern, '').trim();
  if (isInteger && AMBIGUOUS_POINT_PATTERN.test(numberText)) {
    refuseCell(column, text, 'is unclear. Write it without the point');
  }
  const value = readNumber(numberText, isInteger);
  // Spreadsheets put 0 where a rating does not apply, such as the pints of an air mover.
  if (isInteger && value === 0) return undefined;
  if (schema.safeParse(value).success) return value;
  const range = `${formatNumber(schema.minValue ?? 0)} to ${formatNumber(schema.maxValue ?? 0)}`;
  return refuseCell(column, text, `must be a ${isInteger ? 'whole ' : ''}number from ${range}`);
}
