import { getPointPosition, type Position } from '@drying/domain/moisture-map';
import type { Row } from '@drying/protocol/tables';
import { useState } from 'react';
import { getErrorMessage } from '../../api/error-message';
import { useServices } from '../../platform/services-context';
import { useSession } from '../../session/hooks';
import { showToast } from '../../ui/toast';
import type { MapEdit, MapTool } from './map-edits';
import { saveMapEdit } from './map-repository';

export interface MapEditor {
  tool: MapTool;
  setTool(tool: MapTool): void;
  /** In feet. Holds only the points that are on the map. */
  positionsByPointId: ReadonlyMap<string, Position>;
  unplacedPointIds: string[];
  /** The edit that is being saved, which the plan shows meanwhile. */
  pendingEdit: MapEdit | null;
  applyEdit(edit: MapEdit): void;
}

/** Saves each edit at once. Placing a new point selects the next one that is not on the map. */
export function useMapEditor(room: Row<'rooms'>, points: Row<'moisture_points'>[]): MapEditor {
  const session = useSession();
  const { haptics } = useServices();
  const [chosenTool, setTool] = useState<MapTool>({ type: 'view' });
  const [pendingEdit, setPendingEdit] = useState<MapEdit | null>(null);
  const positionsByPointId = new Map(
    points.flatMap((point) => {
      const position = getPointPosition(room, point);
      return position ? [[point.id, position] as const] : [];
    }),
  );
  const unplacedPointIds = points.map(({ id }) => id).filter((id) => !positionsByPointId.has(id));
  // A teammate can delete the selected point or move it to another room.
  const isSelectionMissing =
    chosenTool.type === 'points' && !points.some(({ id }) => id === chosenTool.pointId);

  function getNextSelection(pointId: string): string {
    if (!unplacedPointIds.includes(pointId)) return pointId;
    return unplacedPointIds.find((id) => id !== pointId) ?? pointId;
  }

  async function saveEdit(edit: MapEdit): Promise<void> {
    setPendingEdit(edit);
    try {
      await saveMapEdit(session, room.id, edit);
      if (edit.type === 'move_point') {
        setTool({ type: 'points', pointId: getNextSelection(edit.pointId) });
      }
    } catch (error) {
      showToast('danger', getErrorMessage(error));
    } finally {
      setPendingEdit((current) => (current === edit ? null : current));
    }
  }

  return {
    tool: isSelectionMissing ? { type: 'view' } : chosenTool,
    setTool,
    positionsByPointId,
    unplacedPointIds,
    pendingEdit,
    applyEdit(edit) {
      haptics.playSelection();
      if (edit.type === 'select_point') setTool({ type: 'points', pointId: edit.pointId });
      else void saveEdit(edit);
    },
  };
}
