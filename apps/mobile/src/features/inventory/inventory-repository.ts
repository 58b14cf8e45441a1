import { createEquipmentId } from '@drying/domain/identifiers';
import type { InsertValues, UpdateValues } from '@drying/protocol/tables';
import { insertRow, updateRow } from '../../database/changes';
import type { Session } from '../../session/session';

export async function addUnits(
  { database, company }: Session,
  serials: readonly string[],
  values: Omit<InsertValues<'equipment'>, 'serial'>,
): Promise<void> {
  await database.save(
    serials.map((serial) =>
      insertRow('equipment', createEquipmentId(company.id, serial), { ...values, serial }),
    ),
  );
}

export async function updateUnit(
  { database }: Session,
  equipmentId: string,
  values: UpdateValues<'equipment'>,
): Promise<void> {
  await database.save([updateRow('equipment', equipmentId, values)]);
}
