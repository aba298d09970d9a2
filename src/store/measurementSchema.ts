import * as z from "zod/mini";
import { FREQUENCY_WEIGHTINGS, TIME_WEIGHTINGS } from "@/acoustics/types";
import { LEVEL_BANDS } from "@/series/levelBand";
import { timestampSchema } from "./timestampSchema";

export const MEASUREMENT_SCHEMA_VERSION = 1;
export const MAX_NOTE_LENGTH = 200;

export const QUICK_TAGS = ["footsteps", "roadWorks", "voices", "machine"] as const;
export const DETAIL_TAGS = ["music", "dog"] as const;
export const ROOMS = ["bedroom", "livingRoom", "kitchen", "childRoom", "study", "other"] as const;
export const EFFECTS = ["wokeUp", "couldNotSleep", "couldNotWork", "couldNotRelax"] as const;

/** One pass without a copy; `z.array(z.number())` would run a schema for each of the 120 points of every record. */
const graphSchema = z.custom<number[]>((value) => Array.isArray(value) && value.every(Number.isFinite));

const commonFields = {
  schemaVersion: z.literal(MEASUREMENT_SCHEMA_VERSION),
  id: z.string(),
  source: z.enum(["meter", "monitor"]),
  startedAt: timestampSchema,
  /** When the measurement ended. */
  createdAt: timestampSchema,
  durationSec: z.number().check(z.gte(0)),
  freqWeighting: z.enum(FREQUENCY_WEIGHTINGS),
  timeWeighting: z.enum(TIME_WEIGHTINGS),
  calibrationOffset: z.number(),
  baselineDb: z.number(),
  overloaded: z.boolean(),
  backgroundDb: z.nullable(z.number()),
  vibBackground: z.nullable(z.number()),
  levelBand: z.enum(LEVEL_BANDS),
  /** Sound, or vibration in vibration mode. */
  graph: graphSchema,
  note: z.string(),
  tags: z.array(z.enum([...QUICK_TAGS, ...DETAIL_TAGS])),
  room: z.optional(z.enum(ROOMS)),
  effect: z.optional(z.enum(EFFECTS)),
};

const createSoundFields = <Schema>(level: Schema) => ({
  soundLeq: level,
  soundMax: level,
  soundMin: level,
  soundPeak: level,
  l10: level,
  l50: level,
  l90: level,
});

const createVibrationFields = <Schema>(value: Schema) => ({
  vibRms: value,
  vibMax: value,
  vibPeak: value,
  vibDb: value,
});

export const NO_SOUND = createSoundFields(null);
export const NO_VIBRATION = createVibrationFields(null);

export const measurementSchema = z.discriminatedUnion("mode", [
  z.object({
    mode: z.literal("sound"),
    ...commonFields,
    ...createSoundFields(z.number()),
    ...createVibrationFields(z.null()),
  }),
  z.object({
    mode: z.literal("vibration"),
    ...commonFields,
    ...createSoundFields(z.null()),
    ...createVibrationFields(z.number()),
  }),
  z.object({
    mode: z.literal("both"),
    ...commonFields,
    ...createSoundFields(z.number()),
    ...createVibrationFields(z.number()),
    vibGraph: graphSchema,
  }),
]);

export type Measurement = z.infer<typeof measurementSchema>;
export type SoundMeasurement = Exclude<Measurement, { mode: "vibration" }>;
export type VibrationMeasurement = Exclude<Measurement, { mode: "sound" }>;

/** The fields that the user writes. */
export type Annotation = Pick<Measurement, "note" | "tags" | "room" | "effect">;
export type Tag = Annotation["tags"][number];

export const EMPTY_ANNOTATION: Annotation = { note: "", tags: [], room: undefined, effect: undefined };

/** Counts Unicode code points. */
export function getNoteLength(note: string): number {
  return Array.from(note).length;
}
