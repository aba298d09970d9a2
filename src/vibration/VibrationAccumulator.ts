import { LevelHistogram } from "@/series/LevelHistogram";
import type { VibrationReading } from "./types";
import { convertAccelerationToDb, convertDbToAcceleration } from "./vibrationScale";

/** Accelerations in m/s². */
export interface VibrationStatistics {
  durationSec: number;
  rms: number;
  /** The highest 1 s RMS. */
  max: number;
  /** The largest single sample. */
  peak: number;
  /** The 1 s RMS that was exceeded 90 % of the time. */
  background: number;
}

/** Accumulates vibration statistics in constant memory. */
export class VibrationAccumulator {
  private readonly histogram = new LevelHistogram();
  private durationSec = 0;
  private energy = 0;
  private max = 0;
  private peak = 0;

  add({ rms, peak, durationSec }: VibrationReading): void {
    this.durationSec += durationSec;
    this.energy += rms ** 2 * durationSec;
    this.max = Math.max(this.max, rms);
    this.peak = Math.max(this.peak, peak);
    this.histogram.add(convertAccelerationToDb(rms));
  }

  /** Returns null before the first reading. */
  getStatistics(): VibrationStatistics | null {
    const { durationSec, max, peak } = this;
    if (durationSec === 0) return null;
    const background = Math.min(max, convertDbToAcceleration(this.histogram.getExceededLevel(90)));
    return { durationSec, rms: Math.sqrt(this.energy / durationSec), max, peak, background };
  }
}
