import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { FUZZ_SCALE } from '../../../test/support/fuzz-scale';
import {
  createFirmwareChunk,
  decodeReply,
  decodeStatus,
  encodeCommand,
  encodePayload,
  identifyUnit,
  SERVICE_UUIDS,
} from './unit-profile';

const STATUS = {
  temp_f: 78.1,
  rh: 61,
  power: true,
  running: true,
  quiet: false,
  humidistat: false,
  setpoint: 40,
  filter_hours: 251,
  battery_pct: null,
  fw: '2.3.1',
  alerts: ['Coil below 32 °F'],
};

function decodeStatusWith(fields: object) {
  return decodeStatus('dehumidifier', encodePayload({ ...STATUS, ...fields }));
}

describe('identifyUnit', () => {
  it('takes the type from the service and the serial from the name', () => {
    expect(identifyUnit(' dh-2231', [SERVICE_UUIDS.dehumidifier.toUpperCase()])).toEqual({
      type: 'dehumidifier',
      serial: 'DH-2231',
    });
  });

  it('ignores a device without a service of the profile', () => {
    expect(identifyUnit('DH-2231', ['0000180f-0000-1000-8000-00805f9b34fb'])).toBeNull();
  });

  it.each([null, '', ' ', 'DH\0'])('ignores the name %j', (localName) => {
    expect(identifyUnit(localName, [SERVICE_UUIDS.dehumidifier])).toBeNull();
  });
});

describe('decodeStatus', () => {
  it('decodes a dehumidifier status', () => {
    expect(decodeStatusWith({})).toEqual({ type: 'dehumidifier', ...STATUS });
  });

  it('ignores fields that a later firmware adds', () => {
    expect(decodeStatusWith({ coil_f: 41 })).toEqual({ type: 'dehumidifier', ...STATUS });
  });

  it('keeps the status of a unit whose humidity is out of range', () => {
    expect(decodeStatusWith({ rh: 101 })).toMatchObject({ rh: null, power: true });
  });

  it.each([
    ['a missing field', { power: undefined }],
    ['a number as text', { temp_f: '78.1' }],
    ['a negative filter counter', { filter_hours: -1 }],
  ])('rejects %s', (_description, fields) => {
    expect(decodeStatusWith(fields)).toBeNull();
  });

  it('rejects a value that is not base64', () => {
    expect(decodeStatus('dehumidifier', '{"a":1}')).toBeNull();
  });

  it('rejects a status truncated at any byte', () => {
    const bytes = Buffer.from(JSON.stringify(STATUS));
    const statuses = Array.from(bytes, (_byte, length) =>
      decodeStatus('dehumidifier', bytes.toString('base64', 0, length)),
    );

    expect(new Set(statuses)).toEqual(new Set([null]));
  });

  it('returns null for random bytes', () => {
    const property = fc.property(fc.uint8Array({ maxLength: 512 }), (bytes) => {
      const value = Buffer.from(bytes).toString('base64');

      expect([decodeStatus('tag_sensor', value), decodeReply(value)]).toEqual([null, null]);
    });
    fc.assert(property, { seed: 7, numRuns: 1_000 * FUZZ_SCALE });
  });

  it('never yields a measurement outside the limits, whatever JSON a field holds', () => {
    const fieldName = fc.constantFrom(...Object.keys(STATUS));
    const fieldValue = fc.oneof(fc.jsonValue(), fc.double());
    const property = fc.property(fieldName, fieldValue, (name, value) => {
      const { temp_f, rh } = { ...STATUS, ...decodeStatusWith({ [name]: value }) };

      expect(temp_f ?? 0).toSatisfy((number) => number >= -20 && number <= 140);
      expect(rh ?? 0).toSatisfy((number) => number >= 0 && number <= 100);
    });
    fc.assert(property, { seed: 7, numRuns: 2_000 * FUZZ_SCALE });
  });
});

describe('encodeCommand', () => {
  it('writes the command as JSON', () => {
    expect(atob(encodeCommand({ cmd: 'quiet', value: true }))).toBe('{"cmd":"quiet","value":true}');
  });

  it.each([29, 71])('refuses a setpoint of %i', (setpoint) => {
    expect(() => encodeCommand({ cmd: 'humidistat', value: { enabled: true, setpoint } })).toThrow(
      'from 30 to 70',
    );
  });

  it('fits a chunk of the largest image into one characteristic value', () => {
    const image = new Uint8Array(4 * 1024 * 1024);
    const value = createFirmwareChunk(image, 'a'.repeat(64), image.length - 256);

    expect(atob(encodeCommand({ cmd: 'fw_chunk', value })).length).toBeLessThanOrEqual(512);
  });
});
