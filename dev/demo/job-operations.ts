/** Converts a job description to the sync operations that a phone would have sent. */
import { createEquipmentId } from '@drying/domain/identifiers';
import type { SyncOperation } from '@drying/protocol/sync';
import type { InsertValues, TableName, UpdateValues } from '@drying/protocol/tables';
import { DateTime } from 'luxon';
import { v4 as createRandomUuid, v5 as createUuidV5 } from 'uuid';
import { createUpsert } from '../../test/support/api-client';
import type { JobDescription, ReadingDescription, VisitDescription } from './job-description';

const CORRECTION_DELAY_MINUTES = 12;
const JOB_ENTRY_HOUR = 8;
const AIR_METER = 'Thermo-hygrometer 2';
const MOISTURE_METER = 'Moisture meter 1';

/** The ids of a described job's rows, by the names that its description uses. */
export interface JobIds {
  id: string;
  getChamberId(name: string): string;
  getRoomId(name: string): string;
  getPointId(pointNumber: number): string;
  getVisitId(visitIndex: number): string;
  getPlacementId(serial: string, chamberName: string): string;
  getEquipmentId(serial: string): string;
}

export function createJobIds(companyId: string): JobIds {
  const id = createRandomUuid();
  return {
    id,
    getChamberId: (name) => createUuidV5(`chamber ${name}`, id),
    getRoomId: (name) => createUuidV5(`room ${name}`, id),
    getPointId: (pointNumber) => createUuidV5(`point ${pointNumber}`, id),
    getVisitId: (visitIndex) => createUuidV5(`visit ${visitIndex}`, id),
    getPlacementId: (serial, chamberName) => createUuidV5(`placement ${serial} ${chamberName}`, id),
    getEquipmentId: (serial) => createEquipmentId(companyId, serial),
  };
}

/** `enteredAt` is the operation's `updated_at`, and so a new row's `created_at`. */
export function createOperation<Table extends TableName>(
  table: Table,
  enteredAt: string,
  values: (InsertValues<Table> | UpdateValues<Table>) & { id?: string },
): SyncOperation {
  return createUpsert(table, { ...values, updated_at: enteredAt });
}

function createLayoutOperations(description: JobDescription, ids: JobIds): SyncOperation[] {
  const { job, chambers, dry_standards, moisture_points } = description;
  const job_id = ids.id;
  const startOfJob = DateTime.fromISO(job.start_date, { zone: job.time_zone });
  // Lists are in `created_at` order, so each row is entered a second after the previous one.
  let rowCount = 0;
  const getEntryTime = (): string =>
    startOfJob.plus({ hours: JOB_ENTRY_HOUR, seconds: rowCount++ }).toJSDate().toISOString();

  const operations = [
    createOperation('jobs', getEntryTime(), { ...job, id: job_id, completed_at: null }),
  ];
  for (const standard of dry_standards) {
    operations.push(createOperation('dry_standards', getEntryTime(), { ...standard, job_id }));
  }
  for (const { rooms, ...chamber } of chambers) {
    const chamber_id = ids.getChamberId(chamber.name);
    operations.push(
      createOperation('chambers', getEntryTime(), { ...chamber, id: chamber_id, job_id }),
    );
    for (const room of rooms) {
      const room_id = ids.getRoomId(room.name);
      operations.push(
        createOperation('rooms', getEntryTime(), { ...room, id: room_id, job_id, chamber_id }),
      );
      for (const { room: roomName, ...point } of moisture_points) {
        if (roomName !== room.name) continue;
        const standard = dry_standards.find(({ material }) => material === point.material);
        operations.push(
          createOperation('moisture_points', getEntryTime(), {
            ...point,
            id: ids.getPointId(point.point_number),
            job_id,
            chamber_id,
            room_id,
            moisture_scale: standard?.moisture_scale,
          }),
        );
      }
    }
  }
  return operations;
}

function createPlacementOperations(description: JobDescription, ids: JobIds): SyncOperation[] {
  return description.placements.map(({ serial, chamber, point_number, ...placement }) =>
    createOperation('placements', placement.placed_at, {
      ...placement,
      id: ids.getPlacementId(serial, chamber),
      job_id: ids.id,
      chamber_id: ids.getChamberId(chamber),
      equipment_id: ids.getEquipmentId(serial),
      moisture_point_id: point_number === undefined ? null : ids.getPointId(point_number),
    }),
  );
}

function createVisitOperations(
  { corrections }: JobDescription,
  ids: JobIds,
  visit: VisitDescription,
  visitIndex: number,
): SyncOperation[] {
  const { visited_at, notes, minutes_on_site, work_entries = [] } = visit;
  const common = { job_id: ids.id, visit_id: ids.getVisitId(visitIndex), taken_at: visited_at };

  function createReadingOperations(reading: ReadingDescription): SyncOperation[] {
    const { chamber, point, serial, temp_f, rh } = reading;
    const values = {
      ...common,
      point,
      temp_f,
      rh,
      meter: AIR_METER,
      chamber_id: chamber && ids.getChamberId(chamber),
      equipment_id: serial && ids.getEquipmentId(serial),
      placement_id: serial && chamber && ids.getPlacementId(serial, chamber),
    };
    const correction = corrections.find(
      (candidate) =>
        candidate.visit_index === visitIndex &&
        candidate.chamber === chamber &&
        candidate.point === point,
    );
    if (!correction) return [createOperation('readings', visited_at, values)];

    const original = createOperation('readings', visited_at, {
      ...values,
      temp_f: correction.original_temp_f,
    });
    const correctedAt = DateTime.fromISO(visited_at).plus({ minutes: CORRECTION_DELAY_MINUTES });
    return [
      original,
      createOperation('readings', correctedAt.toJSDate().toISOString(), {
        ...values,
        supersedes_id: original.payload.id,
        correction_reason: correction.reason,
      }),
    ];
  }

  return [
    createOperation('visits', visited_at, {
      id: common.visit_id,
      job_id: ids.id,
      visited_at,
      notes,
      minutes_on_site,
    }),
    ...work_entries.map(({ chamber, ...entry }, entryIndex) =>
      // Entries are listed in `created_at` order.
      createOperation('work_entries', new Date(Date.parse(visited_at) + entryIndex).toISOString(), {
        ...entry,
        job_id: ids.id,
        visit_id: common.visit_id,
        chamber_id: chamber && ids.getChamberId(chamber),
      }),
    ),
    ...visit.readings.flatMap(createReadingOperations),
    ...visit.moisture_readings.map(({ point_number, value }) =>
      createOperation('moisture_readings', visited_at, {
        ...common,
        moisture_point_id: ids.getPointId(point_number),
        value,
        meter: MOISTURE_METER,
      }),
    ),
  ];
}

/** The placed units must already be in the inventory. */
export function createJobOperations(description: JobDescription, ids: JobIds): SyncOperation[] {
  const { completed_at } = description.job;
  return [
    ...createLayoutOperations(description, ids),
    ...createPlacementOperations(description, ids),
    ...description.visits.flatMap((visit, visitIndex) =>
      createVisitOperations(description, ids, visit, visitIndex),
    ),
    ...(description.signatures ?? []).map((signature) =>
      createOperation('signatures', signature.signed_at, { ...signature, job_id: ids.id }),
    ),
    ...(completed_at ? [createOperation('jobs', completed_at, { id: ids.id, completed_at })] : []),
  ];
}
