import type { JobRecords, Row } from '@drying/protocol/tables';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { JobLoader, MissingScreen } from '../jobs/job-loader';

export interface ChamberProps {
  records: JobRecords;
  chamber: Row<'chambers'>;
}

interface ChamberLoaderProps {
  children: (props: ChamberProps) => ReactElement;
}

/** Loads the chamber that the route's `chamberId` names. */
export function ChamberLoader({ children }: ChamberLoaderProps): ReactElement {
  const { chamberId } = useLocalSearchParams<{ chamberId: string }>();
  return (
    <JobLoader>
      {(records) => {
        const chamber = records.chambers.find(({ id }) => id === chamberId);
        return chamber ? children({ records, chamber }) : <MissingScreen noun="chamber" />;
      }}
    </JobLoader>
  );
}
