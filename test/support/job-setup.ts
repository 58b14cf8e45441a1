import { fill, navigate, press } from './interactions';

/** Fills in Job Setup's first step and continues to the equipment step, which starts its scan. */
export async function openEquipmentStep(jobName = 'Elm Street'): Promise<void> {
  await navigate('/jobs/new');
  await fill('Job name', jobName);
  await press('Next: equipment');
}
