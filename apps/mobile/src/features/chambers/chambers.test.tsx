import { fireEvent, screen } from '@testing-library/react-native';
import { getJobAsOf } from '../../../../../dev/demo/job-description';
import { REFERENCE_EQUIPMENT, REFERENCE_JOB } from '../../../../../dev/demo/reference-job';
import { seedEquipment, seedJob } from '../../../../../dev/demo/seed';
import {
  fill,
  navigate,
  press,
  waitForTextToDisappear,
} from '../../../../../test/support/interactions';
import { saveJob, saveRow } from '../../../../../test/support/job-operations';
import { createCompany, launchApp } from '../../../../../test/support/render-app';

const AFTER_SECOND_VISIT = '2026-10-06T18:00:00-05:00';
const AFTER_THIRD_VISIT = '2026-10-07T09:40:00-05:00';

async function launchReferenceJob(asOf: string) {
  const admin = await createCompany();
  await seedEquipment(admin, REFERENCE_EQUIPMENT);
  const job = await seedJob(admin, getJobAsOf(REFERENCE_JOB, asOf));
  await launchApp(admin, `/jobs/${job.id}`);
  return job;
}

/** A job with the empty chamber "Main floor". */
async function createJob(values = {}) {
  const admin = await createCompany();
  const ids = await saveJob(admin, values);
  const jobPath = `/jobs/${ids.job_id}`;
  return { admin, ids, jobPath, chamberPath: `${jobPath}/chambers/${ids.chamber_id}` };
}

async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

describe('the Chambers tab', () => {
  it("shows a drying chamber's contents, dry count, air and trend", async () => {
    await launchReferenceJob(AFTER_THIRD_VISIT);

    await expectText('1 room · 3,840 ft³ · 5 units');
    await expectText('2 of 6 dry');
    expect(screen.getByLabelText('GPP: 60.3')).toBeOnTheScreen();
    await expectText('Down 14.0 GPP since yesterday. Four points are still drying on pace.');
  });

  it('shows a stalled point instead of the trend', async () => {
    await launchReferenceJob(AFTER_SECOND_VISIT);

    await expectText(/^Point 8, West wall, has stalled: 88 to 86 .* more\)$/);
  });

  it.each([
    ['2026-10-05T16:00:00-05:00', ['0 of 6 dry', '0 of 8 dry']],
    [AFTER_SECOND_VISIT, ['0 of 6 dry', '0 of 8 dry']],
    [AFTER_THIRD_VISIT, ['2 of 6 dry', 'Dry']],
    ['2026-10-08T11:00:00-05:00', ['Dry', 'Dry']],
  ])("lists the reference job's dry counts at %s, wet chambers first", async (asOf, expected) => {
    await launchReferenceJob(asOf);

    const badges = await screen.findAllByText(/^(\d+ of \d+ dry|Dry)$/);

    expect(badges.map((badge) => badge.props.children)).toEqual(expected);
  });

  it('opens the pickup of a dry chamber', async () => {
    await launchReferenceJob(AFTER_THIRD_VISIT);
    await expectText('All 6 points reached goal.');

    await press('Pick up units');

    await expectText('Pick up 6 units');
  });

  it('records the electrical check and drops its step', async () => {
    const { admin, jobPath } = await createJob();
    const phone = await launchApp(admin, jobPath);

    await press('Check for electrical hazards');
    await phone.answerDialog('Checked');

    await expectText('Still to do · 5 of 6 steps');
    expect(screen.queryByText('Check for electrical hazards')).toBeNull();
  });

  it('asks for the chamber of a step when the job has several', async () => {
    const { admin, ids, jobPath } = await createJob();
    await saveRow(admin, 'chambers', { job_id: ids.job_id, name: 'Attic' });
    await launchApp(admin, jobPath);

    await press('Add moisture points');
    // The menu precedes the chamber's card, which has the same text.
    fireEvent.press(screen.getAllByText('Attic')[0]);

    await expectText('Point 1 · Attic');
  });

  it('gives the safety advice of category 3', async () => {
    const { admin, jobPath } = await createJob({ category: 3 });
    await launchApp(admin, jobPath);

    await expectText(/^Wear protective equipment/);
  });
});

