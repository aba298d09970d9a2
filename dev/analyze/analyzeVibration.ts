import { parse } from "papaparse";
import { z } from "zod";
import { estimateSelfNoise, MAX_SELF_NOISE } from "@/vibration/selfNoise";
import type { AccelerationSample, LiveVibration, Vector3, VibrationFrame } from "@/vibration/types";
import { ZERO_VECTOR } from "@/vibration/vector";
import { VibrationMeter } from "@/vibration/VibrationMeter";

const samplesSchema = z.array(z.object({ timestampSec: z.number(), x: z.number(), y: z.number(), z: z.number() }));

const trimText = (text: string) => text.trim();

function parseSamples(csv: string): AccelerationSample[] {
  const { data } = parse(csv, {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: "greedy",
    transformHeader: trimText,
    transform: trimText,
  });
  const result = samplesSchema.safeParse(data);
  if (result.success) return result.data;
  const [rowIndex, column] = result.error.issues[0]?.path ?? [];
  throw new Error(
    `Expected a number in column ${String(column)} of data row ${Number(rowIndex) + 1}, under the header timestampSec,x,y,z.`,
  );
}

function measureSamples(samples: AccelerationSample[], selfNoise: Vector3) {
  const liveValues: LiveVibration[] = [];
  const frames: VibrationFrame[] = [];
  const meter = new VibrationMeter({
    selfNoise,
    onLive: (live) => liveValues.push(live),
    onFrame: (frame) => frames.push(frame),
    onReading: () => undefined,
  });
  for (const sample of samples) meter.processSample(sample);
  return { liveValues, frames };
}

function measureSelfNoise(samples: AccelerationSample[]): Vector3 {
  const { frames } = measureSamples(samples, ZERO_VECTOR);
  if (frames.length === 0) throw new Error("The period of --zero-sec is too short.");
  if (frames.some((frame) => frame.isHandheld)) throw new Error("The phone was handheld in the period of --zero-sec.");
  const selfNoise = estimateSelfNoise(frames);
  if (!selfNoise) throw new Error(`An axis exceeds ${MAX_SELF_NOISE} m/s² RMS in the period of --zero-sec.`);
  return selfNoise;
}

/** Measures an accelerometer log with the app's vibration path. The first `zeroSec` serve as "Measure zero". */
export function analyzeVibration(csv: string, zeroSec: number) {
  const samples = parseSamples(csv);
  const zeroEndSec = (samples[0]?.timestampSec ?? 0) + zeroSec;
  const zeroSampleCount = samples.filter((sample) => sample.timestampSec < zeroEndSec).length;
  const selfNoise = zeroSec > 0 ? measureSelfNoise(samples.slice(0, zeroSampleCount)) : ZERO_VECTOR;

  const { liveValues } = measureSamples(samples.slice(zeroSec > 0 ? zeroSampleCount : 0), selfNoise);
  if (liveValues.length === 0) throw new Error("The log holds less than 1.5 s of continuous samples.");
  return {
    rmsSeries: liveValues.map((live) => live.rms),
    handheldFraction: liveValues.filter((live) => live.isHandheld).length / liveValues.length,
  };
}
