import { useMemo } from 'react';
import { useRows } from '../../database/hooks/use-rows';
import { buildInventoryItems, sortUnits, type InventoryItem } from './inventory-items';

/** Every unit of the company, retired ones included, in list order. */
export function useInventory(): InventoryItem[] {
  const units = useRows('equipment');
  const openPlacements = useRows('placements');
  const openJobs = useRows('jobs');
  const sortedUnits = useMemo(() => sortUnits(units), [units]);
  return useMemo(
    () => buildInventoryItems(sortedUnits, openPlacements, openJobs),
    [sortedUnits, openPlacements, openJobs],
  );
}
