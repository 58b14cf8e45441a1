/**
 * Returns the ids of the pending timers that were started in a file matching `filePattern`.
 * `jest.restoreAllMocks` ends the tracking.
 */
export function trackTimers(filePattern: RegExp): Set<unknown> {
  const pendingTimers = new Set<unknown>();

  for (const name of ['setTimeout', 'setInterval'] as const) {
    const startTimer = globalThis[name];
    jest.spyOn(globalThis, name).mockImplementation((callback, delayMs, ...args) => {
      const timer = startTimer(() => {
        if (name === 'setTimeout') pendingTimers.delete(timer);
        callback(...args);
      }, delayMs);
      const callerFrame = new Error()
        .stack!.split('\n')
        .slice(1)
        .find((frame) => !/track-timers|jest-mock/.test(frame));
      if (filePattern.test(callerFrame ?? '')) pendingTimers.add(timer);
      return timer;
    });
  }

  for (const name of ['clearTimeout', 'clearInterval'] as const) {
    const clearTimer = globalThis[name];
    jest.spyOn(globalThis, name).mockImplementation((timer) => {
      pendingTimers.delete(timer);
      clearTimer(timer);
    });
  }
  return pendingTimers;
}
