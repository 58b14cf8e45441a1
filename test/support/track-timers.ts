/**
 * Tracks the pending timers that files matching `filePattern` start, until `stopTracking`.
 * It assigns the globals, because Testing Library takes a spied `setTimeout` for fake timers.
 */
export function trackTimers(filePattern: RegExp) {
  const { setTimeout, setInterval, clearTimeout, clearInterval } = globalThis;
  const pendingTimers = new Set<unknown>();

  function wrapStartFunction(startTimer) {
    return (callback, delayMs, ...args) => {
      const timer = startTimer(() => {
        if (startTimer === setTimeout) pendingTimers.delete(timer);
        callback(...args);
      }, delayMs);
      const [, , callerFrame = ''] = new Error().stack.split('\n');
      if (filePattern.test(callerFrame)) pendingTimers.add(timer);
      return timer;
    };
  }

  function wrapClearFunction(clearTimer) {
    return (timer) => {
      pendingTimers.delete(timer);
      clearTimer(timer);
    };
  }

  Object.assign(globalThis, {
    setTimeout: wrapStartFunction(setTimeout),
    setInterval: wrapStartFunction(setInterval),
    clearTimeout: wrapClearFunction(clearTimeout),
    clearInterval: wrapClearFunction(clearInterval),
  });
  return {
    getPendingCount: () => pendingTimers.size,
    stopTracking: () =>
      Object.assign(globalThis, { setTimeout, setInterval, clearTimeout, clearInterval }),
  };
}
