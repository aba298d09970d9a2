export const FREQUENCY_WEIGHTINGS = ["A", "C", "Z"] as const;
export type FrequencyWeighting = (typeof FREQUENCY_WEIGHTINGS)[number];

export const TIME_WEIGHTINGS = ["fast", "slow"] as const;
export type TimeWeighting = (typeof TIME_WEIGHTINGS)[number];

export interface PcmBuffer {
  /** Mono samples; full scale is ±1. */
  samples: Float32Array;
  sampleRate: number;
}

/** One time-weighted detector over one frame. */
interface DetectorLevels {
  /** The level at the end of the frame. */
  levelDb: number;
  maxDb: number;
  minDb: number;
}

/** One frequency weighting over one frame. */
export interface WeightedLevels extends Record<TimeWeighting, DetectorLevels> {
  leqDb: number;
  /** The level of the largest weighted sample. */
  peakDb: number;
}

/** The calibrated, unclamped levels of 100 ms of sound. */
export interface SoundFrame {
  durationSec: number;
  isOverloaded: boolean;
  /** A is always present; C and Z only when they were requested. */
  levels: { A: WeightedLevels } & Partial<Record<FrequencyWeighting, WeightedLevels>>;
}
