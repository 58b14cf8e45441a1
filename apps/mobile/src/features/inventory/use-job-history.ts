import type { Row } from '@drying/protocol/tables';
import { useEffect, useState } from 'react';
import { useDatabaseQuery, type QueryState } from '../../database/hooks/use-database-query';
import { useServices } from '../../platform/services-context';
import { useSession } from '../../session/hooks';
import { fetchUnitPlacements, loadJobHistory, type JobPeriod } from './job-history';

interface JobHistory {
  periods: QueryState<JobPeriod[]>;
  /** True when the server did not answer, so that closed jobs may be missing. */
  isPartial: boolean;
}

/** Shows what the phone holds at once, then adds the server's. Asks again on reconnect. */
export function useJobHistory(equipmentId: string): JobHistory {
  const { api } = useSession();
  const { network } = useServices();
  const [serverPlacements, setServerPlacements] = useState<Row<'placements'>[] | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    const requestPlacements = (): void =>
      void fetchUnitPlacements(api, equipmentId).then(setServerPlacements, () =>
        setHasFailed(true),
      );
    requestPlacements();
    return network.onReconnect(requestPlacements);
  }, [api, network, equipmentId]);

  const periods = useDatabaseQuery(
    ['jobs', 'placements'],
    (database) => loadJobHistory(database, equipmentId, serverPlacements ?? []),
    [equipmentId, serverPlacements],
  );
  return { periods, isPartial: hasFailed && serverPlacements === null };
}
