import { describe, expect, it, vi } from 'vitest';
import { SimulatedBluetooth } from '../../../../dev/equipment/simulated-bluetooth';
import { SimulatedDehumidifier } from '../../../../dev/equipment/simulated-dehumidifier';
import { SimulatedRuuviTag } from '../../../../dev/equipment/simulated-sensors';
import {
  advanceTime,
  installFakeTimers,
  NO_ACTIVITY,
  startReader,
} from '../../../../test/support/bluetooth';

installFakeTimers();

function createSite(unitCount = 1, connectionLatencyMs = 600) {
  const units = Array.from(
    { length: unitCount },
    (_, index) => new SimulatedDehumidifier(`DH-${index + 1}`),
  );
  return { unit: units[0]!, bluetooth: new SimulatedBluetooth(units, { connectionLatencyMs }) };
}

describe('NearbyUnitReader', () => {
  it('reads a unit without waiting for a notification', async () => {
    const { getState } = startReader(createSite().bluetooth);

    await advanceTime(2_000);

    expect(getState().units.get('DH-1')).toMatchObject({
      status: { temp_f: 85, rh: 27, running: true },
      info: { model: 'LGR 80', capacity_ppd: 80 },
      capturedAt: '2026-10-07T14:30:01.190Z',
    });
  });

  it('reads 12 units over at most 3 connections', async () => {
    const { bluetooth } = createSite(12, 1_500);
    const { getState } = startReader(bluetooth);

    await advanceTime(15_000);

    expect(getState().units.size).toBe(12);
    expect(bluetooth.peakConnectionCount).toBe(3);
  });

  it('reads a RuuviTag without a connection', async () => {
    const tag = new SimulatedRuuviTag('CB:B8:33:4C:88:4F', { temp_f: 75.7, rh: 53.5 });
    const bluetooth = new SimulatedBluetooth([tag]);
    const { getState } = startReader(bluetooth);

    await advanceTime(1_000);

    expect(getState().units.get(tag.serial)?.status).toMatchObject({ temp_f: 75.7, rh: 53.5 });
    expect(bluetooth.peakConnectionCount).toBe(0);
  });

  it('does not connect to a unit that the caller declines', async () => {
    const { bluetooth } = createSite();
    startReader(bluetooth, { shouldRead: () => false });

    await advanceTime(5_000);

    expect(bluetooth.peakConnectionCount).toBe(0);
  });

  it('reads a unit once per refresh interval', async () => {
    const { onContact } = startReader(createSite().bluetooth);

    await advanceTime(130_000);

    expect(onContact).toHaveBeenCalledTimes(3);
  });

  it('emits no state for a repeated advertisement', async () => {
    const { onChange } = startReader(createSite().bluetooth);
    await advanceTime(2_000);
    onChange.mockClear();

    await advanceTime(10_000);

    expect(onChange).not.toHaveBeenCalled();
  });

  it('reports a signal that becomes strong', async () => {
    const { bluetooth, unit } = createSite();
    unit.radio.rssi = -90;
    const { getState } = startReader(bluetooth);
    await advanceTime(2_000);

    unit.radio.rssi = -60;
    await advanceTime(3_000);

    expect(getState().units.get('DH-1')?.hasStrongSignal).toBe(true);
  });

  it('drops a status that is 2 minutes old', async () => {
    const { bluetooth, unit } = createSite();
    const { getState } = startReader(bluetooth);
    await advanceTime(2_000);

    bluetooth.setInRange(unit, false);
    await advanceTime(120_000);

    expect(getState().units.size).toBe(0);
  });

  it('retries a unit after a malformed status', async () => {
    const { bluetooth, unit } = createSite();
    unit.radio.statusOverride = '{"temp_f":';
    const { getState } = startReader(bluetooth);
    await advanceTime(2_000);
    expect(getState().units.size).toBe(0);

    unit.radio.statusOverride = null;
    await advanceTime(4_000);

    expect(getState().units.size).toBe(1);
  });

  it('reads the other units when three connections hang', async () => {
    const { bluetooth } = createSite(4);
    const connectToDevice = vi.spyOn(bluetooth, 'connectToDevice');
    for (let index = 0; index < 3; index += 1) {
      connectToDevice.mockReturnValueOnce(new Promise(() => {}));
    }
    const { getState } = startReader(bluetooth);

    await advanceTime(8_000);

    expect([...getState().units.keys()]).toEqual(['DH-4']);
  });

  it('ends the search after 15 s', async () => {
    const { getState } = startReader(createSite().bluetooth);

    await advanceTime(14_999);
    expect(getState().isSearching).toBe(true);
    await advanceTime(1);
    expect(getState().isSearching).toBe(false);
  });

  it('keeps searching while a sighted unit awaits its first read', async () => {
    const { getState } = startReader(createSite(40, 1_500).bluetooth);

    await advanceTime(16_000);

    expect(getState().isSearching).toBe(true);
  });

  it.each([0, 700, 2_050, 20_000])('leaves nothing running when stopped at %i ms', async (ms) => {
    const { bluetooth } = createSite(12, 1_500);
    const { reader } = startReader(bluetooth);
    await advanceTime(ms);

    reader.stop();
    await advanceTime(0);

    expect(bluetooth.getActivity()).toEqual(NO_ACTIVITY);
    expect(vi.getTimerCount()).toBe(0);
  });
});
