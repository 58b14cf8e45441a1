import { getOpenPlacements } from '@drying/domain/placements';
import type { JobRecords, Row } from '@drying/protocol/tables';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { includeClippedTags } from './placement-changes';
import { sortPlacements } from './placed-units';

export interface PlacementChecklist {
  /** The open placements that the route names: one unit's, one chamber's, or all. */
  placements: Row<'placements'>[];
  selectedPlacements: Row<'placements'>[];
  /** A dehumidifier takes its clipped tags with it. */
  setSelected(placementIds: string[], isSelected: boolean): void;
}

/** With `initialSelection` 'none', a unit that the route names by itself still starts selected. */
export function usePlacementChecklist(
  records: JobRecords,
  initialSelection: 'all' | 'none',
): PlacementChecklist {
  const { chamberId, placementId } = useLocalSearchParams<{
    chamberId?: string;
    placementId?: string;
  }>();
  const placements = sortPlacements(
    records,
    placementId
      ? includeClippedTags(records, [placementId])
      : getOpenPlacements(records).filter(
          ({ chamber_id }) => !chamberId || chamber_id === chamberId,
        ),
  );
  const [selectedIds, setSelectedIds] = useState(() =>
    initialSelection === 'all' || placementId ? placements.map(({ id }) => id) : [],
  );

  return {
    placements,
    selectedPlacements: placements.filter(({ id }) => selectedIds.includes(id)),
    setSelected(placementIds, isSelected) {
      const changedIds = includeClippedTags(records, placementIds).map(({ id }) => id);
      const otherIds = selectedIds.filter((id) => !changedIds.includes(id));
      setSelectedIds(isSelected ? [...otherIds, ...changedIds] : otherIds);
    },
  };
}
