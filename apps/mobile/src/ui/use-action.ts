import { useRef, useState } from 'react';
import { getErrorMessage } from '../api/error-message';
import { showToast } from './toast';

export interface Action<Arguments extends unknown[]> {
  /** Does nothing while the previous run is in progress, so a double tap saves once. */
  run: (...args: Arguments) => void;
  isRunning: boolean;
  /** The last failure in the user's words, until the next run. */
  errorMessage: string | null;
}

/** Runs an asynchronous handler for a sheet or form that shows `errorMessage` itself. */
export function useInlineAction<Arguments extends unknown[]>(
  perform: (...args: Arguments) => Promise<unknown>,
  onFailure?: (errorMessage: string) => void,
): Action<Arguments> {
  const isLocked = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runOnce(args: Arguments): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    setErrorMessage(null);
    try {
      await perform(...args);
    } catch (error) {
      const message = getErrorMessage(error);
      setErrorMessage(message);
      onFailure?.(message);
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return { run: (...args) => void runOnce(args), isRunning, errorMessage };
}

/** Runs an asynchronous handler and shows its failure as a toast. */
export function useAction<Arguments extends unknown[]>(
  perform: (...args: Arguments) => Promise<unknown>,
): Action<Arguments> {
  return useInlineAction(perform, (errorMessage) => showToast('danger', errorMessage));
}
