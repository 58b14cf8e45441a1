import { estimateDryTime, formatEstimatedDay } from '@drying/domain/dry-estimate';
import { formatRelativeDate, formatShortDate } from '@drying/domain/formatting';
import { getCurrentDayNumber, getJobStatus, getPlannedDayCount } from '@drying/domain/job-status';
import type { JobProgress } from '@drying/domain/moisture-progress';
import { getLocalDate } from '@drying/domain/time';
import type { JobRecords, Row } from '@drying/protocol/tables';
import type { ReactElement } from 'react';
import { Card } from '../../ui/card';
import { SegmentedProgress } from '../../ui/progress';
import { Stat, StatRow } from '../../ui/stat';

interface JobSummaryCardProps {
  records: JobRecords;
  progress: JobProgress;
  now: string;
}

/** When the job ends: its closing date, its estimated dry date, or else its target date. */
function EndDateStat({ records: { job }, progress, now }: JobSummaryCardProps): ReactElement {
  const today = getLocalDate(now, job.time_zone);
  if (job.completed_at !== null) {
    return (
      <Stat label="Closed" value={formatShortDate(getLocalDate(job.completed_at, job.time_zone))} />
    );
  }
  if (progress.isReadyForPickup) return <Stat label="Pickup" value="Ready" color="success" />;
  const dryTime = estimateDryTime(progress.points, job.time_zone);
  if (dryTime !== null) {
    return <Stat label="Estimated dry" value={formatEstimatedDay(dryTime, job.time_zone, now)} />;
  }
  const targetDate =
    job.target_date < today
      ? formatShortDate(job.target_date)
      : formatRelativeDate(job.target_date, today);
  return <Stat label="Target" value={targetDate} />;
}

interface DayStatProps {
  job: Row<'jobs'>;
  hasVisit: boolean;
  now: string;
}

function DayStat({ job, hasVisit, now }: DayStatProps): ReactElement {
  const dayNumber = getCurrentDayNumber(job, now);
  if (dayNumber < 1) return <Stat label="Starts" value={formatShortDate(job.start_date)} />;
  return (
    <Stat
      label="Day"
      value={String(dayNumber)}
      unit={`of ${getPlannedDayCount(job)}`}
      color={getJobStatus(job, hasVisit, now) === 'overdue' ? 'danger' : 'text'}
    />
  );
}

export function JobSummaryCard(props: JobSummaryCardProps): ReactElement {
  const { records, progress, now } = props;
  const { dryCount, pointCount } = progress;
  return (
    <Card style={{ paddingVertical: 14, gap: 8 }}>
      <StatRow>
        {pointCount > 0 ? (
          <Stat label="Points dry" value={String(dryCount)} unit={`of ${pointCount}`} />
        ) : (
          <Stat label="Visits" value={String(records.visits.length)} />
        )}
        <DayStat job={records.job} hasVisit={records.visits.length > 0} now={now} />
        <EndDateStat {...props} />
      </StatRow>
      {pointCount > 0 && <SegmentedProgress completedCount={dryCount} totalCount={pointCount} />}
    </Card>
  );
}
