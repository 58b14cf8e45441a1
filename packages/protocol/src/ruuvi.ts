/** Decodes RuuviTag broadcasts in data format 5, as published in Ruuvi's `ruuvi/docs` repository. */
import { isInRange, RH_RANGE, TEMPERATURE_RANGE_F, type NumberRange } from '@drying/domain/limits';

export const RUUVI_MODEL = 'RuuviTag';

const RUUVI_COMPANY_ID = 0x0499;
const COMPANY_ID_BYTE_COUNT = 2;
const DATA_FORMAT = 5;
const PAYLOAD_BYTE_COUNT = 24;
const MANUFACTURER_DATA_AD_TYPE = 0xff;
const UNAVAILABLE_BATTERY = 2_047;
const UNAVAILABLE_MAC = 'FF:FF:FF:FF:FF:FF';
const HEX_BYTES = /^(?:[0-9a-f]{2})+$/i;

/** The CR2477 cell is empty at `min` and full at `max`; 2,500 mV maps to 20 %. */
const BATTERY_RANGE_MV: NumberRange = { min: 2_375, max: 3_000 };

/** A measurement is null when the tag marks it unavailable or it is outside the app's limits. */
export interface RuuviMeasurement {
  /** The MAC in the payload, such as `CB:B8:33:4C:88:4F`. iOS hides the radio's own address. */
  serial: string;
  temp_f: number | null;
  rh: number | null;
  battery_mv: number | null;
  battery_pct: number | null;
}

export function convertMillivoltsToBatteryPercent(millivolts: number): number {
  const { min, max } = BATTERY_RANGE_MV;
  return Math.min(100, Math.max(0, Math.round((100 * (millivolts - min)) / (max - min))));
}

function roundMeasurement(value: number, range: NumberRange): number | null {
  return isInRange(value, range) ? Math.round(value * 10) / 10 : null;
}

function formatMac(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0').toUpperCase()).join(':');
}

/** `bytes` starts with the company id. Returns null for another maker, format or length. */
export function decodeRuuviManufacturerData(bytes: Uint8Array): RuuviMeasurement | null {
  if (bytes.length !== COMPANY_ID_BYTE_COUNT + PAYLOAD_BYTE_COUNT) return null;
  if (new DataView(bytes.buffer, bytes.byteOffset).getUint16(0, true) !== RUUVI_COMPANY_ID) {
    return null;
  }
  const payloadBytes = bytes.subarray(COMPANY_ID_BYTE_COUNT);
  const payload = new DataView(payloadBytes.buffer, payloadBytes.byteOffset);
  const serial = formatMac(payloadBytes.subarray(18));
  if (payload.getUint8(0) !== DATA_FORMAT || serial === UNAVAILABLE_MAC) return null;

  const batteryField = payload.getUint16(13) >> 5;
  const millivolts = batteryField === UNAVAILABLE_BATTERY ? null : 1_600 + batteryField;
  // The "unavailable" markers 0x8000 (-163.84 °C) and 0xFFFF (163.84 %) fail the range checks.
  const temperatureC = payload.getInt16(1) * 0.005;
  return {
    serial,
    temp_f: roundMeasurement(temperatureC * 1.8 + 32, TEMPERATURE_RANGE_F),
    rh: roundMeasurement(payload.getUint16(3) * 0.0025, RH_RANGE),
    battery_mv: millivolts,
    battery_pct: millivolts === null ? null : convertMillivoltsToBatteryPercent(millivolts),
  };
}

/** `hex` is a whole advertisement, as a Ruuvi Gateway relays it: length, type, data, repeated. */
export function decodeRuuviAdvertisement(hex: string): RuuviMeasurement | null {
  if (!HEX_BYTES.test(hex)) return null;
  let bytes = Uint8Array.from(hex.match(/../g) ?? [], (pair) => parseInt(pair, 16));
  while (bytes.length > 0) {
    const [length = 0, type] = bytes;
    if (length >= bytes.length) return null;
    if (length > 0 && type === MANUFACTURER_DATA_AD_TYPE) {
      return decodeRuuviManufacturerData(bytes.subarray(2, 1 + length));
    }
    bytes = bytes.subarray(1 + length);
  }
  return null;
}
