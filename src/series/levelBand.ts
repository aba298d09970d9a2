/** In ascending order of severity. */
export const LEVEL_BANDS = ["quiet", "moderate", "loud", "harmful", "dangerous"] as const;
export type LevelBand = (typeof LEVEL_BANDS)[number];

/** The lowest value of each band above `quiet`. */
type BandThresholds = readonly [moderate: number, loud: number, harmful: number, dangerous: number];

export function getBand(value: number, thresholds: BandThresholds): LevelBand {
  return LEVEL_BANDS[thresholds.filter((threshold) => value >= threshold).length] ?? "dangerous";
}

export function getWorseBand(first: LevelBand, second: LevelBand): LevelBand {
  return LEVEL_BANDS.indexOf(first) >= LEVEL_BANDS.indexOf(second) ? first : second;
}
