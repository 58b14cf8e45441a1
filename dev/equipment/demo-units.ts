import { SimulatedDehumidifier } from './simulated-dehumidifier';
import {
  SimulatedMoistureSensor,
  SimulatedRuuviTag,
  SimulatedTagSensor,
} from './simulated-sensors';
import type { SimulatedUnit } from './simulated-unit';

/** The equipment around the phone in development. */
export function createDemoUnits(): SimulatedUnit[] {
  const placedUnit = new SimulatedDehumidifier('DH-2231', { filter_hours: 251 });
  const spareUnit = new SimulatedDehumidifier('DH-2240', { filter_hours: 38, fw: '2.4.0' });
  return [
    placedUnit,
    new SimulatedTagSensor('TG-5520', { temp_f: 83, rh: 36 }, placedUnit),
    new SimulatedMoistureSensor('MS-0416', 18, placedUnit),
    spareUnit,
    new SimulatedTagSensor('TG-5521', { temp_f: 72, rh: 45 }),
    new SimulatedMoistureSensor('MS-0417', 24, spareUnit),
    new SimulatedDehumidifier('DH-2252', { power: false, alerts: ['Pump hose blocked'] }),
    new SimulatedRuuviTag('CB:B8:33:4C:88:4F', { temp_f: 75.7, rh: 53.5 }, spareUnit),
  ];
}
