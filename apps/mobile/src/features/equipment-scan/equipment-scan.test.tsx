import { act, screen, waitFor } from '@testing-library/react-native';
import { SimulatedDehumidifier } from '../../../../../dev/equipment/simulated-dehumidifier';
import { SimulatedRuuviTag } from '../../../../../dev/equipment/simulated-sensors';
import {
  launchBesideDehumidifier,
  NO_ACTIVITY,
  trackBluetoothActivity,
} from '../../../../../test/support/equipment-control';
import { fill, goBack, navigate, press } from '../../../../../test/support/interactions';
import { createCompany, launchApp } from '../../../../../test/support/render-app';

const getBluetoothActivity = trackBluetoothActivity();

async function openJobSetup() {
  const phone = await launchApp(await createCompany(), '/jobs/new');
  phone.bluetooth.units.push(new SimulatedDehumidifier('DH-2240'));
  await fill('Job name', 'Elm Street');
  return phone;
}

describe('the scan in Job Setup', () => {
  it('counts down the seconds left', async () => {
    await openJobSetup();

    await press('Next: equipment');

    expect(await screen.findByText(/ · 1[0-4] s left$/)).toBeOnTheScreen();
  });

  it('offers an unknown RuuviTag unticked', async () => {
    const phone = await openJobSetup();
    phone.bluetooth.units.push(new SimulatedRuuviTag('CB:B8:33:4C:88:4F', { temp_f: 72, rh: 45 }));

    await press('Next: equipment');

    expect(await screen.findByRole('checkbox', { name: /CB:B8:33:4C:88:4F/ })).not.toBeChecked();
  });

  it('finds equipment once Bluetooth is switched on', async () => {
    const phone = await openJobSetup();
    phone.bluetooth.setAdapterState('PoweredOff');
    await press('Next: equipment');
    await screen.findByText('Bluetooth off — add equipment manually');

    await act(async () => phone.bluetooth.setAdapterState('PoweredOn'));

    expect(await screen.findByRole('checkbox', { name: /DH-2240/ })).toBeChecked();
  });

  it('scans only while the app is in the foreground', async () => {
    const phone = await openJobSetup();
    await press('Next: equipment');
    await waitFor(() => expect(phone.bluetooth.getActivity().isScanning).toBe(true));

    await act(async () => phone.device.setInForeground(false));
    expect(phone.bluetooth.getActivity().isScanning).toBe(false);

    await act(async () => phone.device.setInForeground(true));
    await waitFor(() => expect(phone.bluetooth.getActivity().isScanning).toBe(true));
  });

  it('leaves no scan, connection or timer when the job is saved during a connection', async () => {
    const phone = await openJobSetup();
    phone.bluetooth.options.connectionLatencyMs = 60_000;
    await press('Next: equipment');
    await waitFor(() => expect(phone.bluetooth.getActivity().connectionCount).toBe(1));

    await press('Create job');

    await waitFor(() => expect(getBluetoothActivity(phone)).toEqual(NO_ACTIVITY));
  });
});

describe('auto readings on a visit', () => {
  it('leaves no scan, connection or timer when the visit is left', async () => {
    const { phone, jobId } = await launchBesideDehumidifier();
    phone.bluetooth.options.connectionLatencyMs = 60_000;
    await navigate(`/jobs/${jobId}/visit`);
    await waitFor(() => expect(phone.bluetooth.getActivity().connectionCount).toBe(1));

    await goBack();

    await waitFor(() => expect(getBluetoothActivity(phone)).toEqual(NO_ACTIVITY));
  });
});
