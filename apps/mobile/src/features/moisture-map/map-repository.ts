import { toWetAreaFields } from '@drying/domain/moisture-map';
import { updateRow } from '../../database/changes';
import type { Session } from '../../session/session';
import { updateRoom } from '../rooms/room-repository';
import type { MapEdit } from './map-edits';

export async function saveMapEdit(session: Session, roomId: string, edit: MapEdit): Promise<void> {
  if (edit.type === 'set_wet_area') {
    await updateRoom(session, roomId, toWetAreaFields(edit.wetArea));
  } else if (edit.type === 'move_point') {
    const values = { x_ft: edit.position?.x ?? null, y_ft: edit.position?.y ?? null };
    await session.database.save([updateRow('moisture_points', edit.pointId, values)]);
  }
}
