import { getWeightedLevels, SoundAccumulator, type SoundStatistics } from "@/acoustics/SoundAccumulator";
import type { SoundFrame } from "@/acoustics/types";
import { convertDbToPower } from "@/series/numbers";
import type { SensorResult } from "@/series/sensorResult";
import type { VibrationReading } from "@/vibration/types";
import { VibrationAccumulator, type VibrationStatistics } from "@/vibration/VibrationAccumulator";
import { LoudestGraph } from "./LoudestGraph";

export const WATCHED_WEIGHTINGS = ["A", "C"] as const;
type WatchedWeighting = (typeof WATCHED_WEIGHTINGS)[number];
export type Trigger = WatchedWeighting | "vibration";

/** Each trigger's background, in dB or m/s²; null while it is being learned. */
export type Backgrounds = Record<Trigger, number | null>;

export interface Incident {
  startMs: number;
  endMs: number;
  /** C if C exceeded its threshold and A did not. */
  freqWeighting: WatchedWeighting;
  /** `graph` is the loudest 60 s, and `background` the value before the incident. */
  sound: SensorResult<SoundStatistics> | null;
  vibration: SensorResult<VibrationStatistics> | null;
}

const createSoundTrack = (weighting: WatchedWeighting) => ({
  accumulator: new SoundAccumulator(weighting, "fast"),
  graph: new LoudestGraph(convertDbToPower),
});

/** The statistics of an incident in progress, in constant memory. */
export class OpenIncident {
  endMs: number;
  private readonly triggers = new Set<Trigger>();
  private readonly soundTracks = { A: createSoundTrack("A"), C: createSoundTrack("C") };
  private readonly vibrationAccumulator = new VibrationAccumulator();
  private readonly vibrationGraph = new LoudestGraph((rms) => rms ** 2);

  constructor(
    public startMs: number,
    private readonly backgrounds: Backgrounds,
  ) {
    this.endMs = startMs;
  }

  /** Extends the incident over a reading in which `trigger` exceeded its threshold. */
  addExceedance(trigger: Trigger, startMs: number, endMs: number): void {
    this.triggers.add(trigger);
    this.startMs = Math.min(this.startMs, startMs);
    this.endMs = Math.max(this.endMs, endMs);
  }

  addSound(frame: SoundFrame): void {
    for (const weighting of WATCHED_WEIGHTINGS) {
      const { accumulator, graph } = this.soundTracks[weighting];
      accumulator.add(frame);
      graph.add(getWeightedLevels(frame, weighting).fast.maxDb, frame.durationSec);
    }
  }

  addVibration(reading: VibrationReading): void {
    this.vibrationAccumulator.add(reading);
    this.vibrationGraph.add(reading.rms, reading.durationSec);
  }

  getIncident(): Incident {
    const { startMs, endMs, backgrounds } = this;
    const freqWeighting = this.triggers.has("C") && !this.triggers.has("A") ? "C" : "A";
    const { accumulator, graph } = this.soundTracks[freqWeighting];
    const sound = accumulator.getStatistics();
    const vibration = this.vibrationAccumulator.getStatistics();
    return {
      startMs,
      endMs,
      freqWeighting,
      sound: sound && { statistics: sound, graph: graph.getPoints(), background: backgrounds[freqWeighting] },
      vibration: vibration && {
        statistics: vibration,
        graph: this.vibrationGraph.getPoints(),
        background: backgrounds.vibration,
      },
    };
  }
}
