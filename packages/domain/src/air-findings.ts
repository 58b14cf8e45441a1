/** Findings about a chamber's air, from its most recent readings. */
import { type CurrentAirReading, findGrainDepression, findLatestAirReading } from './air-readings';
import type { Finding } from './finding-types';
import { formatGpp, formatPercent, formatTemperature } from './formatting';
import type { NumberRange } from './limits';
import { calculateDifference } from './numbers';
import { MIN_COMPARISON_HOURS } from './point-state';
import { addHours } from './time';

/** Below this, level GPP and a small grain depression are normal. */
const DRY_AIR_GPP = 45;
const MIN_GRAIN_DEPRESSION = 5;
const DRYING_TEMPERATURE_RANGE_F: NumberRange = { min: 70, max: 90 };
const CONDENSATION_MARGIN_F = 5;
const MIN_VENTILATION_GPP_DIFFERENCE = 20;
const MIN_VENTILATION_TEMPERATURE_F = 60;
const MAX_UNAFFECTED_RH = 60;
/** A reading this much older than the chamber's latest no longer describes its air. */
const MAX_READING_AGE_HOURS = 12;

export interface AirContext {
  chamberId: string;
  category: number;
  /** The job's current readings, oldest first. */
  readings: readonly CurrentAirReading[];
  /** Serials by unit id. */
  serials: ReadonlyMap<string | null, string>;
}

export function isLowGrainDepression(affectedGpp: number, grainDepression: number): boolean {
  return affectedGpp >= DRY_AIR_GPP && grainDepression < MIN_GRAIN_DEPRESSION;
}

/** The newest reading of the same air from the day before `reading` or earlier. */
export function findEarlierAirReading(
  readings: readonly CurrentAirReading[],
  reading: CurrentAirReading,
): CurrentAirReading | undefined {
  const cutoff = addHours(reading.measured_at, -MIN_COMPARISON_HOURS);
  return readings.findLast(
    ({ point, chamber_id, measured_at }) =>
      measured_at <= cutoff && point === reading.point && chamber_id === reading.chamber_id,
  );
}

function checkGppTrend(affected: CurrentAirReading, context: AirContext): Finding | null {
  const earlier = findEarlierAirReading(context.readings, affected);
  if (!earlier || affected.gpp < earlier.gpp || affected.gpp < DRY_AIR_GPP) return null;
  return {
    type: 'gpp_not_falling',
    severity: 'warning',
    subjectId: affected.id,
    numbers: { gpp: affected.gpp, earlierGpp: earlier.gpp },
    message: `Affected air is not getting drier: ${formatGpp(earlier.gpp)} GPP before, ${formatGpp(affected.gpp)} now.`,
    nextAction: 'Close any gap that lets humid air into the chamber.',
  };
}

function checkTemperature({ id, temp_f: tempF }: CurrentAirReading): Finding | null {
  const { min, max } = DRYING_TEMPERATURE_RANGE_F;
  const measurement = { severity: 'warning', subjectId: id, numbers: { tempF } } as const;
  if (tempF < min) {
    return {
      ...measurement,
      type: 'air_too_cold',
      message: `Affected air is ${formatTemperature(tempF)}. Evaporation is slow under ${min} °F.`,
      nextAction: `Warm the chamber to at least ${min} °F.`,
    };
  }
  if (tempF > max) {
    return {
      ...measurement,
      type: 'air_too_hot',
      message: `Affected air is ${formatTemperature(tempF)}. Refrigerant dehumidifiers remove less water over ${max} °F.`,
      nextAction: `Cool the chamber to ${max} °F or less.`,
    };
  }
  return null;
}

function checkCondensation(reading: CurrentAirReading): Finding | null {
  const { surface_temp_f: surfaceTempF, dew_point_f: dewPointF } = reading;
  if (surfaceTempF === null || dewPointF === null) return null;
  if (calculateDifference(surfaceTempF, dewPointF) > CONDENSATION_MARGIN_F) return null;
  return {
    type: 'condensation_risk',
    severity: 'danger',
    subjectId: reading.id,
    numbers: { surfaceTempF, dewPointF },
    message: `A surface is ${formatTemperature(surfaceTempF)} and the dew point is ${formatTemperature(dewPointF)}, so water can condense on it.`,
    nextAction: `Warm the surface to more than ${CONDENSATION_MARGIN_F} °F above the dew point.`,
  };
}

