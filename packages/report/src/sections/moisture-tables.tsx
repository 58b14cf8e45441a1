/** @jsxImportSource preact */
import { groupBy } from '@drying/domain/collections';
import { formatNumber, formatShortDate, formatTime } from '@drying/domain/formatting';
import { isDryValue } from '@drying/domain/point-state';
import type { Row } from '@drying/protocol/tables';
import type { ComponentChildren, VNode } from 'preact';
import { DataTable, type Column, type TableRow } from '../document/data-table';
import type { ChamberLog, DryingLog } from '../drying-log';
import type { MoistureColumn, MoistureReading, MoistureRow } from '../log/moisture-grid';
import { addFinalPeriod } from '../log/reading-notes';
import { ReadingFootnotes } from './reading-footnotes';

/** The most visits that fit across a page. More continue in a further table. */
const MAX_COLUMN_COUNT = 7;

const POINT_COLUMNS: Column[] = [
  { label: 'Point', kind: 'text' },
  { label: 'Standard', kind: 'number' },
  { label: 'Goal', kind: 'number' },
];

interface ChamberProps {
  log: DryingLog;
  chamberLog: ChamberLog;
}

interface MoistureTableProps extends ChamberProps {
  columns: MoistureColumn[];
  isContinuation: boolean;
}

/** "13 · Slab center, Concrete (relative)" */
export function describePoint(point: Row<'moisture_points'>): string {
  const scale = point.moisture_scale === 'relative' ? ' (relative)' : '';
  return `${point.point_number} · ${point.label}, ${point.material}${scale}`;
}

/** Parts of nearly equal length, and one empty part when there is no column. */
function splitColumns(columns: MoistureColumn[]): MoistureColumn[][] {
  const partCount = Math.max(1, Math.ceil(columns.length / MAX_COLUMN_COUNT));
  const partLength = Math.ceil(columns.length / partCount);
  return Array.from({ length: partCount }, (_, index) =>
    columns.slice(index * partLength, (index + 1) * partLength),
  );
}

function DryMark(): VNode {
  return (
    <svg class="check" viewBox="0 0 10 10" role="img" aria-label="Dry:">
      <path d="M1 5.5L4 8.5L9.3 1.5" />
    </svg>
  );
}

function renderValue({ value, voided }: MoistureReading, goal: number | null): ComponentChildren {
  if (voided) return <span class="muted">Voided</span>;
  if (!isDryValue(value, goal)) return formatNumber(value);
  return (
    <span class="dry">
      <DryMark />
      {formatNumber(value)}
    </span>
  );
}

function describeRemoval(log: DryingLog, point: Row<'moisture_points'>): string | null {
  if (point.removed_at === null) return null;
  const removal = `Material removed on ${log.formatTime(point.removed_at)}`;
  return addFinalPeriod(point.removal_note === '' ? removal : `${removal}: ${point.removal_note}`);
}

function MoistureTable({ log, chamberLog, columns, isContinuation }: MoistureTableProps): VNode {
  const { chamber, rooms, moistureGrid } = chamberLog;
  const listReadings = (row: MoistureRow): MoistureReading[] =>
    columns.flatMap(({ key }) => row.readingsByColumnKey.get(key) ?? []);
  const rows = moistureGrid.rows.filter(
    (row) =>
      !isContinuation ||
      listReadings(row).length > 0 ||
      columns.some(({ key }) => key === row.removalColumnKey),
  );
  const footnotes = new ReadingFootnotes(log, rows.flatMap(listReadings));

  function renderCell(row: MoistureRow, { key }: MoistureColumn): ComponentChildren {
    if (key === row.removalColumnKey) return 'Removed';
    return row.readingsByColumnKey
      .get(key)
      ?.map((reading, index) => [
        index > 0 && <br />,
        renderValue(reading, row.progress.goal),
        footnotes.addReadingNotes(reading),
      ]);
  }

  function renderRow(row: MoistureRow): TableRow {
    const { point, standard, goal } = row.progress;
    return [
      [describePoint(point), footnotes.addNotes(describeRemoval(log, point))],
      ...[standard, goal].map((value) => (value === null ? '–' : formatNumber(value))),
      ...columns.map((column) => renderCell(row, column)),
    ];
  }

  const rowsByRoom = groupBy(rows, (row) =>
    rooms.find(({ id }) => id === row.progress.point.room_id),
  );
  const tableRows = [...rowsByRoom].flatMap(([room, roomRows]) => [
    ...(rooms.length > 1 ? [{ heading: room?.name ?? 'No room' }] : []),
    ...roomRows.map(renderRow),
  ]);
  const visitColumns = columns.map(({ date, measuredAt, isOnSite }) => ({
    kind: 'number' as const,
    label: (
      <>
        {formatShortDate(date)}{' '}
        <small>{isOnSite ? formatTime(measuredAt, log.records.job.time_zone) : 'Remote'}</small>
      </>
    ),
  }));

  return (
    <DataTable
      isStacked
      title={`${chamber.name}, moisture points${isContinuation ? ', continued' : ''}`}
      columns={[...POINT_COLUMNS, ...visitColumns]}
      rows={tableRows}
      notes={[
        !isContinuation &&
          'Values are percent moisture content, or meter points where relative. A check marks a value at or below its goal.',
        ...footnotes.listSourceAndNotes(),
      ]}
    />
  );
}

export function MoistureTables(props: ChamberProps): VNode | null {
  const { columns, rows } = props.chamberLog.moistureGrid;
  if (rows.length === 0) return null;
  return (
    <>
      {splitColumns(columns).map((part, index) => (
        <MoistureTable {...props} columns={part} isContinuation={index > 0} />
      ))}
    </>
  );
}
