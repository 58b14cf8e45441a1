/** Checks that each billed hour of equipment was needed and that the unit ran. */
import { compareStrings } from '../collections';
import { formatCount, formatList, formatNumber, formatRange } from '../formatting';
import type { PointProgress } from '../moisture-progress';
import { getUnitKey } from '../placements';
import { isConfirmedDry } from '../point-state';
import { comparePlacements, getRecommendation } from '../recommendations';
import { addHours, getEarliest, getHoursBetween, getLatest, HOURS_PER_DAY } from '../time';
import {
  type AuditContext,
  type BilledPlacement,
  type ChamberContext,
  formatShortList,
} from './audit-context';
import type { AuditFinding, CheckResult } from './audit-types';

/** A shorter stop is a filter change or a move. */
const MIN_OFF_HOURS = 1;
/** A shorter overlap is one unit replacing another. */
const MIN_SURPLUS_HOURS = 1;

interface Period {
  start: string;
  end: string;
}

/** The parts of `placement` between a report of off and the unit's next report of on. */
function listOffPeriods({ records }: AuditContext, placement: BilledPlacement): Period[] {
  const events = records.power_events
    .filter(({ equipment_id }) => equipment_id === placement.equipment_id)
    .sort((left, right) => compareStrings(left.occurred_at, right.occurred_at));
  const changes = events.filter(({ power }, index) => power !== events[index - 1]?.power);
  return changes.flatMap(({ power, occurred_at }, index) => {
    if (power) return [];
    return {
      start: getLatest([occurred_at, placement.placed_at]) ?? occurred_at,
      end: getEarliest([changes[index + 1]?.occurred_at ?? null, placement.end]) ?? placement.end,
    };
  });
}

function findOffTime(context: AuditContext, scope: ChamberContext): AuditFinding[] {
  const { resolveDate } = context;
  const explainedDates = scope.listExplainedDates('equipment_off');
  const isExplained = ({ start, end }: Period): boolean =>
    explainedDates.some((date) => resolveDate(start) <= date && date <= resolveDate(end));

  return scope.placements.flatMap((placement) =>
    listOffPeriods(context, placement)
      .filter(({ start, end }) => getHoursBetween(start, end) >= MIN_OFF_HOURS)
      .filter((period) => !isExplained(period))
      .map(({ start, end }): AuditFinding => {
        const date = resolveDate(start);
        const hours = formatNumber(getHoursBetween(start, end), 0);
        return {
          type: 'equipment_off',
          title: `${context.getUnitName(placement)} was off for ${hours} h`,
          detail: `${scope.chamber.name} · billed time from ${context.formatDay(date)}`,
          remedy: { type: 'explain', action: 'equipment_off', chamberId: scope.chamber.id, date },
        };
      }),
  );
}

export function checkOffTime(context: AuditContext): CheckResult {
  const confirmation = { title: 'No unexplained time off', detail: 'From the units’ own reports' };
  return {
    findings: context.chambers.flatMap((scope) => findOffTime(context, scope)),
    confirmation: context.records.power_events.length > 0 ? confirmation : null,
  };
}

/** When a removed or dry point stopped needing equipment. */
function getFinishTime(progress: PointProgress): string | null {
  const { point, readings, drySince } = progress;
  if (drySince === null) return point.removed_at;
  const confirmingReading = readings.find(
    ({ measured_at }, index) =>
      measured_at >= drySince &&
      isConfirmedDry({ ...progress, readings: readings.slice(0, index + 1) }),
  );
  return confirmingReading?.measured_at ?? null;
}

