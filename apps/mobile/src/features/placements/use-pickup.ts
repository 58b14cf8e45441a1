import { calculateEquipmentDays, type EquipmentDays } from '@drying/domain/equipment-days';
import { getLatest } from '@drying/domain/time';
import type { JobRecords, Row } from '@drying/protocol/tables';
import { useMemo, useState } from 'react';
import type { Change } from '../../database/changes';
import { useTimestampGetter } from '../../session/use-timestamp-getter';
import { applyPickup, createPickupChanges, planPickup, type PickupTime } from './pickup';
import { getPlacementTimeError } from './placement-time-error';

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

function previewPickup(
  records: JobRecords,
  placements: readonly Row<'placements'>[],
  time: PickupTime,
  now: string,
): PickupPreview {
  const plan = planPickup(records, placements, time, now);
  const pickedUpRecords = applyPickup(records, plan);
  return {
    records: pickedUpRecords,
    equipmentDays: calculateEquipmentDays(pickedUpRecords, now),
    latestRemovedAt: getLatest(plan.map(({ removed_at }) => removed_at)) ?? now,
  };
}

/** The state of a form that picks up `placements`, starting on the suggested time. */
export function usePickup(records: JobRecords, placements: readonly Row<'placements'>[]): Pickup {
  const getTimestamp = useTimestampGetter();
  const [time, setTime] = useState<PickupTime>({ type: 'suggested' });
  const preview = useMemo(
    () => previewPickup(records, placements, time, getTimestamp()),
    [records, placements, time, getTimestamp],
  );

  return {
    ...preview,
    time,
    setTime,
    previewTime: (candidate) => previewPickup(records, placements, candidate, getTimestamp()),
    error:
      time.type === 'custom'
        ? getPlacementTimeError(time.timestamp, placements, getTimestamp(), records.job.time_zone)
        : null,
    createChanges: () => createPickupChanges(planPickup(records, placements, time, getTimestamp())),
  };
}
