import type { Accelerometer, Unsubscribe } from "@/services/types";
import type { AccelerationSample } from "@/vibration/types";
import { createRestMotion, type MotionSignal } from "./motionSignals";

const DELIVERY_INTERVAL_MS = 100;

/** Emits `signal` in real time. */
export class FakeAccelerometer implements Accelerometer {
  isPresent = true;
  /** Null delivers no samples. */
  signal: MotionSignal | null = createRestMotion();
  sampleRateHz = 100;
  /** The sensor time of the last sample. */
  timestampSec = 0;
  private dueSampleCount = 0;
  private readonly listeners = new Set<(sample: AccelerationSample) => void>();

  get isRunning(): boolean {
    return this.listeners.size > 0;
  }

  isAvailable(): Promise<boolean> {
    return Promise.resolve(this.isPresent);
  }

  subscribe(onSample: (sample: AccelerationSample) => void): Unsubscribe {
    const timer = setInterval(() => this.emitMotion(DELIVERY_INTERVAL_MS / 1000), DELIVERY_INTERVAL_MS);
    this.listeners.add(onSample);
    return () => {
      clearInterval(timer);
      this.listeners.delete(onSample);
    };
  }

  /** Delivers the samples of the next `durationSec`. */
  emitMotion(durationSec: number): void {
    if (!this.isRunning || !this.signal) return;
    for (this.dueSampleCount += durationSec * this.sampleRateHz; this.dueSampleCount >= 1; this.dueSampleCount--) {
      this.timestampSec += 1 / this.sampleRateHz;
      const sample = { ...this.signal(this.timestampSec), timestampSec: this.timestampSec };
      for (const listener of this.listeners) listener(sample);
    }
  }
}
