export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

/** Acceleration in m/s², gravity included. */
export interface AccelerationSample extends Vector3 {
  /** Sensor time; its origin is arbitrary. */
  timestampSec: number;
}

/** About 100 ms of acceleration without gravity. */
export interface VibrationFrame {
  durationSec: number;
  sampleCount: number;
  /** The integral of a² over the frame for each axis, in m²/s³. */
  energy: Vector3;
  /** The largest magnitude in m/s². */
  peak: number;
  isHandheld: boolean;
}

/** The value to display now. It may later be discarded as the jolt of a tap or a pick-up. */
export interface LiveVibration {
  /** The time since the previous value. */
  durationSec: number;
  /** RMS over the last second in m/s². */
  rms: number;
  isHandheld: boolean;
  /** True while handheld, or after more than 1 s above 2 m/s². */
  isUnsteady: boolean;
  isSampleRateLow: boolean;
}

/** A frame that is known to be free of handling, and so enters statistics, exposure and incidents. */
export interface VibrationReading extends Pick<VibrationFrame, "durationSec" | "peak"> {
  /** RMS in m/s² over the second that ends with this frame, less the self-noise. */
  rms: number;
}
