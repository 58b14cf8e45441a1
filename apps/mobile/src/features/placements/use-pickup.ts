import { calculateEquipmentDays, type EquipmentDays } from '@drying/domain/equipment-days';
import { getLatest } from '@drying/domain/time';
import type { JobRecords, Row } from '@drying/protocol/tables';
import { useState } from 'react';
import type { Change } from '../../database/changes';
import { useSession } from '../../session/hooks';
import { applyPickup, createPickupChanges, planPickup, type PickupTime } from './pickup';
import { getPlacementTimeError } from './placement-time-error';
import { useCurrentTimestamp } from './use-current-timestamp';

interface PickupPreview {
  /** The job's records once the pickup is saved. */
  records: JobRecords;
  equipmentDays: EquipmentDays;
  /** The pickup time of the unit that leaves last. */
  latestRemovedAt: string;
}

export interface Pickup extends PickupPreview {
  time: PickupTime;
  setTime(time: PickupTime): void;
  previewTime(time: PickupTime): PickupPreview;
  /** Why `time` cannot be saved, in the user's words. */
  error: string | null;
  createChanges(): Change[];
}

/** The state of a form that picks up `placements`, starting on the suggested time. */
export function usePickup(records: JobRecords, placements: readonly Row<'placements'>[]): Pickup {
  const { clock } = useSession();
  const now = useCurrentTimestamp();
  const [time, setTime] = useState<PickupTime>({ type: 'suggested' });

  function previewTime(candidate: PickupTime): PickupPreview {
    const plan = planPickup(records, placements, candidate, now);
    const pickedUpRecords = applyPickup(records, plan);
    return {
      records: pickedUpRecords,
      equipmentDays: calculateEquipmentDays(pickedUpRecords, now),
      latestRemovedAt: getLatest(plan.map(({ removed_at }) => removed_at)) ?? now,
    };
  }

  return {
    ...previewTime(time),
    time,
    setTime,
    previewTime,
    error:
      time.type === 'custom'
        ? getPlacementTimeError(time.timestamp, placements, now, records.job.time_zone)
        : null,
    createChanges: () =>
      createPickupChanges(planPickup(records, placements, time, clock.getTimestamp())),
  };
}
