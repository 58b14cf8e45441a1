/** @jsxImportSource preact */
import { formatCount } from '@drying/domain/formatting';
import { getChamberSeverity } from '@drying/domain/job-status';
import type { VNode } from 'preact';
import { createAirCharts, createMoistureChart } from '../charts/line-chart';
import { ChartFigure } from '../document/chart-figure';
import { Grid, Section, type SectionProps } from '../document/layout';
import type { ChamberLog, DryingLog } from '../drying-log';
import { findSlowestPoint } from '../log/moisture-grid';
import { AirTables } from './air-tables';
import { describePoint, MoistureTables } from './moisture-tables';

interface ChamberProps {
  log: DryingLog;
  chamberLog: ChamberLog;
}

function SlowestPointChart({ log, chamberLog }: ChamberProps): VNode | null {
  const progress = findSlowestPoint(chamberLog.points);
  const chart = progress && createMoistureChart(progress, log.records.job.time_zone);
  if (!chart) return null;
  return (
    <ChartFigure
      title={`${chamberLog.chamber.name}, slowest point to dry`}
      chart={chart}
      caption={`Moisture at point ${describePoint(progress.point)}`}
    />
  );
}

function ChamberSection(props: ChamberProps): VNode {
  const { log, chamberLog } = props;
  const { chamber, rooms, points, airSeries } = chamberLog;
  const { loss_class, category } = getChamberSeverity(log.records.job, chamber);
  const airCharts = createAirCharts(airSeries, log.records.job.time_zone);
  return (
    <Section
      title={chamber.name}
      detail={`Chamber · Class ${loss_class} · Category ${category} · ${formatCount(rooms.length, 'room')}`}
    >
      {chamber.notes !== '' && <p class="prose">{chamber.notes}</p>}
      {airSeries.length + points.length === 0 && <p class="muted">No readings have been taken.</p>}
      <Grid>
        {airCharts && (
          <ChartFigure title={`${chamber.name}, grains per pound`} chart={airCharts.gpp} />
        )}
        <SlowestPointChart {...props} />
        {airCharts && (
          <ChartFigure title={`${chamber.name}, temperature in °F`} chart={airCharts.temp_f} />
        )}
        {airCharts && (
          <ChartFigure title={`${chamber.name}, relative humidity in %`} chart={airCharts.rh} />
        )}
      </Grid>
      <MoistureTables {...props} />
      <AirTables log={log} airSeries={airSeries} location={chamber.name} />
    </Section>
  );
}

/** Each chamber's charts and readings. */
export function ChamberSections({ log }: SectionProps): VNode {
  return (
    <>
      {log.chambers.map((chamberLog) => (
        <ChamberSection log={log} chamberLog={chamberLog} />
      ))}
      {log.unassignedAirSeries.length > 0 && (
        <Section title="Air readings outside chambers">
          <AirTables log={log} airSeries={log.unassignedAirSeries} location="Property" />
        </Section>
      )}
    </>
  );
}
