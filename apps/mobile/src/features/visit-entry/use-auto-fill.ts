import { formatNumber } from '@drying/domain/formatting';
import type { JobRecords } from '@drying/protocol/tables';
import { useEffect, useMemo } from 'react';
import type { AutoAirReading, AutoMoistureReading } from '../../bluetooth/auto-readings';
import { useAutoReadings } from '../equipment-scan/use-auto-readings';
import type { RowEntry } from './visit-draft';
import type { VisitEntryStore } from './visit-entry-store';
import { getAirRowKey, getMoistureRowKey, listRows, type VisitSection } from './visit-form';

export type AutoReading = AutoAirReading | AutoMoistureReading;

interface AutoFill {
  auto: ReturnType<typeof useAutoReadings>;
  readingsByRowKey: ReadonlyMap<string, AutoReading>;
}

function createEntry(reading: AutoReading): Required<RowEntry> | null {
  if (reading.state !== 'live') return null;
  const { value, serial, equipmentId, capturedAt } = reading;
  const texts =
    typeof value === 'number'
      ? { value: formatNumber(value) }
      : { temp_f: formatNumber(value.temp_f, 1), rh: formatNumber(value.rh, 1) };
  return { texts, auto: { serial, equipmentId, capturedAt } };
}

/** Fills only the open section, because a visit covers the chambers that the technician picks. */
export function useAutoFill(
  store: VisitEntryStore,
  records: JobRecords,
  section: VisitSection,
): AutoFill {
  const auto = useAutoReadings(records);
  const readingsByRowKey = useMemo(
    () =>
      new Map<string, AutoReading>([
        ...auto.air.map(
          (air) => [getAirRowKey(air.chamberId, air.point, air.placementId), air] as const,
        ),
        ...auto.moisture.map(
          (moisture) => [getMoistureRowKey(moisture.moisturePointId), moisture] as const,
        ),
      ]),
    [auto.air, auto.moisture],
  );

  useEffect(() => {
    for (const { key } of listRows(section)) {
      const reading = readingsByRowKey.get(key);
      const entry = reading && createEntry(reading);
      if (entry) store.fillFromUnit(key, entry);
    }
  }, [store, section, readingsByRowKey]);

  return { auto, readingsByRowKey };
}
