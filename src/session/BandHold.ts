import { getWorseBand, type LevelBand } from "@/series/levelBand";

const HOLD_MS = 600;

/** Lets the screen colour rise at once but fall only after 600 ms, so that a level on a boundary does not flash. */
export class BandHold {
  private band: LevelBand | null = null;
  private lastSeenMs = 0;

  holdBand(liveBand: LevelBand | null, nowMs: number): LevelBand | null {
    const isFalling = liveBand && this.band && getWorseBand(liveBand, this.band) !== liveBand;
    if (!isFalling || Math.abs(nowMs - this.lastSeenMs) >= HOLD_MS) {
      this.band = liveBand;
      this.lastSeenMs = nowMs;
    }
    return this.band;
  }
}
