/** A job reduced to what lists show. It is plain JSON and independent of the current time. */
import { type AirReading, findLatestAirReading } from './air-readings';
import { getCurrentReadings } from './corrections';
import { getJobProgress, type MoistureRecords, type Progress } from './moisture-progress';
import { getLatest } from './time';

export interface SummaryRecords extends MoistureRecords {
  readings: readonly AirReading[];
}

export interface AirSummary {
  tempF: number;
  rh: number;
  gpp: number;
  measuredAt: string;
}

export interface ChamberSummary {
  id: string;
  affectedAir: AirSummary | null;
  /** The latest air or moisture reading that a person took in the chamber. */
  lastOnSiteReadingAt: string | null;
  /** True while the chamber is in use and not ready for pickup. */
  isWet: boolean;
}

export interface JobSummary extends Progress {
  /** Includes remote visits. */
  visitCount: number;
  lastOnSiteVisitAt: string | null;
  chambers: ChamberSummary[];
}

/** Of the gateway's air readings, `records` needs only the latest per chamber and point. */
export function summarizeJob(records: SummaryRecords): JobSummary {
  const progress = getJobProgress(records);
  const airReadings = getCurrentReadings(records.readings, records.visits);

  const chambers = progress.chambers.map((chamber): ChamberSummary => {
    const affected = findLatestAirReading(airReadings, chamber.chamberId, 'affected');
    const lastOnSiteReadings = [
      airReadings.findLast(
        ({ on_site, chamber_id }) => on_site && chamber_id === chamber.chamberId,
      ),
      ...chamber.points.map(({ readings }) => readings.findLast(({ on_site }) => on_site)),
    ];
    return {
      id: chamber.chamberId,
      affectedAir: affected
        ? {
            tempF: affected.temp_f,
            rh: affected.rh,
            gpp: affected.gpp,
            measuredAt: affected.measured_at,
          }
        : null,
      lastOnSiteReadingAt: getLatest(
        lastOnSiteReadings.map((reading) => reading?.measured_at ?? null),
      ),
      isWet: chamber.isInUse && !chamber.isReadyForPickup,
    };
  });

  return {
    visitCount: records.visits.length,
    lastOnSiteVisitAt: getLatest(
      records.visits.filter((visit) => !visit.remote).map((visit) => visit.visited_at),
    ),
    pointCount: progress.pointCount,
    dryCount: progress.dryCount,
    stalledCount: progress.stalledCount,
    removedCount: progress.removedCount,
    isReadyForPickup: progress.isReadyForPickup,
    chambers,
  };
}
