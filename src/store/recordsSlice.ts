import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";
import { getEpochMs } from "@/time/timestamp";
import type { Measurement } from "./measurementSchema";
import type { ReadResult } from "./measurementStorage";

export interface RecordsState {
  status: "idle" | "loading" | "loaded" | "failed";
  /** From 0 to 1 while loading. */
  progress: number;
  /** Newest first. Incomplete until `status` is `loaded`. */
  items: Measurement[];
  unreadableCount: number;
}

const initialState: RecordsState = { status: "idle", progress: 0, items: [], unreadableCount: 0 };

function mergeNewestFirst(items: readonly Measurement[], added: readonly Measurement[]): Measurement[] {
  const knownIds = new Set(items.map((record) => record.id));
  return [...items, ...added.filter((record) => !knownIds.has(record.id))]
    .map((record) => ({ record, epochMs: getEpochMs(record.createdAt) }))
    .sort((first, second) => second.epochMs - first.epochMs)
    .map(({ record }) => record);
}

function insertNewestFirst(items: readonly Measurement[], record: Measurement): Measurement[] {
  const others = items.filter(({ id }) => id !== record.id);
  const epochMs = getEpochMs(record.createdAt);
  const index = others.findIndex((other) => getEpochMs(other.createdAt) <= epochMs);
  others.splice(index === -1 ? others.length : index, 0, record);
  return others;
}

// The reducers read `original(state).items`, because a draft would wrap every visited record in a proxy.
export const recordsSlice = createSlice({
  name: "records",
  initialState,
  reducers: {
    startLoading(state) {
      state.status = "loading";
      state.progress = 0;
      state.unreadableCount = 0;
    },
    setLoadingProgress(state, { payload }: PayloadAction<number>) {
      state.progress = payload;
    },
    addLoadedRecords(state, { payload }: PayloadAction<ReadResult>) {
      state.items = mergeNewestFirst(original(state).items, payload.measurements);
      state.unreadableCount += payload.unreadableCount;
    },
    finishLoading(state, { payload }: PayloadAction<"loaded" | "failed">) {
      state.status = payload;
    },
    putRecord(state, { payload }: PayloadAction<Measurement>) {
      state.items = insertNewestFirst(original(state).items, payload);
    },
    removeRecord(state, { payload: id }: PayloadAction<string>) {
      state.items = original(state).items.filter((record) => record.id !== id);
    },
  },
});

export const { startLoading, setLoadingProgress, addLoadedRecords, finishLoading, putRecord, removeRecord } =
  recordsSlice.actions;
