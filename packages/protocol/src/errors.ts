/** The codes in `{ "error": { "code", "message" } }`. The phone words each one for its user. */
import { z } from 'zod';

/** Maps the code of a failed request to its HTTP status. */
export const ERROR_STATUS_CODES = {
  invalid_request: 400,
  invalid_invite_code: 400,
  invalid_sign_in_code: 400,
  /** A missing, expired or revoked token. The only error that signs a user out. */
  unauthorized: 401,
  invalid_credentials: 401,
  forbidden: 403,
  incorrect_password: 403,
  member_removed: 403,
  not_found: 404,
  email_in_use: 409,
  last_admin: 409,
  account_deleted: 409,
  link_expired: 410,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  storage_full: 507,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS_CODES;

/** Why the server rejected one sync operation. */
export const REJECTION_CODES = [
  /** An unknown `table` or `op`, or a payload without `id` and `updated_at`. */
  'invalid_operation',
  /** A field is missing or outside its allowed values. */
  'invalid_value',
  /** The user's role does not allow the operation. */
  'forbidden',
  /** An update or a delete of a row that can only be inserted, such as a reading. */
  'append_only',
  /** An update or a delete of a row that the company does not have. */
  'not_found',
  /** A referenced row is unknown, or belongs to another job. */
  'reference_not_found',
  /** A referenced row, other than the job, is deleted. */
  'reference_deleted',
  'job_deleted',
  /** A delete of a row that has readings. */
  'has_readings',
  /** A technician's delete of a job that has visits. */
  'has_visits',
  /** A change of `moisture_scale` on a point that has readings. */
  'scale_in_use',
  /** Another operation with the same `transaction_id` was rejected and carries the cause. */
  'transaction_failed',
] as const;
export type RejectionCode = (typeof REJECTION_CODES)[number];

export const errorResponseSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});
