/** Look-ups in the output of `getCurrentReadings`, which is ordered oldest first. */
import type { CorrectableReading, ResolvedReading } from './corrections';
import { calculateGrainDepression } from './psychrometrics';
import { getHoursBetween } from './time';
import type { AirPoint } from './vocabulary';

/** An outlet reading outside an on-site visit pairs with affected air at most this much older. */
const MAX_PAIRING_AGE_HOURS = 1;

export interface AirReading extends CorrectableReading {
  chamber_id: string | null;
  point: AirPoint;
  equipment_id: string | null;
  placement_id: string | null;
  temp_f: number;
  rh: number;
  surface_temp_f: number | null;
  gpp: number;
  dew_point_f: number | null;
}

export type CurrentAirReading = ResolvedReading<AirReading>;

/** Outside air belongs to every chamber. */
export function findLatestAirReading<Reading extends CurrentAirReading>(
  readings: readonly Reading[],
  chamberId: string,
  point: AirPoint,
): Reading | undefined {
  return readings.findLast(
    (reading) =>
      reading.point === point && (point === 'outside' || reading.chamber_id === chamberId),
  );
}

/** Null when the chamber's affected air was not measured together with `outlet`. */
export function findGrainDepression(
  readings: readonly CurrentAirReading[],
  outlet: CurrentAirReading,
): number | null {
  const affected = readings.findLast(
    (reading) =>
      reading.point === 'affected' &&
      reading.chamber_id === outlet.chamber_id &&
      reading.visit_id === outlet.visit_id &&
      reading.measured_at <= outlet.measured_at,
  );
  if (!affected) return null;
  if (getHoursBetween(affected.measured_at, outlet.measured_at) > MAX_PAIRING_AGE_HOURS)
    return null;
  return calculateGrainDepression(affected.gpp, outlet.gpp);
}
