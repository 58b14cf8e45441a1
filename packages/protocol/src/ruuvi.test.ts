import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { FUZZ_SCALE } from '../../../test/support/fuzz-scale';
import {
  convertMillivoltsToBatteryPercent,
  decodeRuuviAdvertisement,
  decodeRuuviManufacturerData,
} from './ruuvi';

/** The example payload of Ruuvi's data format 5 reference: 24.3 °C, 53.49 %, 2.977 V. */
const PAYLOAD = '0512FC5394C37C0004FFFC040CAC364200CDCBB8334C884F';
const MEASUREMENT = {
  serial: 'CB:B8:33:4C:88:4F',
  temp_f: 75.7,
  rh: 53.5,
  battery_mv: 2977,
  battery_pct: 96,
};

function decodeHex(hex: string) {
  return decodeRuuviManufacturerData(Buffer.from(hex, 'hex'));
}

function decodeWithField(byteOffset: number, fieldHex: string) {
  const bytes = Buffer.from(`9904${PAYLOAD}`, 'hex');
  bytes.write(fieldHex, 2 + byteOffset, 'hex');
  return decodeRuuviManufacturerData(bytes);
}

describe('decodeRuuviManufacturerData', () => {
  it('decodes the reference payload', () => {
    expect(decodeHex(`9904${PAYLOAD}`)).toEqual(MEASUREMENT);
  });

  it('decodes a temperature below 0 °C', () => {
    expect(decodeWithField(1, 'F830')?.temp_f).toBe(14);
  });

  it.each([
    ['temp_f', 1, '8000'],
    ['rh', 3, 'FFFF'],
    ['battery_pct', 13, 'FFFF'],
  ])('returns null for an unavailable %s', (field, byteOffset, marker) => {
    expect(decodeWithField(byteOffset, marker)).toHaveProperty(field, null);
  });

  it('returns null for a humidity above 100 %', () => {
    expect(decodeWithField(3, '9C41')?.rh).toBeNull();
  });

  it.each([
    ['another company id', `4C00${PAYLOAD}`],
    ['another data format', `990403${PAYLOAD.slice(2)}`],
    ['a truncated payload', `9904${PAYLOAD.slice(0, -2)}`],
    ['an unavailable MAC', `9904${PAYLOAD.slice(0, -12)}FFFFFFFFFFFF`],
    ['no bytes', ''],
  ])('rejects %s', (_description, hex) => {
    expect(decodeHex(hex)).toBeNull();
  });

  it('keeps every measurement of a random payload inside the limits', () => {
    const property = fc.property(fc.uint8Array({ minLength: 23, maxLength: 23 }), (bytes) => {
      const measurement = decodeRuuviManufacturerData(Uint8Array.of(0x99, 0x04, 5, ...bytes));

      expect(measurement?.temp_f ?? 0).toSatisfy((value) => value >= -20 && value <= 140);
      expect(measurement?.rh ?? 0).toSatisfy((value) => value >= 0 && value <= 100);
      expect(measurement?.battery_pct ?? 0).toSatisfy((value) => value >= 0 && value <= 100);
    });
    fc.assert(property, { seed: 5, numRuns: 2_000 * FUZZ_SCALE });
  });
});

describe('decodeRuuviAdvertisement', () => {
  it.each([
    ['after the flags', `0201061BFF9904${PAYLOAD}`],
    ['in lower case', `0201061bff9904${PAYLOAD.toLowerCase()}`],
    ['before a scan response', `0201061BFF9904${PAYLOAD}06095275757669`],
  ])('finds the manufacturer data %s', (_description, hex) => {
    expect(decodeRuuviAdvertisement(hex)).toEqual(MEASUREMENT);
  });

  it.each([
    ['a length past the end', `0201061CFF9904${PAYLOAD}`],
    ['an odd number of digits', `0201061BFF9904${PAYLOAD}0`],
    ['text that is not hexadecimal', 'RuuviTag'],
    ['flags alone', '020106'],
  ])('rejects %s', (_description, hex) => {
    expect(decodeRuuviAdvertisement(hex)).toBeNull();
  });

  it('never throws on a truncated or corrupted advertisement', () => {
    const index = fc.nat({ max: 31 });
    const property = fc.property(index, fc.nat({ max: 255 }), index, (byteIndex, byte, length) => {
      const bytes = Buffer.from(`0201061BFF9904${PAYLOAD}`, 'hex');
      bytes[byteIndex] = byte;

      expect(() => decodeRuuviAdvertisement(bytes.toString('hex', 0, length))).not.toThrow();
    });
    fc.assert(property, { seed: 5, numRuns: 2_000 * FUZZ_SCALE });
  });
});

describe('convertMillivoltsToBatteryPercent', () => {
  it.each([
    [3_300, 100],
    [3_000, 100],
    [2_750, 60],
    [2_500, 20],
    [2_375, 0],
    [1_600, 0],
  ])('maps %i mV to %i percent', (millivolts, expectedPercent) => {
    expect(convertMillivoltsToBatteryPercent(millivolts)).toBe(expectedPercent);
  });
});
