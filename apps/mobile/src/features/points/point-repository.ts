import type { MeasuredMaterial } from '@drying/domain/dry-goals';
import { getNextPointNumber } from '@drying/domain/moisture-progress';
import type { JobRecords, Row } from '@drying/protocol/tables';
import { deleteRow, insertRow, updateRow, type Change } from '../../database/changes';
import type { Session } from '../../session/session';
import { createStandardChanges } from '../dry-standards/dry-standard-repository';
import type { PointFormValues } from './point-form';

function listStandardChanges(
  session: Session,
  records: JobRecords,
  { material, moisture_scale }: MeasuredMaterial,
  value: number | null,
): Change[] {
  if (value === null) return [];
  return createStandardChanges(session, records, { material, moisture_scale, value });
}

/** Returns the new point's number. */
export async function createPoint(
  session: Session,
  records: JobRecords,
  chamberId: string,
  { standard_value, ...values }: PointFormValues,
): Promise<number> {
  const point_number = getNextPointNumber(records.moisture_points);
  await session.database.save([
    ...listStandardChanges(session, records, values, standard_value),
    insertRow('moisture_points', session.createId(), {
      ...values,
      point_number,
      job_id: records.job.id,
      chamber_id: chamberId,
    }),
  ]);
  return point_number;
}

/** A point that changes room loses its position on the map. */
export async function updatePoint(
  session: Session,
  records: JobRecords,
  point: Row<'moisture_points'>,
  { standard_value = null, ...values }: Partial<PointFormValues>,
): Promise<void> {
  const position = 'room_id' in values ? { x_ft: null, y_ft: null } : {};
  await session.database.save([
    ...listStandardChanges(session, records, { ...point, ...values }, standard_value),
    updateRow('moisture_points', point.id, { ...values, ...position }),
  ]);
}

export interface Removal {
  removed_at: string;
  removal_note: string;
  /** True records on the job that asbestos and lead were checked. */
  isAsbestosChecked: boolean;
}

export async function removePoint(
  { database, clock }: Session,
  point: Row<'moisture_points'>,
  { isAsbestosChecked, ...values }: Removal,
): Promise<void> {
  const jobChanges = isAsbestosChecked
    ? [updateRow('jobs', point.job_id, { asbestos_checked_at: clock.getTimestamp() })]
    : [];
  await database.save([...jobChanges, updateRow('moisture_points', point.id, values)]);
}

export async function undoPointRemoval({ database }: Session, pointId: string): Promise<void> {
  await database.save([
    updateRow('moisture_points', pointId, { removed_at: null, removal_note: '' }),
  ]);
}

export async function deletePoint({ database }: Session, pointId: string): Promise<void> {
  await database.save([deleteRow('moisture_points', pointId)]);
}
