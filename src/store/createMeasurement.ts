import type { SoundStatistics } from "@/acoustics/SoundAccumulator";
import { getDisplayLevel, getSoundBand } from "@/acoustics/soundScale";
import { getWorseBand } from "@/series/levelBand";
import { roundTo } from "@/series/numbers";
import type { SensorResult } from "@/series/sensorResult";
import type { VibrationStatistics } from "@/vibration/VibrationAccumulator";
import { convertAccelerationToDb, getVibrationBand, roundAcceleration } from "@/vibration/vibrationScale";
import { type Measurement, MEASUREMENT_SCHEMA_VERSION, NO_SOUND, NO_VIBRATION } from "./measurementSchema";

export interface MeasurementInput extends Pick<
  Measurement,
  "id" | "source" | "startedAt" | "createdAt" | "freqWeighting" | "timeWeighting" | "calibrationOffset" | "baselineDb"
> {
  sound: SensorResult<SoundStatistics> | null;
  vibration: SensorResult<VibrationStatistics> | null;
}

function getSoundFields({ statistics, graph, background }: SensorResult<SoundStatistics>) {
  return {
    soundLeq: getDisplayLevel(statistics.leq),
    soundMax: getDisplayLevel(statistics.max),
    soundMin: getDisplayLevel(statistics.min),
    soundPeak: getDisplayLevel(statistics.peak),
    l10: getDisplayLevel(statistics.l10),
    l50: getDisplayLevel(statistics.l50),
    l90: getDisplayLevel(statistics.l90),
    backgroundDb: background === null ? null : getDisplayLevel(background),
    overloaded: statistics.isOverloaded,
    levelBand: getSoundBand(statistics.leq),
    graph: graph.map(getDisplayLevel),
  };
}

function getVibrationFields({ statistics, graph, background }: SensorResult<VibrationStatistics>) {
  return {
    vibRms: roundAcceleration(statistics.rms),
    vibMax: roundAcceleration(statistics.max),
    vibPeak: roundAcceleration(statistics.peak),
    vibDb: roundTo(convertAccelerationToDb(statistics.rms), 1),
    vibBackground: background === null ? null : roundAcceleration(background),
    levelBand: getVibrationBand(statistics.rms),
    graph: graph.map(roundAcceleration),
  };
}

/** Rounds and clamps results for storage. The mode names the sensors that gave a result. */
export function createMeasurement({ sound, vibration, ...context }: MeasurementInput): Measurement {
  const base = {
    schemaVersion: MEASUREMENT_SCHEMA_VERSION,
    ...context,
    durationSec: roundTo(Math.max(sound?.statistics.durationSec ?? 0, vibration?.statistics.durationSec ?? 0), 1),
    ...NO_SOUND,
    ...NO_VIBRATION,
    overloaded: false,
    backgroundDb: null,
    vibBackground: null,
    note: "",
    tags: [] as Measurement["tags"],
  } as const;

  if (sound && vibration) {
    const soundFields = getSoundFields(sound);
    const vibrationFields = getVibrationFields(vibration);
    const levelBand = getWorseBand(soundFields.levelBand, vibrationFields.levelBand);
    return { ...base, ...vibrationFields, ...soundFields, mode: "both", levelBand, vibGraph: vibrationFields.graph };
  }
  if (sound) return { ...base, ...getSoundFields(sound), mode: "sound" };
  if (vibration) return { ...base, ...getVibrationFields(vibration), mode: "vibration" };
  throw new Error(`Measurement id=${context.id} has neither a sound nor a vibration result.`);
}
