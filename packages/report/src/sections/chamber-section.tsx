/** @jsxImportSource preact */
import { formatCount } from '@drying/domain/formatting';
import { getChamberSeverity } from '@drying/domain/job-status';
import type { VNode } from 'preact';
import { createAirChart, createMoistureChart, type AirMeasure } from '../charts/line-chart';
import { ChartFigure } from '../document/chart-figure';
import { Grid, Section, type SectionProps } from '../document/layout';
import type { ChamberLog, DryingLog } from '../drying-log';
import { findSlowestPoint } from '../log/moisture-grid';
import { AirTable } from './air-table';
import { describePoint, MoistureTables } from './moisture-tables';

const CHART_TITLES: Record<AirMeasure, string> = {
  gpp: 'Grains per pound',
  temp_f: 'Temperature, °F',
  rh: 'Relative humidity, %',
};

interface ChamberProps {
  log: DryingLog;
  chamberLog: ChamberLog;
}

function AirChart({
  log,
  chamberLog,
  measure,
}: ChamberProps & { measure: AirMeasure }): VNode | null {
  const chart = createAirChart(chamberLog.airSeries, measure, log.records.job.time_zone);
  return chart && <ChartFigure title={CHART_TITLES[measure]} chart={chart} />;
}

function SlowestPointChart({ log, chamberLog }: ChamberProps): VNode | null {
  const progress = findSlowestPoint(chamberLog.points);
  const chart = progress && createMoistureChart(progress, log.records.job.time_zone);
  if (!chart) return null;
  return (
    <ChartFigure
      title="Moisture at the slowest point"
      chart={chart}
      caption={`Point ${describePoint(progress.point)}`}
    />
  );
}

function ChamberSection(props: ChamberProps): VNode {
  const { log, chamberLog } = props;
  const { chamber, rooms, points, airSeries } = chamberLog;
  const { loss_class, category } = getChamberSeverity(log.records.job, chamber);
  return (
    <Section
      title={chamber.name}
      detail={`Chamber · Class ${loss_class} · Category ${category} · ${formatCount(rooms.length, 'room')}`}
    >
      {chamber.notes !== '' && <p class="prose">{chamber.notes}</p>}
      {airSeries.length + points.length === 0 && <p class="muted">No readings have been taken.</p>}
      <Grid>
        <AirChart {...props} measure="gpp" />
        <SlowestPointChart {...props} />
        <AirChart {...props} measure="temp_f" />
        <AirChart {...props} measure="rh" />
      </Grid>
      <MoistureTables {...props} />
      <Grid>
        {airSeries.map((series) => (
          <AirTable log={log} series={series} location={chamber.name} />
        ))}
      </Grid>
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
          <Grid>
            {log.unassignedAirSeries.map((series) => (
              <AirTable log={log} series={series} location="Property" />
            ))}
          </Grid>
        </Section>
      )}
    </>
  );
}
