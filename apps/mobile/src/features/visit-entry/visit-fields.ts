/** The fields of a visit row: their ranges, their validation and the order of Next. */
import {
  isInRange,
  MOISTURE_RANGES,
  RH_RANGE,
  TEMPERATURE_RANGE_F,
  type NumberRange,
} from '@drying/domain/limits';
import { parseDecimal } from '@drying/domain/number-parsing';
import { hasText, type FieldName, type RowEntry, type VisitDraft } from './visit-draft';
import { getAirRowKey, listRows, type VisitRow, type VisitSection } from './visit-form';

export interface FieldDefinition {
  name: FieldName;
  /** Completes "Enter a … from 0 to 100". */
  noun: string;
  suffix: string;
  range: NumberRange;
}

export interface FieldPosition {
  sectionId: string;
  rowKey: string;
  fieldName: FieldName;
}

export interface FieldError extends FieldPosition {
  message: string;
}

export const TEMPERATURE_FIELD: FieldDefinition = {
  name: 'temp_f',
  noun: 'temperature',
  suffix: '°',
  range: TEMPERATURE_RANGE_F,
};
export const RH_FIELD: FieldDefinition = {
  name: 'rh',
  noun: 'humidity',
  suffix: '%',
  range: RH_RANGE,
};

export function listFields(row: VisitRow): FieldDefinition[] {
  switch (row.kind) {
    case 'air':
      return [TEMPERATURE_FIELD, RH_FIELD];
    case 'surface':
      return [TEMPERATURE_FIELD];
    case 'moisture':
      return [
        {
          name: 'value',
          noun: 'reading',
          suffix: '',
          range: MOISTURE_RANGES[row.point.moisture_scale],
        },
      ];
  }
}

/** Null when the field is empty, unfinished or out of range. */
export function parseField(entry: RowEntry | undefined, field: FieldDefinition): number | null {
  const result = parseDecimal(entry?.texts[field.name] ?? '');
  return result.ok && isInRange(result.value, field.range) ? result.value : null;
}

export function describeRange({ noun, range }: FieldDefinition): string {
  return `Enter a ${noun} from ${range.min} to ${range.max}`;
}

function findRowError(
  row: VisitRow,
  entries: VisitDraft['entries'],
): Omit<FieldError, 'sectionId'> | null {
  const entry = entries[row.key];
  if (!hasText(entry)) return null;
  const invalidField = listFields(row).find((field) => parseField(entry, field) === null);
  if (invalidField) {
    return { rowKey: row.key, fieldName: invalidField.name, message: describeRange(invalidField) };
  }
  if (row.kind !== 'surface') return null;
  const affectedRowKey = getAirRowKey(row.chamberId, 'affected');
  if (hasText(entries[affectedRowKey])) return null;
  return {
    rowKey: affectedRowKey,
    fieldName: 'temp_f',
    message: 'A surface temperature needs the affected air',
  };
}

/** The first value that is invalid, or that is missing from a row that has another value. */
export function findFirstError(
  sections: readonly VisitSection[],
  entries: VisitDraft['entries'],
): FieldError | null {
  for (const section of sections) {
    for (const row of listRows(section)) {
      const error = findRowError(row, entries);
      if (error) return { sectionId: section.id, ...error };
    }
  }
  return null;
}

/** Optional rows, dry points and rows that a unit has filled take a tap, so Next passes them. */
function isInNextOrder(row: VisitRow, entry: RowEntry | undefined): boolean {
  if (row.kind === 'surface' || entry?.auto) return false;
  return row.kind === 'air' || row.needsReading;
}

function getFirstField(sectionId: string, row: VisitRow): FieldPosition {
  return { sectionId, rowKey: row.key, fieldName: row.kind === 'moisture' ? 'value' : 'temp_f' };
}

/** The first row that awaits a value, or else the section's first row. */
export function findSectionStart(
  section: VisitSection,
  entries: VisitDraft['entries'],
): FieldPosition | null {
  const rows = listRows(section);
  const row =
    rows.find((candidate) => {
      const entry = entries[candidate.key];
      return isInNextOrder(candidate, entry) && !hasText(entry);
    }) ?? rows[0];
  return row ? getFirstField(section.id, row) : null;
}

/** The first field of the next row in the order of Next. Null after the visit's last row. */
export function findNextRow(
  sections: readonly VisitSection[],
  entries: VisitDraft['entries'],
  rowKey: string,
): FieldPosition | null {
  const rows = sections.flatMap((section) => listRows(section).map((row) => ({ section, row })));
  const next = rows
    .slice(rows.findIndex(({ row }) => row.key === rowKey) + 1)
    .find(({ row }) => isInNextOrder(row, entries[row.key]));
  return next ? getFirstField(next.section.id, next.row) : null;
}