function checkVentilation(affected: CurrentAirReading, outside: CurrentAirReading): Finding | null {
  const gppDifference = calculateDifference(affected.gpp, outside.gpp);
  if (gppDifference < MIN_VENTILATION_GPP_DIFFERENCE) return null;
  if (outside.temp_f <= MIN_VENTILATION_TEMPERATURE_F) return null;
  return {
    type: 'ventilation_opportunity',
    severity: 'info',
    subjectId: outside.id,
    numbers: { gppDifference, outsideTempF: outside.temp_f },
    message: `Outside air is ${formatGpp(gppDifference)} GPP drier, at ${formatTemperature(outside.temp_f)}.`,
    nextAction: 'Ventilate with outside air while you are on site.',
  };
}

function checkUnaffectedAir({ id, rh }: CurrentAirReading): Finding | null {
  if (rh <= MAX_UNAFFECTED_RH) return null;
  return {
    type: 'unaffected_air_humid',
    severity: 'warning',
    subjectId: id,
    numbers: { rh },
    message: `Unaffected air is at ${formatPercent(rh)} RH. Over ${MAX_UNAFFECTED_RH} % it can damage dry rooms.`,
    nextAction: 'Tighten the containment between wet and dry rooms.',
  };
}

function checkGrainDepression(outlet: CurrentAirReading, context: AirContext): Finding | null {
  const grainDepression = findGrainDepression(context.readings, outlet);
  if (grainDepression === null) return null;
  const affectedGpp = calculateDifference(outlet.gpp, -grainDepression);
  if (!isLowGrainDepression(affectedGpp, grainDepression)) return null;
  const unitName = context.serials.get(outlet.equipment_id) ?? 'A dehumidifier';
  return {
    type: 'low_grain_depression',
    severity: 'warning',
    subjectId: outlet.id,
    numbers: { grainDepression, affectedGpp, outletGpp: outlet.gpp },
    message: `${unitName} has a grain depression of only ${formatGpp(grainDepression)}: ${formatGpp(affectedGpp)} GPP in, ${formatGpp(outlet.gpp)} out.`,
    nextAction: 'Check its filter and coils, and swap the unit if they are clear.',
  };
}

/** The latest outlet reading of each dehumidifier. */
function listLatestOutlets(readings: readonly CurrentAirReading[]): CurrentAirReading[] {
  const outletsByUnit = new Map(
    readings
      .filter((reading) => reading.point === 'outlet')
      .map((reading) => [reading.equipment_id ?? reading.placement_id, reading]),
  );
  return [...outletsByUnit.values()];
}

export function listAirFindings(context: AirContext): Finding[] {
  const { chamberId, category, readings } = context;
  const latest = readings.findLast((reading) => reading.chamber_id === chamberId);
  if (!latest) return [];
  const cutoff = addHours(latest.measured_at, -MAX_READING_AGE_HOURS);
  const recentReadings = readings.filter((reading) => reading.measured_at >= cutoff);
  const chamberReadings = recentReadings.filter((reading) => reading.chamber_id === chamberId);

  const affected = findLatestAirReading(recentReadings, chamberId, 'affected');
  const unaffected = findLatestAirReading(recentReadings, chamberId, 'unaffected');
  const outside = findLatestAirReading(recentReadings, chamberId, 'outside');
  const surface = chamberReadings.findLast((reading) => reading.surface_temp_f !== null);
  // Ventilating a category 2 or 3 loss would spread contaminants.
  const canVentilate = category === 1 && affected && outside;

  return [
    surface && checkCondensation(surface),
    affected && checkGppTrend(affected, context),
    ...listLatestOutlets(chamberReadings).map((outlet) => checkGrainDepression(outlet, context)),
    affected && checkTemperature(affected),
    unaffected && checkUnaffectedAir(unaffected),
    canVentilate ? checkVentilation(affected, outside) : null,
  ].flatMap((finding) => finding ?? []);
}
