import { RUUVI_MODEL } from '@drying/protocol/ruuvi';
import { fromByteArray } from 'base64-js';
import type { SimulatedDehumidifier } from './simulated-dehumidifier';
import { approachValue, SimulatedUnit, type Advertisement } from './simulated-unit';

export interface Air {
  temp_f: number;
  rh: number;
}

/** Shares a room with `dehumidifier`, when given: its humidity rises while that unit is stopped. */
abstract class SimulatedAirSensor extends SimulatedUnit {
  readonly air: Air;

  constructor(
    serial: string,
    model: string,
    private readonly initialAir: Air,
    private readonly dehumidifier?: SimulatedDehumidifier,
  ) {
    super(serial, 'tag_sensor', { model, capacity_ppd: null });
    this.air = { ...initialAir };
  }

  advanceState(): void {
    if (!this.dehumidifier) return;
    const targetRh = this.dehumidifier.isRunning() ? this.initialAir.rh : 70;
    this.air.rh = approachValue(this.air.rh, targetRh, 0.2);
  }
}

export class SimulatedTagSensor extends SimulatedAirSensor {
  batteryPercent = 82;

  constructor(serial: string, air: Air, dehumidifier?: SimulatedDehumidifier) {
    super(serial, 'Tag 1', air, dehumidifier);
  }

  getStatus(): object {
    return { ...this.air, battery_pct: this.batteryPercent, fw: '1.2.0' };
  }
}

/** Broadcasts data format 5 and advertises no service of the unit profile. */
export class SimulatedRuuviTag extends SimulatedAirSensor {
  batteryMillivolts = 2_977;

  constructor(mac: string, air: Air, dehumidifier?: SimulatedDehumidifier) {
    super(mac, RUUVI_MODEL, air, dehumidifier);
  }

  getStatus(): object {
    return this.air;
  }

  override getAdvertisement(): Advertisement {
    const bytes = new Uint8Array(26);
    bytes.set([0x99, 0x04, 5]);
    const payload = new DataView(bytes.buffer, 2);
    payload.setInt16(1, Math.round((this.air.temp_f - 32) / 1.8 / 0.005));
    payload.setUint16(3, Math.round(this.air.rh / 0.0025));
    payload.setUint16(13, (this.batteryMillivolts - 1_600) << 5);
    const macBytes = this.serial.split(':').map((pair) => parseInt(pair, 16));
    bytes.set(macBytes, 20);
    return { localName: null, serviceUUIDs: null, manufacturerData: fromByteArray(bytes) };
  }
}

/** Its material dries toward 10 % while `dehumidifier` runs. */
export class SimulatedMoistureSensor extends SimulatedUnit {
  batteryPercent = 64;

  constructor(
    serial: string,
    public moisturePercent: number,
    private readonly dehumidifier?: SimulatedDehumidifier,
  ) {
    super(serial, 'moisture_sensor', { model: 'Pin 1', capacity_ppd: null });
  }

  getStatus(): object {
    const moisture = Math.round(this.moisturePercent * 10) / 10;
    return { moisture, scale: 'percent', battery_pct: this.batteryPercent, fw: '1.0.4' };
  }

  advanceState(): void {
    if (this.dehumidifier?.isRunning()) this.moisturePercent -= (this.moisturePercent - 10) / 2_000;
  }
}
