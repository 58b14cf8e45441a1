import { screen, waitFor } from '@testing-library/react-native';
import { getSwitchValue, launchBesideDehumidifier } from '../support/equipment-control';
import { setSwitch } from '../support/interactions';

describe('acceptance check 7: quiet mode', () => {
  it("flips the unit's reported state within 3 s", async () => {
    const { unit, connectUnit } = await launchBesideDehumidifier();
    await connectUnit();

    await setSwitch('Quiet mode', true);

    await waitFor(() => expect(unit.getStatus()).toMatchObject({ quiet: true }), {
      timeout: 3_000,
    });
    expect(getSwitchValue('Quiet mode')).toBe(true);
  });

  it('shows an error toast and reverts the toggle after a failed write', async () => {
    const { phone, unit, connectUnit } = await launchBesideDehumidifier();
    await connectUnit();
    let failWrite = (): void => {};
    jest
      .spyOn(phone.bluetooth, 'writeCharacteristicWithResponseForDevice')
      .mockReturnValue(
        new Promise((_resolve, reject) => (failWrite = () => reject(new Error('GATT error 133')))),
      );
    await setSwitch('Quiet mode', true);
    expect(getSwitchValue('Quiet mode')).toBe(true);

    failWrite();

    expect(await screen.findByText('Could not change quiet mode')).toBeOnTheScreen();
    await waitFor(() => expect(getSwitchValue('Quiet mode')).toBe(false));
    expect(unit.state.quiet).toBe(false);
  });
});
