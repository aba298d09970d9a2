import { array, assert, constantFrom, integer, property } from "fast-check";
import { createStreetSound, createTone, type SoundSignal } from "@dev/fakes/soundSignals";
import { expectWithin } from "@dev/testing/expectWithin";
import { createSamples, measureFrames, measureSound, REFERENCE_DB } from "@dev/testing/measureSound";
import { getWeightedLevels, SoundAccumulator } from "../SoundAccumulator";

/** Cuts `samples` into buffers whose lengths cycle through `lengths`. */
function splitSamples(samples: Float32Array, lengths: number[]): Float32Array[] {
  const buffers: Float32Array[] = [];
  for (let start = 0; start < samples.length;) {
    const end = start + (lengths[buffers.length % lengths.length] ?? 1);
    buffers.push(samples.subarray(start, end));
    start = end;
  }
  return buffers;
}

/** A tone that holds each of `levelsDb` for `stepSec`. */
function createSteps(levelsDb: number[], stepSec: number): SoundSignal {
  const tones = levelsDb.map((levelDb) => createTone(levelDb));
  return (timeSec, sampleRate) => tones[Math.trunc(timeSec / stepSec)]?.(timeSec, sampleRate) ?? 0;
}

describe("framing", () => {
  it("gives the same frames for any buffer lengths", () => {
    const bufferLengths = array(integer({ min: 1, max: 12000 }), { minLength: 1, maxLength: 6 });
    assert(
      property(constantFrom(44100, 48000), bufferLengths, (sampleRate, lengths) => {
        const samples = createSamples(createStreetSound(70), 0.4, sampleRate);
        const options = { sampleRate, weighting: "C" } as const;

        expect(measureFrames(splitSamples(samples, lengths), options)).toEqual(measureFrames([samples], options));
      }),
    );
  });

  it.each([8000, 16000, 22050, 44100, 48000])("takes the duration from the sample count at %i Hz", (sampleRate) => {
    expectWithin(measureSound(createTone(60), 5.05, { sampleRate }).durationSec, 5, 0.05);
  });

  it("names the weighting that a frame was not asked for", () => {
    const frames = measureFrames([createSamples(createTone(60), 0.1)]);

    expect(() => frames.map((frame) => getWeightedLevels(frame, "C"))).toThrow("weighting=C");
  });
});

describe("digital silence", () => {
  it.each([64, 256, 511, 512, 4800])("gives no frame for all-zero buffers of %i samples", (length) => {
    expect(measureFrames(splitSamples(new Float32Array(48000), [length]))).toEqual([]);
  });

  it("leaves out a mute that begins and ends inside a buffer", () => {
    const samples = createSamples(createTone(70), 3).fill(0, 50_400, 98_400);

    const levelsDb = measureFrames(splitSamples(samples, [4800])).map(({ levels }) => levels.A.leqDb);

    expectWithin(Math.min(...levelsDb), 70, 0.1);
  });
});

describe("statistics", () => {
  it("has none before the first frame", () => {
    expect(new SoundAccumulator("A", "fast").getStatistics()).toBeNull();
  });

  it("averages energy, not decibels", () => {
    expectWithin(measureSound(createSteps([60, 80], 1), 2).leq, 10 * Math.log10((1e6 + 1e8) / 2), 0.05);
  });

  it("puts the peak of a sine 3 dB above its level", () => {
    expectWithin(measureSound(createTone(80), 1).peak, 83.01, 0.05);
  });

  it("gives the lowest and the highest level", () => {
    const { min, max } = measureSound(createSteps([60, 50, 70], 2), 6);

    expectWithin(min, 50, 0.05);
    expectWithin(max, 70, 0.05);
  });

  it("gives the levels exceeded 10, 50 and 90 % of the time", () => {
    expect(measureSound(createSteps([40, 50, 60, 70, 80], 2), 10)).toMatchObject({ l10: 80, l50: 60, l90: 40 });
  });

  it.each([
    [-0.1, true],
    [-1, false],
  ])("for a sine whose crest is at %d dBFS, sets overload to %s", (crestDbfs, expected) => {
    expect(measureSound(createTone(REFERENCE_DB + crestDbfs - 3.01), 0.2).isOverloaded).toBe(expected);
  });

  it("detects overload before the weighting attenuates it", () => {
    expect(measureSound(createTone(REFERENCE_DB, 40), 0.2).isOverloaded).toBe(true);
  });
});
