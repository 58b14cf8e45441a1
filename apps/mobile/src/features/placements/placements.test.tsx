import { screen } from '@testing-library/react-native';
import { SimulatedDehumidifier } from '../../../../../dev/equipment/simulated-dehumidifier';
import { createUpsert, joinCompany } from '../../../../../test/support/api-client';
import {
  fill,
  navigate,
  pickDate,
  press,
  scanBarcode,
} from '../../../../../test/support/interactions';
import { saveJob, saveRow } from '../../../../../test/support/job-operations';
import { openEquipmentStep } from '../../../../../test/support/job-setup';
import { pullPlacements } from '../../../../../test/support/placements';
import { createCompany, launchApp } from '../../../../../test/support/render-app';
import { server } from '../../../../../test/support/server-process';

const AIR_MOVER = { type: 'air_mover', smart: false };

/** A company with one job, whose only chamber is "Main floor". Units are placed on Oct 5, 10 AM. */
async function createSite(jobValues = {}) {
  const admin = await createCompany();
  const job = await saveJob(admin, jobValues);
  const addUnit = (serial: string, values: object = AIR_MOVER) =>
    saveRow(admin, 'equipment', { serial, ...values });
  const placeUnit = async (serial: string, values?: object, site = job) =>
    saveRow(admin, 'placements', { ...site, equipment_id: await addUnit(serial, values) });
  const launchAtPath = (path: string) => launchApp(admin, `/jobs/${job.job_id}${path}`);
  return { admin, job, addUnit, placeUnit, launchAtPath };
}

async function confirmPlacement() {
  await press(/^Next with/);
  await press(/^Place \d+ units?$/);
  await screen.findByText(/placed in/);
}

describe('placing equipment', () => {
  it('places picked units in the chosen chamber and room', async () => {
    const { admin, job, addUnit, launchAtPath } = await createSite();
    const chamber_id = await saveRow(admin, 'chambers', { job_id: job.job_id, name: 'Basement' });
    const room_id = await saveRow(admin, 'rooms', { job_id: job.job_id, chamber_id });
    await Promise.all([addUnit('AM-101'), addUnit('AM-102'), addUnit('AM-103')]);
    const phone = await launchAtPath('/place-equipment');

    await press('Pick from inventory');
    await press('AM-101');
    await press('AM-103');
    await press('Done · 2 units');
    await press('Next with 2 units');
    await press('Basement');
    await press('Kitchen');
    await press('Place 2 units');

    await screen.findByText('2 units placed in Basement');
    expect(await pullPlacements(phone, admin)).toMatchObject([
      { serial: 'AM-101', chamber_id, room_id },
      { serial: 'AM-103', chamber_id, room_id },
    ]);
  });

  it('bills each untracked unit of a quantity', async () => {
    const { launchAtPath } = await createSite();
    await launchAtPath('?tab=equipment');

    await press('Place equipment');
    await press('Add untracked');
    await fill('Quantity', '3');
    await press('Add');
    await confirmPlacement();

    expect(await screen.findByText('DRY · 3 × 1 day')).toBeOnTheScreen();
  });

  it('numbers untracked units as the report does', async () => {
    const { admin, job, launchAtPath } = await createSite();
    const placement = { ...job, equipment_type: 'air_mover' };
    await saveRow(admin, 'placements', { ...placement, untracked_unit_id: crypto.randomUUID() });
    await saveRow(admin, 'placements', { ...placement, untracked_unit_id: crypto.randomUUID() });

    await launchAtPath('?tab=equipment');

    const [first, second] = await screen.findAllByText(/^Untracked/);
    expect(first).toHaveTextContent('Untracked air mover 1');
    expect(second).toHaveTextContent('Untracked air mover 2');
  });

  it('asks for the capacity of an untracked dehumidifier', async () => {
    const { launchAtPath } = await createSite();
    await launchAtPath('/place-equipment');

    await press('Add untracked');
    await press('Dehumidifier');
    await press('Add');

    expect(await screen.findByText(/^Enter the capacity/)).toBeOnTheScreen();
  });

  it('clips a tag to a dehumidifier that is placed with it', async () => {
    const { admin, addUnit, launchAtPath } = await createSite();
    await addUnit('TG-1', { type: 'tag_sensor' });
    await addUnit('DH-1', { smart: false });
    const phone = await launchAtPath('/place-equipment');

    await press('Scan a label');
    await scanBarcode('TG-1');
    await scanBarcode(' dh-1\n');
    await press('Done · 2 units');
    await press('Next with 2 units');
    await press('TG-1 reads');
    await press('Clipped to DH-1');
    await press('Place 2 units');

    await screen.findByText(/placed in/);
    const [dehumidifier, tag] = await pullPlacements(phone, admin);
    expect(tag).toMatchObject({ serial: 'TG-1', host_placement_id: dehumidifier.id });
  });

  it('advises cleaning before air movers go into category 2 water', async () => {
    const { launchAtPath } = await createSite({ category: 2 });
    await launchAtPath('/place-equipment');

    await press('Add untracked');
    await press('Add');
    await press('Next with 1 unit');

    expect(await screen.findByText('Clean first')).toBeOnTheScreen();
    expect(screen.getByLabelText('Place 1 unit')).toBeEnabled();
  });

  it('replaces a suggested unit with a scanned one', async () => {
    const { admin, job, addUnit, launchAtPath } = await createSite();
    await saveRow(admin, 'rooms', job);
    await addUnit('DH-1', { smart: false, capacity_ppd: 70 });
    await Promise.all(['AM-1', 'AM-2', 'AM-3', 'AM-4'].map((serial) => addUnit(serial)));
    const phone = await launchAtPath('/place-equipment?pintsPerDay=19.2&airMoverCount=2');
    await screen.findByText('Suggested 3');

    await press('Scan a label');
    await scanBarcode('AM-4');
    await press('Done · 3 units');
    await confirmPlacement();

    const placements = await pullPlacements(phone, admin);
    expect(placements.map(({ serial }) => serial).sort()).toEqual(['AM-1', 'AM-4', 'DH-1']);
  });
});

