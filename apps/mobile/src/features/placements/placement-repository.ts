import type { JobRecords, Row } from '@drying/protocol/tables';
import type { Session } from '../../session/session';
import {
  createMoveChanges,
  createPlacementChanges,
  createTimeEditChanges,
  createUndoChanges,
  type Destination,
  type PlannedUnit,
  type TimeEdit,
} from './placement-changes';
import type { Pickup } from './use-pickup';

export async function placeUnits(
  { database }: Session,
  units: readonly PlannedUnit[],
  destination: Destination,
): Promise<void> {
  await database.save(createPlacementChanges(units, destination));
}

export async function moveUnits(
  { database, createId }: Session,
  placements: readonly Row<'placements'>[],
  destination: Destination,
): Promise<void> {
  await database.save(createMoveChanges(placements, destination, createId));
}

export async function pickUpUnits({ database }: Session, pickup: Pickup): Promise<void> {
  await database.save(pickup.createChanges());
}

export async function editPlacementTimes(
  { database, createId }: Session,
  records: JobRecords,
  placement: Row<'placements'>,
  edit: TimeEdit,
): Promise<void> {
  await database.save(createTimeEditChanges(records, placement, edit, createId));
}

export async function undoPlacement(
  { database }: Session,
  records: JobRecords,
  placement: Row<'placements'>,
): Promise<void> {
  await database.save(createUndoChanges(records, placement));
}
