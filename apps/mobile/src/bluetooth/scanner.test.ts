import { describe, expect, it, vi } from 'vitest';
import { SimulatedBluetooth } from '../../../../dev/equipment/simulated-bluetooth';
import { SimulatedDehumidifier } from '../../../../dev/equipment/simulated-dehumidifier';
import { advanceTime, installFakeTimers, NO_ACTIVITY } from '../../../../test/support/bluetooth';
import { Scanner } from './scanner';

installFakeTimers();

function createScanner() {
  const bluetooth = new SimulatedBluetooth([new SimulatedDehumidifier('DH-2231')]);
  return { bluetooth, scanner: new Scanner(bluetooth) };
}

async function addSubscriber(scanner: Scanner) {
  const listener = { onStateChange: vi.fn(), onSighting: vi.fn() };
  const unsubscribe = scanner.subscribe(listener);
  await advanceTime(600);
  return { ...listener, unsubscribe };
}

describe('Scanner', () => {
  it('shares one scan between subscribers', async () => {
    const { bluetooth, scanner } = createScanner();
    await addSubscriber(scanner);

    const { onSighting } = await addSubscriber(scanner);

    expect(onSighting).toHaveBeenCalledWith(expect.objectContaining({ serial: 'DH-2231' }));
    expect(bluetooth.scanStartCount).toBe(1);
  });

  it('keeps scanning until the last subscriber leaves', async () => {
    const { bluetooth, scanner } = createScanner();
    const first = await addSubscriber(scanner);
    const second = await addSubscriber(scanner);

    first.unsubscribe();
    expect(bluetooth.getActivity().isScanning).toBe(true);
    second.unsubscribe();
    expect(bluetooth.getActivity()).toEqual(NO_ACTIVITY);
  });

  it('starts nothing when the subscriber leaves during the permission prompt', async () => {
    const { bluetooth, scanner } = createScanner();

    scanner.subscribe({ onStateChange: vi.fn(), onSighting: vi.fn() })();
    await advanceTime(1_000);

    expect(bluetooth.getActivity()).toEqual(NO_ACTIVITY);
  });

  it.each([
    ['PoweredOff', 'off'],
    ['Unauthorized', 'denied'],
    ['Unsupported', 'unsupported'],
    ['Unknown', 'starting'],
  ] as const)('reports the adapter state %s as %s', async (adapterState, expectedState) => {
    const { bluetooth, scanner } = createScanner();
    bluetooth.setAdapterState(adapterState);

    const { onStateChange } = await addSubscriber(scanner);

    expect(onStateChange).toHaveBeenLastCalledWith(expectedState);
  });

  it('scans again when the adapter is switched back on', async () => {
    const { bluetooth, scanner } = createScanner();
    await addSubscriber(scanner);

    bluetooth.setAdapterState('PoweredOff');
    bluetooth.setAdapterState('PoweredOn');

    expect(bluetooth.getActivity().isScanning).toBe(true);
  });

  it('reports a denied permission', async () => {
    const { bluetooth, scanner } = createScanner();
    bluetooth.isPermissionGranted = false;

    const { onStateChange } = await addSubscriber(scanner);

    expect(onStateChange).toHaveBeenLastCalledWith('denied');
  });

  it('picks up a permission granted in Settings without a second prompt', async () => {
    const { bluetooth, scanner } = createScanner();
    const requestPermission = vi.spyOn(bluetooth, 'requestPermission');
    bluetooth.isPermissionGranted = false;
    const { onStateChange } = await addSubscriber(scanner);

    bluetooth.isPermissionGranted = true;
    scanner.retryScan();
    await advanceTime(0);

    expect(onStateChange).toHaveBeenLastCalledWith('scanning');
    expect(requestPermission).toHaveBeenCalledOnce();
  });

  it('delays a sixth scan start until 30 s after the first', async () => {
    const { bluetooth, scanner } = createScanner();
    for (let index = 0; index < 5; index += 1) (await addSubscriber(scanner)).unsubscribe();

    await addSubscriber(scanner);
    await advanceTime(26_000);
    expect(bluetooth.scanStartCount).toBe(5);
    await advanceTime(500);
    expect(bluetooth.scanStartCount).toBe(6);
  });
});
