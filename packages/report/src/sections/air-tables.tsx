/** @jsxImportSource preact */
import { formatDewPoint, formatGpp, formatNumber } from '@drying/domain/formatting';
import type { AirPoint } from '@drying/domain/vocabulary';
import type { VNode } from 'preact';
import { DataTable } from '../document/data-table';
import { Grid } from '../document/layout';
import type { DryingLog } from '../drying-log';
import type { AirReading, AirSeries } from '../log/air-series';
import { selectPrintedReadings } from '../log/printed-readings';
import { ReadingFootnotes } from './reading-footnotes';

const POINT_TITLES: Record<AirPoint, string> = {
  affected: 'affected air',
  outlet: 'outlet',
  unaffected: 'unaffected air',
  hvac: 'HVAC air',
  outside: 'outside air',
};

interface ValueColumn {
  label: string;
  /** Null leaves the cell without a value. A column of only nulls is left out. */
  formatValue(reading: AirReading, log: DryingLog): string | null;
}

const VALUE_COLUMNS: ValueColumn[] = [
  { label: '°F', formatValue: ({ temp_f }) => formatNumber(temp_f, 1) },
  { label: 'RH %', formatValue: ({ rh }) => formatNumber(rh, 1) },
  { label: 'GPP', formatValue: ({ gpp }) => formatGpp(gpp) },
  { label: 'Dew °F', formatValue: ({ dew_point_f }) => formatDewPoint(dew_point_f) },
  {
    label: 'Depression',
    formatValue(reading, log) {
      const depression = log.getGrainDepression(reading);
      return depression === null ? null : formatGpp(depression);
    },
  },
  {
    label: 'Surface °F',
    formatValue: ({ surface_temp_f }) =>
      surface_temp_f === null ? null : formatNumber(surface_temp_f, 1),
  },
];

interface AirTableProps {
  log: DryingLog;
  series: AirSeries;
  location: string;
  isFirst: boolean;
}

function AirTable({ log, series, location, isFirst }: AirTableProps): VNode {
  const readings = selectPrintedReadings(series.entries, log.resolveDate);
  const footnotes = new ReadingFootnotes(log, readings);
  const columns = VALUE_COLUMNS.filter((column) =>
    readings.some((reading) => column.formatValue(reading, log) !== null),
  );
  const rows = readings.map((reading) => [
    [log.formatTime(reading.measured_at), footnotes.addReadingNotes(reading)],
    ...(reading.voided
      ? [<span class="muted">Voided</span>]
      : columns.map((column) => column.formatValue(reading, log) ?? '–')),
  ]);
  const unitSuffix = series.unitName === null ? '' : ` of ${series.unitName}`;
  return (
    <DataTable
      title={`${location}, ${POINT_TITLES[series.point]}${unitSuffix}`}
      columns={[
        { label: 'Time', kind: 'time' },
        ...columns.map(({ label }) => ({ label, kind: 'number' as const })),
      ]}
      rows={rows}
      notes={[
        ...footnotes.listSourceAndNotes(),
        isFirst && 'GPP is grains per pound, at standard sea-level pressure.',
        series.point === 'outlet' && 'Depression is affected GPP minus outlet GPP.',
      ]}
    />
  );
}

export function AirTables({
  airSeries,
  ...props
}: Pick<AirTableProps, 'log' | 'location'> & { airSeries: AirSeries[] }): VNode {
  return (
    <Grid>
      {airSeries.map((series, index) => (
        <AirTable {...props} series={series} isFirst={index === 0} />
      ))}
    </Grid>
  );
}
