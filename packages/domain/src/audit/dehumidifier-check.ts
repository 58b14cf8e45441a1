/** Checks that outlet readings show each dehumidifier working. */
import { isLowGrainDepression } from '../air-findings';
import { type CurrentAirReading, findGrainDepression } from '../air-readings';
import { groupBy } from '../collections';
import { listOccupiedDates } from '../equipment-days';
import { formatGpp } from '../formatting';
import { getUnitKey } from '../placements';
import { roundTo } from '../numbers';
import {
  type AuditContext,
  type BilledPlacement,
  type ChamberContext,
  formatShortList,
} from './audit-context';
import type { AuditFinding, CheckResult } from './audit-types';

interface DailyDepression {
  date: string;
  value: number;
  isLow: boolean;
}

interface Dehumidifier {
  scope: ChamberContext;
  name: string;
  /** Its placements in this chamber. */
  placements: BilledPlacement[];
  hasOutletReading: boolean;
  depressions: DailyDepression[];
}

function isOutletOf(reading: CurrentAirReading, placement: BilledPlacement): boolean {
  const isSameUnit =
    reading.placement_id === placement.id ||
    (reading.equipment_id !== null && reading.equipment_id === placement.equipment_id);
  return reading.point === 'outlet' && isSameUnit;
}

/** Each day counts with its last on-site reading or, on a remote day, its last gateway reading. */
function listDailyDepressions(
  { resolveDate }: AuditContext,
  { airReadings }: ChamberContext,
  outletReadings: CurrentAirReading[],
): DailyDepression[] {
  const readingsByDate = groupBy(outletReadings, ({ measured_at }) => resolveDate(measured_at));
  return [...readingsByDate].flatMap(([date, readings]) => {
    const outlet = readings.findLast(({ on_site }) => on_site) ?? readings.at(-1);
    const value = outlet ? findGrainDepression(airReadings, outlet) : null;
    if (!outlet || value === null) return [];
    const affectedGpp = roundTo(outlet.gpp + value, 1);
    return { date, value, isLow: isLowGrainDepression(affectedGpp, value) };
  });
}

function listDehumidifiers(context: AuditContext, scope: ChamberContext): Dehumidifier[] {
  const placementsByUnit = groupBy(
    scope.placements.filter(({ equipment_type }) => equipment_type === 'dehumidifier'),
    getUnitKey,
  );
  return [...placementsByUnit.values()].flatMap((placements) => {
    const [first] = placements;
    if (!first) return [];
    const outletReadings = scope.airReadings.filter((reading) =>
      placements.some((placement) => isOutletOf(reading, placement)),
    );
    return {
      scope,
      name: context.getUnitName(first),
      placements,
      hasOutletReading: outletReadings.length > 0,
      depressions: listDailyDepressions(context, scope, outletReadings),
    };
  });
}

/** An explanation counts on any day that the unit stood in the chamber. */
function findMissingOutletReading(context: AuditContext, unit: Dehumidifier): AuditFinding[] {
  const { chamber, listExplainedDates } = unit.scope;
  const dates = unit.placements.flatMap(({ placed_at, end }) =>
    listOccupiedDates(placed_at, end, context.resolveDate),
  );
  const isExplained = listExplainedDates('missing_outlet_reading').some((date) =>
    dates.includes(date),
  );
  const [date] = dates;
  if (unit.hasOutletReading || isExplained || date === undefined) return [];
  const isOnSite = unit.placements.some(
    ({ effective_removed_at }) => effective_removed_at === null,
  );
  return [
    {
      type: 'missing_outlet_reading',
      title: `${unit.name} has no outlet reading`,
      detail: `${chamber.name} · nothing shows it working`,
      remedy: isOnSite
        ? { type: 'take_readings', chamberId: chamber.id }
        : { type: 'explain', action: 'missing_outlet_reading', chamberId: chamber.id, date },
    },
  ];
}

function findLowDepression(context: AuditContext, unit: Dehumidifier): AuditFinding[] {
  const { chamber, listExplainedDates } = unit.scope;
  const explainedDates = listExplainedDates('low_depression');
  const lowDays = unit.depressions.filter(
    ({ date, isLow }) => isLow && !explainedDates.includes(date),
  );
  const [first] = lowDays;
  if (!first) return [];
  const values = lowDays.map(({ date, value }) => `${formatGpp(value)} ${context.formatDay(date)}`);
  return [
    {
      type: 'low_depression',
      title: `${unit.name} had a low grain depression`,
      detail: `${chamber.name} · ${formatShortList(values)}`,
      remedy: {
        type: 'explain',
        action: 'low_depression',
        chamberId: chamber.id,
        date: first.date,
      },
    },
  ];
}

export function checkDehumidifiers(context: AuditContext): CheckResult {
  const units = context.chambers.flatMap((scope) => listDehumidifiers(context, scope));
  const values = units.flatMap(({ depressions }) => depressions.map(({ value }) => value));
  return {
    findings: units.flatMap((unit) => [
      ...findMissingOutletReading(context, unit),
      ...findLowDepression(context, unit),
    ]),
    confirmation:
      values.length === 0
        ? null
        : {
            title: 'Dehumidifiers shown working',
            detail: `Lowest grain depression ${formatGpp(Math.min(...values))}`,
          },
  };
}
