import type { DateKey, Timestamp } from "@/time/timestamp";
import { SECONDS_PER_HOUR } from "@/time/units";
import { getPermittedSec, NOISE_STANDARDS, type StandardName } from "./noiseStandards";

/** The quantities that add up over a day. */
interface DoseTotals {
  /** Fractions of the daily limit. */
  nioshDose: number;
  oshaDose: number;
  /** Σa²t in (m/s²)²·h. */
  vibA8Sum: number;
  soundDurationSec: number;
  vibrationDurationSec: number;
  /** The length of the gaps over 5 min that followed a level that adds dose. */
  uncountedSec: number;
}

export interface DoseDay extends DoseTotals {
  date: DateKey;
  /** Null until something has been measured on this day. */
  updatedAt: Timestamp | null;
  /** When sound was last measured, and its level over the minute before. */
  lastSound: { at: Timestamp; levelDba: number } | null;
}

export function createDoseDay(date: DateKey): DoseDay {
  return {
    date,
    nioshDose: 0,
    oshaDose: 0,
    vibA8Sum: 0,
    soundDurationSec: 0,
    vibrationDurationSec: 0,
    uncountedSec: 0,
    updatedAt: null,
    lastSound: null,
  };
}

export function addDose(day: DoseDay, increment: Partial<DoseDay>): DoseDay {
  const getSum = (field: keyof DoseTotals) => day[field] + (increment[field] ?? 0);
  return {
    date: day.date,
    nioshDose: getSum("nioshDose"),
    oshaDose: getSum("oshaDose"),
    vibA8Sum: getSum("vibA8Sum"),
    soundDurationSec: getSum("soundDurationSec"),
    vibrationDurationSec: getSum("vibrationDurationSec"),
    uncountedSec: getSum("uncountedSec"),
    updatedAt: increment.updatedAt ?? day.updatedAt,
    lastSound: increment.lastSound ?? day.lastSound,
  };
}

export function getSoundIncrement(levelDba: number, durationSec: number): Partial<DoseTotals> {
  return {
    nioshDose: durationSec / getPermittedSec(NOISE_STANDARDS.NIOSH, levelDba),
    oshaDose: durationSec / getPermittedSec(NOISE_STANDARDS.OSHA, levelDba),
    soundDurationSec: durationSec,
  };
}

export function getVibrationIncrement(meanSquare: number, durationSec: number): Partial<DoseTotals> {
  return { vibA8Sum: (meanSquare * durationSec) / SECONDS_PER_HOUR, vibrationDurationSec: durationSec };
}

export function getNoiseDose(day: DoseTotals, standard: StandardName): number {
  return standard === "NIOSH" ? day.nioshDose : day.oshaDose;
}
