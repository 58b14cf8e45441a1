import { act, screen, waitFor } from '@testing-library/react-native';
import {
  launchBesideDehumidifier,
  NO_ACTIVITY,
  trackBluetoothActivity,
} from '../../../../../test/support/equipment-control';
import { goBack, navigate, press, setSwitch } from '../../../../../test/support/interactions';
import { server } from '../../../../../test/support/server-process';

beforeAll(() => server.publishDemoFirmware());

describe('readings and controls', () => {
  it("shows the unit's air and its chamber", async () => {
    const { connectUnit } = await launchBesideDehumidifier({ temp_f: 85, rh: 27 });
    await connectUnit();

    expect(await screen.findByLabelText('Main floor · live: 48.1 GPP')).toBeOnTheScreen();
    expect(screen.getByLabelText('Dew point: 47.3 °F')).toBeOnTheScreen();
  });

  it('raises the setpoint no further than 70', async () => {
    const { unit, connectUnit } = await launchBesideDehumidifier({
      humidistat: true,
      setpoint: 68,
    });
    await connectUnit();

    await press('Raise setpoint');

    await waitFor(() => expect(unit.state.setpoint).toBe(70));
    expect(screen.getByLabelText('Raise setpoint')).toBeDisabled();
  });

  it.each([
    ['Purge', 'Purging water', { purgeCount: 1, locateCount: 0 }],
    ['Locate', 'The unit is beeping and flashing', { purgeCount: 0, locateCount: 1 }],
  ])('sends %s to the unit', async (label, expectedToast, expectedCounts) => {
    const { unit, connectUnit } = await launchBesideDehumidifier();
    await connectUnit();

    await press(label);

    expect(await screen.findByText(expectedToast)).toBeOnTheScreen();
    expect(unit).toMatchObject(expectedCounts);
  });

  it("lists the unit's alerts", async () => {
    const { connectUnit } = await launchBesideDehumidifier({ alerts: ['Pump hose blocked'] });
    await connectUnit();

    expect(screen.getByText('Pump hose blocked')).toBeOnTheScreen();
  });

  it('lists the results of diagnostics', async () => {
    const { connectUnit } = await launchBesideDehumidifier({ alerts: ['Pump hose blocked'] });
    await connectUnit();

    await press('Diagnostics');

    expect(await screen.findByText(/^1 of 5 checks failed/)).toBeOnTheScreen();
    expect(screen.getAllByText('Passed')).toHaveLength(4);
  });

  it('counts filter hours from 0 after a filter change', async () => {
    const { phone, connectUnit } = await launchBesideDehumidifier({ filter_hours: 251 });
    await connectUnit();
    expect(screen.getByText('251 of 250 hours')).toBeOnTheScreen();

    await press('Filter changed');
    await phone.answerDialog('Filter changed');

    expect(await screen.findByText('0 of 250 hours')).toBeOnTheScreen();
  });

  it('uploads a power event with source app when the user switches the unit off', async () => {
    const { admin, jobId, connectUnit } = await launchBesideDehumidifier();
    await connectUnit();

    await setSwitch('Power', false);

    await waitFor(async () => {
      const { power_events } = await admin.pull(jobId);
      expect(power_events).toMatchObject([{ power: false, source: 'app' }]);
    });
  });

  it('shows "Location off" when the location permission is denied', async () => {
    const { phone, connectUnit } = await launchBesideDehumidifier();
    phone.device.permissions.location.promptResult = 'denied';

    await connectUnit();

    expect(await screen.findByText('Location off')).toBeOnTheScreen();
  });
});

describe('connection', () => {
  it('connects when the user returns from allowing Bluetooth in Settings', async () => {
    const { phone, openControl } = await launchBesideDehumidifier();
    phone.bluetooth.isPermissionGranted = false;
    await openControl();
    await press('Open Settings');

    phone.device.setInForeground(false);
    phone.bluetooth.isPermissionGranted = true;
    phone.device.setInForeground(true);

    expect(await screen.findByText('Connected')).toBeOnTheScreen();
  });

  it('marks the readings as old and disables the controls while the connection is lost', async () => {
    const { phone, unit, connectUnit } = await launchBesideDehumidifier();
    await connectUnit();

    await act(async () => phone.bluetooth.setInRange(unit, false));

    expect(await screen.findByText('Connection lost')).toBeOnTheScreen();
    expect(screen.getByText(/last reading$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Purge')).toBeDisabled();
  });

  it('connects again on Reconnect', async () => {
    const { unit, openControl } = await launchBesideDehumidifier();
    unit.radio.statusOverride = '{}';
    await openControl();
    await screen.findByText('DH-2231 sent data the app cannot read');

    unit.radio.statusOverride = null;
    await press('Reconnect');

    expect(await screen.findByText('Connected')).toBeOnTheScreen();
  });
});

describe('firmware', () => {
  it("installs the server's release", async () => {
    const { unit, connectUnit } = await launchBesideDehumidifier();
    await connectUnit();

    await press('Install');

    expect(await screen.findByText('Firmware 2.4.0 installed')).toBeOnTheScreen();
    expect(unit.state.fw).toBe('2.4.0');
  });

  it('refuses below 30 % phone battery', async () => {
    const { phone, connectUnit } = await launchBesideDehumidifier();
    phone.device.batteryPercent = 29;
    await connectUnit();

    await press('Install');

    expect(await screen.findByText(/^Charge your phone to at least 30%/)).toBeOnTheScreen();
  });

  it('says that the unit keeps its firmware after a lost connection', async () => {
    const { unit, connectUnit } = await launchBesideDehumidifier();
    unit.radio.disconnectAtChunkIndex = 3;
    await connectUnit();

    await press('Install');

    expect(await screen.findByText(/^The connection was lost\. The unit keeps/)).toBeOnTheScreen();
  });

  it('keeps the screen awake until the user confirms leaving the install', async () => {
    const { phone, unit, connectUnit } = await launchBesideDehumidifier();
    await connectUnit();
    unit.radio.writeFault = 'no_reply';
    await press('Install');
    await screen.findByText('Installing firmware 2.4.0');
    expect(phone.device.keepAwakeTags.size).toBe(1);

    await goBack();
    await phone.answerDialog('Stop');

    await waitFor(() => expect(phone.device.keepAwakeTags.size).toBe(0));
  });
});

describe('leaving the screen', () => {
  const getBluetoothActivity = trackBluetoothActivity();

  it.each([
    ['going back while connected', true, goBack],
    ['going back while searching', false, goBack],
    ['opening another screen on top', true, () => navigate('/jobs/new')],
  ])('leaves no scan, connection or timer after %s', async (_description, isInRange, leave) => {
    const { phone, unit, openControl } = await launchBesideDehumidifier();
    unit.radio.isInRange = isInRange;
    await openControl();
    await screen.findByText(isInRange ? 'Connected' : 'Connecting');
    await waitFor(() => expect(getBluetoothActivity(phone).timerCount).toBeGreaterThan(0));

    await leave();

    await waitFor(() => expect(getBluetoothActivity(phone)).toEqual(NO_ACTIVITY));
  });
});
