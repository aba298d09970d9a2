import type { Measurement } from "@/store/measurementSchema";
import { type DateKey, getDateKey, shiftDateKey } from "@/time/timestamp";

export const PERIODS = [7, 14, 28, "all"] as const;
/** A number of calendar days that end with today. */
export type Period = (typeof PERIODS)[number];

export function getFirstDate(period: Period, today: DateKey): DateKey | null {
  return period === "all" ? null : shiftDateKey(today, 1 - period);
}

/** Returns the records that ended within the period. */
export function selectPeriod(records: readonly Measurement[], period: Period, today: DateKey): readonly Measurement[] {
  const firstDate = getFirstDate(period, today);
  return firstDate === null ? records : records.filter((record) => getDateKey(record.createdAt) >= firstDate);
}
