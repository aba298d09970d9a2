import { LevelHistogram } from "@/series/LevelHistogram";
import { convertDbToPower, convertPowerToDb } from "@/series/numbers";
import type { FrequencyWeighting, SoundFrame, TimeWeighting, WeightedLevels } from "./types";

/** Unclamped levels in dB. */
export interface SoundStatistics {
  durationSec: number;
  isOverloaded: boolean;
  leq: number;
  max: number;
  min: number;
  peak: number;
  l10: number;
  l50: number;
  l90: number;
}

export function getWeightedLevels(frame: SoundFrame, weighting: FrequencyWeighting): WeightedLevels {
  const levels = frame.levels[weighting];
  if (!levels) throw new Error(`Frame has no levels for weighting=${weighting}; request it when subscribing.`);
  return levels;
}

/** Accumulates the statistics of one frequency and time weighting in constant memory. */
export class SoundAccumulator {
  private readonly histogram = new LevelHistogram();
  private durationSec = 0;
  private energy = 0;
  private max = -Infinity;
  private min = Infinity;
  private peak = -Infinity;
  private isOverloaded = false;

  constructor(
    private readonly freqWeighting: FrequencyWeighting,
    private readonly timeWeighting: TimeWeighting,
  ) {}

  add(frame: SoundFrame): void {
    const levels = getWeightedLevels(frame, this.freqWeighting);
    const detector = levels[this.timeWeighting];
    this.durationSec += frame.durationSec;
    this.energy += convertDbToPower(levels.leqDb) * frame.durationSec;
    this.max = Math.max(this.max, detector.maxDb);
    this.min = Math.min(this.min, detector.minDb);
    this.peak = Math.max(this.peak, levels.peakDb);
    this.isOverloaded ||= frame.isOverloaded;
    this.histogram.add(detector.levelDb);
  }

  /** Returns null before the first frame. */
  getStatistics(): SoundStatistics | null {
    const { durationSec, isOverloaded, max, min, peak, histogram } = this;
    if (durationSec === 0) return null;
    return {
      durationSec,
      isOverloaded,
      leq: convertPowerToDb(this.energy / durationSec),
      max,
      min,
      peak,
      l10: histogram.getExceededLevel(10),
      l50: histogram.getExceededLevel(50),
      l90: histogram.getExceededLevel(90),
    };
  }
}