describe('scanning a label', () => {
  it('names a code that is not in the inventory', async () => {
    const { launchAtPath } = await createSite();
    await launchAtPath('/place-equipment');

    await press('Scan a label');
    await scanBarcode('ZZ-9');

    expect(await screen.findByText('“ZZ-9” is not in the inventory')).toBeOnTheScreen();
  });

  it('offers Settings when the camera is denied', async () => {
    const { launchAtPath } = await createSite();
    const phone = await launchAtPath('/place-equipment');
    phone.device.permissions.camera.promptResult = 'denied';

    await press('Scan a label');
    await press('Open Settings');

    expect(phone.calls.settingsOpenCount).toBe(1);
  });

  it.each([
    ['online', true],
    ['offline', false],
  ])(
    'takes a unit from another job %s, which then says when its days ended',
    async (_name, isOnline) => {
      const { admin, placeUnit, launchAtPath } = await createSite();
      const otherJob = await saveJob(admin, { name: 'Oak Avenue' });
      await placeUnit('AM-101', AIR_MOVER, otherJob);
      const phone = await launchAtPath('/place-equipment');
      phone.setOnline(isOnline);

      await press('Scan a label');
      await scanBarcode('AM-101');
      await press('Take it');
      await press('Done · 1 unit');
      await confirmPlacement();
      await phone.sync();
      await navigate(`/jobs/${otherJob.job_id}?tab=equipment`);

      expect(
        await screen.findByText(/^Its days end Oct 7.*placed somewhere else/),
      ).toBeOnTheScreen();
    },
  );
});

