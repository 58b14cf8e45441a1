/**
 * The Bluetooth profile of smart dehumidifiers, tag sensors and moisture sensors. It stands in
 * for the equipment maker's reference: no other module knows a UUID or a byte format.
 * docs/bluetooth.md describes it.
 */
import { normalizeSerial } from '@drying/domain/identifiers';
import {
  HUMIDISTAT_SETPOINT_RANGE,
  isInRange,
  MOISTURE_RANGES,
  RH_RANGE,
  TEMPERATURE_RANGE_F,
  type NumberRange,
} from '@drying/domain/limits';
import { MOISTURE_SCALES } from '@drying/domain/vocabulary';
import { fromByteArray, toByteArray } from 'base64-js';
import { z } from 'zod';
import {
  createIntegerSchema,
  createNumberSchema,
  nameSchema,
  serialSchema,
  shortTextSchema,
} from './fields';

const UNIT_TYPES = ['dehumidifier', 'tag_sensor', 'moisture_sensor'] as const;
export type UnitType = (typeof UNIT_TYPES)[number];

/** A unit advertises the service of its type. Every service has the same characteristics. */
export const SERVICE_UUIDS: Record<UnitType, string> = {
  dehumidifier: '7d2a0100-5c1e-4b8f-9a63-d41f0c6e28b7',
  tag_sensor: '7d2a0200-5c1e-4b8f-9a63-d41f0c6e28b7',
  moisture_sensor: '7d2a0300-5c1e-4b8f-9a63-d41f0c6e28b7',
};

export const CHARACTERISTIC_UUIDS = {
  info: '7d2a0001-5c1e-4b8f-9a63-d41f0c6e28b7',
  status: '7d2a0002-5c1e-4b8f-9a63-d41f0c6e28b7',
  command: '7d2a0003-5c1e-4b8f-9a63-d41f0c6e28b7',
  reply: '7d2a0004-5c1e-4b8f-9a63-d41f0c6e28b7',
};

export const STATUS_INTERVAL_MS = 5_000;
/** The ATT limit of one characteristic value. */
export const MAX_VALUE_BYTE_COUNT = 512;
/** Keeps a whole `fw_chunk` command under `MAX_VALUE_BYTE_COUNT` after base64 and JSON. */
export const FIRMWARE_CHUNK_BYTE_COUNT = 256;

/** A value outside `range` is a sensor fault: it becomes null and the unit stays controllable. */
function createMeasurementSchema(range: NumberRange): z.ZodType<number | null> {
  return z
    .number()
    .nullable()
    .transform((value) => (value !== null && isInRange(value, range) ? value : null));
}

const setpointSchema = createIntegerSchema(HUMIDISTAT_SETPOINT_RANGE);

const AIR_FIELDS = {
  temp_f: createMeasurementSchema(TEMPERATURE_RANGE_F),
  rh: createMeasurementSchema(RH_RANGE),
};

const DEVICE_FIELDS = {
  battery_pct: createMeasurementSchema({ min: 0, max: 100 }),
  fw: nameSchema.nullable(),
};

const STATUS_SCHEMAS = {
  dehumidifier: z
    .object({
      ...AIR_FIELDS,
      ...DEVICE_FIELDS,
      power: z.boolean(),
      running: z.boolean(),
      quiet: z.boolean(),
      humidistat: z.boolean(),
      setpoint: setpointSchema,
      filter_hours: createNumberSchema({ min: 0, max: 1_000_000 }),
      alerts: z.array(nameSchema),
    })
    .transform((fields) => ({ type: 'dehumidifier' as const, ...fields })),
  tag_sensor: z
    .object({ ...AIR_FIELDS, ...DEVICE_FIELDS })
    .transform((fields) => ({ type: 'tag_sensor' as const, ...fields })),
  moisture_sensor: z
    .object({
      moisture: createMeasurementSchema(MOISTURE_RANGES.relative),
      scale: z.enum(MOISTURE_SCALES),
      ...DEVICE_FIELDS,
    })
    .transform((fields) => ({ type: 'moisture_sensor' as const, ...fields })),
};

