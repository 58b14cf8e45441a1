import type { InsertValues } from '@drying/protocol/tables';

type Unit = InsertValues<'equipment'>;

/** `listSerials('AM', 101, 3)` is AM-101, AM-102 and AM-103. */
export function listSerials(prefix: string, firstNumber: number, count: number): string[] {
  return Array.from({ length: count }, (_, index) => `${prefix}-${firstNumber + index}`);
}

const SMART_LGR_80 = {
  type: 'dehumidifier',
  smart: true,
  model: 'LGR 80',
  technology: 'lgr',
  capacity_ppd: 80,
  rated_amps: 6.4,
  firmware: '2.3.1',
} as const;
const LGR_130 = {
  type: 'dehumidifier',
  model: 'LGR 130',
  technology: 'lgr',
  capacity_ppd: 130,
  rated_amps: 8.3,
} as const;
const TAG_SENSOR = { type: 'tag_sensor', smart: true, model: 'Tag 1' } as const;
const MOISTURE_SENSOR = { type: 'moisture_sensor', smart: true, model: 'Pin 1' } as const;

function createSighting(last_lat: number, last_lng: number, last_seen: string): Partial<Unit> {
  return { last_lat, last_lng, last_seen };
}

const AT_MAPLE_STREET = createSighting(41.2851, -95.9346, '2026-10-07T09:40:00-05:00');
const AT_HARBOR_DENTAL = createSighting(41.2587, -95.9242, '2026-10-06T15:35:00-05:00');
const AT_WAREHOUSE = createSighting(41.2196, -96.0325, '2026-10-05T07:30:00-05:00');

/** The smart serials match the simulated units in dev/equipment/demo-units.ts. */
export const DEMO_INVENTORY: Unit[] = [
  { ...SMART_LGR_80, ...AT_MAPLE_STREET, serial: 'DH-2231', filter_hours: 251, power: true },
  { ...SMART_LGR_80, ...AT_WAREHOUSE, serial: 'DH-2240', filter_hours: 38, firmware: '2.4.0' },
  { ...SMART_LGR_80, ...AT_WAREHOUSE, serial: 'DH-2252', filter_hours: 112, power: false },
  { ...SMART_LGR_80, ...AT_HARBOR_DENTAL, serial: 'DH-2218', filter_hours: 188, power: false },
  ...listSerials('DH', 1187, 4).map((serial) => ({ ...LGR_130, serial })),
  {
    type: 'dehumidifier',
    serial: 'DS-3001',
    model: 'Desiccant 385',
    technology: 'desiccant',
    capacity_cfm: 385,
    rated_amps: 15,
  },
  ...listSerials('AM', 101, 26).map((serial, index): Unit => {
    const model = index < 18 ? 'Low profile 1/4 hp' : 'Axial 1/3 hp';
    return { type: 'air_mover', serial, model, rated_amps: index < 18 ? 1.9 : 2.5 };
  }),
  ...listSerials('AS', 301, 3).map((serial): Unit => ({
    type: 'air_scrubber',
    serial,
    model: 'HEPA 500',
    capacity_cfm: 500,
    rated_amps: 3,
  })),
  { type: 'floor_drying_system', serial: 'FD-401', model: 'Floor mat kit', rated_amps: 7 },
  { type: 'heater', serial: 'HT-501', model: 'Electric 20k BTU', rated_amps: 12 },
  { ...TAG_SENSOR, ...AT_MAPLE_STREET, serial: 'TG-5520', battery_pct: 86 },
  { ...TAG_SENSOR, ...AT_WAREHOUSE, serial: 'TG-5521', battery_pct: 64 },
  { ...MOISTURE_SENSOR, ...AT_MAPLE_STREET, serial: 'MS-0416', battery_pct: 72 },
  { ...MOISTURE_SENSOR, ...AT_WAREHOUSE, serial: 'MS-0417', battery_pct: 91 },
  {
    type: 'gateway',
    serial: 'GW-10442',
    smart: true,
    model: 'Cellular gateway',
    ...AT_HARBOR_DENTAL,
    last_seen: '2026-10-07T10:19:00-05:00',
  },
];
