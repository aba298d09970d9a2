import { groups } from "d3-array";
import type { Measurement } from "@/store/measurementSchema";
import { MODES } from "@/store/settingsSchema";
import { type DateKey, getDateKey } from "@/time/timestamp";

export const MODE_FILTERS = ["all", ...MODES] as const;
export type ModeFilter = (typeof MODE_FILTERS)[number];

export type HistoryItem =
  | { type: "day"; key: string; date: DateKey }
  | { type: "record"; key: string; record: Measurement; isFirst: boolean; isLast: boolean };

export function filterRecords(records: readonly Measurement[], filter: ModeFilter): readonly Measurement[] {
  return filter === "all" ? records : records.filter((record) => record.mode === filter);
}

/** Returns the rows of History: a heading for each local day, followed by that day's records in their given order. */
export function createHistoryItems(records: readonly Measurement[]): HistoryItem[] {
  return groups(records, (record) => getDateKey(record.createdAt)).flatMap(([date, dayRecords]): HistoryItem[] => [
    { type: "day", key: date, date },
    ...dayRecords.map((record, index): HistoryItem => ({
      type: "record",
      key: record.id,
      record,
      isFirst: index === 0,
      isLast: index === dayRecords.length - 1,
    })),
  ]);
}
