import { updateRow } from '../../database/changes';
import type { Session } from '../../session/session';

/** `filterHours` is the unit's own counter at the change. */
export async function recordFilterChange(
  { database, clock }: Session,
  equipmentId: string,
  filterHours: number,
): Promise<void> {
  await database.save([
    updateRow('equipment', equipmentId, {
      filter_hours: filterHours,
      filter_hours_at_change: filterHours,
      filter_changed_at: clock.getTimestamp(),
    }),
  ]);
}
