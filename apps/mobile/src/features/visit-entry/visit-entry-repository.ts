import { insertRow, type Change } from '../../database/changes';
import type { Session } from '../../session/session';
import type { VisitDraft } from './visit-draft';
import { listFields, parseField, TEMPERATURE_FIELD } from './visit-fields';
import { getSurfaceRowKey, type VisitRow } from './visit-form';

const LAST_METER_KEY = 'last-meter';

function getDraftKey(jobId: string): string {
  return `visit-draft:${jobId}`;
}

export function loadStoredDraft({ database }: Session, jobId: string): Promise<VisitDraft | null> {
  return database.getLocalValue<VisitDraft>(getDraftKey(jobId));
}

/** A null `draft` deletes the stored one. */
export function storeDraft(
  { database }: Session,
  jobId: string,
  draft: VisitDraft | null,
): Promise<void> {
  return database.setLocalValue(getDraftKey(jobId), draft);
}

export async function createDraft({ database, clock, createId }: Session): Promise<VisitDraft> {
  const meter = (await database.getLocalValue<string>(LAST_METER_KEY)) ?? '';
  return { visitId: createId(), visitedAt: clock.getTimestamp(), meter, entries: {} };
}

/** Null for a row without valid values, and for the surface row, which has no reading of its own. */
function createReadingChange(
  id: string,
  jobId: string,
  draft: VisitDraft,
  row: VisitRow,
): Change | null {
  const entry = draft.entries[row.key];
  const [firstValue = null, secondValue = null] = listFields(row).map((field) =>
    parseField(entry, field),
  );
  if (row.kind === 'surface' || firstValue === null) return null;

  const auto = entry?.auto;
  const measurement = {
    job_id: jobId,
    visit_id: draft.visitId,
    source: auto ? 'ble' : 'manual',
    taken_at: auto?.capturedAt ?? draft.visitedAt,
    equipment_id: auto?.equipmentId ?? null,
    meter: auto?.serial ?? draft.meter,
  } as const;
  if (row.kind === 'moisture') {
    return insertRow('moisture_readings', id, {
      ...measurement,
      moisture_point_id: row.point.id,
      value: firstValue,
    });
  }
  if (secondValue === null) return null;

  const surfaceEntry =
    row.point === 'affected' && row.chamberId
      ? draft.entries[getSurfaceRowKey(row.chamberId)]
      : undefined;
  return insertRow('readings', id, {
    ...measurement,
    chamber_id: row.chamberId,
    point: row.point,
    temp_f: firstValue,
    rh: secondValue,
    surface_temp_f: parseField(surfaceEntry, TEMPERATURE_FIELD),
    ...(row.placement && {
      placement_id: row.placement.id,
      equipment_id: row.placement.equipment_id,
    }),
  });
}

/** Saves the visit with its readings and deletes the draft, in one transaction. */
export async function saveVisit(
  { database, createId }: Session,
  jobId: string,
  draft: VisitDraft,
  rows: readonly VisitRow[],
): Promise<void> {
  await database.save(
    [
      insertRow('visits', draft.visitId, { job_id: jobId, visited_at: draft.visitedAt }),
      ...rows.flatMap((row) => createReadingChange(createId(), jobId, draft, row) ?? []),
    ],
    { localValues: { [getDraftKey(jobId)]: null, [LAST_METER_KEY]: draft.meter } },
  );
}
