/** The `started`, `completed` and `overdue` alerts. */
import { formatWeekdayDate } from '../formatting';
import type { JobStatus } from '../vocabulary';
import {
  reportActive,
  reportCleared,
  type AlertCondition,
  type AlertJob,
} from './alert-conditions';
import { ALERT_TYPE_LABELS } from './alert-rules';

type JobWithStatus = AlertJob & { status: JobStatus; target_date: string };

function reportJobAlert(
  job: AlertJob,
  type: 'started' | 'completed' | 'overdue',
  message: string,
): AlertCondition[] {
  const title = ALERT_TYPE_LABELS[type];
  return reportActive(job, { occurrence_key: `${type}:${job.id}`, type, title, message });
}

/** `previousStatus` is `setup` for a new job. */
export function checkJobStatus(job: JobWithStatus, previousStatus: JobStatus): AlertCondition[] {
  const { status } = job;
  if (status === previousStatus) return [];
  const hasStarted = previousStatus === 'setup' && status !== 'completed';
  const overdueMessage = `The target date, ${formatWeekdayDate(job.target_date)}, has passed. Close the job or set a later date.`;
  return [
    ...(hasStarted ? reportJobAlert(job, 'started', 'The first visit was recorded.') : []),
    ...(status === 'completed' ? reportJobAlert(job, 'completed', 'The job was closed.') : []),
    ...(status === 'overdue'
      ? reportJobAlert(job, 'overdue', overdueMessage)
      : reportCleared(`overdue:${job.id}`)),
  ];
}
