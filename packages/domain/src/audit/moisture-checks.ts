/** Checks that the materials were measured and dried. */
import { groupBy } from '../collections';
import { listOccupiedDates } from '../equipment-days';
import { formatCount } from '../formatting';
import { normalizeMaterial } from '../materials';
import type { PointProgress } from '../moisture-progress';
import { isConfirmedDry, isDryValue } from '../point-state';
import { getCategoryAdvice, getMaterialAdvice } from '../safety-advice';
import { type AuditContext, type ChamberContext, formatShortList } from './audit-context';
import type { AuditFinding, AuditRemedy, CheckResult } from './audit-types';

function formatPointNumbers(points: readonly PointProgress[]): string {
  const numbers = formatShortList(points.map(({ point }) => String(point.point_number)));
  return `${points.length === 1 ? 'point' : 'points'} ${numbers}`;
}

function getReviewRemedy(chamberId: string, points: readonly PointProgress[]): AuditRemedy {
  const [first, second] = points;
  return first && !second
    ? { type: 'review_point', pointId: first.point.id }
    : { type: 'review_chamber', chamberId };
}

/** Today's readings are not due until the job is closed. */
function listDueDates(context: AuditContext, { placements }: ChamberContext): string[] {
  const isTodayDue =
    context.placementsAtClose !== undefined || context.records.job.completed_at !== null;
  const dates = placements.flatMap(({ placed_at, end }) =>
    listOccupiedDates(placed_at, end, context.resolveDate),
  );
  return [...new Set(dates)].filter((date) => isTodayDue || date < context.today).sort();
}

/** False once the point was confirmed dry before `date`, or removed by the end of it. */
function needsReadingOn(context: AuditContext, progress: PointProgress, date: string): boolean {
  const { removed_at } = progress.point;
  if (removed_at !== null && context.resolveDate(removed_at) <= date) return false;
  const readings = progress.readings.filter(
    ({ measured_at }) => context.resolveDate(measured_at) < date,
  );
  return !isConfirmedDry({ ...progress, readings });
}

function findMissingReadings(context: AuditContext, scope: ChamberContext): AuditFinding[] {
  const { chamber, progress, airReadings } = scope;
  const getDates = (readings: { measured_at: string }[]): Set<string> =>
    new Set(readings.map(({ measured_at }) => context.resolveDate(measured_at)));
  const airDates = getDates(airReadings.filter(({ point }) => point === 'affected'));
  const moistureDates = getDates(progress.points.flatMap(({ readings }) => readings));
  const explainedDates = scope.listExplainedDates('missed_day');
  const lacksAir = (date: string): boolean => !airDates.has(date);
  const lacksMoisture = (date: string): boolean =>
    !moistureDates.has(date) &&
    (progress.points.length === 0 ||
      progress.points.some((point) => needsReadingOn(context, point, date)));

  const dates = listDueDates(context, scope).filter(
    (date) => !explainedDates.includes(date) && (lacksAir(date) || lacksMoisture(date)),
  );
  const [date] = dates;
  if (date === undefined) return [];
  const kinds = [dates.some(lacksAir) && 'air', dates.some(lacksMoisture) && 'moisture'];
  const days = formatShortList(dates.map(context.formatDay));
  return [
    {
      type: 'missing_readings',
      title: `Readings missing on ${formatCount(dates.length, 'billed day')}`,
      detail: `${chamber.name} · ${kinds.filter(Boolean).join(' and ')} · ${days}`,
      remedy:
        date === context.today && context.records.job.completed_at === null
          ? { type: 'take_readings', chamberId: chamber.id }
          : { type: 'explain', action: 'missed_day', chamberId: chamber.id, date },
    },
  ];
}

