export interface Clock {
  getEpochMs(): number;
  /** Returns the minutes by which the phone's time zone is ahead of UTC at `epochMs`. */
  getUtcOffsetMinutes(epochMs: number): number;
}

export const systemClock: Clock = {
  getEpochMs: () => Date.now(),
  getUtcOffsetMinutes: (epochMs) => -new Date(epochMs).getTimezoneOffset(),
};
