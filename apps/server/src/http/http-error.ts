import { ERROR_STATUS_CODES, type ErrorCode } from '@drying/protocol/errors';

/** A refusal that the client sees as `{ "error": { "code", "message" } }`. */
export class HttpError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
    this.statusCode = ERROR_STATUS_CODES[code];
  }
}
