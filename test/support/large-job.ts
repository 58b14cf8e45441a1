/** Synthetic jobs at the sizes that reports are checked and timed at. */
import { roundTo } from '@drying/domain/numbers';
import { addDays, addHours } from '@drying/domain/time';
import type { AirPoint } from '@drying/domain/vocabulary';
import type { JobRecords, Row } from '@drying/protocol/tables';
import { createReferenceJob } from './reference-job';
import {
  createAirReading,
  createJobRecords,
  createRow,
  createUnit,
  createUnitPlacement,
  START_TIME,
} from './rows';

const DAY_COUNT = 21;
const CHAMBER_NAMES = [
  'Lobby',
  'East corridor',
  'West corridor',
  'Operatories 1 to 4',
  'Sterilization and laboratory rooms behind the north containment barrier',
  'Records',
  'Break room',
  'Basement',
];
const POINTS_PER_CHAMBER = 15;
const MATERIALS = ['Drywall', 'Framing', 'Plywood'];
const GATEWAY_POINTS = ['affected', 'unaffected', 'outside'] as const;
const GATEWAY_DAY_COUNT = 5;

function getAir(point: AirPoint, dayOffset: number): { temp_f: number; rh: number } {
  const wetness = Math.exp(-dayOffset / 5);
  const cycle = Math.sin(2 * Math.PI * dayOffset) + Math.sin(1.3 * dayOffset);
  const [tempF, rh] = {
    affected: [86 - 12 * wetness, 25 + 48 * wetness + cycle],
    outlet: [103 - 8 * wetness, 10 + 16 * wetness],
    unaffected: [71 + cycle, 45 + cycle],
    hvac: [68, 44 + cycle],
    outside: [56 + 6 * cycle, 62 - 9 * cycle],
  }[point];
  return { temp_f: roundTo(tempF ?? 0, 1), rh: roundTo(rh ?? 0, 1) };
}

function addChamber(records: JobRecords, name: string, chamberIndex: number): void {
  const chamber = createRow('chambers', { name });
  const rooms = ['North room', 'South room'].map((roomName) =>
    createRow('rooms', { chamber_id: chamber.id, name: roomName, wet_floor_ft2: 90 }),
  );
  const units = [
    createUnit({ serial: `DH-${300 + chamberIndex}`, capacity_ppd: 80 }),
    ...[1, 2, 3, 4].map((number) =>
      createUnit({ type: 'air_mover', serial: `AM-${chamberIndex + 1}0${number}` }),
    ),
  ];
  const removedAt = addHours(START_TIME, 24 * (DAY_COUNT - 1));
  const times = { removed_at: removedAt, effective_removed_at: removedAt };

  records.chambers.push(chamber);
  records.rooms.push(...rooms);
  records.equipment.push(...units);
  records.placements.push(
    ...units.map((unit) => createUnitPlacement(unit, { ...times, chamber_id: chamber.id })),
  );
  for (let index = 0; index < POINTS_PER_CHAMBER; index++) {
    records.moisture_points.push(
      createRow('moisture_points', {
        chamber_id: chamber.id,
        room_id: rooms[index < 8 ? 0 : 1]?.id,
        point_number: chamberIndex * POINTS_PER_CHAMBER + index + 1,
        label: index === 3 ? 'Wall behind the cabinets, left of the sink' : `Wall ${index + 1}`,
        material: MATERIALS[index % MATERIALS.length],
      }),
    );
  }
}

function addVisit(records: JobRecords, dayIndex: number): void {
  const time = addHours(START_TIME, 24 * dayIndex - (dayIndex % 4) * 1.5);
  const user_id = records.users[dayIndex % 7 < 5 ? 0 : 1]?.id;
  const visit = createRow('visits', { visited_at: time, created_at: time, user_id });
  const measurement = { visit_id: visit.id, taken_at: time, created_at: time, user_id };
  const addAirReading = (point: AirPoint, values: Partial<Row<'readings'>>): number =>
    records.readings.push(
      createAirReading({
        ...measurement,
        ...getAir(point, dayIndex),
        ...values,
        point,
        meter: 'Thermo-hygrometer 2',
      }),
    );

  records.visits.push(visit);
  addAirReading('outside', { chamber_id: null });
  for (const { id: chamber_id } of records.chambers) {
    const dehumidifier = records.placements.find((row) => row.chamber_id === chamber_id);
    addAirReading('affected', { chamber_id });
    addAirReading('unaffected', { chamber_id });
    addAirReading('outlet', { chamber_id, equipment_id: dehumidifier?.equipment_id });
  }
  for (const { id, point_number } of records.moisture_points) {
    const value = roundTo(9 + 70 * Math.exp(-dayIndex / (2 + (point_number % 5))), 1);
    records.moisture_readings.push(
      createRow('moisture_readings', {
        ...measurement,
        moisture_point_id: id,
        value,
        meter: 'Pin meter 1',
      }),
    );
  }
}

/** 21 days, 8 chambers and 120 points, each read every day. */
export function createLargeJob(): JobRecords {
  const records = createJobRecords({
    job: createRow('jobs', {
      name: 'Harbor Dental sprinkler',
      address: '88 Harbor Road, Suite 2, Omaha, NE 68102',
      target_date: addDays('2026-10-05', DAY_COUNT - 1),
      completed_at: addHours(START_TIME, 24 * DAY_COUNT),
    }),
    chambers: [],
    dry_standards: MATERIALS.map((material) => createRow('dry_standards', { material })),
  });
  records.users.push(createRow('users', { name: 'Sam Whitfield', email: 'sam@example.com' }));
  CHAMBER_NAMES.forEach((name, index) => addChamber(records, name, index));
  for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex++) addVisit(records, dayIndex);
  return records;
}

/** The reference job with `readingCount` gateway readings over five days in its last chamber. */
export function createGatewayJob(readingCount: number): JobRecords {
  const records = createReferenceJob();
  const sampleCount = readingCount / GATEWAY_POINTS.length;
  const firstMidnight = '2026-10-05T05:00:00.000Z';
  const visits = Array.from({ length: GATEWAY_DAY_COUNT }, (_, dayIndex) =>
    createRow('visits', {
      visited_at: addHours(firstMidnight, 24 * dayIndex),
      remote: true,
      user_id: null,
    }),
  );
  records.visits.push(...visits);

  for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex++) {
    const dayOffset = (GATEWAY_DAY_COUNT * sampleIndex) / sampleCount;
    const time = addHours(firstMidnight, 24 * dayOffset);
    for (const point of GATEWAY_POINTS) {
      records.readings.push(
        createAirReading({
          ...getAir(point, dayOffset),
          point,
          chamber_id: point === 'outside' ? null : records.chambers.at(-1)?.id,
          visit_id: visits[Math.floor(dayOffset)]?.id,
          source: 'gateway',
          meter: 'GW-10442',
          user_id: null,
          taken_at: time,
          created_at: time,
        }),
      );
    }
  }
  return records;
}
