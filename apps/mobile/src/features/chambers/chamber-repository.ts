import type { InsertValues, UpdateValues } from '@drying/protocol/tables';
import { deleteRow, insertRow, updateRow } from '../../database/changes';
import type { Session } from '../../session/session';

/** Returns the new chamber's id. */
export async function createChamber(
  { database, createId }: Session,
  values: InsertValues<'chambers'>,
): Promise<string> {
  const chamberId = createId();
  await database.save([insertRow('chambers', chamberId, values)]);
  return chamberId;
}

export async function updateChamber(
  { database }: Session,
  chamberId: string,
  values: UpdateValues<'chambers'>,
): Promise<void> {
  await database.save([updateRow('chambers', chamberId, values)]);
}

export async function deleteChamber({ database }: Session, chamberId: string): Promise<void> {
  await database.save([deleteRow('chambers', chamberId)]);
}
