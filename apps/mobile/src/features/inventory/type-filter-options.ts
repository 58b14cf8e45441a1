import { EQUIPMENT_TYPE_LABELS } from '@drying/domain/labels';
import { EQUIPMENT_TYPES } from '@drying/domain/vocabulary';
import type { Option } from '../../ui/segmented-control';
import type { InventoryFilter, InventoryItem } from './inventory-items';

/** "All types", then each type that `items` contain. */
export function listTypeFilterOptions(
  items: readonly InventoryItem[],
): Option<InventoryFilter['type']>[] {
  const presentTypes = new Set(items.map(({ unit }) => unit.type));
  return [
    { value: 'all', label: 'All types' },
    ...EQUIPMENT_TYPES.filter((type) => presentTypes.has(type)).map((type) => ({
      value: type,
      label: EQUIPMENT_TYPE_LABELS[type],
    })),
  ];
}
