import { deleteRow, insertRow, updateRow, type Change } from '../../database/changes';
import type { Session } from '../../session/session';
import type { ReadingItem } from './visit-readings';

/** The values of a correction. A value that is absent keeps the corrected reading's. */
export interface Correction {
  temp_f?: number;
  rh?: number;
  surface_temp_f?: number | null;
  value?: number;
  correction_reason: string;
  voided: boolean;
}

function createCorrectionChange(id: string, item: ReadingItem, correction: Correction): Change {
  const { job_id, visit_id, taken_at, equipment_id, meter, source } = item.reading;
  const { correction_reason, voided } = correction;
  const measurement = {
    job_id,
    visit_id,
    taken_at,
    equipment_id,
    meter,
    // A typed value is manual. Voiding types none.
    source: voided && source !== 'gateway' ? source : 'manual',
    supersedes_id: item.reading.id,
    correction_reason,
    voided,
  } as const;

  if (item.kind === 'moisture') {
    const { moisture_point_id, value } = { ...item.reading, ...correction };
    return insertRow('moisture_readings', id, { ...measurement, moisture_point_id, value });
  }
  const { chamber_id, point, placement_id, temp_f, rh, surface_temp_f } = {
    ...item.reading,
    ...correction,
  };
  return insertRow('readings', id, {
    ...measurement,
    chamber_id,
    point,
    placement_id,
    temp_f,
    rh,
    surface_temp_f,
  });
}

/** Readings are append-only, so a correction is a new row that supersedes the current one. */
export async function correctReading(
  { database, createId }: Session,
  item: ReadingItem,
  correction: Correction,
): Promise<void> {
  await database.save([createCorrectionChange(createId(), item, correction)]);
}

export async function changeVisitTime(
  { database }: Session,
  visitId: string,
  visitedAt: string,
): Promise<void> {
  await database.save([updateRow('visits', visitId, { visited_at: visitedAt })]);
}

export async function deleteVisit({ database }: Session, visitId: string): Promise<void> {
  await database.save([deleteRow('visits', visitId)]);
}
