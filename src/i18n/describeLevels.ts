import type { TFunction } from "i18next";
import { getComparisonKey, getSoundBand } from "@/acoustics/soundScale";
import type { FrequencyWeighting, TimeWeighting } from "@/acoustics/types";
import { getVibrationBand } from "@/vibration/vibrationScale";
import { getLevelUnit, joinParts } from "./numberFormatters";

export function describeComparison(t: TFunction, levelDb: number): string {
  return t(`comparison.${getComparisonKey(levelDb)}`);
}

/** Returns, for example, "Harmful · like a lawnmower". */
export function describeSound(t: TFunction, levelDb: number): string {
  return joinParts(t(`soundBand.${getSoundBand(levelDb)}`), describeComparison(t, levelDb));
}

export function describeVibration(t: TFunction, rms: number): string {
  return t(`vibrationBand.${getVibrationBand(rms)}`);
}

/** Returns, for example, "dB(A) · Fast · approximate". */
export function describeWeighting(
  t: TFunction,
  { freqWeighting, timeWeighting }: { freqWeighting: FrequencyWeighting; timeWeighting: TimeWeighting },
): string {
  return joinParts(getLevelUnit(freqWeighting), t(`timeWeighting.${timeWeighting}`), t("common.approximate"));
}
