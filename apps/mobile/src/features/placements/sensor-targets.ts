/** What a placed smart unit measures, and the choices that each type of unit has. */
import { AIR_POINT_LABELS } from '@drying/domain/labels';
import type { EquipmentType, PlacementPoint } from '@drying/domain/vocabulary';
import type { Row } from '@drying/protocol/tables';

export type SensorTarget = Pick<
  Row<'placements'>,
  'point' | 'moisture_point_id' | 'host_placement_id'
>;

export interface SensorTargetOption {
  label: string;
  description?: string;
  target: SensorTarget;
}

interface UnitKind {
  type: EquipmentType;
  isSmart: boolean;
}

/** What the destination chamber holds. */
interface TargetCandidates {
  dehumidifiers: readonly { placementId: string; name: string }[];
  moisturePoints: readonly Row<'moisture_points'>[];
}

export const NO_TARGET: SensorTarget = {
  point: null,
  moisture_point_id: null,
  host_placement_id: null,
};

const TAG_AIR_POINTS = ['affected', 'unaffected', 'hvac', 'outside'] as const;

function createAirTarget(point: PlacementPoint): SensorTarget {
  return { ...NO_TARGET, point };
}

export function getDefaultTarget({ type, isSmart }: UnitKind): SensorTarget {
  const measuresAir = type === 'tag_sensor' || (type === 'dehumidifier' && isSmart);
  return measuresAir ? createAirTarget('affected') : NO_TARGET;
}

export function isSameTarget(left: SensorTarget, right: SensorTarget): boolean {
  return (
    left.point === right.point &&
    left.moisture_point_id === right.moisture_point_id &&
    left.host_placement_id === right.host_placement_id
  );
}

/** The first option is the default. A unit that measures nothing has none. */
export function listTargetOptions(
  { type, isSmart }: UnitKind,
  { dehumidifiers, moisturePoints }: TargetCandidates,
): SensorTargetOption[] {
  if (type === 'tag_sensor') {
    return [
      ...TAG_AIR_POINTS.map((point) => ({
        label: `${AIR_POINT_LABELS[point]} air`,
        target: createAirTarget(point),
      })),
      ...dehumidifiers.map(({ placementId, name }) => ({
        label: `Clipped to ${name}`,
        description: 'The air at its outlet',
        target: { ...createAirTarget('outlet'), host_placement_id: placementId },
      })),
    ];
  }
  if (type === 'moisture_sensor') {
    return [
      { label: 'No point yet', target: NO_TARGET },
      ...moisturePoints.map(({ id, point_number, label, material }) => ({
        label: `Point ${point_number}, ${label}`,
        description: material,
        target: { ...NO_TARGET, moisture_point_id: id },
      })),
    ];
  }
  if (type !== 'dehumidifier' || !isSmart) return [];
  return [
    { label: 'Affected air', target: createAirTarget('affected') },
    { label: 'The air at its outlet', target: createAirTarget('outlet') },
    { label: 'Nothing', target: createAirTarget('none') },
  ];
}
