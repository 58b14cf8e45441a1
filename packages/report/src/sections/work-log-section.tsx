/** @jsxImportSource preact */
import { compareStrings } from '@drying/domain/collections';
import { formatWeekdayDate } from '@drying/domain/formatting';
import { WORK_ACTION_LABELS } from '@drying/domain/labels';
import { sumBy } from '@drying/domain/numbers';
import { formatDuration, formatWorkQuantity, sumWorkQuantities } from '@drying/domain/work-log';
import type { Row } from '@drying/protocol/tables';
import type { VNode } from 'preact';
import { DataTable, type Column, type TableRow } from '../document/data-table';
import { Section, type SectionProps } from '../document/layout';
import type { DryingLog } from '../drying-log';

const COLUMNS: Column[] = [
  { label: 'Entry', kind: 'text' },
  { label: 'Details', kind: 'text' },
  { label: 'Quantity', kind: 'number' },
];

function createEntryRow({ records }: DryingLog, entry: Row<'work_entries'>): TableRow {
  const details = [
    entry.explained_date && formatWeekdayDate(entry.explained_date),
    records.chambers.find(({ id }) => id === entry.chamber_id)?.name,
    entry.note,
  ];
  return [
    WORK_ACTION_LABELS[entry.action],
    <span class="prose">{details.filter(Boolean).join(' · ')}</span>,
    formatWorkQuantity(entry),
  ];
}

function listVisitRows(log: DryingLog, visit: Row<'visits'>): TableRow[] {
  const { id, visited_at, user_id, notes, minutes_on_site } = visit;
  const entries = log.records.work_entries.filter(({ visit_id }) => visit_id === id);
  const rows = [
    ...(minutes_on_site === null ? [] : [['Time on site', '', formatDuration(minutes_on_site)]]),
    ...entries.map((entry) => createEntryRow(log, entry)),
    ...(notes === '' ? [] : [['Notes', <span class="prose">{notes}</span>, '']]),
  ];
  if (rows.length === 0) return [];
  const heading = [log.formatTime(visited_at), log.getUserName(user_id)]
    .filter(Boolean)
    .join(' · ');
  return [{ heading }, ...rows];
}

function describeTotals({ records }: DryingLog): string | null {
  const totals = sumWorkQuantities(records.work_entries).map(
    (total) => `${WORK_ACTION_LABELS[total.action]} ${formatWorkQuantity(total)}`,
  );
  return totals.length > 0 ? `Totals: ${totals.join(' · ')}.` : null;
}

export function WorkLogSection({ log }: SectionProps): VNode | null {
  const { job, visits } = log.records;
  const rows = [...visits]
    .sort((left, right) => compareStrings(left.visited_at, right.visited_at))
    .flatMap((visit) => listVisitRows(log, visit));
  if (rows.length === 0) return null;
  const totalMinutes = sumBy(visits, ({ minutes_on_site }) => minutes_on_site ?? 0);
  const { electrical_checked_at: electricalTime, asbestos_checked_at: asbestosTime } = job;
  return (
    <Section
      title="Work log"
      detail={totalMinutes > 0 ? `${formatDuration(totalMinutes)} logged on site` : undefined}
    >
      <DataTable
        columns={COLUMNS}
        rows={rows}
        notes={[
          describeTotals(log),
          electricalTime &&
            `Check for electrical hazards recorded ${log.formatTime(electricalTime)}.`,
          asbestosTime && `Check for asbestos and lead recorded ${log.formatTime(asbestosTime)}.`,
        ]}
      />
    </Section>
  );
}
