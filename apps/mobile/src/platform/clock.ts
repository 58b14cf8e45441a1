export interface Clock {
  now(): Date;
  /** The device's current IANA time zone, such as "America/Chicago". */
  getTimeZone(): string;
}
