import { estimateDryTime, formatEstimatedDay } from '@drying/domain/dry-estimate';
import { STALLED_POINT_ACTION } from '@drying/domain/findings';
import { formatNumber, formatShortDateTime } from '@drying/domain/formatting';
import type { Row } from '@drying/protocol/tables';
import { createMoistureChart } from '@drying/report/charts/line-chart';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useNow } from '../../session/use-now';
import { Card } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { Stat, StatRow } from '../../ui/stat';
import { TONE_COLORS } from '../../ui/theme';
import type { EvaluatedPoint } from '../chambers/chamber-summary';
import { SCALE_UNITS } from '../dry-standards/scale-options';
import { hasTrend } from '../graphs/chart-card';
import { TouchChart } from '../graphs/touch-chart';
import { POINT_STATE_TONES } from './point-tones';

const CHART_HEIGHT = 172;

interface PointStatusCardProps {
  progress: EvaluatedPoint;
  job: Row<'jobs'>;
}

interface PointNoticeProps extends PointStatusCardProps {
  /** The estimated time at which the point reaches its goal. */
  dryTime: string | null;
}

function PointNotice({ progress, job, dryTime }: PointNoticeProps): ReactElement | null {
  const timeZone = job.time_zone;
  const { point, state, goal, drySince, needsReading, readings } = progress;
  const now = useNow();

  if (point.removed_at !== null) {
    const removal = `Removed ${formatShortDateTime(point.removed_at, timeZone)}.`;
    return <Notice tone="neutral" message={`${removal} ${point.removal_note}`.trim()} />;
  }
  if (goal === null) {
    return (
      <Notice
        tone="warning"
        message="Without a dry standard or a goal, this point cannot count as dry."
        action={{
          label: 'Set goal',
          onPress: () => router.push(`/jobs/${point.job_id}/points/${point.id}/edit`),
        }}
      />
    );
  }
  if (drySince !== null) {
    const since = `Dry since ${formatShortDateTime(drySince, timeZone)}.`;
    return needsReading ? (
      <Notice message={`${since} Class 4 needs a second dry reading, a day later.`} />
    ) : (
      <Notice tone="success" message={since} />
    );
  }
  if (job.completed_at !== null) return null;
  if (state === 'stalled') return <Notice tone="warning" message={STALLED_POINT_ACTION} />;
  if (readings.length === 0) {
    return <Notice tone="neutral" message="Take its first reading on your next visit." />;
  }
  if (dryTime === null) {
    return (
      <Notice
        tone="neutral"
        message="An estimate needs a dry standard and falling readings on three days."
      />
    );
  }
  const dryDay = formatEstimatedDay(dryTime, timeZone, now);
  return <Notice tone="neutral" message={`Estimated dry: ${dryDay}, at its current pace.`} />;
}

export function PointStatusCard({ progress, job }: PointStatusCardProps): ReactElement {
  const { point, state, latestValue, goal, standard } = progress;
  const { dryTime, chart } = useMemo(() => {
    const estimate = job.completed_at === null ? estimateDryTime([progress], job.time_zone) : null;
    return { dryTime: estimate, chart: createMoistureChart(progress, job.time_zone, estimate) };
  }, [progress, job]);

  function getValueProps(value: number | null): { value: string; unit?: string } {
    if (value === null) return { value: '–' };
    return { value: formatNumber(value), unit: SCALE_UNITS[point.moisture_scale] };
  }

  return (
    <Card>
      <StatRow>
        <Stat
          label="Latest"
          color={TONE_COLORS[POINT_STATE_TONES[state]].foreground}
          {...getValueProps(latestValue)}
        />
        <Stat label="Dry goal" {...getValueProps(goal)} />
        <Stat label="Dry standard" {...getValueProps(standard)} />
      </StatRow>
      {chart && hasTrend(chart) && (
        <TouchChart
          chart={chart}
          title={`Point ${point.point_number} chart`}
          height={CHART_HEIGHT}
          timeZone={job.time_zone}
          formatValue={formatNumber}
        />
      )}
      <PointNotice progress={progress} job={job} dryTime={dryTime} />
    </Card>
  );
}
