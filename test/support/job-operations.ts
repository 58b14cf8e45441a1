/** Sync operations that insert valid rows. Each function takes the values that a test cares about. */
import { randomUUID } from 'node:crypto';
import { createAlertRuleId, createEquipmentId } from '@drying/domain/identifiers';
import type { SyncOperation } from '@drying/protocol/sync';
import type { TableName } from '@drying/protocol/tables';
import { createUpsert, type TestUser } from './api-client';

const TIMESTAMP = '2026-10-05T15:00:00.000Z';

/** The required fields of each table that a phone inserts into, except for references. */
const REQUIRED_VALUES = {
  equipment: { type: 'dehumidifier', smart: true },
  jobs: {
    name: 'Miller residence',
    loss_class: 2,
    category: 1,
    time_zone: 'America/Chicago',
    start_date: '2026-10-05',
    target_date: '2099-10-08',
  },
  chambers: { name: 'Main floor' },
  rooms: { name: 'Kitchen', length_ft: 12, width_ft: 10, height_ft: 8 },
  dry_standards: { material: 'Drywall', value: 10 },
  moisture_points: { label: 'North wall', material: 'Drywall' },
  placements: { placed_at: TIMESTAMP },
  placement_edits: { previous_placed_at: TIMESTAMP, placed_at: TIMESTAMP, reason: 'Typing error' },
  power_events: { power: true, source: 'ble', occurred_at: TIMESTAMP },
  visits: { visited_at: TIMESTAMP },
  readings: { point: 'affected', temp_f: 70, rh: 50, taken_at: TIMESTAMP },
  moisture_readings: { value: 30, taken_at: TIMESTAMP },
  work_entries: { action: 'extraction' },
  photos: { taken_at: TIMESTAMP },
  signatures: {
    kind: 'authorization',
    wording: 'I authorize the work.',
    signer_name: 'Pat Miller',
    signed_at: TIMESTAMP,
    path: 'M0 0L10 10Z',
  },
  alert_rules: { type: 'gpp' },
} satisfies Partial<Record<TableName, object>>;

export type InsertableTable = keyof typeof REQUIRED_VALUES;

export function createInsert(
  table: InsertableTable,
  values: Record<string, unknown> = {},
): SyncOperation {
  return createUpsert(table, { ...REQUIRED_VALUES[table], ...values });
}

export function createUnitInsert(
  companyId: string,
  values: Record<string, unknown> = {},
): SyncOperation {
  const serial = String(values.serial ?? `DH-${randomUUID()}`);
  return createInsert('equipment', { id: createEquipmentId(companyId, serial), serial, ...values });
}

/** Saves one row and returns its id. */
export async function saveRow(
  user: TestUser,
  table: InsertableTable,
  values: Record<string, unknown> = {},
): Promise<string> {
  const operation =
    table === 'equipment' ? createUnitInsert(user.company.id, values) : createInsert(table, values);
  await user.save(operation);
  return operation.payload.id;
}

/** Saves a job with one chamber. The result can be spread into the values of the job's rows. */
export async function saveJob(
  user: TestUser,
  values: Record<string, unknown> = {},
): Promise<{ job_id: string; chamber_id: string }> {
  const job = createInsert('jobs', values);
  const chamber = createInsert('chambers', { job_id: job.payload.id });
  await user.save(job, chamber);
  return { job_id: job.payload.id, chamber_id: chamber.payload.id };
}

/** One insert per table, in an order that applies. Together they form one job. */
export function createJobInserts(companyId: string): Record<InsertableTable, SyncOperation> {
  const equipment = createUnitInsert(companyId);
  const job_id = randomUUID();
  const [chamber_id, room_id, moisture_point_id, placement_id, visit_id] = Array.from(
    { length: 5 },
    () => randomUUID(),
  );
  const equipment_id = equipment.payload.id;
  return {
    equipment,
    jobs: createInsert('jobs', { id: job_id }),
    chambers: createInsert('chambers', { id: chamber_id, job_id }),
    rooms: createInsert('rooms', { id: room_id, job_id, chamber_id }),
    dry_standards: createInsert('dry_standards', { job_id }),
    moisture_points: createInsert('moisture_points', {
      id: moisture_point_id,
      job_id,
      chamber_id,
      room_id,
    }),
    placements: createInsert('placements', { id: placement_id, job_id, chamber_id, equipment_id }),
    placement_edits: createInsert('placement_edits', { job_id, placement_id }),
    power_events: createInsert('power_events', { job_id, equipment_id }),
    visits: createInsert('visits', { id: visit_id, job_id }),
    readings: createInsert('readings', { job_id, visit_id, chamber_id }),
    moisture_readings: createInsert('moisture_readings', { job_id, visit_id, moisture_point_id }),
    work_entries: createInsert('work_entries', { job_id, visit_id }),
    photos: createInsert('photos', { job_id, room_id }),
    signatures: createInsert('signatures', { job_id }),
    alert_rules: createInsert('alert_rules', { id: createAlertRuleId(job_id, 'gpp'), job_id }),
  };
}
