import { findLatestAirReading, type CurrentAirReading } from '@drying/domain/air-readings';
import { describeChamberTrend, type ChamberTrend } from '@drying/domain/chamber-trend';
import { getCurrentReadings } from '@drying/domain/corrections';
import { calculateTotalVolume } from '@drying/domain/dimensions';
import type { Finding } from '@drying/domain/finding-types';
import { evaluateChamber } from '@drying/domain/findings';
import { formatCount, formatVolume } from '@drying/domain/formatting';
import {
  getChamberProgress,
  type ChamberProgress,
  type PointProgress,
} from '@drying/domain/moisture-progress';
import { getOpenPlacements } from '@drying/domain/placements';
import type { JobRecords, Row } from '@drying/protocol/tables';

export type EvaluatedPoint = PointProgress<Row<'moisture_points'>, Row<'moisture_readings'>>;

export interface ChamberSummary {
  chamber: Row<'chambers'>;
  rooms: Row<'rooms'>[];
  progress: ChamberProgress<EvaluatedPoint>;
  openPlacements: Row<'placements'>[];
  affectedAir: CurrentAirReading | undefined;
  trend: ChamberTrend | null;
  /** Empty on a closed job, where there is nothing left to do. */
  findings: Finding[];
}

/** Drops the other chambers' points, so that each point is evaluated for one chamber. */
function selectChamberRecords(records: JobRecords, chamberId: string): JobRecords {
  const points = records.moisture_points.filter((point) => point.chamber_id === chamberId);
  const pointIds = new Set(points.map(({ id }) => id));
  return {
    ...records,
    moisture_points: points,
    moisture_readings: records.moisture_readings.filter((reading) =>
      pointIds.has(reading.moisture_point_id),
    ),
  };
}

export function summarizeChamber(
  jobRecords: JobRecords,
  chamber: Row<'chambers'>,
  now: string,
): ChamberSummary {
  const records = selectChamberRecords(jobRecords, chamber.id);
  const readings = getCurrentReadings(records.readings, records.visits);
  return {
    chamber,
    rooms: records.rooms.filter((room) => room.chamber_id === chamber.id),
    progress: getChamberProgress(records, chamber.id),
    openPlacements: getOpenPlacements(records).filter((unit) => unit.chamber_id === chamber.id),
    affectedAir: findLatestAirReading(readings, chamber.id, 'affected'),
    trend: describeChamberTrend(records, chamber.id, now),
    findings: records.job.completed_at === null ? evaluateChamber(records, chamber.id) : [],
  };
}

/** Chambers that are still drying come first. */
export function summarizeChambers(records: JobRecords, now: string): ChamberSummary[] {
  return records.chambers
    .map((chamber) => summarizeChamber(records, chamber, now))
    .sort(
      (left, right) =>
        Number(left.progress.isReadyForPickup) - Number(right.progress.isReadyForPickup),
    );
}

/**
 * The findings that take the trend's position on a chamber's card. While GPP is falling, the trend
 * says more than a shortfall against the recommendation does.
 */
export function listCardFindings({ findings, trend }: ChamberSummary): Finding[] {
  const problems = findings.filter(
    ({ severity }) => severity === 'danger' || severity === 'warning',
  );
  const isGppFalling = (trend?.gppChange ?? 0) < 0;
  const hasOnlyShortfalls = problems.every(
    ({ type }) => type === 'low_dehumidifier_capacity' || type === 'too_few_air_movers',
  );
  return isGppFalling && hasOnlyShortfalls ? [] : problems;
}

/** "1 room · 3,840 ft³ · 7 units" */
export function describeChamberContents({ rooms, openPlacements }: ChamberSummary): string {
  const roomParts =
    rooms.length === 0
      ? ['No rooms yet']
      : [formatCount(rooms.length, 'room'), formatVolume(calculateTotalVolume(rooms))];
  const unitParts = openPlacements.length === 0 ? [] : [formatCount(openPlacements.length, 'unit')];
  return [...roomParts, ...unitParts].join(' · ');
}
