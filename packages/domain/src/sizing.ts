/** The two ways of sizing a chamber's equipment: the quick estimate and the S500 worksheet. */
import { calculateTotalFloorArea, calculateTotalVolume, type RoomDimensions } from './dimensions';
import { formatArea, formatCount, formatNumber, formatVolume } from './formatting';
import type { NumberRange } from './limits';
import { roundTo, roundUp, sumBy } from './numbers';
import { SPECIALTY_LOSS_CLASS } from './point-state';
import type { DehumidifierTechnology } from './vocabulary';

interface ClassFactors {
  /** Cubic feet per daily pint. */
  quick: number;
  lgr: number;
  conventional: number | null;
  desiccantAirChangesPerHour: number;
}

const FACTORS_BY_CLASS: Record<number, ClassFactors> = {
  1: { quick: 100, lgr: 100, conventional: 100, desiccantAirChangesPerHour: 1 },
  2: { quick: 50, lgr: 50, conventional: 40, desiccantAirChangesPerHour: 2 },
  3: { quick: 40, lgr: 40, conventional: 30, desiccantAirChangesPerHour: 3 },
  4: { quick: 50, lgr: 40, conventional: null, desiccantAirChangesPerHour: 3 },
};

const QUICK_FLOOR_FT2_PER_AIR_MOVER = 60;
const WET_FLOOR_FT2_PER_AIR_MOVER: NumberRange = { min: 50, max: 70 };
const WET_UPPER_FT2_PER_AIR_MOVER: NumberRange = { min: 100, max: 150 };
const WET_LOWER_WALL_FT_PER_AIR_MOVER = 14;
const MINUTES_PER_HOUR = 60;

export interface WorksheetRoom extends RoomDimensions {
  id: string;
  name: string;
  wet_floor_ft2: number | null;
  wet_ceiling_ft2: number | null;
  wet_upper_wall_ft2: number | null;
  wet_lower_wall_ft: number | null;
  inset_count: number;
}

export interface QuickEstimate {
  volumeFt3: number;
  floorAreaFt2: number;
  pintsPerDay: number;
  airMoverCount: number;
  /** "3,840 ft³ ÷ 50" */
  pintsArithmetic: string;
  /** "480 ft² ÷ 60, rounded up, + 1 room" */
  airMoverArithmetic: string;
  note: string | null;
}

export interface AirMoverTerm {
  label: string;
  arithmetic: string;
  airMovers: NumberRange;
}

export interface RoomWorksheet {
  roomId: string;
  name: string;
  terms: AirMoverTerm[];
  airMovers: NumberRange;
}

export interface DehumidificationTerm {
  /** Null where the technology is not suitable. */
  capacity: number | null;
  unit: 'pints/day' | 'CFM';
  arithmetic: string;
}

export interface Worksheet {
  volumeFt3: number;
  rooms: RoomWorksheet[];
  airMovers: NumberRange;
  dehumidification: Record<DehumidifierTechnology, DehumidificationTerm>;
}

function getClassFactors(lossClass: number): ClassFactors {
  const factors = FACTORS_BY_CLASS[lossClass];
  if (!factors) throw new RangeError(`lossClass must be 1, 2, 3 or 4, received ${lossClass}`);
  return factors;
}

export function calculateQuickEstimate(
  rooms: readonly RoomDimensions[],
  lossClass: number,
): QuickEstimate {
  const factor = getClassFactors(lossClass).quick;
  const volumeFt3 = calculateTotalVolume(rooms);
  const floorAreaFt2 = calculateTotalFloorArea(rooms);
  const areaQuotient = `${formatArea(floorAreaFt2)} ÷ ${QUICK_FLOOR_FT2_PER_AIR_MOVER}`;
  return {
    volumeFt3,
    floorAreaFt2,
    pintsPerDay: roundTo(volumeFt3 / factor, 1),
    airMoverCount: roundUp(floorAreaFt2 / QUICK_FLOOR_FT2_PER_AIR_MOVER) + rooms.length,
    pintsArithmetic: `${formatVolume(volumeFt3)} ÷ ${factor}`,
    airMoverArithmetic: `${areaQuotient}, rounded up, + ${formatCount(rooms.length, 'room')}`,
    note: lossClass === SPECIALTY_LOSS_CLASS ? 'Specialty drying required' : null,
  };
}

