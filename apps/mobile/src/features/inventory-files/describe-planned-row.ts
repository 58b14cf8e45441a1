import { EQUIPMENT_TYPE_LABELS } from '@drying/domain/labels';
import type { Row } from '@drying/protocol/tables';
import { describeUnit, joinDetails } from '../inventory/describe-unit';
import type { PlannedRow } from './import-plan';
import { COLUMN_LABELS } from './inventory-columns';
import { CELL_FORMATTERS, EXPORTED_COLUMNS } from './inventory-csv';

/** One line per changed column, such as "Amps: 6.4 → 7". */
function describeUpdate(unit: Row<'equipment'>, updatedUnit: Row<'equipment'>): string {
  const lines = EXPORTED_COLUMNS.flatMap((column) => {
    const [before, after] = [unit, updatedUnit].map((row) => CELL_FORMATTERS[column](row));
    const beforeText = before === null || before === '' ? 'blank' : before;
    return before === after ? [] : [`${COLUMN_LABELS[column]}: ${beforeText} → ${after}`];
  });
  return lines.join('\n');
}

export function describePlannedRow(row: PlannedRow): string {
  switch (row.outcome) {
    case 'added': {
      const { type, model, capacity_ppd, capacity_cfm, retired_at } = row.values;
      return joinDetails([
        EQUIPMENT_TYPE_LABELS[type],
        model,
        capacity_ppd ? `${capacity_ppd} pints` : null,
        capacity_cfm ? `${capacity_cfm} CFM` : null,
        retired_at && 'retired',
      ]);
    }
    case 'updated':
      return describeUpdate(row.unit, { ...row.unit, ...row.values });
    case 'unchanged':
      return describeUnit(row.unit);
    case 'refused':
      return row.reason;
  }
}
