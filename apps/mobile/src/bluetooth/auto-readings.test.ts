import type { Row } from '@drying/protocol/tables';
import { describe, expect, it } from 'vitest';
import { SimulatedBluetooth } from '../../../../dev/equipment/simulated-bluetooth';
import { SimulatedDehumidifier } from '../../../../dev/equipment/simulated-dehumidifier';
import {
  SimulatedMoistureSensor,
  SimulatedTagSensor,
} from '../../../../dev/equipment/simulated-sensors';
import type { SimulatedUnit } from '../../../../dev/equipment/simulated-unit';
import { advanceTime, installFakeTimers, startReader } from '../../../../test/support/bluetooth';
import {
  CHAMBER_ID,
  createRow,
  createUnit,
  createUnitPlacement,
  START_TIME,
} from '../../../../test/support/rows';
import { getAutoAirReadings, getAutoMoistureReadings } from './auto-readings';

const DEHUMIDIFIER = createUnit({ serial: 'DH-1', smart: true });
const NON_SMART_DEHUMIDIFIER = createUnit({ serial: 'DH-2' });
const TAG = createUnit({ serial: 'TG-1', type: 'tag_sensor', smart: true });
const MOISTURE_SENSOR = createUnit({ serial: 'MS-1', type: 'moisture_sensor', smart: true });
const EQUIPMENT = [DEHUMIDIFIER, NON_SMART_DEHUMIDIFIER, TAG, MOISTURE_SENSOR];
const TAG_AIR = { temp_f: 72, rh: 45 };

installFakeTimers();

async function readNearbyUnits(units: SimulatedUnit[], durationMs = 3_000) {
  const { getState } = startReader(new SimulatedBluetooth(units));
  await advanceTime(durationMs);
  return getState();
}

async function readAir(
  placements: Row<'placements'>[],
  units: SimulatedUnit[],
  durationMs?: number,
) {
  const records = { equipment: EQUIPMENT, placements, moisture_points: [] };
  return getAutoAirReadings(records, await readNearbyUnits(units, durationMs));
}

async function readMoisture(pointValues: Partial<Row<'moisture_points'>> = {}) {
  const point = createRow('moisture_points', pointValues);
  const placements = [createUnitPlacement(MOISTURE_SENSOR, { moisture_point_id: point.id })];
  const nearby = await readNearbyUnits([new SimulatedMoistureSensor('MS-1', 18)]);
  return getAutoMoistureReadings(
    { equipment: EQUIPMENT, placements, moisture_points: [point] },
    nearby,
  );
}

describe('getAutoAirReadings', () => {
  it("fills a chamber's affected air from its dehumidifier", async () => {
    const readings = await readAir(
      [createUnitPlacement(DEHUMIDIFIER)],
      [new SimulatedDehumidifier('DH-1')],
    );

    expect(readings).toEqual([
      {
        chamberId: CHAMBER_ID,
        point: 'affected',
        placementId: null,
        equipmentId: DEHUMIDIFIER.id,
        serial: 'DH-1',
        state: 'live',
        value: { temp_f: 85, rh: 27 },
        capturedAt: '2026-10-07T14:30:01.190Z',
      },
    ]);
  });

  it.each([
    ['affected', CHAMBER_ID],
    ['unaffected', CHAMBER_ID],
    ['hvac', CHAMBER_ID],
    ['outside', null],
  ] as const)('fills %s air from a tag placed there', async (point, chamberId) => {
    const readings = await readAir(
      [createUnitPlacement(TAG, { point })],
      [new SimulatedTagSensor('TG-1', TAG_AIR)],
    );

    expect(readings).toMatchObject([{ point, chamberId, value: TAG_AIR }]);
  });

  it('fills the outlet of the non-smart dehumidifier that a tag is clipped to', async () => {
    const host = createUnitPlacement(NON_SMART_DEHUMIDIFIER);
    const placements = [host, createUnitPlacement(TAG, { host_placement_id: host.id })];

    expect(await readAir(placements, [new SimulatedTagSensor('TG-1', TAG_AIR)])).toMatchObject([
      {
        point: 'outlet',
        placementId: host.id,
        equipmentId: NON_SMART_DEHUMIDIFIER.id,
        serial: 'TG-1',
      },
    ]);
  });

  it('prefers a tag to a dehumidifier for the same air', async () => {
    const placements = [createUnitPlacement(DEHUMIDIFIER), createUnitPlacement(TAG)];
    const units = [new SimulatedDehumidifier('DH-1'), new SimulatedTagSensor('TG-1', TAG_AIR)];

    expect(await readAir(placements, units)).toMatchObject([{ serial: 'TG-1' }]);
  });

  it('uses the dehumidifier when the tag is absent', async () => {
    const placements = [createUnitPlacement(DEHUMIDIFIER), createUnitPlacement(TAG)];

    expect(await readAir(placements, [new SimulatedDehumidifier('DH-1')])).toMatchObject([
      { serial: 'DH-1', state: 'live' },
    ]);
  });

  it.each([
    [14_000, 'searching'],
    [15_000, 'out_of_range'],
  ])('reports an absent unit after %i ms as %s', async (durationMs, state) => {
    expect(await readAir([createUnitPlacement(TAG)], [], durationMs)).toMatchObject([{ state }]);
  });

  it('gives no value for a sensor fault', async () => {
    const faultyTag = new SimulatedTagSensor('TG-1', { temp_f: 72, rh: 255 });

    expect(await readAir([createUnitPlacement(TAG)], [faultyTag])).toMatchObject([
      { state: 'no_value' },
    ]);
  });

  it.each([
    ['a unit that was picked up', createUnitPlacement(TAG, { removed_at: START_TIME })],
    [
      'a unit that moved to another job',
      createUnitPlacement(TAG, { effective_removed_at: START_TIME }),
    ],
    ['a unit placed at no point', createUnitPlacement(TAG, { point: 'none' })],
    ['a non-smart unit', createUnitPlacement(NON_SMART_DEHUMIDIFIER)],
  ])('ignores %s', async (_description, placement) => {
    expect(await readAir([placement], [new SimulatedTagSensor('TG-1', TAG_AIR)])).toEqual([]);
  });
});

describe('getAutoMoistureReadings', () => {
  it('fills the point that a sensor is bound to', async () => {
    expect(await readMoisture()).toMatchObject([{ serial: 'MS-1', state: 'live', value: 18 }]);
  });

  it('gives no value to a point on another scale', async () => {
    expect(await readMoisture({ moisture_scale: 'relative' })).toMatchObject([
      { state: 'no_value' },
    ]);
  });

  it('ignores a point that was torn out', async () => {
    expect(await readMoisture({ removed_at: START_TIME })).toEqual([]);
  });
});
