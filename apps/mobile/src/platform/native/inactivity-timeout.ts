import { TransferTimeoutError, type TransferOptions } from '../files';

interface TransferControl {
  /** Aborts on inactivity, and when the caller's signal aborts. */
  signal: AbortSignal;
  reportProgress: NonNullable<TransferOptions['onProgress']>;
}

/** Runs `transfer` and aborts it once it reports no progress for `inactivityTimeoutMs`. */
export async function runWithInactivityTimeout<T>(
  { inactivityTimeoutMs, onProgress, signal }: TransferOptions,
  transfer: (control: TransferControl) => Promise<T>,
): Promise<T> {
  const timeoutController = new AbortController();
  const startTimer = (): ReturnType<typeof setTimeout> =>
    setTimeout(() => timeoutController.abort(), inactivityTimeoutMs);
  let timer = startTimer();

  try {
    return await transfer({
      signal: signal
        ? AbortSignal.any([signal, timeoutController.signal])
        : timeoutController.signal,
      reportProgress(transferredByteCount, totalByteCount) {
        clearTimeout(timer);
        timer = startTimer();
        onProgress?.(transferredByteCount, totalByteCount);
      },
    });
  } catch (error) {
    throw timeoutController.signal.aborted ? new TransferTimeoutError(inactivityTimeoutMs) : error;
  } finally {
    clearTimeout(timer);
  }
}
