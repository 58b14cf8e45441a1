import type { Row } from '@drying/protocol/tables';
import { useMemo, useState } from 'react';
import { filterInventory, NO_FILTER } from '../inventory/inventory-items';
import { useInventory } from '../inventory/use-inventory';

type Unit = Row<'equipment'>;

interface LabelSelection {
  /** The units that are not retired, in list order. */
  units: Unit[];
  /** Those that match `search`. */
  shownUnits: Unit[];
  selectedUnits: Unit[];
  search: string;
  setSearch(search: string): void;
  isSelected(unit: Unit): boolean;
  setSelected(units: Unit[], isSelected: boolean): void;
}

/** Starts with the unit `equipmentId`, or without one with every unit. */
export function useLabelSelection(equipmentId: string | undefined): LabelSelection {
  const items = useInventory();
  const [search, setSearch] = useState('');
  const units = useMemo(() => filterInventory(items, NO_FILTER).map(({ unit }) => unit), [items]);
  const shownUnits = useMemo(
    () => filterInventory(items, { ...NO_FILTER, search }).map(({ unit }) => unit),
    [items, search],
  );
  const [selectedIds, setSelectedIds] = useState(
    () => new Set(equipmentId ? [equipmentId] : units.map(({ id }) => id)),
  );
  const isSelected = ({ id }: Unit): boolean => selectedIds.has(id);

  function setSelected(changedUnits: Unit[], isNowSelected: boolean): void {
    const ids = new Set(selectedIds);
    for (const { id } of changedUnits) {
      if (isNowSelected) ids.add(id);
      else ids.delete(id);
    }
    setSelectedIds(ids);
  }

  const selectedUnits = units.filter(isSelected);
  return { units, shownUnits, selectedUnits, search, setSearch, isSelected, setSelected };
}
