/** The reference job as the rows that a server would hold for it. */
import { addHours } from '@drying/domain/time';
import type { AirPoint, EquipmentType, MoistureScale } from '@drying/domain/vocabulary';
import type { JobRecords, Row } from '@drying/protocol/tables';
import REFERENCE_JOB from '../../dev/demo/reference-job.json';
import {
  createAirReading,
  createJobRecords,
  createRow,
  createUnit,
  createUnitPlacement,
} from './rows';

export { REFERENCE_JOB };

const CORRECTION_DELAY_HOURS = 0.5;

/** Returns the first row whose `field` equals `value`, and throws when there is none. */
export function findRow<Item, Field extends keyof Item>(
  rows: readonly Item[],
  field: Field,
  value: Item[Field],
): Item {
  const row = rows.find((candidate) => candidate[field] === value);
  if (!row) throw new Error(`no row has ${String(field)} ${String(value)}`);
  return row;
}

function addRooms(records: JobRecords): void {
  for (const { rooms, ...values } of REFERENCE_JOB.chambers) {
    const chamber = createRow('chambers', values);
    records.chambers.push(chamber);
    records.rooms.push(
      ...rooms.map((room) => createRow('rooms', { ...room, chamber_id: chamber.id })),
    );
  }
}

/** Points have no goal of their own, so their goals follow from the dry standards. */
function addMoisturePoints(records: JobRecords): void {
  records.dry_standards = REFERENCE_JOB.dry_standards.map(({ material, moisture_scale, value }) =>
    createRow('dry_standards', {
      material,
      value,
      moisture_scale: moisture_scale as MoistureScale,
    }),
  );
  records.moisture_points = REFERENCE_JOB.moisture_points.map(({ room: roomName, ...values }) => {
    const room = findRow(records.rooms, 'name', roomName);
    return createRow('moisture_points', {
      ...values,
      room_id: room.id,
      chamber_id: room.chamber_id,
      moisture_scale: findRow(records.dry_standards, 'material', values.material).moisture_scale,
    });
  });
}

function addEquipment(records: JobRecords): void {
  records.equipment = REFERENCE_JOB.equipment.map((unit) =>
    createUnit({ ...unit, type: unit.type as EquipmentType }),
  );
  records.placements = REFERENCE_JOB.placements.map(({ serial, chamber, ...times }) =>
    createUnitPlacement(findRow(records.equipment, 'serial', serial), {
      ...times,
      created_at: times.placed_at,
      effective_removed_at: times.removed_at,
      chamber_id: findRow(records.chambers, 'name', chamber).id,
    }),
  );
}

function addVisit(
  records: JobRecords,
  source: (typeof REFERENCE_JOB.visits)[number],
  visitIndex: number,
): void {
  const time = source.visited_at;
  const visit = createRow('visits', { visited_at: time, created_at: time, updated_at: time });
  const measurement = { visit_id: visit.id, taken_at: time, created_at: time, updated_at: time };
  const correctionRows: Row<'readings'>[] = [];

  for (const { chamber, point, serial, temp_f, rh } of source.readings) {
    const unit = serial === null ? null : findRow(records.equipment, 'serial', serial);
    const values = {
      ...measurement,
      temp_f,
      rh,
      point: point as AirPoint,
      chamber_id: chamber === null ? null : findRow(records.chambers, 'name', chamber).id,
      equipment_id: unit && unit.id,
      placement_id: unit && findRow(records.placements, 'equipment_id', unit.id).id,
    };
    const correction = REFERENCE_JOB.corrections.find(
      (entry) =>
        entry.visit_index === visitIndex && entry.chamber === chamber && entry.point === point,
    );
    const original = createAirReading({ ...values, temp_f: correction?.original_temp_f ?? temp_f });
    records.readings.push(original);
    if (!correction) continue;
    const correctedAt = addHours(visit.visited_at, CORRECTION_DELAY_HOURS);
    correctionRows.push(
      createAirReading({
        ...values,
        supersedes_id: original.id,
        correction_reason: correction.reason,
        created_at: correctedAt,
        updated_at: correctedAt,
      }),
    );
  }

  records.visits.push(visit);
  records.readings.push(...correctionRows);
  for (const { point_number, value } of source.moisture_readings) {
    const point = findRow(records.moisture_points, 'point_number', point_number);
    records.moisture_readings.push(
      createRow('moisture_readings', { ...measurement, moisture_point_id: point.id, value }),
    );
  }
}

/** The whole job, closed. */
export function createReferenceJob(): JobRecords {
  const job = createRow('jobs', { ...REFERENCE_JOB.job, status: 'completed' });
  const records = createJobRecords({ job, chambers: [] });
  addRooms(records);
  addMoisturePoints(records);
  addEquipment(records);
  REFERENCE_JOB.visits.forEach((visit, index) => addVisit(records, visit, index));
  return records;
}

/** The job while still open, with only what had been entered by `timestamp` (any offset). */
export function createReferenceJobAt(timestamp: string): JobRecords {
  const now = new Date(timestamp).toISOString();
  const records = createReferenceJob();
  const isEntered = (row: { created_at: string }): boolean => row.created_at <= now;
  const getTimeIfPast = (time: string | null): string | null => (time && time <= now ? time : null);
  const visits = records.visits.filter(isEntered);
  return {
    ...records,
    job: { ...records.job, completed_at: null, status: visits.length > 0 ? 'active' : 'setup' },
    visits,
    readings: records.readings.filter(isEntered),
    moisture_readings: records.moisture_readings.filter(isEntered),
    moisture_points: records.moisture_points.map((point) => ({
      ...point,
      removed_at: getTimeIfPast(point.removed_at),
    })),
    placements: records.placements.filter(isEntered).map((placement) => ({
      ...placement,
      removed_at: getTimeIfPast(placement.removed_at),
      effective_removed_at: getTimeIfPast(placement.effective_removed_at),
    })),
  };
}
