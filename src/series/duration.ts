/** Absorbs the rounding error of summed durations: ten times 0.1 is less than 1 in floating point. */
export const DURATION_TOLERANCE_SEC = 1e-6;

export function hasReached(durationSec: number, targetSec: number): boolean {
  return durationSec >= targetSec - DURATION_TOLERANCE_SEC;
}
