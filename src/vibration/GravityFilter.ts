import { hasReached } from "@/series/duration";
import type { Vector3 } from "./types";

const CUTOFF_HZ = 0.4;
const SETTLING_SEC = 0.5;

/** Estimates gravity and constant bias with a 0.4 Hz low-pass; a sample less the estimate is its 0.4 Hz high-pass. */
export class GravityFilter {
  gravity: Vector3;
  private previous: Vector3;
  private elapsedSec = 0;

  constructor(firstSample: Vector3) {
    this.gravity = firstSample;
    this.previous = firstSample;
  }

  /** False during the first 0.5 s, in which the estimate is the plain mean of the samples. */
  get isSettled(): boolean {
    return hasReached(this.elapsedSec, SETTLING_SEC);
  }

  /** Uses the bilinear transform with each sample's own interval, so that the cut-off holds at an uneven rate. */
  update(sample: Vector3, intervalSec: number): void {
    const { gravity, previous } = this;
    const halfAngle = Math.PI * CUTOFF_HZ * intervalSec;
    const weight = this.isSettled ? (2 * halfAngle) / (1 + halfAngle) : intervalSec / (this.elapsedSec + intervalSec);
    this.gravity = {
      x: gravity.x + weight * ((sample.x + previous.x) / 2 - gravity.x),
      y: gravity.y + weight * ((sample.y + previous.y) / 2 - gravity.y),
      z: gravity.z + weight * ((sample.z + previous.z) / 2 - gravity.z),
    };
    this.previous = sample;
    this.elapsedSec += intervalSec;
  }
}
