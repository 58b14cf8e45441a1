import { calculateEquipmentDays } from '@drying/domain/equipment-days';
import { formatCount, formatDateRange, formatShortDate } from '@drying/domain/formatting';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../api/error-message';
import { ListGroup, ListRow } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useCappedList } from '../placements/use-capped-list';
import { useCurrentTimestamp } from '../placements/use-current-timestamp';
import type { JobPeriod } from './job-history';
import { useJobHistory } from './use-job-history';

const VISIBLE_JOB_COUNT = 5;

function JobPeriodRow({ job, placements, now }: JobPeriod & { now: string }): ReactElement {
  const [unitDays] = calculateEquipmentDays({ job, placements, equipment: [] }, now).units;
  const firstDate = unitDays?.dates[0];
  const lastDate = unitDays?.dates.at(-1);
  const isOnSite = unitDays?.placements.at(-1)?.effective_removed_at === null;
  const dates =
    firstDate &&
    lastDate &&
    (isOnSite ? `Since ${formatShortDate(firstDate)}` : formatDateRange(firstDate, lastDate));
  return (
    <ListRow
      title={job.name}
      subtitle={dates}
      trailing={
        unitDays && <Text variant="captionStrong">{formatCount(unitDays.days, 'day')}</Text>
      }
      onPress={() => router.push(`/jobs/${job.id}?tab=equipment`)}
    />
  );
}

export function JobHistorySection({ equipmentId }: { equipmentId: string }): ReactElement {
  const now = useCurrentTimestamp();
  const { periods: history, isPartial } = useJobHistory(equipmentId);
  const periods = history.status === 'ready' ? history.data : [];
  const { visibleItems, showAllButton } = useCappedList(periods, VISIBLE_JOB_COUNT);

  if (history.status === 'failed') {
    return (
      <Notice
        tone="danger"
        title="The job history could not be loaded"
        message={getErrorMessage(history.error)}
        action={{ label: 'Try again', onPress: history.retry }}
      />
    );
  }
  return (
    <Section
      title="Job history"
      note={
        isPartial ? 'Older jobs may be missing until this phone reaches the server.' : undefined
      }
    >
      <ListGroup>
        {periods.length === 0 && (
          <ListRow
            title={history.status === 'loading' ? 'Loading…' : 'No jobs yet'}
            titleColor="muted"
          />
        )}
        {visibleItems.map((period) => (
          <JobPeriodRow key={period.job.id} {...period} now={now} />
        ))}
        {showAllButton}
      </ListGroup>
    </Section>
  );
}
