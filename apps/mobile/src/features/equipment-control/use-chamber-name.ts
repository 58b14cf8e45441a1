import { indexCurrentPlacements } from '@drying/domain/placements';
import { useMemo } from 'react';
import { useDatabaseQuery } from '../../database/hooks/use-database-query';
import { useRows } from '../../database/hooks/use-rows';

/** The name of the chamber in which a unit is placed, or null when it is on no job. */
export function useChamberName(equipmentId: string): string | null {
  const openPlacements = useRows('placements');
  const chamberId = useMemo(
    () => indexCurrentPlacements(openPlacements).get(equipmentId)?.chamber_id,
    [openPlacements, equipmentId],
  );
  const query = useDatabaseQuery(
    ['chambers'],
    async (database) => (chamberId ? database.getRow('chambers', chamberId) : null),
    [chamberId],
  );
  return query.status === 'ready' ? (query.data?.name ?? null) : null;
}
