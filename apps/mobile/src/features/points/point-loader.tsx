import type { JobRecords, Row } from '@drying/protocol/tables';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { JobLoader, MissingScreen } from '../jobs/job-loader';

export interface PointProps {
  records: JobRecords;
  point: Row<'moisture_points'>;
}

interface PointLoaderProps {
  children: (props: PointProps) => ReactElement;
}

/** Loads the moisture point that the route's `pointId` names. */
export function PointLoader({ children }: PointLoaderProps): ReactElement {
  const { pointId } = useLocalSearchParams<{ pointId: string }>();
  return (
    <JobLoader>
      {(records) => {
        const point = records.moisture_points.find(({ id }) => id === pointId);
        return point ? children({ records, point }) : <MissingScreen noun="point" />;
      }}
    </JobLoader>
  );
}

/** Voided readings count: they stay in the log, so they fix the scale and prevent deletion. */
export function hasReadings({ records, point }: PointProps): boolean {
  return records.moisture_readings.some((reading) => reading.moisture_point_id === point.id);
}
