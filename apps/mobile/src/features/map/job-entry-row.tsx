import { formatCount } from '@drying/domain/formatting';
import { VISIT_GROUP_LABELS } from '@drying/domain/visit-planning';
import { router } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../platform/services-context';
import { StatusDot } from '../../ui/badge';
import { IconButton } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/text-scale';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useAction } from '../../ui/use-action';
import { describeLocation } from '../job-location/location-descriptions';
import type { JobEntry } from './map-entries';

interface JobEntryRowProps {
  entry: JobEntry;
  /** The position as text, where no map shows it. */
  coordinates: string | null;
}

export function JobEntryRow({ entry, coordinates }: JobEntryRowProps): ReactElement {
  const { linking } = useServices();
  const isLargeText = useIsLargeText();
  const { job, plan } = entry.plannedJob;
  const location = describeLocation(job);
  const openDirections = useAction(() => linking.openDirections(job.address));
  return (
    <Column gap="sm" style={styles.row}>
      <Row>
        <Touchable onPress={() => router.push(`/jobs/${job.id}`)} style={styles.summary}>
          <Text variant="label">{job.name}</Text>
          {job.address !== '' && (
            <Text variant="caption" color="muted" numberOfLines={isLargeText ? 2 : 1}>
              {job.address}
            </Text>
          )}
          {coordinates && (
            <Text variant="caption" color="muted">
              {coordinates}
            </Text>
          )}
          <Row wraps gap="md" style={styles.status}>
            <StatusDot tone={entry.tone} label={VISIT_GROUP_LABELS[plan.group]} />
            {entry.unitCount > 0 && (
              <Text variant="captionStrong">{formatCount(entry.unitCount, 'unit')}</Text>
            )}
          </Row>
        </Touchable>
        {job.address !== '' && (
          <IconButton
            variant="tinted"
            icon={Navigation}
            label={`Directions to ${job.name}`}
            onPress={openDirections.run}
          />
        )}
      </Row>
      {location.tone !== 'success' && (
        <Notice
          tone="neutral"
          message={location.title}
          action={{ label: 'Set pin', onPress: () => router.push(`/jobs/${job.id}/location`) }}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  summary: { flex: 1, minWidth: 0 },
  status: { paddingTop: SPACING.xs, rowGap: 0 },
});
