/** The rules that one table adds to those that its declaration states. */
import { getStalePinValues } from '@drying/domain/job-location';
import { createAlertRuleId, createEquipmentId } from '@drying/domain/identifiers';
import { isInRange, MOISTURE_RANGES } from '@drying/domain/limits';
import { getNextPointNumber } from '@drying/domain/moisture-progress';
import { calculateDewPoint, calculateGpp } from '@drying/domain/psychrometrics';
import type { MoistureScale } from '@drying/domain/vocabulary';
import { TABLES, type Row, type TableName } from '@drying/protocol/tables';
import { RATING_FIELDS, REPORTED_EQUIPMENT_FIELDS } from '@drying/protocol/tables/equipment-tables';
import type { Member } from '../accounts/authentication';
import { Rejection, type Operation } from './operation';
import type { WorkingSet } from './working-set';

export interface Write<Name extends TableName> {
  operation: Operation;
  member: Member;
  rows: WorkingSet;
  /** Null for an insert. */
  previous: Row<Name> | null;
  /** The row with the operation's values merged in. Its references have been checked. */
  row: Row<Name>;
}

/** Throws a `Rejection`, or returns the fields that the server derives or replaces. */
type TableRule<Name extends TableName> = (write: Write<Name>) => Partial<Row<Name>> | void;

function requireMoistureValue(field: string, value: number, scale: MoistureScale): void {
  const range = MOISTURE_RANGES[scale];
  if (isInRange(value, range)) return;
  throw new Rejection(
    'invalid_value',
    `${field} must be from ${range.min} to ${range.max} on the ${scale} scale, received ${value}`,
  );
}

function requireDerivedId(id: string, expectedId: string, source: string): void {
  if (id === expectedId) return;
  throw new Rejection('invalid_value', `id must be ${expectedId}, the UUIDv5 of ${source}`);
}

function applyUserRule({ member, row }: Write<'users'>): void {
  if (row.id !== member.userId) {
    throw new Rejection('forbidden', `id must be the signed-in user's, ${member.userId}`);
  }
}

function applyEquipmentRule({ operation, member, previous, row }: Write<'equipment'>): void {
  if (!previous)
    requireDerivedId(row.id, createEquipmentId(member.companyId, row.serial), 'serial');
  if (member.role === 'admin') return;
  if (!previous && !row.smart) {
    throw new Rejection('forbidden', 'smart must be true: only an admin adds other units');
  }
  const inventoryField = Object.keys(operation.payload).find(
    (field) => field in TABLES.equipment.fields && !(field in REPORTED_EQUIPMENT_FIELDS),
  );
  if (previous && inventoryField) {
    throw new Rejection('forbidden', `only an admin may change a unit's ${inventoryField}`);
  }
}

function applyJobRule({
  operation,
  member,
  rows,
  previous,
  row,
}: Write<'jobs'>): Partial<Row<'jobs'>> {
  // An update that brings its own position keeps it.
  if (previous) return 'lat' in operation.payload ? {} : getStalePinValues(previous, row.address);
  const company = rows.get('companies', member.companyId);
  if (!company || 'billing_rule' in operation.payload) return {};
  return { billing_rule: company.billing_rule };
}

function applyDryStandardRule({ row }: Write<'dry_standards'>): void {
  requireMoistureValue('value', row.value, row.moisture_scale);
  if (row.dry_goal !== null) requireMoistureValue('dry_goal', row.dry_goal, row.moisture_scale);
}

function applyMoisturePointRule({
  rows,
  previous,
  row,
}: Write<'moisture_points'>): Partial<Row<'moisture_points'>> {
  if (row.dry_goal !== null) requireMoistureValue('dry_goal', row.dry_goal, row.moisture_scale);
  const changesScale = previous !== null && previous.moisture_scale !== row.moisture_scale;
  if (
    changesScale &&
    rows.findReferencingRows('moisture_readings', 'moisture_point_id', row.id).length > 0
  ) {
    throw new Rejection(
      'scale_in_use',
      `moisture_scale must stay ${previous.moisture_scale}: the point has readings`,
    );
  }

  if (previous?.point_number === row.point_number) return {};
  const jobPoints = rows.findReferencingRows('moisture_points', 'job_id', row.job_id);
  const isTaken = jobPoints.some((point) => point.point_number === row.point_number);
  return isTaken ? { point_number: getNextPointNumber(jobPoints) } : {};
}

function applyPlacementRule({
  operation,
  rows,
  previous,
  row,
}: Write<'placements'>): Partial<Row<'placements'>> {
  if (row.removed_at !== null && row.removed_at < row.placed_at) {
    throw new Rejection(
      'invalid_value',
      `removed_at must not be before placed_at ${row.placed_at}, received ${row.removed_at}`,
    );
  }
  const unit = row.equipment_id === null ? undefined : rows.get('equipment', row.equipment_id);
  if (previous || !unit) return {};

  const ratingFields = Object.keys(RATING_FIELDS) as (keyof typeof RATING_FIELDS)[];
  const unitValues = [
    ['equipment_type', unit.type] as const,
    ...ratingFields.map((field) => [field, unit[field]] as const),
  ];
  return Object.fromEntries(unitValues.filter(([field]) => !(field in operation.payload)));
}

function applyMoistureReadingRule({ rows, row }: Write<'moisture_readings'>): void {
  const point = rows.get('moisture_points', row.moisture_point_id);
  if (point) requireMoistureValue('value', row.value, point.moisture_scale);
}

function applyAlertEventRule({
  operation,
  previous,
  row,
}: Write<'alert_events'>): Partial<Row<'alert_events'>> {
  if (previous?.acknowledged === row.acknowledged) return {};
  return { acknowledged_at: row.acknowledged ? operation.updatedAt : null };
}

export const TABLE_RULES: { [Name in TableName]?: TableRule<Name> } = {
  users: applyUserRule,
  equipment: applyEquipmentRule,
  jobs: applyJobRule,
  dry_standards: applyDryStandardRule,
  moisture_points: applyMoisturePointRule,
  placements: applyPlacementRule,
  readings: ({ row }) => ({
    gpp: calculateGpp(row.temp_f, row.rh),
    dew_point_f: calculateDewPoint(row.temp_f, row.rh),
  }),
  moisture_readings: applyMoistureReadingRule,
  alert_rules: ({ row }) =>
    requireDerivedId(row.id, createAlertRuleId(row.job_id, row.type), 'type'),
  alert_events: applyAlertEventRule,
};
