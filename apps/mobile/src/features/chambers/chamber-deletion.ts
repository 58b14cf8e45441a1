import { formatCount, formatList } from '@drying/domain/formatting';
import type { JobRecords } from '@drying/protocol/tables';

export type ChamberDeletion =
  { isAllowed: true; consequence: string } | { isAllowed: false; reason: string };

/** Whether a chamber can be deleted, in the user's words. */
export function describeChamberDeletion(records: JobRecords, chamberId: string): ChamberDeletion {
  const isInChamber = (row: { chamber_id: string | null }): boolean => row.chamber_id === chamberId;
  const pointIds = new Set(records.moisture_points.filter(isInChamber).map(({ id }) => id));
  const hasReadings =
    records.readings.some(isInChamber) ||
    records.moisture_readings.some((reading) => pointIds.has(reading.moisture_point_id));
  if (hasReadings) {
    return { isAllowed: false, reason: 'This chamber has readings, so it stays in the log.' };
  }
  if (records.chambers.length === 1) {
    return { isAllowed: false, reason: 'A job keeps at least one chamber.' };
  }

  const roomCount = records.rooms.filter(isInChamber).length;
  const unitCount = records.placements.filter(isInChamber).length;
  const losses = [
    roomCount > 0 && formatCount(roomCount, 'room'),
    pointIds.size > 0 && formatCount(pointIds.size, 'point'),
    unitCount > 0 && `the equipment days of ${formatCount(unitCount, 'unit')}`,
  ].filter((loss) => loss !== false);
  return {
    isAllowed: true,
    consequence: losses.length > 0 ? `This also deletes ${formatList(losses)}.` : 'It is empty.',
  };
}