describe('a chamber', () => {
  it("lists the reference job's stalled points with their numbers", async () => {
    await launchReferenceJob(AFTER_SECOND_VISIT);

    await press('Basement');

    await expectText(/^Point 9, Stair wall, has stalled: .*goal 13\.$/);
    expect(screen.getAllByText('Stalled')).toHaveLength(2);
  });

  it("is added with notes and its own class, and keeps the job's category", async () => {
    const { admin, jobPath } = await createJob({ loss_class: 2, category: 1 });
    await launchApp(admin, jobPath);

    await press('Add chamber');
    await fill('Chamber name', 'Attic');
    await fill('Notes', 'Ladder in the garage');
    await press('Class 3');
    await press('Add chamber');

    await expectText('No rooms yet · Class 3 · Category 1');
    await expectText('Ladder in the garage');
  });

  it('is deleted with unsaved edits after one confirmation that names the loss', async () => {
    const { admin, ids, jobPath } = await createJob();
    const chamber_id = await saveRow(admin, 'chambers', { job_id: ids.job_id, name: 'Attic' });
    await saveRow(admin, 'rooms', { job_id: ids.job_id, chamber_id });
    const phone = await launchApp(admin, jobPath);
    await press('Attic');
    await press('Edit chamber');
    await fill('Notes', 'Wrong job');

    await press('Delete chamber');

    expect((await phone.answerDialog('Delete')).message).toBe('This also deletes 1 room.');
    await expectText('Add chamber');
    expect(screen.queryByText('Attic')).toBeNull();
  });

  it('cannot be deleted once it has readings', async () => {
    const job = await launchReferenceJob(AFTER_SECOND_VISIT);

    await navigate(`/jobs/${job.id}/chambers/${job.getChamberId('Basement')}/edit`);

    await expectText('This chamber has readings, so it stays in the log.');
    expect(screen.queryByText('Delete chamber')).toBeNull();
  });

  it('shows the circuits that its units need', async () => {
    const { admin, ids, chamberPath } = await createJob();
    for (const rated_amps of [8, 7.5]) {
      await saveRow(admin, 'placements', { ...ids, equipment_type: 'dehumidifier', rated_amps });
    }
    await launchApp(admin, chamberPath);

    await expectText('Circuit load 15.5 A');
    await expectText('Circuits at 80 %: 2 × 15 A, or 1 × 20 A');
  });
});

