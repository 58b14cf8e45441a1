import { useMemo, useState } from 'react';
import {
  AUTO_READING_REFRESH_INTERVAL_MS,
  getAutoAirReadings,
  getAutoMoistureReadings,
  listPlacedSmartUnits,
  type AutoAirReading,
  type AutoMoistureReading,
  type AutoReadingRecords,
} from '../../bluetooth/auto-readings';
import { INITIAL_NEARBY_UNITS_STATE } from '../../bluetooth/nearby-unit-reader';
import { isBluetoothProblem, type BluetoothProblem } from '../../bluetooth/scanner';
import { useNearbyUnitReader } from './use-nearby-unit-reader';

export interface AutoReadings {
  air: AutoAirReading[];
  moisture: AutoMoistureReading[];
  problem: BluetoothProblem | null;
  isLocationDenied: boolean;
}

/** Live values of a job's placed smart units. A job without one starts no scan and no prompt. */
export function useAutoReadings(records: AutoReadingRecords): AutoReadings {
  const [nearby, setNearby] = useState(INITIAL_NEARBY_UNITS_STATE);
  const placedSerials = useMemo(
    () => new Set(listPlacedSmartUnits(records).map(({ unit }) => unit.serial)),
    [records],
  );
  const { isDenied } = useNearbyUnitReader({
    isEnabled: placedSerials.size > 0,
    refreshIntervalMs: AUTO_READING_REFRESH_INTERVAL_MS,
    shouldRead: (serial) => placedSerials.has(serial),
    onChange: setNearby,
  });

  return useMemo(
    () => ({
      air: getAutoAirReadings(records, nearby),
      moisture: getAutoMoistureReadings(records, nearby),
      problem: isBluetoothProblem(nearby.scannerState) ? nearby.scannerState : null,
      isLocationDenied: isDenied,
    }),
    [records, nearby, isDenied],
  );
}
