/** Converts the body of `POST /ingest/ruuvi`. A tag that cannot be decoded is skipped. */
import { MS_PER_HOUR } from '@drying/domain/time';
import { latitudeSchema, longitudeSchema } from '@drying/protocol/fields';
import { ruuviTagSchema, type RuuviRequest } from '@drying/protocol/ingest';
import { decodeRuuviAdvertisement } from '@drying/protocol/ruuvi';
import { z } from 'zod';
import { EARLIEST_PLAUSIBLE_TIME, MAX_CLOCK_LEAD_HOURS, type GatewayPost } from './gateway-post';

const coordinatesSchema = z.tuple([latitudeSchema, longitudeSchema]);

/** Returns null for a missing or implausible time. */
function convertUnixSeconds(seconds: number | undefined, now: string): string | null {
  if (seconds === undefined) return null;
  const timeMs = seconds * 1000;
  const latestTimeMs = Date.parse(now) + MAX_CLOCK_LEAD_HOURS * MS_PER_HOUR;
  const isPlausible = timeMs >= Date.parse(EARLIEST_PLAUSIBLE_TIME) && timeMs <= latestTimeMs;
  return isPlausible ? new Date(timeMs).toISOString() : null;
}

/** The gateway passes on whatever text its owner typed. Only "latitude, longitude" is used. */
function parseCoordinates(text = ''): { lat?: number; lng?: number } {
  const numbers = text
    .trim()
    .split(/[\s,;]+/)
    .filter(Boolean)
    .map(Number);
  const [lat, lng] = coordinatesSchema.safeParse(numbers).data ?? [];
  return { lat, lng };
}

export function convertRuuviPost(data: RuuviRequest['data'], now: string): GatewayPost {
  const postedAt = convertUnixSeconds(data.timestamp, now) ?? now;
  const gateway = {
    serial: data.gw_mac,
    taken_at: postedAt,
    ...parseCoordinates(data.coordinates),
  };
  const post: GatewayPost = { kind: 'relay', gateway, samples: [], units: [], errors: [] };

  for (const item of Object.values(data.tags ?? {})) {
    const tag = ruuviTagSchema.safeParse(item).data;
    const decoded = tag && decodeRuuviAdvertisement(tag.data);
    if (!decoded || post.units.some((unit) => unit.serial === decoded.serial)) continue;
    const { serial, temp_f, rh, battery_pct } = decoded;
    const taken_at = convertUnixSeconds(tag.timestamp, now) ?? postedAt;
    post.units.push({ serial, taken_at, battery_pct });
    if (temp_f !== null && rh !== null) {
      post.samples.push({
        serial,
        taken_at,
        measurement: { kind: 'air', point: null, temp_f, rh },
      });
    }
  }
  return post;
}
