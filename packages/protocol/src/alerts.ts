/** The bodies of `GET /alerts` and the messages of the `GET /events` WebSocket. */
import { z } from 'zod';
import { ROW_SCHEMAS } from './row-schemas';
import type { Row } from './tables';

export const MAX_ALERT_PAGE_SIZE = 500;

/** As `since`, it skips every alert raised so far. */
export const LATEST_ALERT_CURSOR = 'latest';
export type AlertCursor = number | typeof LATEST_ALERT_CURSOR;

/** A client that cannot set headers offers this subprotocol and then its token as a second one. */
export const BEARER_SUBPROTOCOL = 'bearer';
export const HEARTBEAT_INTERVAL_MS = 25_000;
/** The WebSocket close code for a token that is no longer valid. */
export const UNAUTHORIZED_CLOSE_CODE = 4401;

const SINCE_MESSAGE = `must be a previous cursor, 0 or "${LATEST_ALERT_CURSOR}"`;

export const alertCursorSchema = z.union(
  [
    z.literal(LATEST_ALERT_CURSOR),
    z
      .string()
      .regex(/^\d{1,15}$/, SINCE_MESSAGE)
      .transform(Number),
  ],
  SINCE_MESSAGE,
);

export type DeliveredAlert = Row<'alert_events'> & {
  /** The alert's position in the company's feed. A cursor is the last number received. */
  alert_number: number;
  job_name: string | null;
};

export interface AlertPage {
  /** Oldest first. */
  alerts: DeliveredAlert[];
  /** Lower than `since` after a restore from a backup. */
  cursor: number;
  has_more: boolean;
}

export const alertPageSchema = z.object({
  alerts: z.array(
    ROW_SCHEMAS.alert_events.row.extend({ alert_number: z.int(), job_name: z.string().nullable() }),
  ),
  cursor: z.int(),
  has_more: z.boolean(),
}) as z.ZodType as z.ZodType<AlertPage>;

/** A client ignores a `type` that it does not know. */
export type LiveEvent = ({ type: 'alerts' } & AlertPage) | { type: 'sync' } | { type: 'heartbeat' };
