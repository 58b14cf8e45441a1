/** What the Map tab lists, and the pins that stand for it. */
import { compareStrings, groupBy } from '@drying/domain/collections';
import type { Coordinates } from '@drying/domain/distance';
import { formatCount } from '@drying/domain/formatting';
import { VISIT_GROUPS, type VisitGroup } from '@drying/domain/visit-planning';
import type { Row } from '@drying/protocol/tables';
import type { MapPin, MapPinTone } from '../../platform/views';
import { getLastPosition } from '../inventory/describe-unit';
import type { InventoryItem } from '../inventory/inventory-items';
import type { PlannedJob } from '../jobs/job-list-items';

/** Native maps slow down with many markers. */
export const MAX_PIN_COUNT = 200;

/** Three decimals of a degree are about 350 ft, so the units of one building mostly share a pin. */
const PIN_CELL_DECIMALS = 3;

const VISIT_GROUP_TONES: Record<VisitGroup, MapPinTone> = {
  needs_attention: 'danger',
  visit_today: 'primary',
  visited_today: 'success',
  upcoming: 'neutral',
};

interface Entry {
  id: string;
  title: string;
  tone: MapPinTone;
  position: Coordinates | null;
}

export type JobEntry = Entry & { type: 'job'; plannedJob: PlannedJob; unitCount: number };
export type UnitEntry = Entry & { type: 'unit'; item: InventoryItem };
export type MapEntry = JobEntry | UnitEntry;

export interface PinGroup {
  pin: MapPin;
  entries: MapEntry[];
}

/** The open jobs, the most urgent first. */
export function listJobEntries(
  plannedJobs: readonly PlannedJob[],
  openPlacements: readonly Row<'placements'>[],
): MapEntry[] {
  const placementsByJobId = groupBy(openPlacements, ({ job_id }) => job_id);
  const getGroupIndex = ({ plan }: PlannedJob): number => VISIT_GROUPS.indexOf(plan.group);
  return [...plannedJobs]
    .sort((left, right) => getGroupIndex(left) - getGroupIndex(right))
    .map((plannedJob) => {
      const { id, name, lat, lng } = plannedJob.job;
      return {
        type: 'job',
        id,
        title: name,
        tone: VISIT_GROUP_TONES[plannedJob.plan.group],
        position: lat === null || lng === null ? null : { lat, lng },
        plannedJob,
        unitCount: placementsByJobId.get(id)?.length ?? 0,
      };
    });
}

/** The units in service that have a last known location, the most recently seen first. */
export function listUnitEntries(items: readonly InventoryItem[]): MapEntry[] {
  return items
    .filter(({ unit }) => unit.retired_at === null && getLastPosition(unit) !== null)
    .sort((left, right) => compareStrings(right.unit.last_seen ?? '', left.unit.last_seen ?? ''))
    .map((item) => ({
      type: 'unit',
      id: item.unit.id,
      title: item.unit.serial,
      tone: item.placement ? 'primary' : 'success',
      position: getLastPosition(item.unit),
      item,
    }));
}

function getPinCellId({ position }: MapEntry): string | undefined {
  if (position === null) return undefined;
  return `${position.lat.toFixed(PIN_CELL_DECIMALS)} ${position.lng.toFixed(PIN_CELL_DECIMALS)}`;
}

/** One pin per location, with the position and tone of its first entry. */
export function groupEntriesByPin(entries: readonly MapEntry[]): PinGroup[] {
  return [...groupBy(entries, getPinCellId)].flatMap(([id, group]) => {
    const [first] = group;
    if (id === undefined || !first?.position) return [];
    const title = group.length === 1 ? first.title : formatCount(group.length, first.type);
    return [{ pin: { id, title, tone: first.tone, ...first.position }, entries: group }];
  });
}
