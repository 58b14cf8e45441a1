import { saveRow } from '../../../test/support/job-operations';
import type { JobDescription } from '../../demo/job-description';
import { REFERENCE_JOB } from '../../demo/reference-job';
import { seedJob } from '../../demo/seed';
import type { Scenario } from '../scenario';

const LONG_ROOM_NAMES = Array.from(
  { length: 8 },
  (_, index) => `Examination and consultation room ${index + 1}, east corridor`,
);
const LARGE_JOB_POINT_NUMBERS = Array.from({ length: 200 }, (_, index) => index + 1);
const LARGE_CHAMBER_NAME = 'Second floor outpatient wing, east of the elevator lobby';

/** One class 4, category 3 chamber with long names and 200 points, of which many have stalled. */
const LARGE_JOB: JobDescription = {
  job: { ...REFERENCE_JOB.job, loss_class: 4, category: 3, completed_at: null },
  chambers: [
    {
      name: LARGE_CHAMBER_NAME,
      rooms: LONG_ROOM_NAMES.map((name) => ({
        name,
        length_ft: 48.5,
        width_ft: 32.25,
        height_ft: 12,
        wet_floor_ft2: 1200,
        inset_count: 2,
      })),
    },
  ],
  dry_standards: REFERENCE_JOB.dry_standards,
  moisture_points: LARGE_JOB_POINT_NUMBERS.map((point_number) => ({
    point_number,
    room: LONG_ROOM_NAMES[point_number % LONG_ROOM_NAMES.length] ?? '',
    label: 'Wall behind the built-in supply cabinet',
    material: 'Drywall',
  })),
  placements: [],
  visits: ['2026-10-05T09:00:00-05:00', '2026-10-07T09:00:00-05:00'].map((visited_at, index) => ({
    visited_at,
    readings: [{ chamber: LARGE_CHAMBER_NAME, point: 'affected', temp_f: 102.5, rh: 100 }],
    moisture_readings: LARGE_JOB_POINT_NUMBERS.map((point_number) => ({
      point_number,
      value: 40 - index * 15 * (point_number % 3),
    })),
  })),
  corrections: [],
};

export const scenarios: Scenario[] = [
  {
    name: 'drying',
    account: 'technician',
    async run({ open, press, waitForText, capture, demo }) {
      const { maple, cedar, dodge } = demo.jobs;
      await open(`/jobs/${maple.id}`);
      await waitForText('Pick up units');
      await capture('tab');
      await open(`/jobs/${maple.id}/chambers/${maple.getChamberId('Basement')}`);
      await waitForText('Recommend equipment');
      await capture('chamber');
      await press('Recommend equipment');
      await waitForText('From your available units');
      await capture('worksheet');
      await open(`/jobs/${maple.id}/chambers/${maple.getChamberId('Basement')}/edit`);
      await waitForText('Chamber name');
      await capture('edit-chamber');
      await open(`/jobs/${maple.id}/rooms/${maple.getRoomId('Rec room')}/edit`);
      await waitForText('Delete room');
      await capture('edit-room');
      await open(`/jobs/${maple.id}/chambers/${maple.getChamberId('Main floor')}`);
      await waitForText('Pick up 6 units.');
      await capture('dry-chamber');
      await open(`/jobs/${maple.id}/chambers/new`);
      await press('Add chamber');
      await waitForText('Chamber name must not be empty.');
      await capture('invalid-chamber');
      await open(`/jobs/${cedar.id}`);
      await press(/has stalled/);
      await waitForText('What to do next');
      await capture('stalled-chamber');
      await open(`/jobs/${dodge.id}`);
      await press('Kitchen');
      await waitForText('Recommend equipment');
      await capture('closed');
      await open(`/jobs/${maple.id}/chambers/${maple.getChamberId('Attic')}`);
      await waitForText('This chamber is not here');
      await capture('missing');
    },
  },
  {
    name: 'points',
    account: 'technician',
    async run({ open, press, waitForText, capture, demo }) {
      const { maple } = demo.jobs;
      await open(`/jobs/${maple.id}/points/${maple.getPointId(11)}`);
      await waitForText('Sill plate');
      await capture('point');
      await press('Mark as removed');
      await waitForText('Save removal');
      await capture('removal');
      await press('Close');
      await press('Edit point');
      await waitForText('Meter scale');
      await capture('edit-point');
      await open(`/jobs/${maple.id}/points/${maple.getPointId(8)}`);
      await waitForText('Undo removal');
      await capture('removed-point');
      await open(`/jobs/${maple.id}/dry-standards`);
      await waitForText('Goal 154');
      await capture('standards');
      await press('Concrete');
      await waitForText('Dry reading');
      await capture('edit-standard');
    },
  },
  {
    name: 'setup',
    account: 'technician',
    async run({ open, press, fill, waitForText, capture, demo, user }) {
      const job_id = demo.jobs.birchwood.id;
      const chamberId = await saveRow(user, 'chambers', { job_id, name: 'Upstairs' });
      await open(`/jobs/${job_id}`);
      await waitForText('Measure the rooms');
      await capture('steps');
      await press('Take dry standards');
      await waitForText('No dry standards yet');
      await capture('no-standards');
      await press('Add dry standard');
      await press('Drywall');
      await fill('Dry reading', '9');
      await capture('new-standard');
      await press('Save');
      await waitForText('Goal 13 %');

      await open(`/jobs/${job_id}/chambers/${chamberId}`);
      await waitForText('No rooms yet');
      await capture('empty-chamber');
      await press('Add room');
      await fill('Length', '12 6');
      await fill('Width', '3 m');
      await press('Save');
      await waitForText('Enter a length in feet');
      await capture('invalid-room');
      await press('Kitchen');
      await fill('Length', `12'6"`);
      await fill('Width', '10');
      await fill('Height', '8');
      await capture('room');
      await press('Save');
      await press('Recommend equipment');
      await waitForText('From your available units');
      await capture('quick-estimate');
      await press(/^S500 worksheet:/);
      await capture('worksheet-without-wet-areas');
      await press('Back');

      await press('Add point');
      await press('North wall');
      await press('Drywall');
      await press('Save and add another');
      await waitForText('Added point 1, North wall');
      await capture('next-point');
      await press('Plywood');
      await fill('Dry standard', '140');
      await press('Save');
      await waitForText('Enter a number from 0 to 100');
      await capture('invalid-point');
      await press('Subfloor');
      await fill('Dry standard', '');
      await press('Save');
      await press('Plywood · no reading · no goal');
      await waitForText('Delete point');
      await capture('point-without-goal');
      await open(`/jobs/${job_id}/dry-standards`);
      await waitForText('Still to measure');
      await capture('missing-standard');
    },
  },
  {
    name: 'very-full',
    account: 'new_company',
    async run({ open, press, waitForText, capture, user, page }) {
      const job = await seedJob(user, LARGE_JOB);
      await open(`/jobs/${job.id}`);
      await waitForText(LARGE_CHAMBER_NAME);
      await capture('full-tab');
      await press(LARGE_CHAMBER_NAME);
      await waitForText('What to do next');
      await capture('full-chamber');
      await page.getByText('Recommend equipment').evaluate((element) => element.scrollIntoView());
      await capture('full-points');
      await press('Recommend equipment');
      await waitForText('Specialty drying required');
      await capture('class-4');
    },
  },
];
