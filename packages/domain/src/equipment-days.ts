/** Billable days. They are counted per unit per job, so a move between chambers counts once. */
import { compareStrings, groupBy, indexById } from './collections';
import { DEHUMIDIFIER_SIZES, describeLineItem, getLineCode, isBillableType } from './equipment';
import { formatCount } from './formatting';
import { roundTo, roundUp, sumBy } from './numbers';
import { getUnitKey, type Placement, resolvePlacements } from './placements';
import {
  createLocalDateResolver,
  getEarliest,
  getHoursBetween,
  HOURS_PER_DAY,
  listDates,
} from './time';
import { type BillingRule, EQUIPMENT_TYPES, type EquipmentType } from './vocabulary';

export const BILLING_RULE_LABELS: Record<BillingRule, string> = {
  periods_24h: '24-hour periods, rounded',
  periods_24h_rounded_up: '24-hour periods, rounded up',
  calendar_days: 'Calendar days',
};

export const BILLING_RULE_DESCRIPTIONS: Record<BillingRule, string> = {
  periods_24h: 'Days are 24-hour periods per unit, rounded to the nearest, at least one.',
  periods_24h_rounded_up: 'Days are 24-hour periods per unit, rounded up.',
  calendar_days: 'Days are the calendar days on which each unit was on site.',
};

export interface BillingRecords<Row extends Placement = Placement> {
  job: { completed_at: string | null; time_zone: string; billing_rule: BillingRule };
  placements: readonly Row[];
  equipment: readonly { id: string; serial: string }[];
}

export interface UnitDays<Row extends Placement = Placement> {
  unitKey: string;
  /** Null for an untracked unit. */
  serial: string | null;
  type: EquipmentType;
  lineCode: string | null;
  isBillable: boolean;
  /** Oldest first, with `effective_removed_at` resolved. */
  placements: Row[];
  hours: number;
  /** The local dates on which the unit was on site. */
  dates: string[];
  days: number;
}

export interface LineItem {
  type: EquipmentType;
  lineCode: string | null;
  description: string;
  unitCount: number;
  hours: number;
  days: number;
  /** "6 × 3 days + 3 × 2 days" */
  sum: string;
}

export interface EquipmentDays<Row extends Placement = Placement> {
  /** Includes sensors and gateways, which `lines` and `totalDays` leave out. */
  units: UnitDays<Row>[];
  lines: LineItem[];
  totalDays: number;
}

/** False for a placement that starts after `now`, or that was displaced as it began. */
function hasTakenEffect(placement: Placement, now: string): boolean {
  const { placed_at, removed_at, effective_removed_at } = placement;
  const wasDisplacedAtStart = effective_removed_at === placed_at && removed_at !== placed_at;
  return placed_at <= now && !wasDisplacedAtStart;
}

/** The end is exclusive, so a pickup at midnight does not touch the new day. */
export function listOccupiedDates(
  start: string,
  end: string,
  resolveDate: (timestamp: string) => string,
): string[] {
  const lastInstant = end > start ? new Date(Date.parse(end) - 1).toISOString() : start;
  return listDates(resolveDate(start), resolveDate(lastInstant));
}

function countBilledDays(rule: BillingRule, hours: number, dateCount: number): number {
  switch (rule) {
    case 'periods_24h':
      return Math.max(1, roundTo(hours / HOURS_PER_DAY, 0));
    case 'periods_24h_rounded_up':
      return Math.max(1, roundUp(hours / HOURS_PER_DAY));
    case 'calendar_days':
      return dateCount;
  }
}

function compareUnits(left: UnitDays, right: UnitDays): number {
  const getSizeIndex = (unit: UnitDays): number =>
    DEHUMIDIFIER_SIZES.findIndex(({ lineCode }) => lineCode === unit.lineCode);
  return (
    EQUIPMENT_TYPES.indexOf(left.type) - EQUIPMENT_TYPES.indexOf(right.type) ||
    getSizeIndex(left) - getSizeIndex(right) ||
    Number(left.serial === null) - Number(right.serial === null) ||
    compareStrings(left.serial ?? left.unitKey, right.serial ?? right.unitKey)
  );
}