export type UnitStatus = z.output<(typeof STATUS_SCHEMAS)[UnitType]>;
export type DehumidifierStatus = Extract<UnitStatus, { type: 'dehumidifier' }>;
export type TagSensorStatus = Extract<UnitStatus, { type: 'tag_sensor' }>;

const infoSchema = z.object({
  model: shortTextSchema,
  capacity_ppd: createIntegerSchema({ min: 1, max: 10_000 }).nullable(),
});
export type UnitInfo = z.output<typeof infoSchema>;

const firmwareChunkSchema = z.object({
  offset: z.int().nonnegative(),
  size: z.int().positive(),
  sha256: z.hash('sha256'),
  data: z.base64(),
});
export type FirmwareChunk = z.output<typeof firmwareChunkSchema>;

const commandSchema = z.discriminatedUnion('cmd', [
  z.object({ cmd: z.enum(['power', 'quiet']), value: z.boolean() }),
  z.object({
    cmd: z.literal('humidistat'),
    value: z.object({ enabled: z.boolean(), setpoint: setpointSchema }),
  }),
  z.object({ cmd: z.enum(['purge', 'locate', 'diagnostics']), value: z.null() }),
  z.object({ cmd: z.literal('fw_chunk'), value: firmwareChunkSchema }),
]);
export type UnitCommand = z.output<typeof commandSchema>;

const diagnosticResultSchema = z.object({
  name: nameSchema,
  passed: z.boolean(),
  detail: shortTextSchema.optional(),
});
export type DiagnosticResult = z.output<typeof diagnosticResultSchema>;

const replySchema = z.object({
  ok: z.boolean(),
  error: shortTextSchema.optional(),
  results: z.array(diagnosticResultSchema).optional(),
});
export type UnitReply = z.output<typeof replySchema>;

/** Returns null for an advertisement of any other device. */
export function identifyUnit(
  localName: string | null,
  serviceUuids: string[] | null,
): { type: UnitType; serial: string } | null {
  const advertisedUuids = (serviceUuids ?? []).map((uuid) => uuid.toLowerCase());
  const type = UNIT_TYPES.find((candidate) => advertisedUuids.includes(SERVICE_UUIDS[candidate]));
  if (!type || localName === null || !serialSchema.safeParse(localName).success) return null;
  return { type, serial: normalizeSerial(localName) };
}

/** Every characteristic value is UTF-8 JSON, which ble-plx carries as base64. */
export function encodePayload(payload: object): string {
  return fromByteArray(new TextEncoder().encode(JSON.stringify(payload)));
}

/** Returns null for a truncated or malformed value. */
function decodePayload<Payload>(schema: z.ZodType<Payload>, base64Value: string): Payload | null {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(toByteArray(base64Value))));
  } catch {
    return null;
  }
}

export function decodeStatus(type: UnitType, base64Value: string): UnitStatus | null {
  return decodePayload<UnitStatus>(STATUS_SCHEMAS[type], base64Value);
}

export function decodeInfo(base64Value: string): UnitInfo | null {
  return decodePayload(infoSchema, base64Value);
}

export function decodeReply(base64Value: string): UnitReply | null {
  return decodePayload(replySchema, base64Value);
}

export function decodeCommand(base64Value: string): UnitCommand | null {
  return decodePayload(commandSchema, base64Value);
}

/** Throws a ZodError for a value that the profile does not allow, such as a setpoint of 71. */
export function encodeCommand(command: UnitCommand): string {
  return encodePayload(commandSchema.parse(command));
}

export function createFirmwareChunk(
  image: Uint8Array,
  sha256: string,
  offset: number,
): FirmwareChunk {
  const data = fromByteArray(image.subarray(offset, offset + FIRMWARE_CHUNK_BYTE_COUNT));
  return { offset, size: image.length, sha256, data };
}
