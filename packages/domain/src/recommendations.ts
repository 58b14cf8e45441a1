/** The recommendation in force in a chamber, and how placed or available units measure up. */
import type { UnitRating } from './equipment';
import { getChamberSeverity, type LossSeverity } from './job-status';
import type { NumberRange } from './limits';
import { calculateDifference, sumBy } from './numbers';
import { getOpenPlacements, type Placement } from './placements';
import {
  calculateQuickEstimate,
  calculateWorksheet,
  hasWetAreas,
  type WorksheetRoom,
} from './sizing';
import type { EquipmentType } from './vocabulary';

export interface SizedChamber {
  id: string;
  loss_class: number | null;
  category: number | null;
  recommended_pints_per_day: number | null;
  recommended_air_mover_count: number | null;
}

export interface SizingRecords {
  job: LossSeverity & { completed_at: string | null };
  chambers: readonly SizedChamber[];
  rooms: readonly (WorksheetRoom & { chamber_id: string })[];
  placements: readonly Placement[];
}

/** The three capacities are alternatives: each alone is enough. */
export interface Recommendation {
  source: 'worksheet' | 'accepted' | 'quick';
  pintsPerDay: number;
  /** Null where conventional units are not suitable. */
  conventionalPintsPerDay: number | null;
  desiccantCfm: number | null;
  airMovers: NumberRange;
}

export const RECOMMENDATION_SOURCE_LABELS: Record<Recommendation['source'], string> = {
  worksheet: 'S500 worksheet',
  accepted: 'Accepted estimate',
  quick: 'Quick estimate',
};

export interface EquipmentComparison {
  recommendation: Recommendation;
  dehumidifierCount: number;
  placedPintsPerDay: number;
  placedCfm: number;
  /** False while a placed dehumidifier has no rating, since its capacity is unknown. */
  isCapacityShort: boolean;
  /** How many dehumidifiers could leave with the recommendation still met. */
  surplusDehumidifierCount: number;
  airMoverCount: number;
  missingAirMoverCount: number;
  surplusAirMoverCount: number;
}

type Capacity = Pick<UnitRating, 'technology' | 'capacity_ppd' | 'capacity_cfm'>;

export type RatedPlacement = Capacity & Pick<Placement, 'equipment_type'>;

export function getQuickRecommendation(
  rooms: readonly WorksheetRoom[],
  lossClass: number,
): Recommendation {
  const { pintsPerDay, airMoverCount } = calculateQuickEstimate(rooms, lossClass);
  return {
    source: 'quick',
    pintsPerDay,
    conventionalPintsPerDay: pintsPerDay,
    desiccantCfm: calculateWorksheet(rooms, lossClass).dehumidification.desiccant.capacity,
    airMovers: { min: airMoverCount, max: airMoverCount },
  };
}

export function getWorksheetRecommendation(
  rooms: readonly WorksheetRoom[],
  lossClass: number,
): Recommendation {
  const { airMovers, dehumidification } = calculateWorksheet(rooms, lossClass);
  return {
    source: 'worksheet',
    pintsPerDay:
      dehumidification.lgr.capacity ?? calculateQuickEstimate(rooms, lossClass).pintsPerDay,
    conventionalPintsPerDay: dehumidification.conventional.capacity,
    desiccantCfm: dehumidification.desiccant.capacity,
    airMovers,
  };
}

/** The worksheet once a wet area is entered, else the accepted estimate, else the quick one. */
export function getRecommendation(
  records: Omit<SizingRecords, 'placements'>,
  chamberId: string,
): Recommendation | null {
  const chamber = records.chambers.find(({ id }) => id === chamberId);
  const rooms = records.rooms.filter((room) => room.chamber_id === chamberId);
  if (!chamber || rooms.length === 0) return null;

  const lossClass = getChamberSeverity(records.job, chamber).loss_class;
  if (rooms.some(hasWetAreas)) return getWorksheetRecommendation(rooms, lossClass);
  const quick = getQuickRecommendation(rooms, lossClass);
  const pintsPerDay = chamber.recommended_pints_per_day;
  if (pintsPerDay === null) return quick;
  const airMoverCount = chamber.recommended_air_mover_count ?? quick.airMovers.min;
  return {
    source: 'accepted',
    pintsPerDay,
    conventionalPintsPerDay: pintsPerDay,
    desiccantCfm: quick.desiccantCfm,
    airMovers: { min: airMoverCount, max: airMoverCount },
  };
}

/** True when the accepted estimate is in force but the chamber's rooms or class now give another. */
export function isAcceptedEstimateOutdated(
  records: Omit<SizingRecords, 'placements'>,
  chamberId: string,
): boolean {
  const accepted = getRecommendation(records, chamberId);
  if (accepted?.source !== 'accepted') return false;
  const chambers = records.chambers.map((chamber) => ({
    ...chamber,
    recommended_pints_per_day: null,
  }));
  const current = getRecommendation({ ...records, chambers }, chamberId);
  return (
    current?.pintsPerDay !== accepted.pintsPerDay ||
    current.airMovers.min !== accepted.airMovers.min
  );
}

