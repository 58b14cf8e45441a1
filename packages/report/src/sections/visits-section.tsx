/** @jsxImportSource preact */
import { compareStrings, groupBy } from '@drying/domain/collections';
import { formatCount, formatNumber, formatWeekdayDate } from '@drying/domain/formatting';
import { getDayNumberOfDate } from '@drying/domain/job-status';
import type { VNode } from 'preact';
import { DataTable, type Column } from '../document/data-table';
import { Section, type SectionProps } from '../document/layout';
import type { DryingLog } from '../drying-log';
import { getVisitProgress } from '../log/visit-progress';

const ON_SITE_COLUMNS: Column[] = [
  { label: 'Visit', kind: 'time' },
  { label: 'Day', kind: 'number' },
  { label: 'Points dry', kind: 'number' },
  { label: 'Stalled points', kind: 'text' },
  { label: 'Technician', kind: 'text' },
];

const REMOTE_COLUMNS: Column[] = [
  { label: 'Date', kind: 'time' },
  { label: 'Day', kind: 'number' },
  { label: 'Gateway readings', kind: 'number' },
];

function OnSiteVisits({ log }: { log: DryingLog }): VNode {
  const rows = log.records.visits
    .filter(({ remote }) => !remote)
    .sort((left, right) => compareStrings(left.visited_at, right.visited_at))
    .map(({ visited_at, user_id }) => {
      const progress = getVisitProgress(log.progress.points, visited_at);
      return [
        log.formatTime(visited_at),
        getDayNumberOfDate(log.records.job, log.resolveDate(visited_at)),
        progress.pointCount === 0 ? '–' : `${progress.dryCount} of ${progress.pointCount}`,
        progress.stalledPointNumbers.join(', ') || 'None',
        log.getUserName(user_id) ?? '–',
      ];
    });
  return <DataTable isStacked title="On-site visits" columns={ON_SITE_COLUMNS} rows={rows} />;
}

function RemoteDays({ log }: { log: DryingLog }): VNode {
  const readingsByDate = groupBy(
    [...log.airReadings, ...log.moistureReadings].filter(({ on_site }) => !on_site),
    ({ measured_at }) => log.resolveDate(measured_at),
  );
  return (
    <DataTable
      title="Remote days"
      columns={REMOTE_COLUMNS}
      rows={log.remoteDates.map((date) => [
        formatWeekdayDate(date),
        getDayNumberOfDate(log.records.job, date),
        formatNumber(readingsByDate.get(date)?.length ?? 0),
      ])}
      notes={['On a remote day a gateway took readings and no visit was recorded.']}
    />
  );
}

export function VisitsSection({ log }: SectionProps): VNode {
  const { onSiteDates, remoteDates } = log;
  const dayCounts = [
    onSiteDates.length > 0 && `${formatCount(onSiteDates.length, 'day')} on site`,
    remoteDates.length > 0 && formatCount(remoteDates.length, 'remote day'),
  ].filter(Boolean);
  return (
    <Section title="Visits" detail={dayCounts.join(' · ')}>
      {dayCounts.length === 0 && <p class="muted">No visits have been recorded.</p>}
      {onSiteDates.length > 0 && <OnSiteVisits log={log} />}
      {remoteDates.length > 0 && <RemoteDays log={log} />}
    </Section>
  );
}
