import { roundTo } from "@/series/numbers";
import { getAxisRms, sumSpans } from "./rms";
import type { Vector3, VibrationFrame } from "./types";
import { mapAxes } from "./vector";

export const ZERO_DURATION_SEC = 5;
/** More than this on an axis, in m/s² RMS, is real vibration, which a zero would erase from later readings. */
export const MAX_SELF_NOISE = 0.05;

/** Returns the RMS of each axis over `frames`, or null if any axis exceeds MAX_SELF_NOISE. */
export function estimateSelfNoise(frames: readonly VibrationFrame[]): Vector3 | null {
  const axisRms = getAxisRms(sumSpans(frames));
  if (Math.max(axisRms.x, axisRms.y, axisRms.z) > MAX_SELF_NOISE) return null;
  return mapAxes(axisRms, (rms) => roundTo(rms, 5));
}
