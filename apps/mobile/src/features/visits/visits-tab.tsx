import { compareStrings, groupBy } from '@drying/domain/collections';
import { formatCount, formatTime, formatWeekdayDate } from '@drying/domain/formatting';
import { getDayNumber } from '@drying/domain/job-status';
import { createLocalDateResolver } from '@drying/domain/time';
import type { JobRecords, Row } from '@drying/protocol/tables';
import { router } from 'expo-router';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { usePendingRowIds } from '../../database/hooks/use-sync-status';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ListGroup, ListRow } from '../../ui/list';
import { Section } from '../../ui/section';
import { countReadingsByVisit, getAuthorName } from './visit-readings';

const PAGE_DAY_COUNT = 10;

/** Each local date with its visits, newest first. */
function groupVisitsByDate({ job, visits }: JobRecords): [string, Row<'visits'>[]][] {
  const resolveDate = createLocalDateResolver(job.time_zone);
  const sortedVisits = [...visits].sort((left, right) =>
    compareStrings(right.visited_at, left.visited_at),
  );
  return [...groupBy(sortedVisits, (visit) => resolveDate(visit.visited_at))];
}

export function VisitsTab({ records }: { records: JobRecords }): ReactElement {
  const { job } = records;
  const [shownDayCount, setShownDayCount] = useState(PAGE_DAY_COUNT);
  const pendingIds = usePendingRowIds(job.id);
  const days = useMemo(() => groupVisitsByDate(records), [records]);
  const readingCounts = useMemo(() => countReadingsByVisit(records), [records]);

  function formatDayTitle(date: string, [visit]: Row<'visits'>[]): string {
    const dayNumber = visit ? getDayNumber(job, visit.visited_at) : 0;
    return dayNumber > 0
      ? `Day ${dayNumber} · ${formatWeekdayDate(date)}`
      : formatWeekdayDate(date);
  }

  function renderVisit(visit: Row<'visits'>): ReactElement {
    const readingCount = formatCount(readingCounts.get(visit.id) ?? 0, 'reading');
    return (
      <ListRow
        key={visit.id}
        icon={visit.remote ? RadioTower : ClipboardPen}
        tone={visit.remote ? 'neutral' : 'primary'}
        title={visit.remote ? 'Remote day' : formatTime(visit.visited_at, job.time_zone)}
        subtitle={`${visit.remote ? 'Gateway' : getAuthorName(records, visit.user_id)} · ${readingCount}`}
        trailing={
          pendingIds.has(visit.id) && <Badge tone="primary" icon={CloudUpload} label="To upload" />
        }
        onPress={() => router.push(`/jobs/${job.id}/visits/${visit.id}`)}
      />
    );
  }

  if (days.length === 0) {
    return (
      <View>
        <EmptyState
          icon={ClipboardPen}
          title="No visits yet"
          message="Start a visit to take air and moisture readings. It saves without signal."
        />
      </View>
    );
  }
  return (
    <>
      {days.slice(0, shownDayCount).map(([date, visits]) => (
        <Section key={date} title={formatDayTitle(date, visits)}>
          <ListGroup>{visits.map(renderVisit)}</ListGroup>
        </Section>
      ))}
      {days.length > shownDayCount && (
        <Button
          variant="tinted"
          label="Show earlier days"
          onPress={() => setShownDayCount(shownDayCount + PAGE_DAY_COUNT)}
        />
      )}
    </>
  );
}
