import { DURATION_TOLERANCE_SEC } from "./duration";

/** The time-weighted mean of the values added over the last `windowSec` of measured time. */
export class RollingMean {
  private entries: { value: number; durationSec: number }[] = [];
  /** Earlier entries have been evicted. They are removed in bulk, because `shift` moves every element on Hermes. */
  private oldestIndex = 0;
  private durationSec = 0;
  private integral = 0;

  constructor(
    private readonly windowSec: number,
    /** Called with each value that leaves the window. */
    private readonly onEvict?: (value: number) => void,
  ) {}

  add(value: number, durationSec: number): void {
    this.entries.push({ value, durationSec });
    this.durationSec += durationSec;
    this.integral += value * durationSec;

    let oldest = this.entries[this.oldestIndex];
    while (oldest && this.durationSec - oldest.durationSec >= this.windowSec - DURATION_TOLERANCE_SEC) {
      this.oldestIndex += 1;
      this.durationSec -= oldest.durationSec;
      this.integral -= oldest.value * oldest.durationSec;
      this.onEvict?.(oldest.value);
      oldest = this.entries[this.oldestIndex];
    }
    if (this.oldestIndex > this.entries.length / 2) {
      this.entries = this.entries.slice(this.oldestIndex);
      this.oldestIndex = 0;
    }
  }

  /** Returns null while the window is empty. Values must not be negative. */
  getMean(): number | null {
    // Subtracting evicted values can leave a rounding error just below zero.
    return this.entries.length === 0 ? null : Math.max(0, this.integral) / this.durationSec;
  }
}
