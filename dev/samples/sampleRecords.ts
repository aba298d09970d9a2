import { max, mean, min, quantile, range } from "d3-array";
import type { SoundStatistics } from "@/acoustics/SoundAccumulator";
import { GRAPH_POINT_COUNT, GRAPH_POINT_SEC } from "@/series/GraphBuffer";
import { convertDbToPower, convertPowerToDb } from "@/series/numbers";
import { createMeasurement } from "@/store/createMeasurement";
import type { Annotation, Measurement } from "@/store/measurementSchema";
import type { Clock } from "@/time/clock";
import { createTimestamp, getSecondOfDay } from "@/time/timestamp";
import { HOURS_PER_DAY, MS_PER_HOUR } from "@/time/units";
import { getFootstepRiseDb, getFluctuation } from "../fakes/soundSignals";

interface SampleOptions extends Partial<Annotation> {
  id: string;
  endMs: number;
  durationSec?: number;
  source?: Measurement["source"];
  /** The typical sound level; omit for a record without sound. */
  levelDb?: number;
  hasFootsteps?: boolean;
  /** The typical vibration in m/s²; omit for a record without vibration. */
  rms?: number;
  isOverloaded?: boolean;
  freqWeighting?: Measurement["freqWeighting"];
  calibrationOffset?: number;
}

function summarizeLevels(graph: number[], durationSec: number, isOverloaded: boolean): SoundStatistics {
  const getQuantile = (fraction: number) => quantile(graph, fraction) ?? 0;
  const highest = max(graph) ?? 0;
  const leq = convertPowerToDb(mean(graph, convertDbToPower) ?? 1);
  const percentiles = { l10: getQuantile(0.9), l50: getQuantile(0.5), l90: getQuantile(0.1) };
  return {
    durationSec,
    isOverloaded,
    leq,
    max: highest,
    min: (min(graph) ?? 0) - 1,
    peak: highest + 11,
    ...percentiles,
  };
}

/** Returns a plausible record, built by the app's own `createMeasurement`. */
export function createSampleRecord(clock: Clock, options: SampleOptions): Measurement {
  const { id, endMs, durationSec = 134, levelDb, rms, note = "", tags = [], room, effect } = options;
  const pointCount = Math.min(GRAPH_POINT_COUNT, Math.ceil(durationSec / GRAPH_POINT_SEC));
  const timesSec = range(pointCount).map((index) => ((endMs / 1000) % 977) + index * GRAPH_POINT_SEC);
  const levels = timesSec.map(
    (timeSec) =>
      (levelDb ?? 0) +
      (options.hasFootsteps ? getFluctuation(timeSec) + getFootstepRiseDb(timeSec) : 4 * getFluctuation(timeSec)),
  );
  const sound = summarizeLevels(levels, durationSec, options.isOverloaded ?? false);

  const measurement = createMeasurement({
    id,
    source: options.source ?? "meter",
    startedAt: createTimestamp(clock, endMs - durationSec * 1000),
    createdAt: createTimestamp(clock, endMs),
    freqWeighting: options.freqWeighting ?? "A",
    timeWeighting: "fast",
    calibrationOffset: options.calibrationOffset ?? 0,
    baselineDb: 117,
    sound: levelDb === undefined ? null : { statistics: sound, graph: levels, background: sound.l90 },
    vibration:
      rms === undefined
        ? null
        : {
            statistics: { durationSec, rms, max: 1.4 * rms, peak: 3.1 * rms, background: 0.7 * rms },
            graph: timesSec.map((timeSec) => rms * (1 + 0.4 * getFluctuation(timeSec))),
            background: 0.7 * rms,
          },
  });
  return { ...measurement, note, tags, room, effect };
}

/** Returns the time `hour` hours after the local midnight that began the day `dayCount` days ago. */
export function getPastEpochMs(clock: Clock, dayCount: number, hour: number): number {
  const nowMs = clock.getEpochMs();
  const midnightMs = nowMs - getSecondOfDay(createTimestamp(clock, nowMs)) * 1000;
  return Math.round(midnightMs + (hour - HOURS_PER_DAY * dayCount) * MS_PER_HOUR);
}

const LONG_NOTE =
  "Heavy steps and dragged furniture above the bedroom again, from one end of the flat to the other. " +
  "Knocked on the ceiling twice without effect. Third night this week; both children awake and in tears.";

const NIGHT = { source: "monitor", room: "bedroom", effect: "wokeUp" } as const;

/** Four days of records, newest first. `day` counts back from today. */
const TEMPLATES: (Omit<SampleOptions, "id" | "endMs"> & { day: number; hour: number })[] = [
  { day: 0, hour: 1.68, levelDb: 35, hasFootsteps: true, note: "Footsteps upstairs", tags: ["footsteps"] },
  { day: 0, hour: 0.4, rms: 0.17, note: "Washing machine", tags: ["machine"], durationSec: 310 },
  { day: 1, hour: 22.5, levelDb: 103, note: "Concert, front row", durationSec: 242, calibrationOffset: 3 },
  {
    day: 1,
    hour: 7.2,
    levelDb: 75,
    rms: 0.34,
    note: "Drilling in the street",
    tags: ["roadWorks"],
    effect: "couldNotWork",
  },
  {
    day: 1,
    hour: 1.3,
    levelDb: 57,
    note: "Party next door",
    tags: ["music"],
    durationSec: 2400,
    freqWeighting: "C",
    ...NIGHT,
  },
  { day: 2, hour: 23.6, levelDb: 33, hasFootsteps: true, note: LONG_NOTE, tags: ["footsteps", "voices"], ...NIGHT },
  { day: 2, hour: 15.1, levelDb: 111, isOverloaded: true, note: "Pneumatic hammer", durationSec: 35 },
  { day: 2, hour: 0.33, levelDb: 44, tags: ["voices"], durationSec: 48, ...NIGHT },
  { day: 3, hour: 23.2, levelDb: 36, hasFootsteps: true, tags: ["dog"], durationSec: 410, ...NIGHT },
  { day: 3, hour: 6.1, levelDb: 48, durationSec: 20 },
];
const TEMPLATE_DAY_COUNT = 4;

/** Returns `count` records with the ids `sample-0`, `sample-1` and so on, going back from today. */
export function createSampleRecords(clock: Clock, count: number): Measurement[] {
  return range(Math.ceil(count / TEMPLATES.length))
    .flatMap((cycle) =>
      TEMPLATES.map(({ day, hour, ...template }) => ({
        ...template,
        endMs: getPastEpochMs(clock, day + cycle * TEMPLATE_DAY_COUNT, hour + (cycle % 3) * 0.13),
      })),
    )
    .slice(0, count)
    .map((options, index) => createSampleRecord(clock, { ...options, id: `sample-${index}` }));
}