function findRunningAfterDry(context: AuditContext, scope: ChamberContext): AuditFinding[] {
  const { chamber, progress } = scope;
  const driedAt = progress.isReadyForPickup ? getLatest(progress.points.map(getFinishTime)) : null;
  if (driedAt === null) return [];
  const date = context.resolveDate(driedAt);
  // An air scrubber cleans the air, which goes on after drying.
  const placements = scope.placements.filter(
    ({ equipment_type, placed_at, end }) =>
      equipment_type !== 'air_scrubber' &&
      getHoursBetween(getLatest([driedAt, placed_at]) ?? driedAt, end) >= HOURS_PER_DAY,
  );
  const isExplained = scope.listExplainedDates('extra_equipment').some((other) => other >= date);
  if (placements.length === 0 || isExplained) return [];
  const unitCount = new Set(placements.map(getUnitKey)).size;
  return [
    {
      type: 'running_after_dry',
      title: `${formatCount(unitCount, 'unit')} ran on in a dry chamber`,
      detail: `${chamber.name} · dry since ${context.formatDay(date)}`,
      remedy: placements.some(({ effective_removed_at }) => effective_removed_at === null)
        ? { type: 'pick_up', chamberId: chamber.id }
        : { type: 'explain', action: 'extra_equipment', chamberId: chamber.id, date },
    },
  ];
}

export function checkRunningAfterDry(context: AuditContext): CheckResult {
  const dryChamberNames = context.chambers
    .filter(({ progress, placements }) => progress.isReadyForPickup && placements.length > 0)
    .map(({ chamber }) => chamber.name);
  const confirmation = {
    title: 'No unexplained days after drying',
    detail: formatShortList(dryChamberNames),
  };
  return {
    findings: context.chambers.flatMap((scope) => findRunningAfterDry(context, scope)),
    confirmation: dryChamberNames.length > 0 ? confirmation : null,
  };
}

/** A count rises only when a placement starts. An explanation covers its date and later ones. */
function findSurplus(context: AuditContext, scope: ChamberContext): AuditFinding[] {
  const { chamber, placements } = scope;
  const recommendation = getRecommendation(context.records, chamber.id);
  if (!recommendation) return [];
  const explainedDates = scope.listExplainedDates('extra_equipment');

  for (const start of [...new Set(placements.map(({ placed_at }) => placed_at))].sort()) {
    const date = context.resolveDate(start);
    if (explainedDates.some((explainedDate) => explainedDate <= date)) return [];
    const minimumEnd = addHours(start, MIN_SURPLUS_HOURS);
    const { surplusAirMoverCount, surplusDehumidifierCount } = comparePlacements(
      recommendation,
      placements.filter(
        ({ placed_at, effective_removed_at }) =>
          placed_at <= start && (effective_removed_at ?? minimumEnd) >= minimumEnd,
      ),
    );
    const surpluses = [
      {
        count: surplusAirMoverCount,
        noun: 'extra air mover',
        need: `${formatRange(recommendation.airMovers)} air movers`,
      },
      {
        count: surplusDehumidifierCount,
        noun: 'extra dehumidifier',
        need: `${formatNumber(recommendation.pintsPerDay, 1)} pints a day`,
      },
    ].filter(({ count }) => count > 0);
    if (surpluses.length === 0) continue;
    const needs = formatList(surpluses.map(({ need }) => need));
    return [
      {
        type: 'surplus_equipment',
        title: formatList(surpluses.map(({ count, noun }) => formatCount(count, noun))),
        detail: `${chamber.name} needs ${needs} · from ${context.formatDay(date)}`,
        remedy: { type: 'explain', action: 'extra_equipment', chamberId: chamber.id, date },
      },
    ];
  }
  return [];
}

export function checkSurplus(context: AuditContext): CheckResult {
  const isApplicable = context.chambers.some(
    ({ chamber, placements }) =>
      placements.length > 0 && getRecommendation(context.records, chamber.id) !== null,
  );
  const hasExplanation = context.chambers.some(
    (scope) => scope.listExplainedDates('extra_equipment').length > 0,
  );
  const confirmation = {
    title: hasExplanation ? 'Extra equipment explained' : 'No surplus equipment',
    detail: 'Checked per chamber, each day',
  };
  return {
    findings: context.chambers.flatMap((scope) => findSurplus(context, scope)),
    confirmation: isApplicable ? confirmation : null,
  };
}
