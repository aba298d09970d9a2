import { hasReached } from "@/series/duration";
import { LevelHistogram } from "@/series/LevelHistogram";
import { RollingMean } from "@/series/RollingMean";
import { SECONDS_PER_MINUTE } from "@/time/units";

export const LEARNING_SEC = 30;
const WINDOW_SEC = 5 * SECONDS_PER_MINUTE;
/** The L90 of 5 min barely moves in a second, and finding it scans the histogram. */
const UPDATE_INTERVAL_SEC = 1;

/** Follows a sensor's background over the last 5 min that lay outside incidents. */
abstract class Background {
  /** Null until LEARNING_SEC have been added. */
  value: number | null = null;
  measuredSec = 0;
  private nextUpdateSec = LEARNING_SEC;

  add(value: number, durationSec: number): void {
    this.addToWindow(value, durationSec);
    this.measuredSec += durationSec;
    if (!hasReached(this.measuredSec, this.nextUpdateSec)) return;
    this.value = this.computeValue();
    this.nextUpdateSec = this.measuredSec + UPDATE_INTERVAL_SEC;
  }

  protected abstract addToWindow(value: number, durationSec: number): void;
  protected abstract computeValue(): number;
}

/** The L90 of the added levels, in dB. */
export class SoundBackground extends Background {
  private readonly histogram = new LevelHistogram();
  private readonly window = new RollingMean(WINDOW_SEC, (levelDb) => this.histogram.remove(levelDb));

  protected addToWindow(levelDb: number, durationSec: number): void {
    this.histogram.add(levelDb);
    this.window.add(levelDb, durationSec);
  }

  protected computeValue(): number {
    return this.histogram.getExceededLevel(90);
  }
}

/** The RMS of the added accelerations, in m/s². */
export class VibrationBackground extends Background {
  private readonly window = new RollingMean(WINDOW_SEC);

  protected addToWindow(rms: number, durationSec: number): void {
    this.window.add(rms ** 2, durationSec);
  }

  protected computeValue(): number {
    return Math.sqrt(this.window.getMean() ?? 0);
  }
}
