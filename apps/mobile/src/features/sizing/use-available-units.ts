import type { Row } from '@drying/protocol/tables';
import { useMemo } from 'react';
import { useRows } from '../../database/hooks/use-rows';

/** The company's units that are neither retired nor placed on an open job. */
export function useAvailableUnits(): Row<'equipment'>[] {
  const units = useRows('equipment');
  const openPlacements = useRows('placements');
  return useMemo(() => {
    const placedIds = new Set(openPlacements.map((placement) => placement.equipment_id));
    return units.filter((unit) => unit.retired_at === null && !placedIds.has(unit.id));
  }, [units, openPlacements]);
}
