import { DEMO_JOBS } from '../../demo/demo-jobs';
import { seedJob } from '../../demo/seed';
import { describeSingleChamberJob } from '../../demo/single-chamber-job';
import { dragAcross } from '../drag-across';
import type { Scenario } from '../scenario';

const HALL_NAME = 'Second floor corridor, east of the elevator lobby';
const DAY_NUMBERS = [1, 2, 3, 4, 5, 6, 7];

/** A long, narrow room with many points that are not placed, and a room with none. */
const UNMAPPED_JOB = describeSingleChamberJob({
  job: { ...DEMO_JOBS.harbor.job, start_date: '2026-10-01' },
  chamber: {
    name: 'Second floor',
    rooms: [
      { name: HALL_NAME, length_ft: 120.5, width_ft: 12.25, height_ft: 10 },
      { name: 'Closet', length_ft: 4, width_ft: 7, height_ft: 8 },
    ],
  },
  serials: ['DH-2240'],
  visits: DAY_NUMBERS.map((day) => [`2026-10-0${day}T09:00:00-05:00`, [80, 40], [98, 16]]),
  points: Array.from({ length: 40 }, (_, index) => [
    HALL_NAME,
    'Wall behind the built-in supply cabinet',
    'Drywall',
    DAY_NUMBERS.map((day) => 48 - 3 * day * (index % 3)),
  ]),
});

export const scenarios: Scenario[] = [
  {
    name: 'edit',
    account: 'technician',
    async run({ page, open, press, waitForText, capture, demo }) {
      const { maple } = demo.jobs;
      await open(`/jobs/${maple.id}/rooms/${maple.getRoomId('Rec room')}/map`);
      await waitForText('200 ft² wet');
      await capture('map');
      await press('Move points');
      await dragAcross(page.getByTestId('map-canvas'), [[0.75, 0.3]]);
      await page.getByLabel(/^Point 7, .* ft from the top wall/).waitFor();
      await capture('move-points');
      await press('Done');
      await press('Draw wet area');
      await dragAcross(page.getByTestId('map-canvas'), [
        [0.05, 0.05],
        [0.8, 0.6],
      ]);
      await waitForText(/drawn$/);
      await capture('wet-area');
    },
  },
  {
    name: 'unmapped',
    account: 'technician',
    async run({ open, waitForText, capture, user }) {
      const job = await seedJob(user, UNMAPPED_JOB);
      await open(`/jobs/${job.id}/rooms/${job.getRoomId(HALL_NAME)}/map`);
      await waitForText(/not on the map yet/);
      await capture('very-full');
      await open(`/jobs/${job.id}/rooms/${job.getRoomId('Closet')}/map`);
      await waitForText('No moisture points yet');
      await capture('empty');
    },
  },
];
