/** Compares an inventory file with the company's units. A blank cell keeps a unit's value. */
import { normalizeSerial } from '@drying/domain/identifiers';
import type { EquipmentType } from '@drying/domain/vocabulary';
import type { Row, UpdateValues } from '@drying/protocol/tables';
import {
  isNoValue,
  NUMBER_COLUMNS,
  parseNumber,
  parseTechnology,
  parseText,
  parseType,
  parseYesNo,
  RowRefusal,
  unwrapCell,
} from './cell-parsers';
import { findTechnology } from './equipment-names';
import type { InventoryColumn } from './inventory-columns';
import type { InventoryTable, TableRow } from './inventory-table';

type Unit = Row<'equipment'>;
export type UnitValues = Omit<UpdateValues<'equipment'>, 'serial'>;
type CellReader = (column: InventoryColumn) => string;

type RowOutcome =
  | { outcome: 'added'; values: UnitValues & { type: EquipmentType } }
  /** `values` holds only the fields that differ from `unit`. */
  | { outcome: 'updated'; unit: Unit; values: UnitValues }
  | { outcome: 'unchanged'; unit: Unit }
  | { outcome: 'refused'; reason: string };

export type PlannedRow = RowOutcome & { rowNumber: number; serial: string };
export type ImportOutcome = PlannedRow['outcome'];

export interface Inventory {
  units: readonly Unit[];
  placedUnitIds: ReadonlySet<string | null>;
}

/** What a spreadsheet makes of a long numeric serial, such as 1.23457E+11. */
const ROUNDED_SERIAL_PATTERN = /^\d([.,]\d+)?E\+\d+$/;
/** Text pasted from a web page brings these, and the serial would then match no typed one. */
const INVISIBLE_CHARACTER_PATTERN = /[\p{Cc}\p{Cf}\u00A0]/u;

function selectCapacityColumn(text: string, unit: UnitValues): 'capacity_ppd' | 'capacity_cfm' {
  if (NUMBER_COLUMNS.capacity_cfm.unitPattern.test(text)) return 'capacity_cfm';
  if (NUMBER_COLUMNS.capacity_ppd.unitPattern.test(text)) return 'capacity_ppd';
  const isRatedInPints = unit.type === 'dehumidifier' && unit.technology !== 'desiccant';
  return isRatedInPints ? 'capacity_ppd' : 'capacity_cfm';
}

function parseRetirement(
  text: string,
  unit: Unit | undefined,
  now: string,
): Unit['retired_at'] | undefined {
  const isRetired = parseYesNo('retired', text);
  if (isRetired === undefined) return undefined;
  return isRetired ? (unit?.retired_at ?? now) : null;
}

/** Returns the values that the row states and that differ from those of `unit`. */
function parseChangedValues(getCell: CellReader, unit: Unit | undefined, now: string): UnitValues {
  const type = parseType(getCell('type'));
  const values: UnitValues = {
    type,
    model: getCell('model') || undefined,
    smart: parseYesNo('smart', getCell('smart')),
    technology:
      parseTechnology(getCell('technology')) ??
      (type === 'dehumidifier' ? findTechnology(getCell('type')) : undefined),
    capacity_ppd: parseNumber('capacity_ppd', getCell('capacity_ppd')),
    capacity_cfm: parseNumber('capacity_cfm', getCell('capacity_cfm')),
    rated_amps: parseNumber('rated_amps', getCell('rated_amps')),
    line_code: isNoValue(getCell('line_code')) ? undefined : getCell('line_code'),
    filter_reminder_hours: parseNumber('filter_reminder_hours', getCell('filter_reminder_hours')),
    retired_at: parseRetirement(getCell('retired'), unit, now),
  };
  const capacityText = getCell('capacity');
  const capacityColumn = selectCapacityColumn(capacityText, {
    type: type ?? unit?.type,
    technology: values.technology ?? unit?.technology,
  });
  values[capacityColumn] ??= parseNumber(capacityColumn, capacityText);

  return Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => value !== undefined && value !== unit?.[field as keyof UnitValues],
    ),
  );
}

