import { getHoursBetween } from '@drying/domain/time';

/** A capture or a placement further than this from the visit's time belongs to another visit. */
export const MAX_VISIT_DURATION_HOURS = 3;

export type FieldName = 'temp_f' | 'rh' | 'value';

/** Where the values of a row marked "auto" came from. */
export interface AutoCapture {
  serial: string;
  equipmentId: string | null;
  capturedAt: string;
}

/** What one row holds. A row that was typed in, or emptied by hand, has no `auto`. */
export interface RowEntry {
  texts: Partial<Record<FieldName, string>>;
  auto?: AutoCapture;
}

/** A visit that is being entered. It is stored as JSON, so a change here needs a migration. */
export interface VisitDraft {
  visitId: string;
  visitedAt: string;
  meter: string;
  /** By `VisitRow.key`. */
  entries: Record<string, RowEntry>;
}

export function hasText(entry: RowEntry | undefined): boolean {
  return Object.values(entry?.texts ?? {}).some((text) => text !== '');
}

export function hasTypedValue(draft: VisitDraft): boolean {
  return Object.values(draft.entries).some((entry) => !entry.auto && hasText(entry));
}

export function isDuringVisit(visitedAt: string, timestamp: string): boolean {
  return Math.abs(getHoursBetween(visitedAt, timestamp)) <= MAX_VISIT_DURATION_HOURS;
}
