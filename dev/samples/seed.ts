import { createDoseDay, type DoseDay } from "@/dose/doseDay";
import { writeDoseDay } from "@/store/doseStorage";
import { MONITOR_RUN_KEY } from "@/store/draftThunks";
import type { Measurement } from "@/store/measurementSchema";
import { getDraftKey, getRecordKey } from "@/store/measurementStorage";
import type { MonitorRunSummary } from "@/store/monitorRunSchema";
import type { Settings } from "@/store/settingsSchema";
import { SETTINGS_KEY } from "@/store/settingsStorage";
import { createTimestamp, getDateKey, shiftDateKey } from "@/time/timestamp";
import type { FakeServices } from "../fakes/createFakeServices";
import { createSampleRecord, createSampleRecords, getPastEpochMs } from "./sampleRecords";

type SeedTarget = Pick<FakeServices, "storage" | "clock">;

/** Adds `settings` to the stored ones. */
export function storeSettings({ storage }: SeedTarget, settings: Partial<Settings>): void {
  const stored = JSON.parse(storage.values.get(SETTINGS_KEY) ?? "{}") as Partial<Settings>;
  storage.values.set(SETTINGS_KEY, JSON.stringify({ ...stored, ...settings }));
}

export function storeRecords({ storage }: SeedTarget, records: readonly Measurement[]): void {
  for (const record of records) storage.values.set(getRecordKey(record), JSON.stringify(record));
}

export function storeSampleRecords(target: SeedTarget, count: number): void {
  storeRecords(target, createSampleRecords(target.clock, count));
}

export function storeUnreadableRecord({ storage, clock }: SeedTarget): void {
  storage.values.set(`records:${getPastEpochMs(clock, 1, 12)}:unreadable`, '{"schemaVersion":1,"id":"unrea');
}

/** Stores the day `dayCount` days ago. */
export function storeDoseDay({ storage, clock }: SeedTarget, dayCount: number, values: Partial<DoseDay>): void {
  const date = shiftDateKey(getDateKey(createTimestamp(clock)), -dayCount);
  void writeDoseDay(storage, { ...createDoseDay(date), ...values });
}

/** Stores a week that ends with `todayDose` of the NIOSH limit. */
export function storeDoseDays(target: SeedTarget, todayDose: number): void {
  [todayDose, 0.56, 1.2, null, 0.18, 0.26, 0.09].forEach((nioshDose, dayCount) => {
    if (nioshDose === null) return;
    const totals = { nioshDose, oshaDose: nioshDose / 4.1, vibA8Sum: 2.4 * nioshDose ** 4 };
    storeDoseDay(target, dayCount, { ...totals, soundDurationSec: 8040, vibrationDurationSec: 3120 });
  });
}

/** The hour after yesterday's midnight at which each incident ended, and its length in seconds. */
const INCIDENTS = [
  [23.62, 250],
  [23.8, 362],
  [24.1, 48],
  [25.56, 331],
  [25.65, 115],
  [25.94, 3],
  [29.93, 40],
] as const;

/** Stores a night of Monitor that has not been reviewed. */
export function storeDrafts({ storage, clock }: SeedTarget): void {
  const getNightMs = (hour: number) => getPastEpochMs(clock, 1, hour);
  INCIDENTS.forEach(([hour, durationSec], index) => {
    const options = { id: `draft-${index}`, endMs: getNightMs(hour), durationSec, levelDb: 31, hasFootsteps: true };
    const draft = createSampleRecord(clock, { ...options, source: "monitor" });
    storage.values.set(getDraftKey(draft), JSON.stringify(draft));
  });
  const run: MonitorRunSummary = {
    schemaVersion: 1,
    startedAt: createTimestamp(clock, getNightMs(23.17)),
    endedAt: createTimestamp(clock, getNightMs(30.84)),
    sensor: "sound",
    background: 31,
    unmeasuredSec: 720,
    gaps: [{ startMs: getNightMs(28), endMs: getNightMs(28.2) }],
    hasReachedLimit: false,
  };
  storage.values.set(MONITOR_RUN_KEY, JSON.stringify(run));
}
