import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";
import type { Measurement } from "./measurementSchema";
import type { MonitorRunSummary } from "./monitorRunSchema";
import { omitMeasurements } from "./omitMeasurements";

/** Monitor incidents that await the user's review. They never appear among the records. */
export interface DraftsState {
  /** Oldest first. */
  items: Measurement[];
  run: MonitorRunSummary | null;
  /** The drafts that the user has deselected in the review. */
  excludedIds: string[];
  /** The drafts that exist only in memory, because their write failed. */
  unwrittenIds: string[];
  unreadableCount: number;
  hasReadFailed: boolean;
}

const initialState: DraftsState = {
  items: [],
  run: null,
  excludedIds: [],
  unwrittenIds: [],
  unreadableCount: 0,
  hasReadFailed: false,
};

export function getSelectedDrafts({ items, excludedIds }: DraftsState): Measurement[] {
  return omitMeasurements(items, excludedIds);
}

export const draftsSlice = createSlice({
  name: "drafts",
  initialState,
  reducers: {
    updateDrafts(state, { payload }: PayloadAction<Partial<DraftsState>>) {
      Object.assign(state, payload);
    },
    putDraft(state, { payload: draft }: PayloadAction<Measurement>) {
      const index = original(state).items.findIndex(({ id }) => id === draft.id);
      if (index === -1) state.items.push(draft);
      else state.items[index] = draft;
    },
    setDraftWritten(state, { payload }: PayloadAction<{ id: string; isWritten: boolean }>) {
      const wasWritten = !state.unwrittenIds.includes(payload.id);
      if (wasWritten === payload.isWritten) return;
      if (payload.isWritten) state.unwrittenIds = state.unwrittenIds.filter((id) => id !== payload.id);
      else state.unwrittenIds.push(payload.id);
    },
    removeDraft(state, { payload: draftId }: PayloadAction<string>) {
      state.items = original(state).items.filter(({ id }) => id !== draftId);
      state.unwrittenIds = state.unwrittenIds.filter((id) => id !== draftId);
    },
  },
});

export const { updateDrafts, putDraft, setDraftWritten, removeDraft } = draftsSlice.actions;
