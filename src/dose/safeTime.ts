import { roundTo } from "@/series/numbers";
import { getEpochMs, getSecondOfDay, type Timestamp } from "@/time/timestamp";
import { MS_PER_SECOND, SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from "@/time/units";
import { type DoseDay, getNoiseDose } from "./doseDay";
import { getPermittedSec, isDoseAccruing, NOISE_STANDARDS, type StandardName } from "./noiseStandards";

const MIN_UNCOUNTED_GAP_SEC = 5 * SECONDS_PER_MINUTE;
/** How long the previous day's exposure stays relevant after it was last measured. */
const CARRY_OVER_SEC = 8 * SECONDS_PER_HOUR;

type SafeTime =
  | { kind: "limitReached" }
  | { kind: "unlimited" }
  /** Harmful by NIOSH's criterion, although OSHA counts no dose. */
  | { kind: "belowOshaThreshold" }
  | { kind: "limited"; remainingSec: number };

/** `levelDba` is the Leq of the last 60 s. */
export function getSafeTime(standard: StandardName, dose: number, levelDba: number): SafeTime {
  if (dose >= 1) return { kind: "limitReached" };
  const roundedDba = roundTo(levelDba, 1);
  const permittedSec = getPermittedSec(NOISE_STANDARDS[standard], roundedDba);
  if (Number.isFinite(permittedSec)) return { kind: "limited", remainingSec: (1 - dose) * permittedSec };
  return { kind: roundedDba >= NOISE_STANDARDS.NIOSH.criterionDba ? "belowOshaThreshold" : "unlimited" };
}

function getSecondsBetween(from: Timestamp, to: Timestamp): number {
  return (getEpochMs(to) - getEpochMs(from)) / MS_PER_SECOND;
}

export function wasLimitReachedBeforeMidnight(standard: StandardName, yesterday: DoseDay, now: Timestamp): boolean {
  if (getNoiseDose(yesterday, standard) < 1 || yesterday.updatedAt === null) return false;
  return getSecondsBetween(yesterday.updatedAt, now) < CARRY_OVER_SEC;
}

/** Returns the part of today that went unmeasured between a level that adds dose and `resumedAt`, if over 5 min. */
export function getUncountedSec(today: DoseDay, yesterday: DoseDay, resumedAt: Timestamp): number {
  const lastSound = today.lastSound ?? yesterday.lastSound;
  if (!lastSound || !isDoseAccruing(NOISE_STANDARDS.NIOSH, lastSound.levelDba)) return 0;
  const gapSec = getSecondsBetween(lastSound.at, resumedAt);
  if (gapSec <= MIN_UNCOUNTED_GAP_SEC) return 0;
  if (today.lastSound) return gapSec;
  return gapSec < CARRY_OVER_SEC ? Math.min(gapSec, getSecondOfDay(resumedAt)) : 0;
}
