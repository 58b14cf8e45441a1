import { useEffect, useState } from 'react';

const TICK_MS = 1_000;

/** Whole seconds left since `isRunning` last became true. */
export function useCountdown(durationMs: number, isRunning: boolean): number {
  const [elapsedMs, setElapsedMs] = useState(0);
  useEffect(() => {
    if (!isRunning) return;
    const startedAtMs = Date.now();
    const timer = setInterval(() => setElapsedMs(Date.now() - startedAtMs), TICK_MS);
    return () => {
      clearInterval(timer);
      setElapsedMs(0);
    };
  }, [isRunning]);
  return Math.max(0, Math.round((durationMs - elapsedMs) / TICK_MS));
}
