import type { Clock } from '../platform/clock';

/** The device's clock, corrected by its offset from the server's. */
export class ServerClock implements Clock {
  /** Server time minus device time. */
  offsetMs = 0;

  constructor(private readonly deviceClock: Clock) {}

  now(): Date {
    return new Date(this.deviceClock.now().getTime() + this.offsetMs);
  }

  /** Returns the present as a UTC ISO 8601 string. */
  getTimestamp(): string {
    return this.now().toISOString();
  }

  getTimeZone(): string {
    return this.deviceClock.getTimeZone();
  }

  /**
   * Takes the time in a response that has just arrived, `roundTripMs` after its request left. An
   * offset that the response does not contradict is kept, so latency never moves a correct clock.
   * Otherwise the clock takes the earliest possible time, because the server clamps future ones.
   */
  correctOffset(serverTime: string, roundTripMs: number): void {
    const minOffsetMs = Date.parse(serverTime) - this.deviceClock.now().getTime();
    const isConsistent = this.offsetMs >= minOffsetMs && this.offsetMs <= minOffsetMs + roundTripMs;
    if (!isConsistent) this.offsetMs = minOffsetMs;
  }
}
