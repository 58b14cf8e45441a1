import { groupBy } from '@drying/domain/collections';
import type { JobSummary } from '@drying/domain/job-summary';
import {
  getGppIndicator,
  planVisit,
  VISIT_GROUP_LABELS,
  VISIT_GROUPS,
  type GppIndicator,
  type GppRange,
  type VisitPlan,
} from '@drying/domain/visit-planning';
import type { AlertType } from '@drying/domain/vocabulary';
import type { Row } from '@drying/protocol/tables';

interface OpenJob {
  job: Row<'jobs'>;
  summary: JobSummary;
  pendingCount: number;
}

export interface PlannedJob extends OpenJob {
  plan: VisitPlan;
  gppIndicator: GppIndicator;
}

export type JobListItem =
  | { type: 'heading'; key: string; title: string }
  | { type: 'job'; key: string; plannedJob: PlannedJob };

export function planJobs(
  openJobs: readonly OpenJob[],
  alerts: readonly { job_id: string | null; type: AlertType }[],
  getGppRange: (jobId: string) => GppRange,
  now: string,
): PlannedJob[] {
  const alertsByJobId = groupBy(alerts, (alert) => alert.job_id);
  return openJobs.map((openJob) => {
    const { job, summary } = openJob;
    const gppRange = getGppRange(job.id);
    const unacknowledgedAlerts = alertsByJobId.get(job.id) ?? [];
    return {
      ...openJob,
      plan: planVisit({ job, summary, unacknowledgedAlerts, gppRange, now }),
      gppIndicator: getGppIndicator(summary, gppRange),
    };
  });
}

function matchesSearch(job: Row<'jobs'>, search: string): boolean {
  const text = [job.name, job.address, job.customer_name, job.claim_number].join(' ').toLowerCase();
  return search
    .toLowerCase()
    .split(/\s+/)
    .every((word) => text.includes(word));
}

/** The jobs that match `search` under their group headings, the nearest target date first. */
export function buildJobListItems(
  plannedJobs: readonly PlannedJob[],
  search: string,
): JobListItem[] {
  const jobsByGroup = groupBy(
    plannedJobs
      .filter(({ job }) => matchesSearch(job, search))
      .sort((left, right) => Date.parse(left.job.target_date) - Date.parse(right.job.target_date)),
    ({ plan }) => plan.group,
  );
  return VISIT_GROUPS.flatMap((group): JobListItem[] => {
    const groupJobs = jobsByGroup.get(group);
    if (!groupJobs) return [];
    return [
      { type: 'heading', key: group, title: VISIT_GROUP_LABELS[group] },
      ...groupJobs.map((plannedJob) => ({
        type: 'job' as const,
        key: plannedJob.job.id,
        plannedJob,
      })),
    ];
  });
}

export function describeVisitsDue(plannedJobs: readonly PlannedJob[]): string | undefined {
  if (plannedJobs.length === 0) return undefined;
  const dueCount = plannedJobs.filter(({ plan }) => plan.needsVisit).length;
  if (dueCount === 0) return 'No visits left today';
  return `${dueCount} of ${plannedJobs.length} still ${dueCount === 1 ? 'needs' : 'need'} a visit today`;
}
