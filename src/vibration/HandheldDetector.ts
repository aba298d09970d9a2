import { hasReached } from "@/series/duration";
import type { Vector3 } from "./types";
import { getAngleDegrees } from "./vector";

const MAX_TILT_DEGREES = 20;
const MAX_TURN_DEGREES = 10;
const TURN_WINDOW_SEC = 1;

/** A phone is handheld while it is over 20° from flat, face up or down, or has turned over 10° in the last second. */
export class HandheldDetector {
  private history: { gravity: Vector3; timestampSec: number }[] = [];

  /** Adds the gravity vector at `timestampSec` and returns whether the phone is handheld. */
  detectHandling(gravity: Vector3, timestampSec: number): boolean {
    this.history = this.history.filter((entry) => hasReached(TURN_WINDOW_SEC, timestampSec - entry.timestampSec));
    const hasTurned = this.history.some((entry) => getAngleDegrees(entry.gravity, gravity) > MAX_TURN_DEGREES);
    this.history.push({ gravity, timestampSec });
    return hasTurned || getAngleDegrees(gravity, { x: 0, y: 0, z: gravity.z < 0 ? -1 : 1 }) > MAX_TILT_DEGREES;
  }
}
