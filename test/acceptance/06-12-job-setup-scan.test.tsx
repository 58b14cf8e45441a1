import { screen } from '@testing-library/react-native';
import { SimulatedDehumidifier } from '../../dev/equipment/simulated-dehumidifier';
import { goBack, press } from '../support/interactions';
import { saveJob, saveRow } from '../support/job-operations';
import { openEquipmentStep } from '../support/job-setup';
import { pullPlacements } from '../support/placements';
import { createCompany, launchApp } from '../support/render-app';

describe('acceptance check 6: auto-select', () => {
  it('pre-ticks a running dehumidifier and places it on the new job', async () => {
    const admin = await createCompany();
    const phone = await launchApp(admin);
    phone.bluetooth.units.push(new SimulatedDehumidifier('DH-2231'));

    await openEquipmentStep();

    expect(await screen.findByRole('checkbox', { name: /DH-2231/ })).toBeChecked();
    await press('Create job with 1 unit');
    await screen.findByText('Directions');
    expect(await pullPlacements(phone, admin)).toMatchObject([
      { serial: 'DH-2231', jobName: 'Elm Street', equipment_type: 'dehumidifier' },
    ]);
  });

  it('leaves out a unit that is placed on another open job', async () => {
    const admin = await createCompany();
    const equipment_id = await saveRow(admin, 'equipment', { serial: 'DH-2231' });
    await saveRow(admin, 'placements', { ...(await saveJob(admin)), equipment_id });
    const phone = await launchApp(admin);
    phone.bluetooth.units.push(
      new SimulatedDehumidifier('DH-2231'),
      new SimulatedDehumidifier('DH-2240'),
    );

    await openEquipmentStep();

    expect(await screen.findByText('DH-2240')).toBeOnTheScreen();
    expect(screen.queryByText('DH-2231')).toBeNull();
  });

  it('keeps an unticked unit off the job after a return to step 1', async () => {
    const phone = await launchApp(await createCompany());
    phone.bluetooth.units.push(new SimulatedDehumidifier('DH-2231'));
    await openEquipmentStep();
    await press('DH-2231');

    await goBack();
    await press('Next: equipment');

    expect(await screen.findByRole('checkbox', { name: /DH-2231/ })).not.toBeChecked();
  });
});

describe('acceptance check 12: Bluetooth permission denied', () => {
  it('shows the manual message and still saves the job', async () => {
    const admin = await createCompany();
    const phone = await launchApp(admin);
    phone.bluetooth.isPermissionGranted = false;

    await openEquipmentStep();

    expect(await screen.findByText('Bluetooth off — add equipment manually')).toBeOnTheScreen();
    await press('Create job');
    await screen.findByText('Directions');
    await phone.sync();
    expect((await admin.pull()).jobs).toMatchObject([{ name: 'Elm Street' }]);
  });
});