class ImportPlanner {
  private readonly unitsBySerial: Map<string, Unit>;
  private readonly firstRowNumbers = new Map<string, number>();
  /** Maps "42" to "0042" when the inventory has that serial and the file does not. */
  private readonly zeroPaddedSerials = new Map<string, string>();

  constructor(
    private readonly table: InventoryTable,
    private readonly inventory: Inventory,
    private readonly now: string,
  ) {
    this.unitsBySerial = new Map(inventory.units.map((unit) => [unit.serial, unit]));
    for (const row of table.rows) {
      const serial = this.getSerial(row);
      if (!this.firstRowNumbers.has(serial)) this.firstRowNumbers.set(serial, row.rowNumber);
    }
    for (const { serial } of inventory.units) {
      if (!/^0\d+$/.test(serial) || this.firstRowNumbers.has(serial)) continue;
      this.zeroPaddedSerials.set(serial.replace(/^0+(?=\d)/, ''), serial);
    }
  }

  planRow(row: TableRow): PlannedRow {
    const { rowNumber } = row;
    const serial = this.getSerial(row);
    try {
      this.checkRow(row, serial);
      return { rowNumber, serial, ...this.getOutcome(row, serial) };
    } catch (error) {
      if (!(error instanceof RowRefusal)) throw error;
      return { rowNumber, serial, outcome: 'refused', reason: error.message };
    }
  }

  private getCell({ cells }: TableRow, column: InventoryColumn): string {
    const index = this.table.columnIndexes.get(column);
    return index === undefined ? '' : unwrapCell(cells[index] ?? '');
  }

  private getSerial(row: TableRow): string {
    return normalizeSerial(this.getCell(row, 'serial'));
  }

  private checkRow({ cells, rowNumber }: TableRow, serial: string): void {
    if (cells.slice(this.table.headers.length).join('').trim() !== '') {
      throw new RowRefusal(
        'The row has more cells than there are columns. Put quotation marks around a value that contains a comma',
      );
    }
    if (parseText('serial', serial) === undefined) throw new RowRefusal('The serial is blank');
    const firstRowNumber = this.firstRowNumbers.get(serial);
    if (firstRowNumber !== rowNumber) {
      throw new RowRefusal(`Row ${firstRowNumber} has the same serial`);
    }
  }

  private checkNewSerial(serial: string): void {
    if (isNoValue(serial)) throw new RowRefusal('The unit needs a serial of its own');
    if (INVISIBLE_CHARACTER_PATTERN.test(serial)) {
      throw new RowRefusal('The serial has a line break or a hidden character. Type it again');
    }
    if (ROUNDED_SERIAL_PATTERN.test(serial)) {
      throw new RowRefusal('The spreadsheet rounded this serial. Format the column as Text');
    }
    const paddedSerial = this.zeroPaddedSerials.get(serial);
    if (paddedSerial !== undefined) {
      throw new RowRefusal(
        `This looks like ${paddedSerial} without its leading zeros. Format the column as Text`,
      );
    }
  }

  private getOutcome(row: TableRow, serial: string): RowOutcome {
    const unit = this.unitsBySerial.get(serial);
    const getCell: CellReader = (column) => parseText(column, this.getCell(row, column)) ?? '';
    const values = parseChangedValues(getCell, unit, this.now);
    if (!unit) {
      this.checkNewSerial(serial);
      if (!values.type) throw new RowRefusal('A new unit needs a Type');
      return { outcome: 'added', values: { ...values, type: values.type } };
    }
    if (values.retired_at && this.inventory.placedUnitIds.has(unit.id)) {
      throw new RowRefusal('The unit is on a job. Pick it up before retiring it');
    }
    const isChanged = Object.keys(values).length > 0;
    return isChanged ? { outcome: 'updated', unit, values } : { outcome: 'unchanged', unit };
  }
}

/** One entry for each row of `table`, in its order. `now` dates the units that the file retires. */
export function planImport(table: InventoryTable, inventory: Inventory, now: string): PlannedRow[] {
  const planner = new ImportPlanner(table, inventory, now);
  return table.rows.map((row) => planner.planRow(row));
}
