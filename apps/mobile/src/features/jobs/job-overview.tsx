import { getJobStatus } from '@drying/domain/job-status';
import { JOB_STATUS_LABELS } from '@drying/domain/labels';
import type { JobProgress } from '@drying/domain/moisture-progress';
import type { JobRecords } from '@drying/protocol/tables';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../platform/services-context';
import { useNow } from '../../session/use-now';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';
import { SiteConditions } from '../alerts/site-conditions';
import { ShareLogButton } from '../sharing/share-log-button';
import { JobSummaryCard } from './job-summary-card';

interface JobOverviewProps {
  records: JobRecords;
  progress: JobProgress;
  isFullyPulled: boolean;
}

/** Everything above the tabs of Job detail. */
export function JobOverview({ records, progress, isFullyPulled }: JobOverviewProps): ReactElement {
  const { linking } = useServices();
  const now = useNow();
  const { job } = records;
  const status = getJobStatus(job, records.visits.length > 0, now);
  const editJob = (): void => router.push(`/jobs/${job.id}/edit`);
  const openDirections = useAction(async () => {
    if (job.address !== '') return linking.openDirections(job.address);
    showToast('primary', 'Add the address to get directions');
    editJob();
  });

  return (
    <Column gap="md" style={styles.overview}>
      <Column>
        <Text role="heading" variant="title">
          {job.name}
        </Text>
        {job.address !== '' && (
          <Text variant="caption" color="muted">
            {job.address}
          </Text>
        )}
        <Text variant="caption" color="muted">
          {`Class ${job.loss_class} · Category ${job.category} · ${JOB_STATUS_LABELS[status]}`}
        </Text>
      </Column>
      <Row wraps>
        <Button
          variant="tinted"
          icon={Navigation}
          label="Directions"
          onPress={openDirections.run}
          style={styles.action}
        />
        <ShareLogButton records={records} style={styles.action} />
        <Button
          variant="tinted"
          icon={FileText}
          label="Report"
          onPress={() => router.push(`/jobs/${job.id}/report`)}
          style={styles.action}
        />
      </Row>
      {!isFullyPulled && job.completed_at !== null && (
        <Notice message="Part of this job is not on this phone yet. It downloads while you have a connection." />
      )}
      {status === 'overdue' && (
        <Notice
          tone="danger"
          message="Overdue: the target date has passed."
          action={{ label: 'Move date', onPress: editJob }}
        />
      )}
      <JobSummaryCard records={records} progress={progress} now={now} />
      <SiteConditions records={records} />
    </Column>
  );
}

const styles = StyleSheet.create({
  overview: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  action: { flexGrow: 1, gap: 5, paddingHorizontal: 6 },
});
