import { createEquipmentId } from '@drying/domain/identifiers';
import { insertRow, updateRow, type Change } from '../../database/changes';
import type { Session } from '../../session/session';
import { planImport, type PlannedRow } from './import-plan';
import type { InventoryTable } from './inventory-table';

/** Each batch is one transaction. Between two, the screen draws its progress. */
const BATCH_SIZE = 2_000;

export function planSessionImport(
  { database, clock }: Session,
  table: InventoryTable,
): PlannedRow[] {
  const openPlacements = database.store.getRows('placements');
  const inventory = {
    units: database.store.getRows('equipment'),
    placedUnitIds: new Set(openPlacements.map((placement) => placement.equipment_id)),
  };
  return planImport(table, inventory, clock.getTimestamp());
}

function createChanges(companyId: string, row: PlannedRow): Change[] {
  if (row.outcome === 'updated') return [updateRow('equipment', row.unit.id, row.values)];
  if (row.outcome !== 'added') return [];
  const { serial, values } = row;
  return [insertRow('equipment', createEquipmentId(companyId, serial), { ...values, serial })];
}

/** After a failure the saved batches stay, and a new plan of the same file holds the rest. */
export async function saveImport(
  { database, company }: Session,
  rows: PlannedRow[],
  onProgress?: (fraction: number) => void,
): Promise<void> {
  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    onProgress?.(start / rows.length);
    const batch = rows.slice(start, start + BATCH_SIZE);
    await database.saveIndependently(batch.flatMap((row) => createChanges(company.id, row)));
  }
}
