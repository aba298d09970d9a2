import * as z from "zod/mini";
import { FREQUENCY_WEIGHTINGS, TIME_WEIGHTINGS } from "@/acoustics/types";
import { STANDARD_NAMES } from "@/dose/noiseStandards";
import { LANGUAGES } from "@/i18n/languages";
import { DEFAULT_MARGIN_DB } from "@/incidents/IncidentDetector";
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from "@/time/units";
import { MAX_SELF_NOISE } from "@/vibration/selfNoise";
import { ZERO_VECTOR } from "@/vibration/vector";

export const MODES = ["sound", "vibration", "both"] as const;
export type Mode = (typeof MODES)[number];

export const THEME_PREFERENCES = ["system", "light", "dark"] as const;
export const MAX_OFFSET_DB = 20;
export const MIN_MARGIN_DB = 3;
export const MAX_MARGIN_DB = 30;

const createRangeSchema = (min: number, max: number) => z.number().check(z.gte(min), z.lte(max));
const selfNoiseSchema = createRangeSchema(0, MAX_SELF_NOISE);
const minuteOfDaySchema = createRangeSchema(0, MINUTES_PER_DAY - 1);

/** A missing or invalid field falls back to its default and leaves the others. */
export const settingsSchema = z.object({
  standard: z.catch(z.enum(STANDARD_NAMES), "NIOSH"),
  freqWeighting: z.catch(z.enum(FREQUENCY_WEIGHTINGS), "A"),
  timeWeighting: z.catch(z.enum(TIME_WEIGHTINGS), "fast"),
  calibrationOffset: z.catch(createRangeSchema(-MAX_OFFSET_DB, MAX_OFFSET_DB), 0),
  /** RMS self-noise of each axis in m/s². */
  vibBias: z.catch(z.object({ x: selfNoiseSchema, y: selfNoiseSchema, z: selfNoiseSchema }), ZERO_VECTOR),
  /** The phone model on which `calibrationOffset` and `vibBias` were set. */
  calibrationModel: z.catch(z.nullable(z.string()), null),
  theme: z.catch(z.enum(THEME_PREFERENCES), "system"),
  /** Null follows the phone. */
  language: z.catch(z.nullable(z.enum(LANGUAGES)), null),
  lastMode: z.catch(z.enum(MODES), "sound"),
  nightHours: z.catch(z.object({ startMinute: minuteOfDaySchema, endMinute: minuteOfDaySchema }), {
    startMinute: 23 * MINUTES_PER_HOUR,
    endMinute: 7 * MINUTES_PER_HOUR,
  }),
  monitorMarginDb: z.catch(createRangeSchema(MIN_MARGIN_DB, MAX_MARGIN_DB), DEFAULT_MARGIN_DB),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export function hasVibrationZero({ vibBias }: Pick<Settings, "vibBias">): boolean {
  return vibBias.x > 0 || vibBias.y > 0 || vibBias.z > 0;
}
