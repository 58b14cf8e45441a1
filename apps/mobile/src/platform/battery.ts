export interface Battery {
  /** From 0 to 100, or null when the device reports no level. */
  getLevelPercent(): Promise<number | null>;
}
