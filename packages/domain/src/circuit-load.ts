import { calculateDifference, roundTo, sumBy } from './numbers';

const BREAKER_RATINGS_A = [15, 20];
const CONTINUOUS_LOAD_RATIO = 0.8;

export interface CircuitRequirement {
  breakerAmps: number;
  usableAmps: number;
  circuitCount: number;
  /** Units that alone exceed `usableAmps`. `circuitCount` leaves them out. */
  oversizedUnitCount: number;
}

export interface CircuitLoad {
  totalAmps: number;
  /** Units without `rated_amps`, which the figures leave out. */
  unratedUnitCount: number;
  /** Alternatives, one per breaker rating. */
  circuits: CircuitRequirement[];
}

/** First-fit decreasing, because one unit cannot be split between two circuits. */
function countCircuits(unitAmps: readonly number[], usableAmps: number): number {
  const circuits: { spareAmps: number }[] = [];
  for (const amps of [...unitAmps].sort((left, right) => right - left)) {
    const circuit = circuits.find(({ spareAmps }) => spareAmps >= amps);
    if (circuit) circuit.spareAmps = calculateDifference(circuit.spareAmps, amps);
    else circuits.push({ spareAmps: calculateDifference(usableAmps, amps) });
  }
  return circuits.length;
}

/** Null when no unit has a rated load. */
export function calculateCircuitLoad(
  units: readonly { rated_amps: number | null }[],
): CircuitLoad | null {
  const unitAmps = units.map((unit) => unit.rated_amps ?? 0).filter((amps) => amps > 0);
  if (unitAmps.length === 0) return null;
  const totalAmps = sumBy(unitAmps, (amps) => amps);
  return {
    totalAmps: roundTo(totalAmps, 1),
    unratedUnitCount: units.filter((unit) => unit.rated_amps === null).length,
    circuits: BREAKER_RATINGS_A.map((breakerAmps) => {
      const usableAmps = breakerAmps * CONTINUOUS_LOAD_RATIO;
      const fittingAmps = unitAmps.filter((amps) => amps <= usableAmps);
      return {
        breakerAmps,
        usableAmps,
        circuitCount: countCircuits(fittingAmps, usableAmps),
        oversizedUnitCount: unitAmps.length - fittingAmps.length,
      };
    }),
  };
}
