import { getOpenPlacements } from '@drying/domain/placements';
import type { EquipmentType } from '@drying/domain/vocabulary';
import type { JobRecords, Row } from '@drying/protocol/tables';
import { useState } from 'react';
import { useSession } from '../../session/hooks';
import { getPlacementName } from './describe-placement';
import type { Destination } from './placement-changes';
import { getPlacementTimeError } from './placement-time-error';
import {
  isSameTarget,
  listTargetOptions,
  type SensorTarget,
  type SensorTargetOption,
} from './sensor-targets';

export interface ArrivingUnit {
  placementId: string;
  name: string;
  type: EquipmentType;
  isSmart: boolean;
  /** The placement that a moving unit has now. */
  origin?: Row<'placements'>;
}

export interface TargetChoice {
  unit: ArrivingUnit;
  options: SensorTargetOption[];
  selectedOption: SensorTargetOption;
}

export interface DestinationForm {
  chamber: Row<'chambers'>;
  rooms: Row<'rooms'>[];
  roomId: string | null;
  /** Null means the time of saving. */
  placedAt: string | null;
  timeError: string | null;
  targetChoices: TargetChoice[];
  setChamberId(chamberId: string): void;
  setRoomId(roomId: string | null): void;
  setPlacedAt(placedAt: string): void;
  setTarget(placementId: string, target: SensorTarget): void;
  getDestination(): Destination;
}

/** The dehumidifiers that are in the chamber once `units` have arrived. */
function listDehumidifiers(
  records: JobRecords,
  chamberId: string,
  units: readonly ArrivingUnit[],
): Pick<ArrivingUnit, 'placementId' | 'name'>[] {
  const existingUnits = getOpenPlacements(records)
    .filter(({ id, chamber_id }) => {
      return chamber_id === chamberId && !units.some(({ placementId }) => placementId === id);
    })
    .map((placement) => ({
      placementId: placement.id,
      name: getPlacementName(records, placement),
      type: placement.equipment_type,
    }));
  return [...units, ...existingUnits].filter(({ type }) => type === 'dehumidifier');
}

/** The chamber, room, time and sensor points for `units`, which are being placed or moved. */
export function useDestination(
  records: JobRecords,
  units: readonly ArrivingUnit[],
  initialChamber: Row<'chambers'>,
  initialRoomId: string | null = null,
): DestinationForm {
  const { clock } = useSession();
  const [chamberId, setChamberId] = useState(initialChamber.id);
  const [chosenRoomId, setRoomId] = useState(initialRoomId);
  const [placedAt, setPlacedAt] = useState<string | null>(null);
  const [chosenTargets, setChosenTargets] = useState<Record<string, SensorTarget>>({});

  // A choice that the selected chamber does not offer gives way to the default.
  const chamber = records.chambers.find(({ id }) => id === chamberId) ?? initialChamber;
  const rooms = records.rooms.filter(({ chamber_id }) => chamber_id === chamber.id);
  const roomId = rooms.find(({ id }) => id === chosenRoomId)?.id ?? null;
  const candidates = {
    dehumidifiers: listDehumidifiers(records, chamber.id, units),
    moisturePoints: records.moisture_points.filter(
      (point) => point.chamber_id === chamber.id && point.removed_at === null,
    ),
  };
  const targetChoices = units.flatMap((unit) => {
    const options = listTargetOptions(unit, candidates);
    const chosenTarget = chosenTargets[unit.placementId] ?? unit.origin;
    const selectedOption =
      options.find(({ target }) => chosenTarget && isSameTarget(target, chosenTarget)) ??
      options[0];
    return selectedOption ? [{ unit, options, selectedOption }] : [];
  });
  const origins = units.flatMap(({ origin }) => origin ?? []);

  return {
    chamber,
    rooms,
    roomId,
    placedAt,
    timeError:
      placedAt &&
      getPlacementTimeError(placedAt, origins, clock.getTimestamp(), records.job.time_zone),
    targetChoices,
    setChamberId,
    setRoomId,
    setPlacedAt,
    setTarget: (placementId, target) =>
      setChosenTargets((targets) => ({ ...targets, [placementId]: target })),
    getDestination: () => ({
      jobId: records.job.id,
      chamberId: chamber.id,
      roomId,
      placedAt: placedAt ?? clock.getTimestamp(),
      targets: Object.fromEntries(
        targetChoices.map(({ unit, selectedOption }) => [unit.placementId, selectedOption.target]),
      ),
    }),
  };
}
