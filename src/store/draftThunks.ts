import { sort } from "d3-array";
import { getEpochMs } from "@/time/timestamp";
import { getSelectedDrafts, putDraft, removeDraft, setDraftWritten, updateDrafts } from "./draftsSlice";
import type { Annotation, Measurement } from "./measurementSchema";
import { getDraftKey, getRecordKey, readMeasurements, selectKeys } from "./measurementStorage";
import { monitorRunSchema, type MonitorRunSummary } from "./monitorRunSchema";
import { saveRecord } from "./recordThunks";
import type { AppThunk, StoreServices } from "./thunk";

export const MONITOR_RUN_KEY = "monitorRun";

/** Returns null if the summary is absent or unreadable; the drafts can be reviewed without it. */
async function readRun({ storage, reportError }: StoreServices): Promise<MonitorRunSummary | null> {
  try {
    const text = await storage.getItem(MONITOR_RUN_KEY);
    return text === null ? null : monitorRunSchema.parse(JSON.parse(text));
  } catch (error) {
    reportError(error);
    return null;
  }
}

/** Restores the drafts of a run that was not reviewed. */
export const loadDrafts = (): AppThunk<Promise<void>> => async (dispatch, getState, services) => {
  // Drafts in memory are at least as new as the stored ones, and some may not have been written.
  if (getState().drafts.items.length > 0) return;
  try {
    const allKeys = await services.storage.getAllKeys();
    const { measurements, unreadableCount } = await readMeasurements(services, selectKeys(allKeys, "drafts"));
    // The app can close between the write of a record and the removal of its draft.
    const storedKeys = new Set(allKeys);
    const isSaved = (draft: Measurement) => storedKeys.has(getRecordKey(draft));
    for (const draft of measurements.filter(isSaved)) {
      // A failure must not hide the other drafts; the next launch repeats the removal.
      await services.storage.removeItem(getDraftKey(draft)).catch(services.reportError);
    }

    const items = sort(
      measurements.filter((draft) => !isSaved(draft)),
      (draft) => getEpochMs(draft.startedAt),
    );
    const run = items.length > 0 ? await readRun(services) : null;
    dispatch(updateDrafts({ items, run, unreadableCount, hasReadFailed: false }));
  } catch (error) {
    services.reportError(error);
    dispatch(updateDrafts({ hasReadFailed: true }));
  }
};

/** Adds or replaces a draft. If its write fails, it stays in memory and `checkpointRun` writes it again. */
export const writeDraft =
  (draft: Measurement): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { storage, reportError }) => {
    dispatch(putDraft(Object.freeze(draft)));
    try {
      await storage.setItem(getDraftKey(draft), JSON.stringify(draft));
      dispatch(setDraftWritten({ id: draft.id, isWritten: true }));
    } catch (error) {
      reportError(error);
      dispatch(setDraftWritten({ id: draft.id, isWritten: false }));
    }
  };

/** Stores the state of the run, and retries the drafts whose write failed. */
export const checkpointRun =
  (run: MonitorRunSummary): AppThunk<Promise<void>> =>
  async (dispatch, getState, { storage, reportError }) => {
    dispatch(updateDrafts({ run }));
    const { items, unwrittenIds } = getState().drafts;
    const retries = items.filter(({ id }) => unwrittenIds.includes(id)).map((draft) => dispatch(writeDraft(draft)));
    await Promise.all([...retries, storage.setItem(MONITOR_RUN_KEY, JSON.stringify(run)).catch(reportError)]);
  };

/** Removes each draft after `prepare` has succeeded for it, and the run's summary once no draft is left. */
const removeDrafts =
  (drafts: readonly Measurement[], prepare?: (draft: Measurement) => Promise<void>): AppThunk<Promise<void>> =>
  async (dispatch, getState, { storage, reportError }) => {
    for (const draft of drafts) {
      await prepare?.(draft);
      await storage.removeItem(getDraftKey(draft));
      dispatch(removeDraft(draft.id));
    }
    if (getState().drafts.items.length > 0) return;
    // A summary without drafts is never read, so a failure here does not concern the user.
    await storage.removeItem(MONITOR_RUN_KEY).catch(reportError);
    dispatch(updateDrafts({ run: null, excludedIds: [] }));
  };

/**
 * Saves the selected drafts as records. It rejects at the first storage failure and leaves the remaining drafts.
 * A record has its draft's id and so always the same key, which keeps a retry from duplicating it.
 */
export const saveSelectedDrafts =
  (annotation: Annotation): AppThunk<Promise<void>> =>
  (dispatch, getState) =>
    dispatch(removeDrafts(getSelectedDrafts(getState().drafts), (draft) => dispatch(saveRecord(draft, annotation))));

/** Rejects at the first storage failure and leaves the remaining drafts. */
export const discardDrafts = (): AppThunk<Promise<void>> => (dispatch, getState) =>
  dispatch(removeDrafts(getState().drafts.items));
