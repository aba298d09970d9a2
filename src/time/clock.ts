import { HOURS_PER_DAY, MS_PER_MINUTE } from "./units";

export interface Clock {
  getEpochMs(): number;
  /** Returns the minutes by which the phone's time zone is ahead of UTC at `epochMs`. */
  getUtcOffsetMinutes(epochMs: number): number;
}

/**
 * Returns `getUtcOffsetMinutes` for an IANA `timeZone`, or by default for the system's zone at the time of this call.
 * It compares the formatted local time with UTC, because Hermes on iOS cannot format an offset.
 */
export function createUtcOffsetReader(timeZone?: string): Clock["getUtcOffsetMinutes"] {
  const formatter = new Intl.DateTimeFormat("en-US", {
    timeZone,
    year: "numeric",
    month: "numeric",
    day: "numeric",
    hour: "numeric",
    minute: "numeric",
    hourCycle: "h23",
  });
  return (epochMs) => {
    const localTime = formatter.format(epochMs);
    const [month = NaN, day, year = NaN, hour = NaN, minute] = (localTime.match(/\d+/g) ?? []).map(Number);
    // Hermes on Android writes the hour after midnight as 24, even for h23.
    const localMs = Date.UTC(year, month - 1, day, hour % HOURS_PER_DAY, minute);
    return localMs / MS_PER_MINUTE - Math.floor(epochMs / MS_PER_MINUTE);
  };
}
