/** The bodies that gateways post. An invalid list item is reported, and the valid ones are kept. */
import { MOISTURE_RANGES } from '@drying/domain/limits';
import { AIR_POINTS } from '@drying/domain/vocabulary';
import { z } from 'zod';
import {
  createNumberSchema,
  latitudeSchema,
  longitudeSchema,
  serialSchema,
  shortTextSchema,
  timestampSchema,
} from './fields';
import { rhSchema, temperatureSchema } from './tables/reading-tables';

export const MAX_INGEST_BODY_BYTES = 256 * 1024;
const MAX_INGEST_ITEM_COUNT = 200;
export const INGEST_POSTS_PER_MINUTE = 20;
export const INGEST_BURST_POST_COUNT = 1000;

const OBJECT_MESSAGE = 'must be a JSON object';

const POSITION_FIELDS = { lat: latitudeSchema.nullish(), lng: longitudeSchema.nullish() };

export const ingestPointSchema = z
  .object(
    {
      point: z
        .string('must be text')
        .trim()
        .toLowerCase()
        .pipe(z.enum(AIR_POINTS, `must be one of ${AIR_POINTS.join(', ')}`)),
      temp_f: temperatureSchema,
      rh: rhSchema,
      /** The unit that measured. Without it, the gateway's own placement gives the chamber. */
      serial: serialSchema.nullish(),
    },
    OBJECT_MESSAGE,
  )
  .refine(({ point, serial }) => point !== 'outlet' || Boolean(serial), {
    path: ['serial'],
    error: 'must name the dehumidifier or its tag when point is outlet',
  });

export const ingestUnitSchema = z.object(
  {
    serial: serialSchema,
    power: z.boolean('must be true or false').nullish(),
    ...POSITION_FIELDS,
    filter_hours: createNumberSchema({ min: 0, max: 1_000_000 }).nullish(),
    battery_pct: createNumberSchema({ min: 0, max: 100 }).overwrite(Math.floor).nullish(),
    fw: shortTextSchema.nullish(),
  },
  OBJECT_MESSAGE,
);
export type IngestUnit = z.output<typeof ingestUnitSchema>;

export const ingestMoistureReadingSchema = z.object(
  { serial: serialSchema, value: createNumberSchema(MOISTURE_RANGES.percent) },
  OBJECT_MESSAGE,
);

const itemListSchema = z
  .array(z.unknown(), 'must be a list')
  .max(MAX_INGEST_ITEM_COUNT, `must hold at most ${MAX_INGEST_ITEM_COUNT} items`)
  .nullish();

export const ingestRequestSchema = z.object(
  {
    serial: serialSchema,
    taken_at: timestampSchema,
    ...POSITION_FIELDS,
    points: itemListSchema.describe('Items of {point, temp_f, rh, serial?}'),
    unit: z.unknown().optional().describe('One item of units'),
    units: itemListSchema.describe(
      'Items of {serial, power?, lat?, lng?, filter_hours?, battery_pct?, fw?}',
    ),
    moisture_readings: itemListSchema.describe('Items of {serial, value}'),
  },
  `the body ${OBJECT_MESSAGE}`,
);
export type IngestRequest = z.output<typeof ingestRequestSchema>;

/** A Ruuvi Gateway sends Unix seconds as text or as a number, and none without time sync. */
const unixSecondsSchema = z
  .union([z.string(), z.number()])
  .transform(Number)
  .optional()
  .catch(undefined);

export const ruuviTagSchema = z.object({ timestamp: unixSecondsSchema, data: z.string() });

export const ruuviRequestSchema = z.object(
  {
    data: z.object(
      {
        gw_mac: serialSchema,
        timestamp: unixSecondsSchema,
        coordinates: z.string().optional().catch(undefined),
        tags: z.record(z.string(), z.unknown(), OBJECT_MESSAGE).nullish(),
      },
      OBJECT_MESSAGE,
    ),
  },
  `the body ${OBJECT_MESSAGE}`,
);
export type RuuviRequest = z.output<typeof ruuviRequestSchema>;

export const ingestResponseSchema = z.object({
  stored_count: z.int().describe('New samples'),
  unplaced_count: z.int().describe('Those of the new samples that no placement accounts for yet'),
  repeated_count: z.int().describe('Samples that were already stored'),
  errors: z.array(z.object({ path: z.string(), message: z.string() })),
});
export type IngestResponse = z.output<typeof ingestResponseSchema>;

export const gatewayTokenResponseSchema = z.object({
  token: z.string(),
  ingest_url: z.string(),
  ruuvi_ingest_url: z.string(),
});
export type GatewayTokenResponse = z.output<typeof gatewayTokenResponseSchema>;
