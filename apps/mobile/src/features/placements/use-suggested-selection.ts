import {
  selectUnits,
  type RatedPlacement,
  type Recommendation,
} from '@drying/domain/recommendations';
import { useMemo, useState } from 'react';
import { hasStatus, type InventoryItem } from '../inventory/inventory-items';
import { selectInventoryUnit, toRatedPlacement } from './unit-selection';
import { useUnitSelection, type UnitSelection } from './use-unit-selection';

export interface SuggestedSelection extends UnitSelection {
  /** The selected units that the user has not chosen. */
  suggestedItems: InventoryItem[];
}

function suggestItems(
  recommendation: Recommendation | null,
  candidates: readonly InventoryItem[],
  placements: readonly RatedPlacement[],
): InventoryItem[] {
  if (recommendation === null) return [];
  const availableItems = candidates.filter((item) => hasStatus(item, 'available'));
  const availableUnits = availableItems.map(({ unit }) => unit);
  const { dehumidifiers, airMovers } = selectUnits(recommendation, availableUnits, placements);
  const suggestedUnits = new Set([...dehumidifiers, ...airMovers]);
  return availableItems.filter(({ unit }) => suggestedUnits.has(unit));
}

/**
 * A selection that starts with the available units that complete `recommendation` beside
 * `placements`. A unit that the scan finds or the user adds takes the place of a suggested one.
 */
export function useSuggestedSelection(
  recommendation: Recommendation | null,
  placements: readonly RatedPlacement[],
): SuggestedSelection {
  const selection = useUnitSelection();
  const { inventory, units, scan } = selection;
  const [suggestedIds, setSuggestedIds] = useState(() =>
    suggestItems(recommendation, inventory, placements).map(({ unit }) => unit.id),
  );
  const candidates = useMemo(() => {
    const ids = new Set(suggestedIds);
    return inventory.filter(({ unit }) => ids.has(unit.id));
  }, [inventory, suggestedIds]);
  const offeredIds = new Set(scan.offeredUnits.map(({ equipmentId }) => equipmentId));
  const suggestedItems = suggestItems(
    recommendation,
    candidates.filter(({ unit }) => !offeredIds.has(unit.id)),
    [...placements, ...units.map(toRatedPlacement)],
  );

  return {
    ...selection,
    suggestedItems,
    units: [...units, ...suggestedItems.map(({ unit }) => selectInventoryUnit(unit))],
    setSelected(unit, isSelected) {
      setSuggestedIds((ids) => ids.filter((id) => id !== unit.id));
      selection.setSelected(unit, isSelected);
    },
  };
}
