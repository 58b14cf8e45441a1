import { screen } from '@testing-library/react-native';
import { getJobAsOf } from '../../../../../dev/demo/job-description';
import { REFERENCE_EQUIPMENT, REFERENCE_JOB } from '../../../../../dev/demo/reference-job';
import { seedEquipment, seedJob } from '../../../../../dev/demo/seed';
import { createUpsert, joinCompany } from '../../../../../test/support/api-client';
import {
  fill,
  navigate,
  press,
  waitForTextToDisappear,
} from '../../../../../test/support/interactions';
import { saveJob, saveRow } from '../../../../../test/support/job-operations';
import { createCompany, launchApp } from '../../../../../test/support/render-app';
import { server } from '../../../../../test/support/server-process';

const AFTER_THIRD_VISIT = '2026-10-07T10:00:00-05:00';

async function seedReferenceJob() {
  const admin = await createCompany();
  await seedEquipment(admin, REFERENCE_EQUIPMENT);
  return { admin, job: await seedJob(admin, getJobAsOf(REFERENCE_JOB, AFTER_THIRD_VISIT)) };
}

/** A job with one chamber and its room "Kitchen". */
async function createJob(values = {}) {
  const admin = await createCompany();
  const ids = await saveJob(admin, values);
  const room_id = await saveRow(admin, 'rooms', ids);
  const jobPath = `/jobs/${ids.job_id}`;
  return {
    admin,
    ids: { ...ids, room_id },
    jobPath,
    chamberPath: `${jobPath}/chambers/${ids.chamber_id}`,
  };
}

async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

describe('dry standards', () => {
  it.each([
    ['Drywall', '9', 'Goal 13 %'],
    ['Hardwood floor', '8', 'Goal 10 %'],
    ['Concrete', '140', 'Goal 154'],
  ])('turn %s at %s into "%s"', async (material, value, expectedGoal) => {
    const { admin, jobPath } = await createJob();
    await launchApp(admin, `${jobPath}/dry-standards`);

    await press('Add dry standard');
    await press(material);
    await fill('Dry reading', value);
    await press('Save');

    await expectText(expectedGoal);
  });

  it("keep their goal when the company's tolerance changes", async () => {
    const { admin, ids, jobPath, chamberPath } = await createJob();
    await saveRow(admin, 'moisture_points', ids);
    const phone = await launchApp(admin, `${jobPath}/dry-standards`);
    await press('Drywall');
    await fill('Dry reading', '9');
    await press('Save');
    await expectText('Goal 13 %');

    await admin.save(createUpsert('companies', { id: admin.company.id, percent_tolerance: 1 }));
    await phone.sync();
    await navigate(chamberPath);

    await expectText('Drywall · no reading · goal 13');
  });

  it('move the goal of every point but an overridden one when they are measured again', async () => {
    const { admin, ids, jobPath, chamberPath } = await createJob();
    await saveRow(admin, 'dry_standards', { job_id: ids.job_id, value: 9, dry_goal: 13 });
    await saveRow(admin, 'moisture_points', ids);
    await saveRow(admin, 'moisture_points', { ...ids, dry_goal: 16 });
    await launchApp(admin, `${jobPath}/dry-standards`);

    await press('Drywall');
    await fill('Dry reading', '10');
    await press('Save');
    await expectText('Goal 14 %');
    await navigate(chamberPath);

    await expectText('Drywall · no reading · goal 14');
    await expectText('Drywall · no reading · goal 16');
  });

  it('name the technician who measured again as their author', async () => {
    const { admin, ids, jobPath } = await createJob();
    await saveRow(admin, 'dry_standards', { job_id: ids.job_id, value: 9, dry_goal: 13 });
    const technician = await joinCompany(server, admin);
    const phone = await launchApp(technician, `${jobPath}/dry-standards`);

    await press('Drywall');
    await fill('Dry reading', '10');
    await press('Save');
    await expectText('Goal 14 %');

    await phone.sync();
    const { dry_standards } = await admin.pull(ids.job_id);
    expect(dry_standards.filter(({ deleted_at }) => deleted_at === null)).toMatchObject([
      { value: 10, user_id: technician.user.id },
    ]);
  });

  it("keep a teammate's value that syncs while the location is edited", async () => {
    const { admin, ids, jobPath } = await createJob();
    const id = await saveRow(admin, 'dry_standards', { job_id: ids.job_id, value: 9 });
    const phone = await launchApp(admin, `${jobPath}/dry-standards`);
    await press('Drywall');
    await fill('Where you measured (optional)', 'Hall');
    await server.advanceTime({ minutes: 1 });
    await admin.save(createUpsert('dry_standards', { id, value: 10 }));
    await phone.sync();

    await press('Save');

    await expectText('Standard 10 % · 0 points · Hall');
  });

  it('refuse a value outside the scale', async () => {
    const { admin, jobPath } = await createJob();
    await launchApp(admin, `${jobPath}/dry-standards`);
    await press('Add dry standard');
    await press('Drywall');
    await fill('Dry reading', '140');

    await press('Save');

    await expectText('Enter a number from 0 to 100');
  });
});