export function checkDailyReadings(context: AuditContext): CheckResult {
  const dates = new Set(context.chambers.flatMap((scope) => listDueDates(context, scope)));
  const hasExplanation = context.chambers.some(
    (scope) => scope.listExplainedDates('missed_day').length > 0,
  );
  const confirmation = {
    title: hasExplanation ? 'Every billed day accounted for' : 'Readings on every billed day',
    detail: `${formatCount(dates.size, 'day')} with ${hasExplanation ? 'readings or a reason' : 'air and moisture readings'}`,
  };
  return {
    findings: context.chambers.flatMap((scope) => findMissingReadings(context, scope)),
    confirmation: dates.size > 0 ? confirmation : null,
  };
}

function findWetPoints({ chamber, progress, placements }: ChamberContext): AuditFinding[] {
  if (progress.points.length === 0 && (progress.isInUse || placements.length > 0)) {
    return [
      {
        type: 'no_points',
        title: 'No moisture points',
        detail: `${chamber.name} · nothing shows what was wet`,
        remedy: { type: 'add_point', chamberId: chamber.id },
      },
    ];
  }
  const points = progress.points.filter(({ needsReading }) => needsReading);
  if (points.length === 0) return [];
  return [
    {
      type: 'points_not_dry',
      title: `${formatCount(points.length, 'point')} not shown dry`,
      detail: `${chamber.name} · ${formatPointNumbers(points)}`,
      remedy: getReviewRemedy(chamber.id, points),
    },
  ];
}

export function checkPointsDry({ chambers, progress }: AuditContext): CheckResult {
  const { dryCount, removedCount, points } = progress;
  const confirmation =
    removedCount === 0
      ? { title: 'Every point dry', detail: formatCount(dryCount, 'point') }
      : { title: 'Every point dry or removed', detail: `${dryCount} dry, ${removedCount} removed` };
  return {
    findings: chambers.flatMap(findWetPoints),
    confirmation: points.length > 0 ? confirmation : null,
  };
}

function listMaterials(points: readonly PointProgress[]): string[] {
  const pointsByMaterial = groupBy(points, ({ point }) => normalizeMaterial(point.material));
  return [...pointsByMaterial.values()].flatMap(([first]) => (first ? [first.point.material] : []));
}

export function checkDryStandards({ progress }: AuditContext): CheckResult {
  const points = progress.points.filter(({ state }) => state !== 'removed');
  const uncoveredMaterials = listMaterials(points.filter(({ standard }) => standard === null));
  const finding: AuditFinding = {
    type: 'missing_dry_standard',
    title: `No dry standard for ${formatCount(uncoveredMaterials.length, 'material')}`,
    detail: formatShortList(uncoveredMaterials),
    remedy: { type: 'add_dry_standard' },
  };
  const detail = formatCount(listMaterials(points).length, 'material');
  return {
    findings: uncoveredMaterials.length > 0 ? [finding] : [],
    confirmation: points.length > 0 ? { title: 'Dry standard for each material', detail } : null,
  };
}

/** A material that has dried since stays contaminated. */
function wasEverWet({ state, readings, goal }: PointProgress): boolean {
  return state !== 'dry' || readings.some(({ value }) => !isDryValue(value, goal));
}

function findPorousMaterial({ chamber, progress }: ChamberContext): AuditFinding[] {
  const points = progress.points.filter(
    (candidate) =>
      candidate.state !== 'removed' &&
      getMaterialAdvice(progress.severity.category, candidate.point.material) !== null &&
      wasEverWet(candidate),
  );
  if (points.length === 0) return [];
  return [
    {
      type: 'porous_material',
      title: 'Porous material left in category 3',
      detail: `${chamber.name} · ${formatShortList(listMaterials(points))} · ${formatPointNumbers(points)}`,
      remedy: getReviewRemedy(chamber.id, points),
    },
  ];
}

export function checkPorousMaterial({ chambers }: AuditContext): CheckResult {
  const isApplicable = chambers.some(
    ({ progress }) =>
      progress.points.length > 0 && getCategoryAdvice(progress.severity.category) !== null,
  );
  const confirmation = { title: 'No wet porous material left', detail: 'Category 3 water' };
  return {
    findings: chambers.flatMap(findPorousMaterial),
    confirmation: isApplicable ? confirmation : null,
  };
}
