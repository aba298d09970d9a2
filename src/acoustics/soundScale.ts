import { getBand, type LevelBand } from "@/series/levelBand";
import { clampValue, roundTo } from "@/series/numbers";

const MIN_DISPLAY_DB = 20;
export const MAX_DISPLAY_DB = 130;
const MIN_RELIABLE_DB = 30;
const MAX_RELIABLE_DB = 110;
const BAND_THRESHOLDS_DB = [55, 70, 85, 100] as const;

/** Loudest first. */
const COMPARISONS = [
  { minDb: 120, labelKey: "siren" },
  { minDb: 110, labelKey: "concert" },
  { minDb: 100, labelKey: "motorbike" },
  { minDb: 90, labelKey: "lawnmower" },
  { minDb: 85, labelKey: "heavyTraffic" },
  { minDb: 70, labelKey: "vacuumCleaner" },
  { minDb: 60, labelKey: "conversation" },
  { minDb: 50, labelKey: "rain" },
  { minDb: 30, labelKey: "whisper" },
] as const;

type ComparisonKey = (typeof COMPARISONS)[number]["labelKey"] | "belowWhisper";

/** Returns the level as it is shown and stored: within 20–130 dB and rounded to 0.1 dB. */
export function getDisplayLevel(levelDb: number): number {
  return roundTo(clampValue(levelDb, MIN_DISPLAY_DB, MAX_DISPLAY_DB), 1);
}

export function getSoundBand(levelDb: number): LevelBand {
  return getBand(getDisplayLevel(levelDb), BAND_THRESHOLDS_DB);
}

export function getComparisonKey(levelDb: number): ComparisonKey {
  const displayDb = getDisplayLevel(levelDb);
  return COMPARISONS.find(({ minDb }) => displayDb >= minDb)?.labelKey ?? "belowWhisper";
}

export function isOutsideReliableRange(levelDb: number): boolean {
  const displayDb = getDisplayLevel(levelDb);
  return displayDb < MIN_RELIABLE_DB || displayDb > MAX_RELIABLE_DB;
}
