import type { SoundStatistics } from "@/acoustics/SoundAccumulator";
import { getSoundBand } from "@/acoustics/soundScale";
import { EMPTY_GRAPH, type Graph } from "@/series/GraphBuffer";
import { getWorseBand, type LevelBand } from "@/series/levelBand";
import type { LiveVibration } from "@/vibration/types";
import type { VibrationStatistics } from "@/vibration/VibrationAccumulator";
import { getVibrationBand } from "@/vibration/vibrationScale";
import type { RecentExposure } from "./DoseRecorder";
import type { SensorStatus } from "./SoundInput";

export interface LiveSound {
  /** Within 20–130 dB and rounded to 0.1 dB. */
  levelDb: number;
  isOverloaded: boolean;
  exposure: RecentExposure;
}

/** `off`: the mode does not use the sensor. */
type SensorState<Reading, Blocker = never> =
  | { kind: "off" | "starting" | "unavailable" | Blocker; reading?: undefined }
  | { kind: "paused"; reading?: Reading }
  | { kind: "measuring"; reading: Reading };

export type SoundState = SensorState<LiveSound, "permissionRequired" | "denied">;
export type VibrationState = SensorState<LiveVibration>;

export interface MeterState {
  isPaused: boolean;
  sound: SoundState;
  vibration: VibrationState;
  /** The colour of the screen; null without a trustworthy reading. */
  band: LevelBand | null;
  soundStatistics: SoundStatistics | null;
  vibrationStatistics: VibrationStatistics | null;
  soundGraph: Graph;
  vibrationGraph: Graph;
}

export const INITIAL_METER_STATE: MeterState = {
  isPaused: false,
  sound: { kind: "off" },
  vibration: { kind: "off" },
  band: null,
  soundStatistics: null,
  vibrationStatistics: null,
  soundGraph: EMPTY_GRAPH,
  vibrationGraph: EMPTY_GRAPH,
};

/** Returns the worse band of the sensors that have a trustworthy reading. */
export function getLiveBand(sound: SoundState, vibration: VibrationState): LevelBand | null {
  const soundBand = sound.kind === "measuring" ? getSoundBand(sound.reading.levelDb) : null;
  const isVibrationValid = vibration.kind === "measuring" && !vibration.reading.isUnsteady;
  const vibrationBand = isVibrationValid ? getVibrationBand(vibration.reading.rms) : null;
  return soundBand && vibrationBand ? getWorseBand(soundBand, vibrationBand) : (soundBand ?? vibrationBand);
}

export function getSensorState<Reading>(
  status: SensorStatus,
  isPaused: boolean,
  reading: Reading | undefined,
): SensorState<Reading> {
  if (isPaused) return { kind: "paused", reading };
  if (status === "unavailable") return { kind: "unavailable" };
  return status === "running" && reading ? { kind: "measuring", reading } : { kind: "starting" };
}
