import type { Accelerometer, Unsubscribe } from "@/services/types";
import type { LiveVibration, Vector3, VibrationFrame, VibrationReading } from "@/vibration/types";
import { ZERO_VECTOR } from "@/vibration/vector";
import { VibrationMeter } from "@/vibration/VibrationMeter";
import { Observable } from "./Observable";
import type { SensorStatus } from "./SoundInput";

const STALL_CHECK_INTERVAL_MS = 2000;

interface VibrationSubscriber {
  /** Receives each frame at once; `onJolt` reports afterwards that a tap spoiled it. */
  onFrame?: (frame: VibrationFrame) => void;
  onJolt?: () => void;
  onLive?: (live: LiveVibration) => void;
  onReading?: (reading: VibrationReading) => void;
}

/** Delivers vibration readings. The accelerometer runs only in the foreground and while there is a subscriber. */
export class VibrationInput {
  readonly status = new Observable<SensorStatus>("idle");
  private subscribers: readonly VibrationSubscriber[] = [];
  private isForeground = false;
  private selfNoise = ZERO_VECTOR;
  private meter = this.createMeter();
  private stopSensor: (() => void) | null = null;
  private hasNewSample = false;

  constructor(private readonly accelerometer: Accelerometer) {}

  subscribe(subscriber: VibrationSubscriber): Unsubscribe {
    this.subscribers = [...this.subscribers, subscriber];
    this.updateSensor();
    return () => {
      this.subscribers = this.subscribers.filter((other) => other !== subscriber);
      this.updateSensor();
    };
  }

  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    this.updateSensor();
  }

  setSelfNoise(selfNoise: Vector3): void {
    this.selfNoise = selfNoise;
    this.restartFilters();
  }

  /** A restart follows a tap, or a return to the app, so it begins by discarding that jolt. */
  restartFilters(): void {
    this.meter = this.createMeter();
    this.discardJolt();
  }

  discardJolt(): void {
    this.meter.discardJolt();
    for (const subscriber of this.subscribers) subscriber.onJolt?.();
  }

  private createMeter(): VibrationMeter {
    return new VibrationMeter({
      selfNoise: this.selfNoise,
      onFrame: (frame) => {
        for (const subscriber of this.subscribers) subscriber.onFrame?.(frame);
      },
      onLive: (live) => {
        if (this.stopSensor) this.status.setState("running");
        for (const subscriber of this.subscribers) subscriber.onLive?.(live);
      },
      onReading: (reading) => {
        for (const subscriber of this.subscribers) subscriber.onReading?.(reading);
      },
    });
  }

  private updateSensor(): void {
    const isNeeded = this.isForeground && this.subscribers.length > 0;
    if (isNeeded && !this.stopSensor) {
      this.restartFilters();
      this.stopSensor = this.startSensor();
      this.status.setState("starting");
    } else if (!isNeeded && this.stopSensor) {
      this.stopSensor();
      this.stopSensor = null;
      this.status.setState("idle");
    }
  }

  private startSensor(): () => void {
    const unsubscribe = this.accelerometer.subscribe((sample) => {
      this.hasNewSample = true;
      this.meter.processSample(sample);
    });
    const stallCheck = setInterval(() => {
      if (!this.hasNewSample) this.status.setState("unavailable");
      this.hasNewSample = false;
    }, STALL_CHECK_INTERVAL_MS);
    return () => {
      clearInterval(stallCheck);
      unsubscribe();
    };
  }
}
