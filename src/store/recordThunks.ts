import { yieldToEventLoop } from "@/series/batches";
import { type Annotation, getNoteLength, MAX_NOTE_LENGTH, type Measurement } from "./measurementSchema";
import { getRecordKey, readMeasurements, replaceMeasurement, selectKeys } from "./measurementStorage";
import {
  addLoadedRecords,
  finishLoading,
  putRecord,
  removeRecord,
  setLoadingProgress,
  startLoading,
} from "./recordsSlice";
import type { AppThunk } from "./thunk";

const FIRST_PAGE_SIZE = 30;

/** Loads the records once: the newest page first, so that History can show it, then the rest. */
export const loadRecords = (): AppThunk<Promise<void>> => async (dispatch, getState, services) => {
  const { status, items: knownRecords } = getState().records;
  if (status === "loading" || status === "loaded") return;
  dispatch(startLoading());
  try {
    const allKeys = await services.storage.getAllKeys();
    // A record that is already listed can be deleted during the load, and reading it again would bring it back.
    const knownKeys = new Set([...knownRecords, ...getState().records.items].map(getRecordKey));
    const keys = selectKeys(allKeys, "records").filter((key) => !knownKeys.has(key));

    dispatch(addLoadedRecords(await readMeasurements(services, keys.slice(0, FIRST_PAGE_SIZE))));
    if (keys.length > FIRST_PAGE_SIZE) {
      await yieldToEventLoop();
      const reportProgress = (fraction: number) => dispatch(setLoadingProgress(fraction));
      dispatch(addLoadedRecords(await readMeasurements(services, keys.slice(FIRST_PAGE_SIZE), reportProgress)));
    }
    dispatch(finishLoading("loaded"));
  } catch (error) {
    services.reportError(error);
    dispatch(finishLoading("failed"));
  }
};

/** Saves `measurement` with `annotation` as a new record, or edits it if it is one. Rejects if the write fails. */
export const saveRecord =
  (measurement: Measurement, annotation: Annotation): AppThunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    const noteLength = getNoteLength(annotation.note);
    if (noteLength > MAX_NOTE_LENGTH) throw new Error(`Note length=${noteLength} exceeds ${MAX_NOTE_LENGTH}.`);

    const next = { ...measurement, ...annotation };
    const previous = getState().records.items.find(({ id }) => id === measurement.id) ?? null;
    await replaceMeasurement(services, getRecordKey(next), { previous, next });
    dispatch(putRecord(next));
  };

/** Rejects, and keeps the record, if the removal fails. */
export const deleteRecord =
  (record: Measurement): AppThunk<Promise<void>> =>
  async (dispatch, _getState, services) => {
    await replaceMeasurement(services, getRecordKey(record), { previous: record, next: null });
    dispatch(removeRecord(record.id));
  };
