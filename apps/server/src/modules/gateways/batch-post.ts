/** Converts the body of `POST /ingest`. */
import { getHoursBetween } from '@drying/domain/time';
import { formatSchemaError } from '@drying/protocol/fields';
import {
  ingestMoistureReadingSchema,
  ingestPointSchema,
  ingestUnitSchema,
  type IngestRequest,
} from '@drying/protocol/ingest';
import type { z } from 'zod';
import { HttpError } from '../../http/http-error';
import {
  EARLIEST_PLAUSIBLE_TIME,
  MAX_CLOCK_LEAD_HOURS,
  type GatewayPost,
  type Measurement,
} from './gateway-post';

type Entry = [path: string, item: unknown];

function listEntries(name: string, items: unknown[] | null | undefined): Entry[] {
  return (items ?? []).map((item, index) => [`${name}.${index}`, item]);
}

function requirePlausibleTime(takenAt: string, now: string): void {
  if (getHoursBetween(now, takenAt) > MAX_CLOCK_LEAD_HOURS) {
    throw new HttpError(
      'invalid_request',
      `taken_at must be at most ${MAX_CLOCK_LEAD_HOURS} hour after the server's time, ${now}; received ${takenAt}`,
    );
  }
  if (takenAt < EARLIEST_PLAUSIBLE_TIME) {
    throw new HttpError(
      'invalid_request',
      `taken_at must be ${EARLIEST_PLAUSIBLE_TIME} or later, received ${takenAt}; set the gateway's clock`,
    );
  }
}

export function convertBatchPost(body: IngestRequest, now: string): GatewayPost {
  const { serial, taken_at, lat, lng } = body;
  requirePlausibleTime(taken_at, now);
  const gateway = { serial, taken_at, lat, lng };
  const post: GatewayPost = { kind: 'batch', gateway, samples: [], units: [], errors: [] };
  const pathsByKey = new Map<string, string>();

  function parseItems<Item>(
    schema: z.ZodType<Item>,
    entries: Entry[],
  ): (Item & { path: string })[] {
    return entries.flatMap(([path, item]) => {
      const result = schema.safeParse(item);
      if (result.success) return [{ ...result.data, path }];
      post.errors.push({ path, message: formatSchemaError(result.error) });
      return [];
    });
  }

  /** Reports an item whose `key` an earlier item has. */
  function claimKey(key: string, path: string): boolean {
    const earlierPath = pathsByKey.get(key);
    if (earlierPath === undefined) pathsByKey.set(key, path);
    else post.errors.push({ path, message: `repeats ${earlierPath}; serial must tell them apart` });
    return earlierPath === undefined;
  }

  function addSample(path: string, unitSerial: string, measurement: Measurement): void {
    const key = `${measurement.kind === 'air' ? measurement.point : 'moisture'} ${unitSerial}`;
    if (claimKey(key, path)) post.samples.push({ serial: unitSerial, taken_at, measurement });
  }

  for (const item of parseItems(ingestPointSchema, listEntries('points', body.points))) {
    const { point, temp_f, rh } = item;
    addSample(item.path, item.serial ?? serial, { kind: 'air', point, temp_f, rh });
  }
  const moistureEntries = listEntries('moisture_readings', body.moisture_readings);
  for (const item of parseItems(ingestMoistureReadingSchema, moistureEntries)) {
    addSample(item.path, item.serial, { kind: 'moisture', value: item.value });
  }
  const unitEntries = listEntries('units', body.units);
  if (body.unit !== undefined && body.unit !== null) unitEntries.unshift(['unit', body.unit]);
  for (const unit of parseItems(ingestUnitSchema, unitEntries)) {
    if (claimKey(`unit ${unit.serial}`, unit.path)) post.units.push({ ...unit, taken_at });
  }
  return post;
}
