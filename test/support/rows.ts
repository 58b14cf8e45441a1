/**
 * Factories for stored rows. Each result has passed its table's schema, so defaults are applied
 * and a timestamp may be given with any offset. Rows belong to one default job and chamber.
 */
import { randomUUID } from 'node:crypto';
import { createEquipmentId } from '@drying/domain/identifiers';
import { calculateDewPoint, calculateGpp } from '@drying/domain/psychrometrics';
import { ROW_SCHEMAS } from '@drying/protocol/row-schemas';
import {
  JOB_TABLE_NAMES,
  type JobRecords,
  type JobTableName,
  type Row,
  type TableName,
} from '@drying/protocol/tables';

export const COMPANY_ID = '00000000-0000-4000-8000-000000000001';
export const USER_ID = '00000000-0000-4000-8000-000000000002';
export const JOB_ID = '00000000-0000-4000-8000-000000000003';
export const CHAMBER_ID = '00000000-0000-4000-8000-000000000004';
export const MOISTURE_POINT_ID = '00000000-0000-4000-8000-000000000005';
/** Monday, 3:00 PM in the default job's zone. */
export const START_TIME = '2026-10-05T20:00:00.000Z';

type Values<Name extends TableName> = Partial<Row<Name>>;

const REQUIRED_VALUES: { [Name in TableName]?: Values<Name> } = {
  companies: { id: COMPANY_ID, name: 'Acme Dry' },
  users: { name: 'Dana Ortiz', email: 'dana@example.com', role: 'admin' },
  equipment: { type: 'dehumidifier', serial: 'DH-2231' },
  jobs: {
    id: JOB_ID,
    name: 'Maple Street washer overflow',
    loss_class: 2,
    category: 1,
    time_zone: 'America/Chicago',
    start_date: '2026-10-05',
    target_date: '2026-10-08',
  },
  chambers: { name: 'Main floor' },
  rooms: { chamber_id: CHAMBER_ID, name: 'Den', length_ft: 12, width_ft: 10, height_ft: 8 },
  dry_standards: { material: 'Drywall', value: 9 },
  moisture_points: { chamber_id: CHAMBER_ID, label: 'North wall', material: 'Drywall' },
  placements: { chamber_id: CHAMBER_ID, equipment_type: 'air_mover', placed_at: START_TIME },
  visits: { visited_at: START_TIME },
  readings: { chamber_id: CHAMBER_ID, point: 'affected', taken_at: START_TIME },
  moisture_readings: { moisture_point_id: MOISTURE_POINT_ID, value: 40, taken_at: START_TIME },
};

export function createRow<Name extends TableName>(
  table: Name,
  values: Values<Name> = {},
): Row<Name> {
  return ROW_SCHEMAS[table].row.parse({
    id: randomUUID(),
    created_at: START_TIME,
    updated_at: START_TIME,
    deleted_at: null,
    company_id: COMPANY_ID,
    job_id: JOB_ID,
    user_id: USER_ID,
    ...REQUIRED_VALUES[table],
    ...values,
  }) as Row<Name>;
}

/** Derives GPP and dew point as the server does. */
export function createAirReading(values: Values<'readings'> = {}): Row<'readings'> {
  const { temp_f = 80, rh = 40 } = values;
  const derivedValues = {
    gpp: calculateGpp(temp_f, rh),
    dew_point_f: calculateDewPoint(temp_f, rh),
  };
  return createRow('readings', { temp_f, rh, ...derivedValues, ...values });
}

/** Derives the id from the serial. */
export function createUnit(values: Values<'equipment'> = {}): Row<'equipment'> {
  const unit = createRow('equipment', values);
  return { ...unit, id: createEquipmentId(unit.company_id, unit.serial) };
}

/** Copies the unit's type and ratings as the server does. */
export function createUnitPlacement(
  unit: Row<'equipment'>,
  values: Values<'placements'> = {},
): Row<'placements'> {
  const { technology, capacity_ppd, capacity_cfm, rated_amps, line_code } = unit;
  const ratings = { technology, capacity_ppd, capacity_cfm, rated_amps, line_code };
  return createRow('placements', {
    equipment_id: unit.id,
    equipment_type: unit.type,
    ...ratings,
    ...values,
  });
}

/** The default job with its one chamber and no other rows. */
export function createJobRecords(overrides: Partial<JobRecords> = {}): JobRecords {
  const emptyTables = Object.fromEntries(JOB_TABLE_NAMES.map((table) => [table, []]));
  return {
    ...(emptyTables as Record<JobTableName, never[]>),
    company: createRow('companies'),
    job: createRow('jobs'),
    users: [createRow('users', { id: USER_ID })],
    equipment: [],
    chambers: [createRow('chambers', { id: CHAMBER_ID })],
    ...overrides,
  };
}
