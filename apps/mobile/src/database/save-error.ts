import type { RejectionCode } from '@drying/protocol/errors';

/** The code that the server would reject the save with, or `too_large` for one it cannot take. */
export type SaveErrorCode = RejectionCode | 'too_large';

/** A save that was refused before anything was written. */
export class SaveError extends Error {
  override readonly name = 'SaveError';

  constructor(
    readonly code: SaveErrorCode,
    message: string,
  ) {
    super(message);
  }
}
