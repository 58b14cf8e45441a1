import { decodeRuuviManufacturerData } from '@drying/protocol/ruuvi';
import { identifyUnit, type TagSensorStatus, type UnitType } from '@drying/protocol/unit-profile';
import { toByteArray } from 'base64-js';
import type { ScannedDevice } from '../platform/bluetooth';

/** One advertisement of a compatible unit. */
export interface Sighting {
  deviceId: string;
  serial: string;
  type: UnitType;
  rssi: number | null;
  /** Set for a RuuviTag, which broadcasts its status and needs no connection. */
  broadcastStatus: TagSensorStatus | null;
}

/** Returns null for an advertisement of any other device. */
export function parseSighting(device: ScannedDevice): Sighting | null {
  const { id: deviceId, rssi, manufacturerData } = device;
  const identity = identifyUnit(device.localName, device.serviceUUIDs);
  if (identity) return { deviceId, rssi, ...identity, broadcastStatus: null };

  const measurement =
    manufacturerData === null ? null : decodeRuuviManufacturerData(toByteArray(manufacturerData));
  if (!measurement) return null;
  const { serial, temp_f, rh, battery_pct } = measurement;
  const type = 'tag_sensor';
  return {
    deviceId,
    rssi,
    serial,
    type,
    broadcastStatus: { type, temp_f, rh, battery_pct, fw: null },
  };
}
