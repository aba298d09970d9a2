import {
  createHandheldMotion,
  createRestMotion,
  createSineMotion,
  GRAVITY,
  type MotionSignal,
} from "@dev/fakes/motionSignals";
import { createRandom } from "@dev/fakes/random";
import { expectWithin } from "@dev/testing/expectWithin";
import { estimateSelfNoise } from "../selfNoise";
import type { LiveVibration, VibrationFrame } from "../types";
import { ZERO_VECTOR } from "../vector";
import { VibrationAccumulator } from "../VibrationAccumulator";
import { VibrationMeter } from "../VibrationMeter";
import { convertAccelerationToDb } from "../vibrationScale";

function createTestMeter(selfNoise = ZERO_VECTOR) {
  const accumulator = new VibrationAccumulator();
  const liveValues: LiveVibration[] = [];
  const frames: VibrationFrame[] = [];
  const meter = new VibrationMeter({
    selfNoise,
    onFrame: (frame) => frames.push(frame),
    onLive: (live) => liveValues.push(live),
    onReading: (reading) => accumulator.add(reading),
  });
  const getRandom = createRandom();
  let timeSec = 0;
  let clockErrorSec = 0;
  return {
    frames,
    liveValues,
    getLive: () => liveValues.at(-1),
    getStatistics: () => accumulator.getStatistics(),
    discardJolt: () => meter.discardJolt(),
    shiftTimestamps: (shiftSec: number) => void (clockErrorSec += shiftSec),
    /** `jitter` is the largest deviation of an interval, as a fraction of its nominal length. */
    feedMotion: (signal: MotionSignal, durationSec: number, { sampleRateHz = 100, jitter = 0 } = {}) => {
      for (let index = 0; index < durationSec * sampleRateHz; index++) {
        timeSec += (1 + jitter * getRandom()) / sampleRateHz;
        meter.processSample({ ...signal(timeSec), timestampSec: timeSec + clockErrorSec });
      }
    },
  };
}

function createTilt(degrees: number): MotionSignal {
  const angle = (degrees * Math.PI) / 180;
  return () => ({ x: 0, y: GRAVITY * Math.sin(angle), z: GRAVITY * Math.cos(angle) });
}

describe("level", () => {
  it.each([
    [0, 0, 1],
    [0, 0, -1],
    [0, 0.17, 0.98],
  ])("reads under 0.02 m/s² from the first value for a constant (%d, %d, %d) g", (x, y, z) => {
    const { feedMotion, getStatistics } = createTestMeter();

    feedMotion(() => ({ x: x * GRAVITY, y: y * GRAVITY, z: z * GRAVITY }), 5);

    expect(getStatistics()?.max).toBeLessThan(0.02);
  });

  it.each([
    { sampleRateHz: 50, jitter: 0 },
    { sampleRateHz: 100, jitter: 0 },
    { sampleRateHz: 50, jitter: 0.4 },
    { sampleRateHz: 100, jitter: 0.4 },
  ])("reads a 0.1 g sine of 5 Hz as 0.693 m/s² and 116.8 dB at $sampleRateHz Hz, jitter $jitter", (timing) => {
    const { feedMotion, getLive, getStatistics } = createTestMeter();

    feedMotion(createSineMotion((0.1 * GRAVITY) / Math.SQRT2), 10, timing);

    expectWithin(getLive()?.rms, 0.693, 0.03 * 0.693);
    expectWithin(convertAccelerationToDb(getStatistics()?.rms ?? 0), 116.8, 20 * Math.log10(1.03));
  });

  it("gives the amplitude of a sine as its peak", () => {
    const { feedMotion, getStatistics } = createTestMeter();

    feedMotion(createSineMotion(1, 7), 5);

    expectWithin(getStatistics()?.peak, Math.SQRT2, 0.1);
  });

  it("subtracts the self-noise in power", () => {
    const { feedMotion, getLive } = createTestMeter({ x: 0.05, y: 0.05, z: 0.03 });

    feedMotion(createSineMotion(0.05), 5);

    expectWithin(getLive()?.rms, 0.04, 0.001);
  });
});

