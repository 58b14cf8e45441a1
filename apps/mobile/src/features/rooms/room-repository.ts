import type { InsertValues, UpdateValues } from '@drying/protocol/tables';
import { deleteRow, insertRow, updateRow } from '../../database/changes';
import type { Session } from '../../session/session';

export async function createRoom(
  { database, createId }: Session,
  values: InsertValues<'rooms'>,
): Promise<void> {
  await database.save([insertRow('rooms', createId(), values)]);
}

export async function updateRoom(
  { database }: Session,
  roomId: string,
  values: UpdateValues<'rooms'>,
): Promise<void> {
  await database.save([updateRow('rooms', roomId, values)]);
}

/** The room's points, photos and placements stay, without a room. */
export async function deleteRoom({ database }: Session, roomId: string): Promise<void> {
  await database.save([deleteRow('rooms', roomId)]);
}
