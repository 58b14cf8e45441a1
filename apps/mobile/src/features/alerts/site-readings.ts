/** What a job's gateways last reported. */
import { findLatestAirReading } from '@drying/domain/air-readings';
import { SILENCE_LIMIT_MINUTES } from '@drying/domain/alerts/unit-conditions';
import { getCurrentReadings } from '@drying/domain/corrections';
import { getOpenPlacements } from '@drying/domain/placements';
import { addHours } from '@drying/domain/time';
import type { JobRecords, Row } from '@drying/protocol/tables';

export interface ChamberAir {
  chamber: Row<'chambers'>;
  reading: Row<'readings'>;
}

export function listPlacedGateways(records: JobRecords): Row<'equipment'>[] {
  const placedIds = new Set(getOpenPlacements(records).map((placement) => placement.equipment_id));
  return records.equipment.filter((unit) => unit.type === 'gateway' && placedIds.has(unit.id));
}

/** Each chamber's latest affected air, if a gateway reported it recently enough to count as live. */
export function listLiveAir(records: JobRecords, now: string): ChamberAir[] {
  const since = addHours(now, -SILENCE_LIMIT_MINUTES / 60);
  const recentReadings = records.readings.filter((reading) => reading.taken_at >= since);
  const readings = getCurrentReadings(recentReadings, records.visits).filter(
    (reading) => !reading.on_site,
  );
  return records.chambers.flatMap((chamber) => {
    const reading = findLatestAirReading(readings, chamber.id, 'affected');
    return reading ? [{ chamber, reading }] : [];
  });
}
