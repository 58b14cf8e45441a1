import type { ErrorCode } from '@drying/protocol/errors';
import { SaveError, type SaveErrorCode } from '../database/save-error';
import { DiskFullError } from '../platform/files';
import { ApiError } from './api-error';

const UNKNOWN_ERROR_MESSAGE = 'Something went wrong. Try again.';
const SERVER_ERROR_MESSAGE = 'The server is having trouble. Try again in a few minutes.';
const INVALID_VALUE_MESSAGE = 'One of the values is not allowed. Check them and try again.';

const MESSAGES_BY_CODE: Record<ErrorCode | SaveErrorCode, string> = {
  invalid_request: INVALID_VALUE_MESSAGE,
  invalid_invite_code: 'That invite code is not valid. Ask your admin for the current one.',
  invalid_sign_in_code: 'That code is wrong or has expired. Request a new one.',
  unauthorized: 'Your session has ended. Sign in again.',
  invalid_credentials: 'The email or password is not correct.',
  forbidden: 'Only an admin can do this.',
  incorrect_password: 'That password is not correct.',
  member_removed: 'You were removed from this company. Ask an admin to restore you.',
  not_found: 'This item no longer exists.',
  email_in_use: 'An account with this email already exists.',
  last_admin: 'A company needs an admin. Make someone else an admin first.',
  account_deleted: 'This person deleted their account.',
  link_expired: 'This link has expired.',
  payload_too_large: 'This is too large to upload.',
  unsupported_media_type: 'This kind of file is not supported.',
  rate_limited: 'Too many attempts. Wait 15 minutes and try again.',
  internal_error: SERVER_ERROR_MESSAGE,
  service_unavailable: SERVER_ERROR_MESSAGE,
  storage_full: 'The server is out of storage. Ask whoever runs it to free some space.',
  invalid_operation: 'This change could not be saved.',
  invalid_value: INVALID_VALUE_MESSAGE,
  append_only: 'This record cannot be changed once it is saved.',
  reference_not_found: 'This belongs to something that the server does not have.',
  reference_deleted: 'This belongs to something that was deleted.',
  job_deleted: 'The job was deleted.',
  has_readings: 'This has readings, so it cannot be deleted.',
  has_visits: 'Only an admin can delete a job that has visits.',
  scale_in_use: 'This point has readings, so its scale cannot change.',
  transaction_failed: 'Another part of this change was refused.',
  too_large: 'This is too much to save at once. Save it in smaller parts.',
};

function isDiskFull(error: unknown): boolean {
  if (error instanceof DiskFullError) return true;
  // expo-sqlite reports SQLITE_FULL only through SQLite's own message.
  return error instanceof Error && error.message.includes('database or disk is full');
}

/** Words the code of a failed request or a rejected save for the user. */
export function getErrorCodeMessage(code: string): string {
  return MESSAGES_BY_CODE[code as ErrorCode] ?? UNKNOWN_ERROR_MESSAGE;
}

/** Words any error from a save or a request for the user. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof SaveError) return getErrorCodeMessage(error.code);
  if (error instanceof ApiError) {
    if (error.kind === 'network') return 'No connection. Check your signal and try again.';
    if (error.kind === 'timeout') return 'The server took too long to answer. Try again.';
    return error.code === null ? SERVER_ERROR_MESSAGE : getErrorCodeMessage(error.code);
  }
  if (isDiskFull(error)) {
    return 'This phone is out of storage. Free some space and try again.';
  }
  return UNKNOWN_ERROR_MESSAGE;
}
