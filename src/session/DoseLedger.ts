import { createDoseDay, type DoseDay } from "@/dose/doseDay";
import type { Services } from "@/services/types";
import type { AppStore } from "@/store/createStore";
import {
  addDoseToday,
  clearDay,
  getDoseDay,
  markReadFailed,
  mergeStoredDay,
  setToday,
  setWriteFailed,
} from "@/store/doseSlice";
import { readDoseDay, writeDoseDay } from "@/store/doseStorage";
import {
  createTimestamp,
  type DateKey,
  getDateKey,
  getSecondOfDay,
  listDateKeys,
  type Timestamp,
} from "@/time/timestamp";
import { HOURS_PER_DAY, MS_PER_SECOND, SECONDS_PER_HOUR } from "@/time/units";
import { Timeout } from "./Timeout";

export const DOSE_HISTORY_DAY_COUNT = 7;
const SYNC_INTERVAL_MS = 10_000;
/** The clock or the time zone can change, so the wait for midnight is renewed this often. */
const MAX_MIDNIGHT_WAIT_SEC = 60;

/** Keeps the store's dose days and storage in step. A day is written only after it has been read. */
export class DoseLedger {
  private readonly changedDates = new Set<DateKey>();
  private readonly midnightTimeout = new Timeout(() => this.watchMidnight());
  private syncTimer: ReturnType<typeof setInterval> | undefined;
  private lastOperation: Promise<unknown> = Promise.resolve();
  private recentDates: DateKey[] = [];

  constructor(
    private readonly store: AppStore,
    private readonly services: Pick<Services, "storage" | "clock" | "reportError">,
  ) {}

  start(): void {
    this.watchMidnight();
    clearInterval(this.syncTimer);
    this.syncTimer = setInterval(() => void this.syncDays(), SYNC_INTERVAL_MS);
  }

  stop(): void {
    this.midnightTimeout.cancel();
    clearInterval(this.syncTimer);
    void this.syncDays();
  }

  /** Returns the current time, after turning the store's day over if that time is on another date. */
  advanceDay(): Timestamp {
    const now = createTimestamp(this.services.clock);
    const today = getDateKey(now);
    if (today !== this.store.getState().dose.today) {
      this.store.dispatch(setToday(today));
      this.recentDates = listDateKeys(today, DOSE_HISTORY_DAY_COUNT).reverse();
      void this.enqueueOperation(() => this.readMissingDays());
    }
    return now;
  }

  addToToday(increment: Partial<DoseDay>): void {
    this.store.dispatch(addDoseToday(increment));
    this.changedDates.add(this.store.getState().dose.today);
  }

  /** Rejects, and leaves the day unchanged, if the write fails. */
  resetToday(): Promise<void> {
    return this.enqueueOperation(async () => {
      const { today } = this.store.getState().dose;
      // If the write fails, the next sync replaces whatever it left in AsyncStorage's memory.
      this.changedDates.add(today);
      await writeDoseDay(this.services.storage, createDoseDay(today));
      this.store.dispatch(clearDay(today));
    });
  }

  private watchMidnight(): void {
    const secUntilMidnight = HOURS_PER_DAY * SECONDS_PER_HOUR - getSecondOfDay(this.advanceDay());
    this.midnightTimeout.restart(Math.min(secUntilMidnight, MAX_MIDNIGHT_WAIT_SEC) * MS_PER_SECOND);
  }

  /** Runs storage operations one at a time, so that an older write cannot follow a reset. */
  private enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = Promise.allSettled([result]);
    return result;
  }

  private syncDays(): Promise<void> {
    return this.enqueueOperation(async () => {
      await this.readMissingDays();
      await this.writeChangedDays();
    });
  }

  private async readMissingDays(): Promise<void> {
    for (const date of new Set([...this.recentDates, ...this.changedDates])) {
      const status = this.store.getState().dose.readStatus[date];
      if (status === "read") continue;
      try {
        this.store.dispatch(mergeStoredDay(await readDoseDay(this.services.storage, date)));
      } catch (error) {
        this.services.reportError(error);
        this.store.dispatch(markReadFailed(date));
      }
    }
  }

  private async writeChangedDays(): Promise<void> {
    let hasWriteFailed = false;
    for (const date of [...this.changedDates]) {
      const { dose } = this.store.getState();
      if (dose.readStatus[date] !== "read") continue;
      this.changedDates.delete(date);
      try {
        await writeDoseDay(this.services.storage, getDoseDay(dose, date));
      } catch (error) {
        this.services.reportError(error);
        this.changedDates.add(date);
        hasWriteFailed = true;
      }
    }
    if (hasWriteFailed !== this.store.getState().dose.hasWriteFailed)
      this.store.dispatch(setWriteFailed(hasWriteFailed));
  }
}
