import { screen } from '@testing-library/react-native';
import { FAKE_VIEWS } from '../../../../../test/support/fake-views';
import { joinCompany } from '../../../../../test/support/api-client';
import {
  fill,
  navigate,
  press,
  scanBarcode,
  waitForTextToDisappear,
} from '../../../../../test/support/interactions';
import { saveJob, saveRow } from '../../../../../test/support/job-operations';
import { createCompany, createPhone, launchApp } from '../../../../../test/support/render-app';
import { server } from '../../../../../test/support/server-process';

const WAREHOUSE = { last_lat: 41.2196, last_lng: -96.0325 };

async function createCompanyWithUnit(values = {}) {
  const admin = await createCompany();
  const equipmentId = await saveRow(admin, 'equipment', { serial: 'DH-2231', ...values });
  return { admin, equipmentId, unitPath: `/equipment/${equipmentId}` };
}

describe('Inventory', () => {
  it('adds a numbered range', async () => {
    const admin = await createCompany();
    const phone = await launchApp(admin, '/inventory');

    await press('Add your first units');
    await press('Numbered range');
    await fill('First serial', 'am-101');
    await fill('Last serial', 'AM-140');
    await press('Add 40 units');

    expect(await screen.findByText('40 of 40 units available')).toBeOnTheScreen();
    await phone.sync();
    expect((await admin.pull()).equipment).toHaveLength(40);
  });

  it('says that a serial is already in the inventory', async () => {
    const { admin } = await createCompanyWithUnit();
    await launchApp(admin, '/inventory/new');

    await fill('Serial', ' dh-2231');
    await press('Add to inventory');

    expect(await screen.findByText('DH-2231 is already in the inventory.')).toBeOnTheScreen();
  });

  it('narrows the list to the search', async () => {
    const { admin } = await createCompanyWithUnit();
    await saveRow(admin, 'equipment', { serial: 'AM-101', type: 'air_mover' });
    await launchApp(admin, '/inventory');
    await screen.findByText('DH-2231');

    await fill('Serial, model or job', 'am101');

    await waitForTextToDisappear('DH-2231');
    expect(screen.getByText('AM-101')).toBeOnTheScreen();
  });

  it('opens the unit whose label is scanned', async () => {
    const { admin } = await createCompanyWithUnit();
    await launchApp(admin, '/inventory');

    await press('Find by label');
    await scanBarcode('DH-2231');

    expect(await screen.findByText('Equipment Control')).toBeOnTheScreen();
  });

  it('drops the capacity of a unit whose new type has none', async () => {
    const { admin, equipmentId, unitPath } = await createCompanyWithUnit({ capacity_ppd: 80 });
    const phone = await launchApp(admin, `${unitPath}/edit`);

    await press('Heater');
    await press('Save');

    await screen.findByText('Saved');
    await phone.sync();
    expect(await admin.pullRow('equipment', equipmentId)).toMatchObject({
      type: 'heater',
      capacity_ppd: null,
    });
  });

  it('retires a unit and restores it', async () => {
    const { admin, unitPath } = await createCompanyWithUnit();
    const phone = await launchApp(admin, unitPath);

    await press('Unit actions');
    await press('Retire unit');
    await phone.answerDialog('Retire');
    await screen.findByText('Retired');
    await press('Unit actions');
    await press('Restore unit');

    expect(await screen.findByText('Available')).toBeOnTheScreen();
  });

  it("lists a closed job that the phone never pulled in a unit's history", async () => {
    const { admin, equipmentId, unitPath } = await createCompanyWithUnit();
    const job = await saveJob(admin, { completed_at: '2026-10-06T15:00:00Z' });
    await saveRow(admin, 'placements', { ...job, equipment_id: equipmentId });

    await launchApp(admin, unitPath);

    expect(await screen.findByRole('button', { name: 'Miller residence' })).toHaveTextContent(
      /1 day$/,
    );
  });

  it('says that the history may lack older jobs while offline', async () => {
    const { admin, unitPath } = await createCompanyWithUnit();
    const phone = await launchApp(admin);
    phone.setOnline(false);

    await navigate(unitPath);

    expect(await screen.findByText(/^Older jobs may be missing/)).toBeOnTheScreen();
  });

  it('shows a technician no form to edit a unit', async () => {
    const { admin, unitPath } = await createCompanyWithUnit();

    await launchApp(await joinCompany(server, admin), `${unitPath}/edit`);

    expect(await screen.findByText('Only admins can change this')).toBeOnTheScreen();
  });

  it('has the server refuse an offline edit by an admin who became a technician', async () => {
    const { admin, equipmentId, unitPath } = await createCompanyWithUnit({ model: 'LGR 80' });
    const member = await joinCompany(server, admin);
    const setRole = (role) =>
      admin.request('PUT', `/team/members/${member.user.id}/role`, { role });
    await setRole('admin');
    const phone = await launchApp(member, `${unitPath}/edit`);
    phone.setOnline(false);
    await fill('Model', 'Changed model');
    await press('Save');
    await screen.findByText('Saved');

    await setRole('tech');
    phone.setOnline(true);
    await phone.sync();
    await navigate('/company/sync-issues');

    expect(await screen.findByText(/Only an admin can do this/)).toBeOnTheScreen();
    expect(await admin.pullRow('equipment', equipmentId)).toMatchObject({ model: 'LGR 80' });
  });
});

describe('locations', () => {
  it("pins a unit's last known location", async () => {
    const { admin, unitPath } = await createCompanyWithUnit(WAREHOUSE);

    await launchApp(admin, unitPath);

    expect((await screen.findByTestId('map')).props.pins).toMatchObject([
      { lat: 41.2196, lng: -96.0325 },
    ]);
  });

  it('shows coordinates as text on the Map tab when there is no map', async () => {
    const { admin } = await createCompanyWithUnit(WAREHOUSE);
    await createPhone({ views: { ...FAKE_VIEWS, Map: null } }).launch({
      user: admin,
      path: '/map',
    });

    await press('Units');

    expect(await screen.findByText('41.2196, -96.0325')).toBeOnTheScreen();
  });

  it('shows "Location off" while the permission is denied', async () => {
    const { admin } = await createCompanyWithUnit(WAREHOUSE);
    const phone = await launchApp(admin, '/map');
    phone.device.permissions.location.status = 'denied';

    await press('Units');

    expect(await screen.findByText('Location off')).toBeOnTheScreen();
  });

  it("says that a job's pin is approximate", async () => {
    const admin = await createCompany();
    await saveJob(admin, { lat: 41.26, lng: -95.93, location_precision: 'postal_code' });

    await launchApp(admin, '/map');

    expect(await screen.findByText(/^Approximate/)).toBeOnTheScreen();
  });

  it('narrows the list to the pressed pin', async () => {
    const admin = await createCompany();
    await saveJob(admin, { name: 'Elm Street', lat: 41.26, lng: -95.93 });
    await saveJob(admin, { name: 'Oak Avenue', lat: 41.3, lng: -96.1 });
    await launchApp(admin, '/map');

    await press('Elm Street');

    await screen.findByText('At this pin');
    expect(screen.queryByText('Oak Avenue')).toBeNull();
  });
});
