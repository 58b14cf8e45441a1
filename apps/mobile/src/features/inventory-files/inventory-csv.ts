/** Writes the files that the import reads. */
import { DEHUMIDIFIER_TECHNOLOGY_LABELS, EQUIPMENT_TYPE_LABELS } from '@drying/domain/labels';
import type { Row } from '@drying/protocol/tables';
import { toCsv, type CsvCell } from '@drying/report/csv';
import { COLUMN_LABELS, type InventoryColumn } from './inventory-columns';

type Unit = Row<'equipment'>;

const formatYesNo = (value: boolean): string => (value ? 'Yes' : 'No');

/** The import removes one leading apostrophe, since `toCsv` puts one before a formula. */
const escapeText = (text: string): string => text.replace(/^'/, "''");

export const CELL_FORMATTERS = {
  serial: ({ serial }) => escapeText(serial),
  type: ({ type }) => EQUIPMENT_TYPE_LABELS[type],
  model: ({ model }) => escapeText(model),
  smart: ({ smart }) => formatYesNo(smart),
  technology: ({ technology }) => technology && DEHUMIDIFIER_TECHNOLOGY_LABELS[technology],
  capacity_ppd: ({ capacity_ppd }) => capacity_ppd,
  capacity_cfm: ({ capacity_cfm }) => capacity_cfm,
  rated_amps: ({ rated_amps }) => rated_amps,
  line_code: ({ line_code }) => line_code && escapeText(line_code),
  filter_reminder_hours: ({ filter_reminder_hours }) => filter_reminder_hours,
  retired: ({ retired_at }) => formatYesNo(retired_at !== null),
} satisfies Partial<Record<InventoryColumn, (unit: Unit) => CsvCell>>;

export const EXPORTED_COLUMNS = Object.keys(CELL_FORMATTERS) as (keyof typeof CELL_FORMATTERS)[];

/** Without units, the result is a template with only the column names. */
export function createInventoryCsv(units: readonly Unit[]): string {
  return toCsv([
    EXPORTED_COLUMNS.map((column) => COLUMN_LABELS[column]),
    ...units.map((unit) => EXPORTED_COLUMNS.map((column) => CELL_FORMATTERS[column](unit))),
  ]);
}
