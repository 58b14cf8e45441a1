/** Sorts open jobs into the groups of the Jobs list, from their cached summaries. */
import { getJobStatus, type JobDeadline } from './job-status';
import type { JobSummary } from './job-summary';
import { getLocalDate, getLocalDay, type LocalDay } from './time';
import type { AlertType } from './vocabulary';

/** In the order of the Jobs list. */
export const VISIT_GROUPS = [
  'needs_attention',
  'visit_today',
  'visited_today',
  'upcoming',
] as const;
export type VisitGroup = (typeof VISIT_GROUPS)[number];

export const VISIT_GROUP_LABELS: Record<VisitGroup, string> = {
  needs_attention: 'Needs attention',
  visit_today: 'Visit today',
  visited_today: 'Visited today',
  upcoming: 'Starts later',
};

/** The alerts that describe conditions on site, most urgent first. */
const SITE_ALERT_LABELS = {
  off: 'Unit off',
  location: 'Unit moved',
  gpp: 'GPP out of range',
  rh: 'RH out of range',
  temp: 'Temp out of range',
  filter: 'Filter due',
  battery: 'Battery low',
} satisfies Partial<Record<AlertType, string>>;

type SiteAlertType = keyof typeof SITE_ALERT_LABELS;
const SITE_ALERT_TYPES = Object.keys(SITE_ALERT_LABELS) as SiteAlertType[];

/** Inclusive. Null leaves that side open. */
export interface GppRange {
  min: number | null;
  max: number | null;
}

export type GppIndicator =
  { status: 'no_reading'; gpp: null } | { status: 'in_range' | 'high' | 'low'; gpp: number };

export interface VisitReason {
  type:
    | SiteAlertType
    | 'overdue'
    | 'gpp_out_of_range'
    | 'stalled'
    | 'ready_for_pickup'
    | 'first_visit'
    | 'readings_due'
    | 'visited'
    | 'not_started';
  label: string;
}

export interface VisitPlan {
  group: VisitGroup;
  reason: VisitReason;
  /** Whether today's visit is outstanding. A job that needs attention may have had it. */
  needsVisit: boolean;
}

export interface VisitPlanInput {
  job: JobDeadline & { start_date: string };
  summary: JobSummary;
  unacknowledgedAlerts: readonly { type: AlertType }[];
  gppRange: GppRange;
  now: string;
}

/** The Jobs list dot. `gpp` is the highest chamber's, or the lowest when that one is too low. */
export function getGppIndicator(summary: JobSummary, range: GppRange): GppIndicator {
  const values = summary.chambers.flatMap(({ affectedAir }) => affectedAir?.gpp ?? []);
  if (values.length === 0) return { status: 'no_reading', gpp: null };
  const highest = Math.max(...values);
  const lowest = Math.min(...values);
  if (range.max !== null && highest > range.max) return { status: 'high', gpp: highest };
  if (range.min !== null && lowest < range.min) return { status: 'low', gpp: lowest };
  return { status: 'in_range', gpp: highest };
}

/** With no wet chamber, any on-site visit counts. */
function isVisitedSince(summary: JobSummary, dayStart: string): boolean {
  const wetChambers = summary.chambers.filter((chamber) => chamber.isWet);
  const visitTimes =
    wetChambers.length > 0
      ? wetChambers.map((chamber) => chamber.lastOnSiteReadingAt)
      : [summary.lastOnSiteVisitAt];
  return visitTimes.every((time) => time !== null && time >= dayStart);
}

function findAttentionReason(input: VisitPlanInput, needsVisit: boolean): VisitReason | null {
  const { job, summary, unacknowledgedAlerts, gppRange, now } = input;
  const alertType = SITE_ALERT_TYPES.find((type) =>
    unacknowledgedAlerts.some((alert) => alert.type === type),
  );
  if (alertType) return { type: alertType, label: SITE_ALERT_LABELS[alertType] };
  if (getJobStatus(job, summary.visitCount > 0, now) === 'overdue') {
    return { type: 'overdue', label: 'Overdue' };
  }
  // Every loss starts out of range, so today's visit settles it until tomorrow.
  const { status } = getGppIndicator(summary, gppRange);
  if (needsVisit && (status === 'high' || status === 'low')) {
    return { type: 'gpp_out_of_range', label: `GPP ${status}` };
  }
  return null;
}

function getRoutineReason(summary: JobSummary, needsVisit: boolean): VisitReason {
  if (summary.stalledCount > 0)
    return { type: 'stalled', label: `${summary.stalledCount} stalled` };
  if (summary.isReadyForPickup) return { type: 'ready_for_pickup', label: 'Ready for pickup' };
  if (!needsVisit) return { type: 'visited', label: 'Visited today' };
  if (summary.lastOnSiteVisitAt === null) return { type: 'first_visit', label: 'First visit' };
  return { type: 'readings_due', label: 'Readings due' };
}

/** A list plans every job at one time, and each zone conversion is slow on Hermes. */
const lastDayByTimeZone = new Map<string, LocalDay>();

function getToday(now: string, timeZone: string): LocalDay {
  const lastDay = lastDayByTimeZone.get(timeZone);
  if (lastDay && lastDay.start <= now && now < lastDay.end) return lastDay;
  const today = getLocalDay(getLocalDate(now, timeZone), timeZone);
  lastDayByTimeZone.set(timeZone, today);
  return today;
}

/** Plans one open job. A remote visit does not count as a visit. */
export function planVisit(input: VisitPlanInput): VisitPlan {
  const { job, summary, now } = input;
  const today = getToday(now, job.time_zone);
  const hasStarted = summary.visitCount > 0 || job.start_date <= today.date;
  const needsVisit = hasStarted && !isVisitedSince(summary, today.start);

  const attentionReason = findAttentionReason(input, needsVisit);
  if (attentionReason) return { group: 'needs_attention', reason: attentionReason, needsVisit };
  if (!hasStarted) {
    return { group: 'upcoming', reason: { type: 'not_started', label: 'Not started' }, needsVisit };
  }
  return {
    group: needsVisit ? 'visit_today' : 'visited_today',
    reason: getRoutineReason(summary, needsVisit),
    needsVisit,
  };
}
