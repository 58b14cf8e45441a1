export type UnitErrorCode =
  /** ble-plx rejected a connection, a read or a write. */
  | 'operation_failed'
  | 'disconnected'
  | 'timeout'
  /** The unit replied `ok: false`. */
  | 'rejected'
  | 'invalid_payload';

export class UnitError extends Error {
  constructor(
    readonly code: UnitErrorCode,
    message: string,
    /** The `error` text of a `rejected` reply. */
    readonly unitMessage?: string,
  ) {
    super(message);
    this.name = 'UnitError';
  }
}
