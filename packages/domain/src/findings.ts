/** What a technician should do next in a chamber. */
import { listAirFindings } from './air-findings';
import type { AirReading } from './air-readings';
import { getCurrentReadings } from './corrections';
import { type Finding, FINDING_SEVERITIES } from './finding-types';
import { formatCount, formatNumber, formatRange } from './formatting';
import {
  type ChamberProgress,
  getChamberProgress,
  type MoistureRecords,
  type PointProgress,
} from './moisture-progress';
import { getOpenPlacements } from './placements';
import { findComparisonReading, SPECIALTY_LOSS_CLASS } from './point-state';
import {
  compareChamberEquipment,
  type EquipmentComparison,
  type SizingRecords,
} from './recommendations';
import { getHoursBetween } from './time';

export const STALLED_POINT_ACTION =
  'Look for trapped water, and open or remove the material if you find it.';

export interface FindingRecords extends Omit<MoistureRecords, keyof SizingRecords>, SizingRecords {
  readings: readonly AirReading[];
  equipment: readonly { id: string; serial: string }[];
}

/** "All 6 points reached goal." */
export function describeDryPoints(pointCount: number): string {
  return pointCount === 1 ? 'The point reached goal.' : `All ${pointCount} points reached goal.`;
}

function checkStall(progress: PointProgress): Finding[] {
  const { point, state, goal } = progress;
  const latest = progress.readings.at(-1);
  const earlier = findComparisonReading(progress);
  if (state !== 'stalled' || !latest || !earlier || goal === null) return [];
  const hours = Math.round(getHoursBetween(earlier.measured_at, latest.measured_at));
  const change = `${formatNumber(earlier.value)} to ${formatNumber(latest.value)} in ${hours} hours`;
  return [
    {
      type: 'stalled_point',
      severity: 'warning',
      subjectId: point.id,
      numbers: { value: latest.value, earlierValue: earlier.value, goal, hours },
      message: `Point ${point.point_number}, ${point.label}, has stalled: ${change}, goal ${formatNumber(goal)}.`,
      nextAction: STALLED_POINT_ACTION,
    },
  ];
}

function checkUnmonitoredRooms(records: FindingRecords, progress: ChamberProgress): Finding[] {
  return records.rooms
    .filter((room) => progress.unmonitoredRoomIds.includes(room.id))
    .map((room) => ({
      type: 'unmonitored_room',
      severity: 'warning',
      subjectId: room.id,
      numbers: {},
      message: `Every point in ${room.name} was removed, so nothing shows that the room is dry.`,
      nextAction: 'Add a point on the material that the tear-out exposed.',
    }));
}

function checkDehumidifiers(chamberId: string, comparison: EquipmentComparison): Finding[] {
  if (!comparison.isCapacityShort) return [];
  const { placedPintsPerDay, placedCfm, recommendation } = comparison;
  const { pintsPerDay, conventionalPintsPerDay, desiccantCfm } = recommendation;
  const placed = `${formatNumber(placedPintsPerDay)} pints/day`;
  const placedAirflow = placedCfm > 0 ? ` and ${formatNumber(placedCfm)} CFM` : '';
  const recommendedAirflow =
    placedCfm > 0 && desiccantCfm !== null ? ` or ${formatNumber(desiccantCfm)} CFM` : '';
  // Only conventional units can reach the LGR figure and still fall short.
  const conventionalNote =
    conventionalPintsPerDay === null
      ? ' Conventional units are not suitable here.'
      : ` Conventional units need ${formatNumber(conventionalPintsPerDay)}.`;
  return [
    {
      type: 'low_dehumidifier_capacity',
      severity: 'warning',
      subjectId: chamberId,
      numbers: { placedPintsPerDay, placedCfm, recommendedPintsPerDay: pintsPerDay },
      message:
        `Dehumidifiers supply ${placed}${placedAirflow} of the recommended ` +
        `${formatNumber(pintsPerDay)} pints/day${recommendedAirflow}.` +
        (placedPintsPerDay >= pintsPerDay ? conventionalNote : ''),
      nextAction: 'Add a dehumidifier.',
    },
  ];
}

function checkAirMovers(chamberId: string, comparison: EquipmentComparison): Finding[] {
  const { airMoverCount, missingAirMoverCount, recommendation } = comparison;
  if (missingAirMoverCount === 0) return [];
  return [
    {
      type: 'too_few_air_movers',
      severity: 'warning',
      subjectId: chamberId,
      numbers: { airMoverCount, missingAirMoverCount },
      message: `${formatCount(airMoverCount, 'air mover')} placed, ${formatRange(recommendation.airMovers)} recommended.`,
      nextAction: `Add ${formatCount(missingAirMoverCount, 'air mover')}.`,
    },
  ];
}

function checkLossClass(chamberId: string, lossClass: number): Finding[] {
  if (lossClass !== SPECIALTY_LOSS_CLASS) return [];
  return [
    {
      type: 'specialty_drying',
      severity: 'info',
      subjectId: chamberId,
      numbers: { lossClass },
      message: 'Class 4: specialty drying required. Each point needs dry readings on two days.',
      nextAction: 'Use a floor or cavity drying system on the dense materials.',
    },
  ];
}

function createPickupFinding(progress: ChamberProgress, unitCount: number): Finding {
  return {
    type: 'ready_for_pickup',
    severity: 'success',
    subjectId: progress.chamberId,
    numbers: { pointCount: progress.pointCount, unitCount },
    message: describeDryPoints(progress.pointCount),
    nextAction:
      unitCount > 0
        ? `Pick up ${formatCount(unitCount, 'unit')}.`
        : 'Close the job once every chamber is dry.',
  };
}

/**
 * The chamber's findings, most urgent first, at present or at `asOf`. A chamber that is ready for
 * pickup has that finding alone, since the others are advice on how to dry it.
 */
export function evaluateChamber(
  records: FindingRecords,
  chamberId: string,
  asOf?: string,
): Finding[] {
  const progress = getChamberProgress(records, chamberId, asOf);
  if (progress.isReadyForPickup) {
    const placements = getOpenPlacements(records, asOf);
    const unitCount = placements.filter((placement) => placement.chamber_id === chamberId).length;
    return [createPickupFinding(progress, unitCount)];
  }

  const comparison = compareChamberEquipment(records, chamberId, asOf);
  const findings = [
    ...progress.points.flatMap(checkStall),
    ...checkUnmonitoredRooms(records, progress),
    ...listAirFindings({
      chamberId,
      category: progress.severity.category,
      readings: getCurrentReadings(records.readings, records.visits).filter(
        (reading) => asOf === undefined || reading.measured_at <= asOf,
      ),
      serials: new Map(records.equipment.map((unit) => [unit.id, unit.serial])),
    }),
    ...(comparison ? checkDehumidifiers(chamberId, comparison) : []),
    ...(comparison ? checkAirMovers(chamberId, comparison) : []),
    ...checkLossClass(chamberId, progress.severity.loss_class),
  ];
  return FINDING_SEVERITIES.flatMap((severity) =>
    findings.filter((finding) => finding.severity === severity),
  );
}
