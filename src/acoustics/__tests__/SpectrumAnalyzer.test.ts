import { maxIndex } from "d3-array";
import { createTone, mixSounds, type SoundSignal } from "@dev/fakes/soundSignals";
import { expectWithin } from "@dev/testing/expectWithin";
import { createSamples, REFERENCE_DB } from "@dev/testing/measureSound";
import { SpectrumAnalyzer } from "../SpectrumAnalyzer";
import { getSoundCharacterKey, NOMINAL_FREQUENCIES_HZ } from "../thirdOctaveBands";

function analyzeSignal(signal: SoundSignal, durationSec: number, sampleRate = 48000): number[][] {
  const samples = createSamples(signal, durationSec, sampleRate);
  const analyzer = new SpectrumAnalyzer(sampleRate);
  const frameLength = sampleRate / 10;
  return Array.from({ length: samples.length / frameLength }, (_, index) =>
    analyzer.processFrame(samples.subarray(index * frameLength, (index + 1) * frameLength), REFERENCE_DB),
  ).filter((spectrum) => spectrum !== null);
}

it.each([
  [63, 44100],
  [63, 48000],
  [1000, 48000],
  [10000, 48000],
  [1000, 16000],
  [1000, 192000],
])("puts the level of a %i Hz tone sampled at %i Hz in its own band", (frequencyHz, sampleRate) => {
  const [spectrum = []] = analyzeSignal(createTone(70, frequencyHz), 1.2, sampleRate);

  expect(NOMINAL_FREQUENCIES_HZ[maxIndex(spectrum)]).toBe(frequencyHz);
  expectWithin(spectrum[maxIndex(spectrum)], 70, 0.2);
});

it("measures a tone beside one that is 40 dB stronger", () => {
  const [spectrum = []] = analyzeSignal(mixSounds(createTone(80, 63), createTone(40, 500)), 0.4);

  expectWithin(spectrum[NOMINAL_FREQUENCIES_HZ.indexOf(500)], 40, 0.2);
});

it("gives no spectrum until its window has filled", () => {
  expect(analyzeSignal(createTone(70), 0.3)).toEqual([]);
});

it("gives five spectra a second", () => {
  expect(analyzeSignal(createTone(70), 2).length - analyzeSignal(createTone(70), 1).length).toBe(5);
});

it.each([
  [40, "rumble"],
  [63, "deepHum"],
  [125, "drone"],
  [500, "voices"],
  [2000, "highTone"],
  [8000, "hiss"],
])("describes %i Hz as %s", (frequencyHz, expected) => {
  expect(getSoundCharacterKey(frequencyHz)).toBe(expected);
});