export function hasWetAreas(room: WorksheetRoom): boolean {
  return [
    room.wet_floor_ft2,
    room.wet_ceiling_ft2,
    room.wet_upper_wall_ft2,
    room.wet_lower_wall_ft,
  ].some((value) => value !== null);
}

function createFixedTerm(label: string, arithmetic: string, count: number): AirMoverTerm {
  return { label, arithmetic, airMovers: { min: count, max: count } };
}

function createAreaTerm(label: string, areaFt2: number, coverage: NumberRange): AirMoverTerm {
  return {
    label,
    arithmetic: `${formatArea(areaFt2)} ÷ ${coverage.min} to ${coverage.max}`,
    airMovers: { min: roundUp(areaFt2 / coverage.max), max: roundUp(areaFt2 / coverage.min) },
  };
}

function listWetSurfaceTerms(room: WorksheetRoom): AirMoverTerm[] {
  const floorFt2 = room.wet_floor_ft2 ?? 0;
  const upperFt2 = (room.wet_ceiling_ft2 ?? 0) + (room.wet_upper_wall_ft2 ?? 0);
  if (floorFt2 > 0 || upperFt2 > 0) {
    return [
      createAreaTerm('Wet floor', floorFt2, WET_FLOOR_FT2_PER_AIR_MOVER),
      createAreaTerm('Wet ceiling and wall above 2 ft', upperFt2, WET_UPPER_FT2_PER_AIR_MOVER),
    ];
  }
  const wallFt = room.wet_lower_wall_ft ?? 0;
  const arithmetic = `${formatNumber(wallFt)} ft ÷ ${WET_LOWER_WALL_FT_PER_AIR_MOVER}`;
  const count = roundUp(wallFt / WET_LOWER_WALL_FT_PER_AIR_MOVER);
  return [createFixedTerm('Wet lower wall', arithmetic, count)];
}

function sumAirMovers(items: readonly { airMovers: NumberRange }[]): NumberRange {
  return {
    min: sumBy(items, ({ airMovers }) => airMovers.min),
    max: sumBy(items, ({ airMovers }) => airMovers.max),
  };
}

function calculateRoomWorksheet(room: WorksheetRoom): RoomWorksheet {
  const terms = [
    createFixedTerm('Room', '1 per room', 1),
    ...listWetSurfaceTerms(room),
    createFixedTerm('Insets and offsets over 18 in', '1 each', room.inset_count),
  ].filter((term) => term.airMovers.max > 0);
  return { roomId: room.id, name: room.name, terms, airMovers: sumAirMovers(terms) };
}

function createPintsTerm(volumeFt3: number, factor: number | null): DehumidificationTerm {
  if (factor === null) return { capacity: null, unit: 'pints/day', arithmetic: 'Not suitable' };
  return {
    capacity: roundTo(volumeFt3 / factor, 1),
    unit: 'pints/day',
    arithmetic: `${formatVolume(volumeFt3)} ÷ ${factor}`,
  };
}

function createAirflowTerm(volumeFt3: number, airChangesPerHour: number): DehumidificationTerm {
  const airChanges = formatCount(airChangesPerHour, 'air change');
  return {
    capacity: roundUp((volumeFt3 * airChangesPerHour) / MINUTES_PER_HOUR),
    unit: 'CFM',
    arithmetic: `${formatVolume(volumeFt3)} × ${airChanges} ÷ ${MINUTES_PER_HOUR}`,
  };
}

export function calculateWorksheet(rooms: readonly WorksheetRoom[], lossClass: number): Worksheet {
  const factors = getClassFactors(lossClass);
  const volumeFt3 = calculateTotalVolume(rooms);
  const roomWorksheets = rooms.map(calculateRoomWorksheet);
  return {
    volumeFt3,
    rooms: roomWorksheets,
    airMovers: sumAirMovers(roomWorksheets),
    dehumidification: {
      lgr: createPintsTerm(volumeFt3, factors.lgr),
      conventional: createPintsTerm(volumeFt3, factors.conventional),
      desiccant: createAirflowTerm(volumeFt3, factors.desiccantAirChangesPerHour),
    },
  };
}
