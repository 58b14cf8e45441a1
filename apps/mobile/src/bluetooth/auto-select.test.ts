import { describe, expect, it } from 'vitest';
import { SimulatedBluetooth } from '../../../../dev/equipment/simulated-bluetooth';
import { SimulatedDehumidifier } from '../../../../dev/equipment/simulated-dehumidifier';
import {
  SimulatedMoistureSensor,
  SimulatedRuuviTag,
  SimulatedTagSensor,
} from '../../../../dev/equipment/simulated-sensors';
import type { SimulatedUnit } from '../../../../dev/equipment/simulated-unit';
import { advanceTime, installFakeTimers, startReader } from '../../../../test/support/bluetooth';
import { getOffer, type InventoryState } from './auto-select';
import { getMedianRssi } from './signal-strength';

const AIR = { temp_f: 72, rh: 45 };

installFakeTimers();

async function scanForOffer(unit: SimulatedUnit, inventory: InventoryState = 'available') {
  const { getState } = startReader(new SimulatedBluetooth([unit]));
  await advanceTime(3_000);
  return getOffer(getState().units.get(unit.serial)!, inventory);
}

describe('getOffer', () => {
  it.each([
    [-79, 'ticked'],
    [-80, 'none'],
    [127, 'none'],
    [null, 'none'],
  ])('answers an RSSI of %s with %s', async (rssi, expectedOffer) => {
    const unit = new SimulatedDehumidifier('DH-1');
    unit.radio.rssi = rssi;

    expect(await scanForOffer(unit)).toBe(expectedOffer);
  });

  it('omits a unit that is switched off', async () => {
    expect(await scanForOffer(new SimulatedDehumidifier('DH-1', { power: false }))).toBe('none');
  });

  it('omits a unit that is powered but idle', async () => {
    const unit = new SimulatedDehumidifier('DH-1', { humidistat: true, setpoint: 50, rh: 30 });

    expect(await scanForOffer(unit)).toBe('none');
  });

  it('omits a unit that is on an open job or retired', async () => {
    expect(await scanForOffer(new SimulatedDehumidifier('DH-1'), 'unavailable')).toBe('none');
  });

  it('ticks a running unit that is not in the inventory', async () => {
    expect(await scanForOffer(new SimulatedDehumidifier('DH-1'), 'unknown')).toBe('ticked');
  });

  it.each([new SimulatedTagSensor('TG-1', AIR), new SimulatedMoistureSensor('MS-1', 20)])(
    'ticks the sensor $serial',
    async (sensor) => {
      expect(await scanForOffer(sensor)).toBe('ticked');
    },
  );

  it.each([
    ['unknown', 'unticked'],
    ['available', 'ticked'],
  ] as const)('offers an %s RuuviTag %s', async (inventory, expectedOffer) => {
    const tag = new SimulatedRuuviTag('CB:B8:33:4C:88:4F', AIR);

    expect(await scanForOffer(tag, inventory)).toBe(expectedOffer);
  });
});

describe('getMedianRssi', () => {
  it('ignores unavailable samples', () => {
    expect(getMedianRssi([127, -70, null, -90, -75])).toBe(-75);
  });

  it('averages the two middle samples', () => {
    expect(getMedianRssi([-60, -100, -82, -79])).toBe(-80.5);
  });

  it('returns null without a valid sample', () => {
    expect(getMedianRssi([127, null])).toBeNull();
  });
});
