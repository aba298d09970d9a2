import { SoundAccumulator, type SoundStatistics } from "@/acoustics/SoundAccumulator";
import { SoundMeter } from "@/acoustics/SoundMeter";
import type { FrequencyWeighting, SoundFrame, TimeWeighting } from "@/acoustics/types";
import type { SoundSignal } from "../fakes/soundSignals";

/** The level of 0 dBFS in the samples of `createSamples`. */
export const REFERENCE_DB = 120;

export function createSamples(signal: SoundSignal, durationSec: number, sampleRate = 48000): Float32Array {
  const scale = 10 ** (-REFERENCE_DB / 20);
  return new Float32Array(Math.round(durationSec * sampleRate)).map(
    (_, index) => scale * signal(index / sampleRate, sampleRate),
  );
}

interface MeasureOptions {
  sampleRate?: number;
  weighting?: FrequencyWeighting;
  timeWeighting?: TimeWeighting;
}

export function measureFrames(buffers: Float32Array[], options: MeasureOptions = {}): SoundFrame[] {
  const { sampleRate = 48000, weighting = "A" } = options;
  const frames: SoundFrame[] = [];
  const meter = new SoundMeter({ sampleRate, referenceDb: REFERENCE_DB, onFrame: (frame) => frames.push(frame) });
  meter.setWeightings([weighting]);
  for (const buffer of buffers) meter.processSamples(buffer);
  return frames;
}

export function measureSound(signal: SoundSignal, durationSec: number, options: MeasureOptions = {}): SoundStatistics {
  const { sampleRate, weighting = "A", timeWeighting = "fast" } = options;
  const accumulator = new SoundAccumulator(weighting, timeWeighting);
  for (const frame of measureFrames([createSamples(signal, durationSec, sampleRate)], options)) accumulator.add(frame);
  const statistics = accumulator.getStatistics();
  if (!statistics) throw new Error(`No frame was measured in durationSec=${durationSec}.`);
  return statistics;
}