describe('a room', () => {
  it('shows area and volume while its dimensions are typed in three notations', async () => {
    const { admin, chamberPath } = await createJob();
    await launchApp(admin, chamberPath);
    await press('Add room');

    await fill('Length', `12'6"`);
    await fill('Width', '12 ft');
    await fill('Height', '8.5');

    expect(screen.getByLabelText('Floor area: 150 ft²')).toBeOnTheScreen();
    expect(screen.getByLabelText('Volume: 1,275 ft³')).toBeOnTheScreen();
  });

  it('names the cause of each invalid field and keeps the text', async () => {
    const { admin, chamberPath } = await createJob();
    await launchApp(admin, chamberPath);
    await press('Add room');
    await fill('Length', '12 6');
    await fill('Width', '201');

    await press('Save');

    await expectText('Room name must not be empty.');
    await expectText(`Mark feet and inches, such as 12' 6"`);
    await expectText('Enter a length from 0.5 to 200 ft');
    expect(screen.getByLabelText('Length')).toHaveDisplayValue('12 6');
  });

  it('passes its height on to the next room', async () => {
    const { admin, chamberPath } = await createJob();
    await launchApp(admin, chamberPath);
    await press('Add room');
    await press('Kitchen');
    await fill('Length', '12');
    await fill('Width', '10');
    await fill('Height', '9');

    await press('Save and add another');

    await expectText('Added Kitchen');
    expect(screen.getByLabelText('Length')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Height')).toHaveDisplayValue('9');
  });

  it('leaves its points in the chamber when it is deleted', async () => {
    const { admin, ids, chamberPath } = await createJob();
    const room_id = await saveRow(admin, 'rooms', ids);
    await saveRow(admin, 'moisture_points', { ...ids, room_id });
    const phone = await launchApp(admin, chamberPath);
    await press('Edit Kitchen');

    await press('Delete room');
    await phone.answerDialog('Delete');

    await expectText('Not in a room');
    await expectText('North wall');
  });
});

describe('sizing', () => {
  it.each([
    ['Main floor', '34.6 pints/day, 6 air movers', '34.6 pints/day, 5 air movers'],
    ['Basement', '76.8 pints/day, 9 air movers', '76.8 pints/day, 5 to 6 air movers'],
  ])("shows the reference job's figures for %s", async (chamberName, quick, worksheet) => {
    await launchReferenceJob(AFTER_SECOND_VISIT);
    await press(chamberName);

    await press('Recommend equipment');

    expect(await screen.findByLabelText(`Quick estimate: ${quick}`)).toBeOnTheScreen();
    expect(screen.getByLabelText(`S500 worksheet: ${worksheet}`)).toBeChecked();
  });

  it('shows both figures in class 4', async () => {
    const { admin, ids, chamberPath } = await createJob({ loss_class: 4 });
    await saveRow(admin, 'rooms', ids);
    await launchApp(admin, `${chamberPath}/sizing`);

    await expectText('Specialty drying required');
    await expectText(/19\.2 pints\/day by the quick estimate, 24 by the worksheet/);
  });

  it('fills the worksheet from wet areas entered on the way', async () => {
    const { admin, ids, chamberPath } = await createJob();
    await saveRow(admin, 'rooms', ids);
    await launchApp(admin, `${chamberPath}/sizing`);
    await press(/^S500 worksheet:/);
    expect(screen.getByRole('button', { name: 'Accept and choose units' })).toBeDisabled();

    await press('Enter wet areas');
    await fill('Wet floor', '120');
    await press('Save');

    await expectText('120 ft² ÷ 50 to 70');
    expect(
      screen.getByLabelText('S500 worksheet: 19.2 pints/day, 3 to 4 air movers'),
    ).toBeChecked();
  });

  it('counts only units that are neither placed nor retired', async () => {
    const { admin, ids, chamberPath } = await createJob();
    await saveRow(admin, 'rooms', ids);
    const equipment_id = await saveRow(admin, 'equipment', { serial: 'DH-1', capacity_ppd: 70 });
    await saveRow(admin, 'placements', { ...(await saveJob(admin)), equipment_id });
    await saveRow(admin, 'equipment', {
      serial: 'DH-2',
      capacity_ppd: 80,
      retired_at: '2026-10-01T00:00:00Z',
    });
    await saveRow(admin, 'equipment', { serial: 'DH-3', capacity_ppd: 130 });
    await saveRow(admin, 'equipment', { serial: 'AM-1', type: 'air_mover' });
    await launchApp(admin, `${chamberPath}/sizing`);

    await expectText('DH-3 (130 pints)');
    await expectText('Add 3 air movers');
    await expectText(/^1 available\./);
  });

  it('counts only what the placed units leave to add', async () => {
    await launchReferenceJob(AFTER_SECOND_VISIT);
    await press('Basement');

    await press('Recommend equipment');

    await expectText('Enough dehumidifiers placed');
    await expectText('Add 1 air mover');
  });

  it('opens equipment selection with the suggested unit ticked', async () => {
    const { admin, ids, chamberPath } = await createJob();
    await saveRow(admin, 'rooms', ids);
    await saveRow(admin, 'equipment', { serial: 'DH-3', smart: false, capacity_ppd: 70 });
    await launchApp(admin, `${chamberPath}/sizing`);

    await press('Accept and choose units');

    expect(await screen.findByRole('checkbox', { name: /DH-3/ })).toBeChecked();
  });

  it('stores an accepted estimate on the chamber', async () => {
    const { admin, ids, chamberPath } = await createJob();
    await saveRow(admin, 'rooms', ids);
    const phone = await launchApp(admin, `${chamberPath}/sizing`);

    await press('Accept and choose units');
    await waitForTextToDisappear('Accept and choose units');
    await phone.sync();

    expect((await admin.pull(ids.job_id)).chambers).toMatchObject([
      { recommended_pints_per_day: 19.2, recommended_air_mover_count: 3 },
    ]);
  });
});