describe("timestamps", () => {
  it.each([-3600, -5, -0.3, 5, 3600])("adds no duration and goes on measuring after a jump of %d s", (shiftSec) => {
    const { feedMotion, shiftTimestamps, getStatistics } = createTestMeter();
    feedMotion(createSineMotion(0.5), 10);
    const durationBeforeSec = getStatistics()?.durationSec ?? 0;

    shiftTimestamps(shiftSec);
    feedMotion(createSineMotion(0.5), 10);

    expectWithin(getStatistics()?.durationSec, durationBeforeSec + 9.5, 0.5);
    expectWithin(getStatistics()?.rms, 0.5, 0.015);
  });

  it.each([
    [5, true],
    [19, true],
    [21, false],
  ])("reports a rate of %i Hz as low: %s", (sampleRateHz, expected) => {
    const { feedMotion, getLive } = createTestMeter();

    feedMotion(createRestMotion(), 6, { sampleRateHz });

    expect(getLive()?.isSampleRateLow).toBe(expected);
  });
});

describe("handling", () => {
  it.each([
    [19, false],
    [21, true],
    [159, true],
    [161, false],
  ])("counts a tilt of %i° as handheld: %s", (degrees, expected) => {
    const { feedMotion, getLive } = createTestMeter();

    feedMotion(createTilt(degrees), 3);

    expect(getLive()?.isHandheld).toBe(expected);
  });

  it.each([
    [8, false],
    [16, true],
  ])("counts a turn of %i° within a second as handheld: %s", (degrees, expected) => {
    const { feedMotion, liveValues } = createTestMeter();
    feedMotion(createTilt(0), 3);

    feedMotion(createTilt(degrees), 2);

    expect(liveValues.some((live) => live.isHandheld)).toBe(expected);
  });

  it("keeps picking up, holding and putting down out of the statistics", () => {
    const { feedMotion, getStatistics } = createTestMeter();
    feedMotion(createSineMotion(0.1), 5);

    feedMotion(createHandheldMotion(), 5);
    feedMotion(createSineMotion(0.1), 8);

    expectWithin(getStatistics()?.max, 0.1, 0.005);
  });

  it.each([
    [1.9, 3, false],
    [10, 0.04, false],
    [2.2, 3, true],
  ])("counts %d m/s² for %d s as unsteady: %s", (rms, durationSec, expected) => {
    const { feedMotion, liveValues } = createTestMeter();
    feedMotion(createRestMotion(), 3);

    feedMotion(createSineMotion(rms, 25), durationSec);
    feedMotion(createRestMotion(), 3);

    expect(liveValues.some((live) => live.isUnsteady)).toBe(expected);
  });

  it("counts strong vibration of a phone that lies flat", () => {
    const { feedMotion, getStatistics } = createTestMeter();

    feedMotion(createSineMotion(3, 10), 6);

    expectWithin(getStatistics()?.rms, 3, 0.05);
  });

  it("discards the second around a jolt", () => {
    const { feedMotion, discardJolt, getStatistics } = createTestMeter();
    feedMotion(createSineMotion(0.1), 5);

    feedMotion(createSineMotion(3, 20), 0.4);
    discardJolt();
    feedMotion(createSineMotion(3, 20), 0.4);
    feedMotion(createSineMotion(0.1), 5);

    expectWithin(getStatistics()?.max, 0.1, 0.005);
    expectWithin(getStatistics()?.rms, 0.1, 0.005);
  });
});

describe("self-noise", () => {
  it("is the RMS of each axis at rest", () => {
    const { feedMotion, frames } = createTestMeter();
    feedMotion(createSineMotion(0.03), 5);

    const { x, y, z } = estimateSelfNoise(frames) ?? {};

    expect([x, y]).toEqual([0, 0]);
    expectWithin(z, 0.03, 0.001);
  });

  it("is refused when an axis exceeds 0.05 m/s²", () => {
    const { feedMotion, frames } = createTestMeter();

    feedMotion(createSineMotion(0.052), 5);

    expect(estimateSelfNoise(frames)).toBeNull();
  });
});