describe('a placed unit', () => {
  it('keeps one count of days across a move', async () => {
    const { admin, job, placeUnit, launchAtPath } = await createSite();
    await saveRow(admin, 'chambers', { job_id: job.job_id, name: 'Basement' });
    await placeUnit('AM-101');
    await launchAtPath('?tab=equipment');

    await press('AM-101');
    await press('Move');
    await press('Basement');
    await press('Move 1 unit');

    await screen.findByText('1 unit moved to Basement');
    expect(await screen.findByText('DRY · 1 × 2 days')).toBeOnTheScreen();
  });

  it('binds a moisture sensor to a point without ending its placement', async () => {
    const { admin, job, placeUnit, launchAtPath } = await createSite();
    const moisture_point_id = await saveRow(admin, 'moisture_points', job);
    const id = await placeUnit('MS-1', { type: 'moisture_sensor' });
    const phone = await launchAtPath(`/placements/${id}`);

    await press('Choose a point');
    await press('MS-1 reads');
    await press('Point 1, North wall');
    await press('Save');

    await screen.findByText('Saved');
    expect(await pullPlacements(phone, admin)).toMatchObject([{ id, moisture_point_id }]);
  });

  it('is picked up at the last visit unless another time is chosen', async () => {
    const { admin, job, placeUnit, launchAtPath } = await createSite();
    await placeUnit('AM-101');
    await saveRow(admin, 'visits', { job_id: job.job_id, visited_at: '2026-10-06T16:00:00Z' });
    const phone = await launchAtPath('/pick-up');

    await press('Pick up 1 unit');

    await screen.findByText('1 unit picked up');
    expect(await pullPlacements(phone, admin)).toMatchObject([
      { removed_at: '2026-10-06T16:00:00.000Z' },
    ]);
  });

  it('cannot be picked up before it was placed', async () => {
    const { placeUnit, launchAtPath } = await createSite();
    await placeUnit('AM-101');
    await launchAtPath('/pick-up');

    await press('Another time');
    await press(/^Picked up:/);
    await pickDate('2026-10-04T15:00:00Z');

    expect(await screen.findByText(/^Pick a time after Oct 5, 10:00 AM/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Pick up 1 unit')).toBeDisabled();
  });

  it('keeps the original time and the reason of an edit', async () => {
    const { admin, job, placeUnit, launchAtPath } = await createSite();
    const phone = await launchAtPath(`/placements/${await placeUnit('AM-101')}`);

    await press('Edit times');
    await press(/^Placed:/);
    await pickDate('2026-10-04T15:00:00Z');
    await press('Entered late');
    await press('Save times');

    await screen.findByText('Times saved');
    await phone.sync();
    expect((await admin.pull(job.job_id)).placement_edits).toMatchObject([
      {
        previous_placed_at: '2026-10-05T15:00:00.000Z',
        placed_at: '2026-10-04T15:00:00.000Z',
        reason: 'Entered late',
      },
    ]);
  });

  it("keeps a teammate's pickup that syncs while the start is being edited", async () => {
    const { admin, placeUnit, launchAtPath } = await createSite();
    const id = await placeUnit('AM-101');
    const phone = await launchAtPath(`/placements/${id}`);
    const removed_at = '2026-10-06T15:00:00.000Z';
    await press('Edit times');
    await admin.save(createUpsert('placements', { id, removed_at }));
    await phone.sync();

    await press(/^Placed:/);
    await pickDate('2026-10-04T15:00:00Z');
    await press('Entered late');
    await press('Save times');

    await screen.findByText('Times saved');
    expect(await pullPlacements(phone, admin)).toMatchObject([{ removed_at }]);
  });

  it('marks a tag whose dehumidifier was picked up as having no point', async () => {
    const { admin, job, addUnit, placeUnit, launchAtPath } = await createSite();
    const host_placement_id = await placeUnit('DH-1', { smart: false });
    const equipment_id = await addUnit('TG-1', { type: 'tag_sensor' });
    await saveRow(admin, 'placements', {
      ...job,
      equipment_id,
      host_placement_id,
      point: 'outlet',
    });
    await launchAtPath('?tab=equipment');

    await press('Pick up');
    await press('TG-1');
    await press('Pick up 1 unit');

    expect(await screen.findByText('No point')).toBeOnTheScreen();
  });

  it('is deleted when its placement is undone', async () => {
    const { admin, placeUnit, launchAtPath } = await createSite();
    const phone = await launchAtPath(`/placements/${await placeUnit('AM-101')}`);

    await press('Undo placement');
    await phone.answerDialog('Undo');

    await screen.findByText('Placement undone');
    expect(await pullPlacements(phone, admin)).toEqual([]);
  });
});

describe('two phones offline', () => {
  /** Each phone creates a job with the same nearby unit, an hour apart. The later syncs first. */
  async function placeUnitFromTwoPhones(admin) {
    const phones = [];
    const users = [await joinCompany(server, admin), await joinCompany(server, admin)];
    for (const [index, user] of users.entries()) {
      const phone = await launchApp(user);
      phone.setOnline(false);
      phone.bluetooth.units.push(new SimulatedDehumidifier('DH-2231'));
      await openEquipmentStep(`Job ${index + 1}`);
      await press('Create job with 1 unit');
      await screen.findByText('Directions');
      await phone.kill();
      await server.advanceTime({ hours: 1 });
      phones.push(phone);
    }
    for (const phone of phones.reverse()) {
      phone.setOnline(true);
      await phone.launch();
      await phone.sync();
    }
    return pullPlacements(phones[1], admin);
  }

  it('ends the earlier placement of one unit when the later one starts', async () => {
    const admin = await createCompany();
    await saveRow(admin, 'equipment', { serial: 'DH-2231' });

    const [earlier, later] = await placeUnitFromTwoPhones(admin);

    expect(earlier).toMatchObject({ jobName: 'Job 1', effective_removed_at: later.placed_at });
    expect(later).toMatchObject({ jobName: 'Job 2', effective_removed_at: null });
  });

  it('registers a new unit once', async () => {
    const admin = await createCompany();

    const placements = await placeUnitFromTwoPhones(admin);

    expect(placements).toMatchObject([{ serial: 'DH-2231' }, { serial: 'DH-2231' }]);
    expect((await admin.pull()).equipment).toHaveLength(1);
  });
});
