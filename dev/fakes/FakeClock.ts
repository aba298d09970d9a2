import { type Clock, createUtcOffsetReader } from "@/time/clock";

/** Runs with the system clock, or with Jest's, from a time that can be set. */
export class FakeClock implements Clock {
  getUtcOffsetMinutes = createUtcOffsetReader();
  private skewMs = 0;

  getEpochMs(): number {
    return Date.now() + this.skewMs;
  }

  /** `isoTime` must carry its UTC offset. */
  setTime(isoTime: string): void {
    this.skewMs = Date.parse(isoTime) - Date.now();
  }

  /** `timeZone` is an IANA name such as `Europe/London`. */
  setTimeZone(timeZone: string): void {
    this.getUtcOffsetMinutes = createUtcOffsetReader(timeZone);
  }

  /** Moves the time without running any timer. */
  skipTime(durationSec: number): void {
    this.skewMs += Math.round(durationSec * 1000);
  }
}
