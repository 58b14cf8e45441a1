import type { Clock } from '../clock';

export function createNativeClock(): Clock {
  return {
    now: () => new Date(),
    getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}
