/** Air readings grouped into one series per point, and one per dehumidifier outlet. */
import { groupBy, indexById } from '@drying/domain/collections';
import type { ResolvedReading } from '@drying/domain/corrections';
import { AIR_POINT_LABELS } from '@drying/domain/labels';
import { getUnitKey } from '@drying/domain/placements';
import type { AirPoint } from '@drying/domain/vocabulary';
import type { JobRecords, Row } from '@drying/protocol/tables';
import { getAirSeriesStyle, type SeriesStyle } from '../charts/series-styles';
import { createUnitNames } from './unit-names';

export type AirReading = ResolvedReading<Row<'readings'>>;
type UnitRecords = Pick<JobRecords, 'equipment' | 'placements'>;

const POINT_ORDER: AirPoint[] = ['affected', 'outlet', 'unaffected', 'hvac', 'outside'];

export interface AirSeries {
  key: string;
  point: AirPoint;
  /** The dehumidifier of an outlet series. */
  unitName: string | null;
  /** For a legend. It names the unit only when there are several outlets. */
  label: string;
  style: SeriesStyle;
  /** Oldest first, without voided readings. */
  readings: AirReading[];
  /** Oldest first, with voided readings. */
  entries: AirReading[];
}

/** Outside air belongs to every chamber. */
export function selectChamberAir(readings: AirReading[], chamberId: string): AirReading[] {
  return readings.filter(
    ({ point, chamber_id }) => point === 'outside' || chamber_id === chamberId,
  );
}

/** The returned function gives null for a reading that is not an outlet's or names no unit. */
export function createOutletNameResolver(
  records: UnitRecords,
): (reading: AirReading) => string | null {
  const unitNames = createUnitNames(records);
  const placementsById = indexById(records.placements);
  return ({ point, placement_id, equipment_id }) => {
    if (point !== 'outlet') return null;
    const placement = placementsById.get(placement_id ?? '');
    return unitNames.get(equipment_id ?? (placement ? getUnitKey(placement) : '')) ?? null;
  };
}

/** `readings` is the output of `resolveReadings` for one chamber. */
export function listAirSeries(records: UnitRecords, readings: AirReading[]): AirSeries[] {
  const resolveOutletName = createOutletNameResolver(records);
  const readingsByPoint = groupBy(readings, ({ point }) => point);
  return POINT_ORDER.flatMap((point) => {
    const groups = [...groupBy(readingsByPoint.get(point) ?? [], resolveOutletName)];
    return groups.map(([unitName, entries], index) => ({
      key: `${point}:${unitName}`,
      point,
      unitName,
      label:
        groups.length > 1 && unitName !== null
          ? `${AIR_POINT_LABELS[point]} ${unitName}`
          : AIR_POINT_LABELS[point],
      style: getAirSeriesStyle(point, index),
      readings: entries.filter(({ voided }) => !voided),
      entries,
    }));
  });
}
