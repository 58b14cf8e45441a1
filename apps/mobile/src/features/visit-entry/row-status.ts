/** What a visit row says under its title, given what has been typed. */
import { formatDewPoint, formatGpp, formatNumber } from '@drying/domain/formatting';
import { isDryValue } from '@drying/domain/point-state';
import {
  calculateDewPoint,
  calculateGpp,
  calculateGrainDepression,
} from '@drying/domain/psychrometrics';
import { getMoistureHint, getRhHint, getTemperatureHint } from '@drying/domain/typo-guard';
import type { FieldName, RowEntry } from './visit-draft';
import { listFields, parseField, RH_FIELD, TEMPERATURE_FIELD } from './visit-fields';
import type { AirRow, MoistureRow, VisitRow } from './visit-form';

export interface RowStatus {
  caption: string;
  /** The typo guard's hint, by the field that it is about. */
  hints: Partial<Record<FieldName, string | null>>;
  isDry: boolean;
}

/** Null until both values are valid. */
export function calculateEntryGpp(entry: RowEntry | undefined): number | null {
  const tempF = parseField(entry, TEMPERATURE_FIELD);
  const rh = parseField(entry, RH_FIELD);
  return tempF === null || rh === null ? null : calculateGpp(tempF, rh);
}

function describeAir(
  row: AirRow,
  tempF: number | null,
  rh: number | null,
  affectedGpp: number | null,
): string {
  const { previous } = row;
  if (tempF === null || rh === null) {
    return previous
      ? `Last ${formatNumber(previous.temp_f)}° · ${formatNumber(previous.rh)}%`
      : 'First reading';
  }
  const gpp = calculateGpp(tempF, rh);
  const detail =
    affectedGpp === null
      ? `dew\u00a0${formatDewPoint(calculateDewPoint(tempF, rh))}°`
      : `depression\u00a0${formatGpp(calculateGrainDepression(affectedGpp, gpp))}`;
  return `${formatGpp(gpp)} GPP · ${detail}`;
}

function getAirStatus(
  row: AirRow,
  entry: RowEntry | undefined,
  affectedGpp: number | null,
): RowStatus {
  const tempF = parseField(entry, TEMPERATURE_FIELD);
  const rh = parseField(entry, RH_FIELD);
  return {
    caption: describeAir(row, tempF, rh, affectedGpp),
    hints: {
      temp_f:
        tempF === null ? null : getTemperatureHint(row.point, tempF, row.previous?.temp_f ?? null),
      rh: rh === null ? null : getRhHint(row.point, rh, row.previous?.rh ?? null),
    },
    isDry: false,
  };
}

function getMoistureStatus(row: MoistureRow, entry: RowEntry | undefined): RowStatus {
  const { point, goal, previousValue } = row;
  const [value = null] = listFields(row).map((field) => parseField(entry, field));
  const isDry = value === null ? !row.needsReading : isDryValue(value, goal);
  const parts = [
    isDry ? 'Dry' : point.material,
    previousValue !== null && `last\u00a0${formatNumber(previousValue)}`,
    goal === null ? 'no\u00a0goal' : `goal\u00a0${formatNumber(goal)}`,
  ];
  return {
    caption: parts.filter(Boolean).join(' · '),
    hints: { value: value === null ? null : getMoistureHint(value, previousValue) },
    isDry,
  };
}

/** `affectedGpp` is given for an outlet row, which then shows its grain depression. */
export function getRowStatus(
  row: VisitRow,
  entry: RowEntry | undefined,
  affectedGpp: number | null,
): RowStatus {
  switch (row.kind) {
    case 'air':
      return getAirStatus(row, entry, affectedGpp);
    case 'moisture':
      return getMoistureStatus(row, entry);
    case 'surface':
      return { caption: 'Checked against the dew point', hints: {}, isDry: false };
  }
}
