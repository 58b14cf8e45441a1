import type { TestUser } from './api-client';
import type { Phone } from './render-app';

/** Syncs `phone`, then returns the server's placements on every job, the earliest entered first. */
export async function pullPlacements(phone: Phone, user: TestUser) {
  await phone.sync();
  const { jobs = [] } = await user.pull();
  const { placements = [], equipment = [] } = await user.pull(...jobs.map(({ id }) => id));
  return placements
    .filter(({ deleted_at }) => deleted_at === null)
    .sort((left, right) => Date.parse(left.created_at) - Date.parse(right.created_at))
    .map((placement) => ({
      ...placement,
      serial: equipment.find(({ id }) => id === placement.equipment_id)?.serial ?? null,
      jobName: jobs.find(({ id }) => id === placement.job_id)?.name,
    }));
}
