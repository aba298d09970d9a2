import { hasReached } from "@/series/duration";
import { GravityFilter } from "./GravityFilter";
import { HandheldDetector } from "./HandheldDetector";
import type { AccelerationSample, VibrationFrame } from "./types";

const FRAME_SEC = 0.1;
/** A larger step between two timestamps, in either direction, is a discontinuity and not measured time. */
const MAX_INTERVAL_SEC = 0.5;

function createEmptyFrame(): VibrationFrame {
  return { durationSec: 0, sampleCount: 0, energy: { x: 0, y: 0, z: 0 }, peak: 0, isHandheld: false };
}

/** Removes gravity from accelerometer samples and sums them into frames, timed by the samples' own timestamps. */
export class VibrationFramer {
  private filter: GravityFilter | null = null;
  private handheldDetector = new HandheldDetector();
  private frame = createEmptyFrame();
  private lastTimestampSec = -Infinity;
  private skipSec = 0;
  private wasHandheld = false;

  /** Ignores the next `skipSec`, then estimates gravity afresh, so that no filter transient of a jolt remains. */
  restart(skipSec = 0): void {
    this.filter = null;
    this.handheldDetector = new HandheldDetector();
    this.frame = createEmptyFrame();
    this.skipSec = skipSec;
  }

  /** Returns the frame that `sample` completes, if any. */
  processSample(sample: AccelerationSample): VibrationFrame | null {
    const intervalSec = sample.timestampSec - this.lastTimestampSec;
    const isContinuous = Math.abs(intervalSec) <= MAX_INTERVAL_SEC;
    if (isContinuous && intervalSec <= 0) return null;
    this.lastTimestampSec = sample.timestampSec;

    if (isContinuous) this.skipSec -= intervalSec;
    else this.restart(this.skipSec);
    if (this.skipSec > 0) return null;

    if (!this.filter) {
      this.filter = new GravityFilter(sample);
      return null;
    }
    this.filter.update(sample, intervalSec);
    return this.filter.isSettled ? this.accumulateSample(sample, intervalSec, this.filter) : null;
  }

  private accumulateSample(
    sample: AccelerationSample,
    intervalSec: number,
    { gravity }: GravityFilter,
  ): VibrationFrame | null {
    const { frame } = this;
    const squareX = (sample.x - gravity.x) ** 2;
    const squareY = (sample.y - gravity.y) ** 2;
    const squareZ = (sample.z - gravity.z) ** 2;
    frame.energy.x += squareX * intervalSec;
    frame.energy.y += squareY * intervalSec;
    frame.energy.z += squareZ * intervalSec;
    frame.peak = Math.max(frame.peak, Math.sqrt(squareX + squareY + squareZ));
    frame.durationSec += intervalSec;
    frame.sampleCount += 1;
    if (!hasReached(frame.durationSec, FRAME_SEC)) return null;

    this.frame = createEmptyFrame();
    frame.isHandheld = this.handheldDetector.detectHandling(gravity, sample.timestampSec);
    const wasPutDown = this.wasHandheld && !frame.isHandheld;
    this.wasHandheld = frame.isHandheld;
    if (!wasPutDown) return frame;

    // The estimate still lags the last movement, which would read as vibration.
    this.restart();
    return null;
  }
}
