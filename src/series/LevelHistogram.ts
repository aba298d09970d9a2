import { clampValue } from "./numbers";

const BINS_PER_DB = 10;
const BIN_COUNT = 180 * BINS_PER_DB;

function getBinIndex(levelDb: number): number {
  return clampValue(Math.round(levelDb * BINS_PER_DB), 0, BIN_COUNT - 1);
}

/** Counts levels from 0 to 180 dB in 0.1 dB bins, which gives percentiles in constant memory. */
export class LevelHistogram {
  private readonly counts = new Uint32Array(BIN_COUNT);
  private totalCount = 0;
  private highestIndex = 0;

  add(levelDb: number): void {
    const index = getBinIndex(levelDb);
    this.counts[index] = (this.counts[index] ?? 0) + 1;
    this.totalCount += 1;
    this.highestIndex = Math.max(this.highestIndex, index);
  }

  /** Removes one earlier `add(levelDb)`. */
  remove(levelDb: number): void {
    const index = getBinIndex(levelDb);
    this.counts[index] = (this.counts[index] ?? 0) - 1;
    this.totalCount -= 1;
    while (this.highestIndex > 0 && this.counts[this.highestIndex] === 0) this.highestIndex -= 1;
  }

  /** Returns the level that `percent` % of the counted levels reach or exceed. */
  getExceededLevel(percent: number): number {
    const { counts } = this;
    let remainingCount = (this.totalCount * percent) / 100;
    for (let index = this.highestIndex; index > 0; index--) {
      remainingCount -= counts[index] as number;
      if (remainingCount <= 0) return index / BINS_PER_DB;
    }
    return 0;
  }
}