/** Pints per day, or CFM for a desiccant. */
function getRatedCapacity(unit: Capacity): number | null {
  return unit.technology === 'desiccant' ? unit.capacity_cfm : unit.capacity_ppd;
}

/** The fraction of the recommendation that one unit supplies, so that technologies add up. */
function calculateCoverage(unit: Capacity, recommendation: Recommendation): number {
  const requiredCapacity = {
    lgr: recommendation.pintsPerDay,
    conventional: recommendation.conventionalPintsPerDay,
    desiccant: recommendation.desiccantCfm,
  }[unit.technology ?? 'lgr'];
  const capacity = getRatedCapacity(unit);
  return capacity === null || requiredCapacity === null ? 0 : capacity / requiredCapacity;
}

/** The fewest units that supply `requiredCoverage`, ending with the smallest that suffices. */
function selectDehumidifiers<Unit extends Capacity>(
  units: readonly Unit[],
  recommendation: Recommendation,
  requiredCoverage = 1,
): { units: Unit[]; isSufficient: boolean } {
  if (requiredCoverage <= 0) return { units: [], isSufficient: true };
  const candidates = units
    .map((unit) => ({ unit, coverage: calculateCoverage(unit, recommendation) }))
    .filter(({ coverage }) => coverage > 0)
    .sort((left, right) => left.coverage - right.coverage);
  const selectedUnits: Unit[] = [];
  let remainingCoverage = requiredCoverage;
  for (;;) {
    const last = candidates.find(
      ({ coverage }) => calculateDifference(coverage, remainingCoverage) >= 0,
    );
    if (last) return { units: [...selectedUnits, last.unit], isSufficient: true };
    const largest = candidates.pop();
    if (!largest) return { units: selectedUnits, isSufficient: false };
    selectedUnits.push(largest.unit);
    remainingCoverage -= largest.coverage;
  }
}

export interface UnitSelection<Unit> {
  dehumidifiers: Unit[];
  isCapacityShort: boolean;
  airMovers: Unit[];
  missingAirMoverCount: number;
}

/** Chooses among `availableUnits` what the recommendation needs besides `openPlacements`. */
export function selectUnits<Unit extends Capacity & { type: EquipmentType }>(
  recommendation: Recommendation,
  availableUnits: readonly Unit[],
  openPlacements: readonly RatedPlacement[] = [],
): UnitSelection<Unit> {
  const placedCoverage = sumBy(
    openPlacements.filter((unit) => unit.equipment_type === 'dehumidifier'),
    (unit) => calculateCoverage(unit, recommendation),
  );
  const { units: dehumidifiers, isSufficient } = selectDehumidifiers(
    availableUnits.filter(({ type }) => type === 'dehumidifier'),
    recommendation,
    calculateDifference(1, placedCoverage),
  );
  const neededCount = comparePlacements(recommendation, openPlacements).missingAirMoverCount;
  const airMovers = availableUnits.filter(({ type }) => type === 'air_mover').slice(0, neededCount);
  return {
    dehumidifiers,
    isCapacityShort: !isSufficient,
    airMovers,
    missingAirMoverCount: neededCount - airMovers.length,
  };
}

/** Compares a recommendation with placements that are open at one time. */
export function comparePlacements(
  recommendation: Recommendation,
  placements: readonly RatedPlacement[],
): EquipmentComparison {
  const dehumidifiers = placements.filter((unit) => unit.equipment_type === 'dehumidifier');
  const airMoverCount = placements.filter((unit) => unit.equipment_type === 'air_mover').length;
  const needed = selectDehumidifiers(dehumidifiers, recommendation);
  const isEveryUnitRated = dehumidifiers.every((unit) => getRatedCapacity(unit) !== null);
  const sumCapacity = (units: RatedPlacement[]): number =>
    sumBy(units, (unit) => getRatedCapacity(unit) ?? 0);
  return {
    recommendation,
    dehumidifierCount: dehumidifiers.length,
    placedPintsPerDay: sumCapacity(dehumidifiers.filter((unit) => unit.technology !== 'desiccant')),
    placedCfm: sumCapacity(dehumidifiers.filter((unit) => unit.technology === 'desiccant')),
    isCapacityShort: isEveryUnitRated && !needed.isSufficient,
    surplusDehumidifierCount: needed.isSufficient ? dehumidifiers.length - needed.units.length : 0,
    airMoverCount,
    missingAirMoverCount: Math.max(0, recommendation.airMovers.min - airMoverCount),
    surplusAirMoverCount: Math.max(0, airMoverCount - recommendation.airMovers.max),
  };
}

/** Recommended against placed, at present or at `asOf`. Null for a chamber without rooms. */
export function compareChamberEquipment(
  records: SizingRecords,
  chamberId: string,
  asOf?: string,
): EquipmentComparison | null {
  const recommendation = getRecommendation(records, chamberId);
  if (!recommendation) return null;
  const placements = getOpenPlacements(records, asOf).filter(
    (placement) => placement.chamber_id === chamberId,
  );
  return comparePlacements(recommendation, placements);
}
