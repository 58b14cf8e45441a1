/** The columns of an inventory file, and the headers that people give them. */

/** `capacity` is pints or CFM, depending on the unit. The others are `equipment` fields. */
export const COLUMN_LABELS = {
  serial: 'Serial',
  type: 'Type',
  model: 'Model',
  smart: 'Smart',
  technology: 'Technology',
  capacity_ppd: 'Pints per day',
  capacity_cfm: 'CFM',
  capacity: 'Capacity',
  rated_amps: 'Amps',
  line_code: 'Line code',
  filter_reminder_hours: 'Filter reminder hours',
  retired: 'Retired',
};
export type InventoryColumn = keyof typeof COLUMN_LABELS;

/** In order of preference, for a file with two candidates such as "Serial" and "Asset tag". */
const COLUMN_ALIASES: Record<InventoryColumn, string> = {
  serial:
    'serial number, serial no, serial num, s/n, unit serial, equipment serial, asset tag, ' +
    'asset id, asset number, asset no, asset, barcode, unit id, unit number, unit no, equipment id',
  type: 'equipment type, unit type, asset type, category, equipment category, kind, equipment',
  model: 'model name, model number, model no, make and model, make/model, description',
  smart: 'is smart, bluetooth',
  technology: 'dehumidifier type, dehumidifier technology',
  capacity_ppd: 'pints, ppd, pints/day, aham, aham pints, capacity ppd, capacity pints',
  capacity_cfm: 'capacity cfm, airflow, airflow cfm, rated cfm',
  capacity: '',
  rated_amps: 'rated amps, amperage, amp draw, amps a, current draw',
  line_code: 'xactimate code, billing code',
  filter_reminder_hours: 'filter reminder',
  retired: 'is retired',
};

/** Ignores case, spaces and punctuation. */
export function normalizeName(text: string): string {
  return text.toLowerCase().replace(/[^a-z0-9]/g, '');
}

const COLUMNS = Object.keys(COLUMN_LABELS) as InventoryColumn[];
const NAMES_BY_COLUMN = COLUMNS.map((column) => ({
  column,
  names: [COLUMN_LABELS[column], ...COLUMN_ALIASES[column].split(',')]
    .map(normalizeName)
    .filter(Boolean),
}));

/** Maps each column that `headers` contains to its index. */
export function matchColumns(headers: string[]): Map<InventoryColumn, number> {
  const headerNames = headers.map(normalizeName);
  return new Map(
    NAMES_BY_COLUMN.flatMap(({ column, names }) => {
      const name = names.find((candidate) => headerNames.includes(candidate));
      return name === undefined ? [] : [[column, headerNames.indexOf(name)]];
    }),
  );
}
