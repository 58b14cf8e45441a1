import { getCurrentReadings } from '@drying/domain/corrections';
import { getJobProgress, type PointProgress } from '@drying/domain/moisture-progress';
import type { PointState } from '@drying/domain/point-state';
import type { JobRecords, Row } from '@drying/protocol/tables';
import type { AirMeasure } from '@drying/report/charts/line-chart';
import { listAirSeries, selectChamberAir } from '@drying/report/log/air-series';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../ui/button';
import { ChipScroller } from '../../ui/chips';
import { EmptyState } from '../../ui/empty-state';
import { SectionHeader } from '../../ui/section';
import { SegmentedControl } from '../../ui/segmented-control';
import { AirChartCard } from './air-chart-card';
import { AIR_MEASURES } from './air-measures';
import { MoistureChartCard } from './moisture-chart-card';

/** Each chart is a tree of native views, so they are mounted a few at a time. */
const POINT_PAGE_SIZE = 4;
/** Points that need attention come first. */
const STATE_ORDER: PointState[] = ['stalled', 'drying', 'dry', 'removed'];

function MoistureCharts({
  points,
  job,
}: {
  points: PointProgress[];
  job: Row<'jobs'>;
}): ReactElement | null {
  const [visibleCount, setVisibleCount] = useState(POINT_PAGE_SIZE);
  if (points.length === 0) return null;
  const orderedPoints = STATE_ORDER.flatMap((state) =>
    points.filter((point) => point.state === state),
  );
  return (
    <>
      <SectionHeader title="Moisture points" />
      {orderedPoints.slice(0, visibleCount).map((progress) => (
        <MoistureChartCard
          key={progress.point.id}
          progress={progress}
          timeZone={job.time_zone}
          isJobClosed={job.completed_at !== null}
        />
      ))}
      {points.length > visibleCount && (
        <Button
          variant="tinted"
          label={`Show more points (${points.length - visibleCount} left)`}
          onPress={() => setVisibleCount(visibleCount + POINT_PAGE_SIZE)}
        />
      )}
    </>
  );
}

export function GraphsTab({ records }: { records: JobRecords }): ReactElement {
  const { job, chambers, equipment, placements, readings, visits } = records;
  const progress = useMemo(() => getJobProgress(records), [records]);
  const airReadings = useMemo(() => getCurrentReadings(readings, visits), [readings, visits]);
  const [measure, setMeasure] = useState<AirMeasure>('gpp');
  const [selectedChamberId, setSelectedChamberId] = useState(
    () => progress.chambers.find(({ dryCount, pointCount }) => dryCount < pointCount)?.chamberId,
  );
  const chamber = chambers.find(({ id }) => id === selectedChamberId) ?? chambers[0];
  const chamberId = chamber?.id ?? '';
  const airSeries = useMemo(
    () => listAirSeries({ equipment, placements }, selectChamberAir(airReadings, chamberId)),
    [equipment, placements, airReadings, chamberId],
  );

  const hasReadings =
    airReadings.length > 0 || progress.points.some((point) => point.readings.length > 0);
  if (!chamber || !hasReadings) {
    return (
      <EmptyState
        icon={ChartLine}
        title="No readings to graph"
        message={
          job.completed_at === null
            ? 'Save a visit to see GPP, temperature, humidity and each moisture point over time.'
            : 'This phone has no readings for this closed job.'
        }
      />
    );
  }

  return (
    <>
      {chambers.length > 1 && (
        <ChipScroller
          label="Chamber"
          options={chambers.map(({ id, name }) => ({ value: id, label: name }))}
          value={chamber.id}
          onChange={setSelectedChamberId}
        />
      )}
      <SegmentedControl
        label="Measure"
        options={Object.values(AIR_MEASURES)}
        value={measure}
        onChange={setMeasure}
      />
      <AirChartCard
        chamberName={chamber.name}
        airSeries={airSeries}
        measure={measure}
        timeZone={job.time_zone}
      />
      <MoistureCharts
        key={chamber.id}
        job={job}
        points={progress.points.filter(({ point }) => point.chamber_id === chamber.id)}
      />
    </>
  );
}
