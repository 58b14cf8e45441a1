import type { Row } from '@drying/protocol/tables';
import { updateRow, type Change } from '../../database/changes';
import type { Session } from '../../session/session';

/** Saves the pickups with the closing, so that no unit is billed until the paperwork was done. */
export async function closeJob(
  { database, clock }: Session,
  job: Row<'jobs'>,
  closeNote: string,
  pickupChanges: Change[],
): Promise<void> {
  await database.save([
    ...pickupChanges,
    updateRow('jobs', job.id, {
      // A teammate may have closed the job while the form was open.
      completed_at: job.completed_at ?? clock.getTimestamp(),
      close_note: closeNote,
    }),
  ]);
}
