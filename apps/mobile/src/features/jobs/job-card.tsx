import { formatCount, formatGpp, formatShortDate } from '@drying/domain/formatting';
import { getCurrentDayNumber, getJobStatus } from '@drying/domain/job-status';
import { getLocalDate } from '@drying/domain/time';
import type { GppIndicator, VisitReason } from '@drying/domain/visit-planning';
import type { Row as TableRow } from '@drying/protocol/tables';
import { router } from 'expo-router';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import Check from 'lucide-react-native/icons/check';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import MapPin from 'lucide-react-native/icons/map-pin';
import Power from 'lucide-react-native/icons/power';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, StatusDot } from '../../ui/badge';
import { Card } from '../../ui/card';
import type { IconSource } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { SegmentedProgress } from '../../ui/progress';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/text-scale';
import { SPACING, type Tone } from '../../ui/theme';
import type { PlannedJob } from './job-list-items';

/** Null for a reason that the day badge or the GPP dot already states. */
const REASON_BADGES: Record<VisitReason['type'], { tone: Tone; icon?: IconSource } | null> = {
  off: { tone: 'danger', icon: Power },
  location: { tone: 'danger', icon: MapPin },
  gpp: { tone: 'danger', icon: TriangleAlert },
  rh: { tone: 'danger', icon: TriangleAlert },
  temp: { tone: 'danger', icon: TriangleAlert },
  filter: { tone: 'warning', icon: TriangleAlert },
  battery: { tone: 'warning', icon: BatteryLow },
  stalled: { tone: 'warning', icon: TriangleAlert },
  ready_for_pickup: { tone: 'success', icon: Check },
  first_visit: { tone: 'primary', icon: ClipboardPen },
  readings_due: { tone: 'primary', icon: ClipboardPen },
  visited: { tone: 'neutral', icon: Check },
  not_started: null,
  overdue: null,
  gpp_out_of_range: null,
};

function GppDot({ indicator }: { indicator: GppIndicator }): ReactElement {
  if (indicator.status === 'no_reading') return <StatusDot tone="neutral" label="No reading" />;
  const value = `${formatGpp(indicator.gpp)} GPP`;
  return indicator.status === 'in_range' ? (
    <StatusDot tone="success" label={value} />
  ) : (
    <StatusDot tone="danger" label={`${value} ${indicator.status}`} />
  );
}

interface JobCardFrameProps {
  job: TableRow<'jobs'>;
  badge: ReactNode;
  dryCount: number;
  pointCount: number;
  /** Follows the dry count on the last line. */
  status: ReactNode;
  /** Badges at the end of the last line. */
  children?: ReactNode;
}

function JobCardFrame({
  job,
  badge,
  dryCount,
  pointCount,
  status,
  children,
}: JobCardFrameProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card onPress={() => router.push(`/jobs/${job.id}`)} style={styles.card}>
      <Column gap={isLargeText ? 'xs' : undefined}>
        <Row wraps={isLargeText} align="flex-start" justify="space-between">
          <Text variant="heading" numberOfLines={isLargeText ? 3 : 2}>
            {job.name}
          </Text>
          {badge}
        </Row>
        {job.address !== '' && (
          <Text variant="caption" color="muted" numberOfLines={isLargeText ? 2 : 1}>
            {job.address}
          </Text>
        )}
      </Column>
      {pointCount > 0 && <SegmentedProgress completedCount={dryCount} totalCount={pointCount} />}
      <Row wraps>
        <Row wraps gap="md" style={styles.status}>
          {pointCount > 0 && (
            <Text variant="captionStrong">{`${dryCount} of ${pointCount} dry`}</Text>
          )}
          {status}
        </Row>
        {children}
      </Row>
    </Card>
  );
}

function DayBadge({ plannedJob, now }: OpenJobCardProps): ReactElement {
  const { job, summary } = plannedJob;
  const dayNumber = getCurrentDayNumber(job, now);
  if (dayNumber < 1) return <Badge label={`Starts ${formatShortDate(job.start_date)}`} />;
  return getJobStatus(job, summary.visitCount > 0, now) === 'overdue' ? (
    <Badge tone="danger" label={`Day ${dayNumber} · Overdue`} />
  ) : (
    <Badge label={`Day ${dayNumber}`} />
  );
}

interface OpenJobCardProps {
  plannedJob: PlannedJob;
  now: string;
}

export function OpenJobCard({ plannedJob, now }: OpenJobCardProps): ReactElement {
  const { job, summary, pendingCount, plan, gppIndicator } = plannedJob;
  const isReplacedByPendingBadge = pendingCount > 0 && plan.reason.type === 'visited';
  const reasonBadge = isReplacedByPendingBadge ? null : REASON_BADGES[plan.reason.type];
  return (
    <JobCardFrame
      job={job}
      badge={<DayBadge plannedJob={plannedJob} now={now} />}
      dryCount={summary.dryCount}
      pointCount={summary.pointCount}
      status={<GppDot indicator={gppIndicator} />}
    >
      {reasonBadge && <Badge label={plan.reason.label} {...reasonBadge} />}
      {pendingCount > 0 && <PendingBadge count={pendingCount} />}
    </JobCardFrame>
  );
}

function PendingBadge({ count }: { count: number }): ReactElement {
  return <Badge tone="primary" icon={CloudUpload} label={`${count} to upload`} />;
}

export function ClosedJobCard({ job }: { job: TableRow<'jobs'> }): ReactElement {
  const completedAt = job.completed_at ?? job.updated_at;
  const dayCount = Math.max(1, getCurrentDayNumber(job, completedAt));
  return (
    <JobCardFrame
      job={job}
      badge={
        <Badge label={`Closed ${formatShortDate(getLocalDate(completedAt, job.time_zone))}`} />
      }
      dryCount={job.dry_point_count}
      pointCount={job.point_count}
      status={
        <Text variant="caption" color="muted">
          {`${formatCount(dayCount, 'day')} · ${formatCount(job.visit_count, 'visit')}`}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md, paddingVertical: 14, gap: 10 },
  status: { flexGrow: 1, flexShrink: 1, rowGap: SPACING.xs },
});
