import { getBand, type LevelBand } from "@/series/levelBand";
import { roundTo } from "@/series/numbers";

/** The reference acceleration of ISO 1683, in m/s². */
const REFERENCE_ACCELERATION = 1e-6;
const MIN_ACCELERATION = 0.001;
/** In m/s². */
const BAND_THRESHOLDS = [0.05, 0.315, 0.5, 1.15] as const;

/** Returns the acceleration in m/s² as it is stored. */
export function roundAcceleration(acceleration: number): number {
  return roundTo(acceleration, 3);
}

export function convertAccelerationToDb(acceleration: number): number {
  return 20 * Math.log10(Math.max(acceleration, MIN_ACCELERATION) / REFERENCE_ACCELERATION);
}

export function convertDbToAcceleration(levelDb: number): number {
  return REFERENCE_ACCELERATION * 10 ** (levelDb / 20);
}

export function getVibrationBand(rms: number): LevelBand {
  return getBand(roundAcceleration(rms), BAND_THRESHOLDS);
}
