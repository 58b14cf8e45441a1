export type ApiFailure =
  /** No answer from the server. A captive portal's page counts as none. */
  | { kind: 'network' }
  | { kind: 'timeout' }
  /** `code` is null when the body is not the server's error object, as from a proxy. */
  | { kind: 'http'; status: number; code: string | null };

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly kind: ApiFailure['kind'];
  readonly status: number | null;
  readonly code: string | null;

  constructor(failure: ApiFailure, message: string, options?: ErrorOptions) {
    super(message, options);
    this.kind = failure.kind;
    this.status = failure.kind === 'http' ? failure.status : null;
    this.code = failure.kind === 'http' ? failure.code : null;
  }
}

/** True when the request got no answer from the server. */
export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && error.kind !== 'http';
}

/** True when the server refused the request itself, so that repeating it cannot help. */
export function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.status === null) return false;
  if (error.status === 413) return true;
  return error.code !== null && error.status < 500 && ![401, 408, 429].includes(error.status);
}
