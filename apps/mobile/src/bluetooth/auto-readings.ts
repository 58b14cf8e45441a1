/** Maps the statuses of a job's placed units to the fields of a visit. */
import type { AirPoint } from '@drying/domain/vocabulary';
import { isInRange, MOISTURE_RANGES } from '@drying/domain/limits';
import type { JobRecords, Row } from '@drying/protocol/tables';
import type { UnitStatus } from '@drying/protocol/unit-profile';
import type { NearbyUnitsState } from './nearby-unit-reader';

/** Half of `MAX_STATUS_AGE_MS`, so that one failed read does not interrupt a value. */
export const AUTO_READING_REFRESH_INTERVAL_MS = 60_000;

/** `no_value` is a unit that answers with a sensor fault, or on another scale than its point's. */
export type AutoState<Value> =
  | { state: 'searching' | 'out_of_range' | 'no_value' }
  | { state: 'live'; value: Value; capturedAt: string };

export interface AirValue {
  temp_f: number;
  rh: number;
}

export type AutoAirReading = AutoState<AirValue> & {
  /** Null for outside air. */
  chamberId: string | null;
  point: AirPoint;
  /** For an `outlet` reading, the dehumidifier's placement. */
  placementId: string | null;
  /** The value of `readings.equipment_id`: for an `outlet` reading, the dehumidifier. */
  equipmentId: string | null;
  /** The unit that measures. */
  serial: string;
};

export type AutoMoistureReading = AutoState<number> & {
  moisturePointId: string;
  equipmentId: string;
  serial: string;
};

export type AutoReadingRecords = Pick<JobRecords, 'equipment' | 'placements' | 'moisture_points'>;

interface PlacedUnit {
  placement: Row<'placements'>;
  unit: Row<'equipment'>;
}

/** Tags precede dehumidifiers, because a tag is put where the air should be measured. */
const MEASURING_TYPES = ['tag_sensor', 'dehumidifier', 'moisture_sensor'];
const STATE_PRIORITY = ['live', 'searching', 'no_value', 'out_of_range'];

function isOpenPlacement(placement: Row<'placements'>): boolean {
  return placement.removed_at === null && placement.effective_removed_at === null;
}

export function listPlacedSmartUnits(records: AutoReadingRecords): PlacedUnit[] {
  const smartUnits = new Map(
    records.equipment.filter((unit) => unit.smart).map((unit) => [unit.id, unit]),
  );
  const placedUnits = records.placements.filter(isOpenPlacement).flatMap((placement) => {
    const unit = smartUnits.get(placement.equipment_id ?? '');
    return unit ? [{ placement, unit }] : [];
  });
  return MEASURING_TYPES.flatMap((type) => placedUnits.filter(({ unit }) => unit.type === type));
}

function getAutoState<Value>(
  serial: string,
  nearby: NearbyUnitsState,
  getValue: (status: UnitStatus) => Value | null,
): AutoState<Value> {
  const unit = nearby.units.get(serial);
  if (!unit) return { state: nearby.isSearching ? 'searching' : 'out_of_range' };
  const value = getValue(unit.status);
  if (value === null) return { state: 'no_value' };
  return { state: 'live', value, capturedAt: unit.capturedAt };
}

function getAirValue(status: UnitStatus): AirValue | null {
  if (status.type === 'moisture_sensor') return null;
  const { temp_f, rh } = status;
  return temp_f === null || rh === null ? null : { temp_f, rh };
}

function getMoistureValue(status: UnitStatus, point: Row<'moisture_points'>): number | null {
  if (status.type !== 'moisture_sensor' || status.moisture === null) return null;
  const isOnScale =
    status.scale === point.moisture_scale &&
    isInRange(status.moisture, MOISTURE_RANGES[status.scale]);
  return isOnScale ? status.moisture : null;
}

function getAirField(
  { placement, unit }: PlacedUnit,
  records: AutoReadingRecords,
): Pick<AutoAirReading, 'chamberId' | 'point' | 'placementId' | 'equipmentId'> | null {
  if (unit.type === 'moisture_sensor') return null;
  const point = placement.point ?? 'affected';
  if (placement.host_placement_id !== null || point === 'outlet') {
    const hostId = unit.type === 'dehumidifier' ? placement.id : placement.host_placement_id;
    const host = records.placements.find(({ id }) => id === hostId);
    if (!host || !isOpenPlacement(host)) return null;
    const { chamber_id: chamberId, id: placementId, equipment_id: equipmentId } = host;
    return { chamberId, point: 'outlet', placementId, equipmentId };
  }
  if (point === 'none') return null;
  const chamberId = point === 'outside' ? null : placement.chamber_id;
  return { chamberId, point, placementId: null, equipmentId: unit.id };
}

/** Keeps one reading per field: the first of those in the most useful state. */
function selectBestReadings<Reading extends AutoState<unknown>>(
  readings: Reading[],
  getFieldKey: (reading: Reading) => string,
): Reading[] {
  const bestReadings = new Map<string, Reading>();
  for (const reading of readings) {
    const best = bestReadings.get(getFieldKey(reading));
    if (!best || STATE_PRIORITY.indexOf(reading.state) < STATE_PRIORITY.indexOf(best.state)) {
      bestReadings.set(getFieldKey(reading), reading);
    }
  }
  return [...bestReadings.values()];
}

export function getAutoAirReadings(
  records: AutoReadingRecords,
  nearby: NearbyUnitsState,
): AutoAirReading[] {
  const readings = listPlacedSmartUnits(records).flatMap((placedUnit) => {
    const { serial } = placedUnit.unit;
    const field = getAirField(placedUnit, records);
    return field ? [{ ...field, serial, ...getAutoState(serial, nearby, getAirValue) }] : [];
  });
  return selectBestReadings(readings, ({ chamberId, point, placementId }) =>
    [chamberId, point, placementId].join('/'),
  );
}

export function getAutoMoistureReadings(
  records: AutoReadingRecords,
  nearby: NearbyUnitsState,
): AutoMoistureReading[] {
  const readings = listPlacedSmartUnits(records).flatMap(({ placement, unit }) => {
    const point = records.moisture_points.find(({ id }) => id === placement.moisture_point_id);
    if (!point || point.removed_at !== null) return [];
    const state = getAutoState(unit.serial, nearby, (status) => getMoistureValue(status, point));
    return [{ moisturePointId: point.id, equipmentId: unit.id, serial: unit.serial, ...state }];
  });
  return selectBestReadings(readings, ({ moisturePointId }) => moisturePointId);
}