function listUnitDays<Row extends Placement>(
  records: BillingRecords<Row>,
  now: string,
): UnitDays<Row>[] {
  const resolveDate = createLocalDateResolver(records.job.time_zone);
  const unitsById = indexById(records.equipment);
  const effectivePlacements = resolvePlacements(records)
    .filter((placement) => hasTakenEffect(placement, now))
    .sort((left, right) => compareStrings(left.placed_at, right.placed_at));

  return [...groupBy(effectivePlacements, getUnitKey)].flatMap(([unitKey, placements]) => {
    const latest = placements.at(-1);
    if (!latest) return [];
    const periods = placements.map((placement) => ({
      start: placement.placed_at,
      end: getEarliest([placement.effective_removed_at, now]) ?? now,
    }));
    // Days follow from the hours as printed, so that a reader can check them.
    const hours = roundTo(
      sumBy(periods, ({ start, end }) => Math.max(0, getHoursBetween(start, end))),
      2,
    );
    const dates = [
      ...new Set(periods.flatMap(({ start, end }) => listOccupiedDates(start, end, resolveDate))),
    ];
    return {
      unitKey,
      serial: unitsById.get(unitKey)?.serial ?? null,
      type: latest.equipment_type,
      lineCode: getLineCode(latest.equipment_type, latest),
      isBillable: isBillableType(latest.equipment_type),
      placements,
      hours,
      dates,
      days: countBilledDays(records.job.billing_rule, hours, dates.length),
    };
  });
}

function formatDaySum(units: readonly UnitDays[]): string {
  return [...groupBy(units, (unit) => unit.days)]
    .sort(([leftDays], [rightDays]) => rightDays - leftDays)
    .map(([days, group]) => `${group.length} × ${formatCount(days, 'day')}`)
    .join(' + ');
}

function listLineItems(units: readonly UnitDays[]): LineItem[] {
  return [...groupBy(units, (unit) => unit.type)].flatMap(([type, unitsOfType]) =>
    [...groupBy(unitsOfType, (unit) => unit.lineCode)].map(([lineCode, lineUnits]) => ({
      type,
      lineCode,
      description: describeLineItem(type, lineCode),
      unitCount: lineUnits.length,
      hours: roundTo(
        sumBy(lineUnits, (unit) => unit.hours),
        2,
      ),
      days: sumBy(lineUnits, (unit) => unit.days),
      sum: formatDaySum(lineUnits),
    })),
  );
}

/** Hours and days under the job's billing rule. Open placements count until `now`. */
export function calculateEquipmentDays<Row extends Placement>(
  records: BillingRecords<Row>,
  now: string,
): EquipmentDays<Row> {
  const units = listUnitDays(records, now).sort(compareUnits);
  const lines = listLineItems(units.filter((unit) => unit.isBillable));
  return { units, lines, totalDays: sumBy(lines, (line) => line.days) };
}

/** Local dates with a visit, ascending. A date with both kinds of visit counts as on site. */
export function getVisitDates(records: {
  job: { time_zone: string };
  visits: readonly { visited_at: string; remote: boolean }[];
}): { onSiteDates: string[]; remoteDates: string[] } {
  const resolveDate = createLocalDateResolver(records.job.time_zone);
  const visitsByDate = groupBy(records.visits, (visit) => resolveDate(visit.visited_at));
  const dates = [...visitsByDate.keys()].sort();
  const isRemoteDate = (date: string): boolean =>
    visitsByDate.get(date)?.every((visit) => visit.remote) ?? false;
  return {
    onSiteDates: dates.filter((date) => !isRemoteDate(date)),
    remoteDates: dates.filter(isRemoteDate),
  };
}
