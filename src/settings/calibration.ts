import type { SoundStatistics } from "@/acoustics/SoundAccumulator";
import { parseDecimal } from "@/i18n/parseDecimal";
import { roundTo } from "@/series/numbers";
import { MAX_OFFSET_DB } from "@/store/settingsSchema";

const MIN_REFERENCE_DBA = 50;
/** The limits of a steady sound on Fast: the spread from L90 to L10, and the rise of the maximum over the average. */
const MAX_SPREAD_DB = 3;
const MAX_RISE_DB = 6;

export type SignalError = "overloaded" | "unsteady" | "noSignal" | "denied";
export type ReferenceError = "invalidNumber" | "tooQuiet" | "outOfRange";

export function findSignalError({ isOverloaded, l10, l90, max, leq }: SoundStatistics): SignalError | null {
  if (isOverloaded) return "overloaded";
  return l10 - l90 > MAX_SPREAD_DB || max - leq > MAX_RISE_DB ? "unsteady" : null;
}

interface CalibrationInput {
  /** Thrum's average, with `currentOffsetDb` already applied. */
  measuredDba: number;
  currentOffsetDb: number;
  referenceText: string;
}

/** Returns the offset with which Thrum would have read the same as the reference meter. */
export function computeOffset(input: CalibrationInput): { offsetDb: number } | { error: ReferenceError } {
  const referenceDba = parseDecimal(input.referenceText);
  if (referenceDba === null) return { error: "invalidNumber" };
  if (referenceDba < MIN_REFERENCE_DBA) return { error: "tooQuiet" };
  const offsetDb = roundTo(input.currentOffsetDb + referenceDba - roundTo(input.measuredDba, 1), 1);
  return Math.abs(offsetDb) > MAX_OFFSET_DB ? { error: "outOfRange" } : { offsetDb };
}
