import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { addDose, createDoseDay, type DoseDay } from "@/dose/doseDay";
import { type DateKey, shiftDateKey } from "@/time/timestamp";

export interface DoseState {
  today: DateKey;
  yesterday: DateKey;
  /** Until a day has been read from storage, it holds only what was measured since launch. */
  days: Record<DateKey, DoseDay>;
  readStatus: Record<DateKey, "read" | "failed">;
  hasWriteFailed: boolean;
}

const initialState: DoseState = { today: "", yesterday: "", days: {}, readStatus: {}, hasWriteFailed: false };

export function getDoseDay(state: DoseState, date: DateKey): DoseDay {
  return state.days[date] ?? createDoseDay(date);
}

function replaceDay(state: DoseState, day: DoseDay): DoseState {
  return { ...state, days: { ...state.days, [day.date]: day } };
}

function replaceReadDay(state: DoseState, day: DoseDay): DoseState {
  return { ...replaceDay(state, day), readStatus: { ...state.readStatus, [day.date]: "read" } };
}

export const doseSlice = createSlice({
  name: "dose",
  initialState,
  reducers: {
    setToday(state, { payload: today }: PayloadAction<DateKey>) {
      state.today = today;
      state.yesterday = shiftDateKey(today, -1);
    },
    addDoseToday: (state, { payload }: PayloadAction<Partial<DoseDay>>) =>
      replaceDay(state, addDose(getDoseDay(state, state.today), payload)),
    mergeStoredDay: (state, { payload: stored }: PayloadAction<DoseDay>) =>
      replaceReadDay(state, addDose(stored, getDoseDay(state, stored.date))),
    clearDay: (state, { payload: date }: PayloadAction<DateKey>) => replaceReadDay(state, createDoseDay(date)),
    markReadFailed(state, { payload: date }: PayloadAction<DateKey>) {
      state.readStatus[date] = "failed";
    },
    setWriteFailed(state, { payload }: PayloadAction<boolean>) {
      state.hasWriteFailed = payload;
    },
  },
});

export const { setToday, addDoseToday, mergeStoredDay, clearDay, markReadFailed, setWriteFailed } = doseSlice.actions;
