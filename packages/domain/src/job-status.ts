import { countDaysBetween, getLocalDate } from './time';
import type { JobStatus } from './vocabulary';

export interface JobDeadline {
  completed_at: string | null;
  target_date: string;
  time_zone: string;
}

export interface LossSeverity {
  loss_class: number;
  category: number;
}

/** Only an active job becomes overdue: one without a visit stays in `setup`. */
export function getJobStatus(job: JobDeadline, hasVisit: boolean, now: string): JobStatus {
  if (job.completed_at !== null) return 'completed';
  if (!hasVisit) return 'setup';
  return getLocalDate(now, job.time_zone) > job.target_date ? 'overdue' : 'active';
}

/** The start date is day 1. An earlier date gives 0 or less. */
export function getDayNumberOfDate(job: { start_date: string }, date: string): number {
  return countDaysBetween(job.start_date, date) + 1;
}

export function getDayNumber(
  job: { start_date: string; time_zone: string },
  timestamp: string,
): number {
  return getDayNumberOfDate(job, getLocalDate(timestamp, job.time_zone));
}

/** The day number at `now`, which stops counting when the job is closed. */
export function getCurrentDayNumber(
  job: { start_date: string; time_zone: string; completed_at: string | null },
  now: string,
): number {
  return getDayNumber(job, job.completed_at ?? now);
}

/** Counts both the start date and the target date. */
export function getPlannedDayCount(job: { start_date: string; target_date: string }): number {
  return Math.max(1, getDayNumberOfDate(job, job.target_date));
}

/** The class and category in force in a chamber: its own where set, else the job's. */
export function getChamberSeverity(
  job: LossSeverity,
  chamber: { loss_class: number | null; category: number | null },
): LossSeverity {
  return {
    loss_class: chamber.loss_class ?? job.loss_class,
    category: chamber.category ?? job.category,
  };
}
