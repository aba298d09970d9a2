import type { Measurement } from "@/store/measurementSchema";
import { isAtNight, type NightHours } from "@/time/nightHours";
import { getMinuteOfDay } from "@/time/timestamp";
import { HOURS_PER_DAY, MINUTES_PER_HOUR } from "@/time/units";

export interface RecordCount {
  total: number;
  atNight: number;
}

export function countRecords(records: readonly Measurement[], night: NightHours): RecordCount {
  return { total: records.length, atNight: records.filter((record) => isAtNight(record, night)).length };
}

/** Returns 24 groups of records, by the local hour in which they began. */
export function groupByStartHour(records: readonly Measurement[]): Measurement[][] {
  const groups = Array.from({ length: HOURS_PER_DAY }, (): Measurement[] => []);
  for (const record of records) groups[Math.floor(getMinuteOfDay(record.startedAt) / MINUTES_PER_HOUR)]?.push(record);
  return groups;
}
