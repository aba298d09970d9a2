import { hasReached } from "@/series/duration";
import { RollingMean } from "@/series/RollingMean";
import { getVectorRms, sumSpans } from "./rms";
import type { AccelerationSample, LiveVibration, Vector3, VibrationFrame, VibrationReading } from "./types";
import { VibrationFramer } from "./VibrationFramer";

const RMS_WINDOW_SEC = 1;
/** A reading is held back this long, so that the start of a tap or a pick-up can still be discarded. */
export const READING_DELAY_SEC = 1;
const JOLT_MARGIN_SEC = 0.5;
const UNSTEADY_RMS = 2;
const UNSTEADY_SEC = 1;
const MIN_SAMPLE_RATE_HZ = 20;
const SAMPLE_RATE_WINDOW_SEC = 5;

interface VibrationMeterOptions {
  /** RMS noise of each axis in m/s². */
  selfNoise: Vector3;
  onFrame: (frame: VibrationFrame) => void;
  onLive: (live: LiveVibration) => void;
  onReading: (reading: VibrationReading) => void;
}

/** Returns the shortest run of the newest frames that lasts `durationSec`, or all frames if they last less. */
function takeNewest<Frame extends { durationSec: number }>(frames: readonly Frame[], durationSec: number): Frame[] {
  let start = frames.length;
  let takenSec = 0;
  while (start > 0 && !hasReached(takenSec, durationSec)) {
    start -= 1;
    takenSec += frames[start]?.durationSec ?? 0;
  }
  return frames.slice(start);
}

/** Turns accelerometer samples into a live 1 s RMS, and into delayed readings that are free of handling. */
export class VibrationMeter {
  private readonly framer = new VibrationFramer();
  private readonly sampleRate = new RollingMean(SAMPLE_RATE_WINDOW_SEC);
  private windowFrames: VibrationFrame[] = [];
  private heldReadings: VibrationReading[] = [];
  private strongSec = 0;

  constructor(private readonly options: VibrationMeterOptions) {}

  processSample(sample: AccelerationSample): void {
    const frame = this.framer.processSample(sample);
    if (!frame) return;
    this.options.onFrame(frame);
    this.processFrame(frame);
  }

  /** Discards the second around now, in which a tap or a haptic pulse shook the phone. */
  discardJolt(): void {
    const countFramesBeforeJolt = (frames: { durationSec: number }[]) =>
      frames.length - takeNewest(frames, JOLT_MARGIN_SEC).length;
    this.windowFrames.length = countFramesBeforeJolt(this.windowFrames);
    this.heldReadings.length = countFramesBeforeJolt(this.heldReadings);
    this.framer.restart(JOLT_MARGIN_SEC);
  }

  private processFrame(frame: VibrationFrame): void {
    const { isHandheld, durationSec } = frame;
    const comparableFrames = this.windowFrames.filter((earlier) => earlier.isHandheld === isHandheld);
    this.windowFrames = takeNewest([...comparableFrames, frame], RMS_WINDOW_SEC);
    this.sampleRate.add(frame.sampleCount / durationSec, durationSec);

    const window = sumSpans(this.windowFrames);
    const rms = getVectorRms(window, this.options.selfNoise);
    const isWindowFull = hasReached(window.durationSec, RMS_WINDOW_SEC);
    this.strongSec = rms > UNSTEADY_RMS ? this.strongSec + durationSec : 0;

    if (isHandheld) this.heldReadings = [];
    else if (isWindowFull) this.holdReading({ durationSec, peak: frame.peak, rms });

    if (isHandheld || isWindowFull) {
      this.options.onLive({
        durationSec,
        rms,
        isHandheld,
        isUnsteady: isHandheld || this.strongSec > UNSTEADY_SEC,
        isSampleRateLow: (this.sampleRate.getMean() ?? Infinity) < MIN_SAMPLE_RATE_HZ,
      });
    }
  }

  private holdReading(reading: VibrationReading): void {
    const readings = [...this.heldReadings, reading];
    this.heldReadings = takeNewest(readings, READING_DELAY_SEC);
    for (const released of readings.slice(0, readings.length - this.heldReadings.length)) {
      this.options.onReading(released);
    }
  }
}
