import { type Clock, systemClock } from "@/time/clock";

/** Runs with the system clock, or with Jest's, from a time that can be set. */
export class FakeClock implements Clock {
  /** Null uses the system time zone. */
  private zoneFormatter: Intl.DateTimeFormat | null = null;
  private skewMs = 0;

  getEpochMs(): number {
    return Date.now() + this.skewMs;
  }

  getUtcOffsetMinutes(epochMs: number): number {
    if (!this.zoneFormatter) return systemClock.getUtcOffsetMinutes(epochMs);
    const [, sign = "+", hours = "0", minutes = "0"] =
      /([+-])(\d\d):(\d\d)$/.exec(this.zoneFormatter.format(epochMs)) ?? [];
    return Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes));
  }

  /** `isoTime` must carry its UTC offset. */
  setTime(isoTime: string): void {
    this.skewMs = Date.parse(isoTime) - Date.now();
  }

  /** `timeZone` is an IANA name such as `Europe/London`. */
  setTimeZone(timeZone: string): void {
    this.zoneFormatter = new Intl.DateTimeFormat("en-US", { timeZone, timeZoneName: "longOffset" });
  }

  /** Moves the time without running any timer. */
  skipTime(durationSec: number): void {
    this.skewMs += Math.round(durationSec * 1000);
  }
}
