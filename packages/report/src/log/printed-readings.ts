import type { ResolvedReading } from '@drying/domain/corrections';

/**
 * The readings of one point that a table prints: every on-site or corrected one, and the last
 * gateway reading of each local day. `readings` must be ordered by time.
 */
export function selectPrintedReadings<Reading extends ResolvedReading<{ voided: boolean }>>(
  readings: readonly Reading[],
  resolveDate: (timestamp: string) => string,
): Reading[] {
  const lastRemoteReadingsByDate = new Map<string, Reading>();
  for (const reading of readings) {
    if (reading.on_site || reading.voided) continue;
    lastRemoteReadingsByDate.set(resolveDate(reading.measured_at), reading);
  }
  const dailyReadings = new Set(lastRemoteReadingsByDate.values());
  return readings.filter(
    (reading) => reading.on_site || reading.history.length > 0 || dailyReadings.has(reading),
  );
}
