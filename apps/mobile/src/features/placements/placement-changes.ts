/** The changes that place, move, correct and undo placements. */
import { getOpenPlacements, getUnitKey } from '@drying/domain/placements';
import { getLatest } from '@drying/domain/time';
import type { JobRecords, Row } from '@drying/protocol/tables';
import { deleteRow, insertRow, updateRow, type Change } from '../../database/changes';
import { getDefaultTarget, NO_TARGET, type SensorTarget } from './sensor-targets';
import { getRating, type SelectedUnit } from './unit-selection';

type Placement = Row<'placements'>;

export interface Destination {
  jobId: string;
  chamberId: string;
  roomId: string | null;
  placedAt: string;
  /** By placement id. A unit without an entry measures its type's default. */
  targets: Record<string, SensorTarget>;
}

/** The id is assigned before saving, so that a tag can be clipped to a unit placed with it. */
export interface PlannedUnit extends SelectedUnit {
  placementId: string;
}

export interface TimeEdit {
  placed_at: string;
  removed_at: string | null;
  reason: string;
}

export function planUnits(units: readonly SelectedUnit[], createId: () => string): PlannedUnit[] {
  return units.map((unit) => ({ ...unit, placementId: createId() }));
}

/** A clipped tag references its dehumidifier's placement, which must be inserted before it. */
function sortHostsFirst<Item>(items: readonly Item[], getType: (item: Item) => string): Item[] {
  const isHost = (item: Item): boolean => getType(item) === 'dehumidifier';
  return [...items.filter(isHost), ...items.filter((item) => !isHost(item))];
}

export function createPlacementChanges(
  units: readonly PlannedUnit[],
  { jobId, chamberId, roomId, placedAt, targets }: Destination,
): Change[] {
  return sortHostsFirst(units, ({ type }) => type).flatMap((unit) => {
    const { placementId, equipmentId, newEquipment } = unit;
    // A tracked unit's type and rating are omitted, so that the server copies the inventory's.
    const identity =
      equipmentId === null
        ? { untracked_unit_id: placementId, equipment_type: unit.type, ...unit.rating }
        : { equipment_id: equipmentId };
    const placement = insertRow('placements', placementId, {
      job_id: jobId,
      chamber_id: chamberId,
      room_id: roomId,
      placed_at: placedAt,
      ...identity,
      ...(targets[placementId] ?? getDefaultTarget(unit)),
    });
    if (equipmentId === null || newEquipment === null) return [placement];
    return [insertRow('equipment', equipmentId, newEquipment), placement];
  });
}

/** `placements` and the open placements of the tags that are clipped to them. */
export function includeClippedTags(records: JobRecords, placementIds: string[]): Placement[] {
  const ids = new Set<string | null>(placementIds);
  return getOpenPlacements(records).filter(
    ({ id, host_placement_id }) => ids.has(id) || ids.has(host_placement_id),
  );
}

/**
 * Readings belong to a placement's chamber and air point, so a change of either ends the placement
 * and starts another. Any other change, or one dated at the placement's start, edits it.
 */
function startsNewPeriod(
  placement: Placement,
  { chamberId, placedAt }: Destination,
  target: SensorTarget,
): boolean {
  const isSameSource =
    placement.chamber_id === chamberId &&
    (target.point === null || (placement.point ?? 'affected') === target.point) &&
    placement.host_placement_id === target.host_placement_id;
  return !isSameSource && placedAt > placement.placed_at;
}

export function createMoveChanges(
  placements: readonly Placement[],
  destination: Destination,
  createId: () => string,
): Change[] {
  const { jobId, chamberId, roomId, placedAt, targets } = destination;
  const newIdsByOldId = new Map<string | null, string>();
  const changes: Change[] = [];
  for (const placement of sortHostsFirst(placements, ({ equipment_type }) => equipment_type)) {
    const chosenTarget = targets[placement.id] ?? NO_TARGET;
    const hostId = chosenTarget.host_placement_id;
    const target = { ...chosenTarget, host_placement_id: newIdsByOldId.get(hostId) ?? hostId };
    const position = { chamber_id: chamberId, room_id: roomId, ...target };
    if (!startsNewPeriod(placement, destination, target)) {
      changes.push(updateRow('placements', placement.id, position));
      continue;
    }
    const newId = createId();
    newIdsByOldId.set(placement.id, newId);
    changes.push(
      updateRow('placements', placement.id, { removed_at: placedAt }),
      insertRow('placements', newId, {
        job_id: jobId,
        equipment_id: placement.equipment_id,
        untracked_unit_id: placement.equipment_id === null ? getUnitKey(placement) : null,
        equipment_type: placement.equipment_type,
        ...getRating(placement),
        ...position,
        placed_at: placedAt,
      }),
    );
  }
  return changes;
}

function createSingleEditChanges(placement: Placement, edit: TimeEdit, editId: string): Change[] {
  return [
    updateRow('placements', placement.id, {
      placed_at: edit.placed_at,
      removed_at: edit.removed_at,
    }),
    insertRow('placement_edits', editId, {
      job_id: placement.job_id,
      placement_id: placement.id,
      previous_placed_at: placement.placed_at,
      previous_removed_at: placement.removed_at,
      ...edit,
    }),
  ];
}

/**
 * The start of a placement that began with a move is also the end of its origin. Both change
 * together, because a gap between them would be unbilled hours.
 */
export function createTimeEditChanges(
  records: JobRecords,
  placement: Placement,
  edit: TimeEdit,
  createId: () => string,
): Change[] {
  const { reason } = edit;
  const origin = findMoveOrigin(records, placement);
  // A picked time has no seconds, so it can precede a start within the same minute.
  const placed_at = getLatest([edit.placed_at, origin?.placed_at ?? null]) ?? edit.placed_at;
  const removed_at = edit.removed_at && getLatest([edit.removed_at, placed_at]);
  const changes = createSingleEditChanges(placement, { placed_at, removed_at, reason }, createId());
  if (!origin || placed_at === placement.placed_at) return changes;

  const originEdit = { placed_at: origin.placed_at, removed_at: placed_at, reason };
  return [...changes, ...createSingleEditChanges(origin, originEdit, createId())];
}

/** The placement that the unit was moved from, when `placement` began with a move. */
export function findMoveOrigin(records: JobRecords, placement: Placement): Placement | undefined {
  return records.placements.find(
    (other) =>
      getUnitKey(other) === getUnitKey(placement) &&
      other.placed_at < placement.placed_at &&
      other.removed_at === placement.placed_at,
  );
}

/** Deletes a mistaken placement. Undoing a move returns the unit and its clipped tags. */
export function createUndoChanges(records: JobRecords, placement: Placement): Change[] {
  const origin = findMoveOrigin(records, placement);
  const deletion = deleteRow('placements', placement.id);
  if (!origin) return [deletion];
  const movedTags = records.placements.filter(
    (tag) => tag.host_placement_id === placement.id && tag.placed_at === placement.placed_at,
  );
  return [
    ...movedTags.flatMap((tag) => createUndoChanges(records, tag)),
    deletion,
    updateRow('placements', origin.id, { removed_at: placement.removed_at }),
  ];
}