describe('adding points', () => {
  it('takes two taps a point once room, material and standard are entered', async () => {
    const { admin, ids, chamberPath } = await createJob();
    const { room_id, ...chamberIds } = ids;
    const hallId = await saveRow(admin, 'rooms', { ...chamberIds, name: 'Hall' });
    const phone = await launchApp(admin, chamberPath);
    await press('Add point');
    await press('Hall');
    await press('North wall');
    await press('Concrete');
    await fill('Dry standard', '140');
    await press('Save and add another');
    await expectText('Added point 1, North wall');

    await press('East wall');
    await press('Save');

    await waitForTextToDisappear('Save and add another');
    expect(screen.getAllByText('Concrete · no reading · goal 154')).toHaveLength(2);
    await phone.sync();
    const { moisture_points } = await admin.pull(ids.job_id);
    expect(moisture_points.find(({ point_number }) => point_number === 2)).toMatchObject({
      room_id: hallId,
      label: 'East wall',
      moisture_scale: 'relative',
      dry_goal: null,
    });
  });

  it('does not carry a typed dry standard to another material', async () => {
    const { admin, chamberPath } = await createJob();
    await launchApp(admin, chamberPath);
    await press('Add point');
    await press('Plywood');
    await fill('Dry standard', '11');

    await press('Drywall');

    expect(screen.getByLabelText('Dry standard')).toHaveDisplayValue('');
  });

  it('names each invalid field', async () => {
    const { admin, chamberPath } = await createJob();
    await launchApp(admin, chamberPath);
    await press('Add point');
    await fill('Dry goal', 'dry');

    await press('Save');

    await expectText('Location must not be empty.');
    await expectText('Material must not be empty.');
    await expectText('Enter a number, such as 12.5');
  });

  it('advises removing a porous material in category 3', async () => {
    const { admin, chamberPath } = await createJob({ category: 3 });
    await launchApp(admin, chamberPath);
    await press('Add point');

    await press('Carpet pad');

    await expectText('Remove it instead of drying it');
  });
});

describe('a point', () => {
  it('shows its history, goal and estimate', async () => {
    const { admin, job } = await seedReferenceJob();

    await launchApp(admin, `/jobs/${job.id}/points/${job.getPointId(11)}`);

    expect(await screen.findByLabelText('Latest: 18 %')).toBeOnTheScreen();
    expect(screen.getByLabelText('Dry goal: 14 %')).toBeOnTheScreen();
    await expectText('Estimated dry: Thu, at its current pace.');
    await expectText('25 %');
  });

  it('becomes dry when its goal is overridden with a higher one', async () => {
    const { admin, job } = await seedReferenceJob();
    await launchApp(admin, `/jobs/${job.id}/points/${job.getPointId(11)}`);

    await press('Edit point');
    await fill('Dry goal', '18');
    await press('Save');

    await expectText(/^Dry since Oct 7/);
  });

  it('leaves the dry count when it is removed, and returns when that is undone', async () => {
    const { admin, job } = await seedReferenceJob();
    await launchApp(admin, `/jobs/${job.id}/chambers/${job.getChamberId('Basement')}`);

    await press('North wall');
    await press('Mark as removed');
    await fill('What was removed (optional)', 'Cut out 2 ft');
    await press('Save removal');
    await expectText('Undo removal');
    await press('Back');
    await expectText('2 of 5 dry');

    await press('Removed today · Cut out 2 ft');
    await press('Undo removal');
    await press('Back');
    await expectText('2 of 6 dry');
  });

  it('asks about asbestos and lead only until they are checked', async () => {
    const { admin, job } = await seedReferenceJob();
    await launchApp(admin, `/jobs/${job.id}/points/${job.getPointId(7)}`);
    await press('Mark as removed');
    await press('Asbestos and lead were checked');
    await press('Save removal');
    await press('Undo removal');

    await press('Mark as removed');

    await expectText('Save removal');
    expect(screen.queryByText('Checked for asbestos and lead?')).toBeNull();
  });

  it('can be deleted while it has no readings', async () => {
    const { admin, ids, chamberPath } = await createJob();
    await saveRow(admin, 'moisture_points', ids);
    const phone = await launchApp(admin, chamberPath);
    await press('North wall');

    await press('Delete point');
    await phone.answerDialog('Delete');

    await expectText('Kitchen');
    expect(screen.queryByText('North wall')).toBeNull();
  });

  it('offers neither deletion nor another scale once it has readings', async () => {
    const { admin, job } = await seedReferenceJob();
    await launchApp(admin, `/jobs/${job.id}/points/${job.getPointId(11)}`);
    await expectText('Mark as removed');
    expect(screen.queryByText('Delete point')).toBeNull();

    await press('Edit point');

    await expectText(/^Percent\. The point’s readings use it/);
    expect(screen.queryByText('Relative (pinless)')).toBeNull();
  });
});
