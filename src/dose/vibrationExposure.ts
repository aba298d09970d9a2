import { SECONDS_PER_HOUR } from "@/time/units";
import { REFERENCE_DURATION_HOURS } from "./noiseStandards";

/** Whole-body A(8) values in m/s² of Directive 2002/44/EC, Article 3(2). */
export const EU_ACTION_VALUE = 0.5;
export const EU_LIMIT_VALUE = 1.15;

/** Returns A(8) in m/s² from the day's Σa²t in (m/s²)²·h. */
export function getA8(vibA8Sum: number): number {
  return Math.sqrt(vibA8Sum / REFERENCE_DURATION_HOURS);
}

/** Returns the seconds at `rms` until A(8) reaches `targetA8`, or 0 if it already has. */
export function getSecUntilA8(targetA8: number, vibA8Sum: number, rms: number): number {
  const remainingSum = Math.max(0, REFERENCE_DURATION_HOURS * targetA8 ** 2 - vibA8Sum);
  return (remainingSum / rms ** 2) * SECONDS_PER_HOUR;
}
