import { formatShortDateTime } from '@drying/domain/formatting';
import { READING_SOURCE_LABELS } from '@drying/domain/labels';
import { isDryValue } from '@drying/domain/point-state';
import type { JobRecords } from '@drying/protocol/tables';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListRow } from '../../ui/list';
import { Text } from '../../ui/text';
import type { EvaluatedPoint } from '../chambers/chamber-summary';
import { formatMoisture } from '../dry-standards/scale-options';

interface HistoryRowProps {
  records: JobRecords;
  progress: EvaluatedPoint;
  reading: EvaluatedPoint['readings'][number];
}

/** One reading of a point. It opens its visit, where it can be corrected. */
export function HistoryRow({ records, progress, reading }: HistoryRowProps): ReactElement {
  const { job, users } = records;
  const isDry = isDryValue(reading.value, progress.goal);
  const details = [
    isDry && 'Dry',
    users.find(({ id }) => id === reading.user_id)?.name,
    reading.meter || READING_SOURCE_LABELS[reading.source],
    reading.supersedes_id !== null && 'Corrected',
  ];
  const openVisit = (): void => router.push(`/jobs/${job.id}/visits/${reading.visit_id}`);
  return (
    <ListRow
      title={formatShortDateTime(reading.measured_at, job.time_zone)}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        <Text isTabular variant="heading" color={isDry ? 'success' : 'text'}>
          {formatMoisture(reading.value, progress.point.moisture_scale)}
        </Text>
      }
      onPress={reading.visit_id === null ? undefined : openVisit}
    />
  );
}
